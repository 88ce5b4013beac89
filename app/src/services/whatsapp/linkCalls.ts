import type { WhatsAppLink, WhatsAppLinkFields } from '@clinic-crm/core/whatsapp';

import { api } from '@/services/api';

const PATH = '/clinic/whatsapp';

export const linkCalls = {
  read: async () => (await api.get<{ link: WhatsAppLink | null }>(PATH)).data.link,
  save: async (fields: WhatsAppLinkFields) => (await api.put<WhatsAppLink>(PATH, fields)).data,
  remove: () => api.delete(PATH),
};
