/**
 * Stands in for react-native-ble-plx's native module, with the habits that its source and issue
 * tracker describe for iOS and for Android. The library's own JavaScript runs on top of it.
 */
import { Buffer } from 'buffer';
import { SERVICE_UUID } from '../../protocol/bluetooth';
import { packetSize } from '../../protocol/framing';
import { randomHex } from '../../protocol/keys';
import { DEFAULT_MTU, type Advert, type Air, type Channel } from './air';
import { Bonds, type PairingResult } from './Bonds';
import { nativeError } from './nativeError';

export type RadioOptions = {
  /** A `browser` has neither system's limits: no stale pairings, and no ration of scans. */
  os: 'ios' | 'android' | 'browser';
  air: Air;
  emit: (event: string, payload: unknown) => void;
};

type Connection = {
  channel: Channel;
  mtu: number;
  discovered: boolean;
  writing: boolean;
  /** The system's pairing, which every protected operation waits for. */
  pairing?: Promise<PairingResult>;
  monitor?: { transactionId: string; liveAt: number; end: (error: Error) => void };
};

const ADVERT_MS = 250;

const pause = (ms: number): Promise<void> => new Promise(resume => setTimeout(resume, ms));

export class FakeBlePlx {
  readonly ScanEvent = 'ScanEvent';
  readonly ReadEvent = 'ReadEvent';
  readonly StateChangeEvent = 'StateChangeEvent';
  readonly DisconnectionEvent = 'DisconnectionEvent';

  /** How long iOS stays in the state `Unknown`. */
  powerOnMs = 10;
  /** How long a new subscription misses notifications. */
  subscribeLagMs = 0;
  /** How many of the next connections fail, on Android with GATT 133. */
  transientFailures = 0;
  clientsCreated = 0;
  readonly scanStarts: number[] = [];
  readonly connections = new Map<string, Connection>();
  readonly bonds: Bonds;
  /** Android's connection priorities, as they were asked for. */
  readonly priorities: number[] = [];

  private power = 'PoweredOn';
  private starting = false;
  private scan: object | null = null;
  private readonly attempts = new Map<string, object>();
  // Each phone knows a robot under an id of its own. A browser's ids outlive a reload.
  private idPrefix: string;

  constructor(private readonly options: RadioOptions) {
    this.bonds = new Bonds(options.os);
    this.idPrefix = options.os === 'browser' ? 'browser' : randomHex(4);
  }

  /** Makes every peripheral id that the app has stored stop working. */
  changePeripheralIds(): void {
    this.idPrefix = randomHex(4);
  }

  get scanning(): boolean {
    return this.scan !== null;
  }

  setPower(on: boolean): void {
    this.power = on ? 'PoweredOn' : 'PoweredOff';
    if (!on) {
      this.connections.forEach(({ channel }) => channel.close());
    }
    this.options.emit(this.StateChangeEvent, this.power);
  }

  addListener(): void {}
  removeListeners(): void {}

  createClient(): void {
    this.clientsCreated += 1;
    this.starting = this.options.os === 'ios';
    if (this.starting) {
      setTimeout(() => {
        this.starting = false;
        this.options.emit(this.StateChangeEvent, this.power);
      }, this.powerOnMs);
    }
  }

  async destroyClient(): Promise<void> {
    this.scan = null;
    this.attempts.clear();
    this.connections.forEach(({ channel }) => channel.close());
  }

  async state(): Promise<string> {
    return this.starting ? 'Unknown' : this.power;
  }

  async startDeviceScan(uuids: string[] | null): Promise<void> {
    const { os, emit } = this.options;
    const tooOften =
      os === 'android' && this.scanStarts.filter(at => Date.now() - at < 30_000).length >= 5;
    if (tooOften || (await this.state()) !== 'PoweredOn') {
      emit(this.ScanEvent, [nativeError(tooOften ? 600 : 102).message, null]);
      return;
    }
    this.scanStarts.push(Date.now());
    this.scan = {};
    if (!uuids || uuids.includes(SERVICE_UUID)) {
      this.hearAdverts(this.scan);
    }
  }

  async stopDeviceScan(): Promise<void> {
    this.scan = null;
  }

  async isDeviceConnected(id: string): Promise<boolean> {
    return this.connections.has(id);
  }

  async connectToDevice(id: string, options?: { timeout?: number }): Promise<object> {
    const { os, air } = this.options;
    if (this.connections.has(id)) {
      throw nativeError(203);
    }
    if (this.transientFailures-- > 0) {
      throw this.failedToConnect(
        id,
        os === 'android' ? nativeError(201, { androidErrorCode: 133 }) : nativeError(200),
      );
    }
    const [prefix, encodedSerial = ''] = id.split(':');
    // Android connects to any address, and times out. iOS must know the id.
    if (prefix !== this.idPrefix && os !== 'android') {
      throw nativeError(204);
    }
    const serial = prefix === this.idPrefix ? Buffer.from(encodedSerial, 'hex').toString() : '';
    const attempt = {};
    const givesUpAt = Date.now() + (options?.timeout ?? Infinity);
    this.attempts.set(id, attempt);
    while (
      this.attempts.get(id) === attempt &&
      this.power === 'PoweredOn' &&
      Date.now() < givesUpAt
    ) {
      const channel: Channel | null = await air.open(serial, {
        packet: value => this.notified(id, value),
        closed: () => {
          if (this.connections.get(id)?.channel === channel) {
            this.disconnected(id);
          }
        },
      });
      if (!channel) {
        await pause(ADVERT_MS);
      } else if (this.attempts.get(id) !== attempt) {
        channel.close();
      } else if (os === 'ios' && this.bonds.isStale(id, channel)) {
        channel.close();
        throw this.failedToConnect(id, nativeError(200, { iosErrorCode: 14 }));
      } else {
        this.connections.set(id, { channel, mtu: DEFAULT_MTU, discovered: false, writing: false });
        return { id, mtu: DEFAULT_MTU };
      }
    }
    const timedOut = this.attempts.get(id) === attempt;
    throw timedOut ? this.failedToConnect(id, nativeError(os === 'ios' ? 3 : 2)) : nativeError(2);
  }

  async cancelDeviceConnection(id: string): Promise<object> {
    this.attempts.delete(id);
    this.connected(id).channel.close();
    this.disconnected(id);
    return { id };
  }

  async requestMTUForDevice(id: string): Promise<object> {
    return this.describe(id, this.options.os !== 'ios');
  }

  async requestConnectionPriorityForDevice(id: string, priority: number): Promise<object> {
    this.priorities.push(priority);
    return this.describe(id, false);
  }

  async discoverAllServicesAndCharacteristicsForDevice(id: string): Promise<object> {
    this.connected(id).discovered = true;
    return this.describe(id, this.options.os === 'ios');
  }

  async servicesForDevice(id: string): Promise<object[]> {
    return [{ uuid: SERVICE_UUID, deviceID: id }];
  }

  async monitorCharacteristicForDevice(
    id: string,
    _service: string,
    _uuid: string,
    transactionId: string,
  ): Promise<void> {
    // Android wraps any failure of the subscription's descriptor write, and loses its status.
    const connection = await (this.options.os === 'android'
      ? this.paired(id, nativeError(403), nativeError(403))
      : this.paired(id, nativeError(403, { attErrorCode: 15 })));
    return new Promise((_, end) => {
      connection.monitor = { transactionId, end, liveAt: Date.now() + this.subscribeLagMs };
    });
  }

  async cancelTransaction(transactionId: string): Promise<void> {
    for (const connection of this.connections.values()) {
      if (connection.monitor?.transactionId === transactionId) {
        connection.monitor.end(nativeError(2));
        connection.monitor = undefined;
      }
    }
  }

  async writeCharacteristicForDevice(
    id: string,
    _service: string,
    uuid: string,
    value: string,
  ): Promise<object> {
    const refusal =
      this.options.os === 'android' ? { androidErrorCode: 137 } : { attErrorCode: 15 };
    const connection = await this.paired(id, nativeError(401, refusal));
    if (connection.writing || Buffer.byteLength(value, 'base64') > packetSize(connection.mtu)) {
      throw nativeError(401, { reason: 'The write overlaps another or exceeds the MTU' });
    }
    connection.writing = true;
    await connection.channel.write(value).finally(() => (connection.writing = false));
    return { uuid, deviceID: id };
  }

  private async hearAdverts(scan: object): Promise<void> {
    const reported = new Set<string>();
    while (this.scan === scan) {
      const adverts = await this.options.air.listen();
      // iOS reports each robot once in a scan; Android again and again.
      const fresh = adverts.filter(
        ({ serial }) => this.options.os === 'android' || !reported.has(serial),
      );
      for (const advert of this.scan === scan ? fresh : []) {
        reported.add(advert.serial);
        this.options.emit(this.ScanEvent, [null, this.scanResult(advert)]);
      }
      await pause(ADVERT_MS);
    }
  }

  private scanResult({ serial, name, rssi }: Advert): object {
    const id = `${this.idPrefix}:${Buffer.from(serial).toString('hex')}`;
    const ios = this.options.os === 'ios';
    return { id, rssi, name: ios ? 'A cached name' : name, localName: ios ? name : null };
  }

  private describe(id: string, raiseMtu: boolean): object {
    const connection = this.connected(id);
    if (raiseMtu) {
      connection.channel.raiseMtu();
      connection.mtu = connection.channel.mtu;
    }
    return { id, mtu: connection.mtu };
  }

  private connected(id: string): Connection {
    const connection = this.connections.get(id);
    if (!connection) {
      throw nativeError(205);
    }
    return connection;
  }

  /** The first touch of a protected characteristic starts the system's pairing. */
  private async paired(id: string, refusal: Error, drop = nativeError(201)): Promise<Connection> {
    const connection = this.connected(id);
    if (!connection.discovered) {
      throw nativeError(303);
    }
    const isOpen = (): boolean => this.connections.get(id) === connection;
    connection.pairing ??= this.bonds.pair(id, connection.channel, isOpen);
    const result = await connection.pairing;
    if (result === 'refused') {
      throw refusal;
    }
    if (result === 'dropped' && isOpen()) {
      // The operation's error can come before the disconnect event.
      connection.channel.close();
    }
    if (result === 'dropped' || !isOpen()) {
      throw drop;
    }
    return connection;
  }

  private notified(id: string, value: string): void {
    const monitor = this.connections.get(id)?.monitor;
    if (monitor && Date.now() >= monitor.liveAt) {
      this.options.emit(this.ReadEvent, [null, { deviceID: id, value }, monitor.transactionId]);
    }
  }

  private failedToConnect(id: string, error: Error): Error {
    // Android's disconnect events never carry an error.
    const told = this.options.os === 'android' ? null : error.message;
    this.options.emit(this.DisconnectionEvent, [told, { id }]);
    return error;
  }

  private disconnected(id: string): void {
    this.connections.get(id)?.monitor?.end(nativeError(201));
    this.connections.delete(id);
    this.options.emit(this.DisconnectionEvent, [null, { id }]);
  }
}
