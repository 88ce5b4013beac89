import {
  choiceOf,
  describeSegment,
  ignoresPeriod,
  periodOf,
  formatPeriod,
  type FigureScope,
  type LeadFilters,
  type PeriodChoice,
  type Segment,
} from '@clinic-crm/core/dashboard';
import { describeProblem } from '@clinic-crm/core/problems';
import {
  reportFileName,
  sizeRefusal,
  type ReportFormat,
  type ReportKind,
  type ReportScope,
} from '@clinic-crm/core/reports';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useFigureWords, useRowNames } from '@/hooks/dashboard/useFigureWords';
import { useStoreSelector } from '@/hooks/store';
import { useDirectory, useIsOnline, useReplicaChanges } from '@/hooks/sync';
import { useToday } from '@/hooks/time/useToday';
import { describeError } from '@/services/api';
import { reportCalls } from '@/services/reports/reportCalls';
import { selectStanding } from '@/store/selectors/syncSelectors';

import { useColumnChoice } from './useColumnChoice';
import { useExportRun } from './useExportRun';

/** What the screen opens on, when the dashboard opens it. */
export interface ExportOpening extends FigureScope {
  /** A drill-down, which is exported as it stands. */
  segment?: Segment;
}

interface Choices {
  report: ReportKind;
  format: ReportFormat;
  /** Null stands for all time. */
  period: PeriodChoice | null;
  filters: LeadFilters;
  outsiders: boolean;
}

function useChoices(opening: ExportOpening | undefined) {
  const { me } = useDirectory();
  const today = useToday();
  const isAdmin = me.role === 'admin';
  const [chosen, setChosen] = useState<Choices>({
    report: opening && !opening.segment ? 'summary' : 'leads',
    format: 'xlsx',
    period: opening ? choiceOf(opening.period, today) : { preset: 30 },
    filters: opening?.filters ?? {},
    outsiders: false,
  });
  // Staff export only their own summary.
  const choices: Choices = isAdmin
    ? chosen
    : { ...chosen, report: 'summary', filters: { ...chosen.filters, ownerId: me.id } };
  const segment = isAdmin ? opening?.segment : undefined;
  const scope: ReportScope = {
    report: choices.report,
    ...(choices.period && periodOf(choices.period, today)),
    ...choices.filters,
    segment,
  };
  const choose = (changes: Partial<Choices>) => setChosen(before => ({ ...before, ...changes }));
  return { choices, choose, scope, segment, isAdmin, today };
}

/** The server counts, since it is the server's rows that the file will hold. */
function useReportSize(scope: ReportScope, isOnline: boolean) {
  const size = useQuery({
    queryKey: ['reportSize', scope],
    queryFn: ({ signal }) => reportCalls.size(scope, signal),
    enabled: isOnline,
    gcTime: 0,
  });
  useReplicaChanges(() => {
    if (isOnline) void size.refetch();
  });
  return size;
}

export function useExport(opening: ExportOpening | undefined) {
  const { t, terms, language, plural } = useFigureWords();
  const names = useRowNames();
  const isOnline = useIsOnline();
  const { pending, review } = useStoreSelector(selectStanding);
  const { scope, segment, ...choosing } = useChoices(opening);
  const { report, format, filters, outsiders } = choosing.choices;
  const isList = report !== 'summary';
  const columns = useColumnChoice(isList ? report : 'leads');
  const size = useReportSize(scope, isOnline);
  const run = useExportRun({
    ...scope,
    format,
    lang: language,
    ...(isList ? { columns: columns.chosen.join(',') } : { outsiders }),
  });

  const rows = size.data?.rows;
  const refusal = isList && rows !== undefined ? sizeRefusal(format, rows) : undefined;
  // The wait for a reply is the whole clinic's, whatever the filters.
  const { ownerId, source, examId, imported } = segment === 'waiting' ? {} : filters;
  const privacy = outsiders ? t('reports.countsOnly') : t('reports.noPatientData');
  const description = [
    rows !== undefined && t(isList ? 'reports.rows' : 'reports.leads', plural(rows)),
    ownerId ? names.member(ownerId) : t('reports.wholeClinic'),
    source && terms.source[source],
    examId && names.exam(examId),
    imported === false && t('reports.importedLeftOut'),
    isList ? t('reports.patientData') : privacy,
  ];

  return {
    ...choosing,
    ...run,
    isOnline,
    drillDown: segment &&
      opening && {
        title: describeSegment(segment, names, language),
        period: ignoresPeriod(segment)
          ? t('dashboard.asOfNow')
          : formatPeriod(opening.period, language),
      },
    columns: isList ? columns : undefined,
    fileName:
      size.data &&
      reportFileName({ report, period: size.data, language }, format === 'html' ? 'pdf' : format),
    description: description.filter(Boolean).join(' · '),
    isEmpty: rows === 0,
    tooLarge: refusal && describeProblem(refusal, language),
    sizeFailure: isOnline && size.error ? describeError(size.error) : undefined,
    retrySize: () => size.refetch(),
    unsent: pending + review,
    // A summary without new leads still has its other figures.
    canExport: isOnline && columns.isReady && !refusal && !(isList && rows === 0),
  };
}

export type ExportState = ReturnType<typeof useExport>;
