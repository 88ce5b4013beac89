import { addLead } from '../../server/src/testing/leadCalls';
import { cardIn, columnOf, countOf, dragToTray, liftCard, trayOf } from '../support/board';
import { choose, press } from '../support/controls';
import { centerOf, checkScreen, expect, signIn, swipe, test } from '../support/fixtures';
import { leadsOnServer } from '../support/leads';

test('a drop stays put while the server is slow, and can be undone', async ({ page, clinic }) => {
  await addLead(clinic.admin, { name: 'Ana Teste' });
  await signIn(page, clinic.admin);
  let letThrough = () => {};
  const opened = new Promise<void>(resolve => (letThrough = resolve));
  await page.route('**/leads/*', route => opened.then(() => route.continue()));

  await dragToTray(page, cardIn(page, 'Ana Teste'), 'Done');
  await expect(cardIn(columnOf(page, 'Done'), 'Ana Teste')).toContainText('pending');
  await expect(countOf(page, 'New')).toHaveText('0');
  await press(page, 'Undo');
  await expect(cardIn(columnOf(page, 'New'), 'Ana Teste')).toBeVisible();

  letThrough();
  await expect(cardIn(page, 'Ana Teste')).not.toContainText('pending');
  expect(await leadsOnServer(clinic.admin)).toMatchObject([
    { stage: 'new', version: 3, trail: [{ stage: 'new' }] },
  ]);
});

test('a card held at the edge scrolls the board, and drops on a column', async ({
  page,
  clinic,
}) => {
  await addLead(clinic.admin, { name: 'Ana Teste' });
  await signIn(page, clinic.admin);

  const finger = await liftCard(page, cardIn(page, 'Ana Teste'));
  await finger.moveTo({ x: 384, y: 300 });
  await expect(columnOf(page, 'Lost')).toBeInViewport({ ratio: 0.99 });
  await finger.moveTo({ x: 200, y: 300 });
  await finger.lift();
  await choose(page, 'Price');
  await press(page, 'Mark as lost');

  await expect(cardIn(columnOf(page, 'Lost'), 'Ana Teste')).toBeVisible();
  await expect
    .poll(() => leadsOnServer(clinic.admin))
    .toMatchObject([{ stage: 'lost', lossReason: 'Price' }]);
});

test('a finger on a card scrolls both ways, through a windowed column', async ({
  page,
  clinic,
}) => {
  for (let number = 1; number <= 60; number++)
    await addLead(clinic.admin, { name: `Lead ${number}` });
  await signIn(page, clinic.admin);
  await expect(countOf(page, 'New')).toHaveText('60');
  await expect(cardIn(page, 'Lead 1')).toHaveCount(0);

  await expect(async () => {
    await swipe(page, { x: 150, y: 620 }, 0, -420);
    await expect(cardIn(page, 'Lead 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await expect(cardIn(page, 'Lead 60')).not.toBeInViewport();

  await expect(async () => {
    await swipe(page, { x: 280, y: 300 }, -260);
    await expect(columnOf(page, 'Scheduled')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('a colleague’s move does not disturb a drag', async ({ page, clinic }) => {
  const other = await addLead(clinic.admin, { name: 'Bruno Lima' });
  await addLead(clinic.admin, { name: 'Ana Teste' });
  const colleague = await clinic.addMember({ role: 'staff' });
  await signIn(page, clinic.admin);

  const finger = await liftCard(page, cardIn(page, 'Ana Teste'));
  const pulled = page.waitForResponse(async response => {
    return response.url().includes('/leads?') && (await response.text()).includes('"done"');
  });
  await colleague.patch(`/leads/${other.id}`, { version: 1, stage: 'done' });
  await pulled;
  await finger.moveTo(trayOf(page).getByText('In negotiation'));
  await finger.lift();

  await expect(cardIn(columnOf(page, 'In negotiation'), 'Ana Teste')).toBeAttached();
  await expect(cardIn(columnOf(page, 'Done'), 'Bruno Lima')).toBeAttached();
});

test('filters narrow the cards and the counts', async ({ page, clinic }) => {
  const { exam } = (await clinic.admin.post('/exams', { name: 'MRI, knee' })).body;
  const staff = await clinic.addMember({ role: 'staff' });
  await addLead(clinic.admin, { name: 'Ana Teste', source: 'google', examIds: [exam.id] });
  await addLead(clinic.admin, { name: 'Bruno Lima', source: 'google' });
  await addLead(staff, { name: 'Carla Dias', source: 'instagram' });
  await signIn(page, clinic.admin);
  await expect(countOf(page, 'New')).toHaveText('3');
  await checkScreen(page, 'funnel');

  await press(page, 'Source');
  await choose(page, 'Google');
  await expect(countOf(page, 'New')).toHaveText('2');
  await press(page, 'Exam');
  await choose(page, 'MRI, knee');
  await expect(countOf(page, 'New')).toHaveText('1');
  await expect(cardIn(page, 'Ana Teste')).toContainText('MRI, knee');
  await press(page, 'Owner');
  await choose(page, staff.name);
  await press(page, 'Clear filters');
  await expect(countOf(page, 'New')).toHaveText('3');
});

test.describe('at the reception desk', () => {
  test.use({ viewport: { width: 1366, height: 768 }, hasTouch: false, isMobile: false });

  test('all columns show, and a mouse drags without opening the lead', async ({ page, clinic }) => {
    await addLead(clinic.admin, { name: 'Ana Teste' });
    await signIn(page, clinic.admin);
    await expect(columnOf(page, 'Lost')).toBeInViewport({ ratio: 0.99 });

    await cardIn(page, 'Ana Teste').hover();
    await page.mouse.down();
    const { x, y } = await centerOf(columnOf(page, 'Done'));
    await page.mouse.move(x, y, { steps: 40 });
    await page.mouse.up();

    await expect(cardIn(columnOf(page, 'Done'), 'Ana Teste')).toBeVisible();
    await cardIn(page, 'Ana Teste').click({ trial: true });
    await expect(page).toHaveURL(/funnel\/?$/);
  });
});
