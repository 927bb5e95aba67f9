import type { Ticket, TicketStatus } from '@mens-social/core/support/schemas';
import { dated } from '@mens-social/core/wire';
import { recordActivity } from '../activity/record';
import type { Context } from '../context';
import { OperatorError } from '../errors';

/** A ticket as the editor sees it. */
export type DeskTicket = Omit<Ticket, 'hasLog'> & { log: string | null; displayName: string; email: string };

/** Oldest first. */
export async function listTickets(
  ctx: Context,
  filter: { status?: TicketStatus; idStart?: string },
): Promise<DeskTicket[]> {
  let tickets = ctx.db
    .selectFrom('tickets')
    .innerJoin('users', 'users.id', 'tickets.userId')
    .selectAll('tickets')
    .select(['displayName', 'email'])
    .orderBy('tickets.createdAt');
  if (filter.status) tickets = tickets.where('status', '=', filter.status);
  if (filter.idStart) tickets = tickets.where('tickets.id', 'like', `${filter.idStart}%`);
  return (await tickets.execute()).map(dated);
}

/** By its id, or by as much of the start of it as tells it from the others. */
export async function findTicket(ctx: Context, idStart: string): Promise<DeskTicket> {
  const [ticket, another] = /^[\da-f-]+$/i.test(idStart)
    ? await listTickets(ctx, { idStart: idStart.toLowerCase() })
    : [];
  if (!ticket) throw new OperatorError(`No ticket has the id ${idStart}.`);
  if (another)
    throw new OperatorError(`Several tickets' ids begin with ${idStart}. Give more of it; --json shows ids in full.`);
  return ticket;
}

export async function settleTicket(
  ctx: Context,
  idStart: string,
  change: { status: TicketStatus; answer?: string },
): Promise<DeskTicket> {
  const ticket = await findTicket(ctx, idStart);
  await ctx.write(async (trx) => {
    await trx.updateTable('tickets').set(change).where('id', '=', ticket.id).execute();
    if (change.answer && change.answer !== ticket.answer)
      await recordActivity(ctx, trx, { kind: 'support_answer', to: [ticket.userId], detail: ticket.id });
    trx.afterCommit(() => ctx.realtime.emitToUser(ticket.userId, 'support:changed'));
  });
  return { ...ticket, ...change };
}
