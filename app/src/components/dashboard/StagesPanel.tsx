import { STAGES } from '@clinic-crm/core/model';
import { StyleSheet, View } from 'react-native';

import { AppText, Dot, Tappable } from '@/components/common';
import { useFigureWords } from '@/hooks/dashboard/useFigureWords';
import { space, TOUCH_TARGET, usePalette } from '@/theme';

import { FigurePanel } from './HowCounted';
import type { SectionProps } from './sectionProps';

export function StagesPanel({ summary: { byStage }, onOpen }: SectionProps) {
  const { terms, words, count } = useFigureWords();
  const palette = usePalette();
  return (
    <FigurePanel figure="stages">
      <View style={styles.grid}>
        {STAGES.map(stage => (
          <Tappable
            key={stage}
            role="button"
            label={`${terms.stage[stage]}: ${words.leads(byStage[stage])}`}
            onPress={() => onOpen(`created:stage:${stage}`)}
            style={styles.tile}
          >
            <View style={styles.number}>
              <Dot color={palette.stage[stage]} />
              <AppText variant="strong">{count(byStage[stage])}</AppText>
            </View>
            <AppText variant="caption" tone="muted">
              {terms.stage[stage]}
            </AppText>
          </Tappable>
        ))}
      </View>
    </FigurePanel>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minWidth: 96,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  number: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
