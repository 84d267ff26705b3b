import { waitFor } from '@testing-library/react-native';
import { createServices } from '../../src/services/createServices';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { registerHolder } from '../stack/families';
import { createTestCentre } from './support/createTestCentre';

let closeSocket: () => void;

afterEach(() => closeSocket());

/** No screen is mounted, so only the socket client can cause a request. */
async function connectSocket(accessToken?: string) {
  const centre = await createTestCentre();
  const holder = await registerHolder(centre);
  const services = createServices(centre.urls.apiUrl, createFakeAdapters());
  const tokens = { ...holder.tokens, accessToken: accessToken ?? holder.tokens.accessToken };
  services.session.startSession({ tokens, profile: holder.profile });

  closeSocket = services.socket.open();
  await new Promise((resolve) => services.socket.subscribe('connect', resolve));
  return { ...services, holder };
}

it('refreshes a rejected access token and connects', async () => {
  const { tokenStore } = await connectSocket('expired');

  expect(tokenStore.getState().tokens?.accessToken).not.toBe('expired');
});

it('discovers that the auth session was revoked when the server closes the socket', async () => {
  const { holder, sessionStore } = await connectSocket();

  await holder.api.request('POST /v1/auth/sign-out', {
    body: { refreshToken: holder.tokens.refreshToken },
  });

  await waitFor(() => expect(sessionStore.getState().signOutReason).toBe('forced'));
});
