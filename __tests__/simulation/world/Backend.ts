/** The real services, hooks and routes, on a database in memory. */
import { systemClock } from '../../../protocol/clock';
import { REQUEST_ID_HEADER } from '../../../protocol/http';
import type { Peer, PeerEvents } from '../../../protocol/sockets';
import { ROUTES } from '../../../server/backend';
import { DEFAULTS } from '../../../server/config';
import { addHooks } from '../../../server/http/hooks';
import { createServices, type Services } from '../../../server/services';
import { BackendAudit } from '../checks/BackendAudit';
import type { Write } from '../checks/Write';
import { db, prepare, REALM } from './database';
import { tokenHash, UNITS } from './household';
import { Process } from './Process';
import { Router, type Reply, type Request } from './Router';
import { Store } from './Store';
import type { World } from './World';

const CONFIG = { ...DEFAULTS, issuer: 'https://accounts.invalid', clientId: 'app', realm: REALM };
const POLL_MS = 250;
/** These have nothing to do with the account, and take time. */
const FIXED_REPLIES: Record<string, object> = { '/health': { status: 'ok' }, '/catalog': [] };

export class Backend {
  readonly store: Store;
  readonly audit: BackendAudit;
  process!: Process;
  services!: Services;
  private router!: Router;

  constructor(private readonly world: World) {
    this.store = new Store(world);
    this.audit = new BackendAudit(world, this.store);
    this.start();
  }

  start(): void {
    const { world } = this;
    if (this.process?.alive) {
      return;
    }
    world.trace('backend', () => 'starts');
    const process = new Process(world);
    // The app and the robots are given their clocks, so only the backend uses this one.
    systemClock.now = () => process.now();
    systemClock.after = (ms, run) => process.after(ms, run);
    const log: any = {
      info: () => undefined,
      warn: (_fields: object, message: string) => world.trace('backend', () => message),
      error: ({ err }: { err: unknown }) => Promise.reject(err),
    };
    this.process = process;
    this.services = createServices(CONFIG, db, log);
    // Its idle polls would take a third of the run, so it polls only after something is deleted.
    this.services.changes.stop();
    this.poll();
    this.router = new Router();
    for (const add of [addHooks, ...ROUTES]) {
      add(this.router as any, this.services);
    }
  }

  crash(): void {
    const { world } = this;
    world.trace('backend', () => 'crashes');
    world.count('backend crash');
    if (UNITS.some(({ id }) => this.hasUnwrittenSettings(id))) {
      world.count('backend crash lost a snapshot');
    }
    this.process.kill();
    this.audit.crashed();
  }

  /** As the operator's command does, from outside the backend. */
  revoke(token: string): void {
    if (this.store.hasSession(token)) {
      this.world.trace('backend', () => `revokes ${token}'s session`);
      this.audit.revoked.add(token);
      prepare('delete from sessions where token_hash = ?').run(tokenHash(token));
      this.poll();
    }
  }

  acceptPhone(token: string, peer: Peer): PeerEvents {
    return this.services.phones.accept(this.audit.watch(token, peer));
  }

  async handle(token: string, request: Request, write?: Write): Promise<Reply> {
    if (request.path in FIXED_REPLIES) {
      return { status: 200, data: FIXED_REPLIES[request.path] };
    }
    this.process.hasRun = true;
    if (request.method === 'DELETE') {
      this.poll();
    }
    const answered = this.audit.arrived(token, write, request.headers?.[REQUEST_ID_HEADER]);
    const headers = { ...request.headers, authorization: `Bearer ${token}` };
    const reply = await this.router.handle({ ...request, headers });
    answered(reply);
    return reply;
  }

  /** Call after each event. */
  check(): void {
    if (this.process.hasRun) {
      this.process.hasRun = false;
      this.audit.storeChanged();
    }
  }

  private hasUnwrittenSettings(deviceId: string): boolean {
    const held = this.services.presences.findOnline(deviceId)?.state.snapshot;
    return !!held && held.revision !== this.store.reported(deviceId).settings?.revision;
  }

  private poll(): void {
    const { process, services, world } = this;
    process.after(world.random.between(1, POLL_MS), () => services.changes.apply());
  }
}
