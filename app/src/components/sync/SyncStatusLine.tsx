import { StyleSheet } from 'react-native';

import { AppText, Icon, Tappable } from '@/components/common';
import { useScreenNavigation } from '@/hooks/navigation';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useWords } from '@/i18n';
import { space, TOUCH_TARGET } from '@/theme';

import { PHASE_LOOKS } from './phaseLooks';

/** The line under each tab's title. It opens the Sync screen. */
export function SyncStatusLine() {
  const { t } = useWords();
  const navigation = useScreenNavigation();
  const { phase, summary } = useSyncSummary();
  const { icon, tone } = PHASE_LOOKS[phase];
  return (
    <Tappable
      role="button"
      label={`${t('sync.title')}: ${summary}`}
      onPress={() => navigation.navigate('Sync')}
      style={styles.line}
    >
      <Icon name={icon} size={16} tone={tone} />
      <AppText tone={phase === 'review' ? 'danger' : 'muted'} style={styles.words}>
        {summary}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // A full touch target that takes up only the height of its text.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    marginVertical: -space.between,
  },
  words: { flexShrink: 1 },
});
