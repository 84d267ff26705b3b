import { z } from 'zod';
import { idSchema } from './common.js';

/** Events that the server sends. Each payload is a component of the OpenAPI file. */
export const socketEventSchemas = {
  'award:new': z.object({ awardId: idSchema, studentId: idSchema }).meta({ id: 'AwardNewEvent' }),
};

export type SocketEventName = keyof typeof socketEventSchemas;
export type SocketEventPayload<Name extends SocketEventName> = z.input<
  (typeof socketEventSchemas)[Name]
>;
