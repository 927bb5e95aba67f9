import { sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';

/** A deleted account's rows take a while to erase. Whatever shows other men's rows leaves his out with this. */
export function isNotErased(userColumn: string): Expression<SqlBool> {
  return sql`not exists (select 1 from "erasures" where "erasures"."userId" = ${sql.ref(userColumn)})`;
}
