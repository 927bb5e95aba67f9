import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import { OperatorError } from '../errors';
import type { Database } from './database';
import { up as accounts } from './migrations/001-accounts';
import { up as verses } from './migrations/002-verses';
import { up as notes } from './migrations/003-notes';
import { up as habits } from './migrations/004-habits';
import { up as media } from './migrations/005-media';
import { up as groups } from './migrations/006-groups';
import { up as checkIns } from './migrations/007-checkins';
import { up as moderation } from './migrations/008-moderation';
import { up as doneDays } from './migrations/009-done-days';
import { up as deletedNotes } from './migrations/010-deleted-notes';
import { up as frozenRankings } from './migrations/011-frozen-rankings';
import { up as records } from './migrations/012-records';
import { up as accountSafety } from './migrations/013-account-safety';
import { up as bibles } from './migrations/014-bibles';
import { up as honestCheckIns } from './migrations/015-honest-check-ins';
import { up as groupRevisions } from './migrations/016-group-revisions';
import { up as groupLife } from './migrations/017-group-life';
import { up as activity } from './migrations/018-activity';
import { up as noticesAndPrayers } from './migrations/019-notices-and-prayers';
import { up as sectionVersions } from './migrations/020-section-versions';
import { up as groupWeek } from './migrations/021-group-week';
import { up as passwordChanges } from './migrations/022-password-changes';
import { up as email } from './migrations/023-email';
import { up as noteDays } from './migrations/024-note-days';
import { up as clusteredMemberships } from './migrations/025-clustered-memberships';

/** Append only: a migration's number is its place here, and released databases have recorded it. */
const MIGRATIONS = [
  accounts,
  verses,
  notes,
  habits,
  media,
  groups,
  checkIns,
  moderation,
  doneDays,
  deletedNotes,
  frozenRankings,
  records,
  accountSafety,
  bibles,
  honestCheckIns,
  groupRevisions,
  groupLife,
  activity,
  noticesAndPrayers,
  sectionVersions,
  groupWeek,
  passwordChanges,
  email,
  noteDays,
  clusteredMemberships,
];

/** One transaction under one lock, so processes that start together migrate once, and a failure changes nothing. */
export async function migrate(database: Database): Promise<void> {
  await database.transact(async (db) => {
    if (database.kind === 'postgres') {
      await sql`select pg_advisory_xact_lock(hashtext('mens-social migrations'))`.execute(db);
      // Socket.IO's adapter keeps an event here for half a minute when it is too long for NOTIFY.
      await sql`create unlogged table if not exists "largeEvents"
        (id bigserial primary key, created_at timestamptz default now(), payload bytea)`.execute(db);
    }
    await db.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('number', 'integer', (column) => column.primaryKey())
      .execute();

    const applied = (await db.selectFrom('migrations').select('number').execute()).length;
    if (applied > MIGRATIONS.length)
      throw new OperatorError('This database was written by a newer release. Upgrade the server to open it.');

    for (const [index, up] of MIGRATIONS.entries()) {
      if (index < applied) continue;
      await up(db as unknown as Kysely<unknown>, database.kind);
      await db
        .insertInto('migrations')
        .values({ number: index + 1 })
        .execute();
    }
  });
}
