import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Panel, Tappable } from '@/components/common';
import { useFigureWords } from '@/hooks/dashboard/useFigureWords';
import { space, TOUCH_TARGET, useHasLargeText, usePalette } from '@/theme';

import { HowCounted } from './HowCounted';
import type { SectionProps } from './sectionProps';

const CONCERNS = ['waiting', 'stalled', 'pastAppointments'] as const;

export function AttentionPanel({ summary: { attention }, onOpen }: SectionProps) {
  const { t, words, count } = useFigureWords();
  const palette = usePalette();
  const isStacked = useHasLargeText();
  const isClear = CONCERNS.every(concern => attention[concern] === 0);

  return (
    <Panel
      label={words.term.attention}
      style={[styles.panel, !isClear && { borderColor: palette.warning }]}
    >
      <View style={styles.heading}>
        <Icon
          name={isClear ? 'checkmark-circle-outline' : 'alert-circle-outline'}
          size={22}
          tone={isClear ? 'accent' : 'warning'}
        />
        <AppText weight="bold" style={styles.title}>
          {isClear ? t('dashboard.allClear') : words.term.attention}
        </AppText>
        <HowCounted title={words.term.attention} figures={[...CONCERNS]} />
      </View>
      {!isClear && (
        <View style={[styles.concerns, !isStacked && styles.beside]}>
          {CONCERNS.map(concern => (
            <Tappable
              key={concern}
              role="button"
              label={`${words.figure[concern]}: ${count(attention[concern])}`}
              onPress={() => onOpen(concern)}
              style={styles.concern}
            >
              <View style={styles.number}>
                <AppText variant="strong" style={styles.large}>
                  {count(attention[concern])}
                </AppText>
                <Icon name="chevron-forward" size={14} tone="muted" />
              </View>
              <AppText variant="caption" tone="muted">
                {words.figure[concern]}
              </AppText>
            </Tappable>
          ))}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: space.xs, gap: 0 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  concerns: { gap: space.sm, paddingBottom: space.sm },
  beside: { flexDirection: 'row' },
  concern: { flexGrow: 1, flexShrink: 1, minWidth: 60, minHeight: TOUCH_TARGET },
  number: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  large: { fontSize: 20, lineHeight: 26 },
});
