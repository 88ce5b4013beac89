import { DAY_MS } from '@clinic-crm/core/time';

import { emptyCopy, loadCopyState, NO_COPY, saveCopyState, type CopyState } from './copyState';
import type { ReplicaDatabase } from './database';
import { Outbox, OutboxReader, type OutboxCounts, type OutboxEntry } from './outbox';
import { layOverlay, liftOverlay } from './overlay';
import type { SqlReader, SqlWriter } from './sql';
import { keepStageCounts } from './stageCounts';

const COPY_LIFETIME_MS = 30 * DAY_MS;

export interface CopyOwner {
  serverUrl: string;
  memberId: string;
}

export interface ReplicaChange {
  /** The leads whose rows, history or reminders changed, removed ones included. */
  leadIds: string[] | 'all';
  /** Those of them that changed through no command of this device. */
  byOthers: string[];
  erased: string[];
  isHistoryOnly?: boolean;
}

/** What a transaction works with. It assigns `state` and `change` to have them saved and announced. */
export interface ReplicaWrite {
  readonly tx: SqlWriter;
  readonly outbox: Outbox;
  state: CopyState;
  change?: ReplicaChange;
}

const ownerKey = ({ serverUrl, memberId }: CopyOwner) => `${serverUrl} ${memberId}`;

/** One member's copy of their clinic, and their outbox. */
export class Replica {
  counts: OutboxCounts = { pending: 0, review: 0, accepted: 0 };
  /** Read with each commit, so that sending never queues behind the screens' queries. */
  nextToSend: OutboxEntry[] = [];
  onCommit?: (change: ReplicaChange | undefined) => void;
  isClosed = false;

  private constructor(
    private readonly database: ReplicaDatabase,
    private readonly owner: string,
    public state: CopyState
  ) {}

  /** A copy that is someone else's, or has been out of touch for too long, is wiped first. */
  static async open(database: ReplicaDatabase, member: CopyOwner, nowMs: number): Promise<Replica> {
    const owner = ownerKey(member);
    const stored = await database.read(loadCopyState);
    const replica = new Replica(database, owner, stored);
    const isExpired = stored.lastSyncMs !== null && nowMs - stored.lastSyncMs > COPY_LIFETIME_MS;
    await replica.write(async write => {
      if (stored.owner === owner && !isExpired) {
        if (stored.hasLeads) await keepStageCounts(write.tx);
        return;
      }
      await emptyCopy(write.tx);
      write.state = { ...NO_COPY, owner, needsScrub: stored.owner !== null || stored.needsScrub };
    });
    await replica.scrubIfNeeded();
    return replica;
  }

  read<T>(work: (db: SqlReader, outbox: OutboxReader) => Promise<T>): Promise<T> {
    return this.database.read(db => work(db, new OutboxReader(db, this.owner)));
  }

  async write<T>(work: (write: ReplicaWrite) => Promise<T>): Promise<T> {
    const { result } = await this.database.write(
      async tx => {
        // A late answer must not refill a copy that was wiped, or that is now someone else's.
        if (this.isClosed) throw new Error('The copy is closed.');
        const write: ReplicaWrite = { tx, outbox: new Outbox(tx, this.owner), state: this.state };
        const result = await work(write);
        if (write.state !== this.state) await saveCopyState(tx, write.state);
        const counts = await write.outbox.counts();
        const next = counts.pending > 0 ? await write.outbox.nextToSend() : [];
        return { result, write, counts, next };
      },
      ({ write, counts, next }) => {
        this.state = write.state;
        this.counts = counts;
        this.nextToSend = next;
        this.onCommit?.(write.change);
      }
    );
    return result;
  }

  /** For what a crash may safely lose. It is saved with the next write that changes the state. */
  remember(state: Partial<CopyState>): Promise<void> {
    // In its turn, so that a write under way cannot put the old values back.
    return this.database.read(() => {
      this.state = { ...this.state, ...state };
      return Promise.resolve();
    });
  }

  async scrubIfNeeded(): Promise<void> {
    if (!this.state.needsScrub) return;
    await this.database.scrub();
    await this.write(write => {
      write.state = { ...write.state, needsScrub: false };
      return Promise.resolve();
    });
  }

  close(): void {
    this.isClosed = true;
  }
}

/** Shows these leads again after their commands changed. */
export async function rebuildLeads(write: ReplicaWrite, leadIds: string[]): Promise<void> {
  const { tx, outbox, state } = write;
  await liftOverlay(tx, leadIds);
  if (state.directory) await layOverlay(tx, await outbox.showing(leadIds), state.directory);
  write.change = { leadIds, byOthers: [], erased: [] };
}

/** Leaves nothing of the copy in the file. Outboxes wait for their members, but for `formerMember`'s. */
export async function wipeCopy(database: ReplicaDatabase, formerMember?: CopyOwner): Promise<void> {
  await database.write(async tx => {
    await emptyCopy(tx);
    await saveCopyState(tx, { ...NO_COPY, needsScrub: true });
    if (formerMember) await new Outbox(tx, ownerKey(formerMember)).clear();
  });
  await database.scrub();
}
