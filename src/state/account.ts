/** The signed-in account and its active robot. */
import type { Account } from '../account/Account';
import { useCompanion } from '../context/CompanionContext';
import type { RobotSession } from '../robot/RobotSession';
import { Cell } from '../utils/Cell';
import { useCell } from './useCell';

const NO_ROBOT = new Cell<RobotSession | null>(null);

/** Null in browse mode. */
export function useAccountIfAny(): Account | null {
  const access = useCell(useCompanion().access);
  return access.kind === 'signedIn' ? access.account : null;
}

export function useAccount(): Account {
  const account = useAccountIfAny();
  if (!account) {
    throw new Error('useAccount needs a signed-in account');
  }
  return account;
}

export function useActiveRobot(): RobotSession | null {
  return useCell(useAccountIfAny()?.fleet.active ?? NO_ROBOT);
}
