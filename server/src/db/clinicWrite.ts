import { randomUUID } from 'node:crypto';

import type { Instant } from '@clinic-crm/core/model';
import type { ChangeEvent, ChangeHint, Removal } from '@clinic-crm/core/sync';
import type {
  DeleteQueryBuilder,
  DeleteResult,
  UpdateObject,
  UpdateQueryBuilder,
  UpdateResult,
} from 'kysely';

import { loadDirectory, type ClinicDirectory } from '../clinics/directory';

import { ClinicReader, type Head } from './clinicReader';
import type { Connection, RowBatch } from './connection';
import { hasColumn, type ClinicTable, type Db, type Row, type Tables } from './schema';

type NullableColumn<R> = { [C in keyof R]: null extends R[C] ? C : never }[keyof R];

/** The store fills in the clinic and the sequence number. A nullable column may be left alone. */
export type NewRow<T extends ClinicTable> = Omit<
  Row<T>,
  'clinicId' | 'seq' | NullableColumn<Row<T>>
> &
  Partial<Pick<Row<T>, NullableColumn<Row<T>>>>;

export type Announcement = [event: ChangeEvent, hint: ChangeHint];

const DIRECTORY_TABLES: ClinicTable[] = ['clinics', 'members', 'exams'];

export const removalRow = ({ into, ...removal }: Removal): NewRow<'removals'> => ({
  ...removal,
  into: into ?? null,
});

/** One write to one clinic. It stamps its sequence number on every row that it changes. */
export class ClinicWrite extends ClinicReader {
  readonly seq: number;
  /** Starts with the sequence number, which is how the log finds it. */
  readonly anchor: string;
  readonly announcements: Announcement[] = [];
  readonly changedTables = new Set<ClinicTable>();

  constructor(
    private readonly connection: Connection,
    transaction: Db,
    private readonly before: Head,
    readonly now: Instant
  ) {
    super(transaction, before.clinicId);
    this.seq = before.seq + 1;
    // These 74 random bits come from a pool, where `randomBytes` would call OpenSSL each time.
    this.anchor = `${this.seq}.${randomUUID().slice(14)}`;
  }

  private get changedDirectory(): boolean {
    return DIRECTORY_TABLES.some(table => this.changedTables.has(table));
  }

  /** The head that this write started from. */
  override head(): Promise<Head> {
    return Promise.resolve(this.before);
  }

  headAfter(): Head {
    const { clinicId, seq, anchor } = this;
    const directoryAnchor = this.changedDirectory ? anchor : this.before.directoryAnchor;
    return { clinicId, seq, anchor, directoryAnchor };
  }

  override async knowsAnchor(anchor: string): Promise<boolean> {
    return anchor === this.before.anchor || super.knowsAnchor(anchor);
  }

  override directory(): Promise<ClinicDirectory> {
    return this.changedDirectory ? loadDirectory(this.db, this.clinicId) : super.directory();
  }

  insert<T extends ClinicTable>(table: T, rows: readonly NewRow<T>[]): Promise<void> {
    return this.save([this.batch(table, rows, false)]);
  }

  upsert<T extends ClinicTable>(table: T, rows: readonly NewRow<T>[]): Promise<void> {
    return this.upsertMany({ [table]: rows });
  }

  /** Upserts into several tables in one round trip. */
  upsertMany(tables: { [T in ClinicTable]?: readonly NewRow<T>[] }): Promise<void> {
    const entries = Object.entries(tables) as [ClinicTable, readonly object[]][];
    return this.save(entries.map(([table, rows]) => this.batch(table, rows, true)));
  }

  update<T extends ClinicTable>(
    table: T,
    changes: UpdateObject<Tables, T>
  ): UpdateQueryBuilder<Tables, T, T, UpdateResult> {
    this.changedTables.add(table);
    const query = this.db
      .updateTable(table as 'writes')
      .set({ ...this.stampFor(table), ...(changes as object) })
      .where('clinicId', '=', this.clinicId);
    return query as unknown as UpdateQueryBuilder<Tables, T, T, UpdateResult>;
  }

  delete<T extends ClinicTable>(table: T): DeleteQueryBuilder<Tables, T, DeleteResult> {
    this.changedTables.add(table);
    const query = this.db.deleteFrom(table as 'writes').where('clinicId', '=', this.clinicId);
    return query;
  }

  /** Tells the feeds that rows are gone. */
  remove(removals: readonly Removal[]): Promise<void> {
    return this.upsert('removals', removals.map(removalRow));
  }

  /** Sends a hint to the clinic's devices once this write is committed. */
  announce(event: ChangeEvent, hint: ChangeHint = {}): void {
    this.announcements.push([event, hint]);
  }

  private stampFor(table: ClinicTable): { seq?: number } {
    return hasColumn(table, 'seq') ? { seq: this.seq } : {};
  }

  private batch(table: ClinicTable, rows: readonly object[], replace: boolean): RowBatch {
    const stamp = { clinicId: this.clinicId, ...this.stampFor(table) };
    if (rows.length > 0) this.changedTables.add(table);
    // On Node 20, a spread that gains fields takes twenty times as long.
    return { table, replace, rows: rows.map(row => Object.assign({}, row, stamp)) };
  }

  private save(batches: RowBatch[]): Promise<void> {
    return this.connection.saveRows(this.db, batches);
  }
}
