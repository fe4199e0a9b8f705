import type {
  PermissionKind,
  PermissionStatus,
  SystemPermissions,
} from '@/platform/recording';
import type { ChangeFeed } from '@/services/ChangeFeed';

/** `background` blocks only automatic detection; the others block every recording. */
export type LocationBlocker =
  'locationOff' | 'foreground' | 'approximate' | 'background';

/** The first thing that the user must change before drives are detected. */
export function findLocationBlocker(
  status: PermissionStatus,
): LocationBlocker | null {
  // iOS reports every permission as denied while the phone's location is off.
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

  /** Resolves to the status after the user's answer. */
  async requestPermission(kind: PermissionKind): Promise<PermissionStatus> {
    await this.systemPermissions.requestPermission(kind);
    this.changes.publish('permissions');
    return this.getStatus();
  }
}
