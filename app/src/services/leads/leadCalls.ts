import type { Lead } from '@clinic-crm/core/model';

import { api } from '@/services/api';
import type { VisibleLead } from '@/services/replica';

export async function fetchDuplicates(name: string, phone: string): Promise<Lead[]> {
  const { data } = await api.post<{ matches: Lead[] }>('/leads/check-duplicate', { name, phone });
  return data.matches;
}

export async function postMerge(kept: VisibleLead, fromLeadId: string): Promise<void> {
  const { id, version, anchor } = kept;
  await api.post(`/leads/${id}/merge`, { version, anchor: anchor ?? undefined, fromLeadId });
}
