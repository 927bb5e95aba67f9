import { z } from 'zod';
import type { Disk } from './disk';

export interface WaitingWrite<Payload> {
  payload: Payload;
  /** `stalled` has used up its quick retries, and is now tried about once a minute. */
  state: 'waiting' | 'stalled' | 'refused';
  /** Why it is stalled: "Offline", or a sentence. */
  cause?: string;
  refusal?: string;
  /** The code that the server gave with the refusal. */
  code?: string;
}

export type WaitingWrites<Payload> = ReadonlyMap<string, WaitingWrite<Payload>>;

export const outboxKey = (kind: string, record: string): string => `outbox:${kind}:${record}`;

export function readWaiting<Payload>(
  disk: Disk,
  kind: string,
  payload: z.ZodType<Payload>,
): Promise<Map<string, WaitingWrite<Payload>>> {
  const verdict = {
    state: z.enum(['waiting', 'refused']),
    refusal: z.string().optional(),
    code: z.string().optional(),
  };
  return disk.getAll(outboxKey(kind, ''), z.object({ payload, ...verdict }));
}
