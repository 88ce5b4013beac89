import { codeIn, redeemLinkBody } from '@clinic-crm/core/accounts';
import { textField } from '@clinic-crm/core/schemas';
import { useQuery } from '@tanstack/react-query';
import { object } from 'yup';

import { useServerForm } from '@/hooks/forms/useServerForm';
import { authCalls } from '@/services/accounts/authCalls';

import { useServerAddress } from './useServerAddress';

/** Named as the server names it, so that its refusal lands beside the field. */
const pastedLinkSchema = object({ code: textField(2000).required() });

/** A whole link also tells a phone which server it is for. */
export function usePastedInvite(onCode: (code: string) => void) {
  const server = useServerAddress();
  const form = useServerForm(pastedLinkSchema, { code: '' }, async ({ code: link }) => {
    const address = /https?:\/\/\S+/.exec(link)?.[0];
    if (!(await server.apply(address))) return;
    await authCalls.previewInvite(codeIn(link));
    onCode(codeIn(link));
  });
  return { ...form, failure: server.error ?? form.failure };
}

export function useInvite(code: string) {
  const preview = useQuery({
    queryKey: ['invite', code],
    queryFn: () => authCalls.previewInvite(code),
    gcTime: 0,
  });
  const form = useServerForm(redeemLinkBody.pick(['password']), { password: '' }, ({ password }) =>
    authCalls.acceptInvite({ code, password })
  );
  return { preview, form };
}
