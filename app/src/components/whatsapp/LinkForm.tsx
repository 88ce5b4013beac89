import type { WhatsAppLink } from '@clinic-crm/core/whatsapp';

import { ActionButton, Banner, FormText, LeaveGuard } from '@/components/common';
import { useLinkForm } from '@/hooks/whatsapp/useWhatsAppLink';
import { useWords } from '@/i18n';

export function LinkForm({ link, onSaved }: { link: WhatsAppLink | null; onSaved: () => void }) {
  const { t } = useWords();
  const { control, submit, busy, unsaved, failure } = useLinkForm(link, onSaved);
  return (
    <>
      <FormText control={control} name="number" label={t('whatsapp.number')} inputMode="tel" />
      <FormText
        control={control}
        name="appSecret"
        label={t('whatsapp.appSecret')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        onSubmitEditing={submit}
      />
      {failure && <Banner tone="danger" message={failure} />}
      <ActionButton label={t('whatsapp.link')} busy={busy} onPress={submit} />
      <LeaveGuard when={unsaved} />
    </>
  );
}
