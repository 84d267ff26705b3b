import { z } from 'zod';
import { idSchema } from './common.js';
import { messageReadEventSchema, messageSchema } from './messages.js';

const changedResourceSchema = z.enum([
  'progress',
  'awards',
  'schedule',
  'credits',
  'announcements',
  'billing',
]);

export type ChangedResource = z.output<typeof changedResourceSchema>;

/** Events that the server sends. Each payload is a component of the OpenAPI file. */
export const socketEventSchemas = {
  'award:new': z.object({ awardId: idSchema, studentId: idSchema }).meta({ id: 'AwardNewEvent' }),
  'data:changed': z.object({ resource: changedResourceSchema }).meta({ id: 'DataChangedEvent' }),
  'message:new': messageSchema,
  'message:read': messageReadEventSchema,
};

export type SocketEventName = keyof typeof socketEventSchemas;
export type SocketEventPayload<Name extends SocketEventName> = z.input<
  (typeof socketEventSchemas)[Name]
>;
