/** A robot's lists are stored once and travel once. */
import {
  addRobot,
  addRobotWithoutWifi,
  expectBluetooth,
  expectChecked,
  expectShown,
  quit,
  relaunch,
  start,
  startWithRobot,
  switchToNewPhone,
  tap,
} from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

const storedLists = () => [...world.phone.storage].filter(([key]) => key.includes('/lists/'));
const storedVoiceCounts = () => storedLists().map(([, json]) => JSON.parse(json).voices.length);
const expectStored = (...counts) => eventually(() => expect(storedVoiceCounts()).toEqual(counts));
const downloads = () => world.network.log.filter(({ line }) => line.startsWith('GET /capab'));
const pagesAsked = robot => robot.bluetoothRequests.entries.filter(type => type === 'capabilities');

test('robots with one list share one copy, which no report or reconnect moves again', async () => {
  const first = await startWithRobot(null, { voiceCount: 500 });
  await expectStored(500);
  const second = await addRobot('Bolt', { voiceCount: 500 });
  const written = jest.spyOn(world.phone.storage, 'set');
  second.adjust({ batteryPct: 41 });
  await expectShown('home-battery', '41%');
  expect(written).toHaveBeenCalled();
  expect(written.mock.calls.flat().join('').length).toBeLessThan(2048);

  second.restart();
  await relaunch();
  await expectBluetooth(second);
  await elapse(6000);
  expect([storedVoiceCounts(), downloads().length]).toEqual([[500], 1]);
  expect([...pagesAsked(first), ...pagesAsked(second)]).toEqual([]);
});

test('changed lists are fetched, and the old copy goes at the next launch', async () => {
  const robot = await startWithRobot(null, { voiceCount: 20 });
  await expectStored(20);
  robot.adjust({ voiceCount: 30 });
  await expectStored(20, 30);
  await relaunch();
  await expectStored(30);
  expect(downloads()).toHaveLength(2);
});

test('lists read over Bluetooth reach another phone through the backend', async () => {
  await start();
  const robot = await addRobotWithoutWifi('Sunny', { voiceCount: 200 });
  await expectStored(200);
  await eventually(() => expect(world.network.count('PUT /devices/:id/robot-info')).toBeTruthy());
  await elapse(2000);
  expect(downloads()).toEqual([]);

  const { length } = pagesAsked(robot);
  await switchToNewPhone();
  await expectBluetooth(robot);
  await elapse(6000);
  expect([storedVoiceCounts(), pagesAsked(robot).length]).toEqual([[200], length]);
});

test('the radio is used when the backend does not send its copy', async () => {
  const robot = await startWithRobot();
  await eventually(() => expect(downloads()).toHaveLength(1));
  world.network.faults[downloads()[0].line] = 503;
  await switchToNewPhone();
  await expectBluetooth(robot);
  await elapse(5100);
  await tap('tile-conversation');
  await expectChecked('voice-nova');
  expect(pagesAsked(robot)).not.toEqual([]);
});

test('a stored list that is damaged is fetched again', async () => {
  await startWithRobot();
  await expectStored(5);
  await quit();
  const [[key, json]] = storedLists();
  world.phone.storage.set(key, json.slice(0, 100));
  await relaunch();
  await eventually(() => expect(storedLists()).toEqual([[key, json]]));
});
