/** The phone's network: a proxy in front of the backend that can fail, and keeps a log. */
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { connect } from 'node:net';
import { buffer, json } from 'node:stream/consumers';
import { current } from './handset';
import { netInfo } from './nativeFakes';
import { elapse } from './time';

export async function startNetwork(port) {
  const sockets = new Set();
  const network = {
    up: true,
    log: [],
    /**
     * By "METHOD /path": a status to answer with, `hang`, `lose-reply` for the next one, a
     * function that rewrites the JSON reply, or a promise that holds the request until it resolves. `SOCKET /live` takes a promise too.
     */
    faults: {},
    liveSockets: new Set(),
    /** The phone's own network, which the system tells the app about. */
    setUp(up) {
      network.setReachable(up);
      current.handset.hasNetwork = up;
      netInfo.refresh();
    },
    /** The way to the backend, while the phone keeps its network. */
    setReachable(up) {
      network.up = up;
      if (!up) {
        sockets.forEach(socket => socket.destroy());
      }
    },
    /** Holds a route's requests until the returned function is called. */
    hold(line) {
      let release;
      network.faults[line] = new Promise(resolve => (release = resolve));
      return () => {
        delete network.faults[line];
        release();
      };
    },
    /** From now on the phone hears only the replies to its own requests. */
    async loseLiveSocket() {
      network.hold('SOCKET /live');
      network.liveSockets.forEach(socket => socket.destroy());
      await elapse(100);
    },
    count: line => network.log.filter(entry => entry.line === line).length,
    close() {
      network.setReachable(false);
      server.close();
    },
  };

  const server = createServer(async (incoming, outgoing) => {
    const { method, url: path, headers } = incoming;
    const line = `${method} ${path.replace(/[0-9a-f-]{36}/, ':id')}`;
    const body = await buffer(incoming).catch(() => '');
    network.log.push({ line, body: String(body) });
    const fault = await network.faults[line];
    // A 500 is the backend's own, which is final. Any other status is a proxy's.
    if (fault === 500) {
      const refusal = JSON.stringify({ code: 'internal', message: 'It failed.' });
      return outgoing.writeHead(fault, { 'content-type': 'application/json' }).end(refusal);
    }
    if (typeof fault === 'number') {
      return outgoing.writeHead(fault).end();
    }
    if (fault === 'lose-reply') {
      delete network.faults[line];
    }
    const answer = async reply => {
      if (fault === 'lose-reply') {
        reply.resume();
      } else if (typeof fault === 'function') {
        const rewritten = JSON.stringify(await fault(await json(reply)));
        outgoing.writeHead(reply.statusCode, { 'content-type': 'application/json' }).end(rewritten);
      } else {
        reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers));
      }
    };
    if (fault !== 'hang') {
      request({ host: '127.0.0.1', port, method, path, headers, agent: false }, answer)
        .on('error', () => outgoing.destroy())
        .end(body);
    }
  });
  server.on('connection', socket => {
    sockets.add(socket.on('close', () => sockets.delete(socket)));
    return network.up || socket.destroy();
  });
  server.on('upgrade', async ({ url, headers }, socket) => {
    network.log.push({ line: `SOCKET ${url}` });
    network.liveSockets.add(socket.on('close', () => network.liveSockets.delete(socket)));
    await network.faults[`SOCKET ${url}`];
    const backend = connect(port, '127.0.0.1');
    const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    backend.write(`GET ${url} HTTP/1.1\r\n${head.join('')}\r\n`);
    for (const [from, to] of [
      [socket, backend],
      [backend, socket],
    ]) {
      from
        .on('error', () => {})
        .on('close', () => to.destroy())
        .pipe(to);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  network.url = `http://127.0.0.1:${server.address().port}`;
  return network;
}
