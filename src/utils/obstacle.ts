/** Chooses the one thing that most stands in the owner's way, and its remedy. */
import type { Link } from '../../protocol/records';
import type { ProblemCode } from './problem';

export const LOW_BATTERY_PCT = 15;
const FLAT_BATTERY_PCT = 5;

/** Each cause, with the button that fixes it. Null is a cause that no button can fix. */
const REMEDIES = {
  bad_key: 'setUpAgain',
  bluetooth_off: 'turnOnBluetooth',
  permission_denied: 'allowBluetooth',
  permission_blocked: 'appSettings',
  pairing_refused: 'pair',
  stale_pairing: 'forgetRobot',
  keeps_dropping: 'forgetRobot',
  no_key: 'networkSettings',
  key_on_its_way: null,
  not_genuine: 'support',
  unreadable: 'support',
  bluetooth_unsupported: null,
  no_network: 'networkSettings',
  unreachable: null,
  battery_flat: null,
  offline: null,
  muted: null,
  battery_low: null,
  no_internet: 'changeWifi',
  voice_gone: 'chooseVoice',
} as const;

export type Cause = keyof typeof REMEDIES;
export type Remedy = NonNullable<(typeof REMEDIES)[Cause]>;
export type Obstacle = { cause: Cause; remedy: Remedy | null };

/** What a page's controls need, where any link to the robot is not enough. */
export type Need = 'service' | 'bluetooth';

type Situation = {
  service: 'connecting' | 'up' | 'no_network' | 'unreachable';
  /** Why Bluetooth cannot reach the robot, when that is more than distance. */
  bluetooth: ProblemCode | null;
  /** Null for an account with no robot. */
  link: Link | null;
  /** The last heard, which outlive the link. */
  batteryPct: number | null;
  micMuted: boolean;
  /** The robot has been on a Wi-Fi network for a while, and has not reached the service. */
  wifiLeadsNowhere: boolean;
  voiceGone: boolean;
  needs?: Need;
};

const isCause = (code: ProblemCode | null): code is ProblemCode & Cause =>
  !!code && code in REMEDIES;

/** Every cause that holds, the gravest first. */
function rankCauses(situation: Situation): (Cause | false)[] {
  const { service, link, needs, batteryPct } = situation;
  const noService = (service === 'no_network' || service === 'unreachable') && service;
  // "Go online" is wrong advice for a phone that has a network.
  const awaitsKey = situation.bluetooth === 'no_key' && service !== 'no_network';
  const bluetooth = awaitsKey
    ? 'key_on_its_way'
    : isCause(situation.bluetooth) && situation.bluetooth;
  // A phone that has no Bluetooth would otherwise say so for ever.
  const fixableBluetooth = bluetooth !== 'bluetooth_unsupported' && bluetooth;
  const batteryAtMost = (percent: number): boolean => batteryPct !== null && batteryPct <= percent;
  if (link === null) {
    return [noService];
  }

  const blockingThePage: (Cause | false)[] = [
    needs === 'service' && noService,
    needs === 'bluetooth' && bluetooth,
  ];
  if (link === 'offline') {
    // Without the service, the robot may well be online. A flat battery is only a guess.
    const offline = batteryAtMost(FLAT_BATTERY_PCT) ? 'battery_flat' : 'offline';
    return [
      bluetooth === 'bad_key' && bluetooth,
      ...blockingThePage,
      fixableBluetooth,
      noService,
      service === 'up' && offline,
    ];
  }
  return [
    ...blockingThePage,
    situation.micMuted && 'muted',
    batteryAtMost(LOW_BATTERY_PCT) && 'battery_low',
    situation.wifiLeadsNowhere && 'no_internet',
    situation.voiceGone && 'voice_gone',
    fixableBluetooth,
    noService,
  ];
}

export function findObstacle(situation: Situation): Obstacle | null {
  const cause = rankCauses(situation).find(Boolean);
  return cause ? { cause, remedy: REMEDIES[cause] } : null;
}
