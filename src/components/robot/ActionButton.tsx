import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { systemClock } from '../../../protocol/clock';
import type { Action } from '../../../protocol/commands';
import { useCommand } from '../../state/actions';
import { useIsOffline } from '../../state/robot';
import { Button } from '../Button';
import { useAnnouncement } from '../useAnnouncement';

const DONE_MS = 4000;

type Props = Omit<ComponentProps<typeof Button>, 'onPress' | 'busy' | 'done'> & {
  deviceId: string;
  action: Action;
  /** For an action that changes nothing on screen: a tick shows, and a screen reader speaks this. */
  doneMessage?: string;
  testID: string;
};

/** Has the robot do something once, and is busy until the robot says that it did. */
export function ActionButton({
  deviceId,
  action,
  doneMessage,
  disabled,
  ...button
}: Props): ReactElement {
  const { pending, run } = useCommand(deviceId, button.testID);
  const offline = useIsOffline(deviceId);
  const [done, setDone] = useState(false);
  useAnnouncement(done ? doneMessage : null);
  useEffect(() => (done ? systemClock.after(DONE_MS, () => setDone(false)) : undefined), [done]);

  const press = async (): Promise<void> => {
    setDone(false);
    const worked = await run(action);
    setDone(worked && !!doneMessage);
  };
  return (
    <Button
      kind="secondary"
      {...button}
      busy={pending}
      done={done}
      disabled={disabled || offline}
      onPress={press}
    />
  );
}
