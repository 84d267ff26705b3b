import { io } from 'socket.io-client';
import type { ConnectivityStore } from '../stores/connectivityStore';
import type { SessionStore } from '../stores/sessionStore';
import type { TokenStore } from '../stores/tokenStore';
import { ApiError } from './ApiError';
import type { ApiClient, Schema } from './apiTypes';
import type { SocketClient } from './socketTypes';

const REFUSAL_RETRY_DELAY_MS = 5_000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

interface Acknowledgement {
  data?: unknown;
  error?: Schema<'Error'>;
}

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

    const shouldConnect = () => isOpen && connectivityStore.getState().isDeviceConnected;

    // A connection that outlived the network is dead, but only a missed heartbeat would show it.
    function updateConnection() {
      if (shouldConnect()) {
        socket.connect();
      } else {
        socket.disconnect();
      }
    }

    // Socket.IO retries a lost connection, but not one that the server refused or closed. An HTTP
    // request then refreshes an expired access token, or discovers a revocation.
    async function recoverFromRefusal() {
      if (socket.active || !shouldConnect()) {
        return;
      }
      await Promise.allSettled([api.request('GET /v1/connection')]);
      if (isOpen) {
        clearTimeout(retryTimeoutId);
        retryTimeoutId = setTimeout(updateConnection, retryDelayMs);
        retryDelayMs = REFUSAL_RETRY_DELAY_MS;
      }
    }

    function handleConnect() {
      retryDelayMs = 0;
      connectivityStore.setState({ isServerReachable: true });
    }

    socket.on('connect', handleConnect);
    socket.on('connect_error', recoverFromRefusal).on('disconnect', recoverFromRefusal);
    const unsubscribe = connectivityStore.subscribe((state, previousState) => {
      if (state.isDeviceConnected !== previousState.isDeviceConnected) {
        updateConnection();
      }
    });
    updateConnection();

    return () => {
      isOpen = false;
      clearTimeout(retryTimeoutId);
      unsubscribe();
      socket.off('connect', handleConnect);
      socket.off('connect_error', recoverFromRefusal).off('disconnect', recoverFromRefusal);
      socket.disconnect();
      // Buffered events would otherwise be sent as the next membership.
      socket.sendBuffer = [];
    };
  }

  async function sendEvent(eventName: string, payload: unknown): Promise<unknown> {
    if (!socket.connected) {
      throw new ApiError('unreachable');
    }
    const { data, error } = (await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck(eventName, payload)
      .catch(() => Promise.reject(new ApiError('unreachable')))) as Acknowledgement;
    if (error) {
      throw new ApiError(error.code);
    }
    return data;
  }

  return {
    open,
    request: sendEvent as SocketClient['request'],
    subscribe(eventName, listener) {
      socket.on<string>(eventName, listener);
      return () => void socket.off<string>(eventName, listener);
    },
  };
}
