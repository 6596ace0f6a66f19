/** A robot or a backend that says things this release has never seen. */
import fc from 'fast-check';
import { Image } from 'react-native';
import { traffic } from '../../src/utils/traffic';
import {
  expectDisabled,
  expectShown,
  expectSlider,
  relaunch,
  screen,
  shows,
  slide,
  startWithRobot,
  tap,
  textIn,
} from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

const LINKS = [
  ['Bluetooth', 'ble', { wifiUp: false, bleInRange: true }],
  ['Wi-Fi', 'wifi', { wifiUp: true, bleInRange: false }],
];

test.each(LINKS)(
  'over %s, an odd value costs only itself, and the rest stays live',
  async (label, _, only) => {
    const playback = { state: 'playing', title: 'x'.repeat(201), artist: null };
    const robot = await startWithRobot(null, { rawStatus: { playback } });
    robot.adjust(only);
    await expectShown('home-link', label);
    await expectShown(only.bleInRange ? 'home-near' : 'home-afar');
    robot.adjust({ micMuted: true });
    await expectShown('home-mic', 'Muted');

    robot.adjust({ rawStatus: { playback, charging: 'usb', micMuted: 'half' }, batteryPct: 42 });
    await expectShown('home-battery', '42%');
    expect([textIn('home-charging'), textIn('home-mic')]).toEqual(['Unknown', 'Unknown']);
    expect(textIn('home-link')).toBe(label);
    await tap('tile-music');
    await expectShown('music-title', /^x{200}$/);
    expect(textIn('music-artist')).toBe('');
  },
);

test('a robot with a prerelease version shows it, updates, and can be unbound', async () => {
  await world.publish('1.1.0');
  const rawStatus = { firmwareVersion: '1.0.0-rc1', charging: 'usb' };
  const robot = await startWithRobot('device', { rawStatus });
  await expectShown('firmware-version', '1.0.0-rc1');
  await tap('firmware-update');
  await expectShown('firmware-progress', 'Downloading');
  robot.adjust({ rawStatus: { charging: 'usb' } });
  await expectShown('firmware-progress', 'Done');
  await tap('unbind', 'unbind-confirm');
  await expectShown('toast', 'unbound and reset');
});

test('an unknown battery level keeps the update gate shut, and says why', async () => {
  await world.publish('1.1.0');
  await startWithRobot('device', { rawStatus: { batteryPct: 'full' } });
  await expectShown('firmware-blocked', 'level is unknown');
  await expectDisabled('firmware-update');
});

test('a setting that the robot lacks hides its card, also from the cache', async () => {
  await startWithRobot('conversation', { lacksSettings: ['speechVolume', 'idleFaceId'] });
  await expectSlider('talkativeness', 3);
  expect(screen.queryByText('Speaking volume')).toBeNull();
  world.network.setUp(false);
  await relaunch();
  await tap('tile-faces');
  await expectShown('dance-play-sway');
  expect(shows('face-happy')).toBe(false);
});

test('a robot with the first firmware works, and is offered no sample of talkativeness', async () => {
  await startWithRobot('conversation', { pagedCapabilities: false });
  await tap('voice-atlas');
  await expectShown('saved-voice');
  expect(shows('hear-talkativeness')).toBe(false);
  await tap('back', 'tile-device');
  await expectShown('device-network', 'Unknown');
});

test('over Bluetooth, a trimmed field is logged once, and a refused greeting is named at once', async () => {
  const robot = await startWithRobot(null, { rawStatus: { charging: 'usb' } });
  robot.adjust({ batteryPct: 42 });
  robot.adjust({ batteryPct: 41 });
  await expectShown('home-battery', '41%');
  await elapse(100);
  const line = `← Bluetooth ${robot.memory.serial} trimmed report: status.charging`;
  expect(traffic.value.filter(({ label }) => label === line)).toHaveLength(1);

  robot.tamper = message => (message.type === 'unlocked' ? { ...message, answer: 7 } : message);
  robot.dropBluetooth();
  await expectShown('bluetooth-problem', 'could not be read');
});

test('values from a newer backend do not fail the device list', async () => {
  await startWithRobot();
  world.network.faults['GET /account'] = ({ revision, devices, accessories }) => ({
    revision: revision + 1,
    devices: devices.map(device => ({
      ...device,
      name: 'Newer',
      bodyColor: 'c5',
      update: 7,
      wings: 2,
    })),
    accessories,
  });
  await relaunch();
  await expectShown('home-name', 'Newer');
  expect([shows('load-error'), shows('home-robot-c1')]).toEqual([false, false]);
});

test("the backend's catalogue is listed, and an item with no bundled art shows its preview", async () => {
  const previewUrl = 'https://pictures.invalid/pirate.png';
  world.network.faults['GET /catalog'] = items => [
    ...items.filter(({ id }) => id !== 'wink'),
    { id: 'pirate', type: 'face', name: 'Pirate', previewUrl },
    { id: 'jingle', type: 'sound', name: 'Jingle', previewUrl },
  ];
  await startWithRobot('faces');
  await expectShown('face-pirate', 'Pirate');
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: previewUrl });
  expect([shows('face-happy'), shows('face-wink')]).toEqual([true, false]);
});

const STRICT =
  /(^|\.)(type|serial|nonce|challenge|answer|binding|revision|boot|uptime|report|snapshot|ownership)$|^id$/;
const REMOVED = Symbol('removed');

const pathsIn = (value, path = []) =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, inner]) => [
        [...path, key],
        ...pathsIn(inner, [...path, key]),
      ])
    : [];

function replaceAt(message, path, value) {
  const parent = path.slice(0, -1).reduce((inner, key) => inner?.[key], message);
  if (parent) {
    parent[path.at(-1)] = value === REMOVED ? undefined : value;
  }
}

test('with any one value replaced or removed, the robot stays controllable on both links', async () => {
  const robot = await startWithRobot('conversation');
  const targets = new Map();

  async function controlOverEachLink(sliderId, setting, levels) {
    for (const [, via, only] of LINKS) {
      // The restart makes the robot greet again, on this link alone.
      robot.adjust({ wifiUp: false, bleInRange: false });
      await expectShown('robot-offline');
      robot.restart();
      robot.adjust(only);
      await eventually(async () => {
        await elapse(200);
        expect(shows('robot-offline')).toBe(false);
      });
      const [share, level] = levels.find(([, value]) => value !== robot.memory.settings[setting]);
      slide(sliderId, share);
      await eventually(() => expect(robot.memory.settings[setting]).toBe(level));
      expect(robot.commands.entries.findLast(({ type }) => type === 'set').via).toBe(via);
      await elapse(100);
    }
  }
  const changeTalkativeness = () =>
    controlOverEachLink('talkativeness', 'talkativeness', [
      [0, 1],
      [1, 5],
    ]);
  const changeVolume = () =>
    controlOverEachLink('speech-volume', 'speechVolume', [
      [0, 0],
      [1, 100],
    ]);

  robot.tamper = message => {
    for (const path of pathsIn(message).filter(found => !STRICT.test(found.join('.')))) {
      targets.set(`${message.type} ${path.join('.')}`, [message.type, path]);
    }
    return message;
  };
  await changeTalkativeness();
  const samples = fc.sample(
    fc.tuple(
      fc.shuffledSubarray([...targets.values()], { minLength: 24, maxLength: 24 }),
      fc.infiniteStream(
        fc.oneof(fc.constantFrom(REMOVED, 'x'.repeat(300)), fc.jsonValue({ maxDepth: 2 })),
      ),
    ),
    { seed: 2027, numRuns: 1 },
  );
  const [[chosen, values]] = samples;
  for (const [messageType, path] of chosen) {
    const { value } = values.next();
    robot.tamper = message => {
      if (message.type === messageType) {
        replaceAt(message, path, value);
      }
      return message;
    };
    // Without its own value, a setting's card is rightly hidden.
    await (path.includes('talkativeness') ? changeVolume() : changeTalkativeness());
  }
}, 400_000);
