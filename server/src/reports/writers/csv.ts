import { durationUnitName, roundDuration } from '@clinic-crm/core/dashboard';
import type { Language } from '@clinic-crm/core/model';
import { guardCsvText } from '@clinic-crm/core/reports';

import {
  isTextKind,
  typedFigure,
  type Cell,
  type Column,
  type Figure,
  type Report,
  type Row,
  type Section,
} from '../model/report';
import { wallTimeWriter } from '../model/wallTimes';
import { FILE_WORDS } from '../model/words';

const BYTE_ORDER_MARK = '\ufeff';
// Both separators, so that no value splits when a reader guesses the other one.
const NEEDS_QUOTES = /[",;\t\r\n]|^ | $/;

function textCell(text: string): string {
  const guarded = guardCsvText(text);
  return NEEDS_QUOTES.test(guarded) ? `"${guarded.replaceAll('"', '""')}"` : guarded;
}

function linesWriter(columns: Column[], language: Language): (rows: Row[]) => string {
  const [separator, decimalMark] = language === 'en' ? [',', '.'] : [';', ','];
  const times = wallTimeWriter(language);

  const cellText = (cell: Cell | undefined, column: Column): string => {
    if (cell === null || cell === undefined) return '';
    if (typeof cell === 'string') return textCell(cell);
    const { kind, value } = typedFigure(cell, column);
    if (kind === 'moment' || kind === 'day') return times[kind](value);
    if (kind === 'count') return String(value);
    const amount = kind === 'rate' ? value.toFixed(1) : String(roundDuration(value).amount);
    return amount.replace('.', decimalMark);
  };
  const line = (row: Row): string => {
    const text = columns.map((column, index) => cellText(row[index], column)).join(separator);
    // A lone empty cell is quoted, since readers skip blank lines.
    return `${text || '""'}\r\n`;
  };
  return rows => rows.map(line).join('');
}

function unitOf({ kind, value }: Figure, language: Language): string {
  if (kind === 'duration') return durationUnitName(roundDuration(value).unit, language);
  return kind === 'rate' ? '%' : 'leads';
}

/** One row for each figure of a section: its section, item, measure, value and unit. */
function tidyRows({ title, columns, rows }: Section, language: Language): Row[] {
  const typed = (cell: Cell = null, column?: Column) =>
    typeof cell === 'number' && column ? typedFigure(cell, column) : cell;
  return rows.flatMap(row =>
    columns.flatMap((measure, index): Row[] => {
      if (index === 0 || isTextKind(measure.kind)) return [];
      const value = typed(row[index], measure);
      const unit = value && typeof value === 'object' ? unitOf(value, language) : null;
      return [[title, typed(row[0], columns[0]), measure.title, value, unit]];
    })
  );
}

export async function* writeCsv(report: Report): AsyncIterable<string> {
  const { language } = report.cover;
  const { columns, batches } =
    report.kind === 'list'
      ? report
      : {
          columns: FILE_WORDS[language].tidyColumns.map((title): Column => ({
            title,
            kind: 'text',
          })),
          batches: report.sections.map(section => tidyRows(section, language)),
        };
  const lines = linesWriter(columns, language);
  yield BYTE_ORDER_MARK + lines([columns.map(column => column.title)]);
  for await (const rows of batches) yield lines(rows);
}
