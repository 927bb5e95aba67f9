import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './database';

class Slot {
  constructor(readonly name: string) {}
}

const slots = new Proxy({}, { get: (_, name: string) => new Slot(name) });

/**
 * Builds a hot query's SQL once instead of on every call, and returns a function that runs it for its rows.
 * `build` sees stand-ins for the values: it may hand them to Kysely, but not branch or compute on them, or use a list.
 */
export function compileOnce<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, values) => {
    const dialect = db.getExecutor().adapter;
    let query = byDialect.get(dialect);
    if (!query) byDialect.set(dialect, (query = build(db, slots as Values).compile()));
    const parameters = query.parameters.map((slot) =>
      slot instanceof Slot ? values[slot.name as keyof Values] : slot,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
