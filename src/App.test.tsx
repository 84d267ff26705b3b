import { render, screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from '../test/support/createTestServices';
import { App } from './App';

// The navigator sets state from timers, which would otherwise fire outside act().
jest.useFakeTimers();

it('opens centre connect after the introduction on a fresh install', async () => {
  render(<App services={createTestServices({ role: null })} />);

  await userEvent.press(await screen.findByRole('button', { name: 'Skip' }));

  expect(
    await screen.findByRole('heading', { name: 'Find your leisure centre' }),
  ).toBeOnTheScreen();
});

it('opens on Home when a membership is stored', async () => {
  render(<App services={createTestServices()} />);

  expect(await screen.findByRole('heading', { name: 'Hello, Anna' })).toBeOnTheScreen();
});
