import type { HeadlineFigure } from '@clinic-crm/core/dashboard';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Panel, type IconName } from '@/components/common';
import { useFigureWords } from '@/hooks/dashboard/useFigureWords';
import { space, useHasLargeText, useIsNarrow } from '@/theme';

import { ChangeMark, useSpokenFigure } from './ChangeMark';
import type { SectionProps } from './sectionProps';

type StatKey = Exclude<HeadlineFigure['key'], 'conversionRate'>;

const ICONS: Record<StatKey, IconName> = {
  created: 'person-add-outline',
  doneInPeriod: 'checkmark-done-outline',
  lost: 'close-circle-outline',
  firstResponse: 'flash-outline',
  timeToSchedule: 'calendar-outline',
  timeToDone: 'hourglass-outline',
};

interface StatCardsProps extends Pick<SectionProps, 'onOpen'> {
  figures: HeadlineFigure[];
  keys: [StatKey, StatKey];
}

export function StatCards({ figures, keys, onOpen }: StatCardsProps) {
  const pair = keys.flatMap(key =>
    figures.filter(each => each.key === key).map(figure => ({ figure, icon: ICONS[key] }))
  );
  // With one line under both numbers, they can stand level even where one name wraps.
  const isLevel = pair.every(({ figure }) => figure.detail === null);
  return (
    <View style={styles.grid}>
      {pair.map(card => (
        <StatCard key={card.figure.key} {...card} isLevel={isLevel} onOpen={onOpen} />
      ))}
    </View>
  );
}

interface StatCardProps extends Pick<SectionProps, 'onOpen'> {
  figure: HeadlineFigure;
  icon: IconName;
  isLevel: boolean;
}

function StatCard({ figure, icon, isLevel, onOpen }: StatCardProps) {
  const { words } = useFigureWords();
  const isNarrow = useIsNarrow();
  const isLarge = useHasLargeText();
  return (
    <Panel
      label={useSpokenFigure(figure)}
      onPress={() => onOpen(figure.segment)}
      style={[styles.card, isLarge && styles.fullWidth]}
    >
      <View style={[styles.heading, isLevel && styles.stretched]}>
        <Icon name={icon} size={16} tone="muted" />
        <AppText tone="muted" style={styles.name}>
          {words.figure[figure.key]}
        </AppText>
      </View>
      <AppText variant="figure" style={isNarrow && styles.narrowFigure}>
        {figure.value}
      </AppText>
      <View style={styles.detail}>
        {figure.change && <ChangeMark change={figure.change} />}
        {figure.detail !== null && (
          <AppText variant="caption" tone="muted">
            {figure.detail}
          </AppText>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.between },
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 2,
    paddingVertical: space.between,
    paddingRight: space.xs,
  },
  fullWidth: { flexBasis: '100%' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  stretched: { flexGrow: 1 },
  narrowFigure: { fontSize: 22, lineHeight: 28 },
  name: { flexShrink: 1, fontSize: 13 },
  detail: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, minHeight: 16 },
});
