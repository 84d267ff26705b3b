import { bigserial, pgTable } from 'drizzle-orm/pg-core';
import { binaryColumn, instantColumn } from './columns.js';

/** Used by the Socket.IO adapter for events above the 8,000-byte limit of NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: instantColumn().defaultNow(),
  payload: binaryColumn(),
});
