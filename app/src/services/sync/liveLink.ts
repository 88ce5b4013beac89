import { CHANGE_EVENTS, type ClientEvents, type ServerEvents } from '@clinic-crm/core/sync';
import { io, type Socket } from 'socket.io-client';

import type { SyncEngine } from './engine';

const REJOIN_MS = 5000;

interface Viewing {
  leadId: string;
  onViewers: (memberIds: string[]) => void;
}

/** The socket. Its events only tell the engine to pull, so losing any of them loses nothing. */
export class LiveLink {
  private readonly socket: Socket<ServerEvents, ClientEvents>;
  private viewing: Viewing | null = null;
  private rejoinTimer?: ReturnType<typeof setTimeout>;

  constructor(engine: SyncEngine, { serverUrl, token }: { serverUrl: string; token: string }) {
    const { origin, pathname } = new URL(serverUrl);
    const socket: Socket<ServerEvents, ClientEvents> = io(origin, {
      path: `${pathname.replace(/\/$/, '')}/socket.io`,
      transports: ['websocket'],
      auth: { token },
      forceNew: true,
    });
    this.socket = socket;
    for (const event of CHANGE_EVENTS) socket.on(event, () => engine.wake());
    socket.on('lead:viewers', ({ leadId, memberIds }) => {
      if (this.viewing?.leadId === leadId) this.viewing.onViewers(memberIds);
    });
    socket.on('connect', () => {
      engine.wake({ retry: true });
      if (this.viewing) this.announceView();
    });
    socket.on('disconnect', () => {
      this.viewing?.onViewers([]);
      // The pull tells why: no network, a revoked session or a lapsed subscription.
      engine.wake();
      this.rejoinIfTurnedAway();
    });
    socket.on('connect_error', () => {
      if (!socket.active) engine.wake();
      this.rejoinIfTurnedAway();
    });
  }

  /** Tells colleagues that this lead is open here, until the returned function is called. */
  view(leadId: string, onViewers: Viewing['onViewers']): () => void {
    const viewing = { leadId, onViewers };
    this.viewing = viewing;
    this.announceView();
    return () => {
      if (this.viewing !== viewing) return;
      this.viewing = null;
      this.announceView();
    };
  }

  close(): void {
    clearTimeout(this.rejoinTimer);
    this.socket.off().disconnect();
  }

  private announceView(): void {
    if (this.socket.connected) this.socket.emit('lead:view', this.viewing?.leadId ?? null);
  }

  /** Socket.IO retries by itself after a lost connection, but not after the server closed it. */
  private rejoinIfTurnedAway(): void {
    clearTimeout(this.rejoinTimer);
    if (!this.socket.active) this.rejoinTimer = setTimeout(() => this.socket.connect(), REJOIN_MS);
  }
}
