import type { InvitePreview } from '@mens-social/core/groups/schemas';
import { membersOf } from '../access/membership';
import type { Context } from '../context';
import { limitGuesses } from '../throttle';
import { habitsInUse } from './habits';
import { codeNotFound, findGroupByCode } from './joining';

const WRONG_CODES_PER_HOUR = { fromOneNetwork: 100, fromAll: 2000 };

/** What anyone who holds a code may see. Too many wrong codes suspend this alone: joining has its own limit. */
export async function previewInvitation(ctx: Context, code: string, network: string): Promise<InvitePreview> {
  const group = await limitGuesses(
    ctx,
    [
      { key: `preview ${network}`, limit: WRONG_CODES_PER_HOUR.fromOneNetwork },
      { key: 'preview', limit: WRONG_CODES_PER_HOUR.fromAll },
    ],
    () => findGroupByCode(ctx.db, code),
  );
  if (!group) throw codeNotFound();
  const { name, policy, description, startDate, endDate } = group;
  if (policy === 'approval') return { name, policy };

  const { memberCount } = await membersOf(ctx.db, group.id)
    .select(({ fn }) => fn.countAll<number>().as('memberCount'))
    .executeTakeFirstOrThrow();
  return { name, policy, description, startDate, endDate, habits: habitsInUse(group), memberCount };
}
