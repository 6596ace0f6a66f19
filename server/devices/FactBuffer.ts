/**
 * Batches what robots report into one write a second, which keeps the disk out of the command
 * path. A crash loses at most that second, and the robot says it all again when it reconnects.
 */
import { sql } from 'kysely';
import { every, systemClock, type Cancel } from '../../protocol/clock';
import { oneAtATime } from '../../protocol/oneAtATime';
import { isoTime, type Db } from '../db/tables';
import type { RobotFacts } from '../relay/ports';

const FLUSH_MS = 1000;
const ROWS_PER_STATEMENT = 500;

const json = (value: object | undefined): string | null => (value ? JSON.stringify(value) : null);

export class FactBuffer {
  private readonly waiting = new Map<string, RobotFacts>();
  private readonly inTurn = oneAtATime();
  readonly stop: Cancel;

  constructor(
    private readonly db: Db,
    onError: (error: unknown) => void,
  ) {
    this.stop = every(systemClock, FLUSH_MS, () => this.flush().catch(onError));
  }

  keep(deviceId: string, facts: RobotFacts): void {
    this.waiting.set(deviceId, { ...this.waiting.get(deviceId), ...facts });
  }

  /** Resolves once everything kept so far is in the database. */
  flush(): Promise<void> {
    return this.inTurn(() => this.writeWaiting());
  }

  private async writeWaiting(): Promise<void> {
    const batch = [...this.waiting];
    for (let start = 0; start < batch.length; start += ROWS_PER_STATEMENT) {
      const part = batch.slice(start, start + ROWS_PER_STATEMENT);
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
    }
  }
}
