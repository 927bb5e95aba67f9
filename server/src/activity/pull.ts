import { hash } from 'node:crypto';
import { DAY_MS } from '@mens-social/core/days';
import { ACTIVITY_DAYS, type ActivityPull } from '@mens-social/core/activity/schemas';
import { sql } from 'kysely';
import { membershipsOf } from '../access/membership';
import { epochVersion } from '../sync/epoch';
import type { Section } from '../sync/sections';
import { listActivity } from './list';

/** The first page of Activity. The cursor is a hash of the versions. */
export const activitySection: Section<ActivityPull, 'epoch' | 'activityCounter' | 'oldestActivity' | 'groupNames'> = {
  versions: {
    epoch: epochVersion,
    // Raised by each write that changes one of his items, or the check-in, comment or member that it describes.
    activityCounter: (db, param) =>
      db
        .selectFrom('sectionVersions')
        .select('version')
        .where('userId', '=', param('userId'))
        .where('section', '=', sql.lit('activity')),
    // Changes when an item grows too old to be shown.
    oldestActivity: (db, param) =>
      db
        .selectFrom('activity')
        .select(({ fn }) => fn.min('createdAt').as('oldest'))
        .where('userId', '=', param('userId'))
        .where('createdAt', '>', sql<number>`${param('now')} - ${sql.lit(ACTIVITY_DAYS * DAY_MS)}`),
    // Items name their group, and are shown only while he is in it.
    groupNames: (db, param) =>
      membershipsOf(db, param('userId'))
        .innerJoin('groups', 'groups.id', 'groupId')
        .select(sql`string_agg("id" || "name", '' order by "id")`.as('names')),
  },
  async pull(ctx, { user, cursor: held, versions: { epoch, activityCounter, oldestActivity, groupNames } }) {
    const cursor = hash('sha1', [epoch, activityCounter, oldestActivity, groupNames].join(), 'base64url');
    return { page: cursor === held ? null : await listActivity(ctx, user.id), cursor, more: false };
  },
};
