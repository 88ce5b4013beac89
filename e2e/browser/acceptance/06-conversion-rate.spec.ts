import { addLead } from '../../../server/src/testing/leadCalls';
import { cardOf } from '../../support/dashboard';
import { expect, openTab, signIn, test } from '../../support/fixtures';

test('6. ten leads, three done and one in after-care, show 40.0%', async ({ page, clinic }) => {
  const stages = ['done', 'done', 'done', 'aftercare'];
  for (let index = 0; index < 10; index++) {
    const { id, version } = await addLead(clinic.admin, { name: `Patient ${index}` });
    if (stages[index]) await clinic.admin.patch(`/leads/${id}`, { version, stage: stages[index] });
  }

  await signIn(page, clinic.admin);
  await openTab(page, 'Dashboard');
  await page.getByRole('radio', { name: '30 days' }).click();

  await expect(cardOf(page, 'Conversion rate')).toContainText('40.0%');
  await expect(cardOf(page, 'Conversion rate')).toContainText('4 of 10 leads');
});
