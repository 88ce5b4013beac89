import type { Page } from '@playwright/test';

import { addLead } from '../../server/src/testing/leadCalls';
import { cardIn, dragToTray } from '../support/board';
import { button, field, press } from '../support/controls';
import { checkScreen, expect, signIn, test } from '../support/fixtures';
import { leadsOnServer, typeNewLead } from '../support/leads';
import { pendingMarks, statusLine, typeNotes } from '../support/sync';

/** Whether the text is anywhere in the files that the browser keeps for the app. */
const isInStorage = (page: Page, text: string) =>
  page.evaluate(async wanted => {
    async function holds(folder: FileSystemDirectoryHandle): Promise<boolean> {
      for await (const entry of folder.values()) {
        const isFound =
          entry.kind === 'file'
            ? (await (await entry.getFile()).text()).includes(wanted)
            : await holds(entry);
        if (isFound) return true;
      }
      return false;
    }
    return holds(await navigator.storage.getDirectory());
  }, text);

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow', colorScheme: 'dark' });

  test('the app opens offline, keeps work across a restart, and caches no data', async ({
    page,
    context,
    clinic,
  }) => {
    await addLead(clinic.admin, { name: 'Ana Teste' });
    await signIn(page, clinic.admin);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await context.setOffline(true);
    await page.reload();

    await dragToTray(page, cardIn(page, 'Ana Teste'), 'Done');
    await typeNewLead(page, 'Bruno Lima', '21 99876-5432');
    await press(page, 'Save');
    await expect(statusLine(page)).toContainText('Offline · 2 pending');
    await page.reload();
    await expect(pendingMarks(cardIn(page, 'Bruno Lima'))).toBeVisible();
    await statusLine(page).click();
    await expect(page.getByRole('group', { name: 'Pending' })).toContainText(
      /Change to Ana Teste.*Stage: Done.*New lead: Bruno Lima/
    );
    await checkScreen(page, 'sync-offline-dark');

    await context.setOffline(false);
    await expect(page.getByRole('group', { name: 'Pending' })).toHaveCount(0);
    expect(await leadsOnServer(clinic.admin)).toMatchObject([{ stage: 'done' }, { stage: 'new' }]);
    const cached = await page.evaluate(async () => {
      const stores = await Promise.all((await caches.keys()).map(name => caches.open(name)));
      const requests = await Promise.all(stores.map(store => store.keys()));
      return requests.flat().map(({ url }) => new URL(url).pathname);
    });
    expect(cached.filter(path => !/^\/app\/.+\.\w+$/.test(path))).toEqual([]);
  });

  test('search and history work from an offline start', async ({ page, context, clinic }) => {
    const { id } = await addLead(clinic.admin, { name: 'Ana Teste' });
    await addLead(clinic.admin, { name: 'Bruno Lima' });
    await clinic.admin.post(`/leads/${id}/interactions`, { type: 'note', text: 'Will ring back' });
    await signIn(page, clinic.admin);
    await expect(statusLine(page)).toContainText('Up to date');
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await context.setOffline(true);
    await page.goto('/app/leads');

    const other = page.getByRole('button', { name: 'Bruno Lima' });
    await expect(other).toBeVisible();
    await page.getByPlaceholder(/^Search/).fill('ana');
    await expect(other).toHaveCount(0);
    await page.getByRole('button', { name: 'Ana Teste' }).click();
    await expect(page.getByText('Will ring back')).toBeVisible();
  });
});

test('the time of the last sync ages on a screen that is left open', async ({
  page,
  context,
  clinic,
}) => {
  await page.clock.install();
  await signIn(page, clinic.admin, 'funnel/sync');
  await context.setOffline(true);
  await expect(page.getByText('The list of devices needs a connection.')).toBeVisible();
  for (const hours of [1, 2]) {
    await page.clock.fastForward('01:00:00');
    await expect(page.getByText(`Last sync ${hours} h ago`)).toBeVisible();
  }
});

test('an erasure closes the open form and leaves no byte in the browser', async ({
  page,
  clinic,
}) => {
  const lead = await addLead(clinic.admin, { name: 'Zuleica Apagada' });
  await signIn(page, clinic.admin, `funnel/lead/${lead.id}`);
  await typeNotes(page, 'Half a sentence');
  expect(await isInStorage(page, 'Zuleica')).toBe(true);

  await clinic.admin.post(`/leads/${lead.id}/erase`);
  await expect(field(page, 'Notes')).toHaveCount(0);
  await expect(page.getByText('Zuleica')).toHaveCount(0);
  await expect(async () => expect(await isInStorage(page, 'uleica')).toBe(false)).toPass();
});

test('an admin signs a device out, which wipes its copy', async ({ page, clinic, openDevice }) => {
  await addLead(clinic.admin, { name: 'Ana Teste' });
  const staff = await clinic.addMember({ name: 'Rafael Souza' });
  await staff.post('/auth/logout');
  const other = await openDevice(staff);
  await signIn(page, clinic.admin, 'funnel/sync');
  const signOut = page.getByRole('button', { name: /^Sign out .*Rafael Souza/ });
  await expect(signOut).toBeVisible();
  await checkScreen(page, 'sync-devices');

  await signOut.click();
  await press(page, 'Sign it out');
  await expect(signOut).toHaveCount(0);
  await expect(other.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect(async () => expect(await isInStorage(other, 'Ana Teste')).toBe(false)).toPass();
});

test('a second tab waits, and takes over when the first closes', async ({
  page,
  context,
  clinic,
}) => {
  await addLead(clinic.admin, { name: 'Ana Teste' });
  await signIn(page, clinic.admin);
  const second = await context.newPage();
  await second.goto('/app/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await checkScreen(second, 'other-tab');

  await page.close();
  await expect(cardIn(second, 'Ana Teste')).toBeVisible();
});

test('a waiting tab is signed out with the first, even when the server never hears', async ({
  page,
  context,
  clinic,
}) => {
  await signIn(page, clinic.admin, 'settings/profile');
  const second = await context.newPage();
  await second.goto('/app/');
  await expect(second.getByText('Open in another tab')).toBeVisible();

  await page.route('**/auth/logout', route => route.abort());
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.close();
  await expect(button(second, 'Sign in')).toBeVisible();
});
