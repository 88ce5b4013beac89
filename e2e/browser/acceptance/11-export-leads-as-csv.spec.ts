import { DAY_MS, toInstant } from '@clinic-crm/core/time';

import { addLead } from '../../../server/src/testing/leadCalls';
import { button, choose } from '../../support/controls';
import { exportFile } from '../../support/exports';
import { expect, openTab, signIn, test } from '../../support/fixtures';

test('11. a period with two leads exports as a header and two rows', async ({ page, clinic }) => {
  await addLead(clinic.admin, { name: 'Too Early', at: toInstant(Date.now() - 40 * DAY_MS) });
  await addLead(clinic.admin, { name: 'Ana Teste', phone: '11912345678' });
  await addLead(clinic.admin, { name: 'Maria Conceição' });

  await signIn(page, clinic.admin);
  await openTab(page, 'Settings');
  await button(page, 'Export').click();
  await choose(page, 'Leads');
  await choose(page, 'CSV');
  await choose(page, '30 days');
  await expect(page.getByText('2 rows · whole clinic · contains patient data')).toBeVisible();
  const { name, lines } = await exportFile(page);

  expect(name).toMatch(/^leads_\d{4}-\d\d-\d\d_\d{4}-\d\d-\d\d\.csv$/);
  expect(lines).toEqual([
    expect.stringMatching(/^Name,Phone,Source,/),
    expect.stringMatching(/^Ana Teste,\(11\) 91234-5678,/),
    expect.stringMatching(/^Maria Conceição,/),
  ]);
});
