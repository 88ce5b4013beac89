import { isTextKind, type Column, type Row } from '../../model/report';

/** In digits, which is how a sheet measures its columns. */
const WIDTH = { day: 12, moment: 17, number: 13, padding: 2, capital: 1.3 };
const WIDEST = { text: 34, phone: 34, prose: 56 };
/** For a column of which only the first rows are known. */
const USUAL = { text: 20, phone: 19, prose: WIDEST.prose };

function textLength(text: string): number {
  let capitals = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code >= 65 && code <= 90) capitals++;
  }
  return text.length + Math.floor(capitals * (WIDTH.capital - 1));
}

/** Widths that fit the header and these rows. Longer text wraps. */
export function fittedWidths(
  columns: Column[],
  rows: Row[],
  headerRoom: number,
  moreFollow = false
): number[] {
  return columns.map(({ title, kind }, index) => {
    const header = title.length + headerRoom;
    if (kind === 'day' || kind === 'moment') return Math.max(header, WIDTH[kind]);
    if (!isTextKind(kind)) return Math.max(header, WIDTH.number);
    const longest = rows.reduce((most, row) => {
      const cell = row[index];
      return typeof cell === 'string' ? Math.max(most, textLength(cell)) : most;
    }, 0);
    const fitted = Math.min(longest + WIDTH.padding, WIDEST[kind]);
    return Math.max(header, fitted, moreFollow ? USUAL[kind] : 0);
  });
}

/** In points. No spreadsheet takes a taller row. */
const HEIGHT = { line: 13, padding: 4, tallest: 409 };

function lineCount(text: string, width: number): number {
  if (text.includes('\n')) {
    return text.split('\n').reduce((sum, line) => sum + lineCount(line, width), 0);
  }
  if (text.length * WIDTH.capital <= width) return 1;
  const length = textLength(text);
  // Lines end between words, so a wrapped one is never quite full.
  return length <= width ? 1 : Math.ceil(length / (width * 0.9));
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
