import type { Compilable } from 'kysely';
import type { Db } from './tables';

/**
 * Builds a query with one parameter once, for the lookups that every robot and phone makes after a
 * restart. Building it each time doubles its cost, to 50 µs.
 */
export function precompile<Row>(db: Db, query: Compilable<Row>): (key: string) => Promise<Row[]> {
  const compiled = query.compile();
  return async key => (await db.executeQuery<Row>({ ...compiled, parameters: [key] })).rows;
}
