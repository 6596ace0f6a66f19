/**
 * Bundles the simulation with the product's source and runs it in threads. The bundle is faster
 * than Babel's or tsx's output, and lets a test break the product without a hook in it.
 */
import { build, type Plugin } from 'esbuild';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { CASES, emptyTally } from './checks/cases';
import type { Result, Share } from './worker';
import type { PromiseName } from './world/World';

/** `file` is relative to the repository, and must hold `find` exactly once. */
export type Mutation = { file: string; find: string; replace: string };

export type Options = {
  schedules: number;
  firstSeed?: number;
  threads?: number;
  traced?: boolean;
  mutation?: Mutation;
  /** Ends each thread at the first violation of this promise. */
  stopAt?: PromiseName;
};

const ROOT = join(__dirname, '..', '..');

function mutate({ file, find, replace }: Mutation): Plugin {
  const path = join(ROOT, file);
  const parts = readFileSync(path, 'utf8').split(find);
  if (parts.length !== 2) {
    throw new Error(`${file} must hold "${find}" once, but holds it ${parts.length - 1} times`);
  }
  return {
    name: 'mutation',
    setup: ({ onLoad }) =>
      onLoad({ filter: /\.ts$/ }, loading =>
        loading.path === path ? { contents: parts.join(replace), loader: 'ts' } : undefined,
      ),
  };
}

async function bundle(mutation?: Mutation): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, 'worker.ts')],
    bundle: true,
    write: false,
    platform: 'node',
    target: 'node20',
    external: ['better-sqlite3'],
    define: { __DEV__: 'false' },
    plugins: mutation ? [mutate(mutation)] : [],
  });
  return outputFiles.map(({ text }) => text).join('');
}

const runShare = (code: string, workerData: Share): Promise<Result> =>
  new Promise((resolve, reject) => {
    new Worker(code, { eval: true, workerData, execArgv: [] })
      .once('message', resolve)
      .once('error', reject)
      .once('exit', () => reject(new Error('A thread of the simulation ended with no result')));
  });

export async function simulate(options: Options): Promise<Result> {
  const { schedules, firstSeed = 1, threads = 1, traced = false, mutation, stopAt } = options;
  const code = await bundle(mutation);
  const size = Math.ceil(schedules / threads);
  const results = await Promise.all(
    Array.from({ length: Math.ceil(schedules / size) }, (_, index) =>
      runShare(code, {
        firstSeed: firstSeed + index * size,
        schedules: Math.min(size, schedules - index * size),
        traced,
        stopAt,
      }),
    ),
  );
  const tally = emptyTally();
  results.forEach(result => CASES.forEach(name => (tally[name] += result.tally[name])));
  return {
    tally,
    violations: results.flatMap(({ violations }) => violations),
    trace: results.flatMap(({ trace }) => trace),
  };
}
