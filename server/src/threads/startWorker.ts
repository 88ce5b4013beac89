import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Starts `<name>.worker.ts`, which lies beside the caller both in the source and in the build. */
export function startWorker(name: string, callerUrl: string, options: WorkerOptions): Worker {
  const isSource = callerUrl.endsWith('.ts');
  const entry = new URL(`${name}.worker.${isSource ? 'ts' : 'js'}`, callerUrl);
  return new Worker(isSource ? new URL('workerFromSource.mjs', import.meta.url) : entry, {
    ...options,
    argv: [entry.href],
    execArgv: [],
  });
}
