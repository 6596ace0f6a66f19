/** For tests of real processes: the built command line, an issuer, and a new folder for each. */
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openCurrentDatabase } from '../../../server/db/open';
import { registerRobots } from '../../../server/devices/registerRobots';
import { StandInRobots } from '../../../standin/StandInRobots';
import { buildCli, jsonLines } from './cli';
import { signIn } from './client';
import { startIssuer } from './issuer';
import { bindPuppet, pair } from './robots';
import { afterTest, tempFolder } from './world';

/** Everything in the database's files, deleted or not. */
export const bytesOf = database =>
  Buffer.concat([database, `${database}-wal`].filter(existsSync).map(file => readFileSync(file)));

export function beforeEachWithCli(receive) {
  let cli;
  beforeAll(() => {
    cli = buildCli();
  });
  afterAll(() => cli.remove());

  beforeEach(async () => {
    const issuer = await startIssuer();
    const folder = tempFolder();
    afterTest(() => {
      cli.killAll();
      issuer.close();
    });
    const database = join(folder, 'data', 'backend.db');
    const operate = (...args) => cli.run(args, { SMART_COMPANION_DATABASE: database });
    /** Runs a command that must succeed, and gives what it printed. */
    const records = async (...args) => {
      const { status, stdout, stderr } = await operate(...args);
      expect([status, stderr]).toEqual([0, '']);
      return jsonLines(stdout);
    };
    /** Not through the command line, which would take a process. */
    const addRobots = count => {
      const db = openCurrentDatabase(database);
      return registerRobots(db, Number(count)).finally(() => db.destroy());
    };
    const serve = (settings?, options?) => cli.serve(issuer, database, settings, options);

    /** A backend, and an account whose stand-in robot is bound and online. */
    async function serveOwner(settings?) {
      const backend = await serve(settings);
      const standIns = new StandInRobots(join(folder, 'robots'), backend.url);
      afterTest(() => standIns.stop());
      const account = await signIn(backend.url, issuer, 'ada');
      const robot = standIns.add((await addRobots('1'))[0]);
      return { backend, ada: { ...account, ...(await pair(account, robot)) }, robot };
    }

    /** The same, with the test in the robot's place. */
    async function servePuppet(settings?, options?) {
      const backend = await serve(settings, options);
      const account = await signIn(backend.url, issuer, 'ada');
      return { backend, ada: await bindPuppet(backend.url, account, (await addRobots('1'))[0]) };
    }

    await receive({
      cli,
      issuer,
      folder,
      database,
      operate,
      records,
      addRobots,
      serve,
      serveOwner,
      servePuppet,
    });
  });
}
