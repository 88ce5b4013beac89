import type { Language } from '@clinic-crm/core/model';

/** `prose` is free text of many lines; `phone` is text that only looks like a number. */
export type TextKind = 'text' | 'prose' | 'phone';

/**
 * A `rate` of 40 is 40%. A `duration` is in milliseconds. A `day` and a `moment` are wall times on
 * the clinic's clock.
 */
export type NumberKind = 'count' | 'rate' | 'duration' | 'day' | 'moment';

export type CellKind = TextKind | NumberKind;

/** A number that brings its own kind, for a column whose rows measure different things. */
export interface Figure {
  kind: NumberKind;
  value: number;
}

export type Cell = string | number | Figure | null;
export type Row = Cell[];

export interface Column {
  title: string;
  kind: CellKind;
}

export interface Series {
  /** An index into the section's columns. The first column names the rows. */
  column: number;
  color: string;
}

export interface HeadlineCard {
  title: string;
  value: string;
  details: string[];
  change?: { text: string; tone: 'good' | 'bad' | 'neutral' };
  /** From 0 to 1, drawn as a ring. */
  share?: number;
}

export interface SeriesChart {
  /** `columns` stand over a time axis; `bars` lie beside their rows. */
  kind: 'columns' | 'bars';
  /** Each is drawn over the one before, of which it is a part. */
  series: [Series, ...Series[]];
  /** Colours the first series row by row. */
  rowColors?: string[];
}

export type Chart = SeriesChart | { kind: 'heatmap' } | { kind: 'cards'; cards: HeadlineCard[] };

export interface Section {
  title: string;
  /** How it is counted. */
  note: string;
  columns: Column[];
  rows: Row[];
  chart?: Chart;
}

export interface Fact {
  label: string;
  value: string;
}

/** What was exported, when and by whom. */
export interface Cover {
  title: string;
  language: Language;
  clinicName: string;
  period: string;
  filters: string;
  /** Further facts: the time of the export, its author and the time zone. */
  facts: Fact[];
}

/** One table of any length. Its rows can be read once. */
export interface ListReport {
  kind: 'list';
  cover: Cover;
  /** `key` is the column's name in the API. */
  columns: (Column & { key: string })[];
  rowCount: number;
  batches: AsyncIterable<Row[]> | Iterable<Row[]>;
}

export interface SummaryReport {
  kind: 'summary';
  cover: Cover;
  sections: Section[];
  /** How each headline figure is counted. */
  definitions: Fact[];
}

export type Report = ListReport | SummaryReport;

/** Gives a report's file piece by piece. */
export type ReportWriter = (report: Report) => AsyncIterable<string | Uint8Array>;

export const isTextKind = (kind: CellKind): kind is TextKind =>
  kind === 'text' || kind === 'prose' || kind === 'phone';

/** A numeric cell with its kind settled. */
export function typedFigure(cell: number | Figure, column: Column): Figure {
  if (typeof cell !== 'number') return cell;
  return { kind: isTextKind(column.kind) ? 'count' : column.kind, value: cell };
}

/** A cell's size in a chart. */
export function amountOf(cell: Cell | undefined): number {
  return typeof cell === 'number' ? cell : 0;
}
