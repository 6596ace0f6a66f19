/** Recent messages in both directions, for developers. Release builds record nothing. */
import { Observable } from './Observable';

export type TrafficLine = { id: number; time: string; label: string; body: string };

const KEPT_LINES = 200;
const KEPT_CHARACTERS = 600;
const SECRET_FIELD = /password|token|key|proof|answer|mac|nonce|challenge/i;

export const traffic = new Observable<TrafficLine[]>([]);

export function recordTraffic(label: string, message?: unknown): void {
  if (!__DEV__) {
    return;
  }
  const masked = JSON.stringify(message, (field, value) =>
    SECRET_FIELD.test(field) ? '•••' : value,
  );
  const line = {
    id: (traffic.value[0]?.id ?? 0) + 1,
    time: new Date().toTimeString().slice(0, 8),
    label,
    body: masked?.slice(0, KEPT_CHARACTERS) ?? '',
  };
  traffic.set([line, ...traffic.value].slice(0, KEPT_LINES));
}
