import type { CrashReporter } from '../../src/services/deviceInterfaces';

export const consoleCrashReporter: CrashReporter = {
  reportError: console.error,
  setEnabled: () => {},
};
