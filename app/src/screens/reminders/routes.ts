import type { AreaRoutes } from '@/constants/routes';

import { RemindersScreen } from './RemindersScreen';

export const remindersRoutes: AreaRoutes = {
  Reminders: { screen: RemindersScreen, path: '' },
};
