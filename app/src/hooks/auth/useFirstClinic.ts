import { newClinicBody } from '@clinic-crm/core/accounts';
import { DEFAULT_TIME_ZONE } from '@clinic-crm/core/model';

import { useServerForm } from '@/hooks/forms/useServerForm';
import { authCalls } from '@/services/accounts/authCalls';

const BLANK = {
  name: '',
  timeZone: DEFAULT_TIME_ZONE,
  admin: { name: '', email: '', password: '' },
};

export const useFirstClinic = (code: string) =>
  useServerForm(newClinicBody, BLANK, clinic => authCalls.createFirstClinic({ ...clinic, code }));
