import { useStore } from 'zustand';
import { useServices } from '../providers/ServicesContext';

/** Whether leaving the current membership also deletes the user's login. */
export function useIsLastMembership(): boolean {
  return useStore(useServices().sessionStore, ({ profile }) => profile?.memberships.length === 1);
}
