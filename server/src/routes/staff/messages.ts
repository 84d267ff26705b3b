import { z } from 'zod';
import {
  historyPageSchema,
  historyQuerySchema,
  imageUpload,
  messageParamsSchema,
  messageSchema,
  newImageReplySchema,
  newReplySchema,
  readMarkSchema,
  threadParamsSchema,
  threadSchema,
} from '../../models/schemas/messages.js';
import { createPageSchema, pageQuerySchema } from '../../models/schemas/paging.js';
import { getMessageImage } from '../../services/messages/getMessageImage.js';
import { listThreadMessages } from '../../services/messages/listMessages.js';
import { listThreads } from '../../services/messages/listThreads.js';
import { markThreadRead } from '../../services/messages/markRead.js';
import { sendReply } from '../../services/messages/sendReply.js';
import { defineRoute } from '../defineRoute.js';

export const staffMessageRoutes = [
  defineRoute(
    {
      operationId: 'listThreads',
      summary: 'List the accounts that have messages, with unread counts',
      method: 'get',
      path: '/v1/staff/threads',
      access: 'staff',
      query: pageQuerySchema.extend({ unreadOnly: z.stringbool().default(false) }),
      response: createPageSchema(threadSchema),
    },
    ({ context, actor, query }) => listThreads(context, actor, query),
  ),
  defineRoute(
    {
      operationId: 'listThreadMessages',
      summary: "Read a page of an account's thread, the newest by default",
      method: 'get',
      path: '/v1/staff/threads/{accountId}/messages',
      access: 'staff',
      params: threadParamsSchema,
      query: historyQuerySchema,
      response: historyPageSchema,
    },
    ({ context, actor, params, query }) =>
      listThreadMessages(context, actor, params.accountId, query),
  ),
  defineRoute(
    {
      operationId: 'markThreadRead',
      summary: "Mark the member's messages as read, up to a sequence",
      method: 'post',
      path: '/v1/staff/threads/{accountId}/read',
      access: 'staff',
      params: threadParamsSchema,
      body: readMarkSchema,
    },
    ({ context, actor, params, body }) =>
      markThreadRead(context, actor, params.accountId, body.sequence),
  ),
  defineRoute(
    {
      operationId: 'sendReply',
      summary: 'Send text to an account holder',
      method: 'post',
      path: '/v1/staff/threads/{accountId}/messages',
      access: 'staff',
      params: threadParamsSchema,
      body: newReplySchema,
      response: messageSchema,
    },
    ({ context, actor, params, body }) => sendReply(context, actor, { ...params, ...body }),
  ),
  defineRoute(
    {
      operationId: 'sendImageReply',
      summary: 'Send an image to an account holder',
      method: 'post',
      path: '/v1/staff/threads/{accountId}/image-messages',
      access: 'staff',
      params: threadParamsSchema,
      body: newImageReplySchema,
      upload: imageUpload,
      response: messageSchema,
      errors: ['image_unreadable', 'payload_too_large'],
    },
    ({ context, actor, params, body, file }) =>
      sendReply(context, actor, { ...params, ...body }, file),
  ),
  defineRoute(
    {
      operationId: 'getThreadImage',
      summary: "Download a message's image",
      method: 'get',
      path: '/v1/staff/messages/{messageId}/image',
      access: 'staff',
      params: messageParamsSchema,
      downloadType: 'image/jpeg',
    },
    ({ context, actor, params }) => getMessageImage(context, actor, params.messageId),
  ),
];
