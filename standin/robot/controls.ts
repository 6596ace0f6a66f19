/** The world around a stand-in robot, and the faults that it can be told to have. */
import * as v from 'valibot';
import { integer, Percent } from '../../protocol/fields';
import { Charging } from '../../protocol/records';
import { Settings } from '../../protocol/settings';

const Delay = integer(0, 600_000);
const Unchecked = v.optional(v.array(v.unknown()), []);

export const Controls = v.strictObject({
  batteryPct: Percent,
  charging: Charging,
  micMuted: v.boolean(),
  bleInRange: v.boolean(),
  /** Set to true, it silences the Bluetooth connections that exist. A new one works. */
  bleSilent: v.boolean(),
  wifiUp: v.boolean(),
  /** False is a flat battery: the robot goes silent without closing its socket. */
  powered: v.boolean(),
  mtu: integer(23, 517),
  rssi: integer(-100, -20),
  networks: v.pipe(
    v.array(
      v.object({
        ssid: v.pipe(v.string(), v.maxBytes(32)),
        password: v.nullable(v.string()),
        internet: v.optional(v.boolean()),
      }),
    ),
    v.maxLength(30),
  ),
  acks: v.picklist(['normal', 'drop-command', 'drop-ack']),
  commandDelayMs: Delay,
  ackDelayMs: Delay,
  joinFault: v.picklist(['none', 'silent', 'unknown-reason', 'drop-bluetooth']),
  refusePairing: v.boolean(),
  failUpdate: v.boolean(),
  /** The next install seems to work, but the robot comes back with its old version. */
  keepOldVersion: v.boolean(),
  /** How long an unbroken firmware download takes. */
  downloadMs: Delay,
  /** Laid over the status in every report, unchecked, as other firmware might send it. */
  rawStatus: v.record(v.string(), v.unknown()),
  voiceCount: integer(5, 2000),
  /** Offered in place of the robot's own lists, whatever the entries hold. */
  capabilities: v.nullable(
    v.object({ wakeWords: Unchecked, languages: Unchecked, voices: Unchecked }),
  ),
  /** False is the first firmware, which has none of the protocol's optional additions. */
  pagedCapabilities: v.boolean(),
  lacksSettings: v.array(v.keyof(Settings)),
});
export type Controls = v.InferOutput<typeof Controls>;

export const DEFAULT_CONTROLS: Controls = {
  batteryPct: 80,
  charging: 'solar',
  micMuted: false,
  bleInRange: true,
  bleSilent: false,
  wifiUp: true,
  powered: true,
  mtu: 185,
  rssi: -55,
  networks: [{ ssid: 'Garage', password: 'open-sesame' }],
  acks: 'normal',
  commandDelayMs: 0,
  ackDelayMs: 0,
  joinFault: 'none',
  refusePairing: false,
  failUpdate: false,
  keepOldVersion: false,
  downloadMs: 1000,
  rawStatus: {},
  voiceCount: 5,
  capabilities: null,
  pagedCapabilities: true,
  lacksSettings: [],
};
