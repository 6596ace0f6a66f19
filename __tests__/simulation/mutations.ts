/** For each promise, pieces of the product without which the simulation must find it broken. */
import type { Mutation } from './thread';
import type { PromiseName } from './world/World';

type Row = [promise: PromiseName, without: string, find: string, replace?: string];

const BY_FILE: Record<string, Row[]> = {
  'protocol/settings.ts': [[6, 'the revision rule', 'offered.revision > held.revision', 'true']],
  'standin/robot/CommandRunner.ts': [
    [
      2,
      "the robot's write to flash",
      'this.robot.remember({ settings, revision: memory.revision + 1 })',
    ],
    [4, "the robot's deadline check", 'uptime >= command.deadline'],
    [6, "the robot's ordering check", 'deadline < (this.lastDeadline.get(field) ?? 0)'],
  ],
  'src/robot/settings/SettingsSync.ts': [
    [1, 'the overlay of changes in flight', 'Object.assign(values, patch)'],
    [
      3,
      'the rollback timer',
      'this.setTimer(change, ROLLBACK_MS, () => this.handleTimeout(change))',
    ],
    [
      5,
      'the withdrawal of a false error',
      'landed || (holds(confirmed, patch) && confirmed.revision > base.revision)',
    ],
  ],
  'src/robot/settings/Delivery.ts': [
    [5, 'the repeated question', 'backoffMs(2 + this.queries++, HEARTBEAT_MS)', '1e9'],
  ],
  'src/robot/CommandSender.ts': [
    ['A', 'the watch for silent Bluetooth', 'connection.expectReply()'],
  ],
  'src/robot/StatusTracker.ts': [
    ['A', 'the order of reports', 'isAfter(held.stamp, stamp)'],
    ['A', "a report's own age", 'Date.now() - ageMs', 'Date.now()'],
  ],
  'src/api/BackendConnection.ts': [
    ['A', 'the probe after a failed request', 'isConnectivityProblem(codeOf(error))'],
    ['A', 'the reconnect on resume', 'Date.now() - this.leftAt < HEARTBEAT_MS', 'true'],
    ['ending', "the 401's word on deletion", '!!error.body.accountDeleted'],
  ],
  'src/api/LiveSocket.ts': [
    ['ending', "the socket's word on deletion", 'reason === ACCOUNT_DELETED', 'true'],
  ],
  'src/account/RobotSessions.ts': [[6, 'the upload retry on pong', 'robot.backendSync.upload()']],
  'src/account/AccountStore.ts': [
    [
      'revision',
      'keeping the higher',
      'account.revision >= (this.data.value?.revision ?? 0)',
      'true',
    ],
  ],
  'src/account/tasks/WriteQueue.ts': [['order', 'asking again', 'isUncertain(error)']],
  'src/account/tasks/Tasks.ts': [
    ['order', 'the end of a cancelled write', "state?.phase === 'waiting'"],
    [
      'B',
      'the toast for a write in doubt',
      "phase === 'failed' || phase === 'unknown'",
      "phase === 'failed'",
    ],
  ],
  'src/account/Unbinding.ts': [
    ['B', 'the reset of an unbound robot', 'resetOverBluetooth(robot)', 'Promise.resolve(false)'],
  ],
  'src/account/AccountDeletion.ts': [
    ['ending', 'the names of robots yet to reset', '!resetNearby[index]'],
  ],
  'src/account/Account.ts': [['ending', "erasing the phone's cache", 'this.ports.cache.erase()']],
  'server/relay/AccountStates.ts': [
    ['revision', 'a new revision for a change', 'version?.fingerprint !== fingerprint', '!version'],
    ['revision', 'revisions that outlive a restart', 'Date.now()', '0'],
    ['revision', 'pushing only news', 'account.revision > phone.revision', 'true'],
  ],
  'server/accounts/Writes.ts': [
    ['repeat', 'the receipt', 'last?.id === number.id'],
    ['order', 'the refusal of a late write', 'number.number <= last.number'],
  ],
  'server/accounts/Sessions.ts': [
    ['ending', "the backend's word on deletion", 'accountDeleted()', "new Refusal('unauthorized')"],
  ],
  'server/accounts/accounts.ts': [
    [
      'ending',
      "erasing the account's row",
      "transaction.deleteFrom('users').where('id', '=', userId).execute()",
    ],
  ],
};

export const MUTATIONS: (Mutation & { promise: PromiseName; without: string })[] = Object.entries(
  BY_FILE,
).flatMap(([file, rows]) =>
  rows.map(([promise, without, find, replace]) => ({ promise, without, file, find, replace })),
);
