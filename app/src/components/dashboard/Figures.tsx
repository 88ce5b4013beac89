import { headlineFigures } from '@clinic-crm/core/dashboard';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StateMessage } from '@/components/common';
import { useFigureWords } from '@/hooks/dashboard/useFigureWords';
import { space, useIsWide } from '@/theme';

import { ArrivalsPanel } from './ArrivalsPanel';
import { AttentionPanel } from './AttentionPanel';
import { ExamsPanel, FunnelPanel, LossesPanel, SourcesPanel } from './BarPanels';
import { ConversionCard } from './ConversionCard';
import type { SectionProps } from './sectionProps';
import { StagesPanel } from './StagesPanel';
import { StatCards } from './StatCards';
import { TeamPanel } from './TeamPanel';
import { TrendPanel } from './TrendPanel';

/** The headline answers a change first; the sections under it follow without holding it up. */
export function Figures(props: SectionProps) {
  const deferred = useDeferredValue(props);
  return (
    <>
      <Headline {...props} />
      <Sections {...deferred} />
    </>
  );
}

function Headline(props: SectionProps) {
  const { summary, onOpen } = props;
  const figures = headlineFigures(summary, useFigureWords().language);
  return (
    <Columns
      left={
        <>
          <ConversionCard {...props} figures={figures} />
          <StatCards figures={figures} keys={['created', 'firstResponse']} onOpen={onOpen} />
        </>
      }
      right={
        <>
          <AttentionPanel {...props} />
          {summary.created + summary.doneInPeriod > 0 && (
            <>
              <StatCards figures={figures} keys={['doneInPeriod', 'lost']} onOpen={onOpen} />
              <StatCards
                figures={figures}
                keys={['timeToSchedule', 'timeToDone']}
                onOpen={onOpen}
              />
            </>
          )}
        </>
      }
    />
  );
}

const Sections = memo(function Sections(props: SectionProps) {
  const { created, doneInPeriod, period } = props.summary;
  const { t, words } = useFigureWords();
  const isWide = useIsWide();
  if (created === 0) {
    return (
      <>
        <StateMessage
          icon="stats-chart-outline"
          title={words.term.noData}
          message={t('dashboard.noDataHint')}
        />
        {doneInPeriod > 0 && <TeamPanel {...props} />}
      </>
    );
  }

  const arrivals = <ArrivalsPanel {...props} />;
  return (
    <Columns
      left={
        <>
          {/* The bar that was picked belongs to one period. */}
          <TrendPanel key={period.from + period.to} {...props} />
          <FunnelPanel {...props} />
          <StagesPanel {...props} />
          <SourcesPanel {...props} />
          {isWide && arrivals}
        </>
      }
      right={
        <>
          <ExamsPanel {...props} />
          <LossesPanel {...props} />
          <TeamPanel {...props} />
          {!isWide && arrivals}
        </>
      }
    />
  );
});

/** Side by side on a wide screen, and otherwise one after the other. */
function Columns({ left, right }: { left: ReactNode; right: ReactNode }) {
  const isWide = useIsWide();
  return (
    <View style={[styles.spaced, isWide && styles.beside]}>
      <View style={[styles.spaced, isWide && styles.half]}>{left}</View>
      <View style={[styles.spaced, isWide && styles.half]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: space.between },
  beside: { flexDirection: 'row' },
  half: { flex: 1, minWidth: 0 },
});
