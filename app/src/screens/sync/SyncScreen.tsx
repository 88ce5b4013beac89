import { ScreenFrame, ScreenScroll } from '@/components/common';
import { DeviceSection } from '@/components/sync/DeviceSection';
import { PendingSection, ReviewSection } from '@/components/sync/OutboxSections';
import { StandingPanel } from '@/components/sync/StandingPanel';
import type { ScreenProps } from '@/constants/routes';
import { useSyncOverview } from '@/hooks/sync/useSyncOverview';
import { useWords } from '@/i18n';

export function SyncScreen({ navigation }: ScreenProps<'Sync'>) {
  const { t } = useWords();
  const overview = useSyncOverview();
  return (
    <ScreenFrame title={t('sync.title')} onBack={() => navigation.goBack()}>
      <ScreenScroll onRefresh={overview.refresh}>
        <StandingPanel {...overview} />
        <ReviewSection {...overview} />
        <PendingSection {...overview} />
        <DeviceSection {...overview} />
      </ScreenScroll>
    </ScreenFrame>
  );
}
