import type { MemberActor } from '../services/actors.js';
import type { Context } from '../services/context.js';

/** Resolves with the `data` of the acknowledgement. */
type EventHandler = (context: Context, member: MemberActor, payload: unknown) => Promise<unknown>;

/** Events that a client sends. */
export const eventHandlers = new Map<string, EventHandler>();
