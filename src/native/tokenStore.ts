import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {TokenStore} from '../shared/services/tokenStore.service';

const service = 'app.guiara.session';

export const keychainTokenStore: TokenStore = {
  readTokens: async () => {
    const credentials = await getGenericPassword({service});
    return credentials ? JSON.parse(credentials.password) : null;
  },
  writeTokens: async tokens => {
    await setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  clearTokens: async () => {
    await resetGenericPassword({service});
  },
};
