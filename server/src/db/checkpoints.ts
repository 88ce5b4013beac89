import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';

import type Sqlite from 'better-sqlite3';

import { startWorker } from '../threads/startWorker';

/** Few enough to copy between two commits: SQLite flushes only a pass that no commit overtook. */
const PAGES_PER_PASS = 300;

/**
 * Copies SQLite's journal into the database from another thread. That leaves little or nothing to
 * the automatic checkpoint, which holds up every request while it runs.
 */
export class Checkpoints {
  private readonly progress: Sqlite.Statement<[], { log: number; checkpointed: number }>;
  private worker: Worker | undefined;
  private pass: Promise<void> | undefined;

  constructor(private readonly handle: Sqlite.Database) {
    this.progress = handle.prepare('pragma wal_checkpoint(NOOP)');
  }

  afterCommit(): void {
    this.pass ??= this.copyIfDue()
      // The commit stands, and the journal keeps its pages for the next checkpoint.
      .catch(() => undefined)
      .finally(() => (this.pass = undefined));
  }

  /** Resolves once the other thread has let go of the journal. */
  async idle(): Promise<void> {
    await this.pass;
  }

  async stop(): Promise<void> {
    await this.idle();
    await this.worker?.terminate();
  }

  private async copyIfDue(): Promise<void> {
    const { log = 0, checkpointed = 0 } = this.progress.get() ?? {};
    if (log - checkpointed < PAGES_PER_PASS) return;
    this.worker ??= startWorker('checkpoint', import.meta.url, { workerData: this.handle.name }).on(
      'error',
      () => (this.worker = undefined)
    );
    this.worker.postMessage('copy');
    await once(this.worker, 'message');
  }
}
