import type {
  BackgroundSyncScheduler,
  Clock,
  DeviceInfo,
  FileSharingService,
  HapticsService,
  LifecycleService,
  LinkService,
  NetworkService,
  TokenStorage,
} from './device';
import type { MapComponent } from './map';
import type { RecordingPlatform } from './recording';
import type { SpeechService } from './speech';
import type { SqliteOpener } from './sqlite';

/**
 * `PlatformServices` holds the device services on which the app depends. Each entry point supplies
 * an implementation.
 */
export interface PlatformServices extends RecordingPlatform {
  MapView: MapComponent;
  backgroundSync: BackgroundSyncScheduler;
  clock: Clock;
  createId: () => string;
  deviceInfo: DeviceInfo;
  fileSharing: FileSharingService;
  haptics: HapticsService;
  lifecycle: LifecycleService;
  links: LinkService;
  network: NetworkService;
  openSqlite: SqliteOpener;
  speech: SpeechService;
  tokenStorage: TokenStorage;
}
