import { DASHBOARD_WORDS, NO_FIGURE } from '@clinic-crm/core/dashboard';
import type { Language } from '@clinic-crm/core/model';

import { INK } from '../../model/inks';
import type { Section, SeriesChart, SummaryReport } from '../../model/report';
import { FILE_WORDS } from '../../model/words';

import { cardGrid } from './cards';
import { cellWording } from './cellText';
import { columnChart, heatmap, legend, rowBars } from './drawings';
import { gap, paragraph, stack, type Block, type Pages } from './pages';
import { addTable, CELL_PADDING, cellWidth, titleWidth, type TableColumn } from './tables';

const SECTION_GAP = 18;
/** In points. */
const WIDTH = { name: 128, leastNumber: 46, leastBar: 40, definedTerm: 120 };
/** The trend's figures run down this many short tables, side by side. */
const TREND_FOLDS = 3;

const titleBlock = (title: string, width: number) =>
  paragraph(title, width, { size: 12, bold: true, tag: 'h2' });

const headingOf = ({ title, note }: Section, width: number): Block =>
  stack([
    titleBlock(title, width),
    paragraph(note, width, { size: 7.5, color: INK.muted }),
    gap(6),
  ]);

const laterHeadingOf = (title: string, width: number, language: Language) =>
  stack([titleBlock(`${title} (${FILE_WORDS[language].continued})`, width), gap(6)]);

function wordedRows({ columns, rows }: Section, language: Language): string[][] {
  const word = cellWording(language, NO_FIGURE);
  return rows.map(row => columns.map((column, index) => word(row[index], column)));
}

function numberColumns({ columns }: Section, rows: string[][]): TableColumn[] {
  return columns.slice(1).map(({ title }, index) => ({
    title,
    alignsRight: true,
    width: Math.max(
      WIDTH.leastNumber,
      titleWidth(title, 'roomy'),
      // A long title takes two lines.
      cellWidth(title, 'roomy', true) * 0.62,
      ...rows.map(row => cellWidth(row[index + 1] ?? '', 'roomy'))
    ),
  }));
}

/** A table of named rows, with their bars between the names and the numbers. */
function addFigures(pages: Pages, section: Section, language: Language, chart?: SeriesChart) {
  const { width } = pages;
  const rows = wordedRows(section, language);
  const numbers = numberColumns(section, rows);
  const room = width - numbers.reduce((sum, column) => sum + column.width, 0);
  const nameWidth = Math.min(chart ? WIDTH.name : 2 * WIDTH.name, room - WIDTH.leastBar);
  const bars = chart ? rowBars(section, chart, room - nameWidth - 2 * CELL_PADDING) : [];
  const key = chart && chart.series.length > 1 ? [legend(section, chart, width), gap(3)] : [];

  addTable(
    pages,
    rows.map(([name = '', ...figures], index) => ({
      cells: [name, { html: bars[index] ?? '' }, ...figures],
    })),
    {
      columns: [
        { title: section.columns[0]?.title ?? '', width: nameWidth },
        { title: '', width: room - nameWidth },
        ...numbers,
      ],
      scale: 'roomy',
      heading: stack([headingOf(section, width), ...key]),
      laterHeading: laterHeadingOf(section.title, width, language),
    }
  );
}

function addTrend(pages: Pages, section: Section, chart: SeriesChart, language: Language) {
  const { width } = pages;
  const drawing = [legend(section, chart, width), columnChart(section, chart, width, language)];
  pages.add(stack([headingOf(section, width), ...drawing]));
  pages.skip(6);

  const rows = wordedRows(section, language);
  const length = Math.ceil(rows.length / TREND_FOLDS);
  const folds = Array.from({ length: Math.ceil(rows.length / length) }, (_, fold) => fold);
  const least = section.columns.map(({ title, kind }) =>
    Math.max(
      titleWidth(title, 'dense'),
      cellWidth(kind === 'day' ? '00/00/0000' : '000.000', 'dense')
    )
  );
  const foldWidth = least.reduce((sum, each) => sum + each, 0);
  const spare = width - folds.length * foldWidth;
  // The spare room goes before each date, which sets the folds apart.
  const columnsOf = (fold: number) =>
    section.columns.map(({ title }, index) => ({
      title,
      width: (least[index] ?? 0) + (index === 0 && fold > 0 ? spare / (folds.length - 1) : 0),
      alignsRight: true,
    }));
  addTable(
    pages,
    Array.from({ length }, (_, line) => ({
      cells: folds.flatMap(fold => rows[fold * length + line] ?? least.map(() => '')),
    })),
    {
      columns: folds.flatMap(columnsOf),
      scale: 'dense',
      laterHeading: laterHeadingOf(section.title, width, language),
    }
  );
}

function addSection(pages: Pages, section: Section, language: Language): void {
  const { chart, rows } = section;
  const addUnderHeading = (block: Block) =>
    pages.add(stack([headingOf(section, pages.width), block]));

  if (rows.length === 0) {
    addUnderHeading(paragraph(DASHBOARD_WORDS[language].term.noData, pages.width, { size: 9 }));
  } else if (chart?.kind === 'cards') addUnderHeading(cardGrid(chart.cards, pages.width));
  else if (chart?.kind === 'heatmap') addUnderHeading(heatmap(section, pages.width));
  else if (chart?.kind === 'columns') addTrend(pages, section, chart, language);
  else addFigures(pages, section, language, chart);
}

export function addSummary(pages: Pages, { cover, sections, definitions }: SummaryReport): void {
  const words = FILE_WORDS[cover.language];
  for (const section of sections) {
    addSection(pages, section, cover.language);
    pages.skip(SECTION_GAP);
  }
  addTable(
    pages,
    definitions.map(({ label, value }) => ({ cells: [label, value] })),
    {
      columns: [
        { title: words.figure, width: WIDTH.definedTerm },
        { title: words.definition, width: pages.width - WIDTH.definedTerm },
      ],
      scale: 'roomy',
      heading: stack([titleBlock(words.definitions, pages.width), gap(6)]),
      laterHeading: laterHeadingOf(words.definitions, pages.width, cover.language),
    }
  );
}
