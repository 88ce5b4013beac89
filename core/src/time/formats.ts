import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';

import type { Day, Instant, Language } from '../model';

import { toInstant } from './instants';
import { zoneOf } from './zone';

const DATE_LOCALES = { en: enUS, 'pt-BR': ptBR };

/** A day by a date-fns pattern; "6 Jan 2027" unless told otherwise. */
export function formatDay(day: Day, language: Language, pattern = 'd MMM yyyy'): string {
  return format(new Date(`${day}T12:00`), pattern, { locale: DATE_LOCALES[language] });
}

/** "14:05" on the clinic's clock. */
export function formatClock(at: Instant, timeZone: string): string {
  return toInstant(zoneOf(timeZone).toWall(Date.parse(at))).slice(11, 16);
}

/** "6 Jan 2027, 14:05" on the clinic's clock. */
export function formatMoment(at: Instant, timeZone: string, language: Language): string {
  return `${formatDay(zoneOf(timeZone).dayOf(at), language)}, ${formatClock(at, timeZone)}`;
}
