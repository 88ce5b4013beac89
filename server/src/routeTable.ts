import { accountRoutes } from './accounts/routes';
import { clinicRoutes } from './clinics/routes';
import { feedRoutes } from './feed/routes';
import type { RouteGroup } from './http/route';
import { serviceRoutes } from './http/serviceRoutes';
import { importRoutes } from './imports/routes';
import { leadRoutes } from './leads/routes';
import { privacyRoutes } from './privacy/routes';
import { reminderRoutes } from './reminders/routes';
import { reportRoutes } from './reports/routes';
import { whatsappRoutes } from './whatsapp/routes';

export const allRoutes: RouteGroup = services =>
  [
    serviceRoutes,
    accountRoutes,
    clinicRoutes,
    feedRoutes,
    leadRoutes,
    reminderRoutes,
    privacyRoutes,
    reportRoutes,
    importRoutes,
    whatsappRoutes,
  ].flatMap(group => group(services));
