/** Bundles the command line into dist/. Packages stay outside, as the install provides them. */
const { existsSync, readdirSync, rmSync } = require('node:fs');
const { buildSync } = require('esbuild');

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
  packages: 'external',
  target: 'node20',
});
