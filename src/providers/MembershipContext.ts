import { createContext, useContext } from 'react';
import type { Schema } from '../services/apiTypes';

interface ActiveMembership {
  user: Schema<'User'>;
  membership: Schema<'Membership'>;
  centre: Schema<'Centre'>;
  isHolder: boolean;
}

export const MembershipContext = createContext<ActiveMembership | null>(null);

export function useMembership(): ActiveMembership {
  const activeMembership = useContext(MembershipContext);
  if (!activeMembership) {
    throw new Error('useMembership was called outside MembershipProvider');
  }
  return activeMembership;
}
