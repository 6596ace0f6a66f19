/** The real stand-in, with the ledger watching its flash and both of its links. */
import type { Dial } from '../../../protocol/sockets';
import { newMemory, type Memory } from '../../../standin/robot/memory';
import { StandInRobot } from '../../../standin/robot/StandInRobot';
import { Ledger } from '../checks/Ledger';
import type { Backend } from './Backend';
import { DEVICE, FACTORY } from './household';
import { Path } from './Path';
import { Process } from './Process';
import { openSocket } from './socket';
import type { World } from './World';

const HOME_NETWORK = { ssid: 'Garage', password: 'open-sesame' };

export class Robot {
  process!: Process;
  standIn!: StandInRobot;
  readonly wifi: Path;
  readonly ledger: Ledger;
  /** All that a restart keeps. */
  private flash: Memory = {
    ...newMemory(FACTORY, { networks: [HOME_NETWORK] }),
    ownership: { binding: DEVICE.binding, phase: 'owned', ticketId: null },
    knownNetworks: [HOME_NETWORK],
  };

  constructor(
    private readonly world: World,
    private readonly backend: Backend,
  ) {
    this.wifi = new Path('wifi', 'internet', world);
    this.ledger = new Ledger(world, this.flash);
    this.start();
  }

  start(): void {
    if (this.process?.alive) {
      return;
    }
    this.world.trace('robot', () => 'starts');
    this.process = new Process(this.world);
    this.standIn = new StandInRobot(this.flash, {
      clock: this.process,
      dial: this.dial,
      download: () => Promise.reject(new Error('No schedule installs firmware')),
      save: memory => {
        this.flash = memory;
        this.ledger.saved(memory);
      },
    });
  }

  losePower(): void {
    this.world.trace('robot', () => 'loses power');
    this.world.count('robot restart');
    this.process.kill();
    // The phones' radios find out after a while. The backend is told nothing.
    this.standIn.dropBluetooth();
  }

  private readonly dial: Dial = ({ receive, closed }) => {
    const { world, backend, ledger, process } = this;
    const events = {
      receive: (json: string) => ledger.receiving(JSON.parse(json), () => receive(json)),
      closed,
    };
    const peer = openSocket(world, this.wifi, { process, events }, () => ({
      process: backend.process,
      accept: socket => backend.relay.gateway.accept(socket),
    }));
    return {
      close: peer.close,
      send: json => {
        if (json.includes('"ack"')) {
          ledger.sending(JSON.parse(json));
        }
        peer.send(json);
      },
    };
  };
}
