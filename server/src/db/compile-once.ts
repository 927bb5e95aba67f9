import { sql } from 'kysely';
import type { Compilable, CompiledQuery, Expression, RawBuilder } from 'kysely';
import type { Db } from './database';

/** Gives the SQL parameter that each run fills with the value of that name. */
export type Param<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

/** For a part of a query that serves both ordinary queries and those compiled once. */
export type Operand<Value> = Value | Expression<Value>;

class Blank<Values> {
  constructor(readonly name: keyof Values) {}
}

const placeholders = new WeakMap<Db, string>();

/** `?` or `$1`, which tells the two databases apart. */
function dialectOf(db: Db): string {
  let placeholder = placeholders.get(db);
  if (!placeholder) placeholders.set(db, (placeholder = sql.val(0).compile(db).sql));
  return placeholder;
}

/**
 * Builds a query's SQL once, and returns a function that runs it for its rows. Building takes Kysely several times as
 * long as SQLite takes to answer, which matters on the path of every request, feed page and check-in, and nowhere else.
 */
export function compileOnce<Values, Row>(
  build: (db: Db, param: Param<Values>) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const byDialect: Record<string, CompiledQuery<Row>> = {};
  const isBlank = (parameter: unknown): parameter is Blank<Values> => parameter instanceof Blank;
  return async (db, values) => {
    const query = (byDialect[dialectOf(db)] ??= build(db, (name) => sql`${new Blank<Values>(name)}`).compile());
    const parameters = query.parameters.map((parameter) => (isBlank(parameter) ? values[parameter.name] : parameter));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
