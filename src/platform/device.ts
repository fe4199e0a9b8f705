export type Unsubscribe = () => void;

export interface Clock {
  /** Returns Unix time in milliseconds. */
  getTime(): number;
  /** Calls `callback` once after `delayMs`, and returns a function that cancels the timer. */
  startTimer(
    callback: () => void | Promise<void>,
    delayMs: number,
  ): Unsubscribe;
}

export interface NetworkService {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LifecycleService {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface AuthTokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  /** Resolves to null when nothing is stored; rejects when the keychain is unreadable. */
  readTokens(): Promise<AuthTokens | null>;
  writeTokens(tokens: AuthTokens): Promise<void>;
  deleteTokens(): Promise<void>;
}

export interface FileSharingService {
  /** Writes `chunks` to the file `fileName` and opens the share sheet. */
  shareJsonFile(fileName: string, chunks: string[]): Promise<void>;
  /** Deletes every file that `shareJsonFile` wrote. */
  deleteSharedFiles(): Promise<void>;
}

export interface HapticsService {
  playSelection(): void;
  playSuccess(): void;
}

export interface LinkService {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface BackgroundSyncScheduler {
  /** Registers the periodic sync task with the OS. */
  register(): Promise<void>;
  unregister(): Promise<void>;
}

export interface DeviceInfo {
  /** `locale` is a BCP 47 tag, such as `en-GB`. */
  locale: string;
  appVersion: string;
}
