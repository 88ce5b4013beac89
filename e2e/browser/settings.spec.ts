import { readFile } from 'node:fs/promises';

import { button, field, heading } from '../support/controls';
import { checkScreen, expect, signIn, submitSignInForm, test } from '../support/fixtures';
import { typeNewLead } from '../support/leads';

const row = (page, name) => page.getByRole('button', { name });
const sheet = page => page.getByRole('dialog').last();

async function submitName(page, name) {
  await field(sheet(page), 'Name').fill(name);
  await button(sheet(page), 'Save').click();
}

async function saveName(page, name) {
  await submitName(page, name);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function exportedData(page) {
  const download = page.waitForEvent('download');
  await button(page, 'Export personal data').click();
  return readFile(await (await download).path(), 'utf8');
}

test('staff see only Profile and Appearance, even by address', async ({ page, clinic }) => {
  await signIn(page, await clinic.addMember({ role: 'staff' }), 'settings/team');
  await expect(row(page, 'Profile')).toBeVisible();
  await expect(row(page, 'Appearance')).toBeVisible();
  await expect(
    row(page, /Team|Exam|Loss|time zone|Integrations|Import|Export|Privacy/)
  ).toHaveCount(0);
});

test('a member changes their name and password, signs out, and deletes the account', async ({
  page,
  clinic,
}) => {
  const staff = await clinic.addMember({ role: 'staff' });
  await signIn(page, staff, 'settings/profile');
  await field(page, 'Name').fill('Rita Souza');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Saved')).toBeVisible();
  await button(page, 'Back').click();
  await row(page, /Profile Rita Souza/).click();

  await row(page, 'Change password').click();
  await field(page, 'Current password').fill('not it');
  await field(page, 'New password').fill('my new password');
  await button(sheet(page), 'Save').click();
  await expect(page.getByText('This is not your current password.')).toBeVisible();
  await checkScreen(page, 'change-password');
  await field(page, 'Current password').fill(staff.password);
  await button(sheet(page), 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await row(page, 'Sign out').click();
  await submitSignInForm(page, { ...staff, password: 'my new password' });
  await expect(heading(page, 'Funnel')).toBeVisible();
  await page.goto('/app/settings/profile');
  await row(page, 'Delete my account').click();
  await field(page, 'Current password').fill('my new password');
  await button(page, 'Delete').click();
  await submitSignInForm(page, { ...staff, password: 'my new password' });
  await expect(page.getByText('The email or password is wrong.')).toBeVisible();

  await signIn(page, clinic.admin, `settings/team/${staff.memberId}`);
  await expect(heading(page, 'Former member')).toBeVisible();
  await expect(button(page, 'Reactivate')).toBeHidden();
});

test('an admin invites someone, copies the link and cancels it', async ({ page, clinic }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, clinic.admin, 'settings/team');
  await expect(page.getByText(/set PUBLIC_URL/)).toBeVisible();
  await button(page, 'Invite someone').click();
  await field(page, 'Name').fill('Rita Souza');
  await field(page, 'Email').fill(clinic.admin.email);
  await button(page, 'Create invite link').click();
  await expect(page.getByText('This person is already on the team.')).toBeVisible();

  await field(page, 'Email').fill('rita@example.com');
  await button(page, 'Create invite link').click();
  await button(page, 'Copy link').click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('/app/invite?code=');
  await checkScreen(page, 'invite-ready');

  // The link is shown only once, so sharing it must not take the page away.
  await page.evaluate(() => {
    window.opened = [];
    window.open = address => void window.opened.push(decodeURIComponent(address));
  });
  await button(page, 'Email').click();
  await button(page, 'WhatsApp').click();
  await expect
    .poll(() => page.evaluate(() => window.opened))
    .toEqual([
      expect.stringMatching(/^mailto:rita@example.com\?subject=Join.*\n.*invite\?code=/),
      expect.stringMatching(/^https:\/\/wa.me\/\?text=Join.*\n.*invite\?code=/),
    ]);

  await button(page, 'Back').click();
  await button(page, 'Cancel the invite to Rita Souza').click();
  await expect(heading(page, 'Invited')).toBeHidden();
});

test('an admin changes a role, makes a reset link, deactivates and reactivates', async ({
  page,
  clinic,
  openDevice,
}) => {
  const rita = await clinic.addMember({ role: 'staff', name: 'Rita Souza' });
  const heir = await clinic.addMember({ role: 'staff', name: 'Paulo Lima' });
  await rita.post('/leads', { name: 'Ana Teste', phone: '11912345678' });
  const ritas = await openDevice(rita, { path: 'settings' });
  await signIn(page, clinic.admin, 'settings/team');
  await row(page, /Rita Souza/).click();

  await page.getByRole('radio', { name: 'Admin' }).click();
  await expect(row(ritas, 'Team')).toBeVisible();

  await button(page, 'Password reset link').click();
  await expect(sheet(page)).toContainText('/app/reset-password?code=');
  await page.keyboard.press('Escape');

  await button(page, 'Deactivate').click();
  await page.getByRole('radio', { name: 'Paulo Lima' }).click();
  await checkScreen(page, 'deactivate');
  await button(sheet(page), 'Deactivate').click();
  await expect(heading(ritas, 'Ask your admin for an invite')).toBeVisible();
  expect((await heir.get('/leads')).body.leads[0].ownerId).toBe(heir.memberId);

  await button(page, 'Reactivate').click();
  await expect(button(page, 'Password reset link')).toBeVisible();
  await button(ritas, 'Retry').click();
  await expect(heading(ritas, 'Funnel')).toBeVisible();
});

test('an admin can step down only once there is another', async ({ page, clinic }) => {
  await signIn(page, clinic.admin, `settings/team/${clinic.admin.memberId}`);
  await expect(page.getByText('You are this clinic’s only admin.')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);

  await clinic.addMember({ role: 'admin' });
  await page.getByRole('radio', { name: 'Staff' }).click();
  await expect(row(page, 'Appearance')).toBeVisible();
  await expect(row(page, 'Team')).toBeHidden();
});

test('offline, Team says so once, and lists the invites on reconnecting', async ({
  page,
  clinic,
}) => {
  await clinic.admin.post('/invites', {
    name: 'Rita Souza',
    email: 'rita@example.com',
    role: 'staff',
  });
  await signIn(page, clinic.admin, 'settings');
  await page.context().setOffline(true);
  await row(page, 'Team').click();
  await expect(page.getByText('You are offline.')).toBeVisible();
  await checkScreen(page, 'team-offline');
  await expect(page.getByText(/needs? a connection/)).toHaveCount(1);

  await page.context().setOffline(false);
  await expect(button(page, 'Cancel the invite to Rita Souza')).toBeVisible();
});

test('an admin adds, renames, archives and restores exams', async ({ page, clinic }) => {
  await signIn(page, clinic.admin, 'settings/exams');
  await expect(page.getByText('No exams yet')).toBeVisible();
  await button(page, 'Add exam').click();
  await saveName(page, 'Ressonância');

  await button(page, 'Add exam').click();
  await submitName(page, 'RESSONANCIA');
  await expect(page.getByText('The catalog already has an exam with this name.')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('RESSONANCIA');
  await saveName(page, 'Raio X');

  await button(page, 'Rename Raio X').click();
  await saveName(page, 'Raio-X');
  await button(page, 'Archive Raio-X').click();
  await expect(heading(page, 'Archived')).toBeVisible();
  await button(page, 'Restore Raio-X').click();
  await expect(heading(page, 'Archived')).toBeHidden();
});

test('an admin edits the loss reasons, and the clinic’s name and zone', async ({
  page,
  clinic,
}) => {
  await clinic.admin.patch('/clinic', { lossReasons: ['Price', 'Other'] });
  await signIn(page, clinic.admin, 'settings/loss-reasons');
  await button(page, 'Add reason').click();
  await submitName(page, 'price');
  await expect(page.getByText('This reason is already on the list.')).toBeVisible();
  await saveName(page, 'Too far');
  await button(page, 'Rename Price').click();
  await saveName(page, 'Cost');
  await button(page, 'Remove Other').click();
  await expect(button(page, 'Remove Other')).toBeHidden();

  await button(page, 'Back').click();
  await row(page, 'Name and time zone').click();
  await field(page, 'Clinic name').fill('Imagem Norte ');
  await row(page, /^Time zone/).click();
  await page.getByRole('radio', { name: /Manaus/ }).click();
  await button(page, 'Save').click();

  await expect
    .poll(async () => (await clinic.admin.get('/leads')).body.clinic)
    .toMatchObject({
      name: 'Imagem Norte',
      timeZone: 'America/Manaus',
      lossReasons: ['Cost', 'Too far'],
    });
  await expect(button(page, 'Save')).toBeEnabled();
  await button(page, 'Back').click();
  await expect(row(page, 'Loss reasons'), 'nothing is left unsaved').toBeVisible();
});

test('offline, a setting says that it needs a connection and keeps the text', async ({
  page,
  clinic,
}) => {
  await signIn(page, clinic.admin, 'settings/exams');
  await button(page, 'Add exam').click();
  await page.context().setOffline(true);
  await submitName(page, 'Mamografia');
  await expect(page.getByText('This needs a connection to the server.')).toBeVisible();

  await page.context().setOffline(false);
  await button(sheet(page), 'Save').click();
  await expect(button(page, 'Rename Mamografia')).toBeVisible();
});

test('offline, a merge waits for a connection', async ({ page, clinic }) => {
  await clinic.admin.post('/leads', { name: 'Inês Araújo', phone: '31988887777' });
  await signIn(page, clinic.admin, 'leads');
  await expect(row(page, /Inês Araújo/)).toBeVisible();
  await page.context().setOffline(true);
  await typeNewLead(page, 'ines araujo', '31988887777');
  await button(page, 'Save').click();
  await button(page, 'Merge').click();
  await expect(sheet(page)).toContainText('Merging needs a connection.');
  await expect(sheet(page)).not.toContainText('They may be relatives');
  await expect(button(page, 'Merge')).toBeDisabled();

  await page.context().setOffline(false);
  await button(page, 'Merge').click();
  await expect(page.getByText('Leads merged')).toBeVisible();
});

test('Privacy exports one person’s data, then erases it', async ({ page, clinic }) => {
  const person = { name: 'Inês Araújo', phone: '31988887777', notes: 'Prefers mornings' };
  await clinic.admin.post('/leads', person);
  await clinic.admin.post('/leads', { name: 'Ana Teste', phone: '11912345678' });
  await signIn(page, clinic.admin, 'settings/privacy');
  await page.getByLabel('Search by name or phone').fill('ines');
  await expect(row(page, /Ana Teste/)).toBeHidden();
  await row(page, /Inês Araújo/).click();

  expect(await exportedData(page)).toContain(person.notes);
  await checkScreen(page, 'personal-data');

  await button(page, 'Erase personal data').click();
  await button(page, 'Erase').click();
  await expect(page.getByText('Try part of the name or phone.')).toBeVisible();
  const { leads } = (await clinic.admin.get('/leads')).body;
  expect(leads.map(({ name }) => name)).toEqual(['Ana Teste']);
});

test('Privacy finds a deleted lead, exports it and erases it', async ({ page, clinic }) => {
  const person = { name: 'Inês Araújo', phone: '31988887777', notes: 'Prefers mornings' };
  const { id } = (await clinic.admin.post('/leads', person)).body.lead;
  await clinic.admin.delete(`/leads/${id}`);
  await signIn(page, clinic.admin, 'settings/privacy');

  await page.context().setOffline(true);
  await page.getByLabel('Search by name or phone').fill('ines');
  await expect(page.getByText('Deleted leads were not searched.')).toBeVisible();
  await page.context().setOffline(false);
  await page.getByLabel('Search by name or phone').fill('98888');
  await row(page, /Inês Araújo.*Deleted/).click();

  expect(await exportedData(page)).toContain(person.notes);
  await checkScreen(page, 'deleted-person');

  await button(page, 'Erase personal data').click();
  await button(page, 'Erase').click();
  await expect(page.getByText('Try part of the name or phone.')).toBeVisible();
  await expect(page.getByText('Inês')).toHaveCount(0);
  expect((await clinic.admin.get(`/leads/${id}/personal-data`)).status).toBe(404);
});

test('a slow erasure neither says that nobody was found nor closes another screen', async ({
  page,
  clinic,
}) => {
  await clinic.admin.post('/leads', { name: 'Inês Araújo', phone: '31988887777' });
  await signIn(page, clinic.admin, 'settings/privacy');
  await row(page, /Inês Araújo/).click();
  const request = new Promise(resolve => void page.route('**/erase', resolve));
  await button(page, 'Erase personal data').click();
  await button(page, 'Erase').click();
  const held = await request;
  const askedAgain = page.waitForResponse('**/person');
  const response = await held.fetch();
  await askedAgain;
  await checkScreen(page, 'erasing');
  await expect(heading(page, 'Nobody found')).toBeHidden();

  await button(page, 'Back').click();
  await held.fulfill({ response });
  await expect(page.getByText('Personal data erased')).toBeVisible();
  await checkScreen(page, 'erased');
  await expect(page).toHaveURL(/settings\/privacy$/);
});

test('a save keeps what another admin changed meanwhile', async ({ page, clinic }) => {
  await clinic.admin.patch('/clinic', { lossReasons: ['Price'] });
  const changeFirst = changes =>
    page.route(
      url => url.pathname.startsWith('/clinic'),
      route => clinic.admin.patch('/clinic', changes).then(() => route.continue()),
      { times: 1 }
    );
  await signIn(page, clinic.admin, 'settings/loss-reasons');
  await changeFirst({ lossReasons: ['Price', 'Theirs'] });
  await button(page, 'Add reason').click();
  await saveName(page, 'Mine');

  await button(page, 'Back').click();
  await row(page, 'Name and time zone').click();
  await changeFirst({ timeZone: 'America/Manaus' });
  await field(page, 'Clinic name').fill('Imagem Norte');
  await button(page, 'Save').click();

  await expect
    .poll(async () => (await clinic.admin.get('/clinic')).body.clinic)
    .toMatchObject({
      name: 'Imagem Norte',
      timeZone: 'America/Manaus',
      lossReasons: ['Price', 'Theirs', 'Mine'],
    });
});

test('a slow save does not close the sheet that was opened after it', async ({ page, clinic }) => {
  await signIn(page, clinic.admin, 'settings/exams');
  const request = new Promise(resolve => void page.route('/exams', resolve, { times: 1 }));
  await button(page, 'Add exam').click();
  await submitName(page, 'Mamografia');
  const held = await request;
  await button(sheet(page), 'Close').click();
  await button(sheet(page), 'Discard').click();
  await button(page, 'Add exam').click();
  await field(page, 'Name').fill('Tomografia');

  await held.continue();
  await expect(page.getByText('Saved')).toBeVisible();
  await button(sheet(page), 'Save').click();
  await expect(button(page, 'Rename Tomografia')).toBeVisible();
});

test('Settings is accessible in Portuguese on a small phone', async ({ clinic, openDevice }) => {
  const { admin } = clinic;
  await clinic.addMember({ role: 'staff', name: 'Maria Aparecida dos Santos Albuquerque' });
  await admin.post('/invites', { name: 'Rita Souza', email: 'rita@example.com', role: 'staff' });
  await admin.post('/exams', { name: 'Ressonância magnética do joelho' });
  const viewport = { width: 320, height: 640 };
  const page = await openDevice(admin, { path: 'settings', locale: 'pt-BR', viewport });

  for (const name of ['Perfil', 'Equipe', 'Catálogo', 'Motivos', 'Privacidade']) {
    await row(page, name).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await checkScreen(page, `ajustes-${name}`);
    await button(page, 'Voltar').click();
  }
});
