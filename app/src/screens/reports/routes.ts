import type { FigureParams } from '@clinic-crm/core/dashboard';

import type { AreaRoutes } from '@/constants/routes';

import { ExportLogScreen } from './ExportLogScreen';
import { ExportScreen } from './ExportScreen';

declare global {
  interface ScreenParams {
    /** From the dashboard: its summary, or with a segment the leads behind one figure. */
    Export: (FigureParams & { segment?: string }) | undefined;
    ExportLog: undefined;
  }
}

export const reportsRoutes: AreaRoutes = {
  Export: { screen: ExportScreen, path: 'export' },
  ExportLog: { screen: ExportLogScreen, path: 'export-log', adminOnly: true },
};
