import { io } from 'socket.io-client';
import type { ConnectivityStore } from '../stores/connectivityStore';
import type { SessionStore } from '../stores/sessionStore';
import type { TokenStore } from '../stores/tokenStore';
import type { ApiClient } from './apiTypes';
import type { SocketClient } from './socketTypes';

const REFUSAL_RETRY_DELAY_MS = 5_000;

interface SocketClientOptions {
  apiUrl: string;
  api: ApiClient;
  tokenStore: TokenStore;
  sessionStore: SessionStore;
  connectivityStore: ConnectivityStore;
}

export function createSocketClient({
  apiUrl,
  api,
  tokenStore,
  sessionStore,
  connectivityStore,
}: SocketClientOptions): SocketClient {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    auth: (sendAuth) =>
      sendAuth({
        accessToken: tokenStore.getState().tokens?.accessToken,
        membershipId: sessionStore.getState().membershipId,
      }),
  });

  function open() {
    let isOpen = true;
    let retryDelayMs = 0;
    let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

    // Socket.IO retries a lost connection, but not one that the server refused or closed. An HTTP
    // request then refreshes an expired access token, or discovers a revocation.
    async function recoverFromRefusal() {
      if (socket.active) {
        return;
      }
      await Promise.allSettled([api.request('GET /v1/connection')]);
      if (isOpen) {
        clearTimeout(retryTimeoutId);
        retryTimeoutId = setTimeout(() => socket.connect(), retryDelayMs);
        retryDelayMs = REFUSAL_RETRY_DELAY_MS;
      }
    }

    function handleConnect() {
      retryDelayMs = 0;
      connectivityStore.setState({ isServerReachable: true });
    }

    socket.on('connect', handleConnect);
    socket.on('connect_error', recoverFromRefusal).on('disconnect', recoverFromRefusal);
    // A connection that outlived the network is dead, but only a missed heartbeat would show it.
    const unsubscribe = connectivityStore.subscribe((state, previousState) => {
      if (previousState.isDeviceConnected && !state.isDeviceConnected) {
        socket.io.engine.close();
      }
    });
    socket.connect();

    return () => {
      isOpen = false;
      clearTimeout(retryTimeoutId);
      unsubscribe();
      socket.off('connect', handleConnect);
      socket.off('connect_error', recoverFromRefusal).off('disconnect', recoverFromRefusal);
      socket.disconnect();
    };
  }

  return {
    open,
    subscribe(eventName, listener) {
      socket.on<string>(eventName, listener);
      return () => void socket.off<string>(eventName, listener);
    },
  };
}
