/** Renaming, styling and commanding a robot. */
import type { Action } from '../../../protocol/commands';
import type { BodyColor } from '../../../protocol/records';
import type { BackendConnection } from '../../api/BackendConnection';
import { patchDevice, putFitted, putOwned } from '../../api/routes';
import type { RobotSession } from '../../robot/RobotSession';
import type { DeviceList } from '../DeviceList';
import type { Toasts } from '../Toasts';
import type { ActionRunner } from './ActionRunner';
import { actionKey, type NamedAccessory } from './types';

type Ports = {
  backend: BackendConnection;
  deviceList: DeviceList;
  actions: ActionRunner;
  toasts: Toasts;
};

export class DeviceActions {
  constructor(private readonly ports: Ports) {}

  rename({ id, device }: RobotSession, typed: string): void {
    const { actions, backend, deviceList } = this.ports;
    const name = typed.trim();
    actions.run({
      key: actionKey('rename', id),
      label: { name: 'rename', robotName: device.value.name },
      route: 'backend',
      perform: () => deviceList.editDevice(id, 'name', patchDevice(backend.call, id, { name })),
      isDone: deviceList.onNewerList(() => deviceList.find(id)?.name === name),
    });
  }

  setColor({ id, device }: RobotSession, bodyColor: BodyColor): void {
    const { actions, backend, deviceList } = this.ports;
    actions.run({
      key: actionKey('color', id),
      label: { name: 'color', robotName: device.value.name },
      value: bodyColor,
      route: 'backend',
      quiet: true,
      perform: () =>
        deviceList.editDevice(id, 'bodyColor', patchDevice(backend.call, id, { bodyColor })),
      isDone: deviceList.onNewerList(() => deviceList.find(id)?.bodyColor === bodyColor),
    });
  }

  setFitted({ id, device }: RobotSession, accessory: NamedAccessory, fitted: boolean): void {
    const { actions, backend, deviceList } = this.ports;
    actions.run({
      key: actionKey('fit', id, accessory.id),
      label: { name: 'fit', robotName: device.value.name, accessory },
      value: fitted,
      route: 'backend',
      quiet: true,
      perform: () =>
        deviceList.editDevice(
          id,
          'fittedAccessoryIds',
          putFitted(backend.call, id, accessory.id, fitted),
        ),
      isDone: deviceList.onNewerList(
        () => deviceList.find(id)?.fittedAccessoryIds.includes(accessory.id) === fitted,
      ),
    });
  }

  /** Removing an accessory takes it off every robot, so the owner is told of those not on screen. */
  setOwned(shown: RobotSession, accessory: NamedAccessory, owned: boolean): void {
    const { actions, backend, deviceList, toasts } = this.ports;
    const key = actionKey('own', accessory.id);
    const robotName = deviceList.devices
      .filter(device => device.id !== shown.id && device.fittedAccessoryIds.includes(accessory.id))
      .map(({ name }) => name)
      .join(' · ');
    const announce = (): void =>
      toasts.show({ key, kind: 'news', news: 'takenOff', robotName, accessory });
    actions.run({
      key,
      label: { name: 'own', accessory },
      value: owned,
      route: 'backend',
      quiet: true,
      announce: robotName && !owned ? announce : undefined,
      perform: () => deviceList.editAccessories(putOwned(backend.call, accessory.id, owned)),
      isDone: deviceList.onNewerList(
        () => deviceList.data.value?.accessories.some(({ id }) => id === accessory.id) === owned,
      ),
    });
  }

  /** `control` tells apart the buttons that send commands. */
  command(robot: RobotSession, control: string, action: Action): Promise<boolean> {
    return this.ports.actions.run({
      key: actionKey('command', robot.id, control),
      label: { name: 'command', robotName: robot.device.value.name },
      route: 'robot',
      quiet: true,
      perform: () => robot.perform(action),
    });
  }
}
