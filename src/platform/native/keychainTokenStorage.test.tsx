import * as SecureStore from 'expo-secure-store';

import { keychainTokenStorage } from './keychainTokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('writes the tokens with AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY', async () => {
  await keychainTokenStorage.writeTokens({
    accessToken: 'access',
    refreshToken: 'refresh',
  });

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.any(String),
    expect.any(String),
    {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    },
  );
});

it('rejects readTokens when the keychain throws', async () => {
  SecureStore.getItemAsync.mockRejectedValue(
    new Error('User interaction is not allowed'),
  );

  await expect(keychainTokenStorage.readTokens()).rejects.toThrow(
    'not allowed',
  );
});
