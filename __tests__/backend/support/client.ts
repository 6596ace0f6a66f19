/** A phone's view of the backend: its routes and its sockets. */
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket } from 'ws';
import { claimProof, randomHex } from '../../../protocol/keys';
import { checkReply } from './openApi';

/** Polls in real time, whatever Jest does to the clock. */
export async function until(check) {
  for (let tries = 0; tries < 15_000; tries++) {
    const found = await check();
    if (found) {
      return found;
    }
    await sleep(2);
  }
  throw new Error(`Never became true: ${check}`);
}

/** A string body is sent as it is. */
export function caller(url, token?) {
  return async (method, path, body?, headers = {}) => {
    const response = await fetch(url + path, {
      method,
      body: typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    const reply = {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
    checkReply(method, path, reply);
    return reply;
  };
}

/** Such as `409 already_bound`, or `200`. */
export const outcome = ({ status, body }) => `${status} ${body?.code ?? ''}`.trim();

/** How many replies had each outcome. */
export const tally = replies =>
  replies.map(outcome).reduce((sum, key) => ({ ...sum, [key]: (sum[key] ?? 0) + 1 }), {});

export async function signIn(url, issuer, sub) {
  const { body } = await caller(url)('POST', '/session', await issuer.signInBody({ sub }));
  return { ...body, call: caller(url, body.token) };
}

/** The body of `POST /devices`, with the proof worked out as the robot would. */
export async function bindBody(account, credentials, again?) {
  const { serial } = credentials;
  const { body } = await account.call('POST', '/pairings', { serial, nonce: randomHex(16), again });
  return { serial, name: 'Robot', proof: claimProof(credentials, body.ticket) };
}

export async function openSocket(url, options?) {
  const socket = new WebSocket(url.replace('http', 'ws'), options);
  const inbox = [];
  socket.on('message', data => inbox.push(JSON.parse(data.toString())));
  socket.on('error', () => socket.terminate());
  const closed = new Promise(resolve => socket.on('close', resolve));
  const closeReason = new Promise(resolve =>
    socket.on('close', (_, reason) => resolve(`${reason}`)),
  );
  await once(socket, 'open');
  return {
    socket,
    inbox,
    closed,
    closeReason,
    send: message => socket.send(JSON.stringify(message)),
    /** Takes the first message of this type that passes the check, waiting for one if need be. */
    async take(type, check = _message => true) {
      const found = await until(() => inbox.find(item => item.type === type && check(item)));
      inbox.splice(inbox.indexOf(found), 1);
      return found;
    },
  };
}

export async function watch(url, { token }, revision?) {
  const live = await openSocket(`${url}/live`);
  live.send({ type: 'auth', token, revision });
  const { robots, account } = await live.take('ready');
  /** Gives what has arrived and not been taken, once all that was on its way is in. */
  const untaken = async () => {
    live.send({ type: 'ping' });
    await live.take('pong');
    return live.inbox.splice(0);
  };
  return { ...live, robots, account, untaken };
}

export const numbered = (number, id = `write-${number}`) => ({
  'request-id': id,
  'request-number': `${number}`,
});
