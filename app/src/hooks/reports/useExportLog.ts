import { formatPeriod } from '@clinic-crm/core/dashboard';
import type { ExportEntry, ExportLogPage } from '@clinic-crm/core/reports';
import { formatMoment } from '@clinic-crm/core/time';
import { useInfiniteQuery } from '@tanstack/react-query';

import { useFigureWords, useRowNames } from '@/hooks/dashboard/useFigureWords';
import { useDirectory } from '@/hooks/sync';
import { describeError } from '@/services/api';
import { reportCalls } from '@/services/reports/reportCalls';

export function useExportLog() {
  const { t, language, plural } = useFigureWords();
  const names = useRowNames();
  const { timeZone } = useDirectory().clinic;
  const log = useInfiniteQuery({
    queryKey: ['exportLog'],
    queryFn: ({ pageParam }: { pageParam?: number }) => reportCalls.log(pageParam),
    initialPageParam: undefined,
    getNextPageParam: ({ entries, more }: ExportLogPage) =>
      more ? entries.at(-1)?.number : undefined,
    gcTime: 0,
  });

  const worded = ({ number, at, memberId, report, format, rows, from, to }: ExportEntry) => ({
    number,
    title: `${t(`reports.report_${report}`)} · ${t(`reports.format_${format}`)}`,
    what: [
      t(report === 'summary' ? 'reports.leads' : 'reports.rows', plural(rows)),
      from && to && formatPeriod({ from, to }, language),
    ]
      .filter(Boolean)
      .join(' · '),
    who: memberId ? names.member(memberId) : t('reports.operator'),
    when: formatMoment(at, timeZone, language),
  });

  return {
    entries: log.data?.pages.flatMap(page => page.entries.map(worded)),
    failure: log.error ? describeError(log.error) : undefined,
    refresh: log.refetch,
    loadMore: () => {
      if (log.hasNextPage && !log.isFetching) void log.fetchNextPage();
    },
  };
}
