/** Switches for what can go wrong, on the robot and on the phone. */
import { useState, type ReactElement } from 'react';
import type { Controls } from '../../standin/robot/controls';
import { changePhoneSettings, phoneSettings, type PhoneSettings } from '../phoneSettings';
import { Select, Switch } from './inputs';
import { Networks } from './Networks';
import type { RobotProps } from './useRobots';

const DELAYS: [number, string][] = [
  [0, 'None'],
  [300, '0.3 s'],
  [2000, '2 s'],
  [6000, '6 s'],
];

export function Faults({ robot, standIns }: RobotProps): ReactElement {
  const [phone, setPhone] = useState(phoneSettings);
  const control = <K extends keyof Controls>(name: K) => ({
    value: robot[name] as Controls[K],
    onChange: (value: Controls[K]) => standIns.adjust(robot.serial, { [name]: value }),
  });
  const setting = (name: keyof PhoneSettings) => ({
    value: phone[name],
    onChange: (value: boolean) => {
      changePhoneSettings({ [name]: value });
      setPhone(phoneSettings());
    },
  });

  return (
    <div className="groups">
      <Networks robot={robot} standIns={standIns} />
      <section className="card">
        <h2>Commands</h2>
        <Select
          label="Delivery"
          options={[
            ['normal', 'Normal'],
            ['drop-command', 'Lose commands'],
            ['drop-ack', 'Lose replies'],
          ]}
          {...control('acks')}
        />
        <Select label="Command delay" options={DELAYS} {...control('commandDelayMs')} />
        <Select label="Reply delay" options={DELAYS} {...control('ackDelayMs')} />
      </section>
      <section className="card">
        <h2>Phone</h2>
        <Switch label="Network is on" {...setting('networkOn')} />
        <Switch label="Bluetooth permission" {...setting('bluetoothAllowed')} />
        <Switch label="Bluetooth is on" {...setting('bluetoothOn')} />
        <Switch label="Text at 200%" {...setting('largeText')} />
      </section>
      <section className="card">
        <h2>The robot’s links</h2>
        <Switch label="In Bluetooth range" {...control('bleInRange')} />
        <Switch label="Bluetooth goes silent" {...control('bleSilent')} />
        <Switch label="Wi-Fi is up" {...control('wifiUp')} />
        <Switch label="Has power" {...control('powered')} />
        <Select
          label="MTU at next connection"
          options={[
            [23, '23'],
            [185, '185'],
            [517, '517'],
          ]}
          {...control('mtu')}
        />
      </section>
      <section className="card">
        <h2>Setup and updates</h2>
        <Switch label="Refuses Bluetooth pairing" {...control('refusePairing')} />
        <Select
          label="Wi-Fi join"
          options={[
            ['none', 'Normal'],
            ['silent', 'Never answers'],
            ['unknown-reason', 'Fails oddly'],
            ['drop-bluetooth', 'Drops Bluetooth'],
          ]}
          {...control('joinFault')}
        />
        <Switch label="Next update fails" {...control('failUpdate')} />
      </section>
    </div>
  );
}
