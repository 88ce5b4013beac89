import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { zoneOf } from '@clinic-crm/core/time';

import { invite } from '../../server/src/accounts/__tests__/support';
import { addLead } from '../../server/src/testing/leadCalls';
import { addHistory } from '../support/dashboard';
import { checkScreen, expect, signIn, test } from '../support/fixtures';

/** By route name: the link that opens each screen, and its title. */
const WORK_SCREENS = {
  Funnel: ['funnel', 'Funnel'],
  Leads: ['leads', 'Leads'],
  LeadDetail: ['leads/lead/:lead', 'Ana Teste'],
  LeadForm: ['leads/lead-form', 'New lead'],
  Reminders: ['reminders', 'Reminders'],
  Dashboard: ['dashboard', 'Dashboard'],
  DrillDown: ['dashboard/figure?segment=created&from=:day&to=:day', 'New leads'],
  Export: ['dashboard/export', 'Export'],
  ExportLog: ['dashboard/export-log', 'Export log'],
  Sync: ['funnel/sync', 'Sync'],
};

const SETTINGS_SCREENS = {
  Settings: ['settings', 'Settings'],
  Profile: ['settings/profile', 'Profile'],
  Appearance: ['settings/appearance', 'Appearance'],
  Team: ['settings/team', 'Team'],
  TeamMember: ['settings/team/:member', 'Sam Staff'],
  Invite: ['settings/new-invite', 'Invite someone'],
  Exams: ['settings/exams', 'Exam catalog'],
  LossReasons: ['settings/loss-reasons', 'Loss reasons'],
  ClinicDetails: ['settings/clinic', 'Name and time zone'],
  Integrations: ['settings/integrations', 'Integrations'],
  Import: ['settings/import', 'Import'],
  Privacy: ['settings/privacy', 'Privacy'],
  PersonalData: ['settings/privacy/:lead', 'Ana Teste'],
};

const ENTRY_SCREENS = {
  SignIn: ['', 'Sign in'],
  Setup: ['setup?code=unused', 'Set up your clinic'],
  SocialSignIn: ['social?code=unknown', 'Sign in'],
  ResetPassword: ['reset-password?code=unused', 'Reset password'],
  AcceptInvite: ['invite?code=:invite', 'Accept invite'],
};

/** These stand in place of the tabs, whatever the link. */
const GATE_TITLES = {
  AccessBlocked: 'Access blocked',
  NoMembership: 'Ask your admin for an invite',
};

const TITLE_COLOURS = { light: 'rgb(28, 22, 80)', dark: 'rgb(255, 255, 255)' };

async function checkBothThemes(page, name, title) {
  const heading = page.getByRole('heading', { name: title, exact: true, level: 1 });
  await expect(heading).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  for (const [colorScheme, colour] of Object.entries(TITLE_COLOURS)) {
    await page.emulateMedia({ colorScheme });
    await expect(heading).toHaveCSS('color', colour);
    await checkScreen(page, `${name}-${colorScheme}`);
  }
}

/** Follows each link as the browser's Forward button would, which spares a start of the app. */
async function checkEach(page, screens, ids) {
  for (const [name, [link, title]] of Object.entries(screens)) {
    await page.evaluate(
      path => {
        history.pushState(null, '', path);
        dispatchEvent(new PopStateEvent('popstate'));
      },
      `/app/${link.replace(/:(\w+)/g, (_, key) => ids[key])}`
    );
    await checkBothThemes(page, name, title);
  }
}

test('the lists here name every screen that the app registers', () => {
  const areas = new URL('../../app/src/screens/', import.meta.url);
  const registered = readdirSync(areas)
    .map(area => new URL(`${area}/routes.ts`, areas))
    .filter(file => existsSync(file))
    .flatMap(file => readFileSync(file, 'utf8').match(/\w+(?=: \{\s+screen:)/g));
  const listed = { ...WORK_SCREENS, ...SETTINGS_SCREENS, ...ENTRY_SCREENS, ...GATE_TITLES };
  expect(Object.keys(listed).sort()).toEqual(registered.sort());
});

for (const [group, screens] of Object.entries({ work: WORK_SCREENS, settings: SETTINGS_SCREENS })) {
  test(`the ${group} screens pass axe in both themes`, async ({ page, clinic }) => {
    test.slow();
    const { admin } = clinic;
    const { memberId } = await clinic.addMember();
    await admin.post('/exams', { name: 'Mammography' });
    await invite(admin);
    await addHistory(clinic.store, 8, 20, Date.now());
    const lead = await addLead(admin);
    const day = zoneOf((await clinic.store.directory()).clinic.timeZone).dayOf(lead.createdAt);
    await signIn(page, admin);
    await checkEach(page, screens, { lead: lead.id, member: memberId, day });
  });
}

test('the screens before the tabs pass axe in both themes', async ({ page, clinic, server }) => {
  const { url } = await invite(clinic.admin);
  await page.goto('/app/');
  await checkEach(page, ENTRY_SCREENS, { invite: new URL(url).searchParams.get('code') });

  const staff = await clinic.addMember();
  const turn = subscriptionStatus =>
    server.operator.patch(`/operator/clinics/${clinic.clinicId}`, { subscriptionStatus });
  await signIn(page, staff);
  await turn('inactive');
  await checkBothThemes(page, 'AccessBlocked', GATE_TITLES.AccessBlocked);

  await turn('active');
  await clinic.admin.patch(`/members/${staff.memberId}`, { active: false });
  await page.reload();
  await checkBothThemes(page, 'NoMembership', GATE_TITLES.NoMembership);
});
