import { randomBytes } from 'node:crypto';
import { downloadToken } from '../../protocol/keys';
import { publishRelease } from '../../server/firmware/releases';
import { startWorld } from './support/world';

// Three whole chunks and part of a fourth.
const SIZE = 200_000;
const IMAGE = randomBytes(SIZE);

let download;
beforeEach(async () => {
  const world = await startWorld();
  await publishRelease(world.services.db, '1.1.0', 'Notes', IMAGE);
  const ada = await world.ownerOfPuppet();
  const { id } = (await ada.call('POST', `${ada.path}/firmware`)).body;
  const authorization = `Bearer ${downloadToken(ada.credentials, id)}`;
  download = async headers => {
    const reply = await fetch(`${world.url}/firmware/${id}/image`, {
      headers: { authorization, ...headers },
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    return {
      status: reply.status,
      bytes,
      range: reply.headers.get('content-range'),
      etag: reply.headers.get('etag'),
    };
  };
});

test('a range gives those bytes alone', async () => {
  for (const [range, start, end] of [
    ['30000-', 30_000, SIZE - 1],
    ['0-0', 0, 0],
    ['65535-65536', 65_535, 65_536],
    ['131072-999999', 131_072, SIZE - 1],
    ['-10', SIZE - 10, SIZE - 1],
  ]) {
    const reply = await download({ range: `bytes=${range}` });
    expect([reply.status, reply.range]).toEqual([206, `bytes ${start}-${end}/${SIZE}`]);
    expect(reply.bytes.equals(IMAGE.subarray(start, end + 1))).toBe(true);
  }
});

test('a range past the end is refused with the size', async () => {
  const { status, range, bytes } = await download({ range: `bytes=${SIZE}-` });
  expect([status, range, JSON.parse(bytes).code]).toEqual([
    416,
    `bytes */${SIZE}`,
    'range_not_satisfiable',
  ]);
});

test('no range, a malformed one, several, or one of another image gives the whole', async () => {
  const { etag } = await download({});
  expect((await download({ range: 'bytes=5-', 'if-range': etag })).status).toBe(206);
  for (const headers of [
    {},
    { range: 'lines=1-2' },
    { range: 'bytes=0-1,5-6' },
    { range: 'bytes=-999999' },
    { range: 'bytes=5-', 'if-range': '"other"' },
  ]) {
    const { status, bytes } = await download(headers);
    expect([status, bytes.equals(IMAGE)]).toEqual([200, true]);
  }
});
