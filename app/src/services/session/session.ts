import type { MeAnswer } from '@clinic-crm/core/accounts';
import { randomUUID } from 'expo-crypto';

import { ALLOWS_PLAIN_HTTP } from '@/config';
import { api, bindApi, offerRetry } from '@/services/api/api';
import { createApiClient, type ServerConnection } from '@/services/api/apiClient';
import { clearSharedFiles } from '@/services/files';

import { readServerAddress } from './serverAddress';
import { afterRefusal, statusOf, type SessionState } from './sessionState';
import {
  loadSession,
  replaceCredential,
  saveServerUrl,
  watchCredential,
  type Credential,
} from './storedSession';
import { oweWipe, wipeIfOwed } from './wipe';

const ignore = () => undefined;

/** Who is signed in, to which server, and what the device must forget when that changes. */
class Session {
  private deviceId = '';
  private serverUrl = '';
  private credential: Credential | null = null;
  private changes: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<(state: SessionState) => void>();
  private readonly closers = new Set<() => Promise<void>>();

  subscribe(listener: (state: SessionState) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** `work` is awaited before a member's screens close, whatever closes them. */
  beforeScreensClose(work: () => Promise<void>): () => void {
    this.closers.add(work);
    return () => this.closers.delete(work);
  }

  /** Opens on what the device remembers, without waiting for the network. */
  async start(): Promise<void> {
    bindApi({
      connection: () => this.connection(),
      onFailure: ({ code }, { token }) => this.reportRefusal(code, token),
    });
    ({
      deviceId: this.deviceId,
      serverUrl: this.serverUrl,
      credential: this.credential,
    } = await loadSession());
    await wipeIfOwed().catch(ignore);
    this.publish();
    this.refreshQuietly();
    clearSharedFiles();
  }

  connection(token = this.credential?.token ?? null): ServerConnection {
    return { serverUrl: this.serverUrl, deviceId: this.deviceId, token };
  }

  async setServerUrl(typed: string): Promise<void> {
    const serverUrl = readServerAddress(typed, ALLOWS_PLAIN_HTTP);
    if (serverUrl === this.serverUrl) return;
    // A token is only ever shown to the server that issued it.
    await this.signOut();
    await saveServerUrl(serverUrl);
    this.serverUrl = serverUrl;
    this.publish();
  }

  async signIn(token: string): Promise<void> {
    const { data } = await this.clientFor(token, offerRetry).get<MeAnswer>('/me');
    await this.signOut();
    await this.change(() => ({ token, membership: data.membership }));
  }

  /** Asks the server again for the membership and the subscription. */
  refresh = (): Promise<void> => this.askMembership(api);

  /** The same for when nobody is waiting: without a connection, what is stored stands. */
  refreshQuietly = (): void => {
    if (this.credential) this.askMembership(this.clientFor(this.credential.token)).catch(ignore);
  };

  /** Unsent edits wait for the same member to return, unless they are to be forgotten too. */
  signOut = async ({ forget = false } = {}): Promise<void> => {
    if (!this.credential) return;
    // Signing out works offline; the server then lets the session expire.
    this.clientFor(this.credential.token).post('/auth/logout', {}).catch(ignore);
    await this.change(() => null, forget);
  };

  /** For a tab that waits its turn, which must not take over as a member who has signed out. */
  followOtherTab(): () => void {
    return watchCredential(credential => {
      this.credential = credential;
      this.publish();
    });
  }

  /** Follows a 401, 402 or 403. */
  reportRefusal(code: string | undefined, token: string | null): void {
    this.amend(token, now => afterRefusal(now, code)).catch(ignore);
  }

  /** Tells the server once in a session, and again if it changes. The next start retries a failure. */
  reportPushToken(pushToken: string | null): void {
    if (!this.credential || this.credential.pushToken === pushToken) return;
    const { token } = this.credential;
    this.clientFor(token)
      .patch('/me', { pushToken })
      .then(() => this.amend(token, now => ({ ...now, pushToken })))
      .catch(ignore);
  }

  private clientFor(token: string, shouldRetry?: typeof offerRetry) {
    const connection = this.connection(token);
    return createApiClient({
      connection: () => connection,
      newKey: randomUUID,
      shouldRetry,
      onFailure: ({ code }) => this.reportRefusal(code, token),
    });
  }

  private async askMembership(client: typeof api): Promise<void> {
    const { token } = this.connection();
    const { membership } = (await client.get<MeAnswer>('/me')).data;
    await this.amend(token, now => ({ ...now, membership }));
  }

  /** An answer may arrive after its token was replaced, and then says nothing of the new one. */
  private amend(token: string | null, decide: (now: Credential) => Credential | null) {
    return this.change(now => (now?.token === token ? decide(now) : now));
  }

  /** Changes run one at a time, so that a slow wipe cannot reach the next member's copy. */
  private change(decide: (now: Credential | null) => Credential | null, forget = false) {
    const done = this.changes.then(() => this.become(decide(this.credential), forget));
    this.changes = done.catch(ignore);
    return done;
  }

  private async become(next: Credential | null, forget: boolean): Promise<void> {
    if (JSON.stringify(next) === JSON.stringify(this.credential)) return;
    const memberId = this.credential?.membership?.memberId;
    const memberLeft = memberId !== undefined && memberId !== next?.membership?.memberId;
    // With a token left, it is the membership that ended, and nobody can send its outbox.
    const dropsOutbox = forget || next !== null;

    if (statusOf(next) !== 'ready') await Promise.allSettled([...this.closers].map(work => work()));
    if (memberLeft) {
      const { serverUrl } = this;
      await oweWipe(dropsOutbox ? { formerMember: { serverUrl, memberId } } : {});
    }
    await replaceCredential(this.credential, next);
    if (memberLeft) {
      // The old member's screens close before the wipe, and the new one's open after it.
      this.credential = next && { ...next, membership: null };
      this.publish();
      await wipeIfOwed();
    }
    this.credential = next;
    this.publish();
  }

  private publish(): void {
    const state: SessionState = {
      status: statusOf(this.credential),
      serverUrl: this.serverUrl,
      membership: this.credential?.membership ?? null,
    };
    this.listeners.forEach(listener => listener(state));
  }
}

export const session = new Session();
