import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatMoment, isDay, lastDays, zoneOf } from '..';

const saoPaulo = zoneOf('America/Sao_Paulo');

test('a period runs from local midnight to local midnight', () => {
  expect(saoPaulo.bounds(lastDays(7, '2027-01-06'))).toEqual({
    start: '2026-12-31T03:00:00.000Z',
    end: '2027-01-07T03:00:00.000Z',
  });
});

test('days that gain or lose an hour keep their bounds', () => {
  expect(saoPaulo.bounds({ from: '2019-02-16', to: '2019-02-16' })).toEqual({
    start: '2019-02-16T02:00:00.000Z',
    end: '2019-02-17T03:00:00.000Z',
  });
  // That day had no midnight: it began at 01:00.
  expect(saoPaulo.startOf('2018-11-04')).toBe('2018-11-04T03:00:00.000Z');
});

test('every time falls on the day that Intl gives, inside that day’s bounds', () => {
  const zones = fc.constantFrom(
    'America/Sao_Paulo',
    'America/Manaus',
    'Europe/Lisbon',
    'Asia/Kathmandu'
  );
  const times = fc.integer({ min: Date.UTC(2016, 0), max: Date.UTC(2028, 0) });
  fc.assert(
    fc.property(zones, times, (timeZone, ms) => {
      const day = new Date(ms).toLocaleDateString('sv', { timeZone });
      const { start, end } = zoneOf(timeZone).bounds({ from: day, to: day });
      expect(zoneOf(timeZone).dayOf(ms)).toBe(day);
      expect(Date.parse(start) <= ms && ms < Date.parse(end)).toBe(true);
    }),
    { seed: 1, numRuns: 1000 }
  );
});

test('only real days are days', () => {
  expect(['2028-02-29', '2027-02-29', '2027-13-01', '27-1-6'].map(isDay)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('times are shown on the clinic’s clock', () => {
  expect(formatMoment('2026-04-01T01:30:00.000Z', 'America/Sao_Paulo', 'en')).toBe(
    '31 Mar 2026, 22:30'
  );
  expect(formatMoment('2026-02-01T12:00:00.000Z', 'America/Manaus', 'pt-BR')).toBe(
    '1 fev 2026, 08:00'
  );
});
