import type { AreaRoutes } from '@/constants/routes';

import { ImportScreen } from './ImportScreen';

declare global {
  interface ScreenParams {
    Import: undefined;
  }
}

export const importsRoutes: AreaRoutes = {
  Import: { screen: ImportScreen, path: 'import', adminOnly: true },
};
