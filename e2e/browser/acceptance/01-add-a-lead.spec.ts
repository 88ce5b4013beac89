import { cardIn, columnOf, countOf } from '../../support/board';
import { press } from '../../support/controls';
import { checkScreen, expect, signIn, test } from '../../support/fixtures';
import { leadsOnServer, typeNewLead } from '../../support/leads';

test('1. a first lead appears in New with count 1', async ({ page, clinic }) => {
  await signIn(page, clinic.admin);
  await expect(page.getByText('No leads yet — add one or import a spreadsheet')).toBeVisible();
  await checkScreen(page, 'funnel-empty');

  await typeNewLead(page, 'Ana Teste', '11 91234-5678');
  await press(page, 'Save');

  await expect(cardIn(columnOf(page, 'New'), 'Ana Teste')).toContainText('(11) 91234-5678');
  await expect(countOf(page, 'New')).toHaveText('1');
  await expect
    .poll(() => leadsOnServer(clinic.admin))
    .toMatchObject([{ name: 'Ana Teste', phone: '+5511912345678', stage: 'new' }]);
});
