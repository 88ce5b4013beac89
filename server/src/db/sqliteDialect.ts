import type Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';

class LockingDriver extends SqliteDriver {
  constructor(
    database: SqliteDatabase,
    private readonly onCommit: () => void
  ) {
    super({ database });
  }

  /** Takes the write lock at once, since a lock upgraded midway cannot wait for another process. */
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings) {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }

  override async commitTransaction(connection: DatabaseConnection) {
    await super.commitTransaction(connection);
    this.onCommit();
  }
}

/** SQLite can roll back a change of schema, though Kysely assumes that it cannot. */
class AtomicSchemaAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** Rows come as arrays and get their names here, which takes a third less time than in the addon. */
function prepare(handle: Sqlite.Database, source: string): SqliteStatement {
  const statement = handle.prepare<unknown[], unknown[]>(source);
  if (!statement.reader) return statement;

  const columnNames = () => statement.columns().map(({ name }) => name);
  // A change of schema gives a star other columns, which SQLite learns only as the statement runs.
  const fixedNames = source.includes('*') ? undefined : columnNames();
  statement.raw();
  function all(parameters: readonly unknown[]) {
    const rows = statement.all(parameters);
    const names = fixedNames ?? columnNames();
    return rows.map(values => {
      const row: Record<string, unknown> = {};
      names.forEach((name, index) => (row[name] = values[index]));
      return row;
    });
  }
  return {
    reader: true,
    all,
    run: parameters => statement.run(parameters),
    iterate: parameters => handle.prepare(source).iterate(parameters),
  };
}

export function sqliteDialect(handle: Sqlite.Database, onCommit: () => void): SqliteDialect {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 300,
    memoMethod: source => prepare(handle, source),
  });
  const database: SqliteDatabase = {
    prepare: source => statements.memo(source),
    close: () => handle.close(),
    // How Kysely learns that SQLite has rolled back by itself, as it does on a full disk.
    get inTransaction() {
      return handle.inTransaction;
    },
  };
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new LockingDriver(database, onCommit),
    createAdapter: () => new AtomicSchemaAdapter(),
  });
}
