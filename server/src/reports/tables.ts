import type { ExportEntry } from '@clinic-crm/core/reports';

import { defineTable, integer, nullable, text } from '../db/columns';

export const reportTables = {
  exports: defineTable({
    columns: {
      clinicId: text(),
      /** The sequence number of the write that logged it. */
      number: integer(),
      at: text(),
      memberId: nullable(text()),
      report: text<ExportEntry['report']>(),
      format: text<ExportEntry['format']>(),
      rows: integer(),
      from: nullable(text()),
      to: nullable(text()),
    },
    key: ['clinicId', 'number'],
  }),
};
