import { linesHtml, rounded, textWidth, wrapText } from './lettering';
import type { Block, Pages } from './pages';

export interface TableColumn {
  title: string;
  width: number;
  alignsRight?: boolean;
}

/** Text, or a drawing that is one line high. */
export type TableCell = string | { html: string };

export interface TableRow {
  cells: TableCell[];
  /** Long text that runs across the table under the cells. */
  below?: string;
}

/** Sizes in points; heights are whole CSS pixels. */
export const TABLE_SCALES = {
  dense: { size: 7, lineHeight: 9, padding: 2.25 },
  roomy: { size: 8.5, lineHeight: 11.25, padding: 3 },
};
export type TableScale = keyof typeof TABLE_SCALES;

export const CELL_PADDING = 3.75;
const RULE = 0.75;

/** The width of a column that holds this text on one line. */
export const cellWidth = (text: string, scale: TableScale, bold = false): number =>
  Math.ceil(textWidth(text, { size: TABLE_SCALES[scale].size, bold })) + 2 * CELL_PADDING + 1;

/** The width of a column whose title may wrap between its words. */
export const titleWidth = (title: string, scale: TableScale): number =>
  Math.max(...title.split(' ').map(word => cellWidth(word, scale, true)));

/** A row as lines: first those of its cells, side by side, then those below them. */
interface LaidRow {
  cells: (string[] | { html: string })[];
  below: string[];
}

const cellLines = ({ cells }: LaidRow) =>
  Math.max(0, ...cells.map(cell => (Array.isArray(cell) ? cell.length : 1)));

function splitRow(row: LaidRow, lines: number): [LaidRow, LaidRow] {
  const linesBelow = Math.max(0, lines - cellLines(row));
  return [
    {
      cells: row.cells.map(cell => (Array.isArray(cell) ? cell.slice(0, lines) : cell)),
      below: row.below.slice(0, linesBelow),
    },
    {
      cells: row.cells.map(cell => (Array.isArray(cell) ? cell.slice(lines) : [])),
      below: row.below.slice(linesBelow),
    },
  ];
}

interface TableOptions {
  columns: TableColumn[];
  scale: TableScale;
  /** Stays on the page of the first row. */
  heading?: Block;
  /** Above the header on later pages. */
  laterHeading?: Block;
}

/** Lays a table over as many pages as it takes, with its header on each. */
export function addTable(pages: Pages, rows: TableRow[], options: TableOptions): void {
  const { columns, scale, heading, laterHeading } = options;
  const { size, lineHeight, padding } = TABLE_SCALES[scale];
  const width = columns.reduce((sum, column) => sum + column.width, 0);
  const wrap = (text: string, room: number, bold = false) =>
    wrapText(text, room - 2 * CELL_PADDING, { size, bold });
  const heightOf = (row: LaidRow) =>
    (cellLines(row) + row.below.length) * lineHeight + 2 * padding + RULE;
  const classOf = (index: number) => (columns[index]?.alignsRight ? ' class="right"' : '');

  const titles = columns.map(column => wrap(column.title, column.width, true));
  const headerHeight = heightOf({ cells: titles, below: [] });
  const header =
    `<table class="${scale}" style="width:${rounded(width)}pt">` +
    columns.map(column => `<col style="width:${rounded(column.width)}pt">`).join('') +
    `<thead><tr>${titles.map((lines, index) => `<th${classOf(index)}>${linesHtml(lines)}</th>`).join('')}</tr></thead>`;

  const rowHtml = (row: LaidRow) => {
    const cells = row.cells.map(
      (cell, index) =>
        `<td${classOf(index)}>${Array.isArray(cell) ? linesHtml(cell) : cell.html}</td>`
    );
    const below = `<tr><td class="below" colspan="${columns.length}">${linesHtml(row.below)}</td></tr>`;
    return `<tbody><tr>${cells.join('')}</tr>${row.below.length > 0 ? below : ''}</tbody>`;
  };

  const laidRows = rows.map(({ cells, below }): LaidRow => ({
    cells: cells.map((cell, index) =>
      typeof cell === 'string' ? wrap(cell, columns[index]?.width ?? width) : cell
    ),
    below: below ? wrap(below, width - CELL_PADDING * 2) : [],
  }));

  // A short table is not split; a long one starts where a few of its rows fit.
  const heights = laidRows.map(heightOf);
  const opening = (heading?.height ?? 0) + headerHeight;
  const whole = heights.reduce((sum, height) => sum + height, opening);
  pages.reserve(whole < pages.fullRoom / 3 ? whole : opening + 6 * lineHeight);
  if (heading) pages.add(heading);

  let part: Block = { html: header, height: headerHeight };
  const endPart = () => pages.add({ ...part, html: `${part.html}</table>` });
  const addRow = (row: LaidRow) => {
    part = { html: part.html + rowHtml(row), height: part.height + heightOf(row) };
  };
  const turnPage = () => {
    endPart();
    pages.turn();
    if (laterHeading) pages.add(laterHeading);
    part = { html: header, height: headerHeight };
  };

  const tallestRow = pages.fullRoom - headerHeight - (laterHeading?.height ?? 0);
  for (let row of laidRows) {
    // Only a row that no page could hold runs on to the next, between two of its lines.
    const runsOn = heightOf(row) > tallestRow;
    while (part.height + heightOf(row) > pages.room) {
      const lines = Math.floor((pages.room - part.height - 2 * padding - RULE) / lineHeight);
      if (runsOn && lines > 2) {
        const [start, rest] = splitRow(row, lines);
        addRow(start);
        row = rest;
      }
      turnPage();
    }
    addRow(row);
  }
  endPart();
}
