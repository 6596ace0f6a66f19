// What a phone bundle may hold, and how large it may be.
const path = require('node:path');
const { ROOT } = require('./project');

const BYTECODE_LIMIT = 3_500_000;
const OFF_PHONE_FOLDERS = ['preview', 'server', 'standin'];

const megabytes = bytes => `${(bytes / 1e6).toFixed(2)} MB`;

function isOffPhone(segments) {
  return (
    !segments.includes('node_modules') &&
    (OFF_PHONE_FOLDERS.includes(segments[0]) || segments.at(-1).includes('.web.'))
  );
}

function bundleProblems(platform, { bytes, modules }) {
  const problems = modules
    .map(file => path.relative(ROOT, path.resolve(ROOT, file)).split(path.sep))
    .filter(isOffPhone)
    .map(segments => `The ${platform} bundle holds ${segments.join('/')}.`);
  if (bytes > BYTECODE_LIMIT) {
    problems.push(
      `The ${platform} bytecode is ${bytes} bytes, over the limit of ${megabytes(BYTECODE_LIMIT)}.`,
    );
  }
  return problems;
}

module.exports = { BYTECODE_LIMIT, bundleProblems, megabytes };
