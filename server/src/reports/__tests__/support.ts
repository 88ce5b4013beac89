import { randomUUID } from 'node:crypto';

import { importLead } from '@clinic-crm/core/leads';
import { toInstant } from '@clinic-crm/core/time';

import { saveOutcomes } from '../../leads/leadStore';
import { writeCsv } from '../writers/csv';
import { writePrintLayout } from '../writers/print/layout';
import { writeXlsx } from '../writers/xlsx/workbook';

const WRITERS = { csv: writeCsv, xlsx: writeXlsx, html: writePrintLayout };

const listOf = (titles, batches) => ({
  kind: 'list',
  cover: { title: 'Leads', language: 'en', clinicName: 'C', period: 'P', filters: 'F', facts: [] },
  columns: titles.map(title => ({ key: title, title, kind: title === 'Notes' ? 'prose' : 'text' })),
  rowCount: batches.flat().length,
  batches,
});

/** A list of text columns, straight from a writer. */
export async function listFile(format, titles, ...batches) {
  const pieces = [];
  for await (const piece of WRITERS[format](listOf(titles, batches)))
    pieces.push(Buffer.from(piece));
  return Buffer.concat(pieces);
}

export const getReport = (client, query, path = '/reports') =>
  client.get(`${path}?${new URLSearchParams(query)}`);

export const storeLeads = (store, rows) =>
  store.write(tx =>
    saveOutcomes(
      tx,
      rows.map(each => ({ interactions: [], reminders: [], removedReminderIds: [], ...each }))
    )
  );

/** Leads named "Patient 0" and so on. Many share a creation time, as an import's do. */
export async function manyLeads({ store, admin }, count) {
  const directory = await store.directory();
  const context = { ...directory, memberId: admin.memberId, at: '2026-03-20T12:00:00.000Z' };
  return Array.from({ length: count }, (_, index) =>
    importLead(
      {
        id: randomUUID(),
        name: `Patient ${index}`,
        phone: `+55119${60_000_000 + index}`,
        source: 'other',
        examIds: [],
        notes: '',
        ownerId: admin.memberId,
        stage: 'new',
        createdAt: toInstant(Date.parse('2026-03-10T12:00Z') + Math.floor(index / 700) * 1000),
      },
      context
    )
  );
}
