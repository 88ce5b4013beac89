import { timeOrderedId, type LeadCommand } from '@clinic-crm/core/leads';
import type { Instant } from '@clinic-crm/core/model';
import type { LeadChanges } from '@clinic-crm/core/schemas';
import { earlierOf, toInstant } from '@clinic-crm/core/time';

import type { ClinicDirectory } from '../replica/copyState';
import type { ReplicaDatabase } from '../replica/database';
import type { NewEntry, OutboxCounts, OutboxReader } from '../replica/outbox';
import { Replica, type CopyOwner, type ReplicaChange } from '../replica/replica';
import type { SqlReader } from '../replica/sql';
import { findLead, type VisibleLead } from '../replica/visibleRows';

import { changedFields, isSameValue } from './changedFields';
import { Emitter } from './emitter';
import { Exchange, type AccessLoss, type Setback } from './exchange';
import { queueCommand } from './queueing';
import { decide, LEFT_UNSAVED, type Decision } from './review/decisions';
import { SyncLoop, type LoadProgress, type SyncClock } from './syncLoop';
import type { SyncTransport } from './transport';

interface EngineParts {
  database: ReplicaDatabase;
  member: CopyOwner;
  transport: SyncTransport;
  clock: SyncClock;
  randomId: () => string;
}

export interface SyncStanding extends Omit<OutboxCounts, 'accepted'> {
  /** Every lead has reached the device at least once. */
  hasLeads: boolean;
  isCurrent: boolean;
  setback: Setback | null;
  progress: LoadProgress | null;
  lastSyncAt: Instant | null;
}

export type UnsavedWork = Pick<NewEntry, 'command' | 'opened'> & { at?: Instant };

interface EngineEvents {
  change: ReplicaChange;
  /** After every commit and every request; it also covers the directory. */
  standing: SyncStanding;
  /** The keys of commands that have just gone to review. */
  refused: string[];
  accessLost: AccessLoss;
  /** A sync that the member asked for got no answer in time. */
  slow: undefined;
}

/** The device's side of sync. Screens read its copy and write to its outbox, online or not. */
export class SyncEngine extends Emitter<EngineEvents> {
  readonly newId: () => string;
  private readonly clock: SyncClock;
  private readonly loop: SyncLoop;
  private announced?: { standing: SyncStanding; directory: ClinicDirectory | null };

  private constructor(
    private readonly replica: Replica,
    { member, transport, clock, randomId }: EngineParts
  ) {
    super();
    this.newId = () => timeOrderedId(clock.now(), randomId());
    this.clock = clock;
    this.loop = new SyncLoop({
      replica,
      clock,
      exchange: new Exchange({ replica, transport, ...member, deviceNow: clock.now }),
      onStatus: () => this.announceStanding(),
      onRefused: keys => this.emit('refused', keys),
      onAccessLost: loss => this.emit('accessLost', loss),
    });
    replica.onCommit = change => {
      if (change) this.emit('change', change);
      this.announceStanding();
    };
  }

  /** Opens the copy without touching the network. `wake` starts the syncing. */
  static async open(parts: EngineParts): Promise<SyncEngine> {
    const { database, member, clock } = parts;
    return new SyncEngine(await Replica.open(database, member, clock.now()), parts);
  }

  get directory(): ClinicDirectory | null {
    return this.replica.state.directory;
  }

  get standing(): SyncStanding {
    const { hasLeads, lastSyncMs, clockOffsetMs } = this.replica.state;
    const { isCurrent, setback, progress } = this.loop;
    const lastSyncAt = lastSyncMs === null ? null : toInstant(lastSyncMs + clockOffsetMs);
    const { pending, review } = this.replica.counts;
    return { pending, review, hasLeads, isCurrent, setback, progress, lastSyncAt };
  }

  /** The time on the server's clock, whatever the device's says. */
  readonly now = (): Instant => toInstant(this.clock.now() + this.replica.state.clockOffsetMs);

  readonly read = <T>(work: (db: SqlReader, outbox: OutboxReader) => Promise<T>): Promise<T> =>
    this.replica.read(work);

  /**
   * Resolves once the command is stored. Rejects with the rule's `Refusal`. A sheet passes the lead
   * that it `opened` on, which may have changed or gone by the time it is saved.
   */
  async submit(
    command: Exclude<LeadCommand, { type: 'editLead' }>,
    { at, opened }: { at?: Instant; opened?: VisibleLead } = {}
  ): Promise<void> {
    await this.queue(command, opened ?? null, earlierOf(at ?? null, this.now()));
  }

  /** `opened` is the lead as the member saw it when they began. Resolves to the lead as now shown. */
  async edit(
    opened: VisibleLead,
    typed: LeadChanges,
    { allowDuplicate }: { allowDuplicate?: boolean } = {}
  ): Promise<VisibleLead | null> {
    const changes = changedFields(opened, typed);
    if (Object.keys(changes).length === 0) return this.read(db => findLead(db, opened.id));
    const command = { type: 'editLead', leadId: opened.id, changes, allowDuplicate } as const;
    return this.queue(command, opened, this.now());
  }

  /** Keeps a form that is closed under its member. It may be half typed, so it is not sent. */
  keepUnsaved({ at, ...work }: UnsavedWork): Promise<void> {
    const entry = { ...work, key: this.newId(), at: earlierOf(at ?? null, this.now()) };
    return this.replica.write(({ outbox }) =>
      outbox.add({ ...entry, state: 'review', cause: { code: LEFT_UNSAVED } })
    );
  }

  /** Settles a command in review. One that is already settled, or erased, is left alone. */
  async resolve(key: string, decision: Decision): Promise<void> {
    await this.replica.write(async write => {
      const entry = await write.outbox.find(key);
      const { directory } = write.state;
      if (entry?.state !== 'review' || !directory) return;
      await decide({ write, entry, directory, newId: this.newId, now: this.now() }, decision);
    });
    this.wake();
  }

  /** Something may have changed on the server, or the way to it. */
  readonly wake = (options?: { retry: boolean }): void => void this.loop.wake(options);

  /** Sends and pulls for a member who is waiting. A failure shows in `standing`. */
  readonly syncNow = async (): Promise<void> => {
    await this.loop.wake({ retry: true });
    if (this.loop.setback === 'timeout') this.emit('slow', undefined);
  };

  idle(): Promise<void> {
    return this.loop.idle();
  }

  stop(): void {
    this.loop.stop();
    this.replica.close();
  }

  private async queue(command: LeadCommand, opened: VisibleLead | null, at: Instant) {
    const key = this.newId();
    const { state, lead } = await this.replica.write(async write => ({
      state: await queueCommand(write, { key, command, opened, at }),
      lead: await findLead(write.tx, command.leadId),
    }));
    if (state === 'review') this.emit('refused', [key]);
    this.wake();
    return lead;
  }

  private announceStanding(): void {
    const { standing, directory, announced } = this;
    if (directory === announced?.directory && isSameValue(standing, announced.standing)) return;
    this.announced = { standing, directory };
    this.emit('standing', standing);
  }
}
