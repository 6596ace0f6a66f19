/** Makes one call to the backend, and turns every way it can fail into a `Problem`. */
import axios, { type Method } from 'axios';
import * as v from 'valibot';
import { systemClock } from '../../protocol/clock';
import { REQUEST_MS } from '../../protocol/limits';
import { knownCode, Problem } from '../utils/problem';
import { recordTraffic } from '../utils/traffic';
import { stopIfAborted } from '../utils/waiting';

export type Client = <S extends v.GenericSchema>(
  method: Method,
  path: string,
  reply: S,
  body?: object,
) => Promise<v.InferOutput<S>>;

export type SignedIn = {
  token: string;
  /** Aborted when the sign-in ends, after which no reply is passed on. */
  signal: AbortSignal;
  onProblem: (problem: Problem) => void;
};

export function createClient(baseURL: string, signedIn?: SignedIn): Client {
  const http = axios.create({
    baseURL,
    headers: signedIn && { Authorization: `Bearer ${signedIn.token}` },
    validateStatus: null,
  });

  const fail = (problem: Problem): never => {
    signedIn?.onProblem(problem);
    throw problem;
  };

  return async (method, url, reply, data) => {
    // axios's own timeout looks like a network failure on Android.
    const limit = new AbortController();
    const cancelLimit = systemClock.after(REQUEST_MS, () => limit.abort());
    // With no body axios would still name a form as its type, which the backend refuses.
    const headers = { 'Content-Type': data ? 'application/json' : false };
    recordTraffic(`→ ${method} ${url}`, data);
    const response = await http
      .request({ method, url, data, headers, signal: limit.signal })
      .catch(() => null);
    cancelLimit();
    recordTraffic(`← ${response?.status ?? '✕'} ${url}`, response?.data);
    if (signedIn) {
      stopIfAborted(signedIn.signal);
    }

    if (!response) {
      return fail(new Problem(limit.signal.aborted ? 'timeout' : 'no_network'));
    }
    const parsed = response.status < 300 ? v.safeParse(reply, response.data) : undefined;
    if (parsed?.success) {
      return parsed.output;
    }
    const otherwise = response.status === 401 ? 'unauthorized' : 'server_error';
    return fail(new Problem(knownCode(response.data?.code, otherwise)));
  };
}
