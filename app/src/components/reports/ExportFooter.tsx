import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText, Icon, Panel, ProgressBar, Skeleton } from '@/components/common';
import type { ExportState } from '@/hooks/reports/useExport';
import { useWords } from '@/i18n';
import type { ExportProgress } from '@/services/reports/reportCalls';
import { space } from '@/theme';

/** The server reports no progress while it writes, so that step gets a fixed part of the bar. */
function shareDone(progress: ExportProgress): number {
  if (progress.step === 'downloading') return 0.2 + 0.7 * progress.share;
  return progress.step === 'preparing' ? 0.1 : 0.95;
}

/** Wraps between its parts, where plain text would break inside a date. */
function FileName({ name }: { name: string }) {
  return (
    <View accessible style={styles.name}>
      {name.match(/[^_]+_?/g)?.map(part => (
        <AppText key={part} weight="bold">
          {part}
        </AppText>
      ))}
    </View>
  );
}

/** The file that will be made, or why it cannot be, over the button that makes it. */
export function ExportFooter({ state }: { state: ExportState }) {
  const { t } = useWords();
  const { progress, fileName, isOnline, sizeFailure, failure } = state;
  const obstacle = isOnline
    ? (state.tooLarge ??
      (state.isEmpty ? t(state.drillDown ? 'reports.emptyList' : 'reports.empty') : undefined))
    : t('reports.offline');

  return (
    <View style={styles.footer}>
      <Panel>
        <View style={styles.file} role="status">
          <Icon
            name={isOnline ? 'document-text-outline' : 'cloud-offline-outline'}
            size={28}
            tone={obstacle ? 'warning' : undefined}
          />
          <View style={styles.texts}>
            {obstacle ? (
              <AppText weight="medium" tone="warning">
                {obstacle}
              </AppText>
            ) : (
              <>
                {fileName && <FileName name={fileName} />}
                {!fileName && !sizeFailure && <Skeleton height={20} width="80%" />}
              </>
            )}
            {isOnline && (
              <AppText variant="caption" tone="muted">
                {progress ? t(`reports.step_${progress.step}`) : state.description}
              </AppText>
            )}
          </View>
        </View>
        {progress && (
          <ProgressBar label={t(`reports.step_${progress.step}`)} value={shareDone(progress)} />
        )}
        {failure && (
          <AppText role="alert" tone="danger">
            {failure}
          </AppText>
        )}
      </Panel>
      {progress ? (
        <ActionButton variant="secondary" label={t('common.cancel')} onPress={state.cancel} />
      ) : (
        <ActionButton
          label={t('reports.start')}
          disabled={!state.canExport}
          onPress={state.start}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.between },
  file: { flexDirection: 'row', alignItems: 'center', gap: space.between },
  name: { flexDirection: 'row', flexWrap: 'wrap' },
  texts: { flex: 1, minWidth: 0, gap: 2 },
});
