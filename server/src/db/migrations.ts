import { Migrator, sql, type CreateTableBuilder, type Kysely, type Migration } from 'kysely';

import { SettingError } from '../settings';

import type { TableDefinition } from './columns';
import type { Engine } from './connection';
import { TABLES, type Db } from './schema';

const COLUMN_TYPES = {
  sqlite: { text: sql`text`, integer: sql`integer` },
  // Byte order, as in SQLite, whatever the server's locale.
  postgres: { text: sql`text collate "C"`, integer: sql`bigint` },
};

async function createTable(
  { schema }: Kysely<unknown>,
  engine: Engine,
  name: string,
  { columns, key, indexes = [], unique = [] }: TableDefinition
): Promise<void> {
  let table: CreateTableBuilder<string, string> = schema.createTable(name);
  for (const [column, { type, nullable }] of Object.entries(columns)) {
    table = table.addColumn(column, COLUMN_TYPES[engine][type], c => (nullable ? c : c.notNull()));
  }
  await table.addPrimaryKeyConstraint(`${name}_key`, key).execute();

  for (const indexed of [...indexes, ...unique]) {
    const index = schema
      .createIndex([name, ...indexed].join('_'))
      .on(name)
      .columns(indexed);
    await (unique.includes(indexed) ? index.unique() : index).execute();
  }
}

const migrationsFor = (engine: Engine): Record<string, Migration> => ({
  '001-first-release': {
    async up(db: Kysely<unknown>) {
      for (const [name, table] of Object.entries(TABLES))
        await createTable(db, engine, name, table);
    },
  },
});

/** Brings the database up to this release, all at once or not at all. */
export async function migrate(db: Db, engine: Engine): Promise<void> {
  const migrations = migrationsFor(engine);
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (!(error instanceof Error)) return;
  if (!error.message.startsWith('corrupted migrations')) throw error;
  throw new SettingError(
    'This database was written by a newer release of clinic-crm. Install that release or a later one.'
  );
}
