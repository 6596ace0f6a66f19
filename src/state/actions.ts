/** The owner's actions other than settings. Each hook gives an action's state, and starts it. */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRecoilValue } from 'recoil';
import type { Action } from '../../protocol/commands';
import type { SupportBody } from '../../protocol/http';
import type { BodyColor } from '../../protocol/records';
import { actionKey, type ActionState, type NamedAccessory } from '../account/actions/types';
import { actionState, supportRequestsSentState } from './atoms';
import { useAccountCallback, useRobotCallback } from './useAccountCallback';

export type { ActionState };

export type FormAction = {
  state: ActionState | undefined;
  /** Forgets a finished outcome, as when the owner edits the form. */
  clear: () => void;
};

type Form<Args extends unknown[]> = FormAction & { run: (...args: Args) => void };

/** `pending` is the value that the control shows while the action runs. */
type Control<Value, Args extends unknown[]> = {
  pending: Value | undefined;
  run: (...args: Args) => void;
};

/** While the caller's screen is in front, it shows the outcome in place of a toast. */
export function useFormAction(key: string): FormAction {
  const showInForm = useAccountCallback((account, shown: string) =>
    account.actions.showInForm(shown),
  );
  const clear = useAccountCallback((account, shown: string) => account.actions.clearOutcome(shown));
  useFocusEffect(useCallback(() => showInForm(key), [showInForm, key]));
  return { state: useRecoilValue(actionState(key)), clear: () => clear(key) };
}

function usePending<Value>(key: string): Value | undefined {
  const state = useRecoilValue(actionState(key));
  return state?.phase === 'running' ? ((state.value ?? true) as Value) : undefined;
}

export const useRename = (deviceId: string): Form<[name: string]> => ({
  ...useFormAction(actionKey('rename', deviceId)),
  run: useRobotCallback(deviceId, (robot, account, name: string) =>
    account.deviceActions.rename(robot, name),
  ),
});

export const useUnbind = (deviceId: string): Form<[]> => ({
  ...useFormAction(actionKey('unbind', deviceId)),
  run: useRobotCallback(deviceId, (robot, account) => account.unbinding.unbind(robot)),
});

export const useSupportRequest = (): Form<[body: SupportBody]> & { sentCount: number } => ({
  sentCount: useRecoilValue(supportRequestsSentState),
  ...useFormAction(actionKey('support')),
  run: useAccountCallback((account, body: SupportBody) =>
    account.accountActions.sendSupportRequest(body),
  ),
});

export const useDeleteAccount = (): Form<[]> => ({
  ...useFormAction(actionKey('deleteAccount')),
  run: useAccountCallback(account => account.accountActions.deleteAccount()),
});

export const useSetColor = (deviceId: string): Control<BodyColor, [color: BodyColor]> => ({
  pending: usePending(actionKey('color', deviceId)),
  run: useRobotCallback(deviceId, (robot, account, color: BodyColor) =>
    account.deviceActions.setColor(robot, color),
  ),
});

type AccessoryControl = Control<boolean, [accessory: NamedAccessory, on: boolean]>;

export const useSetFitted = (deviceId: string, accessoryId: string): AccessoryControl => ({
  pending: usePending(actionKey('fit', deviceId, accessoryId)),
  run: useRobotCallback(deviceId, (robot, account, accessory: NamedAccessory, on: boolean) =>
    account.deviceActions.setFitted(robot, accessory, on),
  ),
});

export const useSetOwned = (deviceId: string, accessoryId: string): AccessoryControl => ({
  pending: usePending(actionKey('own', accessoryId)),
  run: useRobotCallback(deviceId, (robot, account, accessory: NamedAccessory, on: boolean) =>
    account.deviceActions.setOwned(robot, accessory, on),
  ),
});

export const useStartUpdate = (deviceId: string): Control<true, []> => ({
  pending: usePending(actionKey('update', deviceId)),
  run: useRobotCallback(deviceId, (robot, account) => account.firmware.start(robot)),
});

/** `control` names the button. `run` resolves true once the robot has run the action. */
export function useCommand(
  deviceId: string,
  control: string,
): { pending: boolean; run: (action: Action) => Promise<boolean> } {
  const send = useRobotCallback(deviceId, (robot, account, name: string, action: Action) =>
    account.deviceActions.command(robot, name, action),
  );
  return {
    pending: !!usePending(actionKey('command', deviceId, control)),
    run: async action => !!(await send(control, action)),
  };
}
