/** The Wi-Fi networks around the robots, with the names and passwords to type into the app. */
import type { ReactElement } from 'react';
import { DEFAULT_CONTROLS, type Controls } from '../../standin/robot/controls';
import { Switch } from './inputs';
import type { RobotProps } from './useRobots';

type Network = Controls['networks'][number];

const HOTSPOT: Network = { ssid: 'Hotspot', password: 'on-the-road' };
const USUAL = [...DEFAULT_CONTROLS.networks, HOTSPOT];

export function Networks({ robot, standIns }: RobotProps): ReactElement {
  const inRange = (ssid: string) => robot.networks.find(network => network.ssid === ssid);
  const added = robot.networks.filter(({ ssid }) => !USUAL.some(usual => usual.ssid === ssid));
  const listed = [...USUAL.map(usual => inRange(usual.ssid) ?? usual), ...added];

  // For every robot, since the phone may go on to pair another than the one shown.
  const setInRange = (network: Network, on: boolean): void => {
    for (const { serial, networks } of standIns.robots ?? []) {
      const others = networks.filter(({ ssid }) => ssid !== network.ssid);
      standIns.adjust(serial, { networks: on ? [...others, network] : others });
    }
  };

  return (
    <section className="card networks">
      <h2>Wi-Fi in range</h2>
      {listed.map((network, index) => (
        <Switch
          key={index}
          label={
            <span>
              <b>{network.ssid}</b>,{' '}
              {network.password === null ? (
                'open'
              ) : (
                <>
                  password <code>{network.password}</code>
                </>
              )}
            </span>
          }
          value={inRange(network.ssid) !== undefined}
          onChange={on => setInRange(network, on)}
        />
      ))}
    </section>
  );
}
