/** Makes one call to the backend, and turns every way it can fail into a `Problem`. */
import * as v from 'valibot';
import type { Clock } from '../../protocol/clock';
import { RefusalBody } from '../../protocol/http';
import { REQUEST_MS } from '../../protocol/limits';
import type { NetworkType } from '../platform/connectivity';
import type { Observable } from '../utils/Observable';
import { ignore, knownCode, Problem, type ProblemCode } from '../utils/problem';
import { recordTraffic } from '../utils/traffic';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type HttpRequest = {
  method: Method;
  path: string;
  body?: object;
  headers?: Record<string, string>;
  signal: AbortSignal;
};
export type HttpResponse = { status: number; data?: { code?: unknown } };

/** Rejects if no reply comes, or once the signal is aborted. */
export type Transport = (request: HttpRequest) => Promise<HttpResponse>;

export type Client = <S extends v.GenericSchema>(
  method: Method,
  path: string,
  reply: S,
  body?: object,
  options?: { headers?: HttpRequest['headers']; limitMs?: number },
) => Promise<v.InferOutput<S>>;

export type ClientPorts = { transport: Transport; clock: Clock; network: Observable<NetworkType> };

/** An answer that the backend would also give to any other copy of the same numbered request. */
export class Refusal extends Problem {
  constructor(
    code: ProblemCode,
    readonly body: Partial<RefusalBody>,
  ) {
    super(code);
  }
}

const BY_STATUS: Record<number, ProblemCode> = {
  401: 'unauthorized',
  429: 'rate_limited',
  502: 'unreachable',
  503: 'unreachable',
  504: 'unreachable',
};

function problemOf({ status, data }: HttpResponse): Problem {
  if (data?.code === 'robot_timeout') {
    return new Problem('no_answer', true);
  }
  const code = knownCode(data?.code, BY_STATUS[status] ?? 'server_error');
  if ((status >= 400 && status < 500 && code !== 'rate_limited') || data?.code === 'internal') {
    return new Refusal(code, v.is(RefusalBody, data) ? data : {});
  }
  // A proxy may have passed the request on, and a success that cannot be read may be a real one.
  const isFromProxy = status >= 500 && !v.is(RefusalBody, data);
  return new Problem(code, code === 'unreachable' || isFromProxy || status < 300);
}

export function createClient({ transport, clock, network }: ClientPorts): Client {
  return async (method, path, reply, body, { headers, limitMs = REQUEST_MS } = {}) => {
    const hadNetwork = network.value !== 'none';
    // axios's own timeout looks like a network failure on Android.
    const limit = new AbortController();
    const cancelLimit = clock.after(limitMs, () => limit.abort());
    recordTraffic(`→ ${method} ${path}`, body);
    const response = await transport({ method, path, body, headers, signal: limit.signal }).catch(
      ignore,
    );
    cancelLimit();
    recordTraffic(`← ${response?.status ?? '✕'} ${path}`, response?.data);

    if (!response && network.value === 'none') {
      throw new Problem('no_network', hadNetwork || limit.signal.aborted);
    }
    if (!response) {
      throw new Problem(limit.signal.aborted ? 'timeout' : 'unreachable', true);
    }
    const parsed = response.status < 300 ? v.safeParse(reply, response.data) : undefined;
    if (!parsed?.success) {
      throw problemOf(response);
    }
    return parsed.output;
  };
}
