import { expect, test } from 'vitest';

import {
  calendarPeriods,
  choiceOf,
  formatCount,
  formatDuration,
  formatPeriod,
  headlineFigures,
  isSegment,
  periodOf,
  previousPeriod,
  summarize,
} from '..';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time';

test.each([
  [null, '—', '—'],
  [40_000, '40 s', '40 s'],
  [59_700, '1 min', '1 min'],
  [59.6 * MINUTE_MS, '1 h', '1 h'],
  [5.5 * HOUR_MS, '5.5 h', '5,5 h'],
  [10 * HOUR_MS, '10 h', '10 h'],
  [2.5 * DAY_MS, '2.5 days', '2,5 dias'],
])('%s ms reads as %s', (ms, english, portuguese) => {
  expect([formatDuration(ms, 'en'), formatDuration(ms, 'pt-BR')]).toEqual([english, portuguese]);
});

test('counts and periods follow the language', () => {
  expect(formatCount(1234567, 'en')).toBe('1,234,567');
  expect(formatCount(50000, 'pt-BR')).toBe('50.000');
  const period = { from: '2026-12-08', to: '2027-01-06' };
  expect(formatPeriod(period, 'en')).toBe('8 Dec 2026 – 6 Jan 2027');
  expect(formatPeriod({ ...period, to: '2026-12-31' }, 'pt-BR')).toBe('8 dez – 31 dez 2026');
});

test('7 days is today and the six before, and a period finds its preset again', () => {
  const week = periodOf({ preset: 7 }, '2027-01-06');
  expect(week).toEqual({ from: '2026-12-31', to: '2027-01-06' });
  expect(choiceOf(week, '2027-01-06')).toEqual({ preset: 7 });
  expect(choiceOf(week, '2027-01-07')).toEqual({ preset: 'custom', period: week });
});

test('a calendar month is compared with the month before', () => {
  const { thisMonth, lastMonth, thisYear } = calendarPeriods('2028-03-31');
  expect(thisMonth).toEqual({ from: '2028-03-01', to: '2028-03-31' });
  expect(lastMonth).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(thisYear).toEqual({ from: '2028-01-01', to: '2028-12-31' });
  expect(previousPeriod(thisMonth)).toEqual(lastMonth);
});

test('each change says its size, its direction and whether that is good', () => {
  const empty = summarize([], {
    period: { from: '2027-01-01', to: '2027-01-07' },
    filters: {},
    timeZone: 'UTC',
    now: '2027-01-07T12:00:00.000Z',
  });
  const headline = (created, conversionRate, lost, doneInPeriod, minutes) => ({
    ...empty,
    ...{ created, conversionRate, lost, doneInPeriod },
    firstResponse: { medianMs: minutes * MINUTE_MS, count: 1, of: 1 },
  });
  const summary = { ...headline(210, 40, 3, 9, 18.4), previous: headline(189, 35.8, 0, 9, 24.6) };
  const changes = headlineFigures(summary, 'en').map(({ key, change }) => [key, change]);
  expect(Object.fromEntries(changes)).toEqual({
    conversionRate: { text: '+4.2 pts', direction: 'up', isGood: true },
    created: { text: '+11%', direction: 'up', isGood: true },
    doneInPeriod: { text: 'No change', direction: 'flat', isGood: false },
    lost: { text: '+3', direction: 'up', isGood: false },
    firstResponse: { text: '−7 min', direction: 'down', isGood: true },
    timeToSchedule: null,
    timeToDone: null,
  });
});

test.each([
  '',
  'everyone',
  'constructor',
  'created:',
  'created:source:fax',
  'created:reached:lost',
  'created:lostFrom:nowhere:Price',
  'created:days:2027-02-30:2027-03-01',
  'created:arrival:7:0',
  'created:arrival:0:24',
])('"%s" is no segment', text => {
  expect(isSegment(text)).toBe(false);
});
