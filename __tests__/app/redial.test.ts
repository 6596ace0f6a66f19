/** When the live socket is dialled again. */
import { LiveSocket } from '../../src/api/LiveSocket';
import { netInfo } from './support/nativeFakes';
import { expectShown, shows, startWithRobot } from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

const dials = () => world.network.count('SOCKET /live');

test('phones that lose the backend together come back spread over a second', () => {
  const pauses = Array.from({ length: 200 }, () => {
    let pauseMs;
    let drop;
    new LiveSocket({
      clock: { after: ms => ((pauseMs = ms), () => {}) },
      dial: ({ closed }) => ((drop = closed), { send() {}, close() {} }),
      heldRevision: () => undefined,
    }).connect();
    drop(1006);
    return pauseMs;
  });
  expect(new Set(pauses.map(ms => Math.floor(ms / 250)))).toEqual(new Set([0, 1, 2, 3]));
});

test('a move to mobile data redials, and a change missed in the background is read on resume', async () => {
  await startWithRobot();
  expect(dials()).toBe(1);
  world.phone.networkType = 'cellular';
  netInfo.refresh();
  await eventually(() => expect(dials()).toBe(2));

  world.network.setUp(false);
  await expectShown('phone-offline', 'no network');
  world.moveApp('background');
  // iOS tells a suspended app nothing.
  world.phone.hasNetwork = true;
  await elapse(1000);
  world.moveApp('active');
  await expectShown('phone-offline', 'service cannot be reached');
  world.network.setReachable(true);
  await elapse(5000);
  await eventually(() => expect(shows('phone-offline')).toBe(false));
});
