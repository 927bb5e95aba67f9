import { BOOKS, chapterCount } from '@mens-social/core/scripture/books';
import type { Phone } from './phone';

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
