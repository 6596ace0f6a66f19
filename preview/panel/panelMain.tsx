/** The stand-in robot's panel, beside the phone on `/`. */
import { useEffect, useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { serialSuffix } from '../../protocol/bluetooth';
import { Faults } from './Faults';
import { FirstMinute } from './FirstMinute';
import { Stage } from './Stage';
import { useRobots } from './useRobots';

function Panel(): ReactElement {
  const standIns = useRobots();
  const [chosen, choose] = useState<string>();
  const robots = standIns.robots ?? [];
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
        <p>The real app and backend, with a stand-in robot.</p>
      </header>
      {!standIns.robots && (
        <p role="alert">
          The demo has stopped. Start it again with <code>npm run demo</code>.
        </p>
      )}
      {robot && (
        <>
          <FirstMinute robot={robot} standIns={standIns} />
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
            <button onClick={() => standIns.post('', { networks: robot.networks })}>
              + New robot
            </button>
          </nav>
          <Stage robot={robot} standIns={standIns} />
          <Faults robot={robot} standIns={standIns} />
        </>
      )}
    </>
  );
}

createRoot(document.getElementById('panel') as HTMLElement).render(<Panel />);
