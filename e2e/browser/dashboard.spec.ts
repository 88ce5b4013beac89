import { randomUUID } from 'node:crypto';

import { importLead } from '@clinic-crm/core/leads';

import { EXAMS, TEAM } from '../../bench/generator/vocabulary';
import { saveOutcomes } from '../../server/src/leads/leadStore';
import { addLead } from '../../server/src/testing/leadCalls';
import { addHistory, cardOf, panelOf } from '../support/dashboard';
import { checkScreen, expect, openTab, signIn, test } from '../support/fixtures';

/** The server's clock, which the app follows, so that generated figures are the same on any day. */
const NOW = '2027-01-06T18:00:00.000Z';

const button = (scope, name) => scope.getByRole('button', { name }).first();
const goBack = page => page.getByRole('button', { name: 'Back', exact: true }).click();

async function busyClinic({ server, clinic }, { members = TEAM.slice(1, 4), exams = EXAMS } = {}) {
  server.clock.set(NOW);
  for (const name of members) await clinic.addMember({ name });
  await clinic.store.write(tx =>
    tx.insert(
      'exams',
      exams.map(name => ({ id: randomUUID(), name, archived: 0 }))
    )
  );
  await addHistory(clinic.store, 700, 100, Date.parse(NOW));
}

test('an empty clinic shows a dash and says that there is no data', async ({ page, clinic }) => {
  await signIn(page, clinic.admin, 'dashboard');
  await expect(page.getByText('No data in this period')).toBeVisible();
  await expect(cardOf(page, 'Conversion rate')).toContainText('—');
  await checkScreen(page, 'dashboard-empty');
});

test('every kind of figure opens as many leads as it says', async ({ page, server, clinic }) => {
  await busyClinic({ server, clinic });
  await signIn(page, clinic.admin, 'dashboard');
  await expect(panelOf(page, 'Team')).toBeAttached();
  await checkScreen(page, 'dashboard');

  const counted = /: \d+/;
  const figures = [
    cardOf(page, 'New leads'),
    cardOf(page, 'Done in this period'),
    cardOf(page, 'Lost'),
    ...['Waiting for reply', 'Stalled', 'Past appointments'].map(name => cardOf(page, name)),
    button(panelOf(page, 'Where leads drop out'), /^Scheduled: /),
    button(panelOf(page, 'Team'), /, Done: /),
    ...[
      'Leads per day',
      'Stage counts',
      'Leads by source',
      'Leads by exam',
      'Loss reasons',
      'When leads arrive',
    ].map(name => button(panelOf(page, name), /: \d+ leads?/)),
  ];
  for (const figure of figures) {
    const count = counted.exec(await figure.getAttribute('aria-label'))[0].slice(2);
    await figure.click();
    await expect(page.getByText(new RegExp(`^${count} leads? · (As of|8 Dec)`))).toBeVisible();
    await goBack(page);
  }

  await button(panelOf(page, 'Where leads drop out'), /^In negotiation: /).click();
  const lost = page.getByRole('radio', { name: /^Lost · / });
  const count = (await lost.textContent()).split(' · ')[1];
  await lost.click();
  await expect(page.getByText(`${count} leads · 8 Dec 2026 – 6 Jan 2027`)).toBeVisible();
  await checkScreen(page, 'dashboard-drill-down');

  await page.reload();
  await expect(page.getByRole('heading', { name: 'In negotiation · Lost' })).toBeVisible();
  await button(page, /\(\d\d\) \d{5}-\d{4}/).click();
  await expect(page).toHaveURL(/\/dashboard\/lead\//);
});

test('periods, a tap on a bar, sorting and the definitions', async ({ page, server, clinic }) => {
  await busyClinic({ server, clinic });
  await signIn(page, clinic.admin, 'dashboard');

  const trend = panelOf(page, 'Leads per day');
  await trend.getByRole('img').tap({ position: { x: 2, y: 50 } });
  await expect(button(trend, /^8 Dec 2026/)).toBeVisible();
  await button(trend, /^Later/).click();
  await expect(button(trend, /^9 Dec 2026/)).toBeVisible();

  const team = panelOf(page, 'Team');
  const rates = async () =>
    (await team.getByRole('button', { name: /, Conversion: / }).allTextContents()).map(parseFloat);
  await button(team, 'Sort by Conversion').click();
  const bestFirst = await rates();
  expect(bestFirst).toEqual(bestFirst.toSorted((one, other) => other - one));
  await button(team, 'Sort by Conversion').click();
  expect(await rates()).toEqual(bestFirst.toReversed());

  await page.getByRole('radio', { name: '90 days' }).click();
  await expect(panelOf(page, 'Leads per week')).toBeAttached();

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('From', { exact: true }).fill('2027-01-07');
  await button(page, 'Apply').click();
  await expect(page.getByText('The last day cannot come before the first.')).toBeVisible();
  await checkScreen(page, 'dashboard-custom-period');
  await button(page, 'Last month').click();
  await expect(button(page, '1 Dec – 31 Dec 2026')).toBeVisible();

  await button(page, 'How this is counted: Conversion rate').click();
  await expect(page.getByRole('dialog')).toContainText('1 Nov – 30 Nov 2026');
  await checkScreen(page, 'dashboard-how-counted');
});

test('staff open on themselves, and imported leads can be left out', async ({ page, clinic }) => {
  const staff = await clinic.addMember({ name: 'Rafael Souza' });
  await addLead(clinic.admin);
  const own = await addLead(staff);
  const row = { ...own, id: randomUUID(), phone: '+5521998765432', stage: 'done' };
  await clinic.store.write(async tx => {
    const context = { ...(await tx.directory()), memberId: staff.memberId, at: tx.now };
    await saveOutcomes(tx, [importLead(row, context)]);
  });

  await signIn(page, staff, 'dashboard');
  const conversion = cardOf(page, 'Conversion rate');
  await expect(conversion).toContainText('1 of 2 leads');
  await expect(button(page, 'Includes 1 imported lead')).toBeVisible();
  await checkScreen(page, 'dashboard-imported');

  await button(page, 'Leave out').click();
  await expect(conversion).toContainText('0 of 1 lead');
  await button(page, 'Member: Rafael Souza').click();
  await page.getByRole('radio', { name: 'Whole clinic' }).click();
  await expect(conversion).toContainText('0 of 2 leads');
});

test('a colleague’s changes show without a refresh', async ({ page, clinic }) => {
  const [first, second] = [await addLead(clinic.admin), await addLead(clinic.admin)];
  await signIn(page, clinic.admin, 'dashboard');
  const conversion = cardOf(page, 'Conversion rate');
  await expect(conversion).toContainText('0.0%');

  await clinic.admin.patch(`/leads/${first.id}`, { version: 1, stage: 'done' });
  await expect(conversion).toContainText('50.0%');
  await openTab(page, 'Leads');
  await clinic.admin.post(`/leads/${second.id}/erase`);
  await openTab(page, 'Dashboard');
  await expect(conversion).toContainText('100.0%');
});

test('a link that was tampered with says so', async ({ page, clinic }) => {
  for (const query of ['', '?from=2027-01-01&to=2027-01-06&segment=everyone']) {
    await signIn(page, clinic.admin, `dashboard/figure${query}`);
    await button(page, 'Open the dashboard').click();
    await expect(page.getByText('No data in this period')).toBeVisible();
  }
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('it opens from a cold start, with pending edits counted', async ({
    page,
    context,
    clinic,
  }) => {
    await addLead(clinic.admin, { name: 'Bruno Lima' });
    await signIn(page, clinic.admin, 'dashboard');
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await context.setOffline(true);

    await cardOf(page, 'New leads').click();
    await button(page, /^Bruno Lima/).click();
    await button(page, 'Change stage').click();
    await page.getByRole('dialog').getByText('Done', { exact: true }).click();
    await expect(page.getByText('New → Done')).toBeVisible();

    await page.goto('/app/dashboard');
    await expect(page.getByText('Offline · 1 pending')).toBeVisible();
    await expect(cardOf(page, 'Conversion rate')).toContainText('100.0%');
  });
});

test('devices in other zones show the same figures', async ({ server, clinic, openDevice }) => {
  await busyClinic({ server, clinic });
  const shown = [];
  for (const timezoneId of ['America/Manaus', 'Europe/Lisbon', 'UTC']) {
    const page = await openDevice(clinic.admin, { timezoneId, path: 'dashboard' });
    const panels = [panelOf(page, 'Leads per day'), panelOf(page, 'When leads arrive')];
    const parts = [cardOf(page, 'Conversion rate'), ...panels];
    shown.push(await Promise.all(parts.map(part => part.ariaSnapshot())));
  }
  expect(shown).toEqual([shown[0], shown[0], shown[0]]);
});

const LARGE_CLINIC = {
  members: Array.from({ length: 39 }, (_, index) => `Maria da Conceição Albuquerque ${index + 1}`),
  exams: Array.from(
    { length: 200 },
    (_, index) => `Ressonância magnética da coluna lombossacra com contraste ${index + 1}`
  ),
};

for (const [name, options, size] of [
  ['narrow', { viewport: { width: 320, height: 640 }, locale: 'pt-BR' }, LARGE_CLINIC],
  ['wide', { viewport: { width: 1280, height: 900 }, colorScheme: 'dark' }, undefined],
]) {
  test.describe(name, () => {
    test.use(options);

    test('nothing spills out of its panel', async ({ page, server, clinic }) => {
      await busyClinic({ server, clinic }, size);
      await signIn(page, clinic.admin, 'dashboard');
      await expect(page.getByRole('img', { name: /^Leads p/ })).toBeAttached();
      await checkScreen(page, `dashboard-${name}`);

      const showAll = page.getByRole('button', { name: /^(Show all|Mostrar todos)/ });
      while ((await showAll.count()) > 0) await showAll.first().click();
      const spilling = await page
        .getByRole('group')
        .evaluateAll(panels =>
          panels
            .filter(panel => panel.scrollWidth > panel.clientWidth)
            .map(panel => panel.ariaLabel)
        );
      expect(spilling).toEqual([]);
    });
  });
}
