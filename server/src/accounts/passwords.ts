import { hash, verify } from '@node-rs/argon2';
import { createFairQueue } from '../fair-queue';

// The same password can arrive composed from one keyboard and decomposed from another.
const composed = (password: string): string => password.normalize('NFC');

/** One hash at a time, so that a crowd signing in leaves the other cores and pool threads to everyone else. */
const inTurn = createFairQueue();

/** argon2id, at the cost that OWASP recommends. `lane` names who is asking, and waits behind itself only. */
export function hashSecret(secret: string, lane = ''): Promise<string> {
  return inTurn(lane, () => hash(composed(secret), { memoryCost: 19_456, timeCost: 2, parallelism: 1 }));
}

/** Takes as long with no hash to check, so that timing does not tell who has an account. */
export async function matchesHash(secret: string, stored: string | null | undefined, lane: string): Promise<boolean> {
  if (stored) return inTurn(lane, () => verify(stored, composed(secret)));
  await hashSecret(secret, lane);
  return false;
}
