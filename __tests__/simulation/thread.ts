/**
 * Bundles the simulation with the product's source and runs it in a thread. The bundle is faster
 * than Babel's or tsx's output, and lets a test break the product without a hook in it.
 */
import { build, type Plugin } from 'esbuild';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { Batch, Result } from './worker';

/** `file` must hold the expression `find` exactly once. Without `replace`, it is left out. */
export type Mutation = { file: string; find: string; replace?: string };

export type Thread = { run: (batch: Batch) => Promise<Result>; stop: () => Promise<unknown> };

const ROOT = join(__dirname, '..', '..');

/** Each mutation waits behind a switch, so that one bundle and one warm thread serve them all. */
function withSwitches(mutations: Mutation[]): Plugin {
  const sources = new Map<string, string>();
  mutations.forEach(({ file, find, replace }, index) => {
    const path = join(ROOT, file);
    const parts = (sources.get(path) ?? readFileSync(path, 'utf8')).split(find);
    if (parts.length !== 2) {
      throw new Error(`${file} must hold "${find}" once, but holds it ${parts.length - 1} times`);
    }
    sources.set(path, parts.join(`(globalThis.mutation === ${index} ? ${replace} : ${find})`));
  });
  return {
    name: 'mutations',
    setup: ({ onLoad }) =>
      onLoad({ filter: /\.ts$/ }, ({ path }) =>
        sources.has(path) ? { contents: sources.get(path), loader: 'ts' } : undefined,
      ),
  };
}

export async function startThread(mutations: Mutation[] = []): Promise<Thread> {
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, 'worker.ts')],
    bundle: true,
    write: false,
    platform: 'node',
    target: 'node20',
    external: ['better-sqlite3'],
    define: { __DEV__: 'false' },
    plugins: [withSwitches(mutations)],
  });
  const worker = new Worker(outputFiles[0].text, {
    eval: true,
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 128 },
  });
  return {
    run: async batch => {
      worker.postMessage(batch);
      const [result] = await once(worker, 'message');
      return result;
    },
    stop: () => worker.terminate(),
  };
}
