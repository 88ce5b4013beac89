import type { Replica } from '../replica/replica';

import {
  Interruption,
  isAccessLoss,
  type AccessLoss,
  type Exchange,
  type PageProgress,
  type Setback,
} from './exchange';

const POLL_MS = 30_000;
const FIRST_RETRY_MS = 1000;

export interface SyncClock {
  now: () => number;
  /** Returns what cancels the call. */
  after: (ms: number, call: () => void) => () => void;
}

export interface LoadProgress {
  feed: 'leads' | 'history';
  loaded: number;
  total: number;
}

interface LoopParts {
  replica: Replica;
  exchange: Exchange;
  clock: SyncClock;
  onStatus: () => void;
  onRefused: (keys: string[]) => void;
  onAccessLost: (loss: AccessLoss) => void;
}

/** Decides when to talk to the server, and keeps it to one request at a time. */
export class SyncLoop {
  setback: Setback | null = null;
  progress: LoadProgress | null = null;
  /** Nothing is known to be waiting on the server. */
  isCurrent = false;

  private running: Promise<void> | null = null;
  private isWanted = false;
  private isRetryWanted = false;
  private isStopped = false;
  private isSendingPaused = false;
  private isRetryPlanned = false;
  private failedRounds = 0;
  private cancelTimer?: () => void;
  private waitingForRound: (() => void)[] = [];

  constructor(private readonly parts: LoopParts) {}

  /** Resolves once the outbox has been tried and the leads pulled, by requests begun after this call. */
  wake({ retry = false } = {}): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.isWanted = true;
    this.isRetryWanted ||= retry;
    const done = new Promise<void>(resolve => this.waitingForRound.push(resolve));
    this.running ??= this.run();
    return done;
  }

  /** Resolves when no request is under way or due at once. */
  async idle(): Promise<void> {
    while (this.running) await this.running;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimer?.();
  }

  private async run(): Promise<void> {
    while (this.isWanted && !this.isStopped) {
      this.isSendingPaused &&= !this.isRetryWanted;
      this.isWanted = false;
      this.isRetryWanted = false;
      const waiting = this.waitingForRound.splice(0);
      await this.round().catch((error: unknown) => this.noteFailure(error));
      this.announceRefusals();
      this.parts.onStatus();
      waiting.forEach(resolve => resolve());
    }
    this.running = null;
    this.waitingForRound.splice(0).forEach(resolve => resolve());
    if (!this.isStopped) this.schedule();
  }

  /** History comes a page a round, so that loading years of it delays no command and no lead. */
  private async round(): Promise<void> {
    const { exchange, replica } = this.parts;
    for (let more = true; more;) {
      await this.sendAll();
      if (this.isStopped) return;
      more = this.notePage('leads', await exchange.pullLeads());
    }
    this.announceRefusals();
    if (this.notePage('history', await exchange.pullHistory())) this.isWanted = true;
    else this.isCurrent = true;
    await replica.scrubIfNeeded();
  }

  private async sendAll(): Promise<void> {
    while (!this.isStopped && !this.isSendingPaused) {
      const result = await this.parts.exchange.sendBatch();
      if (result === 'none') return;
      this.isSendingPaused = result === 'later';
      if (result === 'settled') this.setback = null;
    }
  }

  /** Says whether the feed has more. */
  private notePage(feed: LoadProgress['feed'], page: PageProgress | 'restored'): boolean {
    const { more, rows, remaining } =
      page === 'restored' ? { more: true, rows: 0, remaining: 0 } : page;
    const isThisFeed = this.progress?.feed === feed;
    const loaded = rows + (isThisFeed && page !== 'restored' ? (this.progress?.loaded ?? 0) : 0);
    if (more) {
      this.progress = { feed, loaded, total: loaded + remaining };
      this.isCurrent = false;
    } else if (isThisFeed || feed === 'history') this.progress = null;
    this.setback = this.isSendingPaused ? 'server' : null;
    this.parts.onStatus();
    return more;
  }

  private noteFailure(error: unknown): void {
    if (this.isStopped) return;
    const reason = error instanceof Interruption ? error.reason : 'storage';
    this.isCurrent = false;
    if (isAccessLoss(reason)) {
      this.stop();
      this.parts.onAccessLost(reason);
    } else this.setback = reason;
  }

  private announceRefusals(): void {
    const keys = this.parts.exchange.refusedKeys.splice(0);
    if (keys.length > 0) this.parts.onRefused(keys);
  }

  private schedule(): void {
    this.failedRounds = this.setback ? this.failedRounds + 1 : 0;
    const backOffMs = FIRST_RETRY_MS * 2 ** (this.failedRounds - 1);
    // While only sending fails, hints keep waking the loop, and must not put off the retry for ever.
    if (this.isSendingPaused && this.isRetryPlanned) return;
    this.cancelTimer?.();
    this.isRetryPlanned = this.setback !== null;
    this.cancelTimer = this.parts.clock.after(
      this.setback ? Math.min(backOffMs, POLL_MS) : POLL_MS,
      () => {
        this.isRetryPlanned = false;
        void this.wake({ retry: true });
      }
    );
  }
}
