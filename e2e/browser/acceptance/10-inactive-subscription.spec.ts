import { checkScreen, expect, submitSignInForm, test } from '../../support/fixtures';

test('10. Signing in to a clinic with an inactive subscription shows Access blocked', async ({
  page,
  clinic,
  server,
}) => {
  const turn = subscriptionStatus =>
    server.operator.patch(`/operator/clinics/${clinic.clinicId}`, { subscriptionStatus });
  await turn('inactive');

  await page.goto('/app/');
  await submitSignInForm(page, clinic.admin);

  await expect(page.getByRole('heading', { name: 'Access blocked' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('The subscription is still inactive.')).toBeVisible();
  await checkScreen(page, 'access-blocked');

  await turn('active');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'Funnel' })).toBeVisible();
});
