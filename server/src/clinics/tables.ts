import type { Role, SubscriptionStatus } from '@clinic-crm/core/model';

import { defineTable, flag, integer, nullable, text } from '../db/columns';

export const clinicTables = {
  clinics: defineTable({
    columns: {
      clinicId: text(),
      name: text(),
      subscriptionStatus: text<SubscriptionStatus>(),
      timeZone: text(),
      whatsappNumber: nullable(text()),
      /** A JSON array. */
      lossReasons: text(),
      createdAt: text(),
    },
    key: ['clinicId'],
  }),
  members: defineTable({
    columns: {
      clinicId: text(),
      id: text(),
      seq: integer(),
      /** Null once the account is deleted, or has moved to another clinic. */
      accountId: nullable(text()),
      name: text(),
      email: text(),
      role: text<Role>(),
      active: flag(),
      pushToken: nullable(text()),
      createdAt: text(),
    },
    key: ['clinicId', 'id'],
    unique: [['accountId']],
  }),
  exams: defineTable({
    columns: { clinicId: text(), id: text(), seq: integer(), name: text(), archived: flag() },
    key: ['clinicId', 'id'],
  }),
};
