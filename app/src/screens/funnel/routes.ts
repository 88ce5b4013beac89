import type { AreaRoutes } from '@/constants/routes';

declare global {
  interface ScreenParams {
    Funnel: undefined;
  }
}

export const funnelRoutes: AreaRoutes = {};
