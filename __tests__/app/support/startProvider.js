const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async () => {
  global.provider = fork(require.resolve('./providerProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  [process.env.TEST_ISSUER] = await once(global.provider, 'message');
};
