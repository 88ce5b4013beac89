import { LIMITS } from '@clinic-crm/core/model';

import { addLead } from '../../server/src/testing/leadCalls';
import { cardIn, dragToTray } from '../support/board';
import { choose, field, press } from '../support/controls';
import { checkScreen, expect, signIn, test } from '../support/fixtures';
import { leadsOnServer, typeNewLead } from '../support/leads';
import { logNote, statusLine, typeNotes } from '../support/sync';

async function enterAnaOffline(page, clinic) {
  await signIn(page, clinic.admin);
  await page.context().setOffline(true);
  await typeNewLead(page, 'Ana T', '11 91234-5678');
  await field(page, 'Notes').fill('Afraid of the scanner');
  await press(page, 'Save');
  await cardIn(page, 'Ana T').click();
  await logNote(page, 'Will ring back');
}

test('the same patient entered offline joins the existing lead, notes and history too', async ({
  page,
  context,
  clinic,
}) => {
  await enterAnaOffline(page, clinic);
  await addLead(clinic.admin, { name: 'Ana Teste', phone: '+5511912345678' });

  await context.setOffline(false);
  await expect(page.getByRole('dialog')).toContainText('moves what you logged for Ana T');
  await press(page, 'Open existing');
  const sheet = page.getByRole('dialog', { name: 'Add this to the existing lead?' });
  await expect(sheet.getByRole('checkbox', { name: 'Afraid of the scanner' })).toBeChecked();
  await checkScreen(page, 'review-duplicate');
  await press(sheet, 'Apply');

  await expect(page.getByRole('heading', { name: 'Ana Teste' })).toBeVisible();
  await expect(page.getByText('Will ring back')).toBeVisible();
  await expect
    .poll(() => leadsOnServer(clinic.admin))
    .toMatchObject([{ name: 'Ana Teste', notes: 'Afraid of the scanner' }]);
});

test('an admin merges a patient entered offline, with all that was added since', async ({
  page,
  context,
  clinic,
}) => {
  await enterAnaOffline(page, clinic);
  await addLead(clinic.admin, { name: 'Ana Teste', phone: '+5511912345678', notes: 'Fasting' });

  await context.setOffline(false);
  await press(page.getByRole('dialog'), 'Merge');
  await press(page.getByRole('dialog', { name: /^Merge/ }), 'Merge');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'Ana Teste' })).toBeVisible();
  await expect(page.getByText('Will ring back').filter({ visible: true })).toBeVisible();
  expect(await leadsOnServer(clinic.admin)).toMatchObject([
    { name: 'Ana Teste', notes: 'Fasting\n\nAfraid of the scanner\n\nAna T: (11) 91234-5678' },
  ]);
});

test("a delete made offline asks before it takes a colleague's change", async ({
  page,
  context,
  clinic,
}) => {
  const lead = await addLead(clinic.admin, { name: 'Ana Teste' });
  const staff = await clinic.addMember({ name: 'Rafael Souza' });
  await signIn(page, clinic.admin, `funnel/lead/${lead.id}`);
  await context.setOffline(true);
  await choose(page, 'Info');
  await press(page, 'Delete');
  await press(page.getByRole('dialog'), 'Delete');
  await expect(statusLine(page)).toContainText('1 pending');
  await staff.patch(`/leads/${lead.id}`, { version: 1, stage: 'done' });

  await context.setOffline(false);
  await expect(page.getByRole('dialog')).toContainText('Rafael Souza changed Ana Teste');
  await checkScreen(page, 'review-delete');
  await press(page, 'Delete anyway');
  await expect.poll(() => leadsOnServer(clinic.admin)).toEqual([]);
});

test('refused work waits across a restart, and can still be saved', async ({
  page,
  context,
  clinic,
}) => {
  const ana = await addLead(clinic.admin, { name: 'Ana Teste' });
  await addLead(clinic.admin, { name: 'Bruno Lima' });
  await signIn(page, clinic.admin);
  await context.setOffline(true);
  await dragToTray(page, cardIn(page, 'Bruno Lima'), 'Lost');
  await choose(page, 'Price');
  await press(page, 'Mark as lost');
  await cardIn(page, 'Ana Teste').click();
  await logNote(page, 'Wants a Saturday');
  await clinic.admin.delete(`/leads/${ana.id}`);
  await clinic.admin.patch('/clinic', { lossReasons: ['Too expensive'] });
  await context.setOffline(false);
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goto('/app/');
  await expect(statusLine(page)).toContainText('2 need review');
  await statusLine(page).click();
  await checkScreen(page, 'sync-review');
  await press(page.getByRole('group', { name: 'Change to Bruno Lima' }), 'Review');
  await expect(page.getByRole('button', { name: 'Apply' })).toBeDisabled();
  await checkScreen(page, 'review-loss-reason');
  await page.getByRole('button', { name: /New reason/ }).click();
  await choose(page, 'Too expensive');
  await press(page, 'Apply');
  await press(page.getByRole('group', { name: 'Interaction with Ana Teste' }), 'Review');
  await expect(page.getByRole('dialog')).toContainText('Wants a Saturday');
  await checkScreen(page, 'review-deleted');
  await press(page, 'Save as new');

  await expect
    .poll(async () => (await clinic.admin.get('/interactions')).body.interactions)
    .toMatchObject([{ move: { lossReason: 'Too expensive' } }, { text: 'Wants a Saturday' }]);
});

test('two notes that are too long together can be trimmed', async ({ page, clinic }) => {
  const lead = await addLead(clinic.admin);
  await signIn(page, clinic.admin, `funnel/lead/${lead.id}`);
  await typeNotes(page, 'Prefers mornings');
  const notes = 'Long story. '.repeat(LIMITS.notes / 12).trim();
  await clinic.admin.patch(`/leads/${lead.id}`, { version: 1, notes });
  await press(page, 'Save');

  const joined = field(page.getByRole('dialog'), 'Notes');
  await expect(joined).toHaveValue(`${notes}\n\nPrefers mornings`);
  await joined.fill('Long story. Prefers mornings');
  await press(page, 'Apply');
  await expect
    .poll(() => leadsOnServer(clinic.admin))
    .toMatchObject([{ notes: 'Long story. Prefers mornings' }]);
});

test('a note typed while its lead is deleted can become a new lead', async ({ page, clinic }) => {
  const lead = await addLead(clinic.admin, { name: 'Ana Teste' });
  await signIn(page, clinic.admin, `funnel/lead/${lead.id}`);
  await press(page, 'Log interaction');
  await field(page, 'What happened').fill('Wants a Saturday');
  await clinic.admin.delete(`/leads/${lead.id}`);
  await expect(page.getByText('Change stage')).toHaveCount(0);
  await press(page.getByRole('dialog'), 'Save');

  await press(page.getByRole('dialog', { name: 'Interaction with Ana Teste' }), 'Save as new');
  await expect
    .poll(async () => (await clinic.admin.get('/interactions')).body.interactions)
    .toMatchObject([{ text: 'Wants a Saturday' }]);
});

test.describe('in Portuguese on a small phone', () => {
  test.use({ locale: 'pt-BR', colorScheme: 'dark', viewport: { width: 320, height: 640 } });

  test('a conflict can be put off, and discarded from the Sync screen', async ({
    page,
    clinic,
  }) => {
    const lead = await addLead(clinic.admin, { name: 'Maria Aparecida dos Santos' });
    const staff = await clinic.addMember({ name: 'Rafael Souza' });
    await signIn(page, clinic.admin, `funnel/lead/${lead.id}`);
    await press(page, 'Editar');
    await field(page, 'Observações').fill('Prefere de manhã');
    await staff.patch(`/leads/${lead.id}`, { version: 1, notes: 'Pediu orçamento' });
    await press(page, 'Salvar');
    await expect(page.getByRole('dialog', { name: 'Atualizado por outro membro' })).toBeVisible();
    await checkScreen(page, 'conflict-small');

    await page.goto('/app/funnel/sync');
    await expect(page.getByText('1 para revisar').last()).toBeVisible();
    await checkScreen(page, 'sync-small');
    await press(page, 'Descartar');
    await press(page.getByRole('dialog'), 'Descartar');
    await expect(page.getByText('Tudo em dia').last()).toBeVisible();
    expect(await leadsOnServer(clinic.admin)).toMatchObject([{ notes: 'Pediu orçamento' }]);
  });
});
