import { AccessActions } from '@/components/auth/AccessActions';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { useWords } from '@/i18n';

export function AccessBlockedScreen() {
  const { t } = useWords();
  return (
    <AuthFrame icon="lock-closed" title={t('auth.blocked')} message={t('auth.blockedMessage')}>
      <AccessActions unchangedMessage={t('auth.stillBlocked')} />
    </AuthFrame>
  );
}
