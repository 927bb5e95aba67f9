import { starterVerse } from '../../src/reading/starter';
import { ok } from './client';

/** Sends these days as read in one request, as a phone does after a time offline. */
export function readDays(man, dates: string[]) {
  const records = dates.map((id) => ({ id, reference: starterVerse(id).reference, readAt: Date.parse(id) }));
  return ok(man.post('/sync/reads', { records }));
}
