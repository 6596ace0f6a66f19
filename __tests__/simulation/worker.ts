/** Runs its share of the seeds in a thread, and posts one result. */
import { parentPort, workerData } from 'node:worker_threads';
import { emptyTally, type Tally } from './checks/cases';
import { runSchedule } from './schedule';
import type { Violation } from './world/World';

export type Share = { firstSeed: number; schedules: number; traced: boolean };
export type Result = { tally: Tally; violations: Violation[]; trace: string[] };

async function work({ firstSeed, schedules, traced }: Share): Promise<Result> {
  const result: Result = { tally: emptyTally(), violations: [], trace: [] };
  for (let seed = firstSeed; seed < firstSeed + schedules; seed += 1) {
    const violation = await runSchedule(
      seed,
      result.tally,
      traced ? result.trace : undefined,
    ).catch(cause => Promise.reject(new Error(`Seed ${seed} threw`, { cause })));
    if (violation) {
      result.violations.push(violation);
    }
    // A schedule never leaves the microtask queue, which hides rejections that nobody handled.
    await new Promise(setImmediate);
  }
  return result;
}

work(workerData).then(result => parentPort?.postMessage(result));
