import { AppState } from 'react-native';
import type { ForegroundMonitor } from '../services/deviceInterfaces';

export const foregroundMonitor: ForegroundMonitor = {
  subscribe(listener) {
    // iOS reports `inactive` under a system sheet, while the app is still visible.
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    listener(AppState.currentState !== 'background');
    return () => subscription.remove();
  },
};
