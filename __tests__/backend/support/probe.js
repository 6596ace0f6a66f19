/** Preloaded into a real process, so that a test can move its clocks and look inside it. */
const { subscribe } = require('node:diagnostics_channel');
const { promisify } = require('node:util');
const { setFlagsFromString } = require('node:v8');
const { runInNewContext } = require('node:vm');

let server;
subscribe('fastify.initialization', ({ fastify }) => {
  ({ server } = fastify);
});

const cpuMs = () => {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
};

const commands = {
  port: () => server?.address()?.port,
  connections: () => promisify(server.getConnections).call(server),
  cpuMs,

  /** Sets the date, as an administrator or NTP would. The monotonic clock does not notice. */
  shiftDate(ms) {
    global.Date = class extends Date {
      constructor(...args) {
        super(...(args.length > 0 ? args : [Date.now()]));
      }
      static now() {
        return super.now() + ms;
      }
    };
  },

  /** Lets time pass on both clocks. Timers are not hurried. */
  passTime(ms) {
    const now = performance.now.bind(performance);
    performance.now = () => now() + ms;
    commands.shiftDate(ms);
  },

  bufferBytes() {
    setFlagsFromString('--expose-gc');
    runInNewContext('gc')();
    return process.memoryUsage().external;
  },
};

process.on('message', async ({ name, args }) => {
  process.send({ result: await commands[name](...args) });
});
process.channel.unref();
