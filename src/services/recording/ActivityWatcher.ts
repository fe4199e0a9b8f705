import type { Unsubscribe } from '@/platform/device';
import type { MotionActivity, MotionService } from '@/platform/recording';

/** Manages the `watchActivity` subscription, which is optional for drive detection. */
export class ActivityWatcher {
  private subscription: Promise<Unsubscribe | null> | null = null;

  constructor(
    private readonly motion: MotionService,
    private readonly listener: (activity: MotionActivity) => Promise<void>,
  ) {}

  async setWatching(isWatching: boolean): Promise<void> {
    const { subscription } = this;
    if (isWatching) {
      // `watchActivity` rejects on a device without activity recognition.
      this.subscription ??= this.motion
        .watchActivity(this.listener)
        .catch(() => null);
      await this.subscription;
      return;
    }
    this.subscription = null;
    (await subscription)?.();
  }
}
