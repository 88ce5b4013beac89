import { formatPhone } from '@clinic-crm/core/phones';
import { whatsAppLinkSchema, type WhatsAppLink } from '@clinic-crm/core/whatsapp';
import { useQuery } from '@tanstack/react-query';

import { useAction } from '@/hooks/forms/useAction';
import { useServerForm } from '@/hooks/forms/useServerForm';
import { useDirectory, useIsOnline, useReplicaChanges } from '@/hooks/sync';
import { translate } from '@/i18n';
import { describeError, queryClient } from '@/services/api';
import { linkCalls } from '@/services/whatsapp/linkCalls';
import { showToast } from '@/utils/toast';

const queryKey = ['whatsappLink'];

export function useWhatsAppLink() {
  const { data, error, refetch } = useQuery({ queryKey, queryFn: linkCalls.read, staleTime: 0 });
  // A message changes a lead, so the status follows the device's copy.
  useReplicaChanges(() => void refetch());
  return {
    /** Null when no number is linked, and undefined until the server has said. */
    link: data,
    failure: error ? describeError(error) : undefined,
    refresh: () => refetch(),
    isOnline: useIsOnline(),
    timeZone: useDirectory().clinic.timeZone,
    unlinking: useAction(async () => {
      await linkCalls.remove();
      queryClient.setQueryData(queryKey, null);
    }),
  };
}

export const useLinkForm = (link: WhatsAppLink | null, onSaved: () => void) =>
  useServerForm(
    whatsAppLinkSchema,
    { number: formatPhone(link?.number ?? null), appSecret: '' },
    async fields => {
      queryClient.setQueryData(queryKey, await linkCalls.save(fields));
      showToast({ tone: 'success', message: translate('whatsapp.saved') });
      onSaved();
    }
  );
