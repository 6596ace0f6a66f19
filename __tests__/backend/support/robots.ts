/** Talking to a stand-in robot as a phone does, and to the backend as a robot does. */
import { Reassembler, toPackets } from '../../../protocol/framing';
import { phoneAnswer, randomHex, socketAnswer } from '../../../protocol/keys';
import { CAPABILITIES, DEFAULT_SETTINGS } from '../../../standin/robot/firmwareData';
import { bindBody, openSocket, until } from './client';

export const GARAGE = { ssid: 'Garage', password: 'open-sesame' };

export function overBluetooth(robot) {
  const inbox = [];
  const reassembler = new Reassembler();
  const session = robot.acceptBluetooth({
    mtu: () => 23,
    notify: packet => {
      const json = reassembler.push(packet);
      return json && inbox.push(JSON.parse(json));
    },
    dropped: () => undefined,
  });
  const write = json => toPackets(json, 23).forEach(packet => session.write(packet));
  const ask = message => {
    const sent = { id: randomHex(8), ...message };
    inbox.length = 0;
    write(JSON.stringify(sent));
    return until(() => inbox.find(reply => reply.id === sent.id));
  };
  const hello = () => ask({ type: 'hello', protocol: 1 });
  const unlock = async key => {
    const answer = phoneAnswer(key, (await hello()).challenge);
    return ask({ type: 'unlock', answer, challenge: randomHex(16) });
  };
  return { session, inbox, write, ask, hello, unlock };
}

/** Setup up to the robot's proof. */
export async function claim(account, robot, again?) {
  const link = overBluetooth(robot);
  const { serial, nonce } = await link.hello();
  const { ticket, proofHash } = (await account.call('POST', '/pairings', { serial, nonce, again }))
    .body;
  const { proof } = await link.ask({ type: 'claim', ticket });
  return {
    link,
    ticket,
    proofHash,
    proof,
    join: (credentials = GARAGE) => link.ask({ type: 'wifi_join', ...credentials }),
    bind: (as = account, more = {}) =>
      as.call('POST', '/devices', { serial, name: 'Robot', proof, ...more }),
  };
}

/** The whole of setup. */
export async function pair(account, robot) {
  const setup = await claim(account, robot);
  await setup.join();
  const device = (await setup.bind()).body;
  await until(() => robot.memory.ownership.phase === 'owned');
  const path = `/devices/${device.id}`;
  const { key } = (await account.call('GET', `${path}/key`)).body;
  return { ...setup, robot, device, path, key };
}

export function timed(robot, command) {
  const { boot, uptime } = robot.stamp;
  return { id: randomHex(8), boot, deadline: uptime + 4500, ...command };
}

export const setting = (robot, patch) => timed(robot, { type: 'set', patch });

export const FIRST_REPORT = {
  type: 'report',
  boot: 1,
  uptime: 0,
  status: {
    batteryPct: 80,
    charging: 'solar',
    micMuted: false,
    volume: DEFAULT_SETTINGS.volume,
    playback: { state: 'stopped' },
    firmwareVersion: '1.0.0',
  },
  snapshot: { binding: 1, revision: 0, ...DEFAULT_SETTINGS },
};

export const helloOf = (credentials, challenge) => ({
  type: 'robot_hello',
  protocol: 1,
  serial: credentials.serial,
  answer: socketAnswer(credentials, challenge),
  ownership: { binding: 1, phase: 'owned', ticketId: null },
  capabilities: CAPABILITIES,
  report: FIRST_REPORT,
});

/** A robot's socket in the test's own hands, for what the stand-in would never send. */
export async function asRobot(url, credentials, change = {}) {
  const uplink = await openSocket(`${url}/robot`);
  const hello = { ...helloOf(credentials, (await uplink.take('challenge')).challenge), ...change };
  uplink.send(hello);
  return { ...uplink, hello };
}

/** Binds a registered robot, and connects in its place. */
export async function bindPuppet(url, account, credentials, greeting = {}) {
  const { body } = await account.call('POST', '/devices', await bindBody(account, credentials));
  const uplink = await asRobot(url, credentials, greeting);
  await uplink.take('ownership');
  return { ...account, credentials, uplink, device: body, path: `/devices/${body.id}` };
}

export const ackOf = id => ({
  ...FIRST_REPORT,
  type: 'ack',
  id,
  result: 'applied',
  status: undefined,
});

export const reportWith = (status, rest = {}) => ({
  ...FIRST_REPORT,
  status: { ...FIRST_REPORT.status, ...status },
  ...rest,
});

/** Sends a command, answers it in the robot's place, and gives the phone's reply. */
export async function roundTrip({ call, path, uplink }) {
  const id = randomHex(8);
  const reply = call('POST', `${path}/commands`, { type: 'query', id });
  const answer = data => {
    if (data.includes(id)) {
      uplink.send(ackOf(id));
    }
  };
  uplink.socket.on('message', answer);
  return reply.finally(() => uplink.socket.off('message', answer));
}
