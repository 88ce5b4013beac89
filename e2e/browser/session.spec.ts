import { checkScreen, expect, openTab, signIn, submitSignInForm, test } from '../support/fixtures';
import { storeSession } from '../support/signIn';

const signInButton = page => page.getByRole('button', { name: 'Sign in', exact: true });
const storedToken = page =>
  page.evaluate(() => JSON.parse(localStorage.getItem('credential'))?.token);
const setSubscription = (server, { clinicId }, subscriptionStatus) =>
  server.operator.patch(`/operator/clinics/${clinicId}`, { subscriptionStatus });
const cutApi = page =>
  page.route(
    url => !url.pathname.startsWith('/app'),
    route => route.abort()
  );

test('a link to a lead survives signing in, a reload and Back', async ({ page, clinic }) => {
  const { lead } = (await clinic.admin.post('/leads', { name: 'Ana Teste', phone: '11912345678' }))
    .body;
  await page.goto(`/app/leads/lead/${lead.id}`);
  await submitSignInForm(page, clinic.admin);
  await expect(page.getByRole('heading', { name: 'Ana Teste' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Funnel' })).toBeHidden();

  await page.reload();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL(/\/app\/leads$/);
  await openTab(page, 'Reminders');
  await expect(page).toHaveURL(/\/app\/reminders$/);
  await checkScreen(page, 'second-tab');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Leads', exact: true })).toBeVisible();
});

test("an unknown page, or an admin's page for staff, opens the tabs", async ({ page, clinic }) => {
  await signIn(page, await clinic.addMember(), 'no/such/page');
  await expect(page.getByRole('heading', { name: 'Funnel' })).toBeVisible();
  await page.goto('/app/settings/team');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('the app starts on its copy when the API cannot be reached', async ({ page, clinic }) => {
  await clinic.admin.post('/leads', { name: 'Ana Teste', phone: '11912345678' });
  await signIn(page, clinic.admin);
  await cutApi(page);
  await page.reload();
  await expect(page.getByText('Ana Teste')).toBeVisible();
});

test('a revoked session clears the token and returns to Sign in', async ({
  page,
  clinic,
  server,
}) => {
  await signIn(page, clinic.admin);
  await server.as(await storedToken(page)).post('/auth/logout', {});
  await expect(signInButton(page)).toBeVisible();
  expect(await storedToken(page)).toBeUndefined();

  await submitSignInForm(page, clinic.admin);
  await expect(page.getByRole('heading', { name: 'Funnel' })).toBeVisible();
});

test("a tab whose session ends leaves alone another tab's newer one", async ({
  page,
  context,
  clinic,
  server,
}) => {
  await signIn(page, clinic.admin);
  const ended = await storedToken(page);
  const second = await context.newPage();
  await storeSession(second, server.url, await clinic.addMember());
  const newer = await storedToken(second);

  await server.as(ended).post('/auth/logout', {});
  await expect(signInButton(page)).toBeVisible();
  expect(await storedToken(page)).toBe(newer);
});

test('a lapsed subscription blocks an open app, across an offline restart, until Retry', async ({
  page,
  clinic,
  server,
}) => {
  const blocked = page.getByRole('heading', { name: 'Access blocked' });
  await signIn(page, clinic.admin);
  await setSubscription(server, clinic, 'inactive');
  await expect(blocked).toBeVisible();

  await cutApi(page);
  await page.reload();
  await expect(blocked).toBeVisible();

  await setSubscription(server, clinic, 'active');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'Funnel' })).toBeVisible();
});

test('a deactivated member is told to ask for an invite', async ({ page, clinic }) => {
  const staff = await clinic.addMember();
  await signIn(page, staff);
  await clinic.admin.patch(`/members/${staff.memberId}`, {
    active: false,
    reassignTo: clinic.admin.memberId,
  });
  await expect(page.getByText('Ask your admin for an invite')).toBeVisible();
});

test('a call that gets no answer in 15 s shows a toast whose Retry finishes it', async ({
  page,
  clinic,
}) => {
  await page.goto('/app/');
  await page.route('**/auth/login', () => {}, { times: 1 });
  await submitSignInForm(page, clinic.admin);
  const toast = page.getByRole('alert').filter({ hasText: 'The server took too long to answer.' });
  await toast.getByRole('button', { name: 'Retry' }).click({ timeout: 60_000 });
  await expect(page.getByRole('heading', { name: 'Funnel' })).toBeVisible();
});

test('a browser has no push token, and says so', async ({ page, clinic }) => {
  const reported = page.waitForRequest(request => request.method() === 'PATCH');
  await signIn(page, clinic.admin);
  expect((await reported).postDataJSON()).toEqual({ pushToken: null });
});

test.describe(() => {
  test.use({ locale: 'pt-BR' });
  test("the app speaks the device's language, and tells the browser which", async ({
    page,
    clinic,
  }) => {
    await signIn(page, clinic.admin);
    await expect(page.getByRole('tab')).toContainText([
      'Funil',
      'Leads',
      'Lembretes',
      'Painel',
      'Ajustes',
    ]);
    await expect(page.locator('html')).toHaveAttribute('lang', 'pt-BR');
  });
});
