import type { AreaRoutes } from '@/constants/routes';

import { IntegrationsScreen } from './IntegrationsScreen';

declare global {
  interface ScreenParams {
    Integrations: undefined;
  }
}

export const whatsappRoutes: AreaRoutes = {
  Integrations: { screen: IntegrationsScreen, path: 'integrations', adminOnly: true },
};
