/** The phone's HTTP transport: requests and replies are lost, repeated, late or turned away. */
import { REQUEST_MS } from '../../../protocol/limits';
import { Refusal } from '../../../server/Refusal';
import type { Transport } from '../../../src/api/client';
import type { Backend } from './Backend';
import type { Phone } from './Phone';
import type { Process } from './Process';
import type { World } from './World';

/** A status of 0 means that no reply came. */
export type Reply = { status: number; data?: any };

/** Lets the checks follow one request. */
export type Witness = {
  /** The backend has carried out a copy of it. */
  landed?: () => void;
  /** Called just before the app learns the same. */
  ended: (reply: Reply) => void;
};

type Ends = {
  phone: Phone;
  caller: Process;
  backend: Backend;
  witness: (route: string, body: any) => Witness;
};

const NO_REPLY = { status: 0 };
const MAX_HELD_MS = 2 * REQUEST_MS;

const refusal = ({ statusCode, code }: Refusal): Reply => ({ status: statusCode, data: { code } });

export function httpTransport(world: World, { phone, caller, backend, witness }: Ends): Transport {
  const { random } = world;
  const { internet } = phone;
  return ({ method, path, body, signal }) =>
    new Promise((resolve, reject) => {
      const route = `${method} ${path}`;
      const { landed, ended } = witness(route, body);
      let open = true;
      world.trace(phone.name, () => `→ ${route} ${method === 'PATCH' ? JSON.stringify(body) : ''}`);

      const end = (reply: Reply): void => {
        if (!open) {
          return;
        }
        open = false;
        world.trace(phone.name, () => `← ${route} ${reply.data?.code ?? reply.status}`);
        ended(reply);
        if (reply === NO_REPLY) {
          reject(reply);
        } else {
          resolve(reply);
        }
      };
      const answer = (reply: Reply): void => internet.carry(() => caller.run(() => end(reply)));
      // The rate limit treats every copy of a request alike.
      const limited =
        method !== 'GET' && (phone.isRateLimited || random.chance(internet.weather.loss / 3));

      const arrive = (): void => {
        const server = backend.process;
        if (!server.alive) {
          // Refused outright, or by a proxy.
          answer(random.pick([NO_REPLY, { status: 502 }]));
        } else if (limited) {
          answer(refusal(new Refusal('rate_limited')));
        } else {
          world.trace('backend', () => `takes ${phone.name}'s ${route}`);
          backend.handle(route, body).then(
            data => {
              landed?.();
              answer({ status: 200, data });
            },
            error => {
              if (!(error instanceof Refusal)) {
                throw error;
              }
              answer(refusal(error));
            },
          );
        }
      };

      signal.addEventListener('abort', () => end(NO_REPLY));
      if (!phone.hasNetwork) {
        caller.after(1, () => end(NO_REPLY));
      } else if (method !== 'GET' && random.chance(internet.weather.slow / 4)) {
        // A proxy's queue holds it, perhaps past the app's time-out.
        internet.carry(() => world.after(random.between(0, MAX_HELD_MS), arrive));
      } else {
        internet.carry(arrive);
      }
    });
}
