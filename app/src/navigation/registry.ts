import type { ComponentType } from 'react';

import type { IconName } from '@/components/common';
import type { AreaRoutes, TabRoot } from '@/constants/routes';
import type { WordKey } from '@/i18n';
import { authRoutes } from '@/screens/auth/routes';
import { dashboardRoutes } from '@/screens/dashboard/routes';
import { funnelRoutes } from '@/screens/funnel/routes';
import { importsRoutes } from '@/screens/imports/routes';
import { leadsRoutes } from '@/screens/leads/routes';
import { remindersRoutes } from '@/screens/reminders/routes';
import { reportsRoutes } from '@/screens/reports/routes';
import { settingsRoutes } from '@/screens/settings/routes';
import { syncRoutes } from '@/screens/sync/routes';
import { whatsappRoutes } from '@/screens/whatsapp/routes';
import type { SessionStatus } from '@/services/session';

/** A route as a navigator takes it. `AreaRoutes` has already matched each screen to its params. */
export interface RegisteredScreen {
  name: string;
  screen: ComponentType;
  path: string;
  adminOnly?: true;
}

interface TabLook {
  root: TabRoot;
  title: WordKey;
  icon: IconName;
  idleIcon: IconName;
}

const TAB_LOOKS: TabLook[] = [
  { root: 'Funnel', title: 'shell.tabFunnel', icon: 'funnel', idleIcon: 'funnel-outline' },
  { root: 'Leads', title: 'shell.tabLeads', icon: 'people', idleIcon: 'people-outline' },
  { root: 'Reminders', title: 'shell.tabReminders', icon: 'alarm', idleIcon: 'alarm-outline' },
  {
    root: 'Dashboard',
    title: 'shell.tabDashboard',
    icon: 'stats-chart',
    idleIcon: 'stats-chart-outline',
  },
  { root: 'Settings', title: 'shell.tabSettings', icon: 'settings', idleIcon: 'settings-outline' },
];

const listScreens = (routes: AreaRoutes) =>
  Object.entries(routes).map(([name, route]) => ({ name, ...route }) as RegisteredScreen);

const signedInScreens = [
  dashboardRoutes,
  funnelRoutes,
  importsRoutes,
  leadsRoutes,
  remindersRoutes,
  reportsRoutes,
  settingsRoutes,
  syncRoutes,
  whatsappRoutes,
].flatMap(listScreens);

const detailScreens = signedInScreens.filter(
  ({ name }) => !TAB_LOOKS.some(tab => tab.root === name)
);

/** Every detail screen is in every tab's stack, so Back always leads to where it was opened. */
export const TABS = TAB_LOOKS.flatMap(look =>
  signedInScreens
    .filter(({ name }) => name === look.root)
    .map(root => ({ ...look, name: `${look.root}Tab`, screens: [root, ...detailScreens] }))
);

export type Tab = (typeof TABS)[number];

const authScreens = listScreens(authRoutes);

const GATE_NAMES: Partial<Record<SessionStatus, string>> = {
  signedOut: 'SignIn',
  noMembership: 'NoMembership',
  blocked: 'AccessBlocked',
};

/** The screen that stands in place of the tabs while the session has this status. */
export const gateFor = (status: SessionStatus) =>
  authScreens.find(({ name }) => name === GATE_NAMES[status]);

/** Screens that a link opens whoever is signed in: invites, password resets, set-up. */
export const LINK_SCREENS = authScreens.filter(
  ({ name }) => !Object.values(GATE_NAMES).includes(name)
);
