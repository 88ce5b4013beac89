import type { Page } from '@playwright/test';

import type { Lead } from '@clinic-crm/core/model';

import type { TestServer } from '../../server/src/testing/testServer';

import { field, press } from './controls';

export async function leadsOnServer(caller: TestServer['anonymous']): Promise<Lead[]> {
  return (await caller.get<{ leads: Lead[] }>('/leads')).body.leads;
}

/** Opens the lead form from the Funnel or Leads tab, and types a name and a phone. */
export async function typeNewLead(page: Page, name: string, phone: string): Promise<void> {
  await press(page, 'Add lead');
  await field(page, 'Name').fill(name);
  await field(page, 'Phone').fill(phone);
}
