import type { SocketEventName, SocketEventPayload } from '../models/schemas/socketEvents.js';

/** Reaches open sockets on every server process. Call it after the transaction has committed. */
export interface Realtime {
  emitToMemberships<Name extends SocketEventName>(
    membershipIds: string[],
    eventName: Name,
    payload: SocketEventPayload<Name>,
  ): void;
  disconnectMemberships(membershipIds: string[]): void;
  disconnectAuthSessions(authSessionIds: string[]): void;
}
