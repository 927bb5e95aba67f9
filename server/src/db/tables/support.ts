import type { Ticket } from '@mens-social/core/support/schemas';

export interface SupportTables {
  tickets: Omit<Ticket, 'createdAt' | 'hasLog'> & { createdAt: number; log: string | null };
}
