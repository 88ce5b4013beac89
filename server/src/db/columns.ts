export interface Column<Value = unknown> {
  type: 'text' | 'integer';
  nullable: boolean;
  /** Never set: it only carries the column's TypeScript type. */
  value?: [Value];
}

export interface TableDefinition<Columns = Record<string, Column>, Name = string> {
  columns: Columns;
  key: Name[];
  indexes?: Name[][];
  unique?: Name[][];
  /** Columns that an upsert never replaces, which spares their indexes a rewrite. */
  fixed?: Name[];
}

export const text = <T extends string = string>(): Column<T> => ({ type: 'text', nullable: false });

export const integer = (): Column<number> => ({ type: 'integer', nullable: false });

/** SQLite has no booleans, so both engines hold 0 or 1. */
export const flag = (): Column<0 | 1> => ({ type: 'integer', nullable: false });

export const toFlag = (value: boolean): 0 | 1 => (value ? 1 : 0);

export const nullable = <T>(column: Column<T>): Column<T | null> => ({ ...column, nullable: true });

export const defineTable = <Columns extends Record<string, Column>>(
  table: TableDefinition<Columns, NoInfer<keyof Columns & string>>
): TableDefinition<Columns> => table;
