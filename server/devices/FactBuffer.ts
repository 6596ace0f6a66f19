/**
 * Batches what robots report and writes it once a second, which keeps the disk out of the command
 * path. A crash loses at most that second, and the robot says it all again when it reconnects.
 */
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { every, systemClock, type Cancel } from '../../protocol/clock';
import { oneAtATime } from '../../protocol/oneAtATime';
import { isoTime, type Db } from '../db/tables';
import type { RobotFacts } from '../relay/ports';

const FLUSH_MS = 1000;
// A write blocks the process, so it is kept short and commands pass between two.
const ROWS_PER_STATEMENT = 40;

const json = (value: object | undefined): string | null => (value ? JSON.stringify(value) : null);

export class FactBuffer {
  private readonly waiting = new Map<string, RobotFacts>();
  private readonly inTurn = oneAtATime();
  readonly stop: Cancel;

  constructor(
    private readonly db: Db,
    onError: (error: unknown) => void,
  ) {
    let flushing: Promise<unknown> | undefined;
    this.stop = every(systemClock, FLUSH_MS, () => {
      flushing ??= this.flush()
        .catch(onError)
        .finally(() => (flushing = undefined));
    });
  }

  keep(deviceId: string, facts: RobotFacts): void {
    this.waiting.set(deviceId, { ...this.waiting.get(deviceId), ...facts });
  }

  /** Resolves once everything kept so far is in the database. */
  async flush(): Promise<void> {
    const ids = [...this.waiting.keys()];
    for (let start = 0; start < ids.length; start += ROWS_PER_STATEMENT) {
      await this.write(ids.slice(start, start + ROWS_PER_STATEMENT));
      await nextTurn();
    }
  }

  /** Brings one account's rows up to date before a read, without waiting for everyone else's. */
  async flushOwnedBy(ownerId: string): Promise<void> {
    if (this.waiting.size > 0) {
      const owned = this.db.selectFrom('devices').select('id').where('ownerId', '=', ownerId);
      await this.write((await owned.execute()).map(({ id }) => id));
    }
  }

  private write(ids: string[]): Promise<void> {
    return this.inTurn(async () => {
      const part = ids.flatMap(id => {
        const facts = this.waiting.get(id);
        return facts ? [[id, facts] as const] : [];
      });
      if (part.length === 0) {
        return;
      }
      const rows = part.map(
        ([id, { settings, capabilities, firmwareVersion, lastSeenAt }]) =>
          sql`(${id}, ${json(settings)}, ${json(capabilities)}, ${firmwareVersion ?? null}, ${lastSeenAt ?? null})`,
      );
      await sql`
        with fact (id, settings, capabilities, firmware_version, last_seen_at)
          as (values ${sql.join(rows)})
        update devices set
          settings_updated_at = case
            when fact.settings is null or fact.settings = devices.settings
            then devices.settings_updated_at else ${isoTime()} end,
          settings = coalesce(fact.settings, devices.settings),
          capabilities = coalesce(fact.capabilities, devices.capabilities),
          firmware_version = coalesce(fact.firmware_version, devices.firmware_version),
          last_seen_at = coalesce(fact.last_seen_at, devices.last_seen_at)
        from fact where fact.id = devices.id`.execute(this.db.withoutPlugins());
      // Facts that were replaced during the write, or that a failed write left, wait for the next.
      part.forEach(([id, facts]) => this.waiting.get(id) === facts && this.waiting.delete(id));
    });
  }
}
