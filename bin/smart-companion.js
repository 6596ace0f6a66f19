#!/usr/bin/env node
const { existsSync } = require('node:fs');
const { join } = require('node:path');

// A checkout builds what is missing or stale. An installed package has no scripts, and comes built.
const ensure = join(__dirname, '../scripts/ensure.js');
if (existsSync(ensure)) {
  require(ensure).ensureBuilt(process.argv[2] === 'demo' ? ['server', 'preview'] : ['server']);
}
import('../dist/main.mjs');
