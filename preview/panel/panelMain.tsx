/** The stand-in robot's panel, beside the phone on `/`. */
import { useEffect, useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { serialSuffix } from '../../protocol/bluetooth';
import type { RobotView } from '../../standin/robot/view';
import { Faults } from './Faults';
import { Stage } from './Stage';
import { useRobots } from './useRobots';

function Networks({ robot }: { robot: RobotView }): ReactElement[] {
  return robot.networks.map(({ ssid, password }, index) => (
    <span key={index}>
      {' '}
      It sees the network <code>{ssid}</code>
      {password === null ? (
        ', which is open'
      ) : (
        <>
          , with password <code>{password}</code>
        </>
      )}
      .
    </span>
  ));
}

function Panel(): ReactElement {
  const bench = useRobots();
  const [chosen, choose] = useState<string>();
  const robots = bench.robots ?? [];
  const robot =
    robots.find(({ serial }) => serial === chosen) ??
    robots.find(({ phase }) => phase !== 'free') ??
    robots[0];
  // The panel turns to whichever robot the phone connects to.
  const connected = robots.find(({ bluetoothConnections }) => bluetoothConnections > 0)?.serial;
  useEffect(() => choose(before => connected ?? before), [connected]);

  return (
    <>
      <header>
        <h1>Smart Companion</h1>
        <p>
          The real app and backend, with a stand-in robot.
          {robot && <Networks robot={robot} />}
        </p>
      </header>
      {!bench.robots && (
        <p role="alert">
          The demo has stopped. Start it again with <code>npm run demo</code>.
        </p>
      )}
      {robot && (
        <>
          <nav aria-label="Stand-in robots">
            {robots.map(({ serial }) => (
              <button
                key={serial}
                aria-pressed={serial === robot.serial}
                onClick={() => choose(serial)}
              >
                Robot {serialSuffix(serial)}
              </button>
            ))}
            <button onClick={() => bench.post('')}>+ New robot</button>
          </nav>
          <Stage robot={robot} bench={bench} />
          <Faults robot={robot} bench={bench} />
        </>
      )}
    </>
  );
}

createRoot(document.getElementById('panel') as HTMLElement).render(<Panel />);
