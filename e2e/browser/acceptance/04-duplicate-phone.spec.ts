import { addLead } from '../../../server/src/testing/leadCalls';
import { press } from '../../support/controls';
import { checkScreen, expect, signIn, test } from '../../support/fixtures';
import { leadsOnServer, typeNewLead } from '../../support/leads';

test('4. the same phone, typed another way, opens the duplicate sheet', async ({
  page,
  clinic,
}) => {
  await addLead(clinic.admin, { name: 'Ana Teste', phone: '+55 11 91234-5678' });
  await signIn(page, clinic.admin);

  await typeNewLead(page, 'Ana T.', '11912345678');
  await press(page, 'Save');

  const sheet = page.getByRole('dialog', { name: 'Possible duplicate' });
  await expect(sheet).toContainText('Ana Teste');
  await expect(sheet.getByRole('button', { name: 'Save anyway' })).toBeVisible();
  await checkScreen(page, 'duplicate');
  await press(sheet, 'Open existing');

  await expect(page.getByRole('heading', { name: 'Ana Teste' })).toBeVisible();
  expect(await leadsOnServer(clinic.admin)).toHaveLength(1);
});
