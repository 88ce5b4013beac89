import { CONNECTION_SETTINGS, SCHEMA, SCHEMA_VERSION } from './schema';
import type { SqlDriver, SqlReader, SqlWriter } from './sql';

/** Gives the one connection to one piece of work at a time, so no read sees half a write. */
export class ReplicaDatabase {
  private queue: Promise<unknown> = Promise.resolve();

  private constructor(private readonly driver: SqlDriver) {}

  static async open(driver: SqlDriver): Promise<ReplicaDatabase> {
    await driver.script(CONNECTION_SETTINGS);
    const database = new ReplicaDatabase(driver);
    const [file] = await driver.all<{ user_version: number }>('PRAGMA user_version');
    if (file?.user_version === 0) {
      await database.write(() =>
        driver.script(`${SCHEMA} PRAGMA user_version = ${SCHEMA_VERSION}`)
      );
    }
    return database;
  }

  read<T>(work: (db: SqlReader) => Promise<T>): Promise<T> {
    return this.inTurn(() => work(this.driver));
  }

  /** One transaction. `onCommit` runs before any other work gets its turn. */
  write<T>(work: (tx: SqlWriter) => Promise<T>, onCommit?: (result: T) => void): Promise<T> {
    return this.inTurn(async () => {
      const result = await this.transact(work);
      onCommit?.(result);
      return result;
    });
  }

  /** Rewrites the file. `secure_delete` alone misses copies that were left when pages split. */
  scrub(): Promise<void> {
    return this.inTurn(() => this.driver.script('VACUUM'));
  }

  private async transact<T>(work: (tx: SqlWriter) => Promise<T>): Promise<T> {
    await this.driver.script('BEGIN');
    try {
      const result = await work(this.driver);
      await this.driver.script('COMMIT');
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back.
      await this.driver.script('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.queue.then(work);
    this.queue = result.catch(() => undefined);
    return result;
  }
}
