import type { Server as HttpServer } from 'node:http';

import type { Instant } from '@clinic-crm/core/model';
import { Refusal } from '@clinic-crm/core/problems';
import type { BaseLogger } from 'pino';
import { Server } from 'socket.io';

import type { Announcement } from '../db/clinicWrite';
import type { Connection } from '../db/connection';
import { requireMembership, requireSession } from '../http/access';
import type { SocketControl } from '../services';

import { peerAdapter } from './peerAdapter';
import { Presence } from './presence';
import {
  clinicRoom,
  memberRoom,
  sessionRoom,
  type DeviceSocket,
  type SocketServer,
} from './socketTypes';

/** Other processes get a commit's hints together, in notices under PostgreSQL's limit of 8 kB. */
const HINTS_PER_NOTICE = 32;

/** The Socket.IO side of the server: hints after each write, and who is looking at which lead. */
export class Realtime implements SocketControl {
  private readonly io: SocketServer;
  private readonly presence: Presence;
  private readonly peers?: ReturnType<typeof peerAdapter>;

  constructor(
    httpServer: HttpServer,
    private readonly connection: Connection,
    private readonly now: () => Instant,
    log: BaseLogger
  ) {
    this.peers = connection.pool && peerAdapter(connection.pool, log);
    this.io = new Server(httpServer, {
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: 4096,
      ...(this.peers && { adapter: this.peers.adapter }),
    });
    this.presence = new Presence(this.io, this.peers !== undefined);
    this.io.use((socket, next) => {
      this.identify(socket).then(
        data => {
          socket.data = data;
          next();
        },
        (error: unknown) => next(new Error(error instanceof Refusal ? error.code : 'server_fault'))
      );
    });
    this.io.on('hints', (clinicId, hints) => this.announceHere(clinicId, hints));
    this.io.on('connection', socket => this.welcome(socket));
  }

  announce = (clinicId: string, announcements: Announcement[]): void => {
    this.announceHere(clinicId, announcements);
    if (!this.peers) return;
    for (let start = 0; start < announcements.length; start += HINTS_PER_NOTICE) {
      const hints = announcements.slice(start, start + HINTS_PER_NOTICE);
      this.io.serverSideEmit('hints', clinicId, hints);
    }
  };

  cutSession = (sessionId: string): void => this.cut(sessionRoom(sessionId));
  cutMember = (memberId: string): void => this.cut(memberRoom(memberId));
  cutClinic = (clinicId: string): void => this.cut(clinicRoom(clinicId));

  /** Catches what no event told this process: a cut sent while its link to the others was down. */
  async review(): Promise<void> {
    for (const socket of this.io.sockets.sockets.values()) await this.confirm(socket);
    await this.presence.refresh();
  }

  /** Drops the connections without dismissing the devices, so that they come back by themselves. */
  async close(): Promise<void> {
    this.io.engine.close();
    await this.io.sockets.adapter.close();
    this.peers?.close();
  }

  private announceHere(clinicId: string, announcements: Announcement[]): void {
    const devices = this.io.local.to(clinicRoom(clinicId));
    for (const [event, hint] of announcements) devices.emit(event, hint);
  }

  private cut(room: string): void {
    // Here first, since the adapter waits for PostgreSQL before it acts locally.
    this.io.local.in(room).disconnectSockets(true);
    this.io.in(room).disconnectSockets(true);
  }

  private async identify(socket: DeviceSocket): Promise<DeviceSocket['data']> {
    const session = await requireSession(
      this.connection.db,
      socket.handshake.auth.token,
      this.now()
    );
    const { clinicId, memberId } = requireMembership(session);
    return { sessionId: session.id, clinicId, memberId };
  }

  private welcome(socket: DeviceSocket): void {
    const { sessionId, clinicId, memberId } = socket.data;
    void socket.join([clinicRoom(clinicId), memberRoom(memberId), sessionRoom(sessionId)]);
    this.presence.follow(socket);
    // A cut between the handshake and the join would have missed it.
    void this.confirm(socket);
  }

  private async confirm(socket: DeviceSocket): Promise<void> {
    const isAllowed = await this.identify(socket).then(
      ({ memberId }) => memberId === socket.data.memberId,
      (error: unknown) => !(error instanceof Refusal)
    );
    if (!isAllowed) socket.disconnect(true);
  }
}
