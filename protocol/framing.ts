/** Cuts JSON messages into Bluetooth packets and puts them together again. */
import { Buffer } from 'buffer';
import { MAX_MESSAGE_BYTES } from './limits';

// UTF-8 never holds this byte, so a packet that begins with it always begins a message.
const START = 0xff;
const HEADER_BYTES = 3;

export const packetSize = (mtu: number): number => Math.min(mtu - 3, 512);

export function toPackets(json: string, mtu: number): Buffer[] {
  const body = Buffer.from(json, 'utf8');
  if (body.length > MAX_MESSAGE_BYTES) {
    throw new RangeError(`A message may have at most ${MAX_MESSAGE_BYTES} bytes`);
  }
  const frame = Buffer.concat([Buffer.from([START, 0, 0]), body]);
  frame.writeUInt16BE(body.length, 1);
  const size = packetSize(mtu);
  return Array.from({ length: Math.ceil(frame.length / size) }, (_, index) =>
    Buffer.from(frame.subarray(index * size, (index + 1) * size)),
  );
}

/** A damaged message is dropped, and the next one is read as usual. */
export class Reassembler {
  private body: Buffer | null = null;
  private filled = 0;

  /** Returns the message that this packet completes, if any. */
  push(packet: Buffer): string | null {
    let start = 0;
    if (packet[0] === START) {
      const length = packet.length >= HEADER_BYTES ? packet.readUInt16BE(1) : Infinity;
      this.body = length <= MAX_MESSAGE_BYTES ? Buffer.alloc(length) : null;
      this.filled = 0;
      start = HEADER_BYTES;
    }
    const { body } = this;
    if (!body) {
      return null;
    }
    packet.copy(body, this.filled, start);
    this.filled += packet.length - start;
    if (this.filled < body.length) {
      return null;
    }
    this.body = null;
    return this.filled === body.length ? body.toString('utf8') : null;
  }
}
