import type { SocialProvider } from '@clinic-crm/core/accounts';
import type { Role } from '@clinic-crm/core/model';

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
  identities: defineTable({
    columns: {
      provider: text<SocialProvider>(),
      subject: text(),
      accountId: text(),
      refreshToken: nullable(text()),
    },
    key: ['provider', 'subject'],
    indexes: [['accountId']],
  }),
  invites: defineTable({
    columns: {
      clinicId: text(),
      id: text(),
      codeHash: text(),
      name: text(),
      email: text(),
      role: text<Role>(),
      invitedBy: text(),
      expiresAt: text(),
    },
    key: ['clinicId', 'id'],
    unique: [['codeHash']],
  }),
  tickets: defineTable({
    columns: { slot: text(), codeHash: text(), kind: text(), facts: text(), expiresAt: text() },
    key: ['slot'],
    unique: [['codeHash']],
    indexes: [['expiresAt']],
  }),
  passwordMisses: defineTable({
    columns: { key: text(), misses: integer(), expiresAt: text() },
    key: ['key'],
    indexes: [['expiresAt']],
  }),
};
