import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../providers/ServicesContext';
import type { IncomingEventName, IncomingEvents } from '../services/socketTypes';

/** Calls the latest `listener` for each event while the component is mounted. */
export function useSocketEvent<Name extends IncomingEventName>(
  eventName: Name,
  listener: (payload: IncomingEvents[Name]) => void,
): void {
  const { socket } = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => socket.subscribe(eventName, (payload) => handleEvent(payload)),
    [socket, eventName],
  );
}
