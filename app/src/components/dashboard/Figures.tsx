import { headlineFigures } from '@clinic-crm/core/dashboard';
import type { ReactNode } from 'react';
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

/** Lays the sections out in one column, or in two on a wide screen. */
export function Figures(props: SectionProps) {
  const { summary, onOpen } = props;
  const { t, words, language } = useFigureWords();
  const isWide = useIsWide();
  const figures = headlineFigures(summary, language);
  // What is picked in a chart belongs to one period.
  const periodKey = `${summary.period.from} ${summary.period.to}`;
  const arrivals = <ArrivalsPanel key={`arrivals ${periodKey}`} {...props} />;

  return (
    <>
      <Columns
        isWide={isWide}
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
              <StatCards
                figures={figures}
                keys={['doneInPeriod', 'lost', 'timeToSchedule', 'timeToDone']}
                onOpen={onOpen}
              />
            )}
          </>
        }
      />
      {summary.created > 0 ? (
        <Columns
          isWide={isWide}
          left={
            <>
              <TrendPanel key={periodKey} {...props} />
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
      ) : (
        <>
          <StateMessage
            icon="stats-chart-outline"
            title={words.term.noData}
            message={t('dashboard.noDataHint')}
          />
          {summary.doneInPeriod > 0 && <TeamPanel {...props} />}
        </>
      )}
    </>
  );
}

function Columns({ isWide, left, right }: { isWide: boolean; left: ReactNode; right: ReactNode }) {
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
