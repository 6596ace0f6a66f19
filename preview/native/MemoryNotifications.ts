/** Records notices where there is no notification centre: in the preview and in tests. */
import type {
  LocalNotice,
  NotificationPort,
} from '../../src/platform/notifications/NotificationPort';
import { Observable } from '../../src/utils/Observable';

export class MemoryNotifications implements NotificationPort {
  allowed = true;
  permissionRequests = 0;
  readonly scheduled = new Observable<LocalNotice[]>([]);
  private readonly listeners = new Set<(deviceId: string) => void>();

  async requestPermission(): Promise<boolean> {
    this.permissionRequests += 1;
    return this.allowed;
  }

  async schedule(notice: LocalNotice): Promise<void> {
    this.scheduled.set([...this.scheduled.value, notice]);
  }

  async clear(): Promise<void> {
    this.scheduled.set([]);
  }

  onReceive(listener: (deviceId: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  tap(notice: LocalNotice): void {
    this.listeners.forEach(listener => listener(notice.deviceId));
  }
}
