import type { MessagePort } from 'node:worker_threads';

import type { Refusal } from '@clinic-crm/core/problems';

import type { JobResult, ReportJob } from './reportJobs';

/** Each job has its own port, which carries a cancel one way and the reply the other. */
export interface JobMessage {
  job: ReportJob;
  port: MessagePort;
}

/** An error loses its class and its own fields between threads, so those travel beside it. */
export type JobReply =
  | { result: JobResult }
  | { refusal: Pick<Refusal, 'status' | 'code'> }
  | { error: Error; code: string | undefined };
