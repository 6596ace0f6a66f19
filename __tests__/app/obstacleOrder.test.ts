/** Of all that is wrong, one thing is said: the order of causes. */
import { findObstacle } from '../../src/utils/obstacle';

const HEALTHY = {
  service: 'up',
  bluetooth: null,
  link: 'wifi',
  batteryPct: 80,
  micMuted: false,
  wifiLeadsNowhere: false,
  voiceGone: false,
};

const find = facts => findObstacle({ ...HEALTHY, ...facts });

/** Gravest first. Each row must win over all the rows under it, true at the same time. */
const ORDERS = {
  'with no link': [
    [{ bluetooth: 'bad_key' }, 'bad_key', 'setUpAgain'],
    [{ bluetooth: 'bluetooth_off' }, 'bluetooth_off', 'turnOnBluetooth'],
    [{ bluetooth: 'permission_denied' }, 'permission_denied', 'allowBluetooth'],
    [{ bluetooth: 'permission_blocked' }, 'permission_blocked', 'appSettings'],
    [{ bluetooth: 'pairing_refused' }, 'pairing_refused', 'pair'],
    [{ bluetooth: 'stale_pairing' }, 'stale_pairing', 'forgetRobot'],
    [{ bluetooth: 'keeps_dropping' }, 'keeps_dropping', 'forgetRobot'],
    [{ bluetooth: 'not_genuine' }, 'not_genuine', 'support'],
    [{ bluetooth: 'unreadable' }, 'unreadable', 'support'],
    [{ bluetooth: 'no_key' }, 'no_key', 'networkSettings'],
    [{ service: 'no_network' }, 'no_network', 'networkSettings'],
    [{ service: 'unreachable' }, 'unreachable', null],
    [{ batteryPct: 5 }, 'battery_flat', null],
    [{ link: 'offline', batteryPct: 6, micMuted: true, voiceGone: true }, 'offline', null],
  ],
  'with a link': [
    [{ micMuted: true }, 'muted', null],
    [{ batteryPct: 15 }, 'battery_low', null],
    [{ wifiLeadsNowhere: true }, 'no_internet', 'changeWifi'],
    [{ voiceGone: true }, 'voice_gone', 'chooseVoice'],
    [{ bluetooth: 'bluetooth_off' }, 'bluetooth_off', 'turnOnBluetooth'],
    [{ service: 'no_network' }, 'no_network', 'networkSettings'],
    [{ service: 'unreachable' }, 'unreachable', null],
  ],
};

describe.each(Object.entries(ORDERS))('%s', (_, rows) => {
  const cases = rows.map(([, cause, remedy], index) => ({
    cause,
    remedy,
    facts: rows.slice(index).reduceRight((all, [facts]) => ({ ...all, ...facts }), {}),
  }));
  test.each(cases)('$cause comes before the rest', ({ facts, cause, remedy }) => {
    expect(find(facts)).toEqual({ cause, remedy });
  });
});

test.each([
  ['a healthy robot', {}],
  ['Bluetooth with no Wi-Fi', { link: 'ble' }],
  ['a battery of 16%', { batteryPct: 16 }],
  ['a battery that is not known', { batteryPct: null }],
  ['a launch that is still connecting', { link: 'offline', service: 'connecting' }],
  ['a phone that has no Bluetooth', { bluetooth: 'bluetooth_unsupported' }],
  ['an account with no robot', { link: null }],
])('%s is no problem', (_, facts) => {
  expect(find(facts)).toBeNull();
});

test.each([
  [{ needs: 'service', service: 'no_network', link: 'ble', micMuted: true }, 'no_network'],
  [{ needs: 'service', service: 'unreachable', link: 'offline', bluetooth: 'bad_key' }, 'bad_key'],
  [{ needs: 'bluetooth', bluetooth: 'bluetooth_off', micMuted: true }, 'bluetooth_off'],
  [{ needs: 'bluetooth', bluetooth: 'bluetooth_unsupported' }, 'bluetooth_unsupported'],
  [{ needs: 'bluetooth', micMuted: true }, 'muted'],
  [{ link: 'offline', bluetooth: 'no_key' }, 'key_on_its_way'],
  [{ link: null, service: 'no_network' }, 'no_network'],
])('%j gives %s', (facts, cause) => {
  expect(find(facts).cause).toBe(cause);
});
