import '../polyfills';

import { formatMoment, isTimeZone, zoneOf } from '@clinic-crm/core/time';

test('the Intl that phones run on gives the clinic its own clock', () => {
  expect(Intl.DateTimeFormat).toHaveProperty('polyfilled', true);
  const at = '2027-07-01T02:30:00.000Z';
  expect(formatMoment(at, 'America/Sao_Paulo', 'en')).toBe('30 Jun 2027, 23:30');
  expect(formatMoment(at, 'America/Rio_Branco', 'pt-BR')).toBe('30 jun 2027, 21:30');
  expect(formatMoment(at, 'Europe/Lisbon', 'en')).toBe('1 Jul 2027, 03:30');
  expect(formatMoment(at, 'Asia/Kolkata', 'en')).toBe('1 Jul 2027, 08:00');
  expect(zoneOf('Europe/Lisbon').startOf('2027-01-10')).toBe('2027-01-10T00:00:00.000Z');
  expect(isTimeZone('America/Nowhere')).toBe(false);
});

test('it has the plural rules of both languages', () => {
  expect(['en', 'pt-BR'].map(language => new Intl.PluralRules(language).select(1))).toEqual([
    'one',
    'one',
  ]);
  expect(new Intl.PluralRules('pt-BR').select(2)).toBe('other');
});
