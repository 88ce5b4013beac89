import { readFile } from 'node:fs/promises';

import { button, heading, row } from '../support/controls';
import { checkScreen, expect, signIn, test } from '../support/fixtures';

async function exportedData(page) {
  const download = page.waitForEvent('download');
  await button(page, 'Export personal data').click();
  return readFile(await (await download).path(), 'utf8');
}

test('Privacy exports one person’s data, then erases it', async ({ page, clinic }) => {
  const person = { name: 'Inês Araújo', phone: '31988887777', notes: 'Prefers mornings' };
  await clinic.admin.post('/leads', person);
  await clinic.admin.post('/leads', { name: 'Ana Teste', phone: '11912345678' });
  await signIn(page, clinic.admin, 'settings/privacy');
  await page.getByLabel('Search by name or phone').fill('ines');
  await expect(row(page, /Ana Teste/)).toBeHidden();
  await row(page, /Inês Araújo/).click();

  expect(await exportedData(page)).toContain(person.notes);
  await checkScreen(page, 'personal-data');

  await button(page, 'Erase personal data').click();
  await button(page, 'Erase').click();
  await expect(page.getByText('Try part of the name or phone.')).toBeVisible();
  const { leads } = (await clinic.admin.get('/leads')).body;
  expect(leads.map(({ name }) => name)).toEqual(['Ana Teste']);
});

test('Privacy finds a deleted lead, exports it and erases it', async ({ page, clinic }) => {
  const person = { name: 'Inês Araújo', phone: '31988887777', notes: 'Prefers mornings' };
  const { id } = (await clinic.admin.post('/leads', person)).body.lead;
  await clinic.admin.delete(`/leads/${id}`);
  await signIn(page, clinic.admin, 'settings/privacy');

  await page.context().setOffline(true);
  await page.getByLabel('Search by name or phone').fill('ines');
  await expect(page.getByText('Deleted leads were not searched.')).toBeVisible();
  await page.context().setOffline(false);
  await page.getByLabel('Search by name or phone').fill('98888');
  await row(page, /Inês Araújo.*Deleted/).click();

  expect(await exportedData(page)).toContain(person.notes);
  await checkScreen(page, 'deleted-person');

  await button(page, 'Erase personal data').click();
  await button(page, 'Erase').click();
  await expect(page.getByText('Try part of the name or phone.')).toBeVisible();
  await expect(page.getByText('Inês')).toHaveCount(0);
  expect((await clinic.admin.get(`/leads/${id}/personal-data`)).status).toBe(404);
});

test('a slow erasure neither says that nobody was found nor closes another screen', async ({
  page,
  clinic,
}) => {
  await clinic.admin.post('/leads', { name: 'Inês Araújo', phone: '31988887777' });
  await signIn(page, clinic.admin, 'settings/privacy');
  await row(page, /Inês Araújo/).click();
  const request = new Promise(resolve => void page.route('**/erase', resolve));
  await button(page, 'Erase personal data').click();
  await button(page, 'Erase').click();
  const held = await request;
  const askedAgain = page.waitForResponse('**/person');
  const response = await held.fetch();
  await askedAgain;
  await checkScreen(page, 'erasing');
  await expect(heading(page, 'Nobody found')).toBeHidden();

  await button(page, 'Back').click();
  await held.fulfill({ response });
  await expect(page.getByText('Personal data erased')).toBeVisible();
  await checkScreen(page, 'erased');
  await expect(page).toHaveURL(/settings\/privacy$/);
});
