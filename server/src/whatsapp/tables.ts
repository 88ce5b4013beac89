import type { Language } from '@clinic-crm/core/model';

import { defineTable, nullable, text } from '../db/columns';

export const whatsappTables = {
  whatsappLinks: defineTable({
    columns: {
      clinicId: text(),
      appSecret: text(),
      verifyToken: text(),
      /** That of the admin who linked the number; photos and the like are worded in it. */
      language: text<Language>(),
      lastMessageAt: nullable(text()),
    },
    key: ['clinicId'],
  }),
  /** User ids, and numbers other than the lead's own, that lead to it. */
  whatsappSenders: defineTable({
    columns: { clinicId: text(), sender: text(), leadId: text() },
    key: ['clinicId', 'sender'],
    indexes: [['clinicId', 'leadId']],
  }),
  /** Messages already taken. Meta's ids spell out the phone, so these are hashes, and outlive an erasure. */
  whatsappMessages: defineTable({
    columns: { clinicId: text(), id: text() },
    key: ['clinicId', 'id'],
  }),
  /** Senders erased within Meta's week of retries, as keyed hashes. */
  whatsappErasures: defineTable({
    columns: { clinicId: text(), senderHash: text(), at: text() },
    key: ['clinicId', 'senderHash'],
  }),
};
