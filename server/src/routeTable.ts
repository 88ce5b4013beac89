import { accountRoutes } from './accounts/routes';
import { clinicRoutes } from './clinics/routes';
import type { RouteGroup } from './http/route';
import { serviceRoutes } from './http/serviceRoutes';
import { importRoutes } from './imports/routes';
import { reportRoutes } from './reports/routes';
import { whatsappRoutes } from './whatsapp/routes';

export const allRoutes: RouteGroup = services =>
  [serviceRoutes, accountRoutes, clinicRoutes, reportRoutes, importRoutes, whatsappRoutes].flatMap(
    group => group(services)
  );
