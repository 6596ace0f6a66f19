/** The owner's settings go back to a robot that is set up again, wherever the app is killed. */
import {
  expectBluetooth,
  expectShown,
  joinWifi,
  launch,
  quit,
  readToasts,
  relaunch,
  slide,
  sliderValue,
  startWithRobot,
  switchToNewPhone,
  tap,
} from '../support/owner';
import { elapse, eventually } from '../support/time';
import { world } from '../support/world';
import {
  deviceRecord,
  expectRestoreEnded,
  expectSettings,
  resetAndForget,
  setUpAgainFromHome,
  tune,
  TUNED,
} from './resetRobot';

const endOfRestore = robot =>
  `DELETE /devices/:id/settings-to-restore?binding=${robot.memory.ownership.binding}`;

async function tunedAndReset() {
  const robot = await startWithRobot();
  await tune(robot);
  resetAndForget(robot);
  return robot;
}

/** Runs the steps with a fault on one route, and kills the app once it has called that route. */
async function killedAt(route, fault, steps) {
  const before = world.network.count(route);
  world.network.faults[route] = fault;
  await steps();
  await eventually(() => expect(world.network.count(route)).toBeGreaterThan(before));
  await quit();
  world.network.faults = {};
  launch();
}

async function beginAndJoin() {
  await tap('set-up-again');
  await joinWifi();
}

async function beginWithCommandsLost(robot) {
  robot.adjust({ acks: 'drop-command' });
  await setUpAgainFromHome();
  await eventually(() => expect(robot.commands.entries.at(-1).applied).toBe(false));
}

test('killed at each step in turn, the settings still come back', async () => {
  const robot = await tunedAndReset();
  await killedAt('POST /pairings', 'lose-reply', () => tap('set-up-again'));

  await tap('set-up-again');
  await expectShown('wifi-ssid');
  await relaunch();

  await killedAt('POST /devices', 'hang', beginAndJoin);
  expect(robot.wifi.joined).not.toBeNull();
  await killedAt('POST /devices', 'lose-reply', async () => {
    robot.adjust({ acks: 'drop-command' });
    await beginAndJoin();
    await eventually(async () => expect((await deviceRecord()).settingsToRestore).not.toBeNull());
  });

  await expectBluetooth(robot);
  expect(robot.memory.revision).toBe(0);
  await quit();
  robot.adjust({ acks: 'normal' });
  await killedAt(endOfRestore(robot), 'hang', launch);
  await expectRestoreEnded();
  expect(robot.memory.settings).toMatchObject(TUNED);
});

test('killed between two settings, the next launch sends the rest', async () => {
  const robot = await tunedAndReset();
  const receive = robot.receiveCommand.bind(robot);
  const losesTalkativeness = jest
    .spyOn(robot, 'receiveCommand')
    .mockImplementation((command, link) => command.patch?.talkativeness || receive(command, link));
  await setUpAgainFromHome();
  await expectSettings(robot, { ...TUNED, talkativeness: 3 });
  await quit();
  losesTalkativeness.mockRestore();
  launch();
  await expectSettings(robot, TUNED);
  await expectRestoreEnded();
});

test("another of the account's phones finishes what a lost one began", async () => {
  const robot = await tunedAndReset();
  await beginWithCommandsLost(robot);
  await quit();
  robot.adjust({ acks: 'normal' });
  await switchToNewPhone();
  await expectSettings(robot, TUNED);
});

test('settings that got no answer are sent again when a link returns, but not over a later change', async () => {
  const robot = await tunedAndReset();
  await beginWithCommandsLost(robot);
  robot.adjust({ acks: 'normal' });
  await tap('tile-conversation');
  // Level 3 is also the factory's, so only the acknowledgement shows that the owner chose it.
  slide('talkativeness', 0.5);
  await expectShown('saved-talkativeness');
  await elapse(5200);
  robot.dropBluetooth();
  await expectRestoreEnded();
  expect(robot.memory.settings).toMatchObject({ ...TUNED, talkativeness: 3 });
});

test('a setting that was changed while the app was away is left as it is', async () => {
  const robot = await tunedAndReset();
  await beginWithCommandsLost(robot);
  await quit();
  robot.adjust({ acks: 'normal' });
  robot.remember({ settings: { ...robot.memory.settings, talkativeness: 1 }, revision: 1 });
  launch();
  await expectRestoreEnded();
  expect(robot.memory.settings).toMatchObject({ ...TUNED, talkativeness: 1 });
});

test("the owner's change that is still on its way is not replaced when a link changes", async () => {
  const robot = await tunedAndReset();
  await beginWithCommandsLost(robot);
  await tap('tile-conversation');
  slide('talkativeness', 0);
  await eventually(() => expect(robot.commands.entries.at(-1).patch).toEqual({ talkativeness: 1 }));
  robot.adjust({ wifiUp: false });
  await elapse(200);
  expect(sliderValue('talkativeness')).toBe(1);
});

test('a change since the restore stands on every phone, even if the backend never heard of its end', async () => {
  const robot = await tunedAndReset();
  await tap('set-up-again');
  await expectShown('wifi-ssid');
  world.network.faults[endOfRestore(robot)] = 500;
  await joinWifi();
  await expectSettings(robot, TUNED);
  await tap('tile-conversation');
  slide('talkativeness', 0.5);
  await expectSettings(robot, { talkativeness: 3 });
  const { revision } = robot.memory;

  for (const open of [relaunch, switchToNewPhone]) {
    await open();
    await expectBluetooth(robot);
    await elapse(500);
    expect(robot.memory.revision).toBe(revision);
  }
  expect((await deviceRecord()).settingsToRestore).not.toBeNull();
});

test('settings that only this phone had confirmed come back too', async () => {
  const robot = await startWithRobot();
  robot.adjust({ wifiUp: false });
  world.network.faults['PUT /devices/:id/settings'] = 500;
  await tune(robot);
  resetAndForget(robot);
  await tap('set-up-again', 'wifi-skip');
  await expectSettings(robot, TUNED);
});

test('a setting that the robot refuses is named, and the others come back', async () => {
  const robot = await startWithRobot(null, { voiceCount: 10 });
  const withdrawn = robot.library.lists.voices.at(-1);
  const chosen = { voiceId: withdrawn.id, language: withdrawn.languages[0], talkativeness: 5 };
  robot.remember({ settings: { ...robot.memory.settings, ...chosen }, revision: 1 });
  robot.broadcast();
  await elapse(200);
  resetAndForget(robot);
  robot.adjust({ voiceCount: 5 });
  await setUpAgainFromHome();
  await expectRestoreEnded();
  expect(robot.memory.settings).toMatchObject({ voiceId: 'nova', talkativeness: 5 });
  expect(await readToasts()).toEqual([
    expect.stringMatching(/(voice|language).*Sunny|Sunny.*(voice|language)/i),
    expect.stringMatching('set up again'),
  ]);
});
