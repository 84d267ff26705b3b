import { Dimensions, type ScaledSize } from 'react-native';

/** Call it before rendering. It lasts for the test file. Jest's default `fontScale` is 2. */
export function setWindowDimensions(overrides: Partial<ScaledSize>): void {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...overrides } });
}
