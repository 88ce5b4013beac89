import { linkWhatsApp } from '../../server/src/whatsapp/__tests__/support';
import { postSigned, textDelivery } from '../../server/src/whatsapp/testDelivery';
import { press } from '../support/controls';
import { checkScreen, expect, signIn, test } from '../support/fixtures';
import { chooseFile } from '../support/imports';
import { leadsOnServer } from '../support/leads';

const OLD_BASE = [
  'Quem;Celular;Origem',
  'João Gonçalves;(11) 91234-0001;Feira de saúde',
  'Inês Lima;5,51191E+12;Google',
  'Joao Goncalves;11912340001;Google',
  'Márcia Simões;21998760001;Indicação',
].join('\r\n');

test('an old base is matched by hand, and lands in the chosen stage and day', async ({
  page,
  clinic,
}) => {
  await signIn(page, clinic.admin, 'settings/import');
  await chooseFile(page, OLD_BASE);
  await expect(page.getByRole('button', { name: 'Preview' })).toBeDisabled();
  await press(page, 'Quem: Do not import');
  await page.getByRole('radio', { name: 'Name' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await checkScreen(page, 'import-columns');

  await press(page, 'Preview');
  await expect(page.getByText('Kept in the notes: Origem: Feira de saúde')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Row 2 ·' })).toContainText('scientific notation');
  await expect(page.getByRole('group', { name: 'Row 3 ·' })).toContainText('Repeats line 2');
  await press(page, 'Stage for rows without one: New');
  await page.getByRole('radio', { name: 'Done' }).click();
  await page.getByLabel('Created date for rows without one').fill('2024-03-01');
  await expect(page.getByText('(21) 99876-0001 · Done · 1 Mar 2024')).toBeVisible();
  await checkScreen(page, 'import-preview');

  await press(page, 'Import 2 leads');
  await expect(page.getByText('2 created, 1 skipped, 1 failed')).toBeVisible();
  const old = { stage: 'done', createdAt: '2024-03-01T03:00:00.000Z' };
  expect(await leadsOnServer(clinic.admin)).toMatchObject([old, old]);

  await press(page, 'Back');
  await expect(page.getByRole('button', { name: '2 created, 1 skipped' })).toBeVisible();
  await checkScreen(page, 'import-start');
});

test('an import whose answer was lost shows its true result on retry', async ({ page, clinic }) => {
  await signIn(page, clinic.admin, 'settings/import');
  await chooseFile(page, 'Name,Phone\nAna,11912345678');
  await press(page, 'Preview');
  // The browser drops the answer once the server has sent it.
  const network = await page.context().newCDPSession(page);
  await network.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/import', requestStage: 'Response' }],
  });
  network.once('Fetch.requestPaused', ({ requestId }) =>
    network.send('Fetch.failRequest', { requestId, errorReason: 'Failed' })
  );
  await press(page, 'Import 1 lead');
  await expect(page.getByRole('alert')).toBeVisible();

  await network.send('Fetch.disable');
  await press(page, 'Import 1 lead');
  await expect(page.getByText('1 created, 0 skipped, 0 failed')).toBeVisible();
});

test('an .xls file is told how to be saved', async ({ page, clinic }) => {
  await signIn(page, clinic.admin, 'settings/import');
  await chooseFile(page, Buffer.from('d0cf11e0a1b11ae1', 'hex'));
  await expect(page.getByRole('alert')).toContainText('Save As');
  await press(page, 'Choose another file');
  await expect(page.getByRole('button', { name: 'Choose a file' })).toBeVisible();
});

test('Integrations goes from not linked, through waiting, to the last message', async ({
  page,
  clinic,
}) => {
  await signIn(page, clinic.admin, 'settings/integrations');
  await expect(page.getByText('Not linked')).toBeVisible();
  await page.getByLabel('WhatsApp number').fill('3333-4444');
  await page.getByLabel('App secret').fill('a-secret');
  await press(page, 'Link number');
  await expect(page.getByText('The area code is missing')).toBeVisible();
  await checkScreen(page, 'integrations-form');

  await page.getByLabel('WhatsApp number').fill('11 3333-4444');
  await press(page, 'Link number');
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();
  const address = await page.getByText('/webhooks/whatsapp/').innerText();
  await postSigned(address, 'a-secret', textDelivery([{ from: '5511912345678', text: 'Oi' }]));
  await expect(page.getByText('last message received')).toBeVisible();
  await checkScreen(page, 'integrations-linked');

  await press(page, 'Unlink number');
  await page.getByRole('dialog').getByRole('button', { name: 'Unlink number' }).click();
  await expect(page.getByText('Not linked')).toBeVisible();
});

test.describe('on a small, dark phone in Portuguese', () => {
  test.use({ colorScheme: 'dark', locale: 'pt-BR', viewport: { width: 320, height: 640 } });

  test('both screens fit', async ({ page, clinic, server }) => {
    await linkWhatsApp(server, clinic);
    await signIn(page, clinic.admin, 'settings/import');
    await chooseFile(page, OLD_BASE.replace('Quem', 'Nome'), 'Escolher arquivo');
    await press(page, 'Pré-visualizar');
    await checkScreen(page, 'import-preview-small');
    await press(page, 'Importar 2 leads');
    await expect(page.getByText('notação científica')).toBeVisible();
    await expect(page.getByText('Importação concluída')).toBeVisible();
    await checkScreen(page, 'import-summary-small');

    await page.goto('/app/settings/integrations');
    await expect(page.getByRole('button', { name: 'Copiar URL de callback' })).toBeVisible();
    await checkScreen(page, 'integrations-small');
    await page.getByRole('button', { name: 'Copiar URL de callback' }).scrollIntoViewIfNeeded();
    await expect(page.getByRole('button', { name: 'Copiar URL de callback' })).toBeInViewport({
      ratio: 1,
    });
  });
});
