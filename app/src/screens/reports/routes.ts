import type { FigureParams } from '@clinic-crm/core/dashboard';

import type { AreaRoutes } from '@/constants/routes';

declare global {
  interface ScreenParams {
    Export: (FigureParams & { report: 'summary' | 'leads'; segment?: string }) | undefined;
  }
}

export const reportsRoutes: AreaRoutes = {};
