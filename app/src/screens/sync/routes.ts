import type { AreaRoutes } from '@/constants/routes';

import { SyncScreen } from './SyncScreen';

declare global {
  interface ScreenParams {
    Sync: undefined;
  }
}

export const syncRoutes: AreaRoutes = { Sync: { screen: SyncScreen, path: 'sync' } };
