import type { Schema } from './apiTypes';

/** Events that the app receives, with their payloads. */
export interface IncomingEvents {
  /** After the first connection and each reconnection. Events in between were missed. */
  connect: undefined;
  'award:new': Schema<'AwardNewEvent'>;
  'data:changed': Schema<'DataChangedEvent'>;
}

export type IncomingEventName = keyof IncomingEvents;

export interface SocketClient {
  /** Stays connected as the current membership until the returned function is called. */
  open(): () => void;
  /** Returns the function that unsubscribes. */
  subscribe<Name extends IncomingEventName>(
    eventName: Name,
    listener: (payload: IncomingEvents[Name]) => void,
  ): () => void;
}
