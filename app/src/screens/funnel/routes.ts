import type { AreaRoutes } from '@/constants/routes';

import { FunnelScreen } from './FunnelScreen';

declare global {
  interface ScreenParams {
    Funnel: undefined;
  }
}

export const funnelRoutes: AreaRoutes = {
  Funnel: { screen: FunnelScreen, path: '' },
};
