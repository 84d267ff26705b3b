import type { Schema } from './apiTypes';

/** Events that the app receives, with their payloads. */
export interface IncomingEvents {
  /** After the first connection and each reconnection. Events in between were missed. */
  connect: undefined;
  connect_error: Error;
  'award:new': Schema<'AwardNewEvent'>;
  'message:new': Schema<'Message'>;
  'message:read': Schema<'MessageReadEvent'>;
  'data:changed': Schema<'DataChangedEvent'>;
}

export type IncomingEventName = keyof IncomingEvents;

/** Events that the app sends, with the data of their acknowledgements. */
export interface OutgoingEvents {
  'message:new': { payload: Schema<'NewMessage'>; response: Schema<'Message'> };
  'message:read': { payload: Schema<'ReadMark'>; response: void };
}

export type OutgoingEventName = keyof OutgoingEvents;

export interface SocketClient {
  /** Stays connected as the current membership until the returned function is called. */
  open(): () => void;
  /** Returns the function that unsubscribes. */
  subscribe<Name extends IncomingEventName>(
    eventName: Name,
    listener: (payload: IncomingEvents[Name]) => void,
  ): () => void;
  /** Rejects with an `ApiError`, whose code is `unreachable` when no acknowledgement arrives. */
  request<Name extends OutgoingEventName>(
    eventName: Name,
    payload: OutgoingEvents[Name]['payload'],
  ): Promise<OutgoingEvents[Name]['response']>;
}
