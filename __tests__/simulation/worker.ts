/** Runs each batch of seeds that it is sent, and posts its result. */
import { parentPort } from 'node:worker_threads';
import { emptyTally, type Tally } from './checks/cases';
import { runSchedule } from './schedule';
import type { PromiseName, Violation } from './world/World';

export type Batch = {
  firstSeed: number;
  schedules: number;
  traced?: boolean;
  /** The index of the mutation to switch on. */
  mutation?: number;
  /** Ends the batch at the first violation of this promise. */
  stopAt?: PromiseName;
};

export type Result = { tally: Tally; violations: Violation[]; trace: string[] };

async function work({ firstSeed, schedules, traced, mutation, stopAt }: Batch): Promise<Result> {
  const result: Result = { tally: emptyTally(), violations: [], trace: [] };
  Object.assign(globalThis, { mutation });
  // Stack traces of expected failures are slow, so only a replay has them.
  Error.stackTraceLimit = traced ? 20 : 0;
  for (let seed = firstSeed; seed < firstSeed + schedules; seed += 1) {
    // Each schedule starts from the same kind of turn, and the last one's unhandled rejections show.
    await new Promise(setImmediate);
    const violation = await runSchedule(
      seed,
      result.tally,
      traced ? result.trace : undefined,
    ).catch(cause => Promise.reject(new Error(`Seed ${seed} threw`, { cause })));
    if (violation) {
      result.violations.push(violation);
    }
    if (stopAt && violation?.promise === stopAt) {
      break;
    }
  }
  await new Promise(setImmediate);
  return result;
}

parentPort?.on('message', async batch => parentPort?.postMessage(await work(batch)));
