import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, TokenStorage } from '@/device/types';

const service = 'com.tillsight.app.session';

/** iOS keeps Keychain items after an uninstall but deletes `storage`, so this key marks the tokens as current. */
const INSTALLATION_KEY = 'installation';

export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  async function clearTokens(): Promise<void> {
    await resetGenericPassword({ service });
  }

  return {
    clearTokens,

    async loadTokens() {
      if ((await storage.getItem(INSTALLATION_KEY)) === null) {
        await clearTokens();
        return null;
      }
      // An entry whose Keystore key is lost can never be decrypted; signing in again replaces it.
      const credentials = await getGenericPassword({ service }).catch(() => null);
      return credentials ? JSON.parse(credentials.password) : null;
    },

    async saveTokens(tokens) {
      const result = await setGenericPassword('tokens', JSON.stringify(tokens), {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`The tokens were not saved to the keychain service ${service}.`);
      await storage.setItem(INSTALLATION_KEY, 'true');
    },
  };
}
