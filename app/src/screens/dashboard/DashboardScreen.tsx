import { toFigureParams, type Segment } from '@clinic-crm/core/dashboard';

import {
  FailureMessage,
  RoundButton,
  ScreenFrame,
  ScreenScroll,
  SkeletonList,
} from '@/components/common';
import { FigureControls } from '@/components/dashboard/FigureControls';
import { Figures } from '@/components/dashboard/Figures';
import { ImportedNotice } from '@/components/dashboard/ImportedNotice';
import { SyncStatusLine } from '@/components/sync';
import type { ScreenProps } from '@/constants/routes';
import { useDashboard } from '@/hooks/dashboard/useDashboard';
import { useWords } from '@/i18n';

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>) {
  const { t } = useWords();
  const dashboard = useDashboard();
  const { summary, scope, chooseFilters } = dashboard;

  const open = (segment: Segment) =>
    navigation.navigate('DrillDown', { ...toFigureParams(scope), segment });
  const openExport = () => navigation.navigate('Export', toFigureParams(dashboard.exportScope));

  return (
    <ScreenFrame
      title={t('dashboard.title')}
      subtitle={<SyncStatusLine />}
      width="wide"
      actions={
        <RoundButton icon="share-outline" label={t('dashboard.export')} onPress={openExport} />
      }
    >
      <ScreenScroll onRefresh={dashboard.refresh}>
        <FigureControls
          today={dashboard.today}
          choice={dashboard.choice}
          filters={scope.filters}
          onChoose={dashboard.choosePeriod}
          onFilter={chooseFilters}
        />
        <ImportedNotice
          count={summary?.imported ?? 0}
          filters={scope.filters}
          onChange={chooseFilters}
          onOpen={open}
        />
        {dashboard.failed && <FailureMessage onRetry={dashboard.retry} />}
        {!dashboard.failed &&
          (summary ? <Figures summary={summary} onOpen={open} /> : <SkeletonList height={120} />)}
      </ScreenScroll>
    </ScreenFrame>
  );
}
