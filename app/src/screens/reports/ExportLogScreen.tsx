import { FlatList } from 'react-native';

import {
  AppText,
  FailureMessage,
  listContent,
  Panel,
  ScreenFrame,
  SkeletonList,
  StateMessage,
  usePullToRefresh,
} from '@/components/common';
import type { ScreenProps } from '@/constants/routes';
import { useExportLog } from '@/hooks/reports/useExportLog';
import { useWords } from '@/i18n';

export function ExportLogScreen({ navigation }: ScreenProps<'ExportLog'>) {
  const { t } = useWords();
  const { entries, failure, refresh, loadMore } = useExportLog();
  const refreshControl = usePullToRefresh(refresh);
  const placeholder = entries ? (
    <StateMessage
      icon="list-outline"
      title={t('reports.logEmpty')}
      message={t('reports.logEmptyHint')}
    />
  ) : (
    <SkeletonList />
  );

  return (
    <ScreenFrame title={t('reports.log')} onBack={() => navigation.goBack()}>
      <FlatList
        data={entries}
        keyExtractor={entry => String(entry.number)}
        contentContainerStyle={listContent}
        refreshControl={refreshControl}
        onEndReached={loadMore}
        // Nothing in it takes the focus, so the list itself must, for a keyboard to scroll it.
        tabIndex={0}
        ListEmptyComponent={failure ? null : placeholder}
        ListFooterComponent={
          failure ? <FailureMessage message={failure} onRetry={refresh} /> : null
        }
        renderItem={({ item }) => (
          <Panel>
            <AppText variant="strong">{item.title}</AppText>
            <AppText>{item.what}</AppText>
            <AppText tone="muted">{`${item.who} · ${item.when}`}</AppText>
          </Panel>
        )}
      />
    </ScreenFrame>
  );
}
