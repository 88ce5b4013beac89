import type { BaseLogger } from 'pino';

export interface Job {
  name: string;
  everyMs: number;
  run: () => Promise<unknown>;
}

/** Runs jobs at their intervals, one at a time. A job that fails is tried again at its next turn. */
export function scheduleJobs(jobs: Job[], log: BaseLogger) {
  const timers = new Map<Job, NodeJS.Timeout>();
  let isStopped = false;
  let latest: Promise<unknown> = Promise.resolve();

  function enqueue(job: Job): Promise<unknown> {
    const run = latest.then(() => (isStopped ? undefined : job.run()));
    latest = run.catch((err: unknown) => log.error({ err, job: job.name }, 'job failed'));
    return run;
  }

  function repeat(job: Job, delayMs: number): void {
    const again = () => repeat(job, job.everyMs);
    if (!isStopped)
      timers.set(
        job,
        setTimeout(() => void enqueue(job).then(again, again), delayMs)
      );
  }

  for (const job of jobs) repeat(job, 0);
  return {
    async runAll(): Promise<void> {
      for (const job of jobs) await enqueue(job);
    },
    async stop(): Promise<void> {
      isStopped = true;
      for (const timer of timers.values()) clearTimeout(timer);
      await latest;
    },
  };
}
