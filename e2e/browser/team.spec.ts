import { button, field, heading, row, sheet } from '../support/controls';
import { checkScreen, expect, signIn, test } from '../support/fixtures';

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
