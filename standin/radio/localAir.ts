/** Air that reaches stand-in robots in the same process. */
import { Buffer } from 'buffer';
import { serialSuffix } from '../../protocol/bluetooth';
import { MIN_ROBOT_CONNECTIONS } from '../../protocol/limits';
import type { StandInRobot } from '../robot/StandInRobot';
import { DEFAULT_MTU, type Air } from './air';

/** A robot with no free connection stops advertising. */
const isConnectable = (robot: StandInRobot): boolean =>
  robot.inBluetoothRange && robot.sessions.size < MIN_ROBOT_CONNECTIONS;

export function localAir(robots: ReadonlyMap<string, StandInRobot>): Air {
  return {
    listen: async () =>
      [...robots]
        .filter(([, robot]) => isConnectable(robot))
        .map(([serial, robot]) => ({
          serial,
          name: `Companion ${serialSuffix(serial)}`,
          rssi: robot.controls.rssi,
        })),

    open: async (serial, events) => {
      const robot = robots.get(serial);
      if (!robot || !isConnectable(robot)) {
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
