import type {StorageService} from '../../../src/shared/services/storage.service';
import type {TokenStore} from '../../../src/shared/services/tokenStore.service';

const TOKENS_KEY = 'keychain';

export const storageService: StorageService = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const tokenStore: TokenStore = {
  readTokens: async () =>
    JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
  writeTokens: async tokens =>
    localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};
