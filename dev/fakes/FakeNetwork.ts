import type { NetworkService } from '@/platform/device';
import { ListenerSet } from '@/utils/ListenerSet';

export class FakeNetwork
  extends ListenerSet<boolean>
  implements NetworkService
{
  private isConnected = true;

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.publish(isOnline);
  }
}
