import type { Page } from '@playwright/test';

import { HOUR_MS, shiftDay, shiftInstant, zoneOf } from '@clinic-crm/core/time';

import { addLead, moveLead } from '../../server/src/testing/leadCalls';
import { cardIn, countOf } from '../support/board';
import { choose, field, press } from '../support/controls';
import { checkScreen, expect, signIn, test } from '../support/fixtures';
import { leadsOnServer, typeNewLead } from '../support/leads';

const entry = (page: Page, type: string) => page.getByRole('group', { name: type, exact: true });
const summary = (page: Page) => page.getByRole('group', { name: 'Stage and owner' });

test('the form names each mistake, keeps the typing, and saves every field', async ({
  page,
  clinic,
}) => {
  const { exam } = (await clinic.admin.post('/exams', { name: 'Ultrasound' })).body;
  const staff = await clinic.addMember({ role: 'staff' });
  await signIn(page, clinic.admin);

  await typeNewLead(page, ' ', '91234-5678');
  await field(page, 'Notes').fill('Prefers mornings');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([/is required/, /area code is missing/]);
  await checkScreen(page, 'lead-form-errors');
  await press(page, 'Back');
  await press(page, 'Keep editing');

  await field(page, 'Name').fill('Inês Araújo');
  await field(page, 'Phone').fill('(31) 8888-7777');
  await choose(page, 'Referral');
  await press(page, 'Exams: Choose');
  await page.getByRole('checkbox', { name: 'Ultrasound' }).click();
  await press(page.getByRole('dialog'), 'Done');
  await press(page, `Owner: ${clinic.admin.name}`);
  await choose(page, staff.name);
  await press(page, 'Save');

  await expect(cardIn(page, 'Inês Araújo')).toBeVisible();
  await expect
    .poll(() => leadsOnServer(clinic.admin))
    .toMatchObject([
      {
        phone: '+5531988887777',
        source: 'referral',
        examIds: [exam.id],
        ownerId: staff.memberId,
        notes: 'Prefers mornings',
      },
    ]);
});

test('staff save a relative anyway, and each lead shows the other', async ({ page, clinic }) => {
  const { phone } = await addLead(clinic.admin, { name: 'Ana Teste' });
  await signIn(page, await clinic.addMember({ role: 'staff' }));

  await typeNewLead(page, 'Pedro Teste', phone!);
  await expect(page.getByText('Already registered: Ana Teste')).toBeVisible();
  await press(page, 'Save');
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([
    /./,
    'Open existing',
    'Save anyway',
  ]);
  await press(page, 'Save anyway');
  await expect(countOf(page, 'New')).toHaveText('2');

  await cardIn(page, 'Pedro Teste').click();
  await page.getByRole('group', { name: 'Same phone' }).getByText('Ana Teste').click();
  await expect(page.getByRole('heading', { name: 'Ana Teste' })).toBeVisible();
  await choose(page, 'Info');
  await expect(page.getByText('Follow-up')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete' })).toHaveCount(0);
});

test('an admin merges from the duplicate sheet, and a colleague follows', async ({
  page,
  clinic,
  openDevice,
}) => {
  const kept = await addLead(clinic.admin, { name: 'Ana Teste', notes: 'First notes' });
  const colleague = await openDevice(await clinic.addMember({ role: 'staff' }), {
    path: `funnel/lead/${kept.id}`,
  });
  await choose(colleague, 'Info');
  await signIn(page, clinic.admin);

  await typeNewLead(page, 'Ana T. Silva', kept.phone!);
  await field(page, 'Notes').fill('Second notes');
  await press(page, 'Save');
  await press(page, 'Merge');
  const sheet = page.getByRole('dialog', { name: 'Merge into this lead?' });
  await expect(sheet).toContainText('They may be relatives');
  await checkScreen(page, 'merge');
  await press(sheet, 'Merge');

  await expect(page.getByRole('heading', { name: 'Ana Teste' })).toBeVisible();
  await expect(page.getByText('also has this lead open')).toBeVisible();
  await expect(colleague.getByText(/First notes\s+Second notes/)).toBeVisible();
  expect(await leadsOnServer(clinic.admin)).toMatchObject([{ id: kept.id }]);
});

test('a lead is worked from its own screen', async ({ page, context, clinic }) => {
  const lead = await addLead(clinic.admin, { name: 'Ana Teste', phone: '11912345678' });
  await context.route('https://wa.me/**', route => route.fulfill({ body: '' }));
  await signIn(page, clinic.admin, `funnel/lead/${lead.id}`);

  await test.step('log an interaction', async () => {
    await press(page, 'Log interaction');
    await choose(page, 'Note');
    await press(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText('This field is required.');
    await field(page, 'What happened').fill('Asked for a quote');
    await checkScreen(page, 'log-interaction');
    await press(page, 'Close');
    await press(page, 'Keep editing');
    await press(page, 'Save');
    await expect(entry(page, 'Note')).toContainText('Asked for a quote');
  });

  await test.step('open the chat and log it in one tap', async () => {
    const opened = context.waitForEvent('page');
    await press(page, 'WhatsApp');
    const chat = await opened;
    await expect(chat).toHaveURL('https://wa.me/5511912345678');
    await chat.close();
    await press(page, 'Log it');
    await expect(entry(page, 'WhatsApp')).toBeVisible();
  });

  await test.step('schedule, reschedule and undo', async () => {
    await press(page, 'Change stage');
    await choose(page, 'Scheduled');
    await press(page, 'Schedule');
    await press(page, 'Reschedule');
    await page.getByLabel('Appointment: Time').fill('16:30');
    await press(page, 'Save');
    await expect(summary(page)).toContainText('16:30');
    await checkScreen(page, 'lead-history');
    await press(page, 'Undo last move');
    await expect(summary(page).getByRole('heading')).toHaveText('New');
    await expect(entry(page, 'Stage change')).toHaveText([
      /Move undone/,
      /Rescheduled/,
      /New → Scheduled/,
    ]);
  });

  await test.step('add a reminder and edit', async () => {
    await press(page, 'Add reminder');
    await page.getByLabel('Due: Time').fill('07:45');
    await press(page, 'Save');
    await press(page, 'Edit');
    await field(page, 'Name').fill('Ana Teste Silva');
    await press(page, 'Save');
    await expect(page.getByRole('heading', { name: 'Ana Teste Silva' })).toBeVisible();
    await choose(page, 'Info');
    await expect(page.getByText(`07:45 · ${clinic.admin.name}`).first()).toBeVisible();
    await checkScreen(page, 'lead-info');
  });

  await test.step('delete', async () => {
    await press(page, 'Delete');
    await press(page.getByRole('dialog'), 'Delete');
    await expect(page.getByText('No leads yet')).toBeVisible();
    await expect.poll(() => leadsOnServer(clinic.admin)).toEqual([]);
  });
});

test('a new request from a finished lead is a lead of its own', async ({ page, clinic }) => {
  const done = await moveLead(
    clinic.admin,
    await addLead(clinic.admin, { name: 'Ana Teste' }),
    'done'
  );
  await signIn(page, clinic.admin, `funnel/lead/${done.id}`);

  await press(page, 'New request');
  await expect(field(page, 'Name')).toHaveValue('Ana Teste');
  await press(page, 'Save');

  await expect(summary(page).getByRole('heading')).toHaveText('New');
  await expect(page.getByRole('group', { name: 'Same phone' })).toContainText('Done');
  await expect.poll(() => leadsOnServer(clinic.admin)).toHaveLength(2);
});

test('an open form closes when its patient is erased', async ({ page, clinic }) => {
  const lead = await addLead(clinic.admin, { name: 'Ana Teste' });
  await signIn(page, await clinic.addMember({ role: 'staff' }), `funnel/lead/${lead.id}`);
  await press(page, 'Edit');
  await field(page, 'Notes').fill('Half a sentence');

  await clinic.admin.post(`/leads/${lead.id}/erase`, {});

  await expect(page.getByText('This lead is no longer here')).toBeVisible();
  await expect(page.getByText('Ana Teste')).toHaveCount(0);
});

test('the list searches, filters and sorts', async ({ page, clinic }) => {
  const first = await addLead(clinic.admin, { name: 'João Gonçalves', phone: '21998765432' });
  await moveLead(clinic.admin, await addLead(clinic.admin, { name: 'Márcia Lima' }), 'done');
  await clinic.admin.post(`/leads/${first.id}/interactions`, { type: 'call' });
  await signIn(page, clinic.admin);
  const rows = page.getByRole('button', { name: /\d{4}-\d{4} / });
  const search = page.getByRole('searchbox');

  await press(page, 'Search leads');
  await expect(search).toBeFocused();
  await expect(rows).toHaveText([/Márcia/, /João/]);
  await checkScreen(page, 'lead-list');
  await press(page, 'Sort by: Created');
  await choose(page, 'Last contact');
  await expect(rows).toHaveText([/João/, /Márcia/]);
  await choose(page, 'Done');
  await expect(rows).toHaveText([/Márcia/]);
  await search.fill('GONCALVES');
  await press(page, 'Clear filters');
  await search.fill('(21) 99876');
  await expect(rows).toHaveText([/João/]);
  await rows.click();
  await expect(page.getByRole('heading', { name: 'João Gonçalves' })).toBeVisible();
});

test('a reminder for Today starts at the next hour once the morning has gone', async ({
  page,
  server,
  clinic,
}) => {
  const zone = zoneOf('America/Sao_Paulo');
  const today = shiftDay(zone.dayOf(Date.now()), 1);
  server.clock.set(shiftInstant(zone.startOf(today), 14.25 * HOUR_MS));
  const lead = await addLead(clinic.admin);
  await signIn(page, clinic.admin, `leads/lead/${lead.id}`);
  await press(page, 'Add reminder');
  await press(page, 'Today');
  await expect(page.getByLabel('Due: Time')).toHaveValue('15:00');
  await expect(page.getByLabel('Due: Date')).toHaveValue(today);
});

test('a wide screen shows every stage’s chip to a mouse', async ({ clinic, openDevice }) => {
  const desk = { viewport: { width: 1280, height: 800 }, hasTouch: false, locale: 'pt-BR' };
  const page = await openDevice(clinic.admin, { path: 'leads', ...desk });
  await expect(page.getByRole('radio', { name: 'Perdido' })).toBeInViewport({ ratio: 0.99 });
});

test('a new lead is confirmed by a toast that lets presses through', async ({ page, clinic }) => {
  await signIn(page, clinic.admin);
  await typeNewLead(page, 'Ana Teste', '11912345678');
  await press(page, 'Save');
  await expect(page.getByText('Lead added')).toHaveCSS('pointer-events', 'none');
});
