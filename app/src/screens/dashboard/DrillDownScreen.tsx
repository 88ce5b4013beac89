import {
  isSegment,
  readFigureParams,
  toFigureParams,
  type FigureScope,
  type Segment,
} from '@clinic-crm/core/dashboard';
import { Refusal } from '@clinic-crm/core/problems';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Chip,
  ChipRow,
  FailureMessage,
  RoundButton,
  ScreenFrame,
  ScreenScroll,
  SkeletonList,
  StateMessage,
} from '@/components/common';
import { LeadList } from '@/components/leads/LeadList';
import type { ScreenNavigation, ScreenProps } from '@/constants/routes';
import { useDrillDown } from '@/hooks/dashboard/useDrillDown';
import { useFigureWords } from '@/hooks/dashboard/useFigureWords';
import { useWords } from '@/i18n';
import { space } from '@/theme';

/** The params come from a link, which anyone can cut short or edit. */
function readLink(params: ScreenParams['DrillDown']) {
  try {
    const scope = readFigureParams(params);
    return 'segment' in params && isSegment(params.segment)
      ? { scope, segment: params.segment }
      : null;
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

export function DrillDownScreen({ route, navigation }: ScreenProps<'DrillDown'>) {
  const { t } = useWords();
  const link = useMemo(() => readLink(route.params), [route.params]);
  if (link) return <FigureLeads {...link} navigation={navigation} />;

  const leave = () => navigation.goBack();
  return (
    <ScreenFrame title={t('dashboard.title')} onBack={leave}>
      <StateMessage
        icon="link-outline"
        title={t('dashboard.badLink')}
        action={{ label: t('dashboard.openDashboard'), onPress: leave }}
      />
    </ScreenFrame>
  );
}

interface FigureLeadsProps {
  segment: Segment;
  scope: FigureScope;
  navigation: ScreenNavigation;
}

function FigureLeads({ segment, scope, navigation }: FigureLeadsProps) {
  const { t, count } = useFigureWords();
  const drillDown = useDrillDown(segment, scope);
  const { ids, related } = drillDown;

  const openExport = () => navigation.navigate('Export', { ...toFigureParams(scope), segment });
  const header = (
    <View style={styles.header}>
      <AppText tone="muted">{drillDown.explanation}</AppText>
      {related.length > 1 && (
        <ChipRow wrap>
          {related.map(each => (
            <Chip
              key={each.segment}
              role="radio"
              label={`${each.label} · ${count(each.count)}`}
              selected={each.segment === segment}
              onPress={() => navigation.setParams({ segment: each.segment })}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );

  return (
    <ScreenFrame
      title={drillDown.title}
      subtitle={drillDown.subtitle}
      onBack={() => navigation.goBack()}
      actions={
        drillDown.mayExport && (
          <RoundButton icon="share-outline" label={t('dashboard.export')} onPress={openExport} />
        )
      }
    >
      {ids && !drillDown.failed ? (
        <LeadList
          ids={ids}
          header={header}
          onOpen={leadId => navigation.navigate('LeadDetail', { leadId })}
          empty={
            <StateMessage
              icon="people-outline"
              title={t('dashboard.noLeads')}
              message={t('dashboard.noLeadsHint')}
            />
          }
        />
      ) : (
        <ScreenScroll>
          {drillDown.failed ? <FailureMessage onRetry={drillDown.retry} /> : <SkeletonList />}
        </ScreenScroll>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm } });
