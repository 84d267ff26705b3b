import type {
  IncomingEventName,
  IncomingEvents,
  SocketClient,
} from '../../src/services/socketTypes';

interface Subscription {
  eventName: IncomingEventName;
  listener: (payload: never) => void;
}

/** Replays the server's events. */
export class FakeSocket implements SocketClient {
  isOpen = false;
  private readonly subscriptions = new Set<Subscription>();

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
