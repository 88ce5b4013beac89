import { DAY_MS, HOUR_MS, toInstant } from '@clinic-crm/core/time';

import {
  centerOf,
  checkScreen,
  expect,
  openTab,
  signIn,
  swipe,
  test,
  touchDown,
} from '../support/fixtures';

/** 15:00 in São Paulo. */
const NOW = Date.parse('2027-03-10T18:00:00.000Z');

test.beforeEach(async ({ server, page }) => {
  server.clock.set(toInstant(NOW));
  await page.clock.install({ time: NOW });
});

let phones = 0;

/** A lead whose only reminder is due this long from now. */
async function addReminder(member, name, dueIn) {
  const phone = `+5511987${String(++phones).padStart(6, '0')}`;
  const { lead, reminders } = (await member.post('/leads', { name, phone })).body;
  await member.patch(`/reminders/${reminders[0].id}`, { dueAt: toInstant(NOW + dueIn) });
  return lead;
}

async function stored(member, lead) {
  const { reminders } = (await member.get('/leads')).body;
  return reminders.find(({ leadId }) => leadId === lead.id);
}

const rowOf = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const headings = page => page.getByRole('heading', { name: /Overdue|Today|Upcoming/ });

/** Stands in for the browser's notifications, which a headless one does not show. */
const fakeNotifications = (page, permission) =>
  page.addInitScript(permission => {
    window.shown = [];
    window.Notification = class {
      static permission = permission;
      static requestPermission = async () => (this.permission = 'granted');
      constructor(title, { body }) {
        Object.assign(this, { title, body });
        window.shown.push(this);
      }
      close() {}
    };
  }, permission);

test("a member's own reminders are grouped by the clinic's days, and open their lead", async ({
  page,
  clinic,
}) => {
  await addReminder(clinic.admin, 'Ana Ontem', -16 * HOUR_MS);
  await addReminder(clinic.admin, 'Bia Cedo', -5 * HOUR_MS);
  await addReminder(clinic.admin, 'Caio Noite', 8 * HOUR_MS);
  await addReminder(clinic.admin, 'Duda Amanhã', 10 * HOUR_MS);
  await addReminder(await clinic.addMember(), 'Eva Alheia', 0);
  await signIn(page, clinic.admin, 'reminders');

  await expect(page.locator('body')).toHaveText(
    /Overdue1Ana Ontem.*9 Mar 2027, 23:00.*Today2Bia Cedo.*10:00.*Caio Noite.*23:00.*Upcoming1Duda Amanhã.*11 Mar 2027, 01:00/
  );
  await expect(page.getByText('Eva Alheia')).toHaveCount(0);
  await expect(page.getByRole('tab', { name: 'Reminders' })).toContainText('3');

  await rowOf(page, 'Bia Cedo').tap();
  await expect(page.getByRole('heading', { name: 'Bia Cedo' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(headings(page)).toHaveCount(3);
});

test('a swipe right is done, a swipe left snoozes, and a short one does nothing', async ({
  page,
  clinic,
}) => {
  const ana = await addReminder(clinic.admin, 'Ana Teste', -3 * DAY_MS);
  const bia = await addReminder(clinic.admin, 'Bia Teste', HOUR_MS);
  await signIn(page, clinic.admin, 'reminders');

  await swipe(page, rowOf(page, 'Bia Teste'), 50);
  await swipe(page, rowOf(page, 'Ana Teste'), -130);
  await expect(headings(page)).toHaveText(['Today', 'Upcoming']);
  await expect
    .poll(() => stored(clinic.admin, ana))
    .toMatchObject({ dueAt: toInstant(NOW + DAY_MS) });
  expect(await stored(clinic.admin, bia)).toMatchObject({ status: 'open' });

  await swipe(page, rowOf(page, 'Bia Teste'), 160);
  await expect(headings(page)).toHaveText(['Upcoming']);
  await expect.poll(() => stored(clinic.admin, bia)).toMatchObject({ status: 'done' });
});

test('dragging a row with a mouse does not open its lead', async ({ page, clinic }) => {
  await addReminder(clinic.admin, 'Ana Teste', HOUR_MS);
  await signIn(page, clinic.admin, 'reminders');
  const { x, y } = await centerOf(rowOf(page, 'Ana Teste'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 60, y, { steps: 6 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Mark done: Ana Teste' }).click();
  await expect(page.getByText('No open reminders')).toBeVisible();
});

test('the buttons work offline, can be undone, and sync later', async ({
  page,
  context,
  clinic,
}) => {
  const ana = await addReminder(clinic.admin, 'Ana Teste', HOUR_MS);
  await signIn(page, clinic.admin, 'reminders');
  await expect(rowOf(page, 'Ana Teste')).toBeVisible();
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Mark done: Ana Teste' }).click();
  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByRole('button', { name: 'Snooze 1 day: Ana Teste' }).click();
  await expect(rowOf(page, 'Ana Teste')).toContainText(/11 Mar 2027, 16:00.*pending/);

  await context.setOffline(false);
  await expect(rowOf(page, 'Ana Teste')).not.toContainText('pending');
  expect(await stored(clinic.admin, ana)).toMatchObject({
    status: 'open',
    dueAt: toInstant(NOW + HOUR_MS + DAY_MS),
  });
});

test('a long Overdue starts short, and the list scrolls from a row', async ({ page, clinic }) => {
  for (let day = 1; day <= 14; day++)
    await addReminder(clinic.admin, `Lead ${day} Teste`, -day * DAY_MS);
  await signIn(page, clinic.admin, 'reminders');
  await expect(page.getByRole('button', { name: /^Mark done/ })).toHaveCount(5);
  await page.getByRole('button', { name: 'Show more: Overdue' }).click();
  await expect(rowOf(page, 'Lead 10 Teste')).toBeAttached();

  const fourth = rowOf(page, 'Lead 4 Teste');
  const before = await centerOf(fourth);
  await swipe(page, fourth, 0, -250);
  await expect.poll(async () => (await centerOf(fourth)).y).toBeLessThan(before.y - 100);
});

test('the empty tab leads to the leads', async ({ page, clinic }) => {
  await signIn(page, clinic.admin, 'reminders');
  await expect(page.getByText('No open reminders')).toBeVisible();
  await checkScreen(page, 'reminders-empty');
  await page.getByRole('button', { name: 'Go to leads' }).click();
  await expect(page.getByRole('heading', { name: 'Leads', exact: true })).toBeVisible();
});

test('with notifications denied, the tab says so and still lists everything', async ({
  page,
  clinic,
}) => {
  await fakeNotifications(page, 'denied');
  await addReminder(clinic.admin, 'Ana Teste', 0);
  await signIn(page, clinic.admin, 'reminders');
  await expect(page.getByText(/allow notifications in the browser’s settings/)).toBeVisible();
  await expect(rowOf(page, 'Ana Teste')).toBeVisible();
});

test('once turned on, a due reminder notifies without a name, and its click opens the lead', async ({
  page,
  clinic,
}) => {
  await fakeNotifications(page, 'default');
  await addReminder(clinic.admin, 'Ana Teste', -HOUR_MS);
  await signIn(page, clinic.admin, 'reminders');
  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect(page.getByText('Notifications are off')).toBeHidden();

  await expect
    .poll(() => page.evaluate(() => window.shown.map(({ title, body }) => [title, body])))
    .toEqual([['A follow-up is due', 'Tap to open the lead.']]);
  await openTab(page, 'Leads');
  await page.evaluate(() => window.shown[0].onclick());
  await expect(page.getByRole('heading', { name: 'Ana Teste' })).toBeVisible();
});

for (const [look, options] of Object.entries({
  'small-pt': { locale: 'pt-BR', viewport: { width: 320, height: 640 } },
  wide: { colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
})) {
  test.describe(() => {
    test.use(options);
    test(`the tab is accessible: ${look}`, async ({ page, clinic }) => {
      await addReminder(
        clinic.admin,
        'Maria Aparecida dos Santos Albuquerque Cavalcanti',
        -2 * DAY_MS
      );
      await addReminder(clinic.admin, 'João Gonçalves', 2 * HOUR_MS);
      await addReminder(clinic.admin, 'Inês Araújo', 3 * DAY_MS);
      const { id, version } = await addReminder(clinic.admin, 'Ana Teste', 0);
      await clinic.admin.patch(`/leads/${id}`, {
        version,
        stage: 'scheduled',
        scheduledAt: toInstant(NOW + 19 * HOUR_MS),
      });
      await signIn(page, clinic.admin, 'reminders');
      await expect(rowOf(page, 'Ana Teste')).toContainText(
        /(Appointment on|Agendado para) .*10:00/
      );
      await checkScreen(page, `reminders-${look}`);

      const finger = await touchDown(page, rowOf(page, 'Maria'));
      await finger.moveBy(170, 0);
      await checkScreen(page, `reminders-${look}-swiping`);
    });
  });
}
