import type { CheckInChange, ResponseChange } from '@mens-social/core/groups/events';
import type { Notice } from '@mens-social/core/groups/notice';
import type { ScoreMove } from '@mens-social/core/groups/presence';
import { sql } from 'kysely';
import { membersOf } from '../access/membership';
import type { Context } from '../context';
import type { Db, Trx } from '../db/database';
import type { CheckInRow } from '../db/tables/checkins';
import { countResponses } from './cards';
import { reviseGroup } from './revision';
import type { Revision } from './revision';

/** Each member of the group from whom a block hides one of these men, and which one. Admins see past blocks. */
function blindSpots(db: Db, groupId: string, userIds: string[], respondersTo = '') {
  const men = sql`(select "id" from "users" where "id" in (${sql.join(userIds)})
    union select "userId" from "sharpens" where "checkInId" = ${respondersTo}
    union select "userId" from "comments" where "checkInId" = ${respondersTo})`;
  const blocks = sql<{ readerId: string; hiddenId: string }>`(
    select "userId" as "readerId", "blockedId" as "hiddenId" from "blocks" where "blockedId" in ${men}
    union all select "blockedId", "userId" from "blocks" where "userId" in ${men})`;
  return membersOf(db, groupId)
    .innerJoin(blocks.as('block'), 'block.readerId', 'memberships.userId')
    .select(['readerId', 'hiddenId'])
    .where('role', '!=', 'admin')
    .execute();
}

/** `hasBlocks: false` spares the query for who must not hear of it. They still get the author's new score. */
export async function broadcastCheckIn(
  trx: Trx,
  revision: Revision,
  author: { id: string; hasBlocks?: boolean },
  change: CheckInChange & { move?: ScoreMove },
): Promise<void> {
  const { move } = change;
  revision.tell(change);
  if (author.hasBlocks === false) return;
  const hidden = (await blindSpots(trx, revision.step.groupId, [author.id])).map(({ readerId }) => readerId);
  revision.tellInstead(hidden, { name: 'group:advanced', move });
}

/** To those from whom a block hides its author, the group has no notice. */
export async function broadcastNotice(ctx: Context, trx: Trx, groupId: string, notice: Notice | null): Promise<void> {
  const revision = await reviseGroup(ctx, trx, groupId);
  revision.tell({ name: 'notice:changed', notice });
  if (!notice) return;
  const hidden = (await blindSpots(trx, groupId, [notice.author.id])).map(({ readerId }) => readerId);
  revision.tellInstead(hidden, { name: 'notice:changed', notice: null });
}

/** Call once the sharpen or comment is written. Each member is told the counts of what he can see. */
export async function broadcastResponse(
  trx: Trx,
  revision: Revision,
  { checkIn, responderId }: { checkIn: CheckInRow; responderId: string | null },
  response: ResponseChange<unknown>,
): Promise<void> {
  revision.tell({ ...response, ...(await countResponses(trx, checkIn.id)) });

  const parties = [checkIn.userId, responderId ?? checkIn.userId];
  const spots = await blindSpots(trx, checkIn.groupId, parties, checkIn.id);
  const hidden = spots.flatMap(({ readerId, hiddenId }) => (parties.includes(hiddenId) ? readerId : []));
  revision.tellInstead(hidden, { name: 'group:advanced' });
  for (const userId of new Set(spots.map(({ readerId }) => readerId)))
    if (!hidden.includes(userId))
      revision.tellInstead([userId], { ...response, ...(await countResponses(trx, checkIn.id, userId)) });
}
