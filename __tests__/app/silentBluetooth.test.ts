/** Bluetooth that stays connected and carries nothing, while Wi-Fi works. */
import { expectShown, shows, startWithRobot, tap } from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

const applied = robot =>
  robot.commands.entries.filter(command => command.applied).map(({ type, via }) => [type, via]);

test('a setting and Hear it are both done within 1.2 s', async () => {
  const robot = await startWithRobot('conversation');
  const [session] = robot.sessions;
  session.silent = true;
  await tap('voice-atlas', 'hear-talkativeness');
  await elapse(1200);
  expect(shows('saved-voice')).toBe(true);
  expect(applied(robot)).toEqual([
    ['set', 'wifi'],
    ['act', 'wifi'],
  ]);
  await elapse(6000);
  expect([shows('toast'), robot.sessions.has(session)]).toEqual([false, false]);
});

test('a command that Bluetooth answers is not copied', async () => {
  await startWithRobot('conversation');
  await tap('voice-atlas', 'hear-talkativeness');
  await elapse(1000);
  expect(world.network.count('POST /devices/:id/commands')).toBe(0);
});

test('a copy that arrives after a restart does not make the robot act twice', async () => {
  const robot = await startWithRobot('music');
  robot.tamper = (message, via) => (via === 'ble' && message.type === 'ack' ? undefined : message);
  const release = world.network.hold('POST /devices/:id/commands');
  await tap('music-next');
  await eventually(() => expect(world.network.count('POST /devices/:id/commands')).toBe(1));
  robot.restart();
  await elapse(1000);
  release();
  await expectShown('toast');
  expect(robot.commands.entries.map(({ via }) => via)).toEqual(['ble', 'wifi']);
  expect(applied(robot)).toEqual([['act', 'ble']]);
});
