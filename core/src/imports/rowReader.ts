import type { ImportedLead } from '../leads';
import { LIMITS, type Instant, type Stage } from '../model';
import type { Problem, ProblemCode, ProblemDetails } from '../problems';
import { nameField, textField } from '../schemas';
import { earlierOf, toInstant, type Zone } from '../time';

import type { ColumnMapping, DateOrder, ImportField } from './contract';
import { dependsOnOrder, readDateCell } from './dateCells';
import { readPhoneCells } from './phoneCells';
import type { Vocabulary } from './vocabulary';
import { isPlaceholder } from './words';

export interface RowSettings {
  headers: readonly string[];
  mapping: ColumnMapping;
  vocabulary: Vocabulary;
  dateOrder: DateOrder | 'unclear';
  zone: Zone;
  now: Instant;
  defaults: { ownerId: string; stage: Stage; createdAt: Instant };
}

export type LeadDraft = Omit<ImportedLead, 'id'>;

const nameSchema = nameField();
const notesSchema = textField(LIMITS.notes);

/** Reads one row. What matches nothing is kept for the notes; the first problem fails the row. */
export class RowReader {
  problem?: Problem;
  readonly unmatched: string[] = [];
  lacksStage = false;
  lacksDay = false;

  constructor(
    private readonly cells: readonly string[],
    private readonly settings: RowSettings
  ) {}

  /** The row's lead, or undefined when there is a `problem`. */
  read(): LeadDraft | undefined {
    const { headers, vocabulary, defaults } = this.settings;
    if (this.cells.slice(headers.length).some(Boolean)) this.fail('row_extra_cells');
    const name = this.name();
    const phone = this.phone();
    const source = this.lookUp('source', vocabulary.source) ?? 'other';
    const examIds = this.examIds();
    const ownerId = this.lookUp('owner', vocabulary.owner) ?? defaults.ownerId;
    const stage = this.stage();
    const lossReason = this.lookUp('lossReason', text =>
      stage === 'lost' ? vocabulary.lossReason(text) : undefined
    );
    const scheduledAt = this.scheduledAt();
    const createdAt = this.createdAt();
    const notes = this.notes();
    if (this.problem || phone === undefined) return undefined;
    return {
      name,
      phone,
      source,
      examIds,
      ownerId,
      stage,
      lossReason,
      scheduledAt,
      createdAt,
      notes,
    };
  }

  /** The field's cells as one value. */
  text(field: ImportField, joint = ' '): string {
    return this.values(field).filter(Boolean).join(joint);
  }

  private name(): string {
    const name = nameSchema.cast(this.text('name')) ?? '';
    if (name === '') this.fail('row_no_name');
    if (name.length > LIMITS.name) this.failIn('name', 'row_too_long', { max: LIMITS.name });
    return name;
  }

  private phone(): string | undefined {
    const values = this.values('phone');
    const { phone, problem, leftOver } = readPhoneCells(values);
    if (phone === undefined) this.fail(problem ?? 'row_no_phone');
    else for (const position of leftOver) this.keep('phone', values[position] ?? '', position);
    return phone;
  }

  private examIds(): string[] {
    const text = this.text('exams', '; ');
    if (text === '') return [];
    const { ids, unknown } = this.settings.vocabulary.exams(text);
    if (unknown.length > 0) this.keep('exams', unknown.join(', '));
    return ids;
  }

  private stage(): Stage {
    const stage = this.lookUp('stage', this.settings.vocabulary.stage);
    this.lacksStage = stage === undefined;
    return stage ?? this.settings.defaults.stage;
  }

  /** A word such as "yes" is no appointment, but it is no broken date either. */
  private scheduledAt(): Instant | undefined {
    if (/\d/.test(this.text('scheduledAt'))) return this.date('scheduledAt');
    this.keep('scheduledAt', this.text('scheduledAt'));
    return undefined;
  }

  private createdAt(): Instant {
    const { zone, now, defaults } = this.settings;
    this.lacksDay = this.text('createdAt') === '';
    const at = this.date('createdAt') ?? defaults.createdAt;
    if (zone.daysBetween(now, at) > 0) this.failIn('createdAt', 'row_created_in_future');
    return earlierOf(at, now);
  }

  private notes(): string {
    const columns = this.settings.mapping.notes ?? [];
    const own = columns.map((column, position) => {
      const text = this.cells[column] ?? '';
      return text && columns.length > 1 ? `${this.header('notes', position)}: ${text}` : text;
    });
    const notes = notesSchema.cast([...own, ...this.unmatched].filter(Boolean).join('\n')) ?? '';
    if (notes.length > LIMITS.notes) this.failIn('notes', 'row_too_long', { max: LIMITS.notes });
    return notes;
  }

  private date(field: ImportField): Instant | undefined {
    const { dateOrder, zone } = this.settings;
    const text = this.text(field);
    if (text === '') return undefined;
    if (dateOrder === 'unclear' && dependsOnOrder(text)) this.failIn(field, 'row_date_order');
    const ms = readDateCell(text, dateOrder === 'unclear' ? 'dayFirst' : dateOrder, zone);
    if (ms === undefined) this.failIn(field, 'row_no_such_date');
    return ms === undefined ? undefined : toInstant(ms);
  }

  private lookUp<T>(field: ImportField, find: (text: string) => T | undefined): T | undefined {
    const text = this.text(field);
    const value = text === '' ? undefined : find(text);
    if (value === undefined) this.keep(field, text);
    return value;
  }

  private values(field: ImportField): string[] {
    return (this.settings.mapping[field] ?? []).map(column => {
      const text = this.cells[column] ?? '';
      return isPlaceholder(text) ? '' : text;
    });
  }

  private header(field: ImportField, position = 0): string {
    const column = this.settings.mapping[field]?.[position];
    return column === undefined ? field : (this.settings.headers[column] ?? field);
  }

  private keep(field: ImportField, text: string, position = 0): void {
    if (text !== '') this.unmatched.push(`${this.header(field, position)}: ${text}`);
  }

  private fail(code: ProblemCode, details?: ProblemDetails): void {
    this.problem ??= { code, details };
  }

  /** Problems are stored with the import, so they name the column and never quote the patient's cell. */
  private failIn(field: ImportField, code: ProblemCode, details?: ProblemDetails): void {
    this.fail(code, { ...details, column: this.header(field) });
  }
}
