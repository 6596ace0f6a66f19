/** Writes to the account. Each hook gives a task's state, and a function that starts it. */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRecoilValue } from 'recoil';
import type { SupportBody } from '../../protocol/http';
import type { BodyColor } from '../../protocol/records';
import { taskKey, type TaskState, type NamedAccessory } from '../account/tasks/types';
import { taskState } from './atoms';
import { useAccountCallback, useRobotCallback } from './useAccountCallback';

export type { TaskState };

export type FormTask = {
  state: TaskState | undefined;
  /** Forgets a finished outcome, as when the owner edits the form. */
  clear: () => void;
};

type Form<Args extends unknown[]> = FormTask & { run: (...args: Args) => void };

/** `pending` is the value that the control shows while the task runs. */
type Control<Value, Args extends unknown[]> = {
  pending: Value | undefined;
  run: (...args: Args) => void;
};

/** While the caller's screen is in front, it shows the outcome in place of a toast. */
export function useFormTask(key: string): FormTask {
  const showInForm = useAccountCallback((account, shown: string) =>
    account.tasks.showInForm(shown),
  );
  const clear = useAccountCallback((account, shown: string) => account.tasks.clearOutcome(shown));
  useFocusEffect(useCallback(() => showInForm(key), [showInForm, key]));
  return { state: useRecoilValue(taskState(key)), clear: () => clear(key) };
}

function usePending<Value>(key: string): Value | undefined {
  const state = useRecoilValue(taskState(key));
  return state?.phase === 'running' ? (state.value as Value) : undefined;
}

export const useRename = (deviceId: string): Form<[name: string]> => ({
  ...useFormTask(taskKey('rename', deviceId)),
  run: useRobotCallback(deviceId, (robot, account, name: string) =>
    account.edits.rename(robot.device.value, name),
  ),
});

export const useUnbind = (deviceId: string): Form<[]> => ({
  ...useFormTask(taskKey('unbind', deviceId)),
  run: useRobotCallback(deviceId, (robot, account) => account.unbinding.unbind(robot)),
});

/** `send` resolves true once the backend has the request. */
export const useSupportRequest = (): FormTask & {
  send: (body: SupportBody) => Promise<boolean> | undefined;
} => ({
  ...useFormTask(taskKey('support')),
  send: useAccountCallback((account, body: SupportBody) => account.sendSupportRequest(body)),
});

export const useDeleteAccount = (): Form<[]> => ({
  ...useFormTask(taskKey('deleteAccount')),
  run: useAccountCallback(account => account.deletion.request()),
});

export const useSetColor = (deviceId: string): Control<BodyColor, [color: BodyColor]> => ({
  pending: usePending(taskKey('color', deviceId)),
  run: useRobotCallback(deviceId, (robot, account, color: BodyColor) =>
    account.edits.setColor(robot.device.value, color),
  ),
});

type AccessoryControl = Control<boolean, [accessory: NamedAccessory, on: boolean]>;

export const useSetFitted = (deviceId: string, accessoryId: string): AccessoryControl => ({
  pending: usePending(taskKey('fit', deviceId, accessoryId)),
  run: useRobotCallback(deviceId, (robot, account, accessory: NamedAccessory, on: boolean) =>
    account.edits.setFitted(robot.device.value, accessory, on),
  ),
});

export const useSetOwned = (deviceId: string, accessoryId: string): AccessoryControl => ({
  pending: usePending(taskKey('own', accessoryId)),
  run: useRobotCallback(deviceId, (robot, account, accessory: NamedAccessory, on: boolean) =>
    account.edits.setOwned(robot.device.value, accessory, on),
  ),
});

export const useStartUpdate = (deviceId: string): Form<[]> => ({
  ...useFormTask(taskKey('update', deviceId)),
  run: useRobotCallback(deviceId, (robot, account) => account.firmware.start(robot)),
});
