import { ActionButton } from '@/components/common';
import { useSocialProviders } from '@/hooks/auth/useSocialSignIn';
import { useWords } from '@/i18n';

export function SocialButtons({ inviteCode }: { inviteCode?: string }) {
  const { t } = useWords();
  const { providers, begin, busy } = useSocialProviders(inviteCode);
  return providers.map(provider => (
    <ActionButton
      key={provider}
      variant="secondary"
      icon={`logo-${provider}`}
      label={t(`auth.${provider}`)}
      disabled={busy}
      onPress={() => begin(provider)}
    />
  ));
}
