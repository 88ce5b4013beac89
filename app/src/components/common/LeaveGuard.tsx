import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { useWords } from '@/i18n';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the screen, or the browser's tab, closes with unsaved typing. */
export function LeaveGuard({ when }: { when: boolean }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  usePreventRemove(when, ({ data }) => setHeldAction(data.action));

  useEffect(() => {
    if (!when || Platform.OS !== 'web') return;
    const ask = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [when]);

  const leave = () => {
    setHeldAction(null);
    if (heldAction) navigation.dispatch(heldAction);
  };
  return (
    <ConfirmSheet
      visible={heldAction !== null}
      destructive
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={leave}
      onClose={() => setHeldAction(null)}
    />
  );
}
