import type { ReactNode } from 'react';

import { Banner, ScreenFrame, ScreenScroll } from '@/components/common';
import { useScreenNavigation } from '@/hooks/navigation';
import { useIsOnline } from '@/hooks/sync';
import { useWords } from '@/i18n';

interface SettingsPageProps {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A page below Settings whose changes go straight to the server. */
export function SettingsPage({ children, ...frame }: SettingsPageProps) {
  const navigation = useScreenNavigation();
  return (
    <ScreenFrame {...frame} onBack={() => navigation.goBack()}>
      <ScreenScroll>
        <OfflineNotice />
        {children}
      </ScreenScroll>
    </ScreenFrame>
  );
}

export function OfflineNotice() {
  const { t } = useWords();
  if (useIsOnline()) return null;
  return <Banner tone="warning" icon="cloud-offline-outline" message={t('settings.offline')} />;
}
