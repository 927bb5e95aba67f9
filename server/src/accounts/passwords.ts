import { createQueue } from '@mens-social/core/queue';
import { hash, verify } from '@node-rs/argon2';

// The same password can arrive composed from one keyboard and decomposed from another.
const composed = (password: string): string => password.normalize('NFC');

/** One hash at a time, so that a crowd signing in leaves the other cores and pool threads to everyone else. */
const inTurn = createQueue();

/** argon2id, at the cost that OWASP recommends. */
export function hashSecret(secret: string): Promise<string> {
  return inTurn(() => hash(composed(secret), { memoryCost: 19_456, timeCost: 2, parallelism: 1 }));
}

/** Takes as long with no hash to check, so that timing does not tell who has an account. */
export async function matchesHash(secret: string, stored: string | null | undefined): Promise<boolean> {
  if (stored) return inTurn(() => verify(stored, composed(secret)));
  await hashSecret(secret);
  return false;
}
