import { isSegment, readFigureParams } from '@clinic-crm/core/dashboard';
import { Refusal } from '@clinic-crm/core/problems';
import { useMemo } from 'react';

import { Banner, RoundButton, ScreenFrame, ScreenScroll } from '@/components/common';
import { ExportChoices } from '@/components/reports/ExportChoices';
import { ExportFooter } from '@/components/reports/ExportFooter';
import type { ScreenProps } from '@/constants/routes';
import { useExport, type ExportOpening } from '@/hooks/reports/useExport';
import { useWords } from '@/i18n';

/** A link that was cut short or edited opens on the defaults. */
function readOpening(params: ScreenParams['Export']): ExportOpening | undefined {
  if (!params) return undefined;
  const { segment = '' } = params;
  try {
    return { ...readFigureParams(params), segment: isSegment(segment) ? segment : undefined };
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

export function ExportScreen({ route, navigation }: ScreenProps<'Export'>) {
  const { t } = useWords();
  const state = useExport(useMemo(() => readOpening(route.params), [route.params]));
  const { isAdmin, isOnline, unsent, sizeFailure } = state;

  return (
    <ScreenFrame
      title={t('reports.title')}
      subtitle={isAdmin ? undefined : t('reports.ownSummary')}
      onBack={() => navigation.goBack()}
      actions={
        isAdmin && (
          <RoundButton
            icon="list-outline"
            label={t('reports.log')}
            onPress={() => navigation.navigate('ExportLog')}
          />
        )
      }
      footer={<ExportFooter state={state} />}
    >
      <ScreenScroll>
        {unsent > 0 && (
          <Banner
            tone="warning"
            message={t('reports.unsent', { count: unsent })}
            action={
              isOnline
                ? { label: t('reports.seeUnsent'), onPress: () => navigation.navigate('Sync') }
                : undefined
            }
          />
        )}
        {sizeFailure && (
          <Banner
            tone="danger"
            message={sizeFailure}
            action={{ label: t('common.retry'), onPress: state.retrySize }}
          />
        )}
        <ExportChoices state={state} />
      </ScreenScroll>
    </ScreenFrame>
  );
}
