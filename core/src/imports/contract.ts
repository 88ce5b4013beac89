import { array, lazy, number, object, type InferType } from 'yup';

import { STAGES, type Instant, type Stage } from '../model';
import { Refusal } from '../problems';
import { choiceField, dayField, flagField, problem, stringField, tameJson } from '../schemas';

export const IMPORT_LIMITS = {
  rows: 5000,
  megabytes: 5,
  columns: 256,
  previewRows: 10,
} as const;
export const MAX_IMPORT_BYTES = IMPORT_LIMITS.megabytes * 1024 * 1024;

export const fileTooLarge = () =>
  new Refusal(413, 'file_too_large', { details: { max: IMPORT_LIMITS.megabytes } });

export const IMPORT_FIELDS = [
  'name',
  'phone',
  'source',
  'exams',
  'owner',
  'stage',
  'lossReason',
  'scheduledAt',
  'createdAt',
  'notes',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Each field's columns, counted from 0. Several make one value: first and last name, date and time. */
export type ColumnMapping = Partial<Record<ImportField, number[]>>;

const column = lazy(value =>
  (typeof value === 'number' ? number().integer().min(0) : stringField()).required()
);
const columns = () =>
  array(column)
    .transform((_: unknown, original: unknown) => [original].flat())
    .max(IMPORT_LIMITS.columns);

const mappingField = object({
  name: columns(),
  phone: columns(),
  source: columns(),
  exams: columns(),
  owner: columns(),
  stage: columns(),
  lossReason: columns(),
  scheduledAt: columns(),
  createdAt: columns(),
  notes: columns(),
})
  .json()
  .transform((parsed: unknown) => tameJson(parsed))
  .typeError(problem('mapping_invalid'))
  .default(undefined)
  .optional();

/** The text fields that go with the file in `POST /import`. */
export const importOptionsSchema = object({
  mapping: mappingField,
  preview: flagField(),
  sheet: stringField(),
  dateOrder: choiceField(DATE_ORDERS),
  /** For rows that have no stage or created date of their own. */
  defaultStage: choiceField(STAGES),
  defaultDay: dayField(),
});
export type ImportOptions = Partial<InferType<typeof importOptionsSchema>>;

/** `row` counts the rows of data from 1; `line` is the number that a spreadsheet shows. */
export interface RowPlace {
  row: number;
  line: number;
}

export interface SkippedRow extends RowPlace {
  /** The earlier line that it repeats. Without it, the clinic already has this person. */
  repeatsLine?: number;
}

export interface ImportResult {
  createdCount: number;
  skippedCount: number;
  skipped: SkippedRow[];
  errors: (RowPlace & { message: string })[];
}

export interface ImportJob extends ImportResult {
  id: string;
  clinicId: string;
  memberId: string;
  at: Instant;
}

export interface PreviewRow extends RowPlace {
  name: string;
  /** In E.164, or as the file has it when the row fails. */
  phone: string;
  stage?: Stage;
  createdAt?: Instant;
  /** Values that match nothing in the clinic, as the notes will hold them. */
  unmatched: string[];
}

/** What the import would do, and how the file was understood. */
export interface ImportPreview extends ImportResult {
  sheets: string[];
  sheet?: string;
  columns: { header: string; example: string }[];
  mapping: ColumnMapping;
  /** Whether dates such as 03/04/2026 occur, and if so how they were read. */
  dateOrder?: DateOrder | 'unclear';
  /** Whether any row takes `defaultStage` or `defaultDay`. */
  lacksStage: boolean;
  lacksDay: boolean;
  /** The first rows; none until the name and the phone have columns. */
  rows: PreviewRow[];
}

export const isMappingComplete = ({ name, phone }: ColumnMapping): boolean =>
  Boolean(name?.length && phone?.length);

/** The mapping with a column moved to a field, or left out. A field's columns keep the file's order. */
export function assignColumn(
  mapping: ColumnMapping,
  column: number,
  to: ImportField | undefined
): ColumnMapping {
  const assigned: ColumnMapping = {};
  for (const field of IMPORT_FIELDS) {
    const others = mapping[field]?.filter(each => each !== column) ?? [];
    const kept = field === to ? [...others, column].sort((one, other) => one - other) : others;
    if (kept.length > 0) assigned[field] = kept;
  }
  return assigned;
}
