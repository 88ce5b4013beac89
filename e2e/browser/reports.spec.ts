import { DAY_MS, toInstant } from '@clinic-crm/core/time';

import { importFile } from '../../server/src/imports/__tests__/support';
import { addLead } from '../../server/src/testing/leadCalls';
import { button, choose, heading } from '../support/controls';
import { cardOf } from '../support/dashboard';
import { exportFile } from '../support/exports';
import { checkScreen, expect, openTab, signIn, test } from '../support/fixtures';
import { typeNewLead } from '../support/leads';

const FILE_REQUEST = /\/reports\?/;

async function addLeads({ admin }) {
  await addLead(admin, { name: 'Old Lead', at: toInstant(Date.now() - 400 * DAY_MS) });
  await addLead(admin, { name: 'Bruno Google', source: 'google' });
  const { id, version } = await addLead(admin, { name: 'Carla Done', source: 'instagram' });
  await admin.patch(`/leads/${id}`, { version, stage: 'done' });
}

test('remembers the columns, exports all time, and logs it', async ({ page, clinic }) => {
  await addLeads(clinic);
  await signIn(page, clinic.admin, 'settings/export');
  await expect(page.getByText('2 rows · whole clinic')).toBeVisible();
  await checkScreen(page, 'export');

  await page.getByRole('button', { name: /^Columns/ }).click();
  await page.getByRole('checkbox', { name: 'Phone' }).click();
  await checkScreen(page, 'export-columns');
  await button(page, 'Done').click();
  await page.reload();
  await expect(page.getByText('12 of 13')).toBeVisible();

  await choose(page, 'CSV');
  await choose(page, 'All time');
  await expect(page.getByText('3 rows · whole clinic')).toBeVisible();
  const { name, lines } = await exportFile(page);
  await expect(page.getByText(name)).toBeVisible();
  expect(lines[0]).toMatch(/^Name,Source,/);
  expect(lines).toHaveLength(4);

  await button(page, 'Export log').click();
  await expect(page.getByText('Leads · CSV')).toBeVisible();
  await expect(page.getByText(/^Alice Admin · /)).toBeVisible();
  await checkScreen(page, 'export-log');
});

test('opens from the dashboard on its summary, period and filters', async ({ page, clinic }) => {
  await addLeads(clinic);
  await signIn(page, clinic.admin, 'dashboard');
  await choose(page, '7 days');
  await button(page, 'Source').click();
  await choose(page, 'Instagram');
  await button(page, 'Export').click();

  await expect(page.getByRole('radio', { name: 'Summary' })).toBeChecked();
  await expect(page.getByRole('radio', { name: '7 days' })).toBeChecked();
  await expect(page.getByText('1 lead · whole clinic · Instagram')).toBeVisible();
  expect((await exportFile(page)).name).toMatch(/^summary_.*\.xlsx$/);

  await choose(page, 'CSV');
  const { lines } = await exportFile(page);
  expect(lines).toContain('Overview,Conversion rate,This period,100.0,%');
  expect(lines).toContain('Team,Alice Admin,Leads,1,leads');

  await page.getByRole('checkbox', { name: 'For outsiders' }).click();
  expect((await exportFile(page)).bytes.toString()).not.toContain('Alice');
});

test('exports a drill-down as it stands', async ({ page, clinic }) => {
  await addLeads(clinic);
  await signIn(page, clinic.admin, 'dashboard');
  await cardOf(page, 'Conversion rate').click();
  await expect(heading(page, 'Converted')).toBeVisible();
  await button(page, 'Export').click();
  await choose(page, 'CSV');
  await checkScreen(page, 'export-drill-down');

  expect((await exportFile(page)).lines.slice(1)).toEqual([expect.stringMatching(/^Carla Done,/)]);
});

test('gives staff their own summary only', async ({ page, clinic }) => {
  await addLeads(clinic);
  const staff = await clinic.addMember();
  await addLead(staff);
  await signIn(page, staff, 'dashboard');
  await button(page, 'Export').click();

  await expect(page.getByText('1 lead · Sam Staff')).toBeVisible();
  await expect(page.getByRole('radiogroup', { name: 'Report' })).toHaveCount(0);
  await expect(button(page, 'Export log')).toHaveCount(0);
  await choose(page, 'CSV');
  expect((await exportFile(page)).lines).toContain('Overview,New leads,This period,1,leads');
});

test('opens the print dialog on the report for a PDF', async ({ page, clinic }) => {
  await addLeads(clinic);
  await signIn(page, clinic.admin, 'settings/export');
  // The dialog is the browser's own, so the test listens for it in the frame that is printed.
  const printed = page.evaluate(
    () =>
      new Promise(resolve => {
        const listen = ({ target }) =>
          target.contentWindow?.addEventListener('beforeprint', () => {
            const { title, body } = target.contentDocument;
            resolve({ title, text: body.innerText, width: body.offsetWidth });
          });
        document.addEventListener('load', listen, true);
      })
  );
  await choose(page, 'PDF');
  await button(page, 'Export and share').click();

  expect(await printed).toEqual({
    title: expect.stringMatching(/^leads_/),
    text: expect.stringContaining('Carla Done'),
    width: 1123,
  });
});

test('can be cancelled, and saves nothing when the transfer fails', async ({ page, clinic }) => {
  await addLeads(clinic);
  await signIn(page, clinic.admin, 'settings/export');
  const downloads = [];
  page.on('download', download => downloads.push(download));

  await page.route(FILE_REQUEST, () => undefined);
  await button(page, 'Export and share').click();
  await expect(page.getByRole('progressbar', { name: 'Preparing the file…' })).toBeVisible();
  await checkScreen(page, 'export-running');
  const dropped = page.waitForEvent('requestfailed', request => FILE_REQUEST.test(request.url()));
  await button(page, 'Cancel').click();
  await dropped;
  await expect(page.getByRole('alert')).toHaveCount(0);

  await page.route(FILE_REQUEST, route => route.abort('connectionreset'));
  await button(page, 'Export and share').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await page.unroute(FILE_REQUEST);
  await exportFile(page);
  expect(downloads).toHaveLength(1);
});

test('a changed choice drops the export under way, and its failure', async ({ page, clinic }) => {
  await addLeads(clinic);
  await signIn(page, clinic.admin, 'settings/export');

  await page.route(FILE_REQUEST, route => route.abort('connectionreset'));
  await button(page, 'Export and share').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await choose(page, 'CSV');
  await expect(page.getByRole('alert')).toHaveCount(0);

  // Or the list of patients would arrive while the screen says "counts only".
  await page.route(FILE_REQUEST, () => undefined);
  await button(page, 'Export and share').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  const dropped = page.waitForEvent('requestfailed', request => FILE_REQUEST.test(request.url()));
  await page.getByRole('checkbox', { name: 'For outsiders' }).click();
  await dropped;

  await page.unroute(FILE_REQUEST);
  expect((await exportFile(page)).name).toMatch(/^summary_/);
});

test('says when the period is empty, or too long for a PDF', async ({ page, clinic }) => {
  await signIn(page, clinic.admin, 'settings/export');
  await expect(page.getByText(/^No data in this period/)).toBeVisible();
  await expect(button(page, 'Export and share')).toBeDisabled();

  const rows = Array.from({ length: 5000 }, (_, index) => `P${index},119${70_000_000 + index}`);
  await importFile(clinic.admin, Buffer.from(['name,phone', ...rows].join('\n')));
  await addLead(clinic.admin);
  await choose(page, 'PDF');
  await expect(page.getByText(/^A PDF holds at most 5,000 rows/)).toBeVisible();
  await expect(button(page, 'Export and share')).toBeDisabled();
  await checkScreen(page, 'export-too-long');

  await choose(page, 'XLSX');
  await expect(button(page, 'Export and share')).toBeEnabled();
});

test('offline, it says so and warns of pending edits', async ({ page, context, clinic }) => {
  await signIn(page, clinic.admin, 'funnel');
  await typeNewLead(page, 'Ana Offline', '11912345678');
  await context.setOffline(true);
  await button(page, 'Save').click();
  await openTab(page, 'Settings');
  await button(page, 'Export').click();

  await expect(page.getByText(/^Exporting needs a connection/)).toBeVisible();
  await expect(page.getByText(/^1 change on this device has not reached/)).toBeVisible();
  await expect(button(page, 'Export and share')).toBeDisabled();
  await checkScreen(page, 'export-offline');

  await context.setOffline(false);
  await expect(page.getByText('1 row · whole clinic')).toBeVisible();
  await expect(page.getByText(/has not reached/)).toHaveCount(0);
});

test.describe('in Portuguese, dark, on a small phone', () => {
  test.use({ locale: 'pt-BR', colorScheme: 'dark', viewport: { width: 320, height: 640 } });

  test('exports in that language', async ({ page, clinic }) => {
    await addLeads(clinic);
    await signIn(page, clinic.admin, 'settings/export');
    await choose(page, 'Interações');
    await choose(page, 'CSV');
    await expect(page.getByText('1 linha · toda a clínica')).toBeVisible();
    await checkScreen(page, 'export-small-dark');

    const { name, lines } = await exportFile(page, 'Exportar e compartilhar');
    expect(name).toMatch(/^interacoes_/);
    await expect(page.getByText(name)).toBeVisible();
    expect(lines).toEqual([
      'Data e hora;Lead;Telefone;Tipo;Membro;Texto',
      expect.stringContaining(';Mudança de etapa;Alice Admin;Novo → Realizado'),
    ]);
  });
});
