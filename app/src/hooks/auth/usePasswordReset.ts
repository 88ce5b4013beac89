import { redeemLinkBody } from '@clinic-crm/core/accounts';

import { useServerForm } from '@/hooks/forms/useServerForm';
import { authCalls } from '@/services/accounts/authCalls';

export const usePasswordReset = (code: string) =>
  useServerForm(redeemLinkBody.pick(['password']), { password: '' }, ({ password }) =>
    authCalls.resetPassword({ code, password })
  );
