import type { Context } from '../context';
import type { Trx } from '../db/database';
import { writeRecord } from '../sync/write';
import { hasMailbox } from './mailbox';
import { settingRules } from './service';
import { loadUser } from '../users/queries';

/** Changes his setting as a phone would, so that every phone of his shows it. Call it with the user locked. */
export async function switchEmailOff(ctx: Context, trx: Trx, userId: string): Promise<void> {
  const user = { ...(await loadUser(trx, userId)), tokenHash: '' };
  await writeRecord({ ctx, trx, user, now: ctx.now() }, settingRules, {
    id: 'emailOn',
    propose: (_known, clock) => ({ value: false, at: clock.arrival, id: 'emailOn' }),
  });
}

/** Turns email off, and has him confirm his address before it comes on again. Call it with the user locked. */
export async function closeMailbox(ctx: Context, trx: Trx, userId: string): Promise<void> {
  if (!(await hasMailbox(trx, userId))) return;
  await switchEmailOff(ctx, trx, userId);
  await trx.deleteFrom('mailboxes').where('userId', '=', userId).execute();
}
