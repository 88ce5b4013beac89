import { applyCommand, rowsAfter } from '..';

export const directory = {
  clinic: { id: 'clinic', timeZone: 'America/Sao_Paulo', lossReasons: ['Price', 'Other'] },
  members: [
    { id: 'second admin', role: 'admin', active: true, createdAt: '2026-02-01T00:00:00.000Z' },
    { id: 'admin', role: 'admin', active: true, createdAt: '2026-01-02T00:00:00.000Z' },
    { id: 'gone', role: 'admin', active: false, createdAt: '2026-01-01T00:00:00.000Z' },
    { id: 'staff', role: 'staff', active: true, createdAt: '2026-01-01T00:00:00.000Z' },
  ],
  exams: [
    { id: 'mri', archived: false },
    { id: 'ct', archived: false },
    { id: 'old', archived: true },
  ],
};

/** A time in São Paulo on a day of January 2027, such as `january(6, '09:00')`. */
export const january = (day, time) =>
  new Date(`2027-01-${String(day).padStart(2, '0')}T${time}-03:00`).toISOString();

/** One lead, and shorthands that run commands on it. */
export function leadDesk(fields = {}, leadId = 'lead') {
  let keys = 0;
  const desk = {
    rows: undefined,
    history: [],
    run(command, at, context = {}) {
      const outcome = applyCommand(
        desk.rows,
        { leadId, ...command },
        { ...directory, memberId: 'admin', key: `${leadId} ${keys++}`, at, ...context }
      );
      desk.rows = rowsAfter(desk.rows, outcome);
      desk.history.push(...outcome.interactions);
      return desk.rows.lead;
    },
    edit: (changes, at, context) => desk.run({ type: 'editLead', changes }, at, context),
    log: (type, at) =>
      desk.run(
        { type: 'logInteraction', interactionId: `log ${keys}`, fields: { type, text: '' } },
        at
      ),
    dueTimes: () => desk.rows.reminders.map(({ kind, dueAt }) => [kind, dueAt]),
    stages: () => desk.rows.lead.trail.map(({ stage }) => stage),
  };
  desk.run(
    { type: 'createLead', fields: { name: 'Ana', phone: '+5511912345678', ...fields } },
    january(5, '08:00')
  );
  return desk;
}
