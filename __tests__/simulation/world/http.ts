/** An HTTP call, which fails with the same problems as the app's real client. */
import { REQUEST_MS } from '../../../protocol/limits';
import { Refusal } from '../../../server/Refusal';
import { knownCode, Problem, type ProblemCode } from '../../../src/utils/problem';
import type { Path } from './Path';
import type { Process } from './Process';

export type Call<T> = {
  path: Path;
  caller: Process;
  server: () => Process;
  /** Runs on the backend, once for each copy of the request that gets there. */
  handle: () => Promise<T>;
  /** These run on the phone, just before the app learns the same. */
  onReply: (reply: T) => void;
  onProblem: (code: ProblemCode) => void;
};

export function request<T>(call: Call<T>): Promise<T> {
  const { path, caller } = call;
  return new Promise((resolve, reject) => {
    let open = true;
    const end = (tell: () => void): void =>
      caller.run(() => {
        if (open) {
          open = false;
          cancelTimeout();
          tell();
        }
      });
    const fail = (code: ProblemCode): void =>
      end(() => {
        call.onProblem(code);
        reject(new Problem(code));
      });
    const succeed = (json: string): void =>
      end(() => {
        const reply = JSON.parse(json);
        call.onReply(reply);
        resolve(reply);
      });
    const cancelTimeout = caller.after(REQUEST_MS, () => fail('timeout'));

    if (!path.up) {
      caller.after(1, () => fail('no_network'));
      return;
    }
    path.carry(() => {
      const server = call.server();
      const answer = (arrive: () => void): void => server.run(() => path.carry(arrive));
      if (!server.alive) {
        return path.carry(() => fail('no_network'));
      }
      call.handle().then(
        reply => {
          const json = JSON.stringify(reply ?? null);
          answer(() => succeed(json));
        },
        error => {
          if (!(error instanceof Refusal)) {
            throw error;
          }
          answer(() => fail(knownCode(error.code, 'server_error')));
        },
      );
    });
  });
}
