import type {
  PermissionKind,
  PermissionStatus,
  SystemPermissions,
} from '@/platform/recording';
import type { ChangeFeed } from '@/services/ChangeFeed';

/** What stands in the way of recording, in the order in which the user must fix it. */
export type LocationBlocker =
  'foreground' | 'locationOff' | 'approximate' | 'background';

export function findLocationBlocker(
  status: PermissionStatus,
  { needsBackground }: { needsBackground: boolean },
): LocationBlocker | null {
  // iOS reports every permission as denied while the phone's location is off.
  if (!status.isLocationEnabled) return 'locationOff';
  if (status.foreground !== 'granted') return 'foreground';
  if (!status.isPrecise) return 'approximate';
  return needsBackground && status.background !== 'granted'
    ? 'background'
    : null;
}

export class PermissionService {
  constructor(
    private readonly systemPermissions: SystemPermissions,
    private readonly changes: ChangeFeed,
  ) {}

  getStatus(): Promise<PermissionStatus> {
    return this.systemPermissions.getStatus();
  }

  /** Resolves to the status after the user's answer. */
  async requestPermission(kind: PermissionKind): Promise<PermissionStatus> {
    await this.systemPermissions.requestPermission(kind);
    this.changes.publish('permissions');
    return this.getStatus();
  }

  requestForeground(): Promise<PermissionStatus> {
    return this.requestPermission('foreground');
  }
}
