import { roundDuration, shownDurationMs } from '@clinic-crm/core/dashboard';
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
  if (kind === 'duration') return inDays(shownDurationMs(value));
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

/**
 * Gives a function that writes one `<row>` of these columns. A height that is not fixed is only a
 * first guess, which a spreadsheet may improve on.
 */
export function rowWriter(
  columns: Column[],
  strings: SharedStrings,
  styleOf: (column: Column, index: number) => StyleName = column => column.kind
): (row: Row, rowNumber: number, height?: number, isFixed?: boolean) => string {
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
  return (row, rowNumber, height, isFixed = true) => {
    const number = String(rowNumber);
    const size = height ? ` ht="${height}" customHeight="${Number(isFixed)}"` : '';
    let xml = `<row r="${number}"${size}>`;
    writers.forEach((write, index) => (xml += write(row[index] ?? null, number)));
    return `${xml}</row>`;
  };
}
