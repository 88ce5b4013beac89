import type { AreaRoutes } from '@/constants/routes';

declare global {
  interface ScreenParams {
    Dashboard: undefined;
  }
}

export const dashboardRoutes: AreaRoutes = {};
