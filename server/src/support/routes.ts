import { newTicketSchema, ticketSchema } from '@mens-social/core/support/schemas';
import { pageQuerySchema, pageSchema } from '@mens-social/core/wire';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { listOwnTickets, openTicket } from './service';

export function supportRoutes(app: App, ctx: Context): void {
  app.get(
    '/support',
    {
      schema: {
        summary: 'His own tickets, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(ticketSchema) },
      },
    },
    ({ user, query }) => listOwnTickets(ctx, user.id, query.cursor),
  );

  app.post(
    '/support',
    {
      schema: {
        summary: 'Report a problem or make a suggestion',
        body: newTicketSchema,
        response: { 200: ticketSchema },
      },
    },
    ({ user, body }) => openTicket(ctx, user.id, body),
  );
}
