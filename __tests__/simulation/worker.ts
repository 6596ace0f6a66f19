/** Runs its share of the seeds in a thread, and posts one result. */
import { parentPort, workerData } from 'node:worker_threads';
import { emptyTally, type Tally } from './checks/cases';
import { runSchedule } from './schedule';
import type { PromiseName, Violation } from './world/World';

export type Share = { firstSeed: number; schedules: number; traced: boolean; stopAt?: PromiseName };
export type Result = { tally: Tally; violations: Violation[]; trace: string[] };

async function work({ firstSeed, schedules, traced, stopAt }: Share): Promise<Result> {
  const result: Result = { tally: emptyTally(), violations: [], trace: [] };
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

work(workerData).then(result => parentPort?.postMessage(result));
