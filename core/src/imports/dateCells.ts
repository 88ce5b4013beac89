import { foldText } from '../text';
import { DAY_MS, dayNumber, HOUR_MS, isDay, MINUTE_MS, type Zone } from '../time';

import type { DateOrder } from './contract';

const MONTHS = 'jan fev|feb mar abr|apr mai|may jun jul ago|aug set|sep out|oct nov dez|dec'
  .split(' ')
  .map(names => new RegExp(`^(${names})`));

const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)/;
const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)(?!\d)/;
const DAY_THEN_NAME =
  /^(\d\d?)o?(?: de |[-/. ])([a-z]{3,9})\.?(?: de |[-/. ]|, )(\d{4}|\d\d)(?![\d:])/;
const NAME_THEN_DAY = /^([a-z]{3,9})\.? (\d\d?),? (\d{4})/;
const TIME =
  /^(?:t|,? (?:as |at |- )?)(\d\d?)(?:[:h](\d\d)(?::(\d\d(?:\.\d+)?))?)? ?(?:hs?|min|([ap])\.?m\.?)? ?(z|utc|gmt|(?:utc|gmt)?[+-]\d\d?(?::?\d\d)?)?$/;
/** A workbook's day count whose format was lost; five digits cover 1982 to 2064. */
const SERIAL = /^[3-5]\d{4}([.,]\d+)?$/;

/** The day count that workbooks give to 1970-01-01. */
export const SERIAL_OF_1970 = 25_569;

/**
 * How a file orders dates such as 03/04/2026. Brazil puts the day first, so that is taken unless
 * the only dates that tell, such as 04/25/2026, tell otherwise.
 */
export function dateOrderOf(cells: readonly string[]): 'dayFirst' | 'unclear' | undefined {
  const pairs = cells.flatMap(cell => {
    const [, first, second] = YEAR_LAST.exec(cell) ?? [];
    return first === undefined ? [] : [{ first: Number(first), second: Number(second) }];
  });
  if (pairs.length === 0) return undefined;
  const showsDayFirst = pairs.some(({ first }) => first > 12);
  return !showsDayFirst && pairs.some(({ second }) => second > 12) ? 'unclear' : 'dayFirst';
}

export const dependsOnOrder = (cell: string): boolean => YEAR_LAST.test(cell);

/** The time that a cell names, on the clinic's clock unless it gives an offset; else undefined. */
export function readDateCell(cell: string, order: DateOrder, zone: Zone): number | undefined {
  const text = foldText(cell);
  if (SERIAL.test(text)) {
    const days = Number(text.replace(',', '.')) - SERIAL_OF_1970;
    return zone.fromWall(Math.round((days * DAY_MS) / 1000) * 1000);
  }
  const date = readDate(text, order);
  if (!date || !isDay(date.day)) return undefined;
  const time = readTime(text.slice(date.length));
  if (!time) return undefined;
  const wall = dayNumber(date.day) * DAY_MS + time.ms;
  return time.offset === undefined ? zone.fromWall(wall) : wall - time.offset;
}

function readDate(text: string, order: DateOrder): { day: string; length: number } | undefined {
  const forms = [
    [YEAR_FIRST, 1, 2, 3],
    order === 'dayFirst' ? ([YEAR_LAST, 3, 2, 1] as const) : ([YEAR_LAST, 3, 1, 2] as const),
    [DAY_THEN_NAME, 3, 2, 1],
    [NAME_THEN_DAY, 3, 1, 2],
  ] as const;
  for (const [pattern, ...groups] of forms) {
    const match = pattern.exec(text);
    if (!match) continue;
    const [year = '', month = '', day = ''] = groups.map(group => match[group]);
    const monthNumber = Number(month) || MONTHS.findIndex(names => names.test(month)) + 1;
    return {
      day: `${year.padStart(4, '20')}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`,
      length: match[0].length,
    };
  }
  return undefined;
}

function readTime(text: string): { ms: number; offset?: number } | undefined {
  if (text === '') return { ms: 0 };
  const [, hourText, minutes = '0', seconds = '0', half, offset] = TIME.exec(text) ?? [];
  const hour = Number(hourText);
  if (!(hour <= (half ? 12 : 23)) || Number(minutes) > 59 || Number(seconds) >= 60)
    return undefined;
  const hours = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return {
    ms: hours * HOUR_MS + Number(minutes) * MINUTE_MS + Math.round(Number(seconds) * 1000),
    offset: offset === undefined ? undefined : readOffset(offset),
  };
}

function readOffset(text: string): number {
  const [, sign, hours = '0', minutes = '0'] = /([+-])(\d\d?):?(\d\d)?$/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}
