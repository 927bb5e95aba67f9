import { randomUUID } from 'node:crypto';
import type { NewTicket, Ticket } from '@mens-social/core/support/schemas';
import { dated } from '@mens-social/core/wire';
import type { Page } from '@mens-social/core/wire';
import type { Context } from '../context';
import { newestFirst } from '../db/paging';
import type { SupportTables } from '../db/tables/support';
import { idTaken } from '../errors';
import { spend } from '../throttle';

const TICKETS_PER_HOUR = 30;

const presentTicket = ({ log, ...row }: SupportTables['tickets']): Ticket => ({ ...dated(row), hasLog: log !== null });

export function listOwnTickets(ctx: Context, userId: string, cursor?: string, size = 50): Promise<Page<Ticket>> {
  return newestFirst(
    ctx.db.selectFrom('tickets').selectAll().where('userId', '=', userId),
    { cursor, size },
    presentTicket,
  );
}

export function openTicket(ctx: Context, userId: string, ticket: NewTicket): Promise<Ticket> {
  const { id = randomUUID(), type, text, appVersion = '' } = ticket;
  return ctx.write(async (trx) => {
    const created = await trx
      .insertInto('tickets')
      .values({ id, userId, type, text, appVersion, log: ticket.log || null, status: 'open', createdAt: ctx.now() })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (created) await spend(ctx, trx, [{ key: `tickets ${userId}`, limit: TICKETS_PER_HOUR }]);

    const stored = created ?? (await trx.selectFrom('tickets').selectAll().where('id', '=', id).executeTakeFirst());
    if (stored?.userId !== userId) throw idTaken();
    return presentTicket(stored);
  });
}
