import type { RowBatch } from './connection';
import { TABLES } from './schema';

export const columnsOf = ({ rows }: RowBatch): string[] => Object.keys(rows[0] ?? {});

export const quoted = (names: string[]): string => names.map(name => `"${name}"`).join(', ');

/** The statement that stores a batch, given the engine's way to supply its rows. */
export function insertSql(batch: RowBatch, source: string): string {
  const columns = columnsOf(batch);
  const insert = `insert into "${batch.table}" (${quoted(columns)}) ${source}`;
  if (!batch.replace) return insert;

  const { key, fixed = [] } = TABLES[batch.table];
  const changes = columns
    .filter(column => !key.includes(column) && !fixed.includes(column))
    .map(column => `"${column}" = excluded."${column}"`);
  const action = changes.length > 0 ? `update set ${changes.join(', ')}` : 'nothing';
  return `${insert} on conflict (${quoted(key)}) do ${action}`;
}
