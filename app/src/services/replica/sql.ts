export type SqlValue = string | number | null;

export interface SqlReader {
  all: <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>;
}

export interface SqlWriter extends SqlReader {
  run: (sql: string, params?: SqlValue[]) => Promise<void>;
}

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in Node. */
export interface SqlDriver extends SqlWriter {
  /** Several statements, without parameters. */
  script: (sql: string) => Promise<void>;
}

/** Tests membership of a list of any length, passed as one parameter of JSON. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';
