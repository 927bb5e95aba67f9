import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import { key, owner, required } from './columns';

const NINETY_DAYS = sql.lit(90 * 86_400_000);

async function createTables({ schema }: Kysely<unknown>): Promise<void> {
  const whereSet = (table: string, column: string) =>
    schema.createIndex(`${table}_${column}`).on(table).column(column).where(sql.ref(column), 'is not', null);
  const steps = [
    schema
      .createTable('activity')
      .addColumn('userId', 'text', owner)
      .addColumn('key', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('kind', 'text', required)
      .addColumn('actorId', 'text', (column) => column.references('users.id').onDelete('cascade'))
      .addColumn('otherId', 'text', (column) => column.references('users.id').onDelete('set null'))
      .addColumn('groupId', 'text')
      .addColumn('checkInId', 'text')
      .addColumn('commentId', 'text')
      .addColumn('detail', 'text')
      .addColumn('unread', 'integer', required)
      .addColumn('readAt', 'bigint')
      .addColumn('createdAt', 'bigint', required)
      .addPrimaryKeyConstraint('activityKey', ['userId', 'key']),
    schema.createIndex('activityInOrder').on('activity').columns(['userId', 'createdAt', 'id']),
    schema
      .createIndex('activityUnread')
      .on('activity')
      .columns(['userId', 'unread', 'createdAt'])
      .where('unread', '=', 1),
    ...['actorId', 'otherId', 'checkInId'].map((column) => whereSet('activity', column)),
    schema
      .createTable('announcements')
      .addColumn('id', 'text', key)
      .addColumn('userId', 'text', required)
      .addColumn('key', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addForeignKeyConstraint('announcementsItem', ['userId', 'key'], 'activity', ['userId', 'key'], (item) =>
        item.onDelete('cascade'),
      ),
    schema.createIndex('announcementsByItem').on('announcements').columns(['userId', 'key']),
    schema.alterTable('reports').addColumn('groupId', 'text'),
    schema.alterTable('reports').addColumn('photoKey', 'text'),
    schema.alterTable('reports').addColumn('mailDueAt', 'bigint'),
    ...['photoKey', 'mailDueAt'].map((column) => whereSet('reports', column)),
    schema.alterTable('tickets').addColumn('log', 'text'),
  ];
  for (const step of steps) await step.execute();
}

/** Activity begins with the sharpens and comments of the last 90 days, and whatever still waited in the inbox. */
async function fillActivity(db: Kysely<unknown>): Promise<void> {
  const since = sql`(select max("createdAt") - ${NINETY_DAYS} from "checkIns")`;
  const sharpen = (column: string, offset: number) => sql`(select s.${sql.id(column)} from "sharpens" s
    where s."checkInId" = c."id" and not exists (select 1 from "blocks" b
      where (b."userId" = c."userId" and b."blockedId" = s."userId")
         or (b."userId" = s."userId" and b."blockedId" = c."userId"))
    order by s."createdAt" desc, s."userId" limit 1 offset ${sql.lit(offset)})`;
  const keyOfWaiting = sql`case n."kind" when 'sharpen' then 'sharpen:' || n."checkInId"
    else coalesce(n."commentId", n."id") end`;
  const steps = [
    sql`insert into "activity"
      ("userId", "key", "id", "kind", "actorId", "otherId", "groupId", "checkInId", "unread", "readAt", "createdAt")
      select c."userId", 'sharpen:' || c."id", c."id", 'sharpen', ${sharpen('userId', 0)}, ${sharpen('userId', 1)},
        c."groupId", c."id", 0, ${sharpen('createdAt', 0)}, ${sharpen('createdAt', 0)}
      from "checkIns" c where c."sharpenCount" > 0 and ${sharpen('createdAt', 0)} > ${since}`,
    sql`insert into "activity"
      ("userId", "key", "id", "kind", "actorId", "groupId", "checkInId", "commentId", "unread", "createdAt")
      select c."userId", m."id", m."id", 'comment', m."userId", c."groupId", c."id", m."id", 0, m."createdAt"
      from "comments" m join "checkIns" c on c."id" = m."checkInId"
      where m."deleted" = 0 and m."userId" != c."userId" and m."createdAt" > ${since}`,
    sql`insert into "activity" ("userId", "key", "id", "kind", "actorId", "groupId", "detail", "unread", "createdAt")
      select "userId", "id", "id", "kind", "actorId", "groupId",
        case "kind" when 'milestone' then replace("title", ' days in a row', '') end, 0, "createdAt"
      from "notifications" where "kind" not in ('sharpen', 'comment')`,
    sql`insert into "announcements" ("id", "userId", "key", "createdAt")
      select n."id", n."userId", a."key", n."createdAt"
      from "notifications" n join "activity" a on a."userId" = n."userId" and a."key" = ${keyOfWaiting}`,
    sql`update "activity" set "unread" = 1, "readAt" = null
      where ("userId", "key") in (select "userId", "key" from "announcements")`,
    sql`drop table "notifications"`,
  ];
  for (const step of steps) await step.execute(db);
}

/** An open report holds the photo that its check-in or member has now. */
async function holdReportedPhotos(db: Kysely<unknown>): Promise<void> {
  const ofTarget = (table: string, column: string) =>
    sql`(select t.${sql.id(column)} from ${sql.id(table)} t where t."id" = "reports"."targetId")`;
  await sql`update "reports" set "groupId" = ${ofTarget('checkIns', 'groupId')},
    "photoKey" = case "targetType"
      when 'checkin' then ${ofTarget('checkIns', 'photoKey')} when 'member' then ${ofTarget('users', 'photoKey')} end
    where "state" = 'open'`.execute(db);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTables(db);
  await fillActivity(db);
  await holdReportedPhotos(db);
}
