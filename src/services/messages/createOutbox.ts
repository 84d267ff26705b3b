import type { OutboxEntry, OutboxStore } from '../../stores/outboxStore';
import type { ApiErrorCode } from '../ApiError';
import type { DeviceAdapters, LocalImage } from '../deviceInterfaces';

export interface MessageDraft {
  body: string;
  image: LocalImage | null;
}

type Sender = Pick<OutboxEntry, 'userId' | 'membershipId'>;

/** The changes to the outbox. They keep its entries and their stored images in step. */
export function createOutbox(
  outboxStore: OutboxStore,
  { imageStorage, generateId }: Pick<DeviceAdapters, 'imageStorage' | 'generateId'>,
) {
  async function addEntry(sender: Sender, { body, image }: MessageDraft): Promise<void> {
    const clientId = generateId();
    if (image) {
      await imageStorage.saveImage(clientId, image.uri);
    }
    const imageSize = image && { width: image.width, height: image.height };
    const entry = { ...sender, clientId, body, imageSize, errorCode: null };
    outboxStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
  }

  function removeEntries(isRemoved: (entry: OutboxEntry) => boolean): void {
    const { entries } = outboxStore.getState();
    const removedEntries = entries.filter(isRemoved);
    // A write before the store has hydrated would replace the stored entries with none.
    if (removedEntries.length === 0) {
      return;
    }
    outboxStore.setState({ entries: entries.filter((entry) => !isRemoved(entry)) });
    removedEntries
      .filter(({ imageSize }) => imageSize)
      .forEach(({ clientId }) => imageStorage.deleteImage(clientId));
  }

  function removeEntry(clientId: string): void {
    removeEntries((entry) => entry.clientId === clientId);
  }

  /** Null queues the entry again. */
  function setErrorCode(clientId: string, errorCode: ApiErrorCode | null): void {
    outboxStore.setState(({ entries }) => ({
      entries: entries.map((entry) =>
        entry.clientId === clientId ? { ...entry, errorCode } : entry,
      ),
    }));
  }

  return { addEntry, removeEntry, removeEntries, setErrorCode };
}

export type Outbox = ReturnType<typeof createOutbox>;
