/** An owned stand-in robot on fake timers, with the test as both its phone and its backend. */
import { createHash, randomBytes } from 'node:crypto';
import { systemClock } from '../../../protocol/clock';
import { Reassembler, toPackets } from '../../../protocol/framing';
import { ownerKey, phoneAnswer, randomHex } from '../../../protocol/keys';
import { newMemory } from '../../../standin/robot/memory';
import { StandInRobot } from '../../../standin/robot/StandInRobot';

const IDENTITY = { serial: 'SC-7K2M-9QXD-4F8A', secret: '1'.repeat(64) };
const IMAGE = randomBytes(1000);

export const INSTALL = {
  type: 'install',
  jobId: 'job-1',
  version: '1.1.0',
  size: IMAGE.length,
  sha256: createHash('sha256').update(IMAGE).digest('hex'),
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** `ask` gives the reply, or undefined if there is none. */
function linkOver(write, inbox) {
  const ask = message => {
    const sent = { id: randomHex(8), ...message };
    write(JSON.stringify(sent));
    return inbox.findLast(reply => reply.id === sent.id);
  };
  return { inbox, ask, last: type => inbox.findLast(message => message.type === type) };
}

export function ownedRobot(controls = {}) {
  let socket;
  const download = jest.fn(async (_jobId, _token, offset) => IMAGE.subarray(offset));
  const robot = new StandInRobot(
    {
      ...newMemory(IDENTITY, controls),
      ownership: { binding: 1, phase: 'owned', ticketId: null },
      knownNetworks: [{ ssid: 'Garage', password: 'open-sesame' }],
    },
    {
      clock: systemClock,
      save: () => undefined,
      download,
      dial: events => {
        const inbox = [];
        socket = { events, inbox };
        return { send: json => inbox.push(JSON.parse(json)), close: () => undefined };
      },
    },
  );

  function ble() {
    const inbox = [];
    const packets = [];
    const reassembler = new Reassembler();
    const session = robot.acceptBluetooth({
      mtu: () => 23,
      dropped: () => undefined,
      notify: packet => {
        packets.push(packet);
        const json = reassembler.push(packet);
        if (json) {
          inbox.push(JSON.parse(json));
        }
      },
    });
    const link = linkOver(json => toPackets(json, 23).forEach(one => session.write(one)), inbox);
    const { challenge } = link.ask({ type: 'hello', protocol: 1 });
    const answer = phoneAnswer(ownerKey(IDENTITY, 1), challenge);
    const greeting = link.ask({ type: 'unlock', answer, challenge, paged: true });
    return { ...link, greeting, packets };
  }

  function wifi() {
    const link = linkOver(socket.events.receive, socket.inbox);
    link.ask({ type: 'challenge', challenge: randomHex(16), paged: true });
    link.ask({ type: 'ownership', binding: 1, bound: true });
    return { ...link, greeting: link.last('robot_hello') };
  }

  const timed = command => ({
    boot: robot.stamp.boot,
    deadline: robot.stamp.uptime + 4500,
    ...command,
  });
  return {
    robot,
    download,
    connect: { ble, wifi },
    set: patch => timed({ type: 'set', patch }),
    act: action => timed({ type: 'act', action }),
  };
}
