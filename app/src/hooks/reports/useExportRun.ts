import type { ReportQuery } from '@clinic-crm/core/reports';
import { useEffect, useRef, useState } from 'react';

import { useWords } from '@/i18n';
import { ApiFailure } from '@/services/api';
import { reportCalls, type ExportProgress } from '@/services/reports/reportCalls';
import { haptics } from '@/utils/haptics';

/**
 * One export at a time, from the request to the share sheet. Leaving the screen or changing the
 * query cancels it, so that the file which is shared is always the one that the screen describes.
 */
export function useExportRun(query: ReportQuery) {
  const { t } = useWords();
  const running = useRef<AbortController>(undefined);
  const [progress, setProgress] = useState<ExportProgress>();
  const [failure, setFailure] = useState<string>();

  const cancel = () => {
    running.current?.abort();
    running.current = undefined;
    setProgress(undefined);
  };

  const queryText = JSON.stringify(query);
  useEffect(
    () => () => {
      cancel();
      setFailure(undefined);
    },
    [queryText]
  );

  const start = async () => {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (next: ExportProgress) => {
      if (!signal.aborted) setProgress(next);
    };
    setFailure(undefined);
    try {
      await reportCalls.exportAndShare(query, { signal, onProgress });
      if (!signal.aborted) haptics.success();
    } catch (error) {
      if (signal.aborted) return;
      setFailure(error instanceof ApiFailure ? error.message : t('reports.notSaved'));
    }
    // Which also silences a progress event that comes late.
    if (!signal.aborted) cancel();
  };

  return { progress, failure, start, cancel };
}
