import type { AreaRoutes } from '@/constants/routes';

declare global {
  interface ScreenParams {
    Integrations: undefined;
  }
}

export const whatsappRoutes: AreaRoutes = {};
