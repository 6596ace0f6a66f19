/** Copies the logic's state into the atoms. */
import deepEqual from 'fast-deep-equal';
import type { CallbackInterface, RecoilState } from 'recoil';
import type { Cancel } from '../../protocol/clock';
import { Settings } from '../../protocol/settings';
import type { Account } from '../account/Account';
import type { AppController } from '../account/AppController';
import type { RobotSession } from '../robot/RobotSession';
import { cancelAll, subscribeAll, type Observable, type Subscribable } from '../utils/Observable';
import { traffic } from '../utils/traffic';
import * as atoms from './atoms';

type SetAtom = CallbackInterface['set'];

function copier(set: SetAtom) {
  function derive<T>(atom: RecoilState<T>, sources: Subscribable[], read: () => T): Cancel {
    let last = read();
    set(atom, last);
    return subscribeAll(sources, () => {
      const next = read();
      if (!deepEqual(next, last)) {
        last = next;
        set(atom, next);
      }
    });
  }
  const copy = <T>(atom: RecoilState<T>, source: Observable<T>): Cancel =>
    derive(atom, [source], () => source.value);
  return { derive, copy };
}

/** Connects each item once. One that leaves stays connected: its page may still be open. */
function connectEach<T>(
  source: Subscribable,
  list: () => [key: string, item: T][],
  connect: (item: T) => Cancel,
): Cancel {
  const connected = new Map<string, { item: T; cancel: Cancel }>();
  const connectNew = (): void => {
    for (const [key, item] of list()) {
      if (connected.get(key)?.item !== item) {
        connected.get(key)?.cancel();
        connected.set(key, { item, cancel: connect(item) });
      }
    }
  };
  connectNew();
  const cancelEach = (): void => connected.forEach(({ cancel }) => cancel());
  return cancelAll([source.subscribe(connectNew), cancelEach]);
}

function connectRobot(set: SetAtom, robot: RobotSession): Cancel {
  const { derive, copy } = copier(set);
  const { id, device, presence, connection, status, settings, capabilities } = robot;
  const settingSources = [
    settings.view,
    settings.failures,
    capabilities.current,
    presence,
    connection,
  ];
  return cancelAll([
    derive(atoms.deviceState(id), [device], () => {
      const { settings: _, lastSeenAt: __, ...details } = device.value;
      return details;
    }),
    derive(atoms.linkState(id), [presence, connection], () => ({
      link: robot.link,
      nearby: connection.value !== null,
    })),
    derive(atoms.statusState(id), [status.latest], () => status.latest.value?.status ?? null),
    // It shows only while the robot is offline. Otherwise each acknowledgement would redraw the page.
    derive(atoms.lastSeenState(id), [status.latest, status.lastSeenAt, presence, connection], () =>
      robot.link === 'offline'
        ? { robotAt: status.lastSeenAt.value, statusAt: status.latest.value?.at ?? null }
        : { robotAt: null, statusAt: null },
    ),
    copy(atoms.capabilitiesState(id), capabilities.current),
    copy(atoms.capabilitiesProgressState(id), capabilities.progress),
    ...(Object.keys(Settings.entries) as (keyof Settings)[]).map(key =>
      derive(atoms.settingState(`${id}/${key}`), settingSources, () => {
        const { values, states } = settings.view.value;
        return {
          value: values?.[key],
          state: states[key],
          disabled: robot.link === 'offline' || !values,
          lacking: !!values && values[key] === undefined,
          retryable: !!robot.retryPatch(key),
        };
      }),
    ),
    copy(atoms.wakeTestState(id), robot.wakeWordTest.result),
  ]);
}

function connectAccount(set: SetAtom, account: Account): Cancel {
  const { derive, copy } = copier(set);
  const { store, sessions, tasks, connector, keys, setup } = account;
  const { data } = store;
  return cancelAll([
    connectEach(
      sessions.all,
      () => sessions.all.value.map(robot => [robot.id, robot]),
      robot => connectRobot(set, robot),
    ),
    connectEach(
      tasks.states,
      () => Object.keys(tasks.states.value).map(key => [key, key]),
      key => derive(atoms.taskState(key), [tasks.states], () => tasks.states.value[key]),
    ),
    derive(
      atoms.devicesState,
      [data],
      () =>
        data.value?.devices.map(({ id, serial, name, fittedAccessoryIds }) => ({
          id,
          serial,
          name,
          fittedAccessoryIds,
        })) ?? null,
    ),
    derive(atoms.accessoriesState, [data], () => data.value?.accessories ?? []),
    derive(atoms.activeDeviceIdState, [sessions.active], () => sessions.active.value?.id ?? null),
    derive(atoms.bluetoothProblemState, [connector.problem, keys.failed, sessions.active], () =>
      keys.failed.value.includes(sessions.active.value?.id ?? '')
        ? 'no_key'
        : connector.problem.value,
    ),
    copy(atoms.backendStatusState, account.backend.status),
    copy(atoms.deviceLoadState, store.loadState),
    copy(atoms.catalogState, account.catalog.items),
    copy(atoms.toastsState, account.toasts.queue),
    copy(atoms.pairingState, setup.pairingState),
  ]);
}

export function connectController(set: SetAtom, controller: AppController): Cancel {
  const { derive, copy } = copier(set);
  const { auth, account } = controller;
  return cancelAll([
    ...(account ? [connectAccount(set, account)] : []),
    derive(atoms.authState, [auth], (): atoms.AuthState => {
      if (auth.value.kind !== 'signedIn') {
        return auth.value;
      }
      return { kind: 'signedIn', displayName: auth.value.account.user.displayName };
    }),
    copy(atoms.foregroundState, controller.foreground),
    copy(atoms.preferencesState, controller.preferences.values),
    copy(atoms.drivingBannerState, controller.drivingReminder.shown),
    copy(atoms.tappedNoticeState, controller.tappedNotice),
    copy(atoms.trafficState, traffic),
  ]);
}
