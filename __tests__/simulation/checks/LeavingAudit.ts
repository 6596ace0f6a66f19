/** When a robot leaves the account, or the sign-in ends, the owner is told what truly happened. */
import type { SignInEnd } from '../../../src/account/Account';
import { taskKey } from '../../../src/account/tasks/types';
import type { App } from '../world/App';
import type { Backend } from '../world/Backend';
import type { Robot } from '../world/Robot';
import type { World } from '../world/World';

/** A robot as the app last listed it, and what has followed. */
type Listed = { name: string; nearby: boolean; resetSent?: boolean; news?: string };

/** Time for a request that is out, and for a robot's answer to its reset. */
const ENDING_MS = 15_000;

export class LeavingAudit {
  private readonly listed = new Map<Robot, Listed>();
  /** On the phone's clock, and the robots that Bluetooth then reached. */
  private deletion?: { heardAt: number; near: Robot[] };

  constructor(
    private readonly world: World,
    private readonly app: App,
    private readonly backend: Backend,
    private readonly robots: Robot[],
  ) {}

  sentReset(robot: Robot): void {
    const { world, app } = this;
    world.trace(app.name, () => `sends ${robot.id} factory_reset`);
    world.count('reset sent over Bluetooth');
    Object.assign(this.listed.get(robot) ?? {}, { resetSent: true });
    if (this.backend.store.isBound(robot.id)) {
      world.violate('B', `${app.name} resets ${robot.id}, which is still bound`);
    }
  }

  /** The sign-in is about to end, and only the robots' resets still matter. */
  get isEnding(): boolean {
    return !!this.deletion;
  }

  resumed(): void {
    this.deletion &&= { ...this.deletion, heardAt: this.app.process.now() };
  }

  heardOfDeletion(): void {
    const { app } = this;
    const near = this.robots.filter(({ id }) => app.robot(id)?.connection.value);
    this.deletion ??= { heardAt: app.process.now(), near };
  }

  ended(end: SignInEnd): void {
    const { world, app, backend } = this;
    const broken = (what: string): void => world.violate('ending', `${app.name} ${what}`);
    world.trace(app.name, () => `TELLS ${JSON.stringify(end)}`);
    if (end.kind !== 'deleted') {
      world.count('told: sign in again');
      if (!backend.audit.revoked.has(app.name)) {
        broken('asks for a new sign-in, though its session was never revoked');
      }
      return;
    }
    const isOwn = app.audit.writes.hasSent('deleteAccount');
    world.count(isOwn ? 'told: deleted' : 'told: deleted on another phone');
    if (!backend.store.isDeleted) {
      broken('says that the account was deleted, and it stands');
    }
    for (const [robot, { name, resetSent }] of this.listed) {
      if (app.robot(robot.id) && !robot.ledger.wasReset) {
        world.count('deleted with a robot yet to reset');
        if (!end.notReset.includes(name)) {
          broken(`does not say that ${robot.id} has yet to reset`);
        }
      }
      if (this.deletion?.near.includes(robot) && !resetSent) {
        broken(`heard of the deletion beside ${robot.id}, and did not reset it`);
      }
    }
  }

  check(): void {
    const { name, process, isUsable } = this.app;
    if (this.deletion && isUsable && process.now() > this.deletion.heardAt + ENDING_MS) {
      this.world.violate('ending', `${name} heard of the deletion, and is still signed in`);
    }
    for (const robot of this.robots) {
      const session = this.app.robot(robot.id);
      const listed = this.listed.get(robot);
      if (session) {
        const seen = { name: session.device.value.name, nearby: !!session.connection.value };
        this.listed.set(robot, Object.assign(listed ?? {}, seen));
      } else if (listed) {
        this.checkRemoval(robot, listed);
      }
    }
  }

  checkAtRest(): void {
    for (const [{ id }, { news }] of this.listed) {
      if (!this.app.robot(id) && !news) {
        this.world.violate('B', `${this.app.name} dropped ${id}, and told nothing`);
      }
    }
  }

  private checkRemoval({ id, serial, ledger }: Robot, listed: Listed): void {
    const { world, app } = this;
    const [news] = app.news(serial);
    if (listed.nearby && !listed.resetSent && app.audit.writes.hasSent(taskKey('unbind', id))) {
      world.violate('B', `${app.name} unbound the connected ${id}, and did not reset it`);
    } else if (news === 'unbound' && !ledger.wasReset) {
      world.violate('B', `${app.name} says that ${id} was reset, and it was not`);
    }
    if (news && news !== listed.news) {
      world.trace(app.name, () => `TELLS ${id} ${news}`);
      world.count(`told: ${news as 'unbound'}`);
      listed.news = news;
    }
  }
}
