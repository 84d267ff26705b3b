import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { SocketEventName, SocketEventPayload } from '../../src/models/schemas/socketEvents.js';

interface SocketCredentials {
  accessToken: string;
  membershipId: string;
}

/** Resolves once connected, or rejects with an error whose `data` is the server's error body. */
export async function connectSocket(
  server: { url: string },
  { accessToken, membershipId }: SocketCredentials,
): Promise<Socket> {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { accessToken, membershipId },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.disconnect());
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', reject);
  });
  return socket;
}

/** Call it before the action that causes the event, and await it afterwards. */
export function waitForEvent<Name extends SocketEventName>(socket: Socket, eventName: Name) {
  return new Promise<SocketEventPayload<Name>>((resolve) => {
    socket.once<string>(eventName, resolve);
  });
}

/** Resolves with Socket.IO's reason, such as `io server disconnect`. */
export function waitForDisconnect(socket: Socket): Promise<string> {
  return new Promise((resolve) => socket.once('disconnect', resolve));
}
