import fc from 'fast-check';
import { expect, test } from 'vitest';

import { REMINDER_GROUPS, reminderRanges, snoozedUntil } from '..';
import { toInstant, zoneOf } from '../../time';

const SAO_PAULO = 'America/Sao_Paulo';
const instants = fc.integer({ min: Date.UTC(2016, 0), max: Date.UTC(2030, 0) }).map(toInstant);
const zones = fc.constantFrom(SAO_PAULO, 'America/Manaus', 'Europe/Lisbon', 'Asia/Kolkata');

function groupsOf(dueAt, now, timeZone) {
  const ranges = reminderRanges(zoneOf(timeZone).dayOf(now), timeZone);
  return REMINDER_GROUPS.filter(name => ranges[name].start <= dueAt && dueAt < ranges[name].end);
}

test.each([
  ['2027-03-10T02:59:59.999Z', 'overdue'],
  ['2027-03-10T03:00:00.000Z', 'today'],
  ['2027-03-11T02:59:59.999Z', 'today'],
  ['2027-03-11T03:00:00.000Z', 'upcoming'],
])('on 10 March in São Paulo, %s is %s', (dueAt, group) => {
  expect(groupsOf(dueAt, '2027-03-10T18:00:00.000Z', SAO_PAULO)).toEqual([group]);
});

test.each([
  ['an overdue one to tomorrow', '2027-03-01T13:00:00.000Z', '2027-03-11T13:00:00.000Z'],
  ["today's to tomorrow", '2027-03-10T13:00:00.000Z', '2027-03-11T13:00:00.000Z'],
  ['an upcoming one by a day', '2027-03-20T13:00:00.000Z', '2027-03-21T13:00:00.000Z'],
])('snoozing moves %s', (_, dueAt, snoozed) => {
  expect(snoozedUntil(dueAt, '2027-03-10T18:00:00.000Z', SAO_PAULO)).toBe(snoozed);
});

test('snoozing keeps the time of day when the clocks change', () => {
  const dueAt = '2027-03-27T10:00:00.000Z';
  expect(snoozedUntil(dueAt, dueAt, 'Europe/Lisbon')).toBe('2027-03-28T09:00:00.000Z');
});

test('a reminder is in exactly one group, and upcoming once snoozed', () => {
  fc.assert(
    fc.property(instants, instants, zones, (dueAt, now, timeZone) => {
      const snoozed = snoozedUntil(dueAt, now, timeZone);
      expect(groupsOf(dueAt, now, timeZone)).toHaveLength(1);
      expect(groupsOf(snoozed, now, timeZone)).toEqual(['upcoming']);
      expect(snoozed > dueAt).toBe(true);
    }),
    { seed: 1 }
  );
});
