import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Instant } from '@clinic-crm/core/model';
import { Refusal } from '@clinic-crm/core/problems';
import { CompiledQuery } from 'kysely';

import { readHead, selectHead, type Head } from './clinicReader';
import { ClinicWrite, type Announcement } from './clinicWrite';
import type { Connection } from './connection';
import { precompiled } from './precompiled';
import type { Db, Row } from './schema';
import { earlierOutcome, refusalOutcome, type Author, type LoggedOutcome } from './writeLog';

export interface WriteJob<Answer = unknown> {
  author?: Author;
  /** Running it again after a rollback is harmless, and it never writes through `tx.accounts`. */
  isRepeatable?: boolean;
  run(tx: ClinicWrite): Promise<{ receipt?: unknown; answer: Answer }>;
  /** Answers for a key that was already applied. Without it, the author's key is ignored. */
  replay?(tx: ClinicWrite, receipt: unknown): Promise<Answer>;
}

export interface QueueOptions {
  now(): Instant;
  announce(clinicId: string, announcements: Announcement[]): void;
}

interface Waiting {
  job: WriteJob;
  resolve: (answer: unknown) => void;
  reject: (error: unknown) => void;
}

/** What one job came to. Its caller hears of it only after the commit. */
interface Attempt {
  settle(): void;
  /** Set when it takes a place in the log. */
  outcome?: LoggedOutcome;
  applied?: boolean;
}

/** Under PostgreSQL's 64 savepoints per transaction, past which every reader slows down. */
const MAX_GROUP = 32;
const SAVEPOINT = CompiledQuery.raw('savepoint job');
const UNDO_JOB = CompiledQuery.raw('rollback to savepoint job');

const readHeadForUpdate = precompiled((db, clinicId: string) =>
  selectHead(db, clinicId).forUpdate()
);

/** A job failed midway with no savepoint to return to. */
class NeedsSavepoints extends Error {}

const keyOf = (job: WriteJob) => (job.replay ? job.author?.key : undefined);

/**
 * Runs each clinic's writes one after another. Those that are waiting together share a
 * transaction, and so one flush to disk, yet each fails alone.
 */
export class WriteQueue {
  private readonly waiting = new Map<string, Waiting[]>();

  constructor(
    private readonly connection: Connection,
    private readonly options: QueueOptions
  ) {}

  submit<Answer>(clinicId: string, job: WriteJob<Answer>): Promise<Answer> {
    return new Promise((resolve, reject) => {
      const entry = { job, resolve: resolve as Waiting['resolve'], reject };
      const queue = this.waiting.get(clinicId);
      if (queue) queue.push(entry);
      else void this.drain(clinicId, [entry]);
    });
  }

  private async drain(clinicId: string, queue: Waiting[]): Promise<void> {
    this.waiting.set(clinicId, queue);
    while (queue.length > 0) {
      await gather(queue);
      const group = takeGroup(queue);
      try {
        const { attempts, announcements } = await this.commit(clinicId, group);
        for (const attempt of attempts) attempt.settle();
        this.options.announce(clinicId, announcements);
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
    }
    this.waiting.delete(clinicId);
  }

  /** A savepoint copies every page that its job changes, so repeatable jobs first try without. */
  private async commit(clinicId: string, group: Waiting[]) {
    const run = (hasSavepoints: boolean) =>
      this.connection.db
        .transaction()
        .execute(transaction => this.runGroup(transaction, clinicId, group, hasSavepoints));
    try {
      return await run(!group.every(({ job }) => job.isRepeatable));
    } catch (error) {
      if (error instanceof NeedsSavepoints) return run(true);
      throw error;
    }
  }

  private async runGroup(
    transaction: Db,
    clinicId: string,
    group: Waiting[],
    hasSavepoints: boolean
  ) {
    let head = await this.lockHead(transaction, clinicId);
    const attempts: Attempt[] = [];
    const announcements: Announcement[] = [];
    const log: Row<'writes'>[] = [];

    for (const entry of group) {
      const tx = new ClinicWrite(this.connection, transaction, head, this.options.now());
      const attempt = await attemptJob(transaction, tx, entry, hasSavepoints);
      attempts.push(attempt);
      if (attempt.applied) announcements.push(...announcementsOf(tx));
      if (attempt.outcome) {
        log.push(logRow(tx, entry.job, attempt.outcome));
        head = tx.headAfter();
      }
    }
    if (log.length > 0) {
      await this.connection.saveRows(transaction, [
        { table: 'writes', rows: log, replace: false },
        { table: 'clinicHeads', rows: [head], replace: true },
      ]);
    }
    return { attempts, announcements };
  }

  /** Makes other processes wait. SQLite's transaction has already locked the whole file. */
  private async lockHead(transaction: Db, clinicId: string): Promise<Head> {
    const lock = this.connection.engine === 'postgres' ? readHeadForUpdate : readHead;
    const [head] = await lock(transaction, clinicId);
    return head ?? { clinicId, seq: 0, anchor: '', directoryAnchor: '' };
  }
}

/** Lets requests join for as long as each turn of the event loop brings more. It never sleeps. */
async function gather(queue: Waiting[]): Promise<void> {
  let seen: number;
  do {
    seen = queue.length;
    await nextTurn();
  } while (queue.length > seen && queue.length < MAX_GROUP);
}

/** A group's log is written at its end, so a retry must wait for the group after its original. */
function takeGroup(queue: Waiting[]): Waiting[] {
  const keys = queue.slice(0, MAX_GROUP).map(({ job }) => keyOf(job));
  const retry = keys.findIndex((key, index) => key !== undefined && keys.indexOf(key) < index);
  return queue.splice(0, retry === -1 ? MAX_GROUP : retry);
}

async function attemptJob(
  transaction: Db,
  tx: ClinicWrite,
  entry: Waiting,
  hasSavepoint: boolean
): Promise<Attempt> {
  const { job, resolve, reject } = entry;
  const key = keyOf(job);
  let isFirstUseOfKey = false;
  if (hasSavepoint) await transaction.executeQuery(SAVEPOINT);
  try {
    if (job.author && key !== undefined) {
      const earlier = await earlierOutcome(tx, job.author, key);
      if (earlier) {
        const answer = await job.replay?.(tx, earlier.receipt);
        return { settle: () => resolve(answer) };
      }
      isFirstUseOfKey = true;
    }
    const { receipt, answer } = await job.run(tx);
    const applied = tx.changedTables.size > 0;
    const outcome = applied || isFirstUseOfKey ? { receipt } : undefined;
    return { settle: () => resolve(answer), outcome, applied };
  } catch (error) {
    if (hasSavepoint) {
      await transaction.executeQuery(UNDO_JOB).catch(() => {
        // The whole transaction is lost (a full disk, a dropped connection), and this is why.
        throw error;
      });
    } else if (!(error instanceof Refusal) || tx.changedTables.size > 0) {
      throw new NeedsSavepoints();
    }
    const isFinal = isFirstUseOfKey && error instanceof Refusal && error.status < 429;
    return { settle: () => reject(error), outcome: isFinal ? refusalOutcome(error) : undefined };
  }
}

const announcementsOf = ({ announcements }: ClinicWrite): Announcement[] =>
  announcements.length > 0 ? announcements : [['clinic:changed', {}]];

function logRow(tx: ClinicWrite, job: WriteJob, outcome: LoggedOutcome): Row<'writes'> {
  return {
    clinicId: tx.clinicId,
    seq: tx.seq,
    anchor: tx.anchor,
    at: tx.now,
    memberId: job.author?.memberId ?? null,
    key: keyOf(job) ?? null,
    action: job.author?.action ?? null,
    outcome: JSON.stringify(outcome),
  };
}
