import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { deviceAdapters } from '../src/adapters/deviceAdapters';
import { App } from '../src/App';
import { createServices } from '../src/services/createServices';
import { browserAdapters } from './fakes/browserAdapters';
import { consoleCrashReporter } from './fakes/consoleCrashReporter';
import { FakeNotificationBanner } from './fakes/FakeNotificationBanner';
import { FakePushService } from './fakes/FakePushService';
import { relayAwardNotifications } from './fakes/relayAwardNotifications';
import { reportBrowserFontScale } from './fakes/reportBrowserFontScale';

const isBrowser = Platform.OS === 'web';

// The default on a phone. Without it a browser leaves the controls of inactive tabs focusable.
enableScreens();
if (isBrowser) {
  reportBrowserFontScale();
}

// The API runs on the machine that served this bundle, so a phone needs no setting to reach it.
const apiHost = isBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
// Browser tests reuse one export on a different port each run, so they store the port instead.
const storedApiPort = isBrowser ? window.localStorage.getItem('apiPort') : null;
const apiUrl = `http://${apiHost}:${storedApiPort ?? process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;

const push = new FakePushService(
  () => !isBrowser || window.confirm('Allow Lapwing to send notifications?'),
);
const services = createServices(apiUrl, {
  ...deviceAdapters,
  ...(isBrowser && browserAdapters),
  crashReporter: consoleCrashReporter,
  push,
});
relayAwardNotifications(services, push);
setInterval(() => push.showDueNotifications(new Date()), 10_000);

registerRootComponent(() => (
  <>
    <App services={services} />
    <FakeNotificationBanner push={push} />
  </>
));
