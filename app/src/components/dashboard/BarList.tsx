import type { Segment } from '@clinic-crm/core/dashboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { ActionButton, AppText, Tappable } from '@/components/common';
import { useFigureWords } from '@/hooks/dashboard/useFigureWords';
import { space, TOUCH_TARGET } from '@/theme';

import type { SectionProps } from './sectionProps';

export interface BarItem {
  segment: Segment;
  label: string;
  count: number;
  color: string;
  /** Beside the count. */
  note?: string;
  /** Under the bar. */
  caption?: string;
}

const BAR_HEIGHT = 10;
const SHORTEST_BAR_PERCENT = 3;
const FIRST_BARS = 6;

/** Shows the first rows of a long list until the member asks for them all. */
export function useShortList<T>(rows: T[], limit: number) {
  const { t, count } = useFigureWords();
  const [isWhole, setIsWhole] = useState(false);
  const toggle = rows.length > limit && (
    <ActionButton
      variant="plain"
      size="small"
      label={
        isWhole ? t('dashboard.showFewer') : t('dashboard.showAll', { total: count(rows.length) })
      }
      onPress={() => setIsWhole(!isWhole)}
    />
  );
  return { shown: isWhole ? rows : rows.slice(0, limit), toggle };
}

/** Bars against the first, which is the longest. Each opens the leads that it counts. */
export function BarList({ items, onOpen }: Pick<SectionProps, 'onOpen'> & { items: BarItem[] }) {
  const { words, count: formatted } = useFigureWords();
  const { shown, toggle } = useShortList(items, FIRST_BARS);
  const longest = items[0]?.count ?? 0;
  return (
    <View>
      {shown.map(({ segment, label, count, color, note, caption }) => (
        <Tappable
          key={segment}
          role="button"
          label={[`${label}: ${words.leads(count)}`, note, caption].filter(Boolean).join(', ')}
          onPress={() => onOpen(segment)}
          style={styles.row}
        >
          <View style={styles.texts}>
            <AppText style={styles.label}>{label}</AppText>
            {note ? (
              <AppText variant="caption" tone="muted" style={styles.note}>
                {note}
              </AppText>
            ) : null}
            <AppText weight="bold">{formatted(count)}</AppText>
          </View>
          {count > 0 && (
            <Svg width="100%" height={BAR_HEIGHT} aria-hidden>
              <Rect
                width={`${Math.max((count * 100) / longest, SHORTEST_BAR_PERCENT)}%`}
                height={BAR_HEIGHT}
                rx={BAR_HEIGHT / 2}
                fill={color}
              />
            </Svg>
          )}
          {caption ? (
            <AppText variant="caption" tone="muted">
              {caption}
            </AppText>
          ) : null}
        </Tappable>
      ))}
      {toggle}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: space.xs, paddingVertical: 6 },
  texts: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  label: { flex: 1, minWidth: 0 },
  note: { maxWidth: '45%', textAlign: 'right' },
});
