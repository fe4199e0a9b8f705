import type {
  PermissionKind,
  PermissionStatus,
  SystemPermissions,
} from '@/platform/recording';
import type { ChangeFeed } from '@/services/ChangeFeed';

/**
 * The `LocationBlocker` value `background` blocks only automatic detection; the other values block
 * every recording.
 */
export type LocationBlocker =
  'locationOff' | 'foreground' | 'approximate' | 'background';

/** Returns the first condition in `status` that prevents automatic detection, or null. */
export function findLocationBlocker(
  status: PermissionStatus,
): LocationBlocker | null {
  // iOS reports every permission as denied while `isLocationEnabled` is false.
  if (!status.isLocationEnabled) return 'locationOff';
  if (status.foreground !== 'granted') return 'foreground';
  if (!status.isPrecise) return 'approximate';
  return status.background === 'granted' ? null : 'background';
}

export class PermissionService {
  constructor(
    private readonly systemPermissions: SystemPermissions,
    private readonly changes: ChangeFeed,
  ) {}

  getStatus(): Promise<PermissionStatus> {
    return this.systemPermissions.getStatus();
  }

  /** Resolves to the `PermissionStatus` after the system prompt has closed. */
  async requestPermission(kind: PermissionKind): Promise<PermissionStatus> {
    await this.systemPermissions.requestPermission(kind);
    this.changes.publish('permissions');
    return this.getStatus();
  }
}
