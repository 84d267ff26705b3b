import { registerRootComponent } from 'expo';
import { createCrashReporter } from './src/adapters/createCrashReporter';
import { createPushService } from './src/adapters/createPushService';
import { deviceAdapters } from './src/adapters/deviceAdapters';
import { App } from './src/App';
import { createServices } from './src/services/createServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the bundle is built');
}

const services = createServices(apiUrl, {
  ...deviceAdapters,
  crashReporter: createCrashReporter(),
  push: createPushService(),
});

registerRootComponent(() => <App services={services} />);
