import type { LeadCommand } from '@clinic-crm/core/leads';
import type { Instant } from '@clinic-crm/core/model';

import { IN_LIST, type SqlValue, type SqlWriter, type SqlReader } from './sql';
import type { VisibleLead } from './visibleRows';

const SEND_BATCH = 25;

/**
 * `queued`: not yet accepted. `sent`: accepted, and still applied over the server's rows.
 * `seen`: the server's lead now includes it, and only its history entry is awaited.
 * `review`: refused, and kept until the member decides.
 */
export type EntryState = 'queued' | 'sent' | 'seen' | 'review';

/** Why a command needs review. It names other leads by id only, so an erasure leaves nothing here. */
export interface ReviewCause {
  code: string;
  /** The server's words, when it gave the refusal. */
  message?: string;
  fields?: string[];
  changedBy?: string | null;
  changedAt?: Instant;
  matchIds?: string[];
}

export interface NewEntry {
  key: string;
  state: EntryState;
  command: LeadCommand;
  at: Instant;
  /** The lead as the member saw it when they began; null for a new one. */
  opened: VisibleLead | null;
  cause?: ReviewCause;
}

export interface OutboxEntry extends NewEntry {
  position: number;
}

export interface OutboxCounts {
  pending: number;
  review: number;
  /** Sent or seen. */
  accepted: number;
}

/** Until the member decides whether this lead should exist, its other commands wait. */
const holdsLead = ({ state, command, cause }: NewEntry) =>
  state === 'review' && (command.type === 'createLead' || cause?.code === 'duplicate');

function columnsOf(entry: NewEntry): SqlValue[] {
  const { key, state, command, at, opened, cause } = entry;
  const json = JSON.stringify({ command, at, opened, cause });
  return [key, command.leadId, state, Number(holdsLead(entry)), json];
}

/** One member's commands, in the order in which they were done. */
export class OutboxReader<Db extends SqlReader = SqlReader> {
  constructor(
    protected readonly db: Db,
    protected readonly owner: string
  ) {}

  /** All that the server has not accepted. */
  unsettled(): Promise<OutboxEntry[]> {
    return this.select("state IN ('queued', 'review')");
  }

  /** Those to show over the server's rows: of these leads, or else of all. */
  showing(leadIds?: string[]): Promise<OutboxEntry[]> {
    const isShowing = "state IN ('queued', 'sent')";
    return leadIds
      ? this.select(`${isShowing} AND leadId ${IN_LIST}`, [JSON.stringify(leadIds)])
      : this.select(isShowing);
  }

  /** The lead's queued commands that were done after this one. */
  queuedAfter({ command, position }: OutboxEntry): Promise<OutboxEntry[]> {
    return this.select("state = 'queued' AND leadId = ? AND position > ?", [
      command.leadId,
      position,
    ]);
  }

  async find(key: string): Promise<OutboxEntry | undefined> {
    return (await this.select('key = ?', [key]))[0];
  }

  nextToSend(): Promise<OutboxEntry[]> {
    const isFree = `NOT EXISTS (SELECT 1 FROM outbox AS holder WHERE holder.leadId = outbox.leadId
      AND holder.holdsLead = 1 AND holder.owner = outbox.owner AND holder.position < outbox.position)`;
    return this.select(`state = 'queued' AND ${isFree}`, [], SEND_BATCH);
  }

  async counts(): Promise<OutboxCounts> {
    const [counts] = await this.db.all<OutboxCounts>(
      `SELECT count(*) FILTER (WHERE state = 'queued') AS pending,
        count(*) FILTER (WHERE state = 'review') AS review,
        count(*) FILTER (WHERE state IN ('sent', 'seen')) AS accepted FROM outbox WHERE owner = ?`,
      [this.owner]
    );
    return counts ?? { pending: 0, review: 0, accepted: 0 };
  }

  private async select(where: string, params: SqlValue[] = [], limit = -1): Promise<OutboxEntry[]> {
    const rows = await this.db.all<
      Pick<OutboxEntry, 'position' | 'key' | 'state'> & { json: string }
    >(
      `SELECT position, key, state, json FROM outbox WHERE owner = ? AND ${where}
        ORDER BY position LIMIT ${limit}`,
      [this.owner, ...params]
    );
    return rows.map(({ json, ...row }) => ({ ...(JSON.parse(json) as NewEntry), ...row }));
  }
}

export class Outbox extends OutboxReader<SqlWriter> {
  add(entry: NewEntry): Promise<void> {
    return this.db.run(
      'INSERT INTO outbox (key, leadId, state, holdsLead, json, owner) VALUES (?, ?, ?, ?, ?, ?)',
      [...columnsOf(entry), this.owner]
    );
  }

  /** Rewrites an entry in its place. One that an erasure has removed stays removed. */
  update(entry: OutboxEntry): Promise<void> {
    return this.db.run(
      'UPDATE outbox SET key = ?, leadId = ?, state = ?, holdsLead = ?, json = ? WHERE position = ?',
      [...columnsOf(entry), entry.position]
    );
  }

  remove({ position }: OutboxEntry): Promise<void> {
    return this.db.run('DELETE FROM outbox WHERE position = ?', [position]);
  }

  markSent(entries: OutboxEntry[]): Promise<void> {
    return this.db.run(`UPDATE outbox SET state = 'sent' WHERE position ${IN_LIST}`, [
      JSON.stringify(entries.map(({ position }) => position)),
    ]);
  }

  /** For these leads, or else for all, the server's rows now include every sent command. */
  markSeen(leadIds?: string[]): Promise<void> {
    const sql = "UPDATE outbox SET state = 'seen' WHERE owner = ? AND state = 'sent'";
    return leadIds
      ? this.db.run(`${sql} AND leadId ${IN_LIST}`, [this.owner, JSON.stringify(leadIds)])
      : this.db.run(sql, [this.owner]);
  }

  /** Forgets the seen commands, and returns their leads' ids. */
  async dropSeen(): Promise<string[]> {
    const dropped = await this.db.all<{ key: string; leadId: string }>(
      "DELETE FROM outbox WHERE owner = ? AND state = 'seen' RETURNING key, leadId",
      [this.owner]
    );
    if (dropped.length > 0) {
      const keys = JSON.stringify(dropped.map(({ key }) => key));
      await this.db.run(`DELETE FROM interactions WHERE pendingKey ${IN_LIST}`, [keys]);
    }
    return dropped.map(({ leadId }) => leadId);
  }

  /** A restored server may have lost what it accepted. The keys make sending it again safe. */
  requeueAccepted(): Promise<void> {
    return this.db.run(
      "UPDATE outbox SET state = 'queued' WHERE owner = ? AND state IN ('sent', 'seen')",
      [this.owner]
    );
  }

  clear(): Promise<void> {
    return this.db.run('DELETE FROM outbox WHERE owner = ?', [this.owner]);
  }
}
