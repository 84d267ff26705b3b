import type { Schema } from '../services/apiTypes';
import type { KeyValueStorage } from '../services/deviceInterfaces';
import { createPersistedStore } from './createPersistedStore';

interface TokenState {
  tokens: Schema<'TokenPair'> | null;
  /** Refresh tokens of auth sessions that ended on the phone but not yet on the server. */
  tokensToRevoke: string[];
}

export function createTokenStore(secureStorage: KeyValueStorage) {
  return createPersistedStore<TokenState>(secureStorage, 'tokens', {
    tokens: null,
    tokensToRevoke: [],
  });
}

export type TokenStore = ReturnType<typeof createTokenStore>;
