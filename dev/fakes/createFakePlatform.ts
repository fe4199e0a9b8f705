import { v4 as createUuid } from 'uuid';

import type { LatLon } from '@scoring';

import type { PlatformServices } from '@/platform';
import type {
  BackgroundSyncScheduler,
  FileSharingService,
  LinkService,
} from '@/platform/device';
import type { SqliteOpener } from '@/platform/sqlite';

import { version } from '../../package.json';
import {
  createFakeRecordingPlatform,
  type FakeRecordingPlatform,
} from './createFakeRecordingPlatform';
import type { FakeClock } from './FakeClock';
import { FakeLifecycle } from './FakeLifecycle';
import type { PhoneSystem } from './FakeLocation';
import { FakeNetwork } from './FakeNetwork';
import { FakeSpeech } from './FakeSpeech';
import { FakeTokenStorage, type TextStorage } from './FakeTokenStorage';

class FakeBackgroundSync implements BackgroundSyncScheduler {
  isRegistered = false;

  async register(): Promise<void> {
    this.isRegistered = true;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }
}

class FakeFileSharing implements FileSharingService {
  readonly files = new Map<string, string>();

  async shareJsonFile(fileName: string, chunks: string[]): Promise<void> {
    this.files.set(fileName, chunks.join(''));
  }

  async deleteSharedFiles(): Promise<void> {
    this.files.clear();
  }
}

class FakeLinks implements LinkService {
  readonly openedUrls: string[] = [];

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  openSystemSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }
}

export type FakePlatform<PlatformClock = FakeClock> = PlatformServices &
  FakeRecordingPlatform & {
    backgroundSync: FakeBackgroundSync;
    clock: PlatformClock;
    fileSharing: FakeFileSharing;
    lifecycle: FakeLifecycle;
    links: FakeLinks;
    network: FakeNetwork;
    speech: FakeSpeech;
    tokenStorage: FakeTokenStorage;
  };

interface FakePlatformOptions<PlatformClock> {
  clock: PlatformClock;
  openSqlite: SqliteOpener;
  /** A `storage` of `localStorage` persists the state of the fakes across a page reload. */
  storage?: TextStorage;
  system?: PhoneSystem;
  startPosition?: LatLon;
  locale?: string;
}

/** Creates in-memory `PlatformServices`. */
export function createFakePlatform<
  PlatformClock extends PlatformServices['clock'],
>({
  clock,
  openSqlite,
  storage,
  system,
  startPosition,
  locale = 'en-US',
}: FakePlatformOptions<PlatformClock>): FakePlatform<PlatformClock> {
  const lifecycle = new FakeLifecycle();
  return {
    ...createFakeRecordingPlatform({
      clock,
      lifecycle,
      storage,
      system,
      startPosition,
    }),
    MapView: () => null,
    backgroundSync: new FakeBackgroundSync(),
    clock,
    createId: () => createUuid(),
    deviceInfo: { locale, appVersion: version },
    fileSharing: new FakeFileSharing(),
    haptics: { playSelection: () => undefined, playSuccess: () => undefined },
    lifecycle,
    links: new FakeLinks(),
    network: new FakeNetwork(),
    openSqlite,
    speech: new FakeSpeech(),
    tokenStorage: new FakeTokenStorage(storage),
  };
}
