import { isWaitingForReply } from '@clinic-crm/core/leads';
import type { Interaction } from '@clinic-crm/core/model';
import { phoneTail } from '@clinic-crm/core/phones';
import type { Removal } from '@clinic-crm/core/sync';
import { foldText } from '@clinic-crm/core/text';

import { numbersOf } from './leadNumbers';
import { IN_LIST, type SqlWriter } from './sql';
import { LEAD_FIELDS, type VisibleLead, type VisibleReminder } from './visibleRows';

interface TableLayout<Row> {
  table: string;
  /** Stored as they are: SQLite turns lists into JSON text, and booleans into 0 or 1. */
  fields: (keyof Row & string)[];
  derived?: Record<string, (row: Row) => unknown>;
  /** Which stored rows a new one with the same id may replace. */
  replaces?: string;
}

/** Writes any number of rows with one statement, which is many times quicker than one each. */
function bulkWriter<Row>({ table, fields, derived = {}, replaces = 'true' }: TableLayout<Row>) {
  const columns = [...fields, ...Object.keys(derived)];
  const derivers = Object.values(derived);
  const updated = columns.filter(column => column !== 'id');
  // The offset stops SQLite from inlining the subquery, and so parsing each row once per column.
  const sql = `INSERT INTO ${table} (${columns.join()})
    SELECT ${columns.map((_, index) => `item ->> '$[${index}]'`).join()}
    FROM (SELECT jsonb(value) AS item FROM json_each(?) LIMIT -1 OFFSET 0) WHERE true
    ON CONFLICT DO UPDATE SET ${updated.map(column => `${column} = excluded.${column}`).join()}
    WHERE ${replaces}`;
  const valuesOf = (row: Row) => [
    ...fields.map(field => row[field]),
    ...derivers.map(derive => derive(row)),
  ];
  return async (tx: SqlWriter, rows: Row[]): Promise<void> => {
    if (rows.length > 0) await tx.run(sql, [JSON.stringify(rows.map(valuesOf))]);
  };
}

export const putLeads = bulkWriter<VisibleLead>({
  table: 'leads',
  fields: LEAD_FIELDS,
  derived: {
    searchName: ({ name }) => foldText(name),
    phoneTail: ({ phone }) => phone && phoneTail(phone),
    waiting: isWaitingForReply,
  },
});

type HistoryRow = Interaction & { pendingKey?: string };

const putNumbered = bulkWriter<HistoryRow & { leadNumber?: number }>({
  table: 'interactions',
  // prettier-ignore
  fields: [
    'leadNumber', 'id', 'clinicId', 'leadId', 'memberId', 'type', 'text', 'at', 'move', 'pendingKey',
  ],
  // A pending entry never replaces the server's own.
  replaces: 'excluded.pendingKey IS NULL',
});

export async function putInteractions(tx: SqlWriter, rows: HistoryRow[]): Promise<void> {
  if (rows.length === 0) return;
  const leadIds = rows.map(({ leadId }) => leadId);
  const numbers = await numbersOf(tx, leadIds);
  const numbered = rows.map(row => ({ ...row, leadNumber: numbers[row.leadId] }));
  await putNumbered(tx, numbered);
}

export const putReminders = bulkWriter<VisibleReminder>({
  table: 'reminders',
  // prettier-ignore
  fields: [
    'id', 'clinicId', 'leadId', 'memberId', 'kind', 'dueAt', 'status', 'notifiedAt', 'automatic',
    'pending',
  ],
  // A merge can bring the server's own under another lead while the command is still shown.
  replaces: 'excluded.pending = 0',
});

export const putRemovedLeads = bulkWriter<Removal>({
  table: 'removedLeads',
  fields: ['id', 'reason'],
  derived: { mergedInto: ({ into }) => into },
});

export async function deleteRows(
  tx: SqlWriter,
  table: 'leads' | 'reminders' | 'covered' | 'outbox',
  column: 'id' | 'leadId',
  values: string[]
): Promise<void> {
  if (values.length === 0) return;
  await tx.run(`DELETE FROM ${table} WHERE ${column} ${IN_LIST}`, [JSON.stringify(values)]);
}
