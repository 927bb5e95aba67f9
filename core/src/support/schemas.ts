import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, textSchema } from '../wire';

const TICKET_LOG_LENGTH = 8000;

export const ticketTypeSchema = z.enum(['problem', 'suggestion'], 'Choose problem or suggestion.');

export const ticketStatusSchema = z.enum(['open', 'answered', 'closed']);
export type TicketStatus = z.infer<typeof ticketStatusSchema>;

const ticketTextSchema = textSchema('The message', LIMITS.ticketMax, LIMITS.ticketMin);

export const newTicketSchema = z.object({
  id: idSchema.optional(),
  type: ticketTypeSchema,
  text: ticketTextSchema,
  appVersion: textSchema('The app version', 60, 0).optional(),
  /** The phone's error log, if he chose to attach it. */
  log: textSchema('The error log', TICKET_LOG_LENGTH, 0).optional(),
});
export type NewTicket = z.infer<typeof newTicketSchema>;

export const ticketSchema = z.object({
  id: z.string(),
  userId: z.string(),
  type: ticketTypeSchema,
  text: z.string(),
  appVersion: z.string(),
  status: ticketStatusSchema,
  answer: z.string().nullable(),
  hasLog: z.boolean(),
  createdAt: z.string(),
});
export type Ticket = z.infer<typeof ticketSchema>;
