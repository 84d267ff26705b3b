import '../../global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashFallback } from '../components/feedback/CrashFallback';
import { ToastHost } from '../components/feedback/ToastHost';
import { useCrashReportingPreference } from '../hooks/useCrashReportingPreference';
import { useFocusTracking } from '../hooks/useFocusTracking';
import { i18n } from '../locales/i18n';
import { createQueryClient } from '../services/createQueryClient';
import type { Services } from '../services/createServices';
import { discardActiveCache } from '../services/offline/cacheStorage';
import { ServicesContext } from './ServicesContext';
import { ThemeProvider } from './ThemeProvider';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [signedOutQueryClient] = useState(createQueryClient);
  useCrashReportingPreference(services);
  useFocusTracking(services);
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary
                  FallbackComponent={CrashFallback}
                  onError={(error) => services.crashReporter.reportError(error)}
                  onReset={() => discardActiveCache(services)}
                >
                  <QueryClientProvider client={signedOutQueryClient}>
                    {children}
                  </QueryClientProvider>
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
