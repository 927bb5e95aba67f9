import { BOOKS, chapterCount } from '@mens-social/core/scripture/books';
import type { Phone } from './phone';

/** The stores of his reading and its Scripture, for a `Phone`. */
export const loadReading = async () => ({
  ...(await import('@/store/reading/reads')),
  ...(await import('@/store/reading/plan')),
  ...(await import('@/store/reading/place')),
  ...(await import('@/store/reading/scripture')),
  ...(await import('@/store/reading/scripture-cache')),
  ...(await import('@/store/reading/scripture-ahead')),
  ...(await import('@/store/notes/passages')),
  ...(await import('@/store/reading/translations')),
  ...(await import('@/store/settings')),
  ...(await import('@/store/reading/kept-verses')),
});

/** Fetches every chapter in order, as the reader does when it opens one. */
export function readWholeBible({ stores }): Promise<void> {
  const titles = BOOKS.flatMap((book) => Array.from({ length: chapterCount(book) }, (_, at) => `${book} ${at + 1}`));
  return stores.refresh(stores.chapters, titles);
}

/** What Scripture takes in the phone's storage, keys included. */
export const scriptureBytes = ({ storage }: Phone): number =>
  [...storage]
    .filter(([key]) => /:(scripture|catalogue|plan-days)/.test(key))
    .reduce((sum, entry) => sum + Buffer.byteLength(entry.join('')), 0);
