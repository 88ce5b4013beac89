import {
  FILE_TYPES,
  reportFileName,
  reportQuerySchema,
  reportScopeSchema,
  type ExportEntry,
  type ExportLogPage,
  type ReportFormat,
  type ReportSize,
} from '@clinic-crm/core/reports';
import { countField } from '@clinic-crm/core/schemas';
import type { FastifyReply } from 'fastify';
import { object } from 'yup';

import type { ClinicStore } from '../db/clinicStore';
import { defineRoute, type RouteGroup } from '../http/route';
import { FLAG, listOf, NUMBER, objectShape, orNull, TEXT } from '../http/shapes';

import { logExport, readExportLog } from './exportLog';
import type { ReportOrder } from './model/cover';
import { orderOf } from './orders';
import type { JobResult, ReportJob } from './reportJobs';
import { ReportThread } from './reportThread';
import { createSummaries } from './summary';

const MEDIA_TYPES: Record<ReportFormat, string> = {
  json: FILE_TYPES.json.mimeType,
  csv: FILE_TYPES.csv.mimeType,
  xlsx: FILE_TYPES.xlsx.mimeType,
  html: 'text/html',
};

const entryShape = objectShape<ExportEntry>({
  number: NUMBER,
  at: TEXT,
  memberId: orNull(TEXT),
  report: TEXT,
  format: TEXT,
  rows: NUMBER,
  from: orNull(TEXT),
  to: orNull(TEXT),
});

/** Logs the export, then sends it: no file leaves without its line in the log. */
async function sendFile(
  { rows, file }: JobResult,
  order: ReportOrder,
  { format, store, reply }: { format: ReportFormat; store: ClinicStore; reply: FastifyReply }
) {
  const { report, period, memberId } = order;
  if (!file) throw new Error('The report came without its file');
  try {
    const { size } = await file.stat();
    await store.write(tx => logExport(tx, { memberId, report, format, rows, ...period }));
    reply
      .type(format === 'xlsx' ? MEDIA_TYPES.xlsx : `${MEDIA_TYPES[format]}; charset=utf-8`)
      .header('content-length', size)
      .header('content-disposition', `attachment; filename="${reportFileName(order, format)}"`);
    return file.createReadStream({ start: 0, highWaterMark: 256 * 1024 });
  } catch (error) {
    await file.close();
    throw error;
  }
}

export const reportRoutes: RouteGroup = services => {
  const summaries = createSummaries();
  const thread = new ReportThread(err => services.log.error({ err }, 'report thread failed'));
  services.onClose(() => thread.close());

  /** Stops when the client hangs up, which gives null. */
  async function runFor(reply: FastifyReply, job: ReportJob): Promise<JobResult | null> {
    const hungUp = new AbortController();
    if (reply.raw.closed) hungUp.abort();
    reply.raw.once('close', () => hungUp.abort());
    try {
      const result = await thread.run(job, hungUp.signal);
      if (!hungUp.signal.aborted) return result;
      await result.file?.close();
    } catch (error) {
      if (!hungUp.signal.aborted) throw error;
    }
    reply.hijack();
    return null;
  }

  return [
    defineRoute({
      method: 'GET',
      url: '/reports',
      summary: 'Export leads, interactions or the summary; staff get only their own summary',
      access: 'member',
      query: reportQuerySchema,
      produces: Object.values(MEDIA_TYPES),
      handle: async ({ query, reply, ...grant }) => {
        const { store } = grant;
        const { format } = query;
        const order = await orderOf(query, grant, services.now());
        const send = async (job: ReportJob) => {
          const result = await runFor(reply, job);
          return result && sendFile(result, order, { format, store, reply });
        };
        if (order.report !== 'summary') {
          return send({ task: 'list', order, format, ticket: await store.workerTicket() });
        }
        const summary = await summaries.summaryOf(store, order);
        if (format === 'json') return order.outsiders ? { ...summary, byMember: [] } : summary;
        return send({
          task: 'summary',
          order,
          format,
          summary,
          directory: await store.directory(),
        });
      },
    }),
    defineRoute({
      method: 'GET',
      url: '/reports/count',
      summary: 'Count the rows that an export would hold',
      access: 'member',
      query: reportScopeSchema,
      answer: objectShape<ReportSize>({ rows: NUMBER, from: TEXT, to: TEXT }),
      handle: async ({ query, reply, ...grant }) => {
        const { store } = grant;
        const order = await orderOf(query, grant, services.now());
        if (order.report !== 'interactions') {
          const ids = await summaries.leadIdsIn(store, order.segment ?? 'created', order);
          return { rows: ids.length, ...order.period };
        }
        const result = await runFor(reply, {
          task: 'count',
          order,
          ticket: await store.workerTicket(),
        });
        return result && { rows: result.rows, ...order.period };
      },
    }),
    defineRoute({
      method: 'GET',
      url: '/reports/log',
      summary: 'List who exported what, newest first',
      access: 'admin',
      query: object({ before: countField() }),
      answer: objectShape<ExportLogPage>({ entries: listOf(entryShape), more: FLAG }),
      handle: ({ store, query }) => readExportLog(store, query.before),
    }),
  ];
};
