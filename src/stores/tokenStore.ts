import type { Schema } from '../services/apiTypes';
import type { KeyValueStorage } from '../services/deviceInterfaces';
import { createPersistedStore } from './createPersistedStore';

interface TokenState {
  tokens: Schema<'TokenPair'> | null;
}

export function createTokenStore(secureStorage: KeyValueStorage) {
  return createPersistedStore<TokenState>(secureStorage, 'tokens', { tokens: null });
}

export type TokenStore = ReturnType<typeof createTokenStore>;
