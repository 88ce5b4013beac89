import { button, field, heading, row, sheet } from '../support/controls';
import { checkScreen, expect, signIn, submitSignInForm, test } from '../support/fixtures';
import { typeNewLead } from '../support/leads';

async function submitName(page, name) {
  await field(sheet(page), 'Name').fill(name);
  await button(sheet(page), 'Save').click();
}

async function saveName(page, name) {
  await submitName(page, name);
  await expect(page.getByRole('dialog')).toHaveCount(0);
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
