import { CASES } from './checks/cases';
import { simulate, type Mutation } from './simulate';
import type { PromiseName } from './world/World';

const SCHEDULES = 1200;
/** A mutation's run ends at its first violation, which comes much sooner. */
const MAX_SCHEDULES_PER_MUTATION = 3000;
const MIN_OCCURRENCES = 5;

const RUNNER = 'standin/robot/CommandRunner.ts';
const SYNC = 'src/robot/settings/SettingsSync.ts';
const CONNECTION = 'src/api/BackendConnection.ts';
const STATUS = 'src/robot/StatusTracker.ts';
const ACTIONS = 'src/account/actions/ActionRunner.ts';

const BREAKAGES: (Mutation & { without: string; promise: PromiseName })[] = [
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
    find: 'this.setTimer(change, ROLLBACK_MS, () => this.handleTimeout(change));',
    replace: '',
  },
  {
    without: "the robot's deadline check",
    promise: 4,
    file: RUNNER,
    find: 'uptime >= command.deadline',
    replace: 'false',
  },
  {
    without: 'the withdrawal of a false error',
    promise: 5,
    file: SYNC,
    find: 'landed || (holds(confirmed, patch) && confirmed.revision > base.revision)',
    replace: 'false',
  },
  {
    without: 'the repeated question after a rollback',
    promise: 5,
    file: 'src/robot/settings/Delivery.ts',
    find: 'backoffMs(2 + this.queries++, HEARTBEAT_MS)',
    replace: '1e9',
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
  {
    without: 'the upload retry on pong',
    promise: 6,
    file: 'src/account/RobotSessions.ts',
    find: 'robot => robot.backendSync.upload()',
    replace: '() => {}',
  },
  {
    without: 'the probe after a failed request',
    promise: 'A',
    file: CONNECTION,
    find: 'isConnectivityProblem(code)',
    replace: 'false',
  },
  {
    without: 'the reconnect on resume',
    promise: 'A',
    file: CONNECTION,
    find: '} else {\n      this.socket.connect();',
    replace: '} else {',
  },
  {
    without: 'the watch for silent Bluetooth',
    promise: 'A',
    file: 'src/robot/RobotSession.ts',
    find: 'connection.expectReply();',
    replace: '',
  },
  {
    without: 'the order of reports',
    promise: 'A',
    file: STATUS,
    find: 'isAfter(held.stamp, stamp)',
    replace: 'false',
  },
  {
    without: "a report's own age",
    promise: 'A',
    file: STATUS,
    find: 'Date.now() - ageMs',
    replace: 'Date.now()',
  },
  {
    without: 'finding out after a lost reply',
    promise: 'B',
    file: ACTIONS,
    find: 'request.catch(error => this.findOut(run, error))',
    replace: 'request',
  },
  {
    without: 'the correction of a failure that lands late',
    promise: 'B',
    file: ACTIONS,
    find: 'const run of [...this.runs.values()]',
    replace: 'const run of []',
  },
  {
    without: 'the end of a cancelled action',
    promise: 'B',
    file: ACTIONS,
    find: 'this.runs.get(key)?.control.abort();',
    replace: '',
  },
  {
    without: 'the reset of an unbound robot',
    promise: 'B',
    file: 'src/account/actions/Unbinding.ts',
    find: 'resetOverBluetooth(robot)',
    replace: 'Promise.resolve(false)',
  },
];

describe('the simulation', () => {
  it(`keeps every promise through ${SCHEDULES} schedules that meet every hard case`, async () => {
    const { violations, tally } = await simulate({ schedules: SCHEDULES, threads: 2 });

    expect(violations).toEqual([]);
    expect(CASES.filter(name => tally[name] < MIN_OCCURRENCES)).toEqual([]);
  });

  it('replays a seed exactly, whatever ran before it', async () => {
    const replay = (firstSeed: number, schedules: number) =>
      simulate({ schedules, firstSeed, traced: true });
    const [together, ...apart] = await Promise.all([replay(7, 10), replay(7, 5), replay(12, 5)]);

    expect(together.trace.length).toBeGreaterThan(100);
    expect(apart.flatMap(({ trace }) => trace)).toEqual(together.trace);
  });

  it.each(BREAKAGES)('finds promise $promise broken without $without', async breakage => {
    const { violations } = await simulate({
      schedules: MAX_SCHEDULES_PER_MUTATION,
      mutation: breakage,
      stopAt: breakage.promise,
    });

    expect(violations.map(({ promise }) => promise)).toContain(breakage.promise);
  });

  it('refuses a mutation whose text is not in the source', async () => {
    const mutation = { file: RUNNER, find: 'no such text', replace: '' };

    await expect(simulate({ schedules: 1, mutation })).rejects.toThrow('holds it 0 times');
  });
});
