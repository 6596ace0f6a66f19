/** The phone's network: a proxy in front of the backend that can fail, and keeps a log. */
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';

export async function startNetwork(port) {
  const sockets = new Set();
  const network = {
    up: true,
    log: [],
    /** By "METHOD /path": a status to answer with, `hang`, or `lose-reply` for the next one. */
    faults: {},
    setUp(up) {
      network.up = up;
      sockets.forEach(socket => up || socket.destroy());
    },
    count: line => network.log.filter(entry => entry.line === line).length,
    close() {
      network.setUp(false);
      server.close();
    },
  };

  const server = createServer(async (incoming, outgoing) => {
    const { method, url: path, headers } = incoming;
    const line = `${method} ${path.replace(/[0-9a-f-]{36}/, ':id')}`;
    const body = await buffer(incoming).catch(() => '');
    network.log.push({ line, body: String(body) });
    const fault = network.faults[line];
    if (typeof fault === 'number') {
      return outgoing.writeHead(fault).end();
    }
    if (fault === 'lose-reply') {
      delete network.faults[line];
    }
    if (fault !== 'hang') {
      request({ host: '127.0.0.1', port, method, path, headers, agent: false }, reply =>
        fault ? reply.resume() : reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers)),
      )
        .on('error', () => outgoing.destroy())
        .end(body);
    }
  });
  server.on('connection', socket => {
    sockets.add(socket.on('close', () => sockets.delete(socket)));
    return network.up || socket.destroy();
  });
  server.on('upgrade', ({ url, headers }, socket) => {
    network.log.push({ line: `SOCKET ${url}` });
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
