/** Every "cannot" names its real cause, and the app recovers by itself. */
import { toPackets } from '../../protocol/framing';
import {
  chooseRobot,
  expectBluetooth,
  expectDisabled,
  expectGone,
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
  textIn,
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

test("a backend that has stopped is not the phone's network", async () => {
  await startOnWifiOnly();
  world.network.setReachable(false);
  await expectShown('phone-offline', /The service cannot be reached\. Move near/);
  world.network.setReachable(true);
  await expectShown('home-link', 'Wi-Fi');
});

test('a backend that answers 503 cannot be reached, and the list loads by itself afterwards', async () => {
  await startWithRobot();
  world.network.faults['GET /devices'] = 503;
  await relaunch();
  await expectShown('load-error', 'The service cannot be reached');
  world.network.faults = {};
  await elapse(15_000);
  await expectGone('load-error');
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

test('Bluetooth that is off is named, in place of advice to move nearer', async () => {
  await startWithRobot('conversation');
  world.network.setUp(false);
  world.phone.radio.setPower(false);
  await expectShown('phone-offline', 'Bluetooth is off');
  expect(textIn('phone-offline')).not.toMatch('Move near');
  world.phone.radio.setPower(true);
  await expectDisabled('voice-atlas', false);
});

test('when Bluetooth goes silent, the same change goes by Wi-Fi, and Bluetooth reconnects', async () => {
  const robot = await startWithRobot('conversation');
  robot.adjust({ bleSilent: true });
  await tap('voice-atlas');
  await elapse(3000);
  await expectShown('saved-voice');
  expect([robot.commands.entries.at(-1).via, shows('toast')]).toEqual(['wifi', false]);
  await elapse(2000);
  await expectBluetooth(robot);
  await tap('voice-pip');
  await eventually(() =>
    expect(robot.commands.entries.at(-1)).toMatchObject({ via: 'ble', applied: true }),
  );
});

test('a failed load on a phone that last saw no robots shows the error, and then recovers', async () => {
  await start();
  world.network.faults['GET /devices'] = 500;
  await relaunch();
  await expectShown('load-error', 'could not be loaded');
  expect([shows('home-empty'), shows('reload')]).toEqual([false, true]);
  world.network.faults = {};
  await elapse(15_000);
  await expectShown('home-empty');
});

describe("when a robot's key cannot be fetched", () => {
  async function setUpWithoutKey() {
    await start();
    const robot = await reachWifiStep();
    world.network.faults['GET /devices/:id/key'] = 500;
    await tap('wifi-skip');
    await finishSetup();
    await expectShown('bluetooth-problem', 'key');
    return robot;
  }

  test('it is fetched again', async () => {
    await setUpWithoutKey();
    world.network.faults = {};
    await elapse(15_000);
    await expectShown('home-link', 'Bluetooth');
  });

  test('choosing it again, or another robot, does not hang', async () => {
    const robot = await setUpWithoutKey();
    await tap('add-device');
    await chooseRobot(robot);
    await expectShown('toast', 'already on your account');
    await reachWifiStep();
    await tap('add-cancel');
    await expectShown('home-name', 'Sunny');
  });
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
  await expectShown(
    'phone-offline',
    /no network\. Colour and accessories are kept with your account/,
  );
  await expectDisabled('color-c2');
  await expectDisabled('accessory-add-top-hat');
  world.network.setUp(true);
  await expectDisabled('color-c2', false);
});
