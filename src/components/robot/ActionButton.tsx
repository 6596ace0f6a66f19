import type { ComponentProps, ReactElement } from 'react';
import type { Action } from '../../../protocol/commands';
import type { RobotSession } from '../../robot/RobotSession';
import { useErrand, useIsOffline } from '../../state/robot';
import { Button } from '../Button';

type Props = Omit<ComponentProps<typeof Button>, 'onPress' | 'busy'> & {
  robot: RobotSession;
  action: Action;
  /** Given the command's id once the robot has run it. */
  onDone?: (commandId: string) => void;
  testID: string;
};

/** Has the robot do something once, and is busy until the robot says that it did. */
export function ActionButton({ robot, action, onDone, disabled, ...button }: Props): ReactElement {
  const [busy, run] = useErrand<true>(robot, button.testID);
  const offline = useIsOffline(robot);
  return (
    <Button
      kind="secondary"
      {...button}
      busy={busy}
      disabled={disabled || offline}
      onPress={() => run(true, () => robot.act(action).then(onDone))}
    />
  );
}
