import { signInBody } from '@clinic-crm/core/accounts';

import { useServerForm } from '@/hooks/forms/useServerForm';
import { authCalls } from '@/services/accounts/authCalls';

import { useServerAddress } from './useServerAddress';

export function useSignIn() {
  const server = useServerAddress();
  const form = useServerForm(signInBody, { email: '', password: '' }, async input => {
    if (await server.apply()) await authCalls.signIn(input);
  });
  return { form, server };
}
