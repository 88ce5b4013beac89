import type { Page } from '@playwright/test';

import type { Lead } from '@clinic-crm/core/model';

import type { TestServer } from '../../server/src/testing/testServer';

type Caller = TestServer['anonymous'];

let phones = 0;

/** A lead made over HTTP, with a phone of its own unless given one, and then changed by `moves`. */
export async function addLead(caller: Caller, fields: object, ...moves: object[]): Promise<Lead> {
  const phone = `+55119${70_000_000 + phones++}`;
  let answer = await caller.post('/leads', { phone, ...fields });
  for (const move of moves) {
    const { id, version } = leadIn(answer);
    answer = await caller.patch(`/leads/${id}`, { version, ...move });
  }
  return leadIn(answer);
}

function leadIn({ status, body }: { status: number; body: unknown }): Lead {
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return (body as { lead: Lead }).lead;
}

export async function leadsOnServer(caller: Caller): Promise<Lead[]> {
  return ((await caller.get('/leads')).body as { leads: Lead[] }).leads;
}

export const press = (scope: Pick<Page, 'getByRole'>, name: string) =>
  scope.getByRole('button', { name, exact: true }).click();

export const choose = (scope: Pick<Page, 'getByRole'>, name: string) =>
  scope.getByRole('radio', { name, exact: true }).click();

export const textbox = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

/** Opens the lead form from the Funnel or Leads tab, and types a name and a phone. */
export async function typeNewLead(page: Page, name: string, phone: string): Promise<void> {
  await press(page, 'Add lead');
  await textbox(page, 'Name').fill(name);
  await textbox(page, 'Phone').fill(phone);
}
