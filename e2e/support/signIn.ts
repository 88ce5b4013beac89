import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { DEVICE_HEADER } from '@clinic-crm/core/sync';

export interface Login {
  email: string;
  password: string;
}

/** Leaves the browser as a sign-in would, with a session of its own, without opening the app. */
export async function storeSession(page: Page, url: string, login: Login): Promise<void> {
  const deviceId = randomUUID();
  const signedIn = await page.request.post(`${url}/auth/login`, {
    data: { email: login.email, password: login.password },
    headers: { [DEVICE_HEADER]: deviceId },
    failOnStatusCode: true,
  });
  const { token } = (await signedIn.json()) as { token: string };
  const me = await page.request.get(`${url}/me`, { headers: { authorization: `Bearer ${token}` } });
  const { membership } = (await me.json()) as { membership: unknown };

  await page.goto(`${url}/health`);
  // The keys are those of app/src/constants/storage.ts, which Playwright would load as CommonJS.
  await page.evaluate(
    entries => Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value)),
    { 'device-id': deviceId, credential: JSON.stringify({ token, membership }) }
  );
}

/** Opens `/app/<path>` as this member, and waits for their copy of the clinic. */
export async function signIn(page: Page, login: Login, path = ''): Promise<void> {
  const { origin } = new URL((await page.request.get('/health')).url());
  await storeSession(page, origin, login);
  await page.goto(`/app/${path}`);
  await page.getByRole('tablist', { includeHidden: true }).first().waitFor({ state: 'attached' });
}

/** Fills the Sign in screen that the page is showing, in English. */
export async function submitSignInForm(page: Page, { email, password }: Login): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();
