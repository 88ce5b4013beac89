import type { AreaRoutes } from '@/constants/routes';

declare global {
  interface ScreenParams {
    Export: undefined;
  }
}

export const reportsRoutes: AreaRoutes = {};
