import fc from 'fast-check';

import { applyCommand, importLead, leadFromWhatsApp, recordMessage, rowsAfter } from '../../leads';
import { directory } from '../../leads/__tests__/leadDesk';
import { LOGGED_TYPES, SOURCES, STAGES } from '../../model';
import { Refusal } from '../../problems';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '../../time';

/** São Paulo's clocks went back on 17 February 2019, and Lisbon's forward on 31 March. */
export const NOW = Date.parse('2019-04-10T15:00:00Z');

export const OWNERS = ['admin', 'second admin', 'staff'];
export const EXAMS = ['mri', 'ct'];
const REASONS = ['Price', 'Other'];

const pick = options => fc.constantFrom(...options);
const maybe = options => pick([undefined, ...options]);
const upTo = max => fc.noBias(fc.integer({ min: 0, max }));
const hours = max => upTo(max).map(count => count * HOUR_MS);

const appointmentIn = hours(24 * 20);
const move = fc.record({
  does: fc.constant('move'),
  stage: pick(STAGES),
  reason: pick(REASONS),
  appointmentIn,
});
const action = fc.oneof(
  { weight: 12, arbitrary: move },
  { weight: 2, arbitrary: fc.constant({ does: 'undo' }) },
  { weight: 3, arbitrary: fc.record({ does: fc.constant('log'), type: pick(LOGGED_TYPES) }) },
  { weight: 4, arbitrary: fc.record({ does: pick(['inbound', 'inbound', 'echo']) }) },
  {
    weight: 2,
    arbitrary: fc.record({
      does: fc.constant('edit'),
      fields: fc.record({
        ownerId: pick(OWNERS),
        source: pick(SOURCES),
        examIds: fc.subarray(EXAMS),
      }),
    }),
  },
  { weight: 1, arbitrary: fc.constant({ does: 'delete' }) }
);
// Short gaps make slips, and whole hours land on midnights.
const gap = fc.oneof(upTo(7 * MINUTE_MS), hours(24 * 9), upTo(9 * DAY_MS));

/** What happened to one lead, each action with its time. Nothing happens after `NOW`. */
export const history = fc
  .record({
    origin: pick(['form', 'whatsapp', 'import']),
    age: fc.oneof(hours(24 * 14), hours(24 * 130), upTo(130 * DAY_MS)),
    fields: fc.record({
      ownerId: pick(OWNERS),
      source: pick(SOURCES),
      examIds: fc.subarray(EXAMS),
    }),
    importedAs: fc.record({ stage: pick(STAGES), reason: maybe(REASONS), appointmentIn }),
    steps: fc.array(fc.tuple(gap, action), { maxLength: 9 }),
  })
  .map(({ age, steps, ...start }) => {
    let at = NOW - age;
    const actions = steps.map(([wait, done]) => ({ ...done, at: (at += wait) }));
    return { ...start, createdAt: NOW - age, actions: actions.filter(done => done.at <= NOW) };
  });

const dayAgo = days => toInstant(NOW - days * DAY_MS).slice(0, 10);

export const query = fc.record({
  now: fc.constant(toInstant(NOW)),
  timeZone: pick(['America/Sao_Paulo', 'Europe/Lisbon', 'Asia/Kathmandu']),
  period: fc.oneof(
    fc.tuple(pick([0, 0, 3, 40]), pick([0, 6, 29, 59, 89, 200])).map(([end, more]) => ({
      from: dayAgo(end + more),
      to: dayAgo(end),
    })),
    pick([
      { from: '2019-02-01', to: '2019-02-28' },
      { from: '2019-03-01', to: '2019-03-31' },
      { from: '2019-04-01', to: '2019-04-30' },
    ])
  ),
  filters: fc.oneof(
    fc.constant({}),
    fc.record(
      { ownerId: pick(OWNERS), source: pick(SOURCES), examId: pick(EXAMS), imported: fc.boolean() },
      { requiredKeys: [] }
    )
  ),
});

/** The lead row that the real rules leave after a history. */
export function replay({ origin, createdAt, fields, importedAs, actions }, id) {
  const contextAt = (at, key) => ({ ...directory, memberId: 'admin', key, at: toInstant(at) });
  const person = { id, name: 'Ana', phone: '+5511912345678', createdAt: toInstant(createdAt) };
  const found = {
    form: () =>
      applyCommand(
        undefined,
        { type: 'createLead', leadId: id, fields: { ...person, ...fields } },
        contextAt(createdAt, 'create')
      ),
    whatsapp: () => leadFromWhatsApp(person, directory),
    import: () =>
      importLead(
        { ...person, ...fields, notes: '', ...stageChanges({ ...importedAs, at: createdAt }) },
        contextAt(NOW, 'import')
      ),
  };

  let rows = rowsAfter(undefined, found[origin]());
  for (const [index, done] of actions.entries()) {
    try {
      rows = rowsAfter(rows, outcomeOf(rows, done, contextAt(done.at, String(index))));
    } catch (error) {
      const isExpected = ['nothing_to_undo', 'lead_not_found'].includes(error.code);
      if (!(error instanceof Refusal && isExpected)) throw error;
    }
  }
  return rows.lead;
}

const stageChanges = ({ stage, reason, appointmentIn, at }) => ({
  stage,
  ...(stage === 'lost' && { lossReason: reason }),
  ...(stage === 'scheduled' && { scheduledAt: toInstant(at + appointmentIn) }),
});

function outcomeOf(rows, done, context) {
  const run = command => applyCommand(rows, { leadId: rows.lead.id, ...command }, context);
  switch (done.does) {
    case 'move':
      return run({ type: 'editLead', changes: stageChanges(done) });
    case 'undo':
      return run({ type: 'editLead', changes: { undoMove: true } });
    case 'edit':
      return run({ type: 'editLead', changes: done.fields });
    case 'delete':
      return run({ type: 'deleteLead' });
    case 'log':
      return run({ type: 'logInteraction', interactionId: 'id', fields: { type: done.type } });
    default:
      return recordMessage(rows.lead, { ...context, text: 'Olá', direction: done.does });
  }
}
