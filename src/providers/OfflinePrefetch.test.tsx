import { act, render, screen } from '@testing-library/react-native';
import { createTestServices } from '../../test/support/createTestServices';
import { App } from '../App';

const ENDPOINTS = [
  'GET /v1/schedule',
  'GET /v1/progress',
  'GET /v1/awards',
  'GET /v1/students',
  'GET /v1/credits',
  'GET /v1/announcements',
] as const;

async function launchApp() {
  const services = createTestServices();
  ENDPOINTS.forEach((endpoint) => services.api.respondTo(endpoint, []));
  render(<App services={services} />);
  await screen.findByRole('heading', { name: 'Hello, Anna' });
  await act(() => jest.advanceTimersByTimeAsync(100));
  return services;
}

it('requests each offline copy once at a launch whose socket connects', async () => {
  const { api, socket } = await launchApp();

  await act(async () => socket.replayEvent('connect', undefined));

  expect(ENDPOINTS.filter((endpoint) => api.getInputs(endpoint).length !== 1)).toEqual([]);
});

it('requests the offline copies when the socket cannot connect', async () => {
  const { api, socket } = await launchApp();

  await act(async () => socket.replayEvent('connect_error', new Error('websocket error')));

  expect(api.getInputs('GET /v1/progress')).toHaveLength(1);
});
