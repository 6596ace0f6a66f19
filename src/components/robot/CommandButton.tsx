import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { systemClock } from '../../../protocol/clock';
import type { Action } from '../../../protocol/commands';
import { useCommand } from '../../state/commands';
import { useIsOffline } from '../../state/robot';
import { Button } from '../Button';
import { useAnnouncement } from '../useAnnouncement';

const DONE_MS = 4000;

type Props = Omit<ComponentProps<typeof Button>, 'onPress' | 'busy' | 'done'> & {
  deviceId: string;
  action: Action;
  /** For a command that changes nothing on screen: a tick shows, and a screen reader speaks this. */
  doneMessage?: string;
};

/** Has the robot do something once, and is busy until the robot says that it did. */
export function CommandButton({
  deviceId,
  action,
  doneMessage,
  disabled,
  ...button
}: Props): ReactElement {
  const send = useCommand(deviceId);
  const offline = useIsOffline(deviceId);
  const [unanswered, setUnanswered] = useState(0);
  const [done, setDone] = useState(false);
  useAnnouncement(done ? doneMessage : null);
  useEffect(() => (done ? systemClock.after(DONE_MS, () => setDone(false)) : undefined), [done]);

  const press = async (): Promise<void> => {
    setDone(false);
    setUnanswered(count => count + 1);
    const worked = await send(action);
    setUnanswered(count => count - 1);
    setDone(!!worked && !!doneMessage);
  };
  return (
    <Button
      kind="secondary"
      {...button}
      busy={unanswered > 0}
      done={done}
      disabled={disabled || offline}
      onPress={press}
    />
  );
}
