import type { AreaRoutes } from '@/constants/routes';

import { LeadDetailScreen } from './LeadDetailScreen';
import { LeadFormScreen } from './LeadFormScreen';
import { LeadsScreen } from './LeadsScreen';

declare global {
  interface ScreenParams {
    Leads: { focus?: 'search' } | undefined;
    LeadDetail: { leadId: string };
    /** Edits `leadId`, starts a new request from `copyOf`, or adds a lead. */
    LeadForm: { leadId?: string; copyOf?: string } | undefined;
  }
}

export const leadsRoutes: AreaRoutes = {
  Leads: { screen: LeadsScreen, path: '' },
  LeadDetail: { screen: LeadDetailScreen, path: 'lead/:leadId' },
  LeadForm: { screen: LeadFormScreen, path: 'lead-form' },
};
