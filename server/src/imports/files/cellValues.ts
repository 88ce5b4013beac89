import { SERIAL_OF_1970 } from '@clinic-crm/core/imports';
import { DAY_MS, toInstant } from '@clinic-crm/core/time';

const DAYS_FROM_1900_TO_1904 = 1462;
/** 31 December 9999, the last day that a workbook can show. */
const LAST_SERIAL = 2_958_465;

/** Whether a number format shows a date or a time, by its built-in id or its own code. */
export function isDateFormat(id: number, code: string | undefined): boolean {
  if (code === undefined) return (id >= 14 && id <= 22) || (id >= 45 && id <= 47);
  return /[dmyhs]/i.test(code.slice(0, 255).replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, ''));
}

/** `YYYY-MM-DD HH:mm:ss`, without the half that the cell does not have. */
export function dateText(serial: number, countsFrom1904: boolean): string {
  if (!(serial >= 0 && serial < LAST_SERIAL - DAYS_FROM_1900_TO_1904)) return numberText(serial);
  const days = serial - SERIAL_OF_1970 + (countsFrom1904 ? DAYS_FROM_1900_TO_1904 : 0);
  const [day = '', time = ''] = toInstant(Math.round((days * DAY_MS) / 1000) * 1000).split(/[T.]/);
  if (serial < 1) return time;
  return time === '00:00:00' ? day : `${day} ${time}`;
}

/**
 * A CSV file that went through a spreadsheet keeps six digits of a long number, and the workbook
 * saved from it pads them with zeros. Such a number stays in scientific notation, so that it cannot
 * pass for a phone.
 */
export function numberText(value: number): string {
  const isRounded = value >= 1e11 && Number(value.toPrecision(6)) === value;
  return isRounded ? value.toExponential() : String(value);
}

/** Workbooks write control characters as `_x000D_`. */
export const unescapeText = (text: string): string =>
  text.replace(/_x([0-9a-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
