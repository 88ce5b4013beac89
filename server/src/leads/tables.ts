import type { InteractionType, ReminderKind, ReminderStatus, Stage } from '@clinic-crm/core/model';

import { defineTable, flag, integer, nullable, text } from '../db/columns';

export const leadTables = {
  leads: defineTable({
    columns: {
      clinicId: text(),
      id: text(),
      seq: integer(),
      deleted: flag(),
      ownerId: text(),
      stage: text<Stage>(),
      /** Null for a deleted lead, which is nobody's duplicate. */
      phoneTail: nullable(text()),
      /** The latest unbroken run of edits from one device, as JSON. */
      editRun: nullable(text()),
      /** The whole lead as JSON, which the feed sends without parsing. */
      doc: text(),
    },
    key: ['clinicId', 'id'],
    indexes: [
      ['clinicId', 'seq', 'id'],
      ['clinicId', 'phoneTail'],
    ],
  }),
  /** Each live lead as an export lists it, which is a fifth of its `doc` to read and parse. */
  leadLines: defineTable({
    columns: { clinicId: text(), id: text(), createdAt: text(), line: text() },
    key: ['clinicId', 'id'],
    fixed: ['createdAt'],
    indexes: [['clinicId', 'createdAt', 'id']],
  }),
  interactions: defineTable({
    columns: {
      clinicId: text(),
      id: text(),
      /** Zero once its lead is deleted, which takes it out of the feed. */
      seq: integer(),
      leadId: text(),
      memberId: nullable(text()),
      type: text<InteractionType>(),
      text: text(),
      at: text(),
      /** JSON. */
      move: nullable(text()),
    },
    key: ['clinicId', 'id'],
    indexes: [
      ['clinicId', 'seq', 'id'],
      ['clinicId', 'leadId'],
      ['clinicId', 'at', 'id'],
    ],
  }),
  reminders: defineTable({
    columns: {
      clinicId: text(),
      id: text(),
      seq: integer(),
      leadId: text(),
      memberId: text(),
      kind: text<ReminderKind>(),
      dueAt: text(),
      status: text<ReminderStatus>(),
      notifiedAt: nullable(text()),
      automatic: flag(),
    },
    key: ['clinicId', 'id'],
    indexes: [
      ['clinicId', 'seq', 'id'],
      ['clinicId', 'leadId'],
      ['status', 'notifiedAt', 'dueAt'],
    ],
  }),
  /** Soft-deleted leads, until the purge takes them. */
  deletions: defineTable({
    columns: { clinicId: text(), id: text(), at: text() },
    key: ['clinicId', 'id'],
    indexes: [['at']],
  }),
};
