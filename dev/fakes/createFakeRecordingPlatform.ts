import type { LatLon } from '@scoring';

import type { Clock, LifecycleService, Unsubscribe } from '@/platform/device';
import type {
  BatteryService,
  BatteryState,
  KeepAwakeService,
  LocalNotification,
  MotionActivity,
  MotionService,
  NotificationService,
  NotificationTarget,
  RecordingPlatform,
} from '@/platform/recording';
import { ListenerSet } from '@/utils/ListenerSet';

import { SAMPLE_PLACES } from '../sampleData/samplePlaces';
import { FakeLocation, type PhoneSystem } from './FakeLocation';
import { FakePermissions } from './FakePermissions';
import { createMemoryStorage, type TextStorage } from './FakeTokenStorage';
import { StoredValue } from './StoredValue';

class FakeBattery extends StoredValue<BatteryState> implements BatteryService {
  async getState(): Promise<BatteryState> {
    return this.getValue();
  }
}

class FakeMotion implements MotionService {
  private listener: ((activity: MotionActivity) => Promise<void>) | null = null;

  constructor(
    private readonly permissions: FakePermissions,
    private readonly lifecycle: LifecycleService,
  ) {}

  async watchActivity(
    listener: (activity: MotionActivity) => Promise<void>,
  ): Promise<Unsubscribe> {
    this.permissions.assertGranted('motion');
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }

  async reportActivity(activity: MotionActivity): Promise<void> {
    if (this.lifecycle.isForeground()) await this.listener?.(activity);
  }
}

class FakeNotifications implements NotificationService {
  readonly shown: LocalNotification[] = [];
  readonly dismissedIds: string[] = [];
  private readonly tapListeners = new ListenerSet<NotificationTarget>();

  constructor(private readonly permissions: FakePermissions) {}

  async showNotification(notification: LocalNotification): Promise<void> {
    if (this.permissions.getValue().notifications === 'granted') {
      this.shown.push(notification);
    }
  }

  async dismissNotification(id: string): Promise<void> {
    this.dismissedIds.push(id);
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe {
    return this.tapListeners.subscribe(listener);
  }

  tapLatestNotification(): void {
    const notification = this.shown.at(-1);
    if (notification) this.tapListeners.publish(notification);
  }
}

class FakeKeepAwake implements KeepAwakeService {
  isScreenKeptOn = false;

  keepScreenOn(): Unsubscribe {
    this.isScreenKeptOn = true;
    return () => {
      this.isScreenKeptOn = false;
    };
  }
}

export interface FakeRecordingPlatform extends RecordingPlatform {
  battery: FakeBattery;
  keepAwake: FakeKeepAwake;
  location: FakeLocation;
  motion: FakeMotion;
  notifications: FakeNotifications;
  systemPermissions: FakePermissions;
}

interface FakeRecordingOptions {
  clock: Clock;
  lifecycle: LifecycleService;
  /**
   * A `storage` of `localStorage` persists the permissions, position and battery state across a
   * page reload.
   */
  storage?: TextStorage;
  system?: PhoneSystem;
  startPosition?: LatLon;
}

export function createFakeRecordingPlatform({
  clock,
  lifecycle,
  storage = createMemoryStorage(),
  system = 'android',
  startPosition = SAMPLE_PLACES.home,
}: FakeRecordingOptions): FakeRecordingPlatform {
  const permissions = new FakePermissions(
    storage,
    lifecycle,
    system === 'android',
  );
  return {
    battery: new FakeBattery(storage, 'fairmile.battery', {
      level: 0.8,
      isCharging: false,
    }),
    keepAwake: new FakeKeepAwake(),
    location: new FakeLocation({
      clock,
      lifecycle,
      permissions,
      storage,
      system,
      startPosition,
    }),
    motion: new FakeMotion(permissions, lifecycle),
    notifications: new FakeNotifications(permissions),
    systemPermissions: permissions,
  };
}
