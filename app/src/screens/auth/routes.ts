import type { AreaRoutes } from '@/constants/routes';

declare global {
  interface ScreenParams {
    SignIn: undefined;
    NoMembership: undefined;
    AccessBlocked: undefined;
  }
}

export const authRoutes: AreaRoutes = {};
