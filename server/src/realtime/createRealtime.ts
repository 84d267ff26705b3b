import type { Server } from 'socket.io';
import type { Realtime } from '../integrations/realtime.js';

export const getMembershipRoom = (membershipId: string) => `membership:${membershipId}`;
export const getAuthSessionRoom = (authSessionId: string) => `auth-session:${authSessionId}`;

// Socket.IO treats an empty room list as "every socket", so each method addresses rooms one by one.
export function createRealtime(io: Server): Realtime {
  return {
    emitToMemberships(membershipIds, eventName, payload) {
      membershipIds.forEach((id) => io.to(getMembershipRoom(id)).emit(eventName, payload));
    },
    disconnectMemberships(membershipIds) {
      membershipIds.forEach((id) => io.in(getMembershipRoom(id)).disconnectSockets(true));
    },
    disconnectAuthSessions(authSessionIds) {
      authSessionIds.forEach((id) => io.in(getAuthSessionRoom(id)).disconnectSockets(true));
    },
  };
}
