import { buildMembership, user } from '../../test/fixtures/session';
import { createTestServices } from '../../test/support/createTestServices';
import { ApiError } from './ApiError';
import { createApiClient } from './createApiClient';
import type { HttpTransport } from './createHttpTransport';

const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };
const PROFILE = { user, memberships: [] };

const rejectToken = () => Promise.reject(new ApiError('unauthenticated', 401));

/** A signed-in client whose stored access token has expired. */
function createClient() {
  const services = createTestServices();
  const handleRefresh = jest.fn<Promise<unknown>, []>(async () => NEW_TOKENS);
  const handleRequest = jest.fn<Promise<unknown>, [string | undefined]>(async (authorization) =>
    authorization === 'Bearer new-access' ? PROFILE : rejectToken(),
  );
  const sendRequest: HttpTransport = (endpoint, _input, headers) =>
    endpoint === 'POST /v1/auth/refresh' ? handleRefresh() : handleRequest(headers?.Authorization);
  const api = createApiClient({ ...services, sendRequest });
  return {
    ...services,
    handleRefresh,
    handleRequest,
    getProfile: () => api.request('GET /v1/profile'),
  };
}

describe('after a 401', () => {
  it('refreshes the tokens and repeats the request', async () => {
    const { getProfile, tokenStore } = createClient();

    await expect(getProfile()).resolves.toEqual(PROFILE);

    expect(tokenStore.getState().tokens).toEqual(NEW_TOKENS);
  });

  it('shares one refresh between concurrent requests', async () => {
    const { getProfile, handleRefresh } = createClient();

    await Promise.all([getProfile(), getProfile(), getProfile()]);

    expect(handleRefresh).toHaveBeenCalledTimes(1);
  });

  it('does not refresh again when the 401 arrives after another request refreshed', async () => {
    const { getProfile, handleRefresh, handleRequest } = createClient();
    handleRequest.mockImplementationOnce(() => getProfile().then(rejectToken));

    await getProfile();

    expect(handleRefresh).toHaveBeenCalledTimes(1);
  });

  it.each(['handleRefresh', 'handleRequest'] as const)(
    'forces a sign-out when %s keeps rejecting the token',
    async (handlerName) => {
      const client = createClient();
      client[handlerName].mockImplementation(rejectToken);

      await expect(client.getProfile()).rejects.toMatchObject({ code: 'unauthenticated' });

      expect(client.sessionStore.getState()).toMatchObject({
        profile: null,
        signOutReason: 'forced',
      });
    },
  );

  it('forces a sign-out when the phone has a profile but no tokens', async () => {
    const { getProfile, tokenStore, sessionStore } = createClient();
    tokenStore.setState({ tokens: null });

    await expect(getProfile()).rejects.toMatchObject({ code: 'unauthenticated' });

    expect(sessionStore.getState().signOutReason).toBe('forced');
  });

  it.each(['unreachable', 'internal_error'] as const)(
    'stays signed in when the refresh fails with %s',
    async (code) => {
      const { getProfile, handleRefresh } = createClient();
      handleRefresh.mockRejectedValueOnce(new ApiError(code));

      await expect(getProfile()).rejects.toMatchObject({ code });

      await expect(getProfile()).resolves.toEqual(PROFILE);
    },
  );

  it('discards a refresh that completes after a sign-out', async () => {
    const { getProfile, handleRefresh, session, tokenStore } = createClient();
    handleRefresh.mockImplementation(async () => {
      session.endSession('voluntary');
      return NEW_TOKENS;
    });

    await expect(getProfile()).rejects.toMatchObject({ code: 'session_changed' });

    expect(tokenStore.getState().tokens).toBeNull();
  });

  it('keeps a new sign-in when the refresh of the previous one is rejected', async () => {
    const { getProfile, handleRefresh, session, tokenStore } = createClient();
    handleRefresh.mockImplementation(() => {
      session.startSession({ tokens: NEW_TOKENS, profile: PROFILE });
      return rejectToken();
    });

    await expect(getProfile()).rejects.toThrow(ApiError);

    expect(tokenStore.getState().tokens).toEqual(NEW_TOKENS);
  });
});

it('drops a response that arrives after a switch of membership', async () => {
  const { getProfile, handleRequest, session } = createClient();
  handleRequest.mockImplementation(async () => {
    session.switchMembership(buildMembership({ id: 'membership-other' }));
    return PROFILE;
  });

  await expect(getProfile()).rejects.toMatchObject({ code: 'session_changed' });
});

it('removes the membership but stays signed in on membership_inactive', async () => {
  const { getProfile, handleRequest, sessionStore } = createClient();
  handleRequest.mockRejectedValue(new ApiError('membership_inactive', 403));

  await expect(getProfile()).rejects.toMatchObject({ code: 'membership_inactive' });

  expect(sessionStore.getState().profile).toEqual({ user, memberships: [] });
});
