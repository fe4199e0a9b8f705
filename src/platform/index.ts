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
import type { SqliteOpener } from './sqlite';

/** Everything that the app needs from the device. Each entry point supplies its own. */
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
  tokenStorage: TokenStorage;
}
