import type { AreaRoutes } from '@/constants/routes';

declare global {
  interface ScreenParams {
    Leads: undefined;
    LeadDetail: { leadId: string };
  }
}

export const leadsRoutes: AreaRoutes = {};
