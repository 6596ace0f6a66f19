/** What the operator can see of a robot, and do about its owner. */
import type { Db, Tables } from '../db/tables';

export type RobotRecord = {
  serial: string;
  binding: number;
  /** Null, like the rest below, while no account has the robot. */
  ownerId: string | null;
  displayName: string | null;
  deviceId: string | null;
  name: string | null;
  boundAt: string | null;
  lastSeenAt: string | null;
  firmwareVersion: string | null;
  firmwareJob: Omit<Tables['firmwareJobs'], 'deviceId' | 'boot'> | null;
};

// A robot refuses tickets at or below its own binding, which a restored backup may have forgotten.
const BINDINGS_SKIPPED_AT_RELEASE = 100;

export async function describeRobot(db: Db, serial: string): Promise<RobotRecord> {
  const robot = await db
    .selectFrom('robots')
    .leftJoin('devices', 'devices.serial', 'robots.serial')
    .leftJoin('users', 'users.id', 'devices.ownerId')
    .select(['robots.serial', 'robots.binding', 'ownerId', 'displayName', 'devices.id as deviceId'])
    .select(['name', 'boundAt', 'lastSeenAt', 'firmwareVersion'])
    .where('robots.serial', '=', serial)
    .executeTakeFirstOrThrow(() => new Error(`No robot has the serial ${serial}.`));
  const job = await db
    .selectFrom('firmwareJobs')
    .select(['id', 'targetVersion', 'state', 'progressPct', 'error', 'createdAt', 'updatedAt'])
    .where('deviceId', '=', robot.deviceId)
    .executeTakeFirst();
  return { ...robot, firmwareJob: job ?? null };
}

/** Frees a robot for its next owner, whoever has it now. */
export function releaseRobot(db: Db, serial: string): Promise<void> {
  return db.transaction().execute(async transaction => {
    await transaction
      .updateTable('robots')
      .set(robot => ({ binding: robot('binding', '+', BINDINGS_SKIPPED_AT_RELEASE) }))
      .where('serial', '=', serial)
      .execute();
    await transaction.deleteFrom('devices').where('serial', '=', serial).execute();
    await transaction.deleteFrom('pairings').where('serial', '=', serial).execute();
  });
}
