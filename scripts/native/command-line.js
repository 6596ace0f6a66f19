// How `npm run dev` and `npm run build` read their arguments and refuse to start.
const { PLATFORMS } = require('./project');

/** The platform named first, else this computer's usual one; null for a word that names none. */
function readArguments(args, os) {
  const [first, ...rest] = args;
  if (first === undefined || first.startsWith('-')) {
    return { platform: os === 'darwin' ? 'ios' : 'android', options: args };
  }
  return PLATFORMS.includes(first) ? { platform: first, options: rest } : null;
}

function exitWithUsage(usage) {
  console.error(`Usage: ${usage}`);
  process.exit(2);
}

/** Lists every problem at once, so that fixing them takes one round. */
function exitOnProblems(heading, problems) {
  if (problems.length === 0) {
    return;
  }
  const list = problems.map(problem => `  - ${problem}`);
  console.error([heading, ...list, 'See docs/building.md.'].join('\n'));
  process.exit(1);
}

module.exports = { exitOnProblems, exitWithUsage, readArguments };
