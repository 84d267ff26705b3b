import { useStore } from 'zustand';
import { useServices } from '../providers/ServicesContext';
import { selectIsOnline } from '../stores/connectivityStore';

export function useIsOnline(): boolean {
  return useStore(useServices().connectivityStore, selectIsOnline);
}
