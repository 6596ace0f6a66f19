/** Records notices where there is no notification centre: in tests and the preview. */
import { Cell } from '../../utils/Cell';
import type { LocalNotice, NotificationPort } from './NotificationPort';

export class MemoryNotifications implements NotificationPort {
  allowed = true;
  permissionRequests = 0;
  readonly scheduled = new Cell<LocalNotice[]>([]);
  private readonly tapped = new Cell<LocalNotice | null>(null, () => false);

  async requestPermission(): Promise<boolean> {
    this.permissionRequests += 1;
    return this.allowed;
  }

  async schedule(notice: LocalNotice): Promise<void> {
    this.scheduled.set([...this.scheduled.value, notice]);
  }

  onReceive(listener: (deviceId: string) => void): () => void {
    return this.tapped.watch(notice => notice && listener(notice.deviceId));
  }

  tap(notice: LocalNotice): void {
    this.tapped.set(notice);
  }
}
