import { digitsOf, readPhone } from '../phones';
import type { ProblemCode } from '../problems';

const SCIENTIFIC = /^(\d)(?:[.,](\d+))?e\+?(\d{1,2})$/i;
/** What stands between two numbers in one cell, or between a number and a remark. */
const BETWEEN_NUMBERS = /[\p{L}:;,/|\n]+/u;
/** More than this is prose, and reading it as numbers would be slow. */
const MAX_PIECES = 8;

export interface PhoneCells {
  phone?: string;
  problem?: ProblemCode;
  /** Positions of the cells that hold more than that phone, such as a second number. */
  leftOver: number[];
}

export function looksLikePhone(cell: string): boolean {
  const isDate = /^\d{4}-\d\d-\d\d|^\d\d?[-./]\d\d?[-./]\d{2,4}\b/.test(cell);
  return (
    SCIENTIFIC.test(cell) ||
    (!isDate && /^(\p{L}+:)?[\s'(+]*\d([\s().,\p{Pd}]{0,3}\d){7}/u.test(cell))
  );
}

/** The first valid phone in a row's phone cells. A leading cell of two digits is the area code. */
export function readPhoneCells(cells: readonly string[]): PhoneCells {
  const areaCode = cells.length > 1 ? /^\(?0?(\d\d)\)?$/.exec(cells[0] ?? '')?.[1] : undefined;
  const result: PhoneCells = { leftOver: [] };
  cells.forEach((cell, position) => {
    if (cell === '' || (areaCode && position === 0)) return;
    const { phone, problem, hasMore } = readCell(cell, areaCode);
    result.phone ??= phone;
    result.problem ??= problem;
    if (hasMore || phone === undefined || phone !== result.phone) result.leftOver.push(position);
  });
  return result;
}

function readCell(
  cell: string,
  areaCode: string | undefined
): { phone?: string; problem?: ProblemCode; hasMore?: boolean } {
  const text = asTyped(cell);
  if (text === undefined) return { problem: 'row_phone_digits_lost' };
  const read = (number: string) => {
    const reading = readPhone(number);
    return reading.problem === 'phone_no_area_code' && areaCode
      ? readPhone(areaCode + digitsOf(number))
      : reading;
  };

  const pieces = text.split(BETWEEN_NUMBERS, MAX_PIECES);
  if (pieces.length === 1) return read(text);
  const readings = pieces.filter(piece => /\d{4}/.test(piece)).map(read);
  const first = readings.find(({ phone }) => phone);
  if (first) return { ...first, hasMore: true };
  // In "11/91234-5678" the pieces are one number; digits after a word, as in "ramal 2", are not.
  return /\d\D*\p{L}/u.test(text) ? (readings[0] ?? { problem: 'phone_invalid' }) : read(text);
}

/** Undoes what programs do to a phone, or gives undefined when they have dropped some of its digits. */
function asTyped(cell: string): string | undefined {
  const [, whole, fraction = '', exponent] = SCIENTIFIC.exec(cell) ?? [];
  if (whole !== undefined) {
    const length = Number(exponent) + 1;
    const digits = whole + fraction;
    return digits.length >= length ? digits.slice(0, length) : undefined;
  }
  return cell
    .normalize('NFKC')
    .replace(/^(p|tel):/i, '')
    .replace(/(\d{3})[.,]00?$/, '$1');
}
