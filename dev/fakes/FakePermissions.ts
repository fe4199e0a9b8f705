import type { LifecycleService } from '@/platform/device';
import type {
  PermissionKind,
  PermissionStatus,
  SystemPermissions,
} from '@/platform/recording';

import type { TextStorage } from './FakeTokenStorage';
import { StoredValue } from './StoredValue';

export const ALL_PERMISSIONS_GRANTED: PermissionStatus = {
  foreground: 'granted',
  background: 'granted',
  motion: 'granted',
  notifications: 'granted',
  isPrecise: true,
  isLocationEnabled: true,
};

export class FakePermissions
  extends StoredValue<PermissionStatus>
  implements SystemPermissions
{
  /** `promptAnswer` is the state that `requestPermission` assigns to an `undetermined` permission. */
  promptAnswer: 'granted' | 'denied' = 'granted';

  constructor(
    storage: TextStorage,
    private readonly lifecycle: LifecycleService,
    public canDeclineBeforePrompt: boolean,
  ) {
    super(storage, 'fairmile.permissions', {
      ...ALL_PERMISSIONS_GRANTED,
      foreground: 'undetermined',
      background: 'undetermined',
      motion: 'undetermined',
      notifications: 'undetermined',
    });
  }

  async getStatus(): Promise<PermissionStatus> {
    return this.getValue();
  }

  async requestPermission(kind: PermissionKind): Promise<void> {
    if (!this.lifecycle.isForeground()) {
      throw new Error(`Cannot request ${kind} permission in the background`);
    }
    const status = this.getValue();
    if (status[kind] !== 'undetermined') return;
    const isOutOfOrder =
      kind === 'background' && status.foreground !== 'granted';
    this.updateValue({ [kind]: isOutOfOrder ? 'denied' : this.promptAnswer });
  }

  /**
   * Revokes `kind` without emitting an event, as the system settings do. Revoking `foreground` also
   * revokes `background`.
   */
  revokePermission(kind: PermissionKind): void {
    this.updateValue({ [kind]: 'denied' });
    if (kind === 'foreground') this.updateValue({ background: 'denied' });
  }

  assertGranted(kind: PermissionKind): void {
    if (this.getValue()[kind] !== 'granted') {
      throw new Error(`The ${kind} permission is not granted`);
    }
  }
}
