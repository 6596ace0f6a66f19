/** Air that reaches stand-in robots in the same process. */
import { Buffer } from 'buffer';
import { serialSuffix } from '../../protocol/bluetooth';
import type { StandInRobot } from '../robot/StandInRobot';
import { DEFAULT_MTU, type Air } from './air';

export function localAir(robots: ReadonlyMap<string, StandInRobot>): Air {
  return {
    listen: async () =>
      [...robots]
        .filter(([, robot]) => robot.inBluetoothRange)
        .map(([serial, robot]) => ({
          serial,
          name: `Companion ${serialSuffix(serial)}`,
          rssi: robot.controls.rssi,
        })),

    open: async (serial, events) => {
      const robot = robots.get(serial);
      if (!robot?.inBluetoothRange) {
        return null;
      }
      const { mtu, refusePairing } = robot.controls;
      let agreedMtu = DEFAULT_MTU;
      // A radio never calls back from inside a write.
      const session = robot.acceptBluetooth({
        mtu: () => agreedMtu,
        notify: packet => setImmediate(events.packet, packet.toString('base64')),
        dropped: () => setImmediate(events.closed),
      });
      return {
        mtu,
        refusePairing,
        bondEpoch: robot.memory.bondEpoch,
        raiseMtu: () => (agreedMtu = mtu),
        write: async packet => session.write(Buffer.from(packet, 'base64')),
        close: () => session.close(),
      };
    },
  };
}
