import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import type { Services } from '../../src/services/createServices';
import { ScreenHost } from './ScreenHost';

interface RenderScreenOptions {
  services: Services;
  params?: object;
}

/** Renders one screen. `onNavigate` records each action that would leave it, with its payload. */
export async function renderScreen<Props>(
  Screen: ComponentType<Props>,
  options: RenderScreenOptions,
) {
  const onNavigate = jest.fn();
  render(<ScreenHost Screen={Screen as ComponentType} onNavigate={onNavigate} {...options} />);
  // Restores the query cache, and lets the navigator open its first card from a timer.
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { onNavigate };
}
