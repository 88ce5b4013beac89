import { randomUUID } from 'node:crypto';

import {
  findLead,
  selectInteractions,
  selectLeads,
  selectReminders,
  type VisibleLead,
} from '@/services/replica';
import { ReplicaDatabase } from '@/services/replica/database';
import { wipeCopy } from '@/services/replica/replica';
import type { SqlDriver } from '@/services/replica/sql';
import { openNodeSqlite } from '@/services/sync/__tests__/support/nodeSqlite';
import { SyncEngine } from '@/services/sync/engine';
import { readReviewCase } from '@/services/sync/review/reviewCase';
import type { SyncReply, SyncRequest } from '@/services/sync/transport';
import { DEVICE_HEADER } from '@clinic-crm/core/sync';

import type { TestServer } from '../../../server/src/testing/testServer';

import { ManualClock } from './manualClock';

interface Login {
  memberId: string;
  token: string;
}

type Deliver = (request: SyncRequest) => Promise<SyncReply>;
/** What lies between a device and the server. It may lose, hold or repeat whatever it is given. */
export type Network = (request: SyncRequest, deliver: Deliver) => Promise<SyncReply>;

export const ONLINE: Network = (request, deliver) => deliver(request);
export const OFFLINE: Network = async () => ({ kind: 'unreachable' });

const SERVER_URL = 'https://clinic.test';

/** The app's own engine on real SQLite, talking to the real server's routes. */
export class TestDevice {
  engine!: SyncEngine;
  network = ONLINE;
  readonly clock = new ManualClock();
  readonly losses: string[] = [];
  /** The app dies once it has run this many more statements and requests. */
  stepsToLive = Infinity;
  private readonly id = randomUUID();
  private readonly sqlite;
  private database!: ReplicaDatabase;
  private life = 0;

  constructor(
    private readonly server: TestServer,
    public login: Login,
    private readonly options: { file?: string; randomId?: () => string } = {}
  ) {
    this.sqlite = openNodeSqlite(options.file);
  }

  static async synced(...parts: ConstructorParameters<typeof TestDevice>): Promise<TestDevice> {
    const device = new TestDevice(...parts);
    await device.start();
    await device.sync();
    return device;
  }

  get isDead(): boolean {
    return this.stepsToLive < 0;
  }

  /** A cold start. Whatever the last run was doing is cut off, and its open transaction undone. */
  async start(): Promise<void> {
    const life = ++this.life;
    this.engine?.stop();
    await Promise.resolve();
    if (this.sqlite.connection.inTransaction) this.sqlite.connection.exec('ROLLBACK');
    this.stepsToLive = Infinity;
    const mortal =
      <Args extends unknown[], Result>(step: (...args: Args) => Promise<Result>) =>
      (...args: Args) =>
        life !== this.life || --this.stepsToLive < 0
          ? Promise.reject(new Error('The app was killed.'))
          : step(...args);
    const { all, run, script } = this.sqlite;
    const driver = { all: mortal(all), run: mortal(run), script: mortal(script) } as SqlDriver;
    const { login } = this;

    this.database = await ReplicaDatabase.open(driver);
    this.engine = await SyncEngine.open({
      database: this.database,
      member: { serverUrl: SERVER_URL, memberId: login.memberId },
      transport: mortal(request => this.network(request, each => this.deliver(each, login))),
      clock: this.clock,
      randomId: this.options.randomId ?? randomUUID,
    });
    this.engine.on('accessLost', loss => this.losses.push(loss));
  }

  /** What the app does on a 401 or a sign-out, or with `hasLeft` on the end of a membership. */
  async wipe({ hasLeft = false } = {}): Promise<void> {
    this.engine.stop();
    const member = { serverUrl: SERVER_URL, memberId: this.login.memberId };
    await wipeCopy(this.database, hasLeft ? member : undefined);
  }

  async sync(): Promise<void> {
    await this.engine.syncNow();
    await this.engine.idle();
  }

  lead = (id: string) => this.engine.read(db => findLead(db, id));
  leads = () => this.engine.read(db => selectLeads(db, 'ORDER BY id'));
  history = () => this.engine.read(db => selectInteractions(db, 'ORDER BY at, id'));
  reminders = () => this.engine.read(db => selectReminders(db, 'ORDER BY id'));
  unsettled = () => this.engine.read((_, outbox) => outbox.unsettled());
  reviewCase = (key: string) => this.engine.read((db, outbox) => readReviewCase(db, outbox, key));

  async inReview() {
    return (await this.unsettled()).filter(({ state }) => state === 'review');
  }

  outboxSize = () => this.sqlite.connection.prepare('SELECT count(*) FROM outbox').pluck().get();

  /** Every byte of the database, free pages included. */
  bytes = (): Buffer => this.sqlite.connection.serialize();

  log(leadId: string, text: string, options?: { opened: VisibleLead }): Promise<void> {
    const fields = { type: 'note', text } as const;
    const interactionId = this.engine.newId();
    return this.engine.submit({ type: 'logInteraction', leadId, interactionId, fields }, options);
  }

  async edit(leadId: string, changes: object) {
    return this.engine.edit((await this.lead(leadId))!, changes);
  }

  close(): void {
    this.engine.stop();
    this.sqlite.connection.close();
  }

  private async deliver(request: SyncRequest, { token }: Login): Promise<SyncReply> {
    const response = await this.server.app.inject({
      method: request.method,
      url: request.path,
      payload: request.body,
      headers: { ...request.headers, authorization: `Bearer ${token}`, [DEVICE_HEADER]: this.id },
    });
    const body = response.body ? response.json() : undefined;
    return response.statusCode < 300
      ? { kind: 'accepted', body }
      : { kind: 'refused', status: response.statusCode, answer: body };
  }
}
