import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema, nameSchema } from './common.js';

const MAX_BODY_LENGTH = 2000;

const senderTypeSchema = z.enum(['member', 'staff']);
const clientIdSchema = idSchema.describe(
  'Chosen by the sender. A repeat returns the first message',
);
const sequenceParameterSchema = z.coerce.number().pipe(z.int32().min(0));

export const imageUpload = { fieldName: 'image', maxBytes: 10 * 1024 * 1024 };

export const messageParamsSchema = z.object({ messageId: idSchema });
export const threadParamsSchema = z.object({ accountId: idSchema });

export const messageSchema = z
  .object({
    id: idSchema,
    sequence: z.int().describe('Position in the thread, from 1 and without gaps'),
    clientId: idSchema,
    senderType: senderTypeSchema,
    senderName: z.string(),
    body: z.string(),
    imageUrl: z
      .string()
      .nullable()
      .describe("A path on this API, which needs the reader's credentials"),
    imageSize: z.object({ width: z.int(), height: z.int() }).nullable(),
    sentAt: instantSchema,
    readAt: instantSchema.nullable(),
  })
  .meta({ id: 'Message' });

export const historyQuerySchema = z.object({
  before: sequenceParameterSchema.optional().describe('Only messages with a lower sequence'),
  after: sequenceParameterSchema
    .optional()
    .describe('Only messages with a higher sequence. The page then starts at the oldest of them'),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export const historyPageSchema = z
  .object({
    items: z.array(messageSchema).describe('In ascending sequence'),
    hasMore: z.boolean().describe('Whether more match: newer ones with `after`, else older ones'),
  })
  .meta({ id: 'MessagePage' });

export const newMessageSchema = z
  .object({ clientId: clientIdSchema, body: createTextSchema(MAX_BODY_LENGTH) })
  .meta({ id: 'NewMessage' });

export const newImageMessageSchema = z.object({
  clientId: clientIdSchema,
  body: createTextSchema(MAX_BODY_LENGTH, 0).default(''),
});

export const newReplySchema = newMessageSchema.extend({ senderName: nameSchema });
export const newImageReplySchema = newImageMessageSchema.extend({ senderName: nameSchema });

export const readMarkSchema = z
  .object({ sequence: z.int32().min(1).describe('The newest message that was read') })
  .meta({ id: 'ReadMark' });

export const messageReadEventSchema = z
  .object({
    senderType: senderTypeSchema.describe('Whose messages were read'),
    sequence: z.int(),
    readAt: instantSchema,
  })
  .meta({ id: 'MessageReadEvent' });

export const threadSchema = z
  .object({
    id: idSchema.describe('The account id'),
    externalId: z.string().nullable(),
    holderName: z.string().nullable(),
    unreadCount: z.int().describe("The member's messages that staff have not read"),
    lastMessage: messageSchema,
  })
  .meta({ id: 'Thread' });

export type Message = z.input<typeof messageSchema>;
export type SenderType = z.output<typeof senderTypeSchema>;
export type HistoryQuery = z.output<typeof historyQuerySchema>;
export type NewMessage = z.output<typeof newMessageSchema>;
export type NewReply = z.output<typeof newReplySchema>;
