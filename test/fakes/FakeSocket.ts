import type {
  IncomingEventName,
  IncomingEvents,
  OutgoingEventName,
  OutgoingEvents,
  SocketClient,
} from '../../src/services/socketTypes';

interface Subscription {
  eventName: IncomingEventName;
  listener: (payload: never) => void;
}

type Handler<Name extends OutgoingEventName> = (
  payload: OutgoingEvents[Name]['payload'],
) => Promise<OutgoingEvents[Name]['response']>;

/** Replays the server's events. An event with no handler is never acknowledged. */
export class FakeSocket implements SocketClient {
  isOpen = false;
  private readonly subscriptions = new Set<Subscription>();
  private readonly handlers = new Map<OutgoingEventName, (payload: never) => unknown>();
  private readonly requests: { eventName: OutgoingEventName; payload: unknown }[] = [];

  request = (async (eventName: OutgoingEventName, payload: never) => {
    this.requests.push({ eventName, payload });
    const handler = this.handlers.get(eventName);
    return handler ? handler(payload) : new Promise(() => {});
  }) as SocketClient['request'];

  handle<Name extends OutgoingEventName>(eventName: Name, handler: Handler<Name>): void {
    this.handlers.set(eventName, handler);
  }

  getPayloads<Name extends OutgoingEventName>(eventName: Name) {
    return this.requests
      .filter((request) => request.eventName === eventName)
      .map(({ payload }) => payload as OutgoingEvents[Name]['payload']);
  }

  open() {
    this.isOpen = true;
    return () => void (this.isOpen = false);
  }

  subscribe<Name extends IncomingEventName>(
    eventName: Name,
    listener: (payload: IncomingEvents[Name]) => void,
  ) {
    const subscription = { eventName, listener };
    this.subscriptions.add(subscription);
    return () => void this.subscriptions.delete(subscription);
  }

  /** Delivers an event as the server would. Wrap the call in `act`. */
  replayEvent<Name extends IncomingEventName>(eventName: Name, payload: IncomingEvents[Name]) {
    [...this.subscriptions]
      .filter((subscription) => subscription.eventName === eventName)
      .forEach(({ listener }) => listener(payload as never));
  }
}
