import { defineTable, integer, text } from '../db/columns';

export const importTables = {
  importJobs: defineTable({
    columns: {
      clinicId: text(),
      id: text(),
      memberId: text(),
      createdCount: integer(),
      /** JSON arrays of row numbers and problem codes. They quote no cell, so erasure can leave them. */
      skipped: text(),
      failed: text(),
      at: text(),
    },
    key: ['clinicId', 'id'],
  }),
};
