import type { RouteGroup } from '../http/route';

import { deviceRoutes } from './deviceRoutes';
import { inviteRoutes } from './inviteRoutes';
import { profileRoutes } from './profileRoutes';
import { signInRoutes } from './signInRoutes';
import { configuredProviders } from './social/providers';
import { socialRoutes } from './social/routes';

export const accountRoutes: RouteGroup = services => {
  const providers = configuredProviders(services.settings.env);
  return [
    ...signInRoutes(services),
    ...socialRoutes(services, providers),
    ...profileRoutes(services, providers),
    ...deviceRoutes(services),
    ...inviteRoutes(services),
  ];
};
