import { useEffect } from 'react';
import { useMembership } from '../providers/MembershipContext';
import { useServices } from '../providers/ServicesContext';
import type { Schema } from '../services/apiTypes';
import { parsePushData, type PushData } from '../services/pushData';
import type { Resource } from './queryKeys';
import { useInvalidate } from './useInvalidate';
import { useSocketEvent } from './useSocketEvent';

const RESOURCES_BY_CHANGE: Record<Schema<'DataChangedEvent'>['resource'], Resource[]> = {
  progress: ['progress', 'booking', 'home'],
  announcements: ['announcements', 'home'],
  awards: ['awards', 'home'],
  schedule: ['schedule', 'credits', 'home'],
  credits: ['credits', 'booking', 'home'],
  billing: ['billing', 'home'],
};

const RESOURCES_BY_PUSH_TYPE: Record<PushData['type'], Resource[]> = {
  announcement: RESOURCES_BY_CHANGE.announcements,
  award: RESOURCES_BY_CHANGE.awards,
  progress: RESOURCES_BY_CHANGE.progress,
  session: RESOURCES_BY_CHANGE.schedule,
  waiting_lists: ['home', 'booking'],
  credit: RESOURCES_BY_CHANGE.credits,
  billing: RESOURCES_BY_CHANGE.billing,
  thread: ['home'],
};

/** Reloads what the centre has changed. It shows nothing: only a push makes a notification. */
export function useDataChangeEvents(): void {
  const { push } = useServices();
  const membershipId = useMembership().membership.id;
  const invalidate = useInvalidate();

  useSocketEvent('award:new', () => void invalidate(...RESOURCES_BY_CHANGE.awards));
  // A newer server may name a resource that this version does not have.
  useSocketEvent(
    'data:changed',
    ({ resource }) => void invalidate(...(RESOURCES_BY_CHANGE[resource] ?? [])),
  );

  useEffect(
    () =>
      push.subscribeToReceived((unparsedData) => {
        const data = parsePushData(unparsedData);
        if (data?.membershipId === membershipId) {
          void invalidate(...RESOURCES_BY_PUSH_TYPE[data.type]);
        }
      }),
    [push, membershipId, invalidate],
  );
}
