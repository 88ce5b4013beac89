import type { ClientEvents, ServerEvents } from '@clinic-crm/core/sync';
import type { Server, Socket } from 'socket.io';

import type { Announcement } from '../db/clinicWrite';

interface SocketData {
  sessionId: string;
  clinicId: string;
  memberId: string;
}

/** Between server processes. */
interface PeerEvents {
  hints: (clinicId: string, announcements: Announcement[]) => void;
  viewers: (room: string, answer: (memberIds: string[]) => void) => void;
}

export type SocketServer = Server<ClientEvents, ServerEvents, PeerEvents, SocketData>;
export type DeviceSocket = Socket<ClientEvents, ServerEvents, PeerEvents, SocketData>;

export const clinicRoom = (clinicId: string) => `clinic:${clinicId}`;
export const memberRoom = (memberId: string) => `member:${memberId}`;
export const sessionRoom = (sessionId: string) => `session:${sessionId}`;
export const leadRoom = (clinicId: string, leadId: string) => `lead:${clinicId}:${leadId}`;
