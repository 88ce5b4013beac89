import { Refusal } from '@clinic-crm/core/problems';
import type { SelectQueryBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';

import { loadDirectory, type ClinicDirectory } from '../clinics/directory';

import { precompiled } from './precompiled';
import type { AccountsDb, ClinicTable, Db, Row, Tables } from './schema';

export type Head = Row<'clinicHeads'>;

/** Keyed by a random anchor, so an entry is never stale, whichever process or database wrote. */
const directories = new LRUCache<string, ClinicDirectory>({ max: 1000 });

export const selectHead = (db: Db, clinicId: string) =>
  db.selectFrom('clinicHeads').selectAll().where('clinicId', '=', clinicId);

export const readHead = precompiled(selectHead);

const writeNumbered = precompiled((db, clinicId: string, seq: number) =>
  db
    .selectFrom('writes')
    .select('anchor')
    .where(eb => eb.and({ clinicId, seq }))
);

/** Reads one clinic's rows, and has no way to another's. */
export class ClinicReader {
  constructor(
    protected readonly db: Db,
    readonly clinicId: string
  ) {}

  get accounts(): AccountsDb {
    return this.db;
  }

  select<T extends ClinicTable>(table: T): SelectQueryBuilder<Tables, T, object> {
    // Kysely cannot type a query on a table that is itself a type parameter.
    const query = this.db.selectFrom(table as 'writes').where('clinicId', '=', this.clinicId);
    return query as unknown as SelectQueryBuilder<Tables, T, object>;
  }

  /** Selects from the rows of a query that `select` began. */
  selectFrom<T extends ClinicTable, Chosen>(rows: SelectQueryBuilder<Tables, T, Chosen>) {
    return this.db.selectFrom(rows.as('chosen'));
  }

  /** Runs a `precompiled` query whose first value is the clinic. */
  run<Values extends (string | number)[], Result>(
    query: (db: Db, clinicId: string, ...values: Values) => Result,
    ...values: Values
  ): Result {
    return query(this.db, this.clinicId, ...values);
  }

  async head(): Promise<Head> {
    const [head] = await this.run(readHead);
    if (!head) throw new Refusal(404, 'not_found');
    return head;
  }

  /** False for an anchor from a history that a restore has replaced. */
  async knowsAnchor(anchor: string): Promise<boolean> {
    const seq = /^(\d{1,15})\.[\w-]+$/.exec(anchor)?.[1];
    if (seq === undefined) return false;
    const [write] = await this.run(writeNumbered, Number(seq));
    return write?.anchor === anchor;
  }

  /** The clinic, its members and its exams. Shared between callers: never change it. */
  async directory(): Promise<ClinicDirectory> {
    return this.directoryAt(await this.head());
  }

  /** The same, for a caller that has just read the head. */
  async directoryAt({ directoryAnchor }: Head): Promise<ClinicDirectory> {
    const cached = directories.get(directoryAnchor);
    if (cached) return cached;
    const directory = await loadDirectory(this.db, this.clinicId);
    // Outside a snapshot, a write can land between those reads.
    const isExact = (await this.head()).directoryAnchor === directoryAnchor;
    if (isExact) directories.set(directoryAnchor, directory);
    return directory;
  }
}
