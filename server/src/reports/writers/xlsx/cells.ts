import { DURATION_UNIT_MS, roundDuration } from '@clinic-crm/core/dashboard';
import { DAY_MS, MINUTE_MS } from '@clinic-crm/core/time';

import {
  typedFigure,
  isTextKind,
  type Cell,
  type CellKind,
  type Column,
  type Figure,
  type Row,
} from '../../model/report';

import type { SharedStrings } from './sharedStrings';
import { styleIndex, type StyleName } from './styles';
import { columnLetters } from './xml';

/** 1970-01-01 in a spreadsheet's count of days. */
const UNIX_EPOCH_SERIAL = 25_569;

/** Rounded up, by under a millisecond, so that a reader that truncates never loses a minute. */
const inDays = (ms: number) => Math.ceil((ms / DAY_MS) * 1e9 - 0.01) / 1e9;

export function spreadsheetNumber({ kind, value }: Figure): number {
  if (kind === 'count') return value;
  if (kind === 'rate') return Math.round(value * 10) / 1000;
  if (kind === 'duration') {
    const { amount, unit } = roundDuration(value);
    return inDays(amount * DURATION_UNIT_MS[unit]);
  }
  // Whole minutes, or a reader would round 23:59:59.999 into the next day.
  return inDays(Math.floor(value / MINUTE_MS) * MINUTE_MS + UNIX_EPOCH_SERIAL * DAY_MS);
}

/** A duration is shown in the unit that the dashboard uses for it. */
function figureStyle({ kind, value }: Figure): StyleName {
  const unit = kind === 'duration' ? roundDuration(value).unit : 'h';
  return unit === 'h' ? kind : unit;
}

export const isLeftAligned = (kind: CellKind): boolean =>
  isTextKind(kind) || kind === 'day' || kind === 'moment';

/** Gives a function that writes one `<row>` of these columns. */
export function rowWriter(
  columns: Column[],
  strings: SharedStrings,
  styleOf: (column: Column, index: number) => StyleName = column => column.kind
): (row: Row, rowNumber: number, height?: number) => string {
  const writers = columns.map((column, index) => {
    const start = `<c r="${columnLetters(index)}`;
    const style = `" s="${styleIndex(styleOf(column, index))}"`;
    return (cell: Cell, rowNumber: string): string => {
      if (cell === null || cell === '') return `${start}${rowNumber}${style}/>`;
      if (typeof cell === 'string') {
        return `${start}${rowNumber}${style} t="s"><v>${strings.indexOf(cell)}</v></c>`;
      }
      const figure = typedFigure(cell, column);
      const ownStyle = styleIndex(figureStyle(figure));
      return `${start}${rowNumber}" s="${ownStyle}"><v>${spreadsheetNumber(figure)}</v></c>`;
    };
  });
  return (row, rowNumber, height) => {
    const number = String(rowNumber);
    let xml = `<row r="${number}"${height ? ` ht="${height}" customHeight="1"` : ''}>`;
    writers.forEach((write, index) => (xml += write(row[index] ?? null, number)));
    return `${xml}</row>`;
  };
}

const WIDTH = { day: 12, moment: 17, number: 13, longestText: 34, longestProse: 56, padding: 2 };

/** Widths in characters that fit the header and these rows. Longer text wraps. */
export function fittedWidths(columns: Column[], rows: Row[], headerRoom: number): number[] {
  return columns.map(({ title, kind }, index) => {
    const header = title.length + headerRoom;
    if (kind === 'day' || kind === 'moment') return Math.max(header, WIDTH[kind]);
    if (!isTextKind(kind)) return Math.max(header, WIDTH.number);
    const longest = rows.reduce((most, row) => {
      const cell = row[index];
      return typeof cell === 'string' ? Math.max(most, cell.length) : most;
    }, 0);
    const limit = kind === 'prose' ? WIDTH.longestProse : WIDTH.longestText;
    return Math.max(header, Math.min(longest + WIDTH.padding, limit));
  });
}

/** In points. No spreadsheet takes a taller row. */
const HEIGHT = { line: 13, padding: 4, tallest: 409 };

function lineCount(text: string, width: number): number {
  // Lines end between words, so a wrapped one is never quite full.
  const linesOf = ({ length }: string) => (length <= width ? 1 : Math.ceil(length / (width * 0.9)));
  if (!text.includes('\n')) return linesOf(text);
  return text.split('\n').reduce((sum, line) => sum + linesOf(line), 0);
}

/** Merged cells never grow with their text, and others do not in every viewer. */
export function fittedHeight(row: Row, widths: number[]): number {
  const lines = row.reduce<number>(
    (most, cell, index) =>
      typeof cell === 'string' ? Math.max(most, lineCount(cell, widths[index] ?? 1)) : most,
    1
  );
  return Math.min(lines * HEIGHT.line + HEIGHT.padding, HEIGHT.tallest);
}

/** The same, but nothing for a row of one line. */
export function wrappedHeight(row: Row, widths: number[]): number | undefined {
  const height = fittedHeight(row, widths);
  return height > HEIGHT.line + HEIGHT.padding ? height : undefined;
}
