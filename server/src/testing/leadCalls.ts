import type { Lead, Stage } from '@clinic-crm/core/model';
import type { InteractionsPage, LeadsPage } from '@clinic-crm/core/sync';

import type { apiClient } from './apiClient';

type Client = ReturnType<typeof apiClient>;

let phonesGiven = 0;

/** Adds a lead over HTTP, with a phone that no other has unless one is given. */
export async function addLead(
  client: Client,
  fields: Record<string, unknown> = {},
  headers?: Record<string, string>
): Promise<Lead> {
  const phone = `+55119${80_000_000 + phonesGiven++}`;
  const body = { name: 'Ana Teste', phone, ...fields };
  const answer = await client.post<{ lead: Lead }>('/leads', body, headers);
  if (answer.status !== 201) throw new Error(`The lead was refused: ${answer.bytes.toString()}`);
  return answer.body.lead;
}

/** Moves a lead as it stands to a stage that asks for nothing else. */
export async function moveLead(client: Client, { id, version }: Lead, stage: Stage): Promise<Lead> {
  const answer = await client.patch<{ lead: Lead }>(`/leads/${id}`, { version, stage });
  if (answer.status !== 200) throw new Error(`The move was refused: ${answer.bytes.toString()}`);
  return answer.body.lead;
}

export const pullLeads = async (client: Client, since = '') =>
  (await client.get<LeadsPage>(`/leads?since=${since}`)).body;

export const pullHistory = async (client: Client, since = '') =>
  (await client.get<InteractionsPage>(`/interactions?since=${since}`)).body;
