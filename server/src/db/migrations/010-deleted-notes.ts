import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .alterTable('notebooks')
    .addColumn('deletedCount', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await sql`insert into "notebooks" ("userId", "noteCount", "deletedCount")
    select "userId", 0, count(*) from "notes" where "text" is null group by "userId"
    on conflict ("userId") do update set "deletedCount" = excluded."deletedCount"`.execute(db);
}
