import type { Removal } from '@clinic-crm/core/sync';

import { defineTable, integer, nullable, text } from './columns';

export const logTables = {
  /** A clinic's newest write. Writers queue on this row. */
  clinicHeads: defineTable({
    columns: {
      clinicId: text(),
      seq: integer(),
      anchor: text(),
      /** The anchor of the last write to the clinic, its members or its exams. */
      directoryAnchor: text(),
    },
    key: ['clinicId'],
  }),
  /** One row for each write and for each refusal of a keyed one. It holds no patient data. */
  writes: defineTable({
    columns: {
      clinicId: text(),
      seq: integer(),
      anchor: text(),
      at: text(),
      memberId: nullable(text()),
      key: nullable(text()),
      /** The method and path, which holds the target's id. */
      action: nullable(text()),
      outcome: nullable(text()),
    },
    key: ['clinicId', 'seq'],
    unique: [['clinicId', 'memberId', 'key']],
  }),
  removals: defineTable({
    columns: {
      clinicId: text(),
      type: text<Removal['type']>(),
      id: text(),
      seq: integer(),
      reason: text<Removal['reason']>(),
      into: nullable(text()),
    },
    key: ['clinicId', 'type', 'id'],
    indexes: [['clinicId', 'seq', 'id'], ['clinicId', 'into'], ['reason']],
  }),
};
