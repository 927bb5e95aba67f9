import { DAY_MS } from '@mens-social/core/days';
import type { Context } from '../context';
import { oldestKept } from './items';

const NOTIFICATION_KEPT_MS = 30 * DAY_MS;
/** Few enough that other writes never wait long. */
const MEN_PER_WRITE = 500;

export async function sweepActivity(ctx: Context): Promise<void> {
  const now = ctx.now();
  await ctx.write(async (trx) => {
    await trx
      .deleteFrom('announcements')
      .where('createdAt', '<', now - NOTIFICATION_KEPT_MS)
      .execute();
    await trx.deleteFrom('notificationLog').where('repeatsAt', '<=', now).execute();
  });
  const men = (await ctx.db.selectFrom('users').select('id').execute()).map(({ id }) => id);
  while (men.length > 0) {
    const batch = men.splice(-MEN_PER_WRITE);
    await ctx.write((trx) =>
      trx.deleteFrom('activity').where('userId', 'in', batch).where('createdAt', '<=', oldestKept(ctx)).execute(),
    );
  }
}
