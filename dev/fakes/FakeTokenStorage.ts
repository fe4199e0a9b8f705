import type { AuthTokens, TokenStorage } from '@/platform/device';

const STORAGE_KEY = 'fairmile.tokens';

export type TextStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

export function createMemoryStorage(): TextStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}

export class FakeTokenStorage implements TokenStorage {
  /**
   * While `isLocked` is true, `readTokens` rejects, as the keychain does before the first unlock.
   */
  isLocked = false;

  constructor(private readonly storage: TextStorage = createMemoryStorage()) {}

  async readTokens(): Promise<AuthTokens | null> {
    if (this.isLocked) throw new Error('User interaction is not allowed');
    return JSON.parse(this.storage.getItem(STORAGE_KEY) ?? 'null');
  }

  async writeTokens(tokens: AuthTokens): Promise<void> {
    this.storage.setItem(STORAGE_KEY, JSON.stringify(tokens));
  }

  async deleteTokens(): Promise<void> {
    this.storage.removeItem(STORAGE_KEY);
  }
}
