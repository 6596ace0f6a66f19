import deepEqual from 'fast-deep-equal';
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
  // Spinner and tick belong to the action, since a list reuses the button for other rows.
  const [unanswered, setUnanswered] = useState<Action[]>([]);
  const [lastDone, setLastDone] = useState<Action>();
  const done = deepEqual(lastDone, action);
  useAnnouncement(done ? doneMessage : null);
  useEffect(() => lastDone && systemClock.after(DONE_MS, () => setLastDone(undefined)), [lastDone]);

  const press = async (): Promise<void> => {
    const sent = { ...action };
    setLastDone(undefined);
    setUnanswered(list => [...list, sent]);
    const worked = await send(sent);
    setUnanswered(list => list.filter(one => one !== sent));
    setLastDone(worked && doneMessage ? sent : undefined);
  };
  return (
    <Button
      kind="secondary"
      {...button}
      busy={unanswered.some(sent => deepEqual(sent, action))}
      done={done}
      disabled={disabled || offline}
      onPress={press}
    />
  );
}
