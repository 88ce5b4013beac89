import type { FunnelRow } from '@clinic-crm/core/dashboard';

import { AppText } from '@/components/common';
import { useFigureWords, useRowNames } from '@/hooks/dashboard/useFigureWords';
import { usePalette } from '@/theme';

import { BarList, type BarItem } from './BarList';
import { FigurePanel } from './HowCounted';
import type { SectionProps } from './sectionProps';

export function FunnelPanel({ summary, onOpen }: SectionProps) {
  const { t, terms, rate, duration, plural } = useFigureWords();
  const palette = usePalette();

  const captionOf = ({ step, open, lost, timeInStage }: FunnelRow) => {
    const isLast = step === 'done';
    return [
      !isLast && open > 0 && t('dashboard.stillOpen', plural(open)),
      lost > 0 && t(isLast ? 'dashboard.lostLater' : 'dashboard.lost', plural(lost)),
      timeInStage.count > 0 && t('dashboard.inStage', { time: duration(timeInStage.medianMs) }),
    ]
      .filter(Boolean)
      .join(' · ');
  };
  const items = summary.funnel.map((row): BarItem => ({
    segment: `created:reached:${row.step}`,
    label: terms.stage[row.step],
    count: row.reached,
    color: palette.stage[row.step],
    note: row.wentOnRate === null ? undefined : t('dashboard.goOn', { rate: rate(row.wentOnRate) }),
    caption: captionOf(row),
  }));
  return (
    <FigurePanel figure="funnel" alsoExplains={['timeInStage']}>
      <BarList items={items} onOpen={onOpen} />
    </FigurePanel>
  );
}

export function SourcesPanel({ summary, onOpen }: SectionProps) {
  const { t, terms, rate } = useFigureWords();
  const palette = usePalette();
  const items = summary.bySource.map(({ source, created, conversionRate }): BarItem => ({
    segment: `created:source:${source}`,
    label: terms.source[source],
    count: created,
    color: palette.info,
    note: t('dashboard.convert', { rate: rate(conversionRate) }),
  }));
  return (
    <FigurePanel figure="sources">
      <BarList items={items} onOpen={onOpen} />
    </FigurePanel>
  );
}

export function ExamsPanel({ summary, onOpen }: SectionProps) {
  const { t, rate } = useFigureWords();
  const names = useRowNames();
  const palette = usePalette();
  const items = summary.byExam.map(({ examId, created, conversionRate }): BarItem => ({
    segment: `created:exam:${examId ?? ''}`,
    label: names.exam(examId),
    count: created,
    color: examId === null ? palette.softInfo : palette.info,
    note: t('dashboard.convert', { rate: rate(conversionRate) }),
  }));
  return (
    <FigurePanel figure="exams">
      <BarList items={items} onOpen={onOpen} />
    </FigurePanel>
  );
}

export function LossesPanel({ summary, onOpen }: SectionProps) {
  const { t, count: formatted } = useFigureWords();
  const names = useRowNames();
  const palette = usePalette();
  const items = summary.lossReasons.map(({ reason, count, from }): BarItem => ({
    segment: `created:reason:${reason ?? ''}`,
    label: names.reason(reason),
    count,
    color: palette.danger,
    caption: from.map(each => `${names.lostFrom(each.stage)} ${formatted(each.count)}`).join(' · '),
  }));
  return (
    <FigurePanel figure="lossReasons">
      {items.length > 0 ? (
        <BarList items={items} onOpen={onOpen} />
      ) : (
        <AppText tone="muted">{t('dashboard.noLosses')}</AppText>
      )}
    </FigurePanel>
  );
}
