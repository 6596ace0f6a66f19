/** Kysely over a `Connection`. Its own SQLite driver would hold up reads behind a waiting write. */
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import type { Connection, Synchronous } from './Connection';

/** One caller's use of the connection: a single statement, or a transaction. */
class Lease implements DatabaseConnection {
  private endTransaction?: () => void;

  constructor(
    private readonly connection: Connection,
    private readonly synchronous: Synchronous,
  ) {}

  async executeQuery<R>(query: CompiledQuery): Promise<QueryResult<R>> {
    const execute = (): QueryResult<R> => this.execute(query);
    return this.endTransaction ? this.connection.attempt(execute) : this.connection.run(execute);
  }

  streamQuery(): never {
    throw new Error('Streaming is not supported');
  }

  async begin(): Promise<void> {
    this.endTransaction = await this.connection.begin(this.synchronous);
  }

  async end(how: 'commit' | 'rollback'): Promise<void> {
    const { connection } = this;
    // SQLite rolls back by itself when the disk is full.
    if (how === 'commit' || connection.sqlite.inTransaction) {
      connection.attempt(() => connection.prepare(how).run());
    }
  }

  async release(): Promise<void> {
    this.endTransaction?.();
  }

  private execute<R>({ sql, parameters }: CompiledQuery): QueryResult<R> {
    const statement = this.connection.prepare(sql);
    if (!statement.readonly && !this.endTransaction) {
      this.connection.setSynchronous(this.synchronous);
    }
    if (statement.reader) {
      return { rows: statement.all(parameters) as R[] };
    }
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }
}

export function dialectFor(connection: Connection, synchronous: Synchronous): Dialect {
  const driver: Driver = {
    init: async () => undefined,
    acquireConnection: async () => new Lease(connection, synchronous),
    beginTransaction: (lease: Lease) => lease.begin(),
    commitTransaction: (lease: Lease) => lease.end('commit'),
    rollbackTransaction: (lease: Lease) => lease.end('rollback'),
    releaseConnection: (lease: Lease) => lease.release(),
    destroy: async () => undefined,
  };
  return {
    createDriver: () => driver,
    createAdapter: () => new SqliteAdapter(),
    createIntrospector: db => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
