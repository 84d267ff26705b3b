import { shallow } from 'zustand/shallow';
import type { OutboxEntry } from '../../stores/outboxStore';
import { selectMembership } from '../../stores/sessionStore';
import { ApiError, type ApiErrorCode } from '../ApiError';
import type { Schema } from '../apiTypes';
import type { Services } from '../createServices';

const RETRY_DELAY_MS = 5_000;
/** Bounded, so that a message that always makes the server fail cannot block the rest. */
export const MAX_SERVER_ERROR_RETRIES = 12;

/** Failures that say nothing about the message itself, so it keeps its position and is resent. */
const TRANSIENT_ERROR_CODES: ApiErrorCode[] = [
  'unreachable',
  'unauthenticated',
  'membership_inactive',
  'session_changed',
  'rate_limited',
];

/** Returns null for a transient failure. */
function getRejectionCode(error: unknown): ApiErrorCode | null {
  // Only reading the stored image throws anything else.
  if (!(error instanceof ApiError)) {
    return 'image_unreadable';
  }
  // A reverse proxy refuses a large upload without the API's error body.
  if (error.status === 413) {
    return 'payload_too_large';
  }
  return TRANSIENT_ERROR_CODES.includes(error.code) ? null : error.code;
}

/** Sends the membership's entries in order, one at a time. Returns the function that stops it. */
export function startOutboxSender(
  { api, socket, outbox, outboxStore, sessionStore, connectivityStore, imageStorage }: Services,
  membershipId: string,
  onDelivered: (message: Schema<'Message'>) => void,
): () => void {
  let isSending = false;
  let isStopped = false;
  let serverErrorCount = 0;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  async function sendEntry({ clientId, body, imageSize }: OutboxEntry) {
    const image = imageSize && (await imageStorage.getUploadFile(clientId));
    // The clients act as the current membership, which changes before this sender is stopped.
    if (selectMembership(sessionStore.getState())?.id !== membershipId) {
      throw new ApiError('session_changed');
    }
    return image
      ? api.request('POST /v1/image-messages', { form: { clientId, body, image } })
      : socket.request('message:new', { clientId, body });
  }

  function findNextEntry(): OutboxEntry | undefined {
    if (isStopped || !connectivityStore.getState().isDeviceConnected) {
      return undefined;
    }
    return outboxStore
      .getState()
      .entries.find((entry) => entry.membershipId === membershipId && !entry.errorCode);
  }

  /** Resolves with false after a transient failure, which holds back the entries behind it. */
  async function deliverEntry(entry: OutboxEntry): Promise<boolean> {
    try {
      onDelivered(await sendEntry(entry));
      outbox.removeEntry(entry.clientId);
      return true;
    } catch (error) {
      const rejectionCode = getRejectionCode(error);
      if (rejectionCode === 'internal_error' && serverErrorCount < MAX_SERVER_ERROR_RETRIES) {
        serverErrorCount += 1;
        return false;
      }
      if (rejectionCode) {
        outbox.setErrorCode(entry.clientId, rejectionCode);
      }
      return rejectionCode !== null;
    }
  }

  function flushOutbox(): void {
    const entry = findNextEntry();
    if (isSending || !entry) {
      return;
    }
    isSending = true;
    clearTimeout(retryTimeoutId);
    void deliverEntry(entry).then((isSettled) => {
      isSending = false;
      if (isSettled) {
        serverErrorCount = 0;
        flushOutbox();
      } else if (!isStopped) {
        retryTimeoutId = setTimeout(flushOutbox, RETRY_DELAY_MS);
      }
    });
  }

  const unsubscribers = [
    outboxStore.subscribe(flushOutbox),
    // The store is written after every response, which must not shorten the retry delay.
    connectivityStore.subscribe((state, previousState) => {
      if (!shallow(state, previousState)) {
        flushOutbox();
      }
    }),
    socket.subscribe('connect', flushOutbox),
  ];
  flushOutbox();

  return () => {
    isStopped = true;
    clearTimeout(retryTimeoutId);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
