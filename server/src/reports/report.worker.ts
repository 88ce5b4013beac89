import { parentPort } from 'node:worker_threads';

import { Refusal } from '@clinic-crm/core/problems';

import { codeOf } from '../db/faults';

import type { JobMessage, JobReply } from './jobMessages';
import { runJob } from './reportJobs';

function failureReply(error: unknown): JobReply {
  if (error instanceof Refusal) return { refusal: { status: error.status, code: error.code } };
  const fault = error instanceof Error ? error : new Error(String(error));
  // A driver's own kind of error would arrive as a bare object.
  const plain = Object.assign(new Error(fault.message), { stack: fault.stack });
  return { error: plain, code: codeOf(fault) };
}

async function answer({ job, port }: JobMessage): Promise<void> {
  const cancelled = new AbortController();
  port.once('message', () => cancelled.abort());
  try {
    const result = await runJob(job, cancelled.signal);
    port.postMessage({ result } satisfies JobReply, result.file ? [result.file] : []);
  } catch (error) {
    port.postMessage(failureReply(error));
  }
}

parentPort?.on('message', (message: JobMessage) => void answer(message));
