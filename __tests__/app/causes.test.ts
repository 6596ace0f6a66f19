/** Every "cannot" names its real cause, and the app recovers by itself. */
import { toPackets } from '../../protocol/framing';
import {
  chooseRobot,
  expectDisabled,
  expectShown,
  finishSetup,
  joinWifi,
  reachWifiStep,
  readToasts,
  relaunch,
  shows,
  signInElsewhere,
  start,
  startWithRobot,
  tap,
} from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

async function startOnWifiOnly(tile) {
  const robot = await startWithRobot();
  robot.adjust({ bleInRange: false });
  await expectShown('home-afar');
  if (tile) {
    await tap(`tile-${tile}`);
  }
  return robot;
}

test("a backend that has stopped is not the phone's network, and Bluetooth comes before it", async () => {
  await startOnWifiOnly();
  world.network.setReachable(false);
  await expectShown('phone-offline', /The service cannot be reached\. Move near/);
  world.phone.radio.setPower(false);
  await expectShown('bluetooth-problem', 'Turn on Bluetooth');
  expect(shows('phone-offline')).toBe(false);
  world.network.setReachable(true);
  await expectShown('home-link', 'Wi-Fi');
});

test.each([
  ['The service had a problem', () => (world.network.faults['POST /devices/:id/commands'] = 500)],
  [
    'The service cannot be reached',
    () => (world.network.faults['POST /devices/:id/commands'] = 503),
  ],
])('a command that the backend fails says “%s”', async (cause, breakIt) => {
  await startOnWifiOnly('conversation');
  breakIt();
  await tap('voice-atlas', 'hear-pip');
  await elapse(5200);
  await expectShown('toast', /\+1\smore/);
  expect(await readToasts()).toEqual([expect.stringMatching(cause), expect.stringMatching(cause)]);
});

test("a change that is cut off by the phone's network says so", async () => {
  await startOnWifiOnly('conversation');
  world.network.faults['POST /devices/:id/commands'] = 'hang';
  await tap('voice-atlas');
  await elapse(1000);
  world.network.setUp(false);
  await elapse(4300);
  await expectShown('toast', 'Voice was not saved on Sunny. This phone has no network.');
});

test('a phone that last saw no robots does not say so while it cannot check', async () => {
  await start();
  world.network.setReachable(false);
  await relaunch();
  await expectShown('phone-offline', 'The service cannot be reached');
  expect(shows('home-empty')).toBe(false);
  world.network.setReachable(true);
  await elapse(15_000);
  await expectShown('home-empty');
});

test('a key that cannot be fetched holds up no setup, and is fetched again', async () => {
  await start();
  const robot = await reachWifiStep();
  world.network.faults['GET /devices/:id/key'] = 500;
  await tap('wifi-skip');
  await finishSetup();
  await expectShown('bluetooth-problem', 'still being set up for Sunny');

  await tap('add-device');
  await chooseRobot(robot);
  await expectShown('toast', 'already on your account');
  await reachWifiStep();
  await tap('add-cancel');
  await expectShown('home-name', 'Sunny');

  world.network.faults = {};
  await elapse(15_000);
  await expectShown('home-link', 'Bluetooth');
});

describe('when two accounts set up one robot at once', () => {
  /** The other account's phone, at the level of the protocol. It claims the robot. */
  async function claimAsAnother(robot) {
    const { serial, nonce } = robot.memory;
    const asOther = await signInElsewhere('rival');
    const { ticket } = await asOther('POST', '/pairings', { serial, nonce });
    const session = robot.acceptBluetooth({ mtu: () => 185, notify() {}, dropped() {} });
    const write = message =>
      toPackets(JSON.stringify(message), 185).forEach(packet => session.write(packet));
    write({ type: 'claim', id: 'claim', ticket });
  }

  test('the one who is overtaken is told, and is not given a robot without its Wi-Fi', async () => {
    await start();
    const robot = await reachWifiStep();
    await claimAsAnother(robot);
    await joinWifi();
    await expectShown('wifi-error', 'Another phone has begun setting this robot up');
    await tap('wifi-skip');
    await expectShown('bind-error', 'Another phone has begun');
    expect(await world.devices()).toEqual([]);
    await tap('retry');
    await joinWifi();
    await finishSetup();
  });

  test('the one whose bind was already on its way is told that the Wi-Fi is gone', async () => {
    await start();
    const robot = await reachWifiStep();
    const release = world.network.hold('POST /devices');
    await joinWifi();
    await eventually(() => expect(world.network.count('POST /devices')).toBe(1));
    await claimAsAnother(robot);
    release();
    await expectShown('wifi-lost', 'another phone');
  });

  test('the one whose robot gets an owner meanwhile is told, and not just refused', async () => {
    await start();
    const robot = await reachWifiStep();
    robot.remember({ ownership: { ...robot.memory.ownership, phase: 'owned', ticketId: null } });
    await joinWifi();
    await expectShown('wifi-error', 'Another phone');
    expect(shows('retry')).toBe(true);
  });
});

test('Style is disabled with the reason when only Bluetooth is up', async () => {
  await startWithRobot('style');
  world.network.setUp(false);
  await expectShown('phone-offline', /no network\. Go online to change Sunny’s style/);
  await expectDisabled('color-c2');
  await expectDisabled('accessory-add-top-hat');
  world.network.setUp(true);
  await expectDisabled('color-c2', false);
});
