import type { AreaRoutes } from '@/constants/routes';

declare global {
  interface ScreenParams {
    Settings: undefined;
  }
}

export const settingsRoutes: AreaRoutes = {};
