import { MessageChannel, type Worker } from 'node:worker_threads';

import { Refusal } from '@clinic-crm/core/problems';

import { startWorker } from '../threads/startWorker';

import type { JobMessage, JobReply } from './jobMessages';
import type { JobResult, ReportJob } from './reportJobs';

/** Each list that is being read holds a database connection. Further ones wait. */
const MOST_LISTS_AT_ONCE = 4;
/** Rows live for one page. Under these limits V8 collects them before it grows the heap. */
const resourceLimits = { maxYoungGenerationSizeMb: 16, maxOldGenerationSizeMb: 768 };

function resultOf(reply: JobReply): JobResult {
  if ('result' in reply) return reply.result;
  if ('refusal' in reply) throw new Refusal(reply.refusal.status, reply.refusal.code);
  throw Object.assign(reply.error, { code: reply.code });
}

/** The thread that reads and writes reports, so that no request waits for one. It starts on demand. */
export class ReportThread {
  private worker: Worker | undefined;
  private listsRunning = 0;
  private readonly waiting: (() => void)[] = [];

  constructor(private readonly onCrash: (error: Error) => void) {}

  async run(job: ReportJob, signal: AbortSignal): Promise<JobResult> {
    if (job.task === 'summary') return this.post(job, signal);
    if (this.listsRunning < MOST_LISTS_AT_ONCE) this.listsRunning++;
    else await new Promise<void>(takeOver => this.waiting.push(takeOver));
    try {
      return await this.post(job, signal);
    } finally {
      const next = this.waiting.shift();
      if (next) next();
      else this.listsRunning--;
    }
  }

  async close(): Promise<void> {
    await this.worker?.terminate();
  }

  private started(): Worker {
    this.worker ??= startWorker('report', import.meta.url, { resourceLimits })
      .on('error', this.onCrash)
      .on('exit', () => (this.worker = undefined));
    return this.worker;
  }

  private async post(job: ReportJob, signal: AbortSignal): Promise<JobResult> {
    signal.throwIfAborted();
    const { port1: ours, port2: theirs } = new MessageChannel();
    const cancel = () => ours.postMessage('cancel');
    signal.addEventListener('abort', cancel);
    try {
      const reply = await new Promise<JobReply>((resolve, reject) => {
        ours.once('message', resolve);
        ours.once('close', () => reject(new Error('The report thread stopped')));
        this.started().postMessage({ job, port: theirs } satisfies JobMessage, [theirs]);
      });
      return resultOf(reply);
    } finally {
      signal.removeEventListener('abort', cancel);
      ours.close();
    }
  }
}
