import {
  describeSegment,
  distinguishSegment,
  figureOf,
  formatPeriod,
  ignoresPeriod,
  leadsBehind,
  relatedSegments,
  segmentMatcher,
  type FigureScope,
  type Segment,
} from '@clinic-crm/core/dashboard';
import { useMemo } from 'react';

import { useDirectory } from '@/hooks/sync';

import { useFigureBasis } from './useFigureBasis';
import { useFigureWords, useRowNames } from './useFigureWords';

export function useDrillDown(segment: Segment, scope: FigureScope) {
  const { t, terms, words, language } = useFigureWords();
  const names = useRowNames();
  const { leads, query, failed, retry } = useFigureBasis(scope);

  const ids = useMemo(() => leads && leadsBehind(leads, segment, query), [leads, segment, query]);
  const related = useMemo(
    () =>
      relatedSegments(segment)
        .map(each => ({
          segment: each,
          label: distinguishSegment(each, names, language),
          count: leads?.filter(segmentMatcher(each, query)).length ?? 0,
        }))
        .filter(each => each.count > 0 || each.segment === segment),
    [leads, segment, query, names, language]
  );

  // The wait for a reply is the whole clinic's, whatever the filters.
  const { ownerId, source, examId, imported } = segment === 'waiting' ? {} : scope.filters;
  const conditions = [
    ids && words.leads(ids.length),
    ignoresPeriod(segment) ? t('dashboard.asOfNow') : formatPeriod(scope.period, language),
    ownerId && names.member(ownerId),
    source && terms.source[source],
    examId && names.exam(examId),
    imported === false && t('dashboard.importedLeftOut'),
  ];

  return {
    ids,
    related,
    failed,
    retry,
    title: describeSegment(segment, names, language),
    subtitle: conditions.filter(Boolean).join(' · '),
    explanation: words.counted[figureOf(segment)],
    mayExport: useDirectory().me.role === 'admin',
  };
}
