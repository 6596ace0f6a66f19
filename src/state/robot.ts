/** Narrow views of one robot, so that a status update redraws no settings control. */
import { isLaterVersion } from '../../protocol/records';
import type { Settings } from '../../protocol/settings';
import type { RobotSession } from '../robot/RobotSession';
import type { SaveState } from '../robot/settings/SettingsSync';
import { useAccount } from './account';
import { useCell } from './useCell';

export function useIsOffline(robot: RobotSession): boolean {
  return useCell(robot.link) === 'offline';
}

export type Setting<K extends keyof Settings> = {
  /** Undefined until the robot has first been heard. */
  value: Settings[K] | undefined;
  state: SaveState | undefined;
  disabled: boolean;
};

export function useSetting<K extends keyof Settings>(robot: RobotSession, key: K): Setting<K> {
  const { values, states } = useCell(robot.settings.view);
  return { value: values?.[key], state: states[key], disabled: useIsOffline(robot) || !values };
}

export type RunErrand<T> = (value: T, task: () => Promise<unknown>) => void;

/** The value of the newest errand of this name that is still under way, and a way to start one. */
export function useErrand<T>(robot: RobotSession, name: string): [T | undefined, RunErrand<T>] {
  const { errands } = useAccount();
  const mine = useCell(errands.pending).filter(
    errand => errand.robot === robot && errand.name === name,
  );
  return [
    mine.at(-1)?.value as T | undefined,
    (value, task) => errands.run({ robot, name, value }, task),
  ];
}

/** The robot's own word while there is a link, and else the later of the two records. */
export function useFirmwareVersion(robot: RobotSession): string | null {
  const recorded = useCell(robot.device).firmwareVersion;
  const status = useCell(robot.status);
  if (!status) {
    return recorded;
  }
  const recordIsLater =
    status.link === 'offline' && recorded && isLaterVersion(recorded, status.firmwareVersion);
  return recordIsLater ? recorded : status.firmwareVersion;
}
