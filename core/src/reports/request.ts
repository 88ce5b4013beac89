import { object, type InferType } from 'yup';

import { filterFields, lastDayField, segmentField } from '../dashboard';
import { LANGUAGES, type Day, type Instant, type Language } from '../model';
import { Refusal } from '../problems';
import { choiceField, dayField, flagField, problem, stringField } from '../schemas';
import type { Period } from '../time';

import { LIST_COLUMNS } from './columns';

export const REPORT_KINDS = ['leads', 'interactions', 'summary'] as const;
/** `html` is the print layout, which the app turns into a PDF. */
export const REPORT_FORMATS = ['xlsx', 'csv', 'html', 'json'] as const;

export type ReportKind = (typeof REPORT_KINDS)[number];
export type ListKind = keyof typeof LIST_COLUMNS;
export type ReportFormat = (typeof REPORT_FORMATS)[number];

const reportOf = (query: unknown): unknown => (query as { report?: unknown }).report;

const columnsField = () =>
  stringField().test('columns', (text, { parent, createError }) => {
    if (typeof text !== 'string') return true;
    const report = reportOf(parent);
    if (report !== 'leads' && report !== 'interactions') {
      return createError({ message: problem('not_for_this_report') });
    }
    const known: readonly string[] = LIST_COLUMNS[report];
    return (
      text.split(',').every(column => known.includes(column)) ||
      createError({ message: problem('not_an_option', { options: known.join(', ') }) })
    );
  });

const onlyFor = (report: ReportKind) => ({
  name: 'report',
  message: problem('not_for_this_report'),
  test: (value: unknown, { parent }: { parent: unknown }) => !value || reportOf(parent) === report,
});

/** Which rows a report covers. Without `from` and `to`, all of them. */
export const reportScopeSchema = object({
  report: choiceField(REPORT_KINDS).default('summary'),
  from: dayField(),
  to: lastDayField(),
  ...filterFields,
  segment: segmentField().test(onlyFor('leads')),
});

export const reportQuerySchema = reportScopeSchema.shape({
  format: choiceField(REPORT_FORMATS).default('json'),
  lang: choiceField(LANGUAGES),
  /** Comma-separated. */
  columns: columnsField(),
  /** Counts only: no member is named. */
  outsiders: flagField().test(onlyFor('summary')),
});

export type ReportScope = InferType<typeof reportScopeSchema>;
export type ReportQuery = InferType<typeof reportQuerySchema>;

/** `GET /reports/count`. For a summary, `rows` is the number of leads created in the period. */
export interface ReportSize extends Period {
  rows: number;
}

const MOST_PRINTED_ROWS = 5000;
/** A sheet's last row, less the header. */
const MOST_SHEET_ROWS = 1_048_575;

/** Why a list of this length cannot be had in this format, if it cannot. None is ever cut short. */
export function sizeRefusal(format: ReportFormat, rows: number): Refusal | undefined {
  if (format === 'html' && rows > MOST_PRINTED_ROWS) return new Refusal(413, 'too_many_for_pdf');
  if (format !== 'json' && rows > MOST_SHEET_ROWS) {
    return new Refusal(413, 'too_many_for_spreadsheet');
  }
  return undefined;
}

/** Without accents, which not every mail program keeps in a file's name. */
const FILE_NAMES: Record<Language, Record<ReportKind, string>> = {
  en: { leads: 'leads', interactions: 'interactions', summary: 'summary' },
  'pt-BR': { leads: 'leads', interactions: 'interacoes', summary: 'resumo' },
};

export const reportFileName = (
  { report, period, language }: { report: ReportKind; period: Period; language: Language },
  extension: string
) => `${FILE_NAMES[language][report]}_${period.from}_${period.to}.${extension}`;

export const orientationOf = (report: ReportKind) =>
  report === 'summary' ? 'portrait' : 'landscape';

/** One line of the export log. It holds no patient data. */
export interface ExportEntry {
  /** Grows with each entry; pass the last one as `before` for the next page. */
  number: number;
  at: Instant;
  /** Null when the server's operator exported it. */
  memberId: string | null;
  report: ReportKind | 'personal_data';
  format: ReportFormat;
  /** For a summary, the leads created in its period. */
  rows: number;
  from: Day | null;
  to: Day | null;
}

export interface ExportLogPage {
  entries: ExportEntry[];
  more: boolean;
}
