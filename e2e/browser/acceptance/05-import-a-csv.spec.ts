import { press } from '../../support/controls';
import { checkScreen, expect, signIn, test } from '../../support/fixtures';
import { chooseFile } from '../../support/imports';
import { leadsOnServer } from '../../support/leads';

test('5. a three-row CSV gives 1 created, 1 skipped and 1 failed (row 3)', async ({
  page,
  clinic,
}) => {
  await clinic.admin.post('/leads', { name: 'Ana Teste', phone: '+55 11 91234-5678' });
  await signIn(page, clinic.admin, 'settings/import');

  await chooseFile(page, 'Name,Phone\nBia Reis,21998760001\nAna T.,11912345678\nCaio Lima,\n');
  await press(page, 'Preview');
  await press(page, 'Import 1 lead');

  await expect(page.getByText('1 created, 1 skipped, 1 failed')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Row 3 ·' })).toContainText('The phone is missing.');
  await expect(page.getByRole('group', { name: 'Row 2 ·' })).toContainText('Already a lead');
  await checkScreen(page, 'import-summary');
  expect(await leadsOnServer(clinic.admin)).toHaveLength(2);
});
