import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** A socket that lasts for the current test and records what it hears. Rejects with the server's reason. */
export async function connectDevice(url: string, token: unknown) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.close());
  const events: [name: string, payload: unknown][] = [];
  socket.onAny((name: string, payload: unknown) => events.push([name, payload]));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  const heard = (wanted: string) =>
    events.filter(([name]) => name === wanted).map(([, payload]) => payload);
  return { socket, events, heard };
}
