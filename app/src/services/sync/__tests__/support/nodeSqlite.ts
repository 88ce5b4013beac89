import Database from 'better-sqlite3';

import type { SqlDriver } from '@/services/replica/sql';

/** Real SQLite behind the interface that expo-sqlite fills in the app. */
export function openNodeSqlite(path = ':memory:'): SqlDriver & { connection: Database.Database } {
  const connection = new Database(path);
  const statements = new Map<string, Database.Statement>();
  const prepared = (sql: string) => {
    const statement = statements.get(sql) ?? connection.prepare(sql);
    statements.set(sql, statement);
    return statement;
  };
  const later = <T>(work: () => T) => Promise.resolve().then(work);
  return {
    all: <Row>(sql: string, params: unknown[] = []) =>
      later(() => prepared(sql).all(params) as Row[]),
    run: (sql, params = []) => later(() => void prepared(sql).run(params)),
    script: sql => later(() => void connection.exec(sql)),
    connection,
  };
}
