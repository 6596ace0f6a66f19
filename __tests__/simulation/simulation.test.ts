import { CASES, totalOf } from './checks/cases';
import { MUTATIONS } from './mutations';
import { startThread, type Thread } from './thread';

const BATCH = 50;
const MIN_SCHEDULES = 100;
/** Runs end as soon as they have found what they look for, which is much sooner. */
const MAX_SCHEDULES = 3000;

describe('the simulation', () => {
  let thread: Thread;

  beforeAll(async () => {
    thread = await startThread(MUTATIONS);
  });

  afterAll(() => thread.stop());

  it('keeps every promise through schedules that meet every hard case', async () => {
    const results = [];
    let missed = [...CASES];
    for (let done = 0; done < (missed.length ? MAX_SCHEDULES : MIN_SCHEDULES); done += BATCH) {
      results.push(await thread.run({ firstSeed: done + 1, schedules: BATCH }));
      missed = CASES.filter(name => totalOf(results)[name] === 0);
    }

    expect(results.flatMap(({ violations }) => violations)).toEqual([]);
    expect(missed).toEqual([]);
  });

  it('replays a seed exactly, whatever ran before it', async () => {
    const replay = async (firstSeed: number, schedules: number) =>
      (await thread.run({ schedules, firstSeed, traced: true })).trace;
    const together = await replay(7, 6);
    const [last, first] = [await replay(10, 3), await replay(7, 3)];

    expect(together.length).toBeGreaterThan(100);
    expect([...first, ...last]).toEqual(together);
  });

  it.each(MUTATIONS.map((each, mutation) => ({ ...each, mutation })))(
    'finds promise $promise broken without $without',
    async ({ promise, mutation }) => {
      const batch = { firstSeed: 1, schedules: MAX_SCHEDULES, mutation, stopAt: promise };
      const { violations } = await thread.run(batch);

      expect(violations.map(violation => violation.promise)).toContain(promise);
    },
  );

  it('refuses a mutation whose text is not in the source', async () => {
    const mutation = { ...MUTATIONS[0], find: 'no such text' };

    await expect(startThread([mutation])).rejects.toThrow('holds it 0 times');
  });
});
