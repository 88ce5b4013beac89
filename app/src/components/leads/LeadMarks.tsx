import type { Stage } from '@clinic-crm/core/model';
import { StyleSheet, View } from 'react-native';

import { AppText, Dot, Icon } from '@/components/common';
import { useWords } from '@/i18n';
import { usePalette } from '@/theme';

/** Saved on this device, and not yet on the server. */
export function PendingMark() {
  const { t } = useWords();
  return (
    <AppText variant="caption" weight="bold" tone="warning">
      {t('leads.pending')}
    </AppText>
  );
}

export function WaitingMark() {
  const { t } = useWords();
  return (
    <View style={styles.mark}>
      <Icon name="chatbubble-ellipses" size={14} tone="accent" />
      <AppText variant="caption" weight="bold" tone="accent" style={styles.words}>
        {t('leads.waiting')}
      </AppText>
    </View>
  );
}

export function StageMark({ stage }: { stage: Stage }) {
  const { terms } = useWords();
  const palette = usePalette();
  return (
    <View style={styles.mark}>
      <Dot color={palette.stage[stage]} />
      <AppText variant="caption" weight="medium" style={styles.words}>
        {terms.stage[stage]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  words: { flexShrink: 1 },
});
