import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createTokenStorage } from './tokenStorage';

const mockKeychain = new Map<string, { password: string }>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(async ({ service }) => mockKeychain.get(service) ?? false),
  resetGenericPassword: jest.fn(async ({ service }) => mockKeychain.delete(service)),
  setGenericPassword: jest.fn(async (_username, password, { service }) => {
    mockKeychain.set(service, { password });
    return { service };
  }),
}));

const TOKENS = { accessToken: 'access-token', refreshToken: 'refresh-token' };

function installApp() {
  const items = new Map<string, string>();
  const tokenStorage = createTokenStorage({
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  });
  return { items, tokenStorage };
}

async function installAndSignIn() {
  const app = installApp();
  await app.tokenStorage.saveTokens(TOKENS);
  return app;
}

beforeEach(() => mockKeychain.clear());

test('saved tokens are loaded', async () => {
  const { tokenStorage } = await installAndSignIn();

  expect(await tokenStorage.loadTokens()).toEqual(TOKENS);
});

test('cleared tokens are not loaded', async () => {
  const { tokenStorage } = await installAndSignIn();

  await tokenStorage.clearTokens();

  expect(await tokenStorage.loadTokens()).toBeNull();
});

test('tokens are saved for this device only, without a biometric prompt', async () => {
  await installAndSignIn();

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('no token is written to the key-value storage', async () => {
  const { items } = await installAndSignIn();

  expect(JSON.stringify([...items])).not.toContain('-token');
});

test('tokens of a previous installation are deleted', async () => {
  await installAndSignIn();

  expect(await installApp().tokenStorage.loadTokens()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('an entry that cannot be decrypted counts as signed out', async () => {
  const { tokenStorage } = await installAndSignIn();
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('Decryption failed'));

  expect(await tokenStorage.loadTokens()).toBeNull();
});

test('a refused save is an error', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(installAndSignIn()).rejects.toThrow('not saved');
});
