import { addLead } from '../../server/src/testing/leadCalls';
import { cardIn, dragToTray, liftCard } from '../support/board';
import { field, press } from '../support/controls';
import { checkScreen, expect, signIn, submitSignInForm, test } from '../support/fixtures';
import { leadsOnServer, typeNewLead } from '../support/leads';
import { statusLine, typeNotes } from '../support/sync';

const historyOnServer = async ({ admin }) => (await admin.get('/interactions')).body.interactions;

test('an exam that is archived under an open form can still be taken off it', async ({
  page,
  clinic,
}) => {
  const { exam } = (await clinic.admin.post('/exams', { name: 'MRI' })).body;
  await signIn(page, clinic.admin);
  await typeNewLead(page, 'Ana Teste', '11 91234-5678');
  await page.getByRole('button', { name: /^Exams: / }).click();
  const choice = page.getByRole('checkbox', { name: 'MRI' });
  await choice.click();

  await clinic.admin.patch(`/exams/${exam.id}`, { archived: true });
  await expect(choice).toContainText('Archived');
  await choice.click();
  await press(page.getByRole('dialog'), 'Close');
  await press(page, 'Save');
  await expect.poll(() => leadsOnServer(clinic.admin)).toMatchObject([{ examIds: [] }]);
});

test('a review waits for the note that is being typed', async ({ page, context, clinic }) => {
  await signIn(page, clinic.admin);
  await context.setOffline(true);
  await typeNewLead(page, 'Ana T', '11 91234-5678');
  await press(page, 'Save');
  await cardIn(page, 'Ana T').click();
  await press(page, 'Log interaction');
  await field(page, 'What happened').fill('Will ring');
  const existing = await addLead(clinic.admin, { phone: '+5511912345678' });

  const pulled = page.waitForResponse(/\/interactions/);
  await context.setOffline(false);
  await pulled;
  await page.keyboard.type(' back on Saturday');
  await expect(field(page, 'What happened')).toHaveValue('Will ring back on Saturday');
  await press(page.getByRole('dialog'), 'Save');
  await press(page, 'Open existing');
  await expect
    .poll(() => historyOnServer(clinic))
    .toMatchObject([{ leadId: existing.id, text: 'Will ring back on Saturday' }]);
});

test('a review waits for the card that is being dragged', async ({ page, context, clinic }) => {
  const lead = await addLead(clinic.admin, { name: 'Ana Teste' });
  await addLead(clinic.admin, { name: 'Bruno Lima' });
  await signIn(page, clinic.admin);
  await context.setOffline(true);
  await dragToTray(page, cardIn(page, 'Ana Teste'), 'Done');
  await clinic.admin.patch(`/leads/${lead.id}`, { version: 1, stage: 'negotiating' });
  const finger = await liftCard(page, cardIn(page, 'Bruno Lima'));

  const pulled = page.waitForResponse(/\/interactions/);
  await context.setOffline(false);
  await pulled;
  await finger.moveBy(0, 40);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await finger.lift();
  await expect(page.getByRole('dialog', { name: 'Updated by another member' })).toBeVisible();
});

test("the browser's Back asks before it drops a half-typed note", async ({ page, clinic }) => {
  await addLead(clinic.admin, { name: 'Ana Teste' });
  await signIn(page, clinic.admin);
  await cardIn(page, 'Ana Teste').click();
  await press(page, 'Log interaction');
  await field(page, 'What happened').fill('Half a sentence');
  await page.goBack();
  await press(page, 'Keep editing');
  await expect(field(page, 'What happened')).toHaveValue('Half a sentence');
});

async function openOnlyReview(page) {
  await page.getByRole('tablist', { includeHidden: true }).waitFor({ state: 'attached' });
  await page.goto('/app/');
  await expect(statusLine(page)).toContainText('1 needs review');
  await statusLine(page).click();
  await press(page, 'Review');
  return page.getByRole('dialog');
}

async function signOutUnderForm(page, { admin }) {
  const { devices } = (await admin.get('/devices')).body;
  await admin.delete(`/devices/${devices.find(({ current }) => !current).id}`);
  await submitSignInForm(page, admin);
  return openOnlyReview(page);
}

test('an edit that is being typed when the session ends waits in review', async ({
  page,
  clinic,
}) => {
  await signIn(page, clinic.admin, `funnel/lead/${(await addLead(clinic.admin)).id}`);
  await typeNotes(page, 'Half a sentence');
  const sheet = await signOutUnderForm(page, clinic);
  expect(await leadsOnServer(clinic.admin)).toMatchObject([{ notes: '' }]);
  await expect(sheet.getByRole('checkbox')).toHaveCount(1);
  await press(sheet, 'Apply');
  await expect
    .poll(() => leadsOnServer(clinic.admin))
    .toMatchObject([{ notes: 'Half a sentence' }]);
});

test('so does a new lead, whose phone can be finished there', async ({ page, clinic }) => {
  await signIn(page, clinic.admin);
  await typeNewLead(page, 'Ana Teste', '+55 11 912');
  await field(page, 'Notes').fill('Half a sentence');
  const sheet = await signOutUnderForm(page, clinic);
  await expect(sheet).toContainText('Phone: +55 11 912');
  await checkScreen(page, 'review-unsaved');
  await field(sheet, 'Phone').fill('11 91234-5678');
  await press(sheet, 'Save');
  await expect
    .poll(() => leadsOnServer(clinic.admin))
    .toMatchObject([{ name: 'Ana Teste', phone: '+5511912345678', notes: 'Half a sentence' }]);
});

test('so does an interaction, when the subscription lapses', async ({ page, clinic, server }) => {
  const setSubscription = subscriptionStatus =>
    server.operator.patch(`/operator/clinics/${clinic.clinicId}`, { subscriptionStatus });
  await signIn(page, clinic.admin, `funnel/lead/${(await addLead(clinic.admin)).id}`);
  await press(page, 'Log interaction');
  await field(page, 'What happened').fill('Half a sentence');
  await setSubscription('inactive');
  await page.getByRole('heading', { name: 'Access blocked' }).waitFor();
  await setSubscription('active');
  await press(page, 'Retry');
  await press(await openOnlyReview(page), 'Save');
  await expect.poll(() => historyOnServer(clinic)).toMatchObject([{ text: 'Half a sentence' }]);
});
