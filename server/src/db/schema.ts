import type { Kysely } from 'kysely';

import { accountTables } from '../accounts/tables';
import { clinicTables } from '../clinics/tables';
import { importTables } from '../imports/tables';
import { leadTables } from '../leads/tables';
import { reportTables } from '../reports/tables';
import { whatsappTables } from '../whatsapp/tables';

import type { Column } from './columns';
import { logTables } from './logTables';

export const TABLES = {
  ...logTables,
  ...accountTables,
  ...clinicTables,
  ...leadTables,
  ...reportTables,
  ...importTables,
  ...whatsappTables,
};

export type TableName = keyof typeof TABLES;

type RowOf<Columns> = { [C in keyof Columns]: Columns[C] extends Column<infer V> ? V : never };

export type Tables = { [T in TableName]: RowOf<(typeof TABLES)[T]['columns']> };
export type Row<T extends TableName> = Tables[T];

export type TableWith<C extends string> = {
  [T in TableName]: C extends keyof Tables[T] ? T : never;
}[TableName];
export type ClinicTable = TableWith<'clinicId'>;

/** The whole database, across clinics. */
export type Db = Kysely<Tables>;
/** The tables that belong to no clinic: accounts and how they sign in. */
export type AccountsDb = Kysely<Omit<Tables, ClinicTable>>;

export const hasColumn = (table: TableName, column: string): boolean =>
  column in TABLES[table].columns;

export const tablesWith = <C extends string>(column: C) =>
  (Object.keys(TABLES) as TableName[]).filter(table => hasColumn(table, column)) as TableWith<C>[];
