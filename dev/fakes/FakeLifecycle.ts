import type { LifecycleService } from '@/platform/device';
import { ListenerSet } from '@/utils/ListenerSet';

export class FakeLifecycle
  extends ListenerSet<boolean>
  implements LifecycleService
{
  private isActive = true;

  isForeground(): boolean {
    return this.isActive;
  }

  setForeground(isForeground: boolean): void {
    this.isActive = isForeground;
    this.publish(isForeground);
  }
}
