import { afterEach, describe, expect, test, vi } from 'vitest';

import { factsOf, formatRate, headlineFigures, segmentMatcher, summarize } from '..';
import { directory, january, leadDesk } from '../../leads/__tests__/leadDesk';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time';

import { replay } from './histories';

const asked = {
  period: { from: '2027-01-01', to: '2027-01-10' },
  filters: {},
  timeZone: 'America/Sao_Paulo',
  now: january(10, '12:00'),
};

const summaryOf = (leads, changes = {}) =>
  summarize(leads.filter(lead => !lead.deleted).map(factsOf), { ...asked, ...changes });

/** A lead made at `createdAt`, then each `[milliseconds later, what was done]`. */
function leadAt(createdAt, steps = [], start = {}) {
  const at = Date.parse(createdAt);
  const fields = { ownerId: 'admin', source: 'google', examIds: [] };
  const actions = steps.map(([later, done]) => ({ ...done, at: at + later }));
  return replay({ origin: 'form', createdAt: at, fields, actions, ...start }, createdAt);
}
const moveTo = stage => ({ does: 'move', stage, reason: 'Price', appointmentIn: DAY_MS });
const several = (count, make) => Array.from({ length: count }, make);
const doneLead = () => leadDesk().edit({ stage: 'done' }, january(6, '09:00'));
const newLead = () => leadDesk().rows.lead;

afterEach(() => vi.unstubAllEnvs());

describe('periods', () => {
  const edges = [
    '2027-01-04T23:59:59.999-03:00',
    '2027-01-05T00:00:00.000-03:00',
    '2027-01-05T23:59:59.999-03:00',
    '2027-01-06T00:00:00.000-03:00',
  ];
  const fifth = { period: { from: '2027-01-05', to: '2027-01-05' } };

  test('a day runs from midnight to the last millisecond, on the clinic’s clock', () => {
    expect(edges.map(at => summaryOf([leadAt(at)], fifth).created)).toEqual([0, 1, 1, 0]);
  });

  test.each([
    ['America/Manaus', 240],
    ['Europe/Lisbon', 0],
    ['UTC', 0],
  ])('a device in %s shows the same figures', (deviceZone, minutesBehind) => {
    const figures = () =>
      summaryOf(
        edges.map(at => leadAt(at)),
        fifth
      );
    vi.stubEnv('TZ', 'America/Sao_Paulo');
    const atTheClinic = figures();
    vi.stubEnv('TZ', deviceZone);
    expect(new Date(edges[0]).getTimezoneOffset()).toBe(minutesBehind);
    expect(figures()).toEqual(atTheClinic);
    expect(atTheClinic.arrivals[1]).toEqual([1, ...Array(22).fill(0), 1]);
  });

  test('the day on which São Paulo last changed its clocks has 25 hours', () => {
    const leads = [
      '2019-02-15T23:59:59.999-02:00',
      '2019-02-16T00:00:00.000-02:00',
      '2019-02-16T23:30:00.000-02:00',
      '2019-02-16T23:30:00.000-03:00',
      '2019-02-17T00:00:00.000-03:00',
      '2019-02-17T23:59:59.999-03:00',
      '2019-02-18T00:00:00.000-03:00',
    ].map(at => leadAt(at));
    const { series } = summaryOf(leads, { period: { from: '2019-02-16', to: '2019-02-17' } });
    expect(series.map(({ from, created }) => [from, created])).toEqual([
      ['2019-02-16', 3],
      ['2019-02-17', 2],
    ]);
  });

  test('the previous period is read as it stood that long ago', () => {
    const { previous } = summaryOf([
      leadAt('2026-12-30T09:00-03:00', [[HOUR_MS, moveTo('done')]]),
      leadAt('2026-12-30T09:00-03:00', [[3 * DAY_MS, moveTo('done')]]),
      leadAt('2026-12-30T09:00-03:00', [
        [HOUR_MS, moveTo('lost')],
        [3 * DAY_MS, moveTo('negotiating')],
      ]),
      leadAt('2026-12-31T12:01-03:00'),
    ]);
    expect(previous).toMatchObject({
      period: { from: '2026-12-22', to: '2026-12-31' },
      created: 3,
      converted: 1,
      doneInPeriod: 1,
      lost: 1,
    });
  });
});

describe('conversion', () => {
  test('10 leads, 4 converted and one of those deleted is 33.3% everywhere', () => {
    const deleted = leadDesk();
    deleted.edit({ stage: 'done' }, january(6, '09:00'));
    deleted.run({ type: 'deleteLead' }, january(7, '09:00'));
    const summary = summaryOf([...several(6, newLead), ...several(3, doneLead), deleted.rows.lead]);

    const { bySource, byExam, byMember, series } = summary;
    for (const tally of [summary, bySource[0], byExam[0], byMember[0], series[4]]) {
      expect(tally).toMatchObject({ created: 9, converted: 3, conversionRate: 33.3 });
    }
    expect(headlineFigures(summary, 'en')[0]).toMatchObject({
      value: '33.3%',
      detail: '3 of 9 leads',
    });
  });

  test('1 of 16 reads 6.3%, and no leads read as a dash', () => {
    const { conversionRate } = summaryOf([doneLead(), ...several(15, newLead)]);
    expect(formatRate(conversionRate, 'en')).toBe('6.3%');
    expect(formatRate(conversionRate, 'pt-BR')).toBe('6,3%');
    expect(formatRate(summaryOf([]).conversionRate, 'en')).toBe('—');
  });

  test('Done and then Lost is still converted', () => {
    const desk = leadDesk();
    desk.edit({ stage: 'done' }, january(6, '09:00'));
    const lead = desk.edit({ stage: 'lost', lossReason: 'Price' }, january(7, '09:00'));
    expect(summaryOf([lead])).toMatchObject({
      converted: 1,
      lost: 1,
      lossReasons: [{ reason: 'Price', count: 1, from: [{ stage: 'done', count: 1 }] }],
    });
  });

  test.each([{ undoMove: true }, { stage: 'new' }])('Done and then %o is not converted', undo => {
    const desk = leadDesk();
    desk.edit({ stage: 'done' }, january(6, '09:00'));
    const summary = summaryOf([desk.edit(undo, january(6, '09:01'))]);
    expect(summary).toMatchObject({ converted: 0, doneInPeriod: 0 });
    expect(summary.funnel.map(({ reached }) => reached)).toEqual([1, 0, 0, 0]);
  });

  test('New straight to Done passes every step', () => {
    expect(summaryOf([doneLead()]).funnel.map(({ reached }) => reached)).toEqual([1, 1, 1, 1]);
  });

  test('an older lead counts as done in the period, but not in its rate', () => {
    const lead = leadAt('2026-11-01T09:00-03:00', [[65 * DAY_MS, moveTo('done')]]);
    expect(summaryOf([lead])).toMatchObject({
      conversionRate: null,
      doneInPeriod: 1,
      byMember: [{ memberId: 'admin', created: 0, doneInPeriod: 1 }],
    });
  });
});

describe('changes to the clinic', () => {
  test('a reassigned lead counts for its new owner', () => {
    const desk = leadDesk();
    desk.edit({ stage: 'done' }, january(6, '09:00'));
    const lead = desk.edit({ ownerId: 'staff' }, january(7, '09:00'));
    expect(summaryOf([lead]).byMember).toMatchObject([{ memberId: 'staff', converted: 1 }]);
    expect(summaryOf([lead], { filters: { ownerId: 'admin' } }).created).toBe(0);
  });

  test('a deactivated owner, an archived exam and a renamed reason lose no count', () => {
    const desk = leadDesk({ ownerId: 'staff', examIds: ['mri'] });
    desk.edit({ stage: 'lost', lossReason: 'Price' }, january(6, '09:00'));
    const lead = desk.edit({ notes: 'Called back' }, january(7, '09:00'), {
      clinic: { ...directory.clinic, lossReasons: ['Cost'] },
      members: directory.members.map(member => ({ ...member, active: member.id !== 'staff' })),
      exams: [{ id: 'mri', archived: true }],
    });
    expect(summaryOf([lead])).toMatchObject({
      created: 1,
      byMember: [{ memberId: 'staff', created: 1 }],
      byExam: [{ examId: 'mri', created: 1 }],
      lossReasons: [{ reason: 'Price', count: 1 }],
    });
  });
});

describe('attention and response', () => {
  const byWhatsApp = steps =>
    leadAt(january(5, '09:00'), [[0, { does: 'inbound' }], ...steps], { origin: 'whatsapp' });

  test('a note ends the wait for a reply, but is no first response', () => {
    const summary = summaryOf([
      byWhatsApp([]),
      byWhatsApp([[MINUTE_MS, { does: 'log', type: 'note' }]]),
      byWhatsApp([[10 * MINUTE_MS, { does: 'log', type: 'call' }]]),
      byWhatsApp([[26 * MINUTE_MS, moveTo('negotiating')]]),
    ]);
    expect(summary.attention.waiting).toBe(1);
    expect(headlineFigures(summary, 'en')).toContainEqual(
      expect.objectContaining({ key: 'firstResponse', value: '18 min', detail: 'answered 2 of 4' })
    );
  });

  test('waiting is the whole clinic’s, while stalled follows the filters', () => {
    const later = { now: january(12, '09:00'), filters: { ownerId: 'staff' } };
    expect(summaryOf([byWhatsApp([])], later).attention).toMatchObject({ waiting: 1, stalled: 0 });
    expect(summaryOf([byWhatsApp([])], { now: later.now }).attention.stalled).toBe(1);
    expect(summaryOf([byWhatsApp([])], { now: january(12, '08:59') }).attention.stalled).toBe(0);
  });
});

test('a loss reason may hold the character that separates a segment’s parts', () => {
  const reason = 'Price: too high';
  const lead = leadDesk().edit({ stage: 'lost', lossReason: reason }, january(6, '09:00'), {
    clinic: { ...directory.clinic, lossReasons: [reason] },
  });
  const opens = segment => segmentMatcher(segment, asked)(factsOf(lead));
  expect(opens(`created:reason:${reason}`)).toBe(true);
  expect(opens(`created:lostFrom:new:${reason}`)).toBe(true);
  expect(opens('created:reason:Price')).toBe(false);
});
