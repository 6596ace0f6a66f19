/** `npm run simulate`: many schedules in parallel, or one with its trace. */
import { Command, InvalidArgumentError } from 'commander';
import { availableParallelism } from 'node:os';
import { CASES, totalOf } from './checks/cases';
import { startThread } from './thread';
import type { Batch, Result } from './worker';
import type { Violation } from './world/World';

type Flags = { schedules: number; from: number; threads: number; seed?: number };

const LISTED_VIOLATIONS = 20;
/** A shorter run can miss a rare case by chance. */
const ENOUGH_FOR_EVERY_CASE = 1000;

function positive(text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) {
    throw new InvalidArgumentError('Expected a whole number from 1 to 999999999.');
  }
  return Number(text);
}

const describe = ({ seed, at, promise, what }: Violation): string =>
  `Seed ${seed} breaks promise ${promise} at ${at / 1000} s: ${what}`;

async function simulate(batch: Batch): Promise<Result> {
  const { run, stop } = await startThread();
  return run(batch).finally(stop);
}

async function replay(seed: number): Promise<boolean> {
  const { trace, violations } = await simulate({ schedules: 1, firstSeed: seed, traced: true });
  console.log(trace.join('\n'));
  console.log(violations.map(describe)[0] ?? `Seed ${seed} keeps every promise.`);
  return violations.length === 0;
}

async function sweep({ schedules, from, threads }: Flags): Promise<boolean> {
  console.log(`Running seeds ${from} to ${from + schedules - 1} on ${threads} threads`);
  const began = performance.now();
  const size = Math.ceil(schedules / threads);
  const results = await Promise.all(
    Array.from({ length: Math.ceil(schedules / size) }, (_, index) =>
      simulate({
        firstSeed: from + index * size,
        schedules: Math.min(size, schedules - index * size),
      }),
    ),
  );
  const tally = totalOf(results);
  const violations = results.flatMap(result => result.violations);
  const seconds = Math.round((performance.now() - began) / 1000);
  const missed = CASES.filter(name => schedules >= ENOUGH_FOR_EVERY_CASE && tally[name] === 0);
  CASES.forEach(name => console.log(`${String(tally[name]).padStart(10)}  ${name}`));
  missed.forEach(name => console.log(`No schedule met the case "${name}"`));
  violations.slice(0, LISTED_VIOLATIONS).forEach(violation => console.log(describe(violation)));
  console.log(`${schedules} schedules in ${seconds} s, ${violations.length} with a violation.`);
  if (violations[0]) {
    console.log(`Replay one with: npm run simulate -- --seed ${violations[0].seed}`);
  }
  return violations.length === 0 && missed.length === 0;
}

new Command('npm run simulate --')
  .description('Checks the promises of docs/settings.md against seeded schedules of faults.')
  .option('--schedules <count>', 'how many schedules to run', positive, 2000)
  .option('--from <seed>', 'the first seed', positive, 1)
  .option('--threads <count>', 'how many to run at a time', positive, availableParallelism())
  .option('--seed <seed>', 'replay this one schedule with a trace', positive)
  .action(async (flags: Flags) => {
    const kept = await (flags.seed ? replay(flags.seed) : sweep(flags));
    process.exitCode = kept ? 0 : 1;
  })
  .parseAsync();
