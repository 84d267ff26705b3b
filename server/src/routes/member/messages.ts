import {
  historyPageSchema,
  historyQuerySchema,
  imageUpload,
  messageParamsSchema,
  messageSchema,
  newImageMessageSchema,
} from '../../models/schemas/messages.js';
import { getMessageImage } from '../../services/messages/getMessageImage.js';
import { listMessages } from '../../services/messages/listMessages.js';
import { sendMessage } from '../../services/messages/sendMessage.js';
import { defineRoute } from '../defineRoute.js';

export const messageRoutes = [
  defineRoute(
    {
      operationId: 'listMessages',
      summary: 'Read a page of the thread, the newest by default',
      method: 'get',
      path: '/v1/messages',
      access: 'holder',
      query: historyQuerySchema,
      response: historyPageSchema,
    },
    ({ context, actor, query }) => listMessages(context, actor, query),
  ),
  defineRoute(
    {
      operationId: 'sendImageMessage',
      summary: 'Send an image. Text alone goes by the socket event `message:new`',
      method: 'post',
      path: '/v1/image-messages',
      access: 'holder',
      body: newImageMessageSchema,
      upload: imageUpload,
      response: messageSchema,
      errors: ['image_unreadable', 'payload_too_large', 'rate_limited'],
    },
    ({ context, actor, body, file }) => sendMessage(context, actor, body, file),
  ),
  defineRoute(
    {
      operationId: 'getMessageImage',
      summary: "Download a message's image",
      method: 'get',
      path: '/v1/messages/{messageId}/image',
      access: 'holder',
      params: messageParamsSchema,
      downloadType: 'image/jpeg',
    },
    ({ context, actor, params }) => getMessageImage(context, actor, params.messageId),
  ),
];
