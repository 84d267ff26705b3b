import type { Message, SenderType } from '../../models/schemas/messages.js';
import type { messages } from '../../models/tables/messages.js';

export type MessageRow = typeof messages.$inferSelect;

const API_PATH_BY_READER = { member: '/v1', staff: '/v1/staff' };

export function toMessage(row: MessageRow, reader: SenderType): Message {
  const { imageWidth: width, imageHeight: height } = row;
  const imageSize = width && height ? { width, height } : null;
  return {
    id: row.id,
    sequence: row.sequence,
    clientId: row.clientId,
    senderType: row.senderType,
    senderName: row.senderName,
    body: row.body,
    imageUrl: imageSize && `${API_PATH_BY_READER[reader]}/messages/${row.id}/image`,
    imageSize,
    sentAt: row.sentAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  };
}
