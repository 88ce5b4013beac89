import {
  orientationOf,
  type ExportLogPage,
  type ReportQuery,
  type ReportScope,
  type ReportSize,
} from '@clinic-crm/core/reports';
import { MINUTE_MS } from '@clinic-crm/core/time';
import type { AxiosRequestConfig } from 'axios';

import { api } from '@/services/api';
import { shareFile, sharePdf } from '@/services/files';

/** The largest file, on a poor mobile connection. The member can cancel sooner. */
const EXPORT_TIMEOUT_MS = 10 * MINUTE_MS;

export type ExportProgress =
  { step: 'preparing' | 'printing' } | { step: 'downloading'; share: number };

interface ExportControls {
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

async function download<Body>(
  query: ReportQuery,
  responseType: AxiosRequestConfig['responseType'],
  { signal, onProgress }: ExportControls
) {
  onProgress({ step: 'preparing' });
  const { data, headers } = await api.get<Body>('/reports', {
    params: query,
    responseType,
    signal,
    timeout: EXPORT_TIMEOUT_MS,
    onDownloadProgress: ({ progress }) => onProgress({ step: 'downloading', share: progress ?? 0 }),
  });
  // The server names the file, since it settles the period of "all time".
  const name = /filename="([\w-]+)\./.exec(String(headers['content-disposition']))?.[1];
  return { data, name: name ?? query.report };
}

export const reportCalls = {
  size: async (scope: ReportScope, signal: AbortSignal) =>
    (await api.get<ReportSize>('/reports/count', { params: scope, signal })).data,

  log: async (before?: number) =>
    (await api.get<ExportLogPage>('/reports/log', { params: { before } })).data,

  /** Nothing is saved until the whole file has arrived. */
  async exportAndShare(query: ReportQuery, controls: ExportControls): Promise<void> {
    if (query.format === 'html') {
      const { data, name } = await download<string>(query, 'text', controls);
      controls.onProgress({ step: 'printing' });
      await sharePdf(`${name}.pdf`, data, orientationOf(query.report), controls.signal);
    } else {
      const { data, name } = await download<ArrayBuffer>(query, 'arraybuffer', controls);
      await shareFile(`${name}.${query.format}`, new Uint8Array(data));
    }
  },
};
