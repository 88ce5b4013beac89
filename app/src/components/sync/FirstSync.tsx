import { View } from 'react-native';

import { ProgressBar, StateMessage } from '@/components/common';
import { useStoreSelector } from '@/hooks/store';
import { useSyncEngine } from '@/hooks/sync';
import { useWords } from '@/i18n';
import { selectStanding } from '@/store/selectors/syncSelectors';

import { GateMessage } from './GateMessage';

export function FirstSync({ onSignOut }: { onSignOut: () => void }) {
  const { t } = useWords();
  const engine = useSyncEngine();
  const { setback, progress } = useStoreSelector(selectStanding);

  return (
    <GateMessage>
      {setback ? (
        <StateMessage
          icon="cloud-offline-outline"
          title={t('sync.firstSyncPaused')}
          message={t(setback === 'storage' ? 'sync.storageHelp' : 'sync.firstSyncPausedHelp')}
          action={{ label: t('common.retry'), onPress: engine.syncNow }}
          secondaryAction={{ label: t('sync.signOut'), onPress: onSignOut }}
        />
      ) : (
        <View>
          <StateMessage
            icon="cloud-download-outline"
            title={t('sync.firstSync')}
            message={t('sync.firstSyncHelp')}
          />
          <ProgressBar
            label={t('sync.loading_leads')}
            value={progress?.total ? progress.loaded / progress.total : 0}
          />
        </View>
      )}
    </GateMessage>
  );
}
