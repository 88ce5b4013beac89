import type { AreaRoutes } from '@/constants/routes';

declare global {
  interface ScreenParams {
    Sync: undefined;
  }
}

export const syncRoutes: AreaRoutes = {};
