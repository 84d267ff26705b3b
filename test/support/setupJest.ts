import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';
import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, so FlashList is given a phone-sized viewport and fixed rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// TanStack's garbage collection and throttled saves outlive an unmount, and must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timeoutId) => clearTimeout(timeoutId),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (intervalId) => clearInterval(intervalId),
});

// The preset ends native animations from a timer, outside act(). Ending them at once stays inside it.
NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(
  (_animationId: number, _nodeTag: number, _config: object, onEnd: (result: object) => void) =>
    onEnd({ finished: true }),
);

// The navigator, FlashList and TanStack Query set state from timers. Fake ones fire only while a test
// waits, which is inside act(). A hook runs after the imports, so no module captures a fake.
beforeAll(() => jest.useFakeTimers());

// The automatic cleanup first yields to the event loop, where React runs pending effects outside act().
afterEach(cleanupAsync);

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// React Native warns once on reading InteractionManager, which the stack navigator imports.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
void jest.requireActual('react-native').InteractionManager;
warnSpy.mockRestore();
