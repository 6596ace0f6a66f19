/** Renaming and styling a robot. */
import type { BodyColor, Device } from '../../protocol/records';
import { patchDevice, putFitted, putOwned } from '../api/routes';
import type { AccountStore } from './AccountStore';
import type { Tasks } from './tasks/Tasks';
import { taskKey, type NamedAccessory } from './tasks/types';
import type { WriteQueue } from './tasks/WriteQueue';
import type { Toasts } from './Toasts';

type Ports = { store: AccountStore; tasks: Tasks; writes: WriteQueue; toasts: Toasts };

export class DeviceEdits {
  constructor(private readonly ports: Ports) {}

  rename({ id, name: robotName }: Device, typed: string): void {
    const { tasks, writes } = this.ports;
    tasks.run({
      key: taskKey('rename', id),
      label: { name: 'rename', robotName },
      perform: task => writes.send(task, call => patchDevice(call, id, { name: typed.trim() })),
    });
  }

  setColor({ id, name: robotName }: Device, bodyColor: BodyColor): void {
    const { tasks, writes } = this.ports;
    tasks.run({
      key: taskKey('color', id),
      label: { name: 'color', robotName },
      value: bodyColor,
      perform: task => writes.send(task, call => patchDevice(call, id, { bodyColor })),
    });
  }

  setFitted({ id, name: robotName }: Device, accessory: NamedAccessory, fitted: boolean): void {
    const { tasks, writes } = this.ports;
    tasks.run({
      key: taskKey('fit', id, accessory.id),
      label: { name: 'fit', robotName, accessory },
      value: fitted,
      perform: task => writes.send(task, call => putFitted(call, id, accessory.id, fitted)),
    });
  }

  /** Removing an accessory takes it off every robot, so the owner is told of those not on screen. */
  setOwned(shown: Device, accessory: NamedAccessory, owned: boolean): void {
    const { tasks, writes, store, toasts } = this.ports;
    const key = taskKey('own', accessory.id);
    const robotName = store.devices
      .filter(device => device.id !== shown.id && device.fittedAccessoryIds.includes(accessory.id))
      .map(({ name }) => name)
      .join(' · ');
    const announce = (): void =>
      toasts.show({ key, kind: 'news', news: 'takenOff', robotName, accessory });
    tasks.run({
      key,
      label: { name: 'own', accessory },
      value: owned,
      announce: robotName && !owned ? announce : undefined,
      perform: task => writes.send(task, call => putOwned(call, accessory.id, owned)),
    });
  }
}
