/** Bundles the command line into dist/. Most packages stay outside, as the install provides them. */
const { existsSync, readdirSync, rmSync } = require('node:fs');
const { buildSync } = require('esbuild');
const { dependencies, devDependencies } = require('../package.json');

// Loading their hundreds of small files would take a quarter of a second at every start.
const BUNDLED = ['kysely', 'jose'];

for (const file of existsSync('dist') ? readdirSync('dist') : []) {
  if (file.endsWith('.mjs')) {
    rmSync(`dist/${file}`);
  }
}

buildSync({
  entryPoints: { main: 'server/cli/main.ts' },
  outdir: 'dist',
  outExtension: { '.js': '.mjs' },
  tsconfig: 'tsconfig.node.json',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  external: Object.keys({ ...dependencies, ...devDependencies }).filter(
    name => !BUNDLED.includes(name),
  ),
  target: 'node20',
});
