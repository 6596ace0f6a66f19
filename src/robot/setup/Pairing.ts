/** Adding a robot: permission, scan, claim, Wi-Fi and bind. Every step can be tried again. */
import { State } from 'react-native-ble-plx';
import type { Ticket } from '../../../protocol/bluetooth';
import type { BindBody, PairingBody, PairingReply } from '../../../protocol/http';
import type { WifiCredentials } from '../../../protocol/input';
import { hashText, sameSecret } from '../../../protocol/keys';
import { SCAN_MS } from '../../../protocol/limits';
import type { Device } from '../../../protocol/records';
import { dataCell } from '../../utils/Cell';
import { codeOf, Problem, type ProblemCode } from '../../utils/problem';
import { stopIfAborted } from '../../utils/waiting';
import type { Connection } from '../bluetooth/Connection';
import { greet, type Greeted } from '../bluetooth/handshake';
import type { Radio, Sighting } from '../bluetooth/Radio';
import { requestId } from '../requestId';
import { WifiSetup } from './WifiSetup';

export type PairingStep = 'permission' | 'scan' | 'connect' | 'wifi' | 'bind' | 'name' | 'owned';

export type PairingState = {
  step: PairingStep;
  busy: boolean;
  waitingForNetwork: boolean;
  problem: ProblemCode | null;
  /** Strongest first. */
  sightings: Sighting[];
  serial: string | null;
  device: Device | null;
};

/** Waits for the network by itself, and says so through `onWaiting`. */
export type Patient = { signal: AbortSignal; onWaiting: () => void };

export type PairingPorts = {
  radio: Radio;
  ticket: (body: PairingBody, patient: Patient) => Promise<PairingReply>;
  bind: (body: BindBody, patient: Patient) => Promise<Device>;
  defaultName: (serial: string) => string;
  /** Hands over the robot, with its connection if that is still open. */
  onBound: (device: Device, greeted?: Greeted) => void;
  onClosed: () => void;
};

type Claim = { serial: string; ticket: Ticket; proofHash: string; proof?: string };

// Signal strength jitters, and a row that moves under a finger picks the wrong robot.
const RSSI_JITTER = 8;

export class Pairing {
  readonly state = dataCell<PairingState>({
    step: 'permission',
    busy: true,
    waitingForNetwork: false,
    problem: null,
    sightings: [],
    serial: null,
    device: null,
  });
  readonly wifi = new WifiSetup(
    () => (this.reaching ??= this.reach().finally(() => (this.reaching = undefined))),
  );
  private task = new AbortController();
  private peripheralId = '';
  private greeted?: Greeted;
  private claim?: Claim;
  private reaching?: Promise<Connection>;
  private readonly unwatchRadio: () => void;

  constructor(private readonly ports: PairingPorts) {
    this.unwatchRadio = ports.radio.state.watch(
      state => state === State.PoweredOn && this.recheck(),
    );
  }

  search(permission: 'ask' | 'check' = 'ask'): void {
    this.disconnect();
    this.state.update({ sightings: [], serial: null });
    this.run('permission', async signal => {
      await this.ports.radio.require(permission, signal);
      this.state.update({ step: 'scan' });
      await this.ports.radio.scan({ ms: SCAN_MS, signal, onSighting: seen => this.sighted(seen) });
      if (this.state.value.sightings.length === 0) {
        throw new Problem('nothing_found');
      }
    });
  }

  /** Goes on by itself if the owner has put Bluetooth right in the system's settings. */
  recheck(): void {
    const { step, problem } = this.state.value;
    if ((step === 'permission' && problem) || (step === 'scan' && problem === 'bluetooth_off')) {
      this.search('check');
    }
  }

  choose(peripheralId: string = this.peripheralId): void {
    this.disconnect();
    this.peripheralId = peripheralId;
    this.run('connect', async signal => {
      this.greeted = await greet(this.ports.radio, peripheralId, signal);
      const { serial, nonce } = this.greeted.identity;
      this.state.update({ serial });
      const reply = await this.ports.ticket({ serial, nonce }, this.patient(signal));
      stopIfAborted(signal);
      if (reply.status === 'owned') {
        return this.handOver('owned', reply.device);
      }
      this.claim = { serial, ticket: reply.ticket, proofHash: reply.proofHash };
      this.state.update({ waitingForNetwork: false });
      await this.reach();
      stopIfAborted(signal);
      this.state.update({ step: 'wifi' });
      this.wifi.scan();
    });
  }

  async join(credentials: WifiCredentials): Promise<void> {
    const { signal } = this.task;
    if ((await this.wifi.join(credentials)) && !signal.aborted) {
      this.bind();
    }
  }

  /** Repeating a bind is safe, so one that timed out is simply sent again. */
  bind(): void {
    const { serial, proof = '' } = this.claim as Claim;
    this.run('bind', async signal => {
      const device = await this.ports.bind(
        { serial, proof, name: this.ports.defaultName(serial) },
        this.patient(signal),
      );
      stopIfAborted(signal);
      this.handOver('name', device);
    });
  }

  retry(): void {
    const { step, problem } = this.state.value;
    if (step === 'permission' || step === 'scan') {
      this.search();
    } else if (step === 'bind' && problem !== 'invalid_proof') {
      this.bind();
    } else {
      this.choose();
    }
  }

  /** Stops the scan and frees the connection. */
  close(): void {
    this.task.abort();
    this.unwatchRadio();
    this.disconnect();
    this.ports.onClosed();
  }

  private run(step: PairingStep, work: (signal: AbortSignal) => Promise<void>): void {
    this.task.abort();
    this.task = new AbortController();
    const { signal } = this.task;
    const end = (problem: ProblemCode | null): void => {
      if (!signal.aborted) {
        this.state.update({ busy: false, waitingForNetwork: false, problem });
      }
    };
    this.state.update({ step, busy: true, waitingForNetwork: false, problem: null });
    work(signal).then(
      () => end(null),
      error => end(codeOf(error)),
    );
  }

  private patient(signal: AbortSignal): Patient {
    return { signal, onWaiting: () => this.state.update({ waitingForNetwork: true }) };
  }

  private sighted(seen: Sighting): void {
    const { sightings } = this.state.value;
    const known = sightings.find(({ peripheralId }) => peripheralId === seen.peripheralId);
    const rssi = known && Math.abs(known.rssi - seen.rssi) < RSSI_JITTER ? known.rssi : seen.rssi;
    const updated = { ...seen, rssi, name: seen.name || (known?.name ?? '') };
    const all = known
      ? sightings.map(other => (other === known ? updated : other))
      : [...sightings, updated];
    this.state.update({ sightings: all.sort((a, b) => b.rssi - a.rssi) });
  }

  /** Gives a connection on which the robot has shown that it is genuine. */
  private async reach(): Promise<Connection> {
    const claim = this.claim as Claim;
    if (!this.greeted?.connection.isOpen) {
      this.greeted = await greet(this.ports.radio, this.peripheralId, this.task.signal);
    } else if (claim.proof) {
      return this.greeted.connection;
    }
    const { connection } = this.greeted;
    try {
      const { proof } = await connection.request(
        { type: 'claim', id: requestId(), ticket: claim.ticket },
        ['claimed'],
      );
      if (!sameSecret(hashText(proof), claim.proofHash)) {
        throw new Problem('not_genuine');
      }
      claim.proof = proof;
      return connection;
    } catch (error) {
      connection.close();
      throw error;
    }
  }

  private handOver(step: 'name' | 'owned', device: Device): void {
    const { greeted } = this;
    this.greeted = undefined;
    this.ports.onBound(device, greeted);
    this.state.update({ step, device });
  }

  private disconnect(): void {
    this.greeted?.connection.close();
    this.greeted = undefined;
  }
}
