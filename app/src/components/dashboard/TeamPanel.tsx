import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText, Icon, Tappable } from '@/components/common';
import { useFigureWords } from '@/hooks/dashboard/useFigureWords';
import { useTeamTable } from '@/hooks/dashboard/useTeamTable';
import { space, themedStyles, TOUCH_TARGET, useIsWide } from '@/theme';

import { useShortList } from './BarList';
import { FigurePanel } from './HowCounted';
import type { SectionProps } from './sectionProps';

const FIRST_MEMBERS = 8;
const COLUMN_WIDTH = 70;

/** The names stay in place while the figures slide, on a screen too narrow for them all. */
export function TeamPanel({ summary, onOpen }: SectionProps) {
  const { t, words } = useFigureWords();
  const styles = useStyles();
  const { columns, rows, order, sortBy } = useTeamTable(summary.byMember);
  const { shown, toggle } = useShortList(rows, FIRST_MEMBERS);
  const [widths, setWidths] = useState({ visible: 0, whole: 0 });
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), 2);
  // The two halves are laid out apart, so only a fixed height keeps their rows level.
  const height = TOUCH_TARGET * scale;
  // On a phone the columns in view fill it, so that its edge does not cut through the next one.
  const inView = Math.max(Math.floor(widths.visible / (COLUMN_WIDTH * scale)), 1);
  const filling = !useIsWide() && inView < columns.length && { minWidth: widths.visible / inView };

  const heading = (title: string, by: number | null) => (
    <SortHeading
      title={title}
      height={height}
      isNumeric={by !== null}
      descending={order.by === by ? order.descending : undefined}
      onPress={() => sortBy(by)}
    />
  );

  return (
    <FigurePanel figure="team" alsoExplains={['conversionRate', 'doneInPeriod', 'firstResponse']}>
      <View style={styles.table}>
        <View style={styles.names}>
          {heading(words.term.member, null)}
          {shown.map(({ memberId, name }) => (
            <Tappable
              key={memberId}
              role="button"
              onPress={() => onOpen(`created:member:${memberId}`)}
              style={[styles.cell, { height }]}
            >
              <AppText numberOfLines={2}>{name}</AppText>
            </Tappable>
          ))}
        </View>
        <ScrollView
          horizontal
          style={styles.figures}
          contentContainerStyle={styles.column}
          onLayout={({ nativeEvent: { layout } }) =>
            setWidths(known => ({ ...known, visible: layout.width }))
          }
          onContentSizeChange={whole => setWidths(known => ({ ...known, whole }))}
        >
          {columns.map((column, index) => (
            <View key={column.title} style={[styles.column, index < inView && filling]}>
              {heading(column.title, index)}
              {shown.map(row => (
                <Tappable
                  key={row.memberId}
                  role="button"
                  label={`${row.name}, ${column.title}: ${column.textOf(row)}`}
                  onPress={() => onOpen(column.segmentOf(row))}
                  style={[styles.cell, styles.numeric, { height }]}
                >
                  <AppText weight={column.isRate && 'bold'}>{column.textOf(row)}</AppText>
                </Tappable>
              ))}
            </View>
          ))}
        </ScrollView>
      </View>
      {widths.whole > widths.visible + 1 && (
        <AppText variant="caption" tone="muted" center>
          {t('dashboard.moreColumns')}
        </AppText>
      )}
      {toggle}
    </FigurePanel>
  );
}

interface SortHeadingProps {
  title: string;
  height: number;
  isNumeric: boolean;
  /** Undefined while the table is sorted by another column. */
  descending: boolean | undefined;
  onPress: () => void;
}

function SortHeading({ title, height, isNumeric, descending, onPress }: SortHeadingProps) {
  const { t } = useFigureWords();
  const styles = useStyles();
  const isSorted = descending !== undefined;
  const state = isSorted && t(descending ? 'dashboard.descending' : 'dashboard.ascending');
  return (
    <Tappable
      role="button"
      label={[t('dashboard.sortBy', { column: title }), state].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.heading, isNumeric && styles.numericHeading, { height }]}
    >
      <AppText
        variant="caption"
        tone={isSorted ? 'text' : 'muted'}
        numberOfLines={2}
        style={isNumeric && [styles.title, { maxWidth: height * 1.7 }]}
      >
        {title}
      </AppText>
      {isSorted && <Icon name={descending ? 'arrow-down' : 'arrow-up'} size={12} />}
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  table: { flexDirection: 'row' },
  names: { width: '30%' },
  figures: { flex: 1 },
  column: { flexGrow: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  numericHeading: { justifyContent: 'flex-end', paddingLeft: space.sm },
  title: { textAlign: 'right' },
  cell: { justifyContent: 'center', borderTopWidth: 1, borderTopColor: palette.border },
  numeric: { alignItems: 'flex-end', minWidth: 52, paddingLeft: space.sm },
}));
