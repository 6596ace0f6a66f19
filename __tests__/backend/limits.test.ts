import { caller, openSocket, outcome, until } from './support/client';
import { FIRST_REPORT } from './support/robots';
import { skip, startWorld } from './support/world';

const from = address => ({ 'x-forwarded-for': address });

async function statuses(count, request) {
  const replies = [];
  for (let n = 0; n < count; n++) {
    replies.push((await request(n)).status);
  }
  return replies.join(' ');
}

describe('requests', () => {
  const browse = (world, address) => world.anonymous('GET', '/catalog', undefined, from(address));

  test('are counted for each account across routes, and allowed again after a minute', async () => {
    const world = await startWorld({ requestsPerMinute: 3 });
    const [ada, bob] = [await world.signIn('ada'), await world.signIn('bob')];
    const either = n => ada.call('GET', n % 2 ? '/devices' : '/accessories');
    expect(await statuses(3, either)).toBe('200 200 200');
    const refused = await ada.call('PUT', '/accessories/sprout');
    expect([outcome(refused), refused.headers.get('retry-after')]).toEqual([
      '429 rate_limited',
      '60',
    ]);
    expect(outcome(await bob.call('GET', '/devices'))).toBe('200');
    await skip(60_000);
    expect((await ada.call('GET', '/accessories')).body).toEqual([]);
  });

  test('with guessed tokens share one limit, and health has none', async () => {
    const world = await startWorld({ requestsPerMinute: 2 });
    expect(await statuses(3, n => caller(world.url, `t${n}`)('GET', '/devices'))).toBe(
      '401 401 429',
    );
    expect(await statuses(3, () => world.anonymous('GET', '/health'))).toBe('200 200 200');
  });

  test('behind a proxy are counted by the address that the proxy saw', async () => {
    const world = await startWorld({ requestsPerMinute: 2 });
    expect(await statuses(3, n => browse(world, `192.0.2.${n}`))).toBe('200 200 200');
    expect(await statuses(3, n => browse(world, `192.0.2.${n}, 192.0.2.99`))).toBe('200 200 429');
    // One subscriber has a whole /64.
    expect(await statuses(3, n => browse(world, `2001:db8::${n + 1}`))).toBe('200 200 429');
  });

  test('cannot name their own address when they do not come from the proxy', async () => {
    const world = await startWorld({ requestsPerMinute: 2, trustProxy: '127.0.0.2' });
    expect(await statuses(3, n => browse(world, `192.0.2.${n}`))).toBe('200 200 429');
  });
});

describe('sockets', () => {
  test('robots connect under a limit of their own', async () => {
    const world = await startWorld({ requestsPerMinute: 1, robotConnectsPerMinute: 2 });
    const open = address => openSocket(`${world.url}/robot`, { headers: from(address) });
    await Promise.all([open('192.0.2.1'), open('192.0.2.1')]);
    await expect(open('192.0.2.1')).rejects.toThrow('429');
    expect((await open('192.0.2.2')).socket.readyState).toBe(1);
  });

  test.each(['/robot', '/live'])('%s closes on a message over 8 KiB', async path => {
    const peer = await openSocket((await startWorld()).url + path);
    peer.socket.send('x'.repeat(8193));
    expect(await peer.closed).toBe(1009);
  });

  test('a flood is cut off', async () => {
    const peer = await openSocket(`${(await startWorld()).url}/live`);
    Array.from({ length: 201 }, () => peer.socket.send('x'));
    expect(await peer.closed).toBe(4429);
  });

  test('a robot may send 200 full messages a second, and is offline at once after more', async () => {
    const world = await startWorld();
    const ada = await world.ownerOfPuppet();
    const report = JSON.stringify(FIRST_REPORT).padEnd(8192);
    const burst = count => Array.from({ length: count }, () => ada.uplink.socket.send(report));
    await skip(1000);
    burst(200);
    await until(() => ada.uplink.inbox.length === 200);

    const live = await world.watch(ada);
    // It never reads the closing frame, so only the backend can end this.
    ada.uplink.socket.pause();
    burst(1);
    expect((await live.take('presence')).presence.online).toBeNull();
    ada.uplink.socket.terminate();
  });

  test.each(['/robot', '/live'])('%s drops a peer that never says who it is', async path => {
    const peer = await openSocket((await startWorld()).url + path);
    await skip(15_000);
    expect(await peer.closed).toBe(1006);
  });

  test('a phone that stops reading is dropped before its backlog grows', async () => {
    const world = await startWorld();
    const ada = await world.signIn('ada');
    const live = await world.watch(ada);
    const { accounts } = world.services;
    live.socket.pause();
    const [serverSide] = world.server.websocketServer.clients;
    let most = 0;
    await until(() => {
      for (let n = 0; n < 100 && serverSide.readyState === serverSide.OPEN; n++) {
        accounts.publishPresence({ ownerId: ada.user.id, id: 'x'.repeat(8000) });
        most = Math.max(most, serverSide.bufferedAmount);
      }
      return accounts.countPhones(ada.user.id) === 0;
    });
    expect(most).toBeLessThan(1024 * 1024 + 8192);
    live.socket.terminate();
  });
});
