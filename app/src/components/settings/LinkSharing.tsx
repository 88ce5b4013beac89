import type { SingleUseLink } from '@clinic-crm/core/accounts';
import { formatMoment } from '@clinic-crm/core/time';

import { FailureBanner } from '@/components/auth/SubmitButton';
import { ActionButton, AppText, ButtonRow, Panel } from '@/components/common';
import { useLinkSharing } from '@/hooks/settings/useLinkSharing';
import { useDirectory } from '@/hooks/sync';
import { useWords } from '@/i18n';

interface LinkSharingProps {
  variant: 'invite' | 'reset';
  link: SingleUseLink;
  email: string;
}

export function LinkSharing({ variant, link, email }: LinkSharingProps) {
  const { t, language } = useWords();
  const { clinic } = useDirectory();
  const subject = t(`settings.${variant}Subject`, { clinic: clinic.name });
  const { copy, copied, mail, whatsApp, failure } = useLinkSharing(link.url, email, subject);
  const expiry = formatMoment(link.expiresAt, clinic.timeZone, language);
  return (
    <>
      <AppText variant="body">{t('settings.sendLink', { email, expiry })}</AppText>
      <Panel>
        <AppText tone="muted" selectable>
          {link.url}
        </AppText>
      </Panel>
      <FailureBanner message={failure} />
      <ActionButton
        icon={copied ? 'checkmark' : 'copy-outline'}
        label={t(copied ? 'settings.copied' : 'settings.copyLink')}
        onPress={copy}
      />
      <ButtonRow>
        <ActionButton
          variant="secondary"
          icon="mail-outline"
          label={t('auth.email')}
          onPress={mail}
        />
        <ActionButton
          variant="secondary"
          icon="logo-whatsapp"
          label="WhatsApp"
          onPress={whatsApp}
        />
      </ButtonRow>
    </>
  );
}
