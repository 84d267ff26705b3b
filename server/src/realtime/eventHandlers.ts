import type { z } from 'zod';
import { newMessageSchema, readMarkSchema } from '../models/schemas/messages.js';
import { parseInput } from '../models/schemas/parseInput.js';
import type { MemberActor } from '../services/actors.js';
import { assertHolder } from '../services/auth/authenticate.js';
import type { Context } from '../services/context.js';
import { markRepliesRead } from '../services/messages/markRead.js';
import { sendMessage } from '../services/messages/sendMessage.js';

/** Resolves with the `data` of the acknowledgement. */
type EventHandler<Payload = unknown> = (
  context: Context,
  member: MemberActor,
  payload: Payload,
) => Promise<unknown>;

function defineHolderEvent<Schema extends z.ZodType>(
  payloadSchema: Schema,
  handler: EventHandler<z.output<Schema>>,
): EventHandler {
  return (context, member, payload) => {
    assertHolder(member);
    return handler(context, member, parseInput(payloadSchema, payload, 'payload'));
  };
}

/** Events that a client sends. */
export const eventHandlers = new Map([
  ['message:new', defineHolderEvent(newMessageSchema, sendMessage)],
  [
    'message:read',
    defineHolderEvent(readMarkSchema, (context, holder, { sequence }) =>
      markRepliesRead(context, holder, sequence),
    ),
  ],
]);
