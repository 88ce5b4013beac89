import { DASHBOARD_WORDS } from '@clinic-crm/core/dashboard';

import { INK } from '../../model/inks';
import type { Column, ListReport } from '../../model/report';

import { cellWording } from './cellText';
import { paragraph, type Pages } from './pages';
import { addTable, cellWidth, titleWidth, type TableColumn, type TableScale } from './tables';

/** With more columns than this, the type is smaller and free text goes under its row. */
const MOST_ROOMY_COLUMNS = 7;
/** In points. Past these a column asks for no more room, and its text wraps. */
const WIDEST = { text: 170, prose: 600 };
const NARROWEST_TEXT = 44;

/** Times, phones and numbers keep one line. Text columns share the rest, the widest giving way first. */
function fitColumns(columns: Column[], rows: string[][], room: number, scale: TableScale) {
  const needs = columns.map(({ title, kind }, index) => {
    const content = rows.reduce(
      (most, row) => Math.max(most, cellWidth(row[index]?.slice(0, 200) ?? '', scale)),
      0
    );
    // A title takes two lines at most.
    const least = Math.max(titleWidth(title, scale), cellWidth(title, scale, true) * 0.7);
    if (kind !== 'text' && kind !== 'prose') {
      return { least: Math.max(least, content), wanted: 0 };
    }
    const wanted = Math.min(content, WIDEST[kind]);
    return { least: Math.max(least, Math.min(wanted, NARROWEST_TEXT)), wanted };
  });
  const widthsUpTo = (cap: number) =>
    needs.map(({ least, wanted }) => Math.max(least, Math.min(wanted, cap)));
  const total = (widths: number[]) => widths.reduce((sum, width) => sum + width, 0);

  let cap = WIDEST.prose;
  while (cap > 0 && total(widthsUpTo(cap)) > room) cap--;
  const widths = widthsUpTo(cap);
  const spare = (room - total(widths)) / columns.length;
  return columns.map(({ title, kind }, index): TableColumn => ({
    title,
    width: (widths[index] ?? 0) + spare,
    alignsRight: kind === 'count',
  }));
}

export async function addList(pages: Pages, { cover, columns, batches }: ListReport) {
  const word = cellWording(cover.language, '');
  const scale = columns.length > MOST_ROOMY_COLUMNS ? 'dense' : 'roomy';
  const lastColumn = columns.at(-1);
  const belowColumn = scale === 'dense' && lastColumn?.kind === 'prose' ? lastColumn : undefined;
  const besideColumns = belowColumn ? columns.slice(0, -1) : columns;

  const rows: { cells: string[]; below?: string }[] = [];
  for await (const batch of batches) {
    for (const row of batch) {
      const text = belowColumn && word(row.at(-1), belowColumn);
      rows.push({
        cells: besideColumns.map((column, index) => word(row[index], column)),
        below: text && `${belowColumn.title}: ${text}`,
      });
    }
  }
  const cells = rows.map(row => row.cells);
  addTable(pages, rows, { columns: fitColumns(besideColumns, cells, pages.width, scale), scale });
  if (rows.length === 0) {
    pages.skip(12);
    const { noData } = DASHBOARD_WORDS[cover.language].term;
    pages.add(paragraph(noData, pages.width, { size: 9, color: INK.muted }));
  }
}
