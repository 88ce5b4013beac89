import { idField } from '@clinic-crm/core/schemas';

import { leadRoom, type DeviceSocket, type SocketServer } from './socketTypes';

const leadIdSchema = idField().required().strict();

interface Viewed {
  room: string;
  leadId: string;
}

/** Tells those who have a lead open who else has. */
export class Presence {
  private readonly viewed = new Map<DeviceSocket, Viewed>();

  constructor(
    private readonly io: SocketServer,
    private readonly hasPeers: boolean
  ) {
    io.on('viewers', (room, answer) => answer(this.viewersHere(room)));
  }

  follow(socket: DeviceSocket): void {
    socket.on('lead:view', leadId => {
      this.leave(socket);
      if (leadIdSchema.isValidSync(leadId)) this.enter(socket, leadId);
    });
    socket.on('disconnect', () => this.leave(socket));
  }

  /** A server that dies says no goodbyes, so the lists are also sent afresh now and then. */
  async refresh(): Promise<void> {
    if (!this.hasPeers) return;
    const byRoom = new Map([...this.viewed.values()].map(each => [each.room, each]));
    await Promise.all([...byRoom.values()].map(each => this.publish(each)));
  }

  private enter(socket: DeviceSocket, leadId: string): void {
    const viewed = { room: leadRoom(socket.data.clinicId, leadId), leadId };
    this.viewed.set(socket, viewed);
    void socket.join(viewed.room);
    void this.publish(viewed);
  }

  private leave(socket: DeviceSocket): void {
    const viewed = this.viewed.get(socket);
    if (!viewed) return;
    this.viewed.delete(socket);
    void socket.leave(viewed.room);
    void this.publish(viewed);
  }

  private viewersHere(room: string): string[] {
    const { adapter, sockets } = this.io.sockets;
    return [...(adapter.rooms.get(room) ?? [])].flatMap(id => sockets.get(id)?.data.memberId ?? []);
  }

  private async publish({ room, leadId }: Viewed): Promise<void> {
    const elsewhere = this.hasPeers
      ? await this.io.serverSideEmitWithAck('viewers', room).catch(() => [])
      : [];
    const memberIds = [...new Set([...this.viewersHere(room), ...elsewhere.flat()])];
    this.io.to(room).emit('lead:viewers', { leadId, memberIds });
  }
}
