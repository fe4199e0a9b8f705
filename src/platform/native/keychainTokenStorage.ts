import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../device';

const TOKENS_KEY = 'auth-tokens';

/** With the default `keychainAccessible`, background sync cannot read the tokens on a locked device. */
const KEYCHAIN_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Stores both tokens in one keychain item, so that `writeTokens` is atomic. */
export const keychainTokenStorage: TokenStorage = {
  async readTokens() {
    const json = await SecureStore.getItemAsync(TOKENS_KEY, KEYCHAIN_OPTIONS);
    return json === null ? null : JSON.parse(json);
  },
  writeTokens: (tokens) =>
    SecureStore.setItemAsync(
      TOKENS_KEY,
      JSON.stringify(tokens),
      KEYCHAIN_OPTIONS,
    ),
  deleteTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, KEYCHAIN_OPTIONS),
};
