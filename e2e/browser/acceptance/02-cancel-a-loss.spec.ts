import { addLead } from '../../../server/src/testing/leadCalls';
import { cardIn, columnOf, countOf, dragToTray } from '../../support/board';
import { press } from '../../support/controls';
import { checkScreen, expect, signIn, test } from '../../support/fixtures';
import { leadsOnServer } from '../../support/leads';

test('2. cancelling the loss reason leaves the lead in New', async ({ page, clinic }) => {
  await addLead(clinic.admin, { name: 'Ana Teste' });
  await signIn(page, clinic.admin);

  await dragToTray(page, cardIn(page, 'Ana Teste'), 'Lost');
  const sheet = page.getByRole('dialog', { name: 'Loss reason' });
  await expect(sheet.getByRole('button', { name: 'Mark as lost' })).toBeDisabled();
  await checkScreen(page, 'loss-reason');
  await press(sheet, 'Cancel');

  await expect(sheet).toBeHidden();
  await expect(cardIn(columnOf(page, 'New'), 'Ana Teste')).toBeVisible();
  await expect(countOf(page, 'Lost')).toHaveText('0');
  expect(await leadsOnServer(clinic.admin)).toMatchObject([{ stage: 'new', version: 1 }]);
});
