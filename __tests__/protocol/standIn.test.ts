import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { newMemory } from '../../standin/robot/memory';
import { StandInRobots } from '../../standin/StandInRobots';
import { INSTALL, ownedRobot } from './support/ownedRobot';

const elapse = ms => jest.advanceTimersByTimeAsync(ms);

describe.each(['ble', 'wifi'])('over %s', via => {
  test('rawStatus lies over every report, and tamper sees every message', () => {
    const { robot, connect } = ownedRobot({ rawStatus: { charging: 'usb' } });
    robot.tamper = (message, link) => ({ ...message, link });
    const link = connect[via]();
    robot.adjust({ micMuted: true });
    expect(link.greeting.report.status.charging).toBe('usb');
    expect(link.last('report').status).toMatchObject({ charging: 'usb', micMuted: true });
    expect(link.inbox.filter(message => message.link !== via)).toEqual([]);
  });

  test('a setting that the robot lacks is left out and refused', () => {
    const { connect, set } = ownedRobot({ lacksSettings: ['talkativeness'] });
    const link = connect[via]();
    expect(link.greeting.report.snapshot).not.toHaveProperty('talkativeness');
    expect(link.ask(set({ talkativeness: 4 })).result).toBe('invalid');
    expect(link.ask(set({ speechVolume: 4 })).result).toBe('applied');
  });
});

test('a voice that is no longer offered blocks no other setting', () => {
  const { robot, connect, set } = ownedRobot();
  robot.remember({ settings: { ...robot.memory.settings, voiceId: 'retired' } });
  expect(connect.ble().ask(set({ talkativeness: 4 })).result).toBe('applied');
});

test('bleSilent silences the connections that exist, and not a new one', () => {
  const { robot, connect, set } = ownedRobot();
  const old = connect.ble();
  robot.adjust({ bleSilent: true });
  expect(old.ask(set({ talkativeness: 5 }))).toBeUndefined();
  expect(connect.ble().ask(set({ speechVolume: 5 })).snapshot.talkativeness).toBe(3);
  expect([old.inbox.at(-1).type, robot.sessions.size]).toEqual(['unlocked', 2]);
});

test('the status names the network, or none', () => {
  const { robot, connect } = ownedRobot();
  const link = connect.ble();
  robot.adjust({ networks: [] });
  expect(link.greeting.report.status.wifi).toEqual({ ssid: 'Garage' });
  expect(link.last('report').status.wifi).toEqual({ ssid: null });
});

test('a robot saved before a control existed loads with its default', () => {
  const folder = mkdtempSync(join(tmpdir(), 'smart-companion-'));
  const memory = newMemory({ serial: 'SC-SAVED', secret: '1'.repeat(64) }, { batteryPct: 55 });
  const { voiceCount, lacksSettings, rawStatus, ...controls } = memory.controls;
  writeFileSync(join(folder, '00000.json'), JSON.stringify({ ...memory, controls }));
  const robot = new StandInRobots(folder, 'http://127.0.0.1').robots.get('SC-SAVED');
  rmSync(folder, { recursive: true });
  expect(robot.report().status.batteryPct).toBe(55);
  expect(robot.library.lists.voices).toHaveLength(5);
});

describe('speech', () => {
  test.each(['en-US', 'zh-CN', 'de-DE'])('a sample in %s grows with each level', language => {
    const { robot, connect, act } = ownedRobot();
    const link = connect.ble();
    const lengths = [1, 2, 3, 4, 5].map(talkativeness => {
      link.ask(act({ name: 'say', voiceId: 'pip', language, talkativeness }));
      return robot.behaviour.saying.line.length;
    });
    expect([...new Set(lengths)].sort((a, b) => a - b)).toEqual(lengths);
    expect(robot.snapshot.revision).toBe(0);
  });

  test('woken, it answers in its voice, language and talkativeness, unless muted', () => {
    const { robot, connect, set } = ownedRobot({ micMuted: true });
    connect.ble().ask(set({ voiceId: 'atlas', language: 'de-DE', talkativeness: 2 }));
    robot.behaviour.hearWakeWord();
    expect(robot.behaviour.saying).toBeNull();
    robot.adjust({ micMuted: false });
    robot.behaviour.hearWakeWord();
    expect(robot.behaviour.saying).toMatchObject({ voice: 'Atlas', line: 'Hallo!' });
  });
});

describe('an update', () => {
  async function updating(ms, controls?) {
    const owned = ownedRobot(controls);
    const link = owned.connect.wifi();
    link.ask(INSTALL);
    await elapse(ms);
    return { ...owned, link };
  }

  test('stops with the Wi-Fi, and then asks only for the rest', async () => {
    const { robot, connect, download } = await updating(350);
    robot.adjust({ wifiUp: false });
    await elapse(3000);
    expect(robot.memory.firmwareVersion).toBe('1.0.0');

    robot.adjust({ wifiUp: true });
    const link = connect.wifi();
    link.ask(INSTALL);
    expect(link.last('install_progress')).toMatchObject({ state: 'downloading', progressPct: 15 });
    await elapse(3000);
    expect(download.mock.calls.map(([, , offset]) => offset)).toEqual([0, 300]);
    expect(robot.memory.firmwareVersion).toBe('1.1.0');
  });

  test('installs with no Wi-Fi once the image is whole, and is not done twice', async () => {
    const { robot, connect, download, link } = await updating(1100);
    expect(link.last('install_progress').state).toBe('installing');
    robot.adjust({ wifiUp: false });
    await elapse(3000);
    expect(connect.ble().greeting.report.status.firmwareVersion).toBe('1.1.0');

    robot.adjust({ wifiUp: true });
    const again = connect.wifi();
    again.inbox.length = 0;
    again.ask(INSTALL);
    expect(again.inbox).toMatchObject([{ type: 'report', status: { firmwareVersion: '1.1.0' } }]);
    expect(download).toHaveBeenCalledTimes(1);
  });

  test('repeats a failure that was lost, even after a restart', async () => {
    const { robot, connect } = await updating(1100, { failUpdate: true });
    robot.adjust({ wifiUp: false });
    await elapse(3000);
    robot.restart();
    robot.adjust({ wifiUp: true });
    const link = connect.wifi();
    link.ask(INSTALL);
    expect(link.last('install_progress')).toMatchObject({
      state: 'failed',
      error: 'install_failed',
    });
  });

  test.each([
    ['stops a download', 350, {}, '1.0.0'],
    ['comes too late for an install', 1100, {}, '1.1.0'],
    ['means nothing to the first firmware', 350, { pagedCapabilities: false }, '1.1.0'],
  ])('cancel_install %s', async (_, ms, controls, version) => {
    const { robot, link } = await updating(ms, controls);
    link.ask({ type: 'cancel_install', jobId: INSTALL.jobId });
    await elapse(3000);
    expect(robot.memory.firmwareVersion).toBe(version);
    expect(link.last('install_progress').error).toBe(version === '1.0.0' ? 'cancelled' : undefined);
  });

  test('fails when the image keeps being refused', async () => {
    const { connect, download } = ownedRobot();
    download.mockRejectedValue(new Error('404'));
    const link = connect.wifi();
    link.ask(INSTALL);
    await elapse(3000);
    expect(link.last('install_progress')).toMatchObject({
      state: 'failed',
      error: 'download_failed',
    });
  });
});

describe('lists', () => {
  test.each([10, 200, 1000, 1600])(
    "%i generated voices have a speech service's habits",
    voiceCount => {
      const { voices, languages } = ownedRobot({ voiceCount }).robot.library.lists;
      const tags = languages.map(({ tag }) => tag);
      expect(new Set(voices.map(({ id }) => id)).size).toBe(voiceCount);
      expect(new Set(tags).size).toBe(Math.max(4, voiceCount / 5));
      expect(tags).toEqual([...tags].sort());
      expect(new Set(voices.flatMap(voice => voice.languages))).toEqual(new Set(tags));
    },
  );

  test('given lists are offered unchecked, and the robot starts with a voice of theirs', () => {
    const capabilities = {
      wakeWords: ['Hello Car'],
      languages: [null, { tag: 'en-US' }],
      voices: [7, { id: 'neural:amy/v2', languages: ['en-us'] }],
    };
    const { connect, set } = ownedRobot({ capabilities });
    const link = connect.ble();
    expect(link.ask({ type: 'capabilities', page: 0 })).toMatchObject(capabilities);
    expect(link.greeting.report.snapshot).toMatchObject({
      wakeWord: 'Hello Car',
      voiceId: 'neural:amy/v2',
      language: 'en-US',
    });
    expect(link.ask(set({ voiceId: 'neural:amy/v2', language: 'EN-us' })).result).toBe('invalid');
  });
});
