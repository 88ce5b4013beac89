import { addLead } from '../../../server/src/testing/leadCalls';
import { expect, signIn, test } from '../../support/fixtures';
import { logNote, pendingMarks } from '../../support/sync';

test('9. an interaction added offline shows as pending, then syncs', async ({
  page,
  context,
  clinic,
  openDevice,
}) => {
  const lead = await addLead(clinic.admin, { name: 'Ana Teste' });
  const path = `funnel/lead/${lead.id}`;
  const other = await openDevice(await clinic.addMember(), { path });
  await signIn(page, clinic.admin, path);
  const history = async () => (await clinic.admin.get('/interactions')).body.interactions;

  await context.setOffline(true);
  await logNote(page, 'Called from the lift');
  const entry = page.getByRole('group').filter({ hasText: 'Called from the lift' });
  await expect(pendingMarks(entry)).toBeVisible();
  expect(await history()).toEqual([]);

  await context.setOffline(false);
  await expect(other.getByText('Called from the lift')).toBeVisible();
  await expect(pendingMarks(page)).toHaveCount(0);
  await expect(entry).toBeVisible();
  expect(await history()).toMatchObject([{ text: 'Called from the lift' }]);
});
