import { fileURLToPath } from 'node:url';

import { OAuth2Server } from 'oauth2-mock-server';

import { invite, PASSWORD } from '../../server/src/accounts/__tests__/support';
import { createSetupLink } from '../../server/src/clinics/setup';
import { startTestServer } from '../../server/src/testing/testServer';
import { button, field, heading } from '../support/controls';
import { checkScreen, expect, signIn, submitSignInForm, test } from '../support/fixtures';

const WEB_DIR = fileURLToPath(new URL('../../dist/web', import.meta.url));

test('Sign in shows what is wrong and keeps what was typed', async ({ page, clinic }) => {
  await page.goto('/app/');
  await expect(heading(page, 'Sign in')).toBeVisible();
  await checkScreen(page, 'sign-in');
  await expect(page.getByRole('button', { name: /Continue with/ })).toHaveCount(0);

  await submitSignInForm(page, { email: 'marta', password: '' });
  await expect(page.getByText('This is not a valid email address.')).toBeVisible();
  await expect(page.getByText('This field is required.')).toBeVisible();

  await submitSignInForm(page, { ...clinic.admin, password: 'not it' });
  await expect(page.getByText('The email or password is wrong.')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(clinic.admin.email);

  await field(page, 'Password').fill(clinic.admin.password);
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Funnel')).toBeVisible();
});

test('an invite link joins the clinic once', async ({ page, clinic }) => {
  const { url, email } = await invite(clinic.admin);
  await page.goto(url);
  await expect(page.getByText(email)).toBeVisible();
  await field(page, 'Password').fill('short');
  await button(page, 'Join the clinic').click();
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await checkScreen(page, 'accept-invite');

  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Join the clinic').click();
  await expect(heading(page, 'Funnel')).toBeVisible();

  await page.goto(url);
  await expect(page.getByText('This link has expired or was already used.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'Funnel')).toBeVisible();
});

test('a deactivated member is told to ask for an invite, and pastes one', async ({
  page,
  clinic,
  server,
}) => {
  const staff = await clinic.addMember({ role: 'staff' });
  await signIn(page, staff);
  await clinic.admin.patch(`/members/${staff.memberId}`, { active: false });
  await expect(heading(page, 'Ask your admin for an invite')).toBeVisible();
  await checkScreen(page, 'no-membership');

  const { url } = await invite((await server.addClinic()).admin, staff.email);
  await button(page, 'I have an invite').click();
  await field(page, 'Invite link').fill(url.slice(0, -3));
  await button(page, 'Continue').click();
  await expect(page.getByText('This link has expired or was already used.')).toBeVisible();
  await expect(field(page, 'Invite link')).toHaveValue(url.slice(0, -3));

  await field(page, 'Invite link').fill(`Join us: ${url}`);
  await button(page, 'Continue').click();
  await expect(page.getByText('This email already has an account.')).toBeVisible();
  await field(page, 'Password').fill(staff.password);
  await button(page, 'Join the clinic').click();
  await expect(heading(page, 'Funnel')).toBeVisible();
});

test('someone on no team can delete their account', async ({ page, clinic, server }) => {
  const { memberId, email, password } = await clinic.addMember({ role: 'staff' });
  await clinic.admin.patch(`/members/${memberId}`, { active: false });
  await page.goto('/app/');
  await submitSignInForm(page, { email, password });
  await button(page, 'Retry').click();
  await expect(page.getByText('You are not on a team yet.')).toBeVisible();

  await button(page, 'Delete my account').click();
  await field(page, 'Current password').fill(password);
  await button(page, 'Delete').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect((await server.anonymous.post('/auth/login', { email, password })).status).toBe(401);
});

test('Access blocked signs out', async ({ page, clinic, server }) => {
  await signIn(page, clinic.admin);
  await server.operator.patch(`/operator/clinics/${clinic.clinicId}`, {
    subscriptionStatus: 'inactive',
  });
  await expect(heading(page, 'Access blocked')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
});

test('a reset link sets a new password, also on a device that is signed in', async ({
  page,
  clinic,
  server,
}) => {
  const { email } = clinic.admin;
  await signIn(page, clinic.admin);
  await page.goto('/app/reset-password');
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Save and sign in').click();
  await expect(page.getByText('Check that it is complete')).toBeVisible();

  await page.goto((await server.operator.post('/operator/password-resets', { email })).body.url);
  await field(page, 'New password').fill(PASSWORD);
  await checkScreen(page, 'reset-password');
  await button(page, 'Save and sign in').click();

  await expect(heading(page, 'Funnel')).toBeVisible();
  const signedIn = await server.anonymous.post('/auth/login', { email, password: PASSWORD });
  expect(signedIn.status).toBe(200);
});

test('the set-up link creates the first clinic', async ({ page }) => {
  const server = await startTestServer({ engine: 'memory', env: { WEB_DIR } });
  try {
    await page.goto(await createSetupLink(server.db, server.services));
    await field(page, 'Clinic name').fill('Clínica Aurora');
    await field(page, 'Your name').fill('Marta Costa');
    await field(page, 'Email').fill('marta@example.com');
    await field(page, 'Password').fill(PASSWORD);
    await checkScreen(page, 'setup');
    await button(page, 'Create clinic').click();
    await expect(page.getByText('No leads yet — add one or import a spreadsheet')).toBeVisible();
  } finally {
    await server.close();
  }
});

/** Runs a server whose Google is an OpenID Connect server on loopback. */
async function withGoogle(run) {
  const provider = new OAuth2Server();
  await provider.issuer.keys.generate('RS256');
  await provider.start(0, '127.0.0.1');
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
  const google = {
    GOOGLE_ISSUER: provider.issuer.url,
    GOOGLE_CLIENT_ID: 'client',
    GOOGLE_CLIENT_SECRET: 'secret',
  };
  const server = await startTestServer({ engine: 'memory', env: { WEB_DIR, ...google } });
  try {
    await run(server, (await server.addClinic()).admin);
  } finally {
    await Promise.all([server.close(), provider.stop()]);
  }
}

test('Google signs in after the password has linked it once', ({ page }) =>
  withGoogle(async (server, admin) => {
    await page.goto(`${server.services.publicUrl()}/app/`);
    await expect(page.getByRole('button', { name: /Continue with/ })).toHaveCount(1);
    await button(page, 'Continue with Google').click();

    await expect(heading(page, 'Link your account')).toBeVisible();
    await field(page, 'Email').fill(admin.email);
    await field(page, 'Password').fill(admin.password);
    await checkScreen(page, 'link-account');
    await button(page, 'Link and sign in').click();

    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Profile' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await button(page, 'Continue with Google').click();
    await expect(heading(page, 'Funnel')).toBeVisible();
  }));

test('Google accepts an invite, and Profile then sets a first password', ({ page }) =>
  withGoogle(async (server, admin) => {
    const { url, email } = await invite(admin);
    await page.goto(url);
    await button(page, 'Continue with Google').click();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Profile' }).click();
    await button(page, 'Change password').click();
    await field(page, 'New password').fill(PASSWORD);
    await expect(field(page, 'Current password')).toBeHidden();
    await button(page.getByRole('dialog'), 'Save').click();

    await expect(page.getByText('Password changed')).toBeVisible();
    const signedIn = await server.anonymous.post('/auth/login', { email, password: PASSWORD });
    expect(signedIn.status).toBe(200);
  }));
