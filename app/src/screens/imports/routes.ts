import type { AreaRoutes } from '@/constants/routes';

declare global {
  interface ScreenParams {
    Import: undefined;
  }
}

export const importsRoutes: AreaRoutes = {};
