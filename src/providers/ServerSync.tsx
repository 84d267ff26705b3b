import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAutomaticRefetch } from '../hooks/useAutomaticRefetch';
import { useThreadSync } from '../hooks/useThreadSync';
import { useServices } from './ServicesContext';

/** Keeps the membership's query cache and outbox in step with the server. */
export function ServerSync() {
  const { socket } = useServices();
  const isRestoring = useIsRestoring();

  // An event that arrived before the stored cache was restored would displace it.
  useEffect(() => (isRestoring ? undefined : socket.open()), [socket, isRestoring]);
  useThreadSync();
  useAutomaticRefetch();
  return null;
}
