import { DASHBOARD_WORDS, NO_FIGURE } from '@clinic-crm/core/dashboard';
import type { Language } from '@clinic-crm/core/model';

import { INK } from '../../model/inks';
import type { Section, SeriesChart, SummaryReport } from '../../model/report';
import { FILE_WORDS } from '../../model/words';

import { cardGrid } from './cards';
import { cellWording, trendLabels } from './cellText';
import { columnChart, heatmap, legend, rowBars } from './drawings';
import { gap, paragraph, stack, type Block, type Pages } from './pages';
import {
  addTable,
  CELL_PADDING,
  cellWidth,
  titleWidth,
  type TableColumn,
  type TableScale,
} from './tables';

const SECTION_GAP = 18;
/** In points. */
const WIDTH = { name: 128, leastNumber: { roomy: 46, dense: 34 }, leastBar: 40, definedTerm: 120 };
const NAMES_SHARE = 0.55;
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

const widestCell = (rows: string[][], index: number, scale: TableScale) =>
  rows.reduce((most, row) => Math.max(most, cellWidth(row[index] ?? '', scale)), 0);

const totalWidth = (columns: TableColumn[]) => columns.reduce((sum, { width }) => sum + width, 0);

function numberColumns({ columns }: Section, rows: string[][], scale: TableScale): TableColumn[] {
  return columns.slice(1).map(({ title }, index) => ({
    title,
    alignsRight: true,
    width: Math.max(
      WIDTH.leastNumber[scale],
      titleWidth(title, scale),
      // A long title takes two lines.
      cellWidth(title, scale, true) * 0.62,
      widestCell(rows, index + 1, scale)
    ),
  }));
}

/** A table of named rows, with their bars between the names and the numbers. */
function addFigures(pages: Pages, section: Section, language: Language, chart?: SeriesChart) {
  const { width } = pages;
  const rows = wordedRows(section, language);
  const roomyRoom = width - totalWidth(numberColumns(section, rows, 'roomy'));
  const scale = roomyRoom < WIDTH.name + WIDTH.leastBar ? 'dense' : 'roomy';
  const numbers = numberColumns(section, rows, scale);
  const room = width - totalWidth(numbers);
  // Long names may take room from the bars, up to their share of it.
  const longest = Math.min(widestCell(rows, 0, scale), room * (chart ? NAMES_SHARE : 1));
  const nameWidth = Math.min(Math.max(WIDTH.name, longest), room - WIDTH.leastBar);
  const bars = chart ? rowBars(section, chart, room - nameWidth - 2 * CELL_PADDING, scale) : [];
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
      scale,
      heading: stack([headingOf(section, width), ...key]),
      laterHeading: stack([laterHeadingOf(section.title, width, language), ...key]),
    }
  );
}

function addTrend(pages: Pages, section: Section, chart: SeriesChart, language: Language) {
  const { width } = pages;
  const drawing = [legend(section, chart, width), columnChart(section, chart, width, language)];
  pages.add(stack([headingOf(section, width), ...drawing]));
  pages.skip(6);

  const labels = trendLabels(section.rows, language);
  const rows = wordedRows(section, language).map((row, at) => [labels[at] ?? '', ...row.slice(1)]);
  const length = Math.ceil(rows.length / TREND_FOLDS);
  const folds = Array.from({ length: Math.ceil(rows.length / length) }, (_, fold) => fold);
  const fold = section.columns.map(({ title }, index) => ({
    title,
    width: Math.max(titleWidth(title, 'dense'), widestCell(rows, index, 'dense')),
    alignsRight: index > 0,
  }));
  const spare = Math.max(0, width - TREND_FOLDS * totalWidth(fold));
  const between = { title: '', width: spare / (TREND_FOLDS - 1) };
  addTable(
    pages,
    Array.from({ length }, (_, line) => ({
      cells: folds
        .flatMap(at => ['', ...(rows[at * length + line] ?? fold.map(() => ''))])
        .slice(1),
    })),
    {
      columns: folds.flatMap(() => [between, ...fold]).slice(1),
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
