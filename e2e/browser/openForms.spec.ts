import { addLead } from '../../server/src/testing/leadCalls';
import { cardIn } from '../support/board';
import { field, press } from '../support/controls';
import { expect, signIn, test } from '../support/fixtures';
import { leadsOnServer, typeNewLead } from '../support/leads';

const historyOnServer = async ({ admin }) => (await admin.get('/interactions')).body.interactions;

test('an exam that is archived under an open form can still be taken off it', async ({
  page,
  clinic,
}) => {
  const { exam } = (await clinic.admin.post('/exams', { name: 'MRI' })).body;
  await signIn(page, clinic.admin);
  await typeNewLead(page, 'Ana Teste', '11 91234-5678');
  await page.getByRole('button', { name: /^Exams: / }).click();
  const choice = page.getByRole('checkbox', { name: 'MRI' });
  await choice.click();

  await clinic.admin.patch(`/exams/${exam.id}`, { archived: true });
  await expect(choice).toContainText('Archived');
  await choice.click();
  await press(page.getByRole('dialog'), 'Close');
  await press(page, 'Save');
  await expect.poll(() => leadsOnServer(clinic.admin)).toMatchObject([{ examIds: [] }]);
});

test('a review waits for the note that is being typed', async ({ page, context, clinic }) => {
  await signIn(page, clinic.admin);
  await context.setOffline(true);
  await typeNewLead(page, 'Ana T', '11 91234-5678');
  await press(page, 'Save');
  await cardIn(page, 'Ana T').click();
  await press(page, 'Log interaction');
  await field(page, 'What happened').fill('Will ring');
  const existing = await addLead(clinic.admin, { phone: '+5511912345678' });

  const pulled = page.waitForResponse(/\/interactions/);
  await context.setOffline(false);
  await pulled;
  await page.keyboard.type(' back on Saturday');
  await expect(field(page, 'What happened')).toHaveValue('Will ring back on Saturday');
  await press(page.getByRole('dialog'), 'Save');
  await press(page, 'Open existing');
  await expect
    .poll(() => historyOnServer(clinic))
    .toMatchObject([{ leadId: existing.id, text: 'Will ring back on Saturday' }]);
});
