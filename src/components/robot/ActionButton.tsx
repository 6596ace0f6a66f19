import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import type { Action } from '../../../protocol/commands';
import type { RobotSession } from '../../robot/RobotSession';
import { useErrand, useIsOffline } from '../../state/robot';
import { Button } from '../Button';
import { useAnnouncement } from '../useAnnouncement';

const DONE_MS = 4000;

type Props = Omit<ComponentProps<typeof Button>, 'onPress' | 'busy' | 'done'> & {
  robot: RobotSession;
  action: Action;
  /** Given the command's id once the robot has run it. */
  onDone?: (commandId: string) => void;
  /** For an action that changes nothing on screen: a tick shows, and a screen reader speaks this. */
  doneMessage?: string;
  testID: string;
};

/** Has the robot do something once, and is busy until the robot says that it did. */
export function ActionButton({
  robot,
  action,
  onDone,
  doneMessage,
  disabled,
  ...button
}: Props): ReactElement {
  const [busy, run] = useErrand<true>(robot, button.testID);
  const offline = useIsOffline(robot);
  const [doneId, setDoneId] = useState<string | null>(null);
  useAnnouncement(doneId && doneMessage);
  useEffect(() => {
    if (!doneId) {
      return undefined;
    }
    const timer = setTimeout(() => setDoneId(null), DONE_MS);
    return () => clearTimeout(timer);
  }, [doneId]);

  const act = async (): Promise<void> => {
    setDoneId(null);
    const commandId = await robot.act(action);
    if (doneMessage) {
      setDoneId(commandId);
    }
    onDone?.(commandId);
  };
  return (
    <Button
      kind="secondary"
      {...button}
      busy={busy}
      done={!!doneId}
      disabled={disabled || offline}
      onPress={() => run(true, act)}
    />
  );
}
