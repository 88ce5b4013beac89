import type { AreaRoutes } from '@/constants/routes';

export const remindersRoutes: AreaRoutes = {};
