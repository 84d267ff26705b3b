import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useSharedFileCleanup } from './hooks/useSharedFileCleanup';
import { AppProviders } from './providers/AppProviders';
import { RootNavigator } from './routes/RootNavigator';
import { hydrateStores, type Services } from './services/createServices';
import { fontAssets } from './theme/typography';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [areStoresHydrated, setAreStoresHydrated] = useState(false);
  const isReady = areStoresHydrated && (areFontsLoaded || fontError !== null);
  useSharedFileCleanup(services);

  useEffect(() => {
    void hydrateStores(services).then(() => setAreStoresHydrated(true));
  }, [services]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
