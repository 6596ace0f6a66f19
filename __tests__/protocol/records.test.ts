import * as v from 'valibot';
import { listOf } from '../../protocol/fields';
import {
  Accessory,
  CatalogItem,
  Device,
  isLaterVersion,
  isRunning,
  needsUpdate,
  updateBlockers,
} from '../../protocol/records';
import { LiveEvent } from '../../protocol/sockets';

describe("a newer backend's records", () => {
  const known = { id: 'd1', serial: 'SC-0001', binding: 1 };

  test('a device needs only its id, serial and binding', () => {
    const odd = Object.fromEntries(Object.keys(Device.entries).map(key => [key, [7]]));
    const [bare, junk] = v.parse(listOf(Device), [known, { ...odd, ...known }]);
    expect(bare).toMatchObject({ name: 'SC-0001', bodyColor: null, fittedAccessoryIds: [] });
    expect(junk).toEqual(bare);
  });

  test('a job in an unknown state is not running', () => {
    const firmwareJob = { id: 'j1', deviceId: 'd1', state: 'verifying', progressPct: 70 };
    const job = v.parse(Device, { ...known, firmwareJob }).firmwareJob;
    expect([job.state, job.progressPct, isRunning(job)]).toEqual([null, 70, false]);
  });

  test('an unknown kind of accessory is `other`, and an unknown type of item is left out', () => {
    expect(v.parse(Accessory, { id: 'cape', kind: 'cloak' }).kind).toBe('other');
    const items = [
      { id: 'a', type: 'song' },
      { id: 'b', type: 'face' },
    ];
    expect(v.parse(listOf(CatalogItem), items)).toMatchObject([{ id: 'b', name: 'b' }]);
  });

  test("one robot's odd presence does not cost the others theirs", () => {
    const robots = [7, { deviceId: 'd1', online: 'asleep' }];
    expect(v.parse(LiveEvent, { type: 'ready', robots }).robots).toEqual([
      { deviceId: 'd1', lastSeenAt: null, snapshot: null, online: null },
    ]);
  });
});

test.each([
  ['1.0.0-rc1', '1.1.0', true],
  ['1.1.0-rc1', '1.1.0', true],
  ['1.9.0', '1.10.0', true],
  ['1.01.0', '1.02.0', true],
  ['1.1.0+build7', '1.1.0', false],
  ['v1.1.0', '1.1.0', false],
  ['1.2.0', '1.1.0', false],
  ['nightly', '1.1.0', true],
  [null, '1.1.0', true],
])('a robot on %s, offered %s, needs it: %s', (installed, offered, expected) => {
  expect(needsUpdate(installed, offered)).toBe(expected);
});

test('a version that cannot be ordered is neither later nor earlier', () => {
  expect([isLaterVersion('nightly', '1.0.0'), isLaterVersion('1.0.0', 'nightly')]).toEqual([
    false,
    false,
  ]);
});

test('an update needs a battery level that is known to be 30% or more', () => {
  expect([30, 29, null].map(batteryPct => updateBlockers('wifi', batteryPct))).toEqual([
    [],
    ['battery_low'],
    ['battery_unknown'],
  ]);
  expect(updateBlockers('offline', undefined)).toEqual(['not_on_wifi']);
});
