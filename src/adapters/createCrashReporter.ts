import { TurboModuleRegistry } from 'react-native';
import type { CrashReporter } from '../services/deviceInterfaces';
import { redactError } from '../services/redactError';

const NATIVE_MODULE_NAME = 'NativeRNFBTurboCrashlytics';

async function loadCrashlytics() {
  // A build without Firebase's files has no native module, and importing the package would throw.
  if (!TurboModuleRegistry.get(NATIVE_MODULE_NAME)) {
    return null;
  }
  const sdk = await import('@react-native-firebase/crashlytics');
  const crashlytics = sdk.getCrashlytics();

  // getCrashlytics has installed the global handler that records uncaught errors.
  const recordUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => recordUncaughtError(redactError(error), isFatal));
  return { sdk, crashlytics };
}

type LoadedCrashlytics = NonNullable<Awaited<ReturnType<typeof loadCrashlytics>>>;

export function createCrashReporter(): CrashReporter {
  const crashlyticsPromise = loadCrashlytics().catch(() => null);

  function callCrashlytics(operation: (loaded: LoadedCrashlytics) => Promise<void> | void): void {
    crashlyticsPromise
      .then((loaded) => (loaded ? operation(loaded) : undefined))
      .catch(() => undefined);
  }

  return {
    reportError: (error) =>
      callCrashlytics(({ sdk, crashlytics }) => {
        if (crashlytics.isCrashlyticsCollectionEnabled) {
          sdk.recordError(crashlytics, redactError(error));
        }
      }),
    setEnabled: (isEnabled) =>
      callCrashlytics(async ({ sdk, crashlytics }) => {
        await sdk.setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
        if (!isEnabled) {
          await sdk.deleteUnsentReports(crashlytics);
        }
      }),
  };
}
