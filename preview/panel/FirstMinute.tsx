/** The button that gives a visitor a paired robot, and what to try with it. */
import { useState, type ReactElement } from 'react';
import { quickStart } from './quickStart';
import type { RobotProps } from './useRobots';

const NOTES = {
  idle: 'Or sign in on the phone with any name, and add one yourself.',
  running: 'Signing in and pairing…',
  done: 'The robot is paired.',
  stopped: 'Setup stopped at the step that the phone shows. Go on from there.',
};

export function FirstMinute({ robot, standIns }: RobotProps): ReactElement {
  const [state, setState] = useState<keyof typeof NOTES>('idle');

  const start = async (): Promise<void> => {
    setState('running');
    const free =
      standIns.robots?.find(({ phase }) => phase === 'free') ??
      (await standIns.post('', { networks: robot.networks }));
    const frame = document.querySelector('iframe') as HTMLIFrameElement;
    setState(free && (await quickStart(frame, free)) ? 'done' : 'stopped');
  };

  return (
    <section className="card">
      <div className="start">
        <button data-testid="quick-start" disabled={state === 'running'} onClick={start}>
          Start with a paired robot
        </button>
        <span role="status" data-testid="quick-start-note">
          {NOTES[state]}
        </span>
      </div>
      <ol>
        <li>
          <b>Hear a setting.</b> In Conversation, change the voice, language or talkativeness, and
          tap Hear it.
        </li>
        <li>
          <b>Watch a rollback.</b> Set Delivery to “Lose commands” and change the voice. After 5
          seconds the app puts it back and says so.
        </li>
        <li>
          <b>Drive into a tunnel.</b> Switch off the phone’s network. Changes still save, over
          Bluetooth.
        </li>
      </ol>
    </section>
  );
}
