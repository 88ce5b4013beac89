import { authStrings } from './auth';
import { commonStrings } from './common';
import { dashboardStrings } from './dashboard';
import { funnelStrings } from './funnel';
import { importsStrings } from './imports';
import { leadsStrings } from './leads';
import { remindersStrings } from './reminders';
import { reportsStrings } from './reports';
import { settingsStrings } from './settings';
import { shellStrings } from './shell';
import { syncStrings } from './sync';
import { whatsappStrings } from './whatsapp';

export const STRINGS = {
  auth: authStrings,
  common: commonStrings,
  dashboard: dashboardStrings,
  funnel: funnelStrings,
  imports: importsStrings,
  leads: leadsStrings,
  reminders: remindersStrings,
  reports: reportsStrings,
  settings: settingsStrings,
  shell: shellStrings,
  sync: syncStrings,
  whatsapp: whatsappStrings,
};
