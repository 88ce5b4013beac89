import type { FigureParams } from '@clinic-crm/core/dashboard';

import type { AreaRoutes } from '@/constants/routes';

import { DashboardScreen } from './DashboardScreen';
import { DrillDownScreen } from './DrillDownScreen';

declare global {
  interface ScreenParams {
    Dashboard: undefined;
    DrillDown: FigureParams & { segment: string };
  }
}

export const dashboardRoutes: AreaRoutes = {
  Dashboard: { screen: DashboardScreen, path: '' },
  DrillDown: { screen: DrillDownScreen, path: 'figure' },
};
