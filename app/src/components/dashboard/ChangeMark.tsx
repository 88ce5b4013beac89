import type { FigureChange, HeadlineFigure } from '@clinic-crm/core/dashboard';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/common';
import { useFigureWords } from '@/hooks/dashboard/useFigureWords';
import { space } from '@/theme';

const ICONS = { up: 'trending-up', down: 'trending-down', flat: 'remove' } as const;

export function ChangeMark({ change }: { change: FigureChange }) {
  const { text, direction, isGood } = change;
  const verdict = isGood ? 'accent' : 'danger';
  const tone = direction === 'flat' ? 'muted' : verdict;
  return (
    <View style={styles.mark}>
      <Icon name={ICONS[direction]} size={14} tone={tone} />
      <AppText variant="caption" weight="bold" tone={tone} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** A headline figure for a screen reader, which gets in words what the colours say. */
export function useSpokenFigure({ key, value, detail, change, previous }: HeadlineFigure): string {
  const { t, words } = useFigureWords();
  const hasMoved = change !== null && change.direction !== 'flat';
  return [
    `${words.figure[key]}: ${value}`,
    detail,
    change?.text,
    hasMoved && t(change.isGood ? 'dashboard.better' : 'dashboard.worse'),
    change && t('dashboard.before', { previous }),
  ]
    .filter(Boolean)
    .join(', ');
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1 },
});
