import { ticketStatusSchema } from '@mens-social/core/support/schemas';
import type { TicketStatus } from '@mens-social/core/support/schemas';
import { textSchema } from '@mens-social/core/wire';
import { Option } from 'commander';
import type { Command } from 'commander';
import { OperatorError } from '../errors';
import { findTicket, listTickets, settleTicket } from '../support/desk';
import { printRecord, printTable } from './output';
import type { OutputOptions } from './output';
import { withContext } from './with-context';

const answerSchema = textSchema('The answer', 2000);

export function addTicketCommands(program: Command): void {
  const tickets = program.command('tickets').description("read and answer members' support messages");
  const command = (name: string, description: string): Command =>
    tickets.command(name).description(description).option('--json', 'print JSON');
  const aboutOne = (name: string, description: string): Command =>
    command(name, description).argument('<id>', "the ticket's id, or the start of it");

  command('list', 'list tickets, oldest first')
    .addOption(new Option('--status <status>', 'only those with this status').choices(ticketStatusSchema.options))
    .action(async ({ status, json }: OutputOptions & { status?: TicketStatus }) =>
      printTable(
        await withContext((ctx) => listTickets(ctx, { status })),
        {
          ID: ({ id }) => id.slice(0, 8),
          Sent: ({ createdAt }) => createdAt.slice(0, 10),
          Status: (ticket) => ticket.status,
          Type: ({ type, log }) => (log ? `${type}, log` : type),
          From: ({ displayName }) => displayName,
          Message: ({ text }) => text,
        },
        { json, empty: status ? `No ${status} tickets.` : 'No tickets.' },
      ),
    );

  aboutOne('show', 'show a ticket in full, with any error log').action(async (id: string, options: OutputOptions) =>
    printRecord({ ...(await withContext((ctx) => findTicket(ctx, id))) }, options),
  );

  aboutOne('answer', 'answer a ticket; the member is told, and reads it under Support')
    .argument('<text...>', 'the answer, which replaces any earlier one')
    .action(async (id: string, words: string[], options: OutputOptions) => {
      const { data: answer, error } = answerSchema.safeParse(words.join(' '));
      if (error) throw new OperatorError(error.issues[0]?.message);
      printRecord({ ...(await withContext((ctx) => settleTicket(ctx, id, { status: 'answered', answer }))) }, options);
    });

  aboutOne('close', 'close a ticket, keeping any answer').action(async (id: string, options: OutputOptions) =>
    printRecord({ ...(await withContext((ctx) => settleTicket(ctx, id, { status: 'closed' }))) }, options),
  );
}
