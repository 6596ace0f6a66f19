/** The local account provider as a process of its own, since it does not load in Jest. */
import { createServer } from 'node:http';
import { localProvider } from '../../../standin/provider/localProvider';

const server = createServer().listen(0, '127.0.0.1', () => {
  const issuer = `http://127.0.0.1:${server.address().port}`;
  server.on('request', localProvider(issuer));
  process.send(issuer);
});
process.on('disconnect', () => process.exit());
