import type { Schema } from '../apiTypes';

// A thread is its loaded messages in ascending sequence. The server's sequence has no gaps, so a
// gap here is a message that this phone missed.

type Message = Schema<'Message'>;

export const MESSAGE_PAGE_SIZE = 50;

/** A read mark is never lost to an older copy of the same message. */
export function mergeMessages(thread: Message[], messages: Message[]): Message[] {
  const messagesBySequence = new Map(thread.map((message) => [message.sequence, message]));
  for (const message of messages) {
    const knownMessage = messagesBySequence.get(message.sequence);
    if (!knownMessage || (message.readAt && !knownMessage.readAt)) {
      messagesBySequence.set(message.sequence, message);
    }
  }
  return [...messagesBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

function followsGap(message: Message, index: number, thread: Message[]): boolean {
  return index > 0 && thread[index - 1]?.sequence !== message.sequence - 1;
}

export function hasGap(thread: Message[]): boolean {
  return thread.some(followsGap);
}

/** Drops older messages that do not join up with the page. Scrolling back loads them again. */
export function mergeNewestPage(thread: Message[], page: Message[]): Message[] {
  const merged = mergeMessages(thread, page);
  const pageStart = page[0]?.sequence ?? 0;
  const firstKeptMessage = merged
    .filter(followsGap)
    .filter(({ sequence }) => sequence <= pageStart)
    .pop();
  return firstKeptMessage ? merged.slice(merged.indexOf(firstKeptMessage)) : merged;
}

export function applyReadEvent(
  thread: Message[],
  { senderType, sequence, readAt }: Schema<'MessageReadEvent'>,
): Message[] {
  return thread.map((message) =>
    message.senderType === senderType && message.sequence <= sequence && !message.readAt
      ? { ...message, readAt }
      : message,
  );
}
