/** The real stand-in, with the ledger watching its flash, its reports and both of its links. */
import { isRunning } from '../../../protocol/records';
import type { Dial } from '../../../protocol/sockets';
import type { Controls } from '../../../standin/robot/controls';
import { newMemory, type Memory } from '../../../standin/robot/memory';
import { StandInRobot } from '../../../standin/robot/StandInRobot';
import type { Download } from '../../../standin/robot/Updater';
import { Ledger } from '../checks/Ledger';
import type { Backend } from './Backend';
import { BINDING, IMAGE, type Unit } from './household';
import { Path } from './Path';
import { Process } from './Process';
import { openSocket } from './socket';
import type { World } from './World';

const HOME_NETWORK = { ssid: 'Garage', password: 'open-sesame' };

export class Robot {
  readonly id: string;
  readonly serial: string;
  process!: Process;
  standIn!: StandInRobot;
  readonly wifi: Path;
  readonly ledger: Ledger;
  /** All that a restart keeps. */
  private flash: Memory;

  constructor(
    private readonly world: World,
    private readonly backend: Backend,
    { id, serial, secret }: Unit,
    readonly bluetoothOnly: boolean,
  ) {
    const downloadMs = world.random.between(200, 6000);
    this.id = id;
    this.serial = serial;
    this.flash = {
      ...newMemory({ serial, secret }, { networks: [HOME_NETWORK], downloadMs }),
      ownership: { binding: BINDING, phase: 'owned', ticketId: null },
      knownNetworks: bluetoothOnly ? [] : [HOME_NETWORK],
    };
    this.wifi = new Path(`wifi ${id.at(-1)}`, 'internet', world);
    this.ledger = new Ledger(world, id, this.flash);
    this.start();
  }

  start(): void {
    if (this.process?.alive) {
      return;
    }
    this.world.trace(this.id, () => 'starts');
    this.process = new Process(this.world);
    const standIn = new StandInRobot(this.flash, {
      clock: this.process,
      dial: this.dial,
      download: this.download,
      save: memory => this.save(memory),
    });
    const report = standIn.report.bind(standIn);
    standIn.report = () => this.ledger.reported(report());
    this.standIn = standIn;
  }

  adjust(change: Partial<Controls>): void {
    this.process.run(() => {
      this.world.trace(this.id, () => JSON.stringify(change));
      this.standIn.adjust(change);
    });
  }

  losePower(): void {
    this.world.trace(this.id, () => 'loses power');
    this.world.count('robot restart');
    this.process.kill();
    // The phones' radios find out after a while. The backend is told nothing.
    this.standIn.dropBluetooth();
  }

  private save(memory: Memory): void {
    this.flash = memory;
    this.ledger.saved(memory);
    if (this.ledger.wasReset && this.backend.store.isBound(this.id)) {
      this.world.violate('B', `${this.id} was wiped while it is still bound`);
    }
  }

  private readonly dial: Dial = ({ receive, closed }) => {
    const { world, backend, ledger, process } = this;
    const events = {
      receive: (json: string) => ledger.receiving(JSON.parse(json), () => receive(json)),
      closed,
    };
    const peer = openSocket(world, this.wifi, { process, events }, () => ({
      process: backend.process,
      accept: socket => backend.services.robots.accept(socket),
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

  private readonly download: Download = (jobId, _token, offset) =>
    new Promise((resolve, reject) => {
      const { backend, wifi } = this;
      this.process.after(wifi.delay(), () => {
        const job = backend.store.job(this.id);
        if (wifi.up && backend.process.alive && job?.id === jobId && isRunning(job)) {
          resolve(IMAGE.subarray(offset));
        } else {
          reject(new Error('The download failed'));
        }
      });
    });
}
