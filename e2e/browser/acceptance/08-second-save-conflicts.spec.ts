import { addLead } from '../../../server/src/testing/leadCalls';
import { choose, press } from '../../support/controls';
import { checkScreen, expect, signIn, test } from '../../support/fixtures';
import { leadsOnServer } from '../../support/leads';
import { typeNotes } from '../../support/sync';

test('8. when two members edit one lead, the second save shows "Updated by another member"', async ({
  page,
  clinic,
  openDevice,
}) => {
  const lead = await addLead(clinic.admin, { name: 'Ana Teste' });
  const path = `funnel/lead/${lead.id}`;
  const other = await openDevice(await clinic.addMember({ name: 'Rafael Souza' }), { path });
  await signIn(page, clinic.admin, path);
  await typeNotes(page, 'Prefers mornings');
  await choose(page, 'Referral');
  await typeNotes(other, 'Asked for a quote');

  await press(other, 'Save');
  await expect.poll(() => leadsOnServer(clinic.admin)).toMatchObject([{ version: 2 }]);
  await press(page, 'Save');

  const sheet = page.getByRole('dialog', { name: 'Updated by another member' });
  await expect(sheet).toContainText('Rafael Souza changed Ana Teste');
  await expect(sheet.getByRole('radio')).toContainText([
    /Prefers mornings.*Yours/,
    /Asked for a quote.*Rafael’s/,
    'Keep both',
  ]);
  await expect(sheet.getByRole('radio', { name: 'Keep both' })).toBeChecked();
  await expect(sheet.getByRole('checkbox', { name: 'Referral' })).toBeChecked();
  await checkScreen(page, 'conflict');

  await press(sheet, 'Apply');
  await expect
    .poll(() => leadsOnServer(clinic.admin))
    .toMatchObject([{ notes: 'Asked for a quote\n\nPrefers mornings', source: 'referral' }]);
});
