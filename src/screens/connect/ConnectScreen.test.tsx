import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { QR_CAMERA_TEST_ID } from '../../../test/fakes/createFakeQrScanner';
import { centre } from '../../../test/fixtures/session';
import { createTestServices } from '../../../test/support/createTestServices';
import { fillFields } from '../../../test/support/fillFields';
import { pressButton } from '../../../test/support/pressButton';
import { renderScreen } from '../../../test/support/renderScreen';
import { ConnectScreen } from './ConnectScreen';

async function renderConnectScreen() {
  const services = createTestServices({ role: null });
  services.api.respondTo('GET /v1/centres', [centre]);
  services.api.respondTo('GET /v1/centre-codes/{code}', centre);
  return { ...services, ...(await renderScreen(ConnectScreen, { services })) };
}

const scanCode = (qrContent: string) =>
  fireEvent(screen.getByTestId(QR_CAMERA_TEST_ID), 'scan', qrContent);

describe('search', () => {
  it('stores the tapped centre and opens Sign in', async () => {
    const { sessionStore, onNavigate } = await renderConnectScreen();

    await fillFields({ 'Centre name': 'ri' });
    await pressButton(/Riverside Leisure Centre/);

    expect(sessionStore.getState().centre).toEqual(centre);
    expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'SignIn' }));
  });

  it('sends no request for one character', async () => {
    const { api } = await renderConnectScreen();

    await fillFields({ 'Centre name': 'r ' });

    expect(api.getInputs('GET /v1/centres')).toEqual([]);
  });

  it('names the search text when no centre matches', async () => {
    const { api } = await renderConnectScreen();
    api.respondTo('GET /v1/centres', []);

    await fillFields({ 'Centre name': 'zz' });

    expect(await screen.findByText('No centre matches “zz”')).toBeOnTheScreen();
  });

  it('offers Retry when the server is unreachable', async () => {
    const { api } = await renderConnectScreen();
    api.failWith('GET /v1/centres', 'unreachable');

    await fillFields({ 'Centre name': 'ri' });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('Scan QR', () => {
  it('resolves a code once although the camera reports it repeatedly', async () => {
    const { api, onNavigate } = await renderConnectScreen();
    await pressButton('Scan QR');

    await act(async () => [1, 2, 3].forEach(() => scanCode('https://api.test/c/RIVERSIDE')));

    await waitFor(() => expect(onNavigate).toHaveBeenCalledTimes(1));
    expect(api.getInputs('GET /v1/centre-codes/{code}')).toEqual([{ path: { code: 'RIVERSIDE' } }]);
  });

  it('shows "Code not recognised" for an unknown code', async () => {
    const { api } = await renderConnectScreen();
    api.failWith('GET /v1/centre-codes/{code}', 'centre_code_unknown', 404);
    await pressButton('Scan QR');

    scanCode('UNKNOWN');

    expect(await screen.findByText('Code not recognised')).toBeOnTheScreen();
  });

  it('accepts another code after Scan again', async () => {
    const { sessionStore } = await renderConnectScreen();
    await pressButton('Scan QR');
    scanCode('https://example.com/menu');

    await pressButton('Scan again');
    scanCode('RIVERSIDE');

    await waitFor(() => expect(sessionStore.getState().centre).toEqual(centre));
  });

  it('offers Settings when the camera is blocked', async () => {
    const { qrScanner } = await renderConnectScreen();
    qrScanner.requestPermission.mockResolvedValue('blocked');
    await pressButton('Scan QR');

    await pressButton('Open Settings');

    expect(qrScanner.openSettings).toHaveBeenCalled();
  });

  it('returns to the search when the camera fails to start', async () => {
    await renderConnectScreen();
    await pressButton('Scan QR');

    fireEvent(screen.getByTestId(QR_CAMERA_TEST_ID), 'error');

    expect(screen.getByText(/The camera didn’t start/)).toBeOnTheScreen();
  });
});
