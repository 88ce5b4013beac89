import {
  UNSENT_HEADER,
  type FeedPage,
  type InteractionsPage,
  type LeadsPage,
} from '@clinic-crm/core/sync';
import { MINUTE_MS } from '@clinic-crm/core/time';

import type { OutboxEntry, ReviewCause } from '../replica/outbox';
import { startOver, storeHistoryPage, storeLeadsPage } from '../replica/pages';
import type { Replica } from '../replica/replica';

import { PageSize } from './pageSize';
import { causeOf, setAside } from './queueing';
import { feedPath, requestFor, type Feed } from './requests';
import type { SyncReply, SyncRequest, SyncTransport } from './transport';

const ACCESS_LOSSES = ['unauthenticated', 'subscription_inactive', 'no_membership'] as const;
export type AccessLoss = (typeof ACCESS_LOSSES)[number];
export type Setback = 'unreachable' | 'timeout' | 'server' | 'storage';

/** A command that the server fails on this often, while pulls work, stops blocking the others. */
const FAILURES_BEFORE_REVIEW = 5;
const SAVE_SYNC_TIME_MS = 10 * MINUTE_MS;
export const SERVER_FAILED = 'server_failed';

/** Ends a round of syncing early. */
export class Interruption extends Error {
  constructor(readonly reason: Setback | AccessLoss) {
    super(reason);
  }
}

export const isAccessLoss = (code: string | undefined): code is AccessLoss =>
  ACCESS_LOSSES.some(loss => loss === code);

export interface PageProgress {
  more: boolean;
  rows: number;
  remaining: number;
}

type Refused = Extract<SyncReply, { kind: 'refused' }>;
type Answer = Extract<SyncReply, { kind: 'accepted' | 'refused' }>;

interface ExchangeParts {
  replica: Replica;
  transport: SyncTransport;
  memberId: string;
  deviceNow: () => number;
}

/** The single requests of the protocol, each with what its answer does to the copy. */
export class Exchange {
  /** Keys of the commands refused since the member was last told. */
  readonly refusedKeys: string[] = [];
  private readonly pageSize = new PageSize();
  private nextPage?: Promise<Answer>;
  private savedSyncMs = 0;
  private failing = { key: '', times: 0, hasPulledSince: false };

  constructor(private readonly parts: ExchangeParts) {}

  /**
   * Sends the oldest commands in turn, up to the first refusal. Those accepted are marked together:
   * a crash before that only sends them again. `later`: the server answers, but cannot take one now.
   */
  async sendBatch(): Promise<'none' | 'settled' | 'later'> {
    const { replica } = this.parts;
    const accepted: OutboxEntry[] = [];
    try {
      for (const entry of replica.nextToSend) {
        if (replica.isClosed) break;
        const reply = await this.ask(requestFor(entry));
        if (reply.kind === 'refused') return await this.noteRefusal(entry, reply);
        accepted.push(entry);
      }
      return accepted.length > 0 ? 'settled' : 'none';
    } finally {
      if (accepted.length > 0) await replica.write(({ outbox }) => outbox.markSent(accepted));
    }
  }

  async pullLeads(): Promise<PageProgress | 'restored'> {
    const { replica, memberId, deviceNow } = this.parts;
    const reply = this.nextPage ?? this.askForLeads(replica.state.leadsCursor);
    this.nextPage = undefined;
    const page = await this.readFeed<LeadsPage>(reply);
    if (!page) return 'restored';
    // No command can be sent in between during a first sync, so its next page may travel already.
    const readsAhead = page.more && !replica.state.hasLeads && replica.counts.pending === 0;
    const nextPage = readsAhead ? this.askForLeads(page.cursor) : undefined;
    nextPage?.catch(() => undefined);
    const lastSyncMs = deviceNow();
    const clockOffsetMs = Date.parse(page.serverTime) - lastSyncMs;
    const isUneventful = this.changesNothing(page, replica.state.leadsCursor);
    if (isUneventful && Math.abs(lastSyncMs - this.savedSyncMs) < SAVE_SYNC_TIME_MS) {
      await replica.remember({ clockOffsetMs, lastSyncMs });
    } else {
      await replica.write(async write => {
        await storeLeadsPage(write, page, memberId);
        write.state = { ...write.state, clockOffsetMs, lastSyncMs };
      });
      this.savedSyncMs = lastSyncMs;
    }
    this.nextPage = nextPage;
    this.failing.hasPulledSince = true;
    const rows = page.leads.length + page.reminders.length + page.removed.length;
    return { more: page.more, rows, remaining: page.remaining };
  }

  async pullHistory(): Promise<PageProgress | 'restored'> {
    const { replica } = this.parts;
    const page = await this.readFeed<InteractionsPage>(
      this.askForPage('/interactions', replica.state.historyCursor)
    );
    if (!page) return 'restored';
    if (!this.changesNothing(page, replica.state.historyCursor)) {
      await replica.write(write => storeHistoryPage(write, page));
    }
    return { more: page.more, rows: page.interactions.length, remaining: page.remaining };
  }

  /** Most pulls bring nothing, and are not worth a write to disk. */
  private changesNothing(page: LeadsPage | InteractionsPage, cursor: string | null): boolean {
    return page.cursor === cursor && this.parts.replica.counts.accepted === 0;
  }

  /** Null when the server does not know the cursor, and the copy has been emptied. */
  private async readFeed<Page>(answer: Promise<Answer>): Promise<Page | null> {
    const reply = await answer;
    if (reply.kind === 'accepted') return reply.body as Page;
    if (reply.answer?.error.code !== 'unknown_cursor') throw new Interruption('server');
    await this.parts.replica.write(startOver);
    return null;
  }

  private askForLeads(cursor: string | null): Promise<Answer> {
    const { pending, review } = this.parts.replica.counts;
    return this.askForPage('/leads', cursor, { [UNSENT_HEADER]: String(pending + review) });
  }

  private async askForPage(feed: Feed, cursor: string | null, headers?: SyncRequest['headers']) {
    const { pageSize, parts } = this;
    const askedAt = parts.deviceNow();
    const path = feedPath(feed, cursor, pageSize.rows);
    const reply = await this.ask({ method: 'GET', path, headers }).catch((error: unknown) => {
      pageSize.noteLost();
      throw error;
    });
    const isFull = reply.kind === 'accepted' && (reply.body as FeedPage).more;
    if (isFull) pageSize.noteFull(parts.deviceNow() - askedAt);
    return reply;
  }

  private async ask(request: SyncRequest): Promise<Answer> {
    const reply = await this.parts.transport(request);
    if (reply.kind === 'accepted') return reply;
    if (reply.kind !== 'refused') throw new Interruption(reply.kind);
    const code = reply.answer?.error.code;
    if (isAccessLoss(code)) throw new Interruption(code);
    return reply;
  }

  private async noteRefusal(entry: OutboxEntry, reply: Refused): Promise<'settled' | 'later'> {
    const cause = this.finalCause(entry, reply);
    if (!cause) return 'later';
    const isKept = await this.parts.replica.write(write => setAside(write, entry, cause));
    if (isKept) this.refusedKeys.push(entry.key);
    return 'settled';
  }

  /** Why the command should leave the queue, or null if it is worth sending again. */
  private finalCause({ key }: OutboxEntry, { status, answer }: Refused): ReviewCause | null {
    if (status === 429 || status > 500) return null;
    if (answer && status < 500) return causeOf(answer);
    const { failing } = this;
    const times = failing.key === key ? failing.times + Number(failing.hasPulledSince) : 1;
    const givesUp = times >= FAILURES_BEFORE_REVIEW;
    this.failing = { key, times: givesUp ? 0 : times, hasPulledSince: false };
    return givesUp ? { code: SERVER_FAILED } : null;
  }
}
