/** Bluetooth as the only link: no guess about a dropped connection may switch it off. */
import { Platform } from 'react-native';
import { MIN_ROBOT_CONNECTIONS } from '../../../protocol/limits';
import { localAir } from '../../../standin/radio/localAir';
import {
  addRobotWithoutWifi,
  expectGone,
  expectShown,
  relaunch,
  shows,
  start,
  tap,
  textIn,
} from '../support/owner';
import { expectAdvice } from '../support/advice';
import { elapse, eventually } from '../support/time';
import { world } from '../support/world';

async function inTheCar(radioHabits) {
  await start();
  const robot = await addRobotWithoutWifi('Sunny');
  const { bonds } = world.phone.radio;
  return { robot, bonds: Object.assign(bonds, radioHabits) };
}

async function expectControlWithin30s() {
  for (let second = 0; second < 30 && textIn('home-link') !== 'Bluetooth'; second += 1) {
    await elapse(1000);
  }
  expect([textIn('home-link'), shows('bluetooth-problem')]).toEqual(['Bluetooth', false]);
}

test.each([0, 5000])(
  'control returns with no tap after connections that drop %i ms into their first write',
  async supervisionTimeoutMs => {
    const { robot, bonds } = await inTheCar({ firstWriteDrops: Infinity, supervisionTimeoutMs });
    robot.dropBluetooth();
    await elapse(17_000);
    if (Platform.OS === 'android') {
      await expectAdvice('keeps_dropping');
    } else {
      expect([shows('robot-offline'), shows('bluetooth-problem')]).toEqual([true, false]);
    }
    await relaunch();
    await expectShown('home-link', 'Offline');
    await elapse(6000);

    bonds.firstWriteDrops = 0;
    await expectControlWithin30s();
    expect(bonds.prompts).toBe(1);
  },
);

test('a drop while the owner switches apps is not taken for a declined passkey', async () => {
  const { robot, bonds } = await inTheCar({ firstWriteDrops: 2, supervisionTimeoutMs: 2000 });
  robot.dropBluetooth();
  await eventually(() => expect(bonds.firstWriteDrops).toBe(1));
  world.moveApp('background');
  await elapse(5000);
  world.moveApp('active');
  await expectControlWithin30s();
});

test('a robot that answers after 3.5 s is Saved, on the same connection', async () => {
  const { robot } = await inTheCar();
  const [session] = robot.sessions;
  await tap('tile-conversation');
  const write = session.write.bind(session);
  session.write = packet => setTimeout(write, 3500, packet);
  await tap('voice-atlas');
  await elapse(3600);
  await expectShown('saved-voice');
  expect([...robot.sessions]).toEqual([session]);
});

test('after the reset button, forgetting the pairing leads on to Set up again with no tap', async () => {
  const { robot, bonds } = await inTheCar();
  robot.factoryReset();
  await expectAdvice(Platform.OS === 'android' ? 'keeps_dropping' : 'stale_pairing');
  await relaunch();
  await expectAdvice(Platform.OS === 'android' ? 'keeps_dropping' : 'stale_pairing');
  world.moveApp('background');
  bonds.forgetAll();
  world.moveApp('active');
  await expectShown('set-up-again');
  await elapse(30_000);
  expect([shows('set-up-again'), bonds.prompts]).toEqual([true, 2]);
});

test('a device that cannot prove the key gets no control, and the real robot is tried again', async () => {
  const { robot } = await inTheCar();
  robot.tamper = message =>
    message.type === 'unlocked' ? { ...message, answer: '0'.repeat(64) } : message;
  robot.dropBluetooth();
  await expectAdvice('not_genuine');
  expect([textIn('home-link'), robot.sessions.size]).toEqual(['Offline', 0]);
  robot.tamper = undefined;
  await expectControlWithin30s();
});

test('a robot with no free connection is reached once another phone lets go', async () => {
  const { robot } = await inTheCar();
  const air = localAir(world.standIns.robots);
  const connectAnother = () => air.open(robot.memory.serial, { packet() {}, closed() {} });
  robot.dropBluetooth();
  const others = await Promise.all(Array.from({ length: MIN_ROBOT_CONNECTIONS }, connectAnother));
  await expectGone('home-near');
  await elapse(2000);
  expect([textIn('home-link'), await air.listen()]).toEqual(['Offline', []]);
  others[0].close();
  await expectControlWithin30s();
});
