/** The phone's HTTP transport: requests and replies are lost, repeated, late or turned away. */
import { REQUEST_MS } from '../../../protocol/limits';
import type { Transport } from '../../../src/api/client';
import type { Write } from '../checks/Write';
import type { Backend } from './Backend';
import type { Phone } from './Phone';
import type { Process } from './Process';
import type { Reply, Request } from './Router';
import type { World } from './World';

/** Lets the checks follow one request. */
export type Witness = {
  /** The owner's change that it carries. */
  write?: Write;
  /** Called just before the app learns the same. */
  ended: (reply: Reply) => void;
};

type Ends = {
  phone: Phone;
  caller: Process;
  backend: Backend;
  witness: (request: Request) => Witness;
};

const NO_REPLY = { status: 0 };
const BAD_GATEWAY = { status: 502 };
/** What proxies say of a request that they may have passed on. The last two are Cloudflare's. */
const PROXY_FAILURES = [502, 502, 504, 520, 524];
const RATE_LIMITED = { status: 429, data: { code: 'rate_limited' } };
const MAX_HELD_MS = 2 * REQUEST_MS;

export function httpTransport(world: World, { phone, caller, backend, witness }: Ends): Transport {
  const { random } = world;
  const { internet } = phone;
  return ({ signal, ...request }) =>
    new Promise((resolve, reject) => {
      const { write, ended } = witness(request);
      const isRead = request.method === 'GET';
      const name = write?.name ?? `${request.method} ${request.path}`;
      let open = true;
      world.trace(phone.name, () => `→ ${name}`);

      const end = (reply: Reply): void => {
        if (!open) {
          return;
        }
        open = false;
        world.trace(phone.name, () => `← ${name} ${reply.data?.code ?? reply.status}`);
        ended(reply);
        if (reply === NO_REPLY) {
          reject(reply);
        } else {
          resolve(reply);
        }
      };
      const answer = (reply: Reply): void => internet.carry(() => caller.run(() => end(reply)));
      // The rate limit treats every copy of a request alike.
      const limited = !isRead && (phone.isRateLimited || random.chance(internet.weather.loss / 3));

      const arrive = (): void => {
        if (!backend.process.alive) {
          // Refused outright, or by a proxy.
          answer(random.pick([NO_REPLY, BAD_GATEWAY]));
        } else if (limited) {
          answer(RATE_LIMITED);
        } else {
          world.trace('backend', () => `takes ${phone.name}'s ${name}`);
          backend.handle(phone.name, request, write).then(answer);
        }
      };
      // A proxy's queue holds it, perhaps past the app's time-out, or past the proxy's own.
      const hold = (): void => {
        world.after(random.between(0, MAX_HELD_MS), arrive);
        if (random.chance(0.3)) {
          answer({ status: random.pick(PROXY_FAILURES) });
        }
      };

      signal.addEventListener('abort', () => end(NO_REPLY));
      if (!phone.hasNetwork) {
        caller.after(1, () => end(NO_REPLY));
      } else {
        internet.carry(!isRead && random.chance(internet.weather.slow / 4) ? hold : arrive);
      }
    });
}
