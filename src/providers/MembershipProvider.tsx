import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useMemo, useState } from 'react';
import type { Schema } from '../services/apiTypes';
import { createQueryClient } from '../services/createQueryClient';
import { createPersistOptions } from './createPersistOptions';
import { MembershipContext } from './MembershipContext';
import { ServerSync } from './ServerSync';
import { useServices } from './ServicesContext';

interface MembershipProviderProps extends PropsWithChildren {
  user: Schema<'User'>;
  membership: Schema<'Membership'>;
}

/** Mounted once per membership, so a response that arrives after a switch reaches a discarded cache. */
export function MembershipProvider({ user, membership, children }: MembershipProviderProps) {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(services, membership.id));
  const activeMembership = useMemo(
    () => ({ user, membership, centre: membership.centre, isHolder: membership.role === 'holder' }),
    [user, membership],
  );
  return (
    <MembershipContext value={activeMembership}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <ServerSync />
        {children}
      </PersistQueryClientProvider>
    </MembershipContext>
  );
}
