import { defineTable, integer, nullable, text } from '../db/columns';

export const accountTables = {
  accounts: defineTable({
    columns: { id: text(), email: text(), passwordHash: nullable(text()), createdAt: text() },
    key: ['id'],
    unique: [['email']],
  }),
  sessions: defineTable({
    columns: {
      id: text(),
      tokenHash: text(),
      accountId: text(),
      deviceId: nullable(text()),
      deviceName: text(),
      createdAt: text(),
      lastUsedAt: text(),
      lastSyncAt: nullable(text()),
      unsent: integer(),
    },
    key: ['id'],
    unique: [['tokenHash']],
    indexes: [['accountId']],
  }),
};
