import { selectMembership, type SessionStore } from '../stores/sessionStore';
import type { TokenStore } from '../stores/tokenStore';
import { ApiError, hasErrorCode } from './ApiError';
import type { ApiClient, Endpoint, Schema } from './apiTypes';
import type { HttpTransport, RequestInput } from './createHttpTransport';
import type { Session } from './createSession';

interface ApiClientOptions {
  sendRequest: HttpTransport;
  session: Session;
  tokenStore: TokenStore;
  sessionStore: SessionStore;
}

export function createApiClient({
  sendRequest,
  session,
  tokenStore,
  sessionStore,
}: ApiClientOptions): ApiClient {
  const refreshesByToken = new Map<string, Promise<void>>();

  const getRefreshToken = () => tokenStore.getState().tokens?.refreshToken;
  const getUserId = () => sessionStore.getState().profile?.user.id;
  const getMembershipId = () => selectMembership(sessionStore.getState())?.id;

  function getAuthHeaders(): Record<string, string> {
    const { tokens } = tokenStore.getState();
    const membershipId = getMembershipId();
    return {
      ...(tokens && { Authorization: `Bearer ${tokens.accessToken}` }),
      ...(membershipId && { 'X-Membership-Id': membershipId }),
    };
  }

  /** Does nothing when `rejectedToken` has since been replaced, by a refresh or a new sign-in. */
  function forceSignOut(rejectedToken: string | undefined): void {
    if (getUserId() && getRefreshToken() === rejectedToken) {
      session.endSession('forced');
    }
  }

  async function exchangeRefreshToken(refreshToken: string): Promise<void> {
    try {
      const tokens = await sendRequest('POST /v1/auth/refresh', { body: { refreshToken } });
      if (getRefreshToken() === refreshToken) {
        tokenStore.setState({ tokens: tokens as Schema<'TokenPair'> });
      }
    } catch (error) {
      // Any other failure keeps the token: the server accepts it again if its response was lost.
      if (hasErrorCode(error, 'unauthenticated')) {
        forceSignOut(refreshToken);
      }
      throw error;
    } finally {
      refreshesByToken.delete(refreshToken);
    }
  }

  async function refreshTokens(): Promise<void> {
    const refreshToken = getRefreshToken();
    if (!refreshToken) {
      // Secure storage returns no value once Android's keystore has lost its key.
      forceSignOut(refreshToken);
      throw new ApiError('unauthenticated', 401);
    }
    const refresh = refreshesByToken.get(refreshToken) ?? exchangeRefreshToken(refreshToken);
    refreshesByToken.set(refreshToken, refresh);
    await refresh;
  }

  async function request(endpoint: Endpoint, input: RequestInput = {}): Promise<unknown> {
    const userId = getUserId();
    const membershipId = getMembershipId();

    function assertSameSession(): void {
      if (getUserId() !== userId || getMembershipId() !== membershipId) {
        throw new ApiError('session_changed');
      }
    }

    async function sendAttempt(isRetry: boolean): Promise<unknown> {
      const refreshToken = getRefreshToken();
      try {
        return await sendRequest(endpoint, input, getAuthHeaders()).finally(assertSameSession);
      } catch (error) {
        if (membershipId && hasErrorCode(error, 'membership_inactive')) {
          session.removeMembership(membershipId);
        }
        if (!hasErrorCode(error, 'unauthenticated')) {
          throw error;
        }
        if (isRetry) {
          forceSignOut(refreshToken);
          throw error;
        }
      }
      // Another request may have refreshed while this one was in flight.
      if (getRefreshToken() === refreshToken) {
        await refreshTokens();
      }
      assertSameSession();
      return sendAttempt(true);
    }

    return sendAttempt(false);
  }

  return { request: request as ApiClient['request'], getAuthHeaders, refreshTokens };
}
