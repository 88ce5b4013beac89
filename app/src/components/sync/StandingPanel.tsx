import { ActionButton, AppText, ListRow, Icon, Panel, ProgressBar } from '@/components/common';
import { useEntryWords } from '@/hooks/sync/useEntryWords';
import type { SyncOverview } from '@/hooks/sync/useSyncOverview';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useWords } from '@/i18n';

import { PHASE_LOOKS } from './phaseLooks';

const SETBACK_HELP = {
  unreachable: 'sync.offlineHelp',
  timeout: 'sync.offlineHelp',
  server: 'sync.serverHelp',
  storage: 'sync.storageHelp',
} as const;

export function StandingPanel({ standing, syncNow }: Pick<SyncOverview, 'standing' | 'syncNow'>) {
  const { t } = useWords();
  const { ago } = useEntryWords();
  const { phase, summary } = useSyncSummary();
  const { icon, tone } = PHASE_LOOKS[phase];
  const { lastSyncAt, setback, progress } = standing;

  return (
    <Panel>
      <ListRow
        leading={<Icon name={icon} size={32} tone={tone} />}
        title={summary}
        detail={lastSyncAt ? t('sync.lastSync', { when: ago(lastSyncAt) }) : undefined}
      />
      {setback && <AppText tone="muted">{t(SETBACK_HELP[setback])}</AppText>}
      {progress && (
        <>
          <AppText tone="muted">{t(`sync.loading_${progress.feed}`)}</AppText>
          <ProgressBar
            label={t(`sync.loading_${progress.feed}`)}
            value={progress.loaded / Math.max(progress.total, 1)}
          />
        </>
      )}
      <ActionButton
        icon="sync-outline"
        label={t('sync.syncNow')}
        busy={syncNow.busy}
        onPress={() => syncNow.run()}
      />
    </Panel>
  );
}
