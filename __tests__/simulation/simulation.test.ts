import { CASES } from './checks/cases';
import { simulate, type Mutation } from './simulate';
import type { PromiseNumber } from './world/World';

const SCHEDULES = 600;
const SCHEDULES_PER_MUTATION = 150;
const MIN_OCCURRENCES = 5;

const RUNNER = 'standin/robot/CommandRunner.ts';
const SYNC = 'src/robot/settings/SettingsSync.ts';

const BREAKAGES: (Mutation & { without: string; promise: PromiseNumber })[] = [
  {
    without: "the robot's deadline check",
    promise: 4,
    file: RUNNER,
    find: 'uptime >= command.deadline',
    replace: 'false',
  },
  {
    without: "the robot's ordering check",
    promise: 6,
    file: RUNNER,
    find: 'deadline < (this.lastDeadline.get(field) ?? 0)',
    replace: 'false',
  },
  {
    without: 'the revision rule',
    promise: 6,
    file: 'protocol/settings.ts',
    find: 'offered.revision > held.revision',
    replace: 'true',
  },
  // With these, each promise's check has been seen to fail.
  {
    without: 'the overlay of changes in flight',
    promise: 1,
    file: SYNC,
    find: 'Object.assign(values, patch);',
    replace: '',
  },
  {
    without: "the robot's write to flash",
    promise: 2,
    file: RUNNER,
    find: 'this.robot.remember({ settings, revision: memory.revision + 1 });',
    replace: '',
  },
  {
    without: 'the rollback timer',
    promise: 3,
    file: SYNC,
    find: 'this.countDown(change, ROLLBACK_MS, () => this.timeUp(change));',
    replace: '',
  },
  {
    without: 'the withdrawal of a false error',
    promise: 5,
    file: SYNC,
    find: "? undefined : 'failed'",
    replace: "? 'failed' : 'failed'",
  },
];

describe('the settings simulation', () => {
  it(`keeps every promise through ${SCHEDULES} schedules that meet every hard case`, async () => {
    const { violations, tally } = await simulate({ schedules: SCHEDULES, threads: 2 });

    expect(violations).toEqual([]);
    expect(CASES.filter(name => tally[name] < MIN_OCCURRENCES)).toEqual([]);
  });

  it('replays a seed exactly', async () => {
    const replay = () => simulate({ schedules: 5, firstSeed: 7, traced: true });
    const [first, second] = await Promise.all([replay(), replay()]);

    expect(first.trace.length).toBeGreaterThan(100);
    expect(second).toEqual(first);
  });

  it.each(BREAKAGES)('finds promise $promise broken without $without', async breakage => {
    const { violations } = await simulate({
      schedules: SCHEDULES_PER_MUTATION,
      mutation: breakage,
    });

    expect(violations.map(({ promise }) => promise)).toContain(breakage.promise);
  });

  it('refuses a mutation whose text is not in the source', async () => {
    const mutation = { file: RUNNER, find: 'no such text', replace: '' };

    await expect(simulate({ schedules: 1, mutation })).rejects.toThrow('holds it 0 times');
  });
});
