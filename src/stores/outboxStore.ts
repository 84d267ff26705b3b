import type { ApiErrorCode } from '../services/ApiError';
import type { ImageSize, KeyValueStorage } from '../services/deviceInterfaces';
import { createPersistedStore } from './createPersistedStore';

/** A message that the server has not acknowledged. Its image is stored under its `clientId`. */
export interface OutboxEntry {
  clientId: string;
  userId: string;
  membershipId: string;
  body: string;
  imageSize: ImageSize | null;
  /** Set when the server rejected the message, which then waits for Retry or Delete. */
  errorCode: ApiErrorCode | null;
}

interface OutboxState {
  /** In sending order. */
  entries: OutboxEntry[];
}

export function createOutboxStore(storage: KeyValueStorage) {
  return createPersistedStore<OutboxState>(storage, 'outbox', { entries: [] });
}

export type OutboxStore = ReturnType<typeof createOutboxStore>;
