import type { ReactNode } from 'react';

import { ActionButton, Banner } from '@/components/common';
import { useAccessRetry } from '@/hooks/auth/useAccessRetry';
import { useWords } from '@/i18n';

import { FailureBanner } from './SubmitButton';

interface AccessActionsProps {
  /** Shown when Retry finds that nothing has changed. */
  unchangedMessage: string;
  children?: ReactNode;
}

export function AccessActions({ unchangedMessage, children }: AccessActionsProps) {
  const { t } = useWords();
  const { retry, signOut } = useAccessRetry();
  return (
    <>
      <FailureBanner message={retry.failure} />
      {retry.done && <Banner tone="warning" message={unchangedMessage} />}
      <ActionButton label={t('common.retry')} busy={retry.busy} onPress={() => retry.run()} />
      {children}
      <ActionButton variant="secondary" label={t('auth.signOut')} onPress={signOut} />
    </>
  );
}
