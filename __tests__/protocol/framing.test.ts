import fc from 'fast-check';
import { packetSize, Reassembler, toPackets } from '../../protocol/framing';
import { MAX_MESSAGE_BYTES } from '../../protocol/limits';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const mtu = fc.oneof(fc.constant(23), fc.integer({ min: 23, max: 517 }));
const message = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
const bytes = fc.uint8Array({ maxLength: 512 });
// Noise seldom begins with the start byte by chance.
const noise = fc
  .oneof(
    bytes,
    bytes.map(rest => [0xff, ...rest]),
    bytes.map(rest => [0xff, 0, ...rest]),
  )
  .map(packet => Buffer.from(packet));

const read = (packets, reassembler = new Reassembler()) =>
  packets.map(packet => reassembler.push(packet)).filter(json => json !== null);

test('any text arrives intact at any MTU, in packets that fit', () =>
  fc.assert(
    fc.property(fc.array(message), mtu, (messages, size) => {
      const packets = messages.flatMap(json => toPackets(json, size));
      expect(packets.filter(({ length }) => length > Math.min(size - 3, 512))).toEqual([]);
      expect(read(packets)).toEqual(messages);
    }),
  ));

test('noise never throws or holds more than one message, and the next message is read', () =>
  fc.assert(
    fc.property(fc.array(noise), message, mtu, (packets, json, size) => {
      const reassembler = new Reassembler();
      for (const packet of packets) {
        reassembler.push(packet);
        expect(reassembler.body?.length ?? 0).toBeLessThanOrEqual(MAX_MESSAGE_BYTES);
      }
      expect(read(toPackets(json, size), reassembler)).toEqual([json]);
    }),
  ));

test('a lost packet costs its own message only', () =>
  fc.assert(
    fc.property(message, message, fc.nat(), (damaged, next, lost) => {
      const packets = toPackets(damaged, 23);
      packets.splice(lost % packets.length, 1);
      expect(read([...packets, ...toPackets(next, 23)])).toEqual([next]);
    }),
  ));

test('8192 bytes is the most in either direction', () => {
  const longest = 'é'.repeat(MAX_MESSAGE_BYTES / 2);
  expect(read(toPackets(longest, 517))).toEqual([longest]);
  expect(() => toPackets(`${longest}x`, 517)).toThrow(RangeError);
  expect(read([Buffer.from([0xff, 0x20, 0x01]), Buffer.alloc(8193)])).toEqual([]);
  expect([23, 185, 517].map(packetSize)).toEqual([20, 182, 512]);
});
