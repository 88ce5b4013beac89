import { addLead } from '../../server/src/testing/leadCalls';
import { cardIn, columnOf, countOf, dragToTray } from '../support/board';
import { choose, field, press } from '../support/controls';
import { expect, signIn, test } from '../support/fixtures';
import { statusLine, typeNotes } from '../support/sync';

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

test('a reminder and the clinic’s lists reach the screens that are open', async ({
  page,
  clinic,
}) => {
  const { admin } = clinic;
  const staff = await clinic.addMember();
  const { id: leadId } = await addLead(admin, { name: 'Ana Teste' });
  await signIn(page, staff, 'reminders');
  await expect(statusLine(page)).toContainText('Up to date');
  await admin.post('/reminders', { leadId, memberId: staff.memberId, dueAt: new Date() });
  await page.getByText('Ana Teste').click();

  await press(page, 'Change stage');
  await choose(page, 'Lost');
  await admin.patch('/clinic', { lossReasons: ['Too far'] });
  await expect(page.getByRole('radio', { name: 'Too far' })).toBeVisible();
  await press(page, 'Cancel');

  await typeNotes(page, 'Half typed');
  await admin.post('/exams', { name: 'Mamografia' });
  await page.getByRole('button', { name: /^Exams/ }).click();
  await expect(page.getByRole('checkbox', { name: 'Mamografia' })).toBeVisible();
  await press(page, 'Done');
  await page.getByRole('button', { name: /^Owner/ }).click();
  await clinic.addMember({ name: 'Rafael Souza' });
  await choose(page, 'Rafael Souza');
  await expect(field(page, 'Notes')).toHaveValue('Half typed');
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
