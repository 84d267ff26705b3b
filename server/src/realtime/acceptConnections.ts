import type { ExtendedError, Server, Socket } from 'socket.io';
import { AppError } from '../models/AppError.js';
import type { MemberActor } from '../services/actors.js';
import { authenticateMember } from '../services/auth/authenticate.js';
import type { Context } from '../services/context.js';
import { getAuthSessionRoom, getMembershipRoom } from './createRealtime.js';
import { eventHandlers } from './eventHandlers.js';

function authenticateSocket(context: Context, socket: Socket): Promise<MemberActor> {
  const { accessToken, membershipId } = socket.handshake.auth as Record<string, unknown>;
  return authenticateMember(
    context,
    typeof accessToken === 'string' ? accessToken : '',
    membershipId,
  );
}

/** The same body as an HTTP error response. */
function toErrorBody({ logger }: Context, error: unknown) {
  if (error instanceof AppError) {
    return { code: error.code, message: error.message, fieldErrors: error.fieldErrors };
  }
  logger.error({ err: error }, 'Socket event failed');
  return { code: 'internal_error', message: 'The server failed to handle the event' };
}

async function handleEvent(context: Context, socket: Socket, eventName: string, args: unknown[]) {
  const acknowledge = args.find((arg): arg is (body: object) => void => typeof arg === 'function');
  try {
    const member = await authenticateSocket(context, socket);
    const handler = eventHandlers.get(eventName);
    if (!handler) {
      throw new AppError('not_found', 'No handler matches the event name');
    }
    const data = await handler(context, member, args[0]);
    acknowledge?.({ data });
  } catch (error) {
    const errorBody = toErrorBody(context, error);
    acknowledge?.({ error: errorBody });
    if (errorBody.code === 'unauthenticated' || errorBody.code === 'membership_inactive') {
      socket.disconnect();
    }
  }
}

/** A client sends `accessToken` and `membershipId` as its handshake's `auth`. */
export function acceptConnections(io: Server, context: Context): void {
  io.use((socket, next: (error?: ExtendedError) => void) => {
    authenticateSocket(context, socket)
      .then(({ membershipId, authSessionId }) =>
        socket.join([getMembershipRoom(membershipId), getAuthSessionRoom(authSessionId)]),
      )
      .then(
        () => next(),
        (error: unknown) => {
          const data = toErrorBody(context, error);
          next(Object.assign(new Error(data.message), { data }));
        },
      );
  });

  io.on('connection', (socket) => {
    socket.onAny((eventName: string, ...args: unknown[]) => {
      void handleEvent(context, socket, eventName, args);
    });
    // A revocation that committed during the handshake found no socket to disconnect.
    authenticateSocket(context, socket).catch(() => socket.disconnect());
  });
}
