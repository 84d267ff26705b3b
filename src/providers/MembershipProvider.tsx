import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import type { Schema } from '../services/apiTypes';
import { createQueryClient } from '../services/createQueryClient';
import { MembershipContext } from './MembershipContext';
import { useServices } from './ServicesContext';

interface MembershipProviderProps extends PropsWithChildren {
  user: Schema<'User'>;
  membership: Schema<'Membership'>;
}

/** Mounted once per membership, so a response that arrives after a switch reaches a discarded cache. */
export function MembershipProvider({ user, membership, children }: MembershipProviderProps) {
  const { socket } = useServices();
  const [queryClient] = useState(createQueryClient);
  useEffect(() => socket.open(), [socket]);
  const activeMembership = useMemo(
    () => ({ user, membership, centre: membership.centre, isHolder: membership.role === 'holder' }),
    [user, membership],
  );
  return (
    <MembershipContext value={activeMembership}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </MembershipContext>
  );
}
