import type { Page } from '@playwright/test';

import { LIMITS } from '@clinic-crm/core/model';

import { addLead } from '../../server/src/testing/leadCalls';
import { cardIn, columnOf, countOf, dragToTray } from '../support/board';
import { button, choose, field, press } from '../support/controls';
import { checkScreen, expect, signIn, test } from '../support/fixtures';
import { leadsOnServer, typeNewLead } from '../support/leads';
import { logNote, pendingMarks, statusLine, typeNotes } from '../support/sync';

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

test('a move reaches a colleague at once, and each sees who has a lead open', async ({
  page,
  clinic,
  openDevice,
}) => {
  await addLead(clinic.admin, { name: 'Ana Teste' });
  const other = await openDevice(await clinic.addMember({ name: 'Rafael Souza' }));
  await signIn(page, clinic.admin);
  await expect(statusLine(page)).toContainText('Up to date');

  await dragToTray(page, cardIn(page, 'Ana Teste'), 'In negotiation');
  await cardIn(columnOf(other, 'In negotiation'), 'Ana Teste').click();
  await cardIn(page, 'Ana Teste').click();
  const viewer = page.getByText('Rafael Souza also has this lead open');
  await expect(viewer).toBeVisible();
  await press(other, 'Back');
  await expect(viewer).toHaveCount(0);
});

test('a colleague who is editing a lead has it open too', async ({ page, clinic, openDevice }) => {
  const path = `funnel/lead/${(await addLead(clinic.admin)).id}`;
  const other = await openDevice(await clinic.addMember({ name: 'Rafael Souza' }), { path });
  await typeNotes(other, 'On the phone with her');
  await signIn(page, clinic.admin, path);
  await expect(page.getByText('Rafael Souza also has this lead open')).toBeVisible();
});

test("a colleague's change makes its card glow, and moves nothing in view", async ({
  page,
  clinic,
}) => {
  const leads = [];
  for (let number = 10; number < 24; number++) {
    leads.push(await addLead(clinic.admin, { name: `Patient ${number}` }));
  }
  await signIn(page, clinic.admin);
  const column = columnOf(page, 'New');
  const card = cardIn(column, 'Patient 17');
  await card.evaluate(node => node.scrollIntoView({ block: 'center' }));
  const borderOf = () => card.evaluate(node => getComputedStyle(node.children[0]).borderTopColor);
  const [place, resting] = [await card.boundingBox(), await borderOf()];

  await addLead(clinic.admin, { name: 'Newcomer' });
  await expect(countOf(page, 'New')).toHaveText('15');
  await expect.poll(async () => (await card.boundingBox())?.y).toBeCloseTo(place.y, -1);

  // A glow is brief, so the change is made again if a slow machine misses it.
  const { id } = leads[7];
  let version = 1;
  await expect(async () => {
    await clinic.admin.patch(`/leads/${id}`, { version, notes: `Change ${version++}` });
    await expect.poll(borderOf, { timeout: 2000 }).not.toBe(resting);
  }).toPass();
  await expect.poll(borderOf).toBe(resting);
});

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

test('with the socket blocked, the 30 s poll still brings changes', async ({ page, clinic }) => {
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.clock.install();
  await signIn(page, clinic.admin);
  await expect(statusLine(page)).toContainText('Up to date');

  await addLead(clinic.admin, { name: 'Ana Teste' });
  // The wait starts when a pull ends, and one may still be under way.
  await expect(async () => {
    await page.clock.fastForward(30_000);
    await expect(cardIn(page, 'Ana Teste')).toBeVisible({ timeout: 2000 });
  }).toPass();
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

test('the same patient entered offline joins the existing lead, notes and history too', async ({
  page,
  context,
  clinic,
}) => {
  await signIn(page, clinic.admin);
  await context.setOffline(true);
  await typeNewLead(page, 'Ana T', '11 91234-5678');
  await field(page, 'Notes').fill('Afraid of the scanner');
  await press(page, 'Save');
  await cardIn(page, 'Ana T').click();
  await logNote(page, 'Will ring back');
  await addLead(clinic.admin, { name: 'Ana Teste', phone: '+5511912345678' });

  await context.setOffline(false);
  await expect(page.getByRole('dialog')).toContainText('moves what you logged for Ana T');
  await press(page, 'Open existing');
  const sheet = page.getByRole('dialog', { name: 'Add this to the existing lead?' });
  await expect(sheet.getByRole('checkbox', { name: 'Afraid of the scanner' })).toBeChecked();
  await checkScreen(page, 'review-duplicate');
  await press(sheet, 'Apply');

  await expect(page.getByRole('heading', { name: 'Ana Teste' })).toBeVisible();
  await expect(page.getByText('Will ring back')).toBeVisible();
  await expect
    .poll(() => leadsOnServer(clinic.admin))
    .toMatchObject([{ name: 'Ana Teste', notes: 'Afraid of the scanner' }]);
});

test('an admin merges a patient entered offline, with all that was added since', async ({
  page,
  context,
  clinic,
}) => {
  await signIn(page, clinic.admin);
  await context.setOffline(true);
  await typeNewLead(page, 'Ana T', '11 91234-5678');
  await field(page, 'Notes').fill('Afraid of the scanner');
  await press(page, 'Save');
  await cardIn(page, 'Ana T').click();
  await logNote(page, 'Will ring back');
  await addLead(clinic.admin, { name: 'Ana Teste', phone: '+5511912345678', notes: 'Fasting' });

  await context.setOffline(false);
  await press(page.getByRole('dialog'), 'Merge');
  await press(page.getByRole('dialog', { name: /^Merge/ }), 'Merge');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'Ana Teste' })).toBeVisible();
  await expect(page.getByText('Will ring back').filter({ visible: true })).toBeVisible();
  expect(await leadsOnServer(clinic.admin)).toMatchObject([
    { name: 'Ana Teste', notes: 'Fasting\n\nAfraid of the scanner' },
  ]);
});

test("a delete made offline asks before it takes a colleague's change", async ({
  page,
  context,
  clinic,
}) => {
  const lead = await addLead(clinic.admin, { name: 'Ana Teste' });
  const staff = await clinic.addMember({ name: 'Rafael Souza' });
  await signIn(page, clinic.admin, `funnel/lead/${lead.id}`);
  await context.setOffline(true);
  await choose(page, 'Info');
  await press(page, 'Delete');
  await press(page.getByRole('dialog'), 'Delete');
  await expect(statusLine(page)).toContainText('1 pending');
  await staff.patch(`/leads/${lead.id}`, { version: 1, stage: 'done' });

  await context.setOffline(false);
  await expect(page.getByRole('dialog')).toContainText('Rafael Souza changed Ana Teste');
  await checkScreen(page, 'review-delete');
  await press(page, 'Delete anyway');
  await expect.poll(() => leadsOnServer(clinic.admin)).toEqual([]);
});

test('refused work waits across a restart, and can still be saved', async ({
  page,
  context,
  clinic,
}) => {
  const ana = await addLead(clinic.admin, { name: 'Ana Teste' });
  await addLead(clinic.admin, { name: 'Bruno Lima' });
  await signIn(page, clinic.admin);
  await context.setOffline(true);
  await dragToTray(page, cardIn(page, 'Bruno Lima'), 'Lost');
  await choose(page, 'Price');
  await press(page, 'Mark as lost');
  await cardIn(page, 'Ana Teste').click();
  await logNote(page, 'Wants a Saturday');
  await clinic.admin.delete(`/leads/${ana.id}`);
  await clinic.admin.patch('/clinic', { lossReasons: ['Too expensive'] });
  await context.setOffline(false);
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goto('/app/');
  await expect(statusLine(page)).toContainText('2 need review');
  await statusLine(page).click();
  await checkScreen(page, 'sync-review');
  await press(page.getByRole('group', { name: 'Change to Bruno Lima' }), 'Review');
  await expect(page.getByRole('button', { name: 'Apply' })).toBeDisabled();
  await checkScreen(page, 'review-loss-reason');
  await page.getByRole('button', { name: /New reason/ }).click();
  await choose(page, 'Too expensive');
  await press(page, 'Apply');
  await press(page.getByRole('group', { name: 'Interaction with Ana Teste' }), 'Review');
  await expect(page.getByRole('dialog')).toContainText('Wants a Saturday');
  await checkScreen(page, 'review-deleted');
  await press(page, 'Save as new');

  await expect
    .poll(async () => (await clinic.admin.get('/interactions')).body.interactions)
    .toMatchObject([{ move: { lossReason: 'Too expensive' } }, { text: 'Wants a Saturday' }]);
});

test('two notes that are too long together can be trimmed', async ({ page, clinic }) => {
  const lead = await addLead(clinic.admin);
  await signIn(page, clinic.admin, `funnel/lead/${lead.id}`);
  await typeNotes(page, 'Prefers mornings');
  const notes = 'Long story. '.repeat(LIMITS.notes / 12).trim();
  await clinic.admin.patch(`/leads/${lead.id}`, { version: 1, notes });
  await press(page, 'Save');

  const joined = field(page.getByRole('dialog'), 'Notes');
  await expect(joined).toHaveValue(`${notes}\n\nPrefers mornings`);
  await joined.fill('Long story. Prefers mornings');
  await press(page, 'Apply');
  await expect
    .poll(() => leadsOnServer(clinic.admin))
    .toMatchObject([{ notes: 'Long story. Prefers mornings' }]);
});

test('a note typed while its lead is deleted can become a new lead', async ({ page, clinic }) => {
  const lead = await addLead(clinic.admin, { name: 'Ana Teste' });
  await signIn(page, clinic.admin, `funnel/lead/${lead.id}`);
  await press(page, 'Log interaction');
  await field(page, 'What happened').fill('Wants a Saturday');
  await clinic.admin.delete(`/leads/${lead.id}`);
  await expect(page.getByText('Change stage')).toHaveCount(0);
  await press(page.getByRole('dialog'), 'Save');

  await press(page.getByRole('dialog', { name: 'Interaction with Ana Teste' }), 'Save as new');
  await expect
    .poll(async () => (await clinic.admin.get('/interactions')).body.interactions)
    .toMatchObject([{ text: 'Wants a Saturday' }]);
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

test.describe('in Portuguese on a small phone', () => {
  test.use({ locale: 'pt-BR', colorScheme: 'dark', viewport: { width: 320, height: 640 } });

  test('a conflict can be put off, and discarded from the Sync screen', async ({
    page,
    clinic,
  }) => {
    const lead = await addLead(clinic.admin, { name: 'Maria Aparecida dos Santos' });
    const staff = await clinic.addMember({ name: 'Rafael Souza' });
    await signIn(page, clinic.admin, `funnel/lead/${lead.id}`);
    await press(page, 'Editar');
    await field(page, 'Observações').fill('Prefere de manhã');
    await staff.patch(`/leads/${lead.id}`, { version: 1, notes: 'Pediu orçamento' });
    await press(page, 'Salvar');
    await expect(page.getByRole('dialog', { name: 'Atualizado por outro membro' })).toBeVisible();
    await checkScreen(page, 'conflict-small');

    await page.goto('/app/funnel/sync');
    await expect(page.getByText('1 para revisar').last()).toBeVisible();
    await checkScreen(page, 'sync-small');
    await press(page, 'Descartar');
    await press(page.getByRole('dialog'), 'Descartar');
    await expect(page.getByText('Tudo em dia').last()).toBeVisible();
    expect(await leadsOnServer(clinic.admin)).toMatchObject([{ notes: 'Pediu orçamento' }]);
  });
});
