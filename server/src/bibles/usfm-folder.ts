import { join } from 'node:path';
import { OperatorError } from '../errors';
import { listFolder, readBytes } from '../input-files';
import type { Book } from './bible';
import { inEnglishNumbering } from './numbering';
import { bookOfUsfm, readUsfm } from './usfm';
import { UsfmError } from './usfm-markers';

/** A book with every word linked to its Hebrew is about this large. */
const BOOK_MEGABYTES = 20;
/** A file with more faults than the Psalms have chapters is not worth listing to its end. */
const MOST_FAULTS = 150;

export interface UsfmFolder {
  /** The books that have a chapter fit to use. */
  books: Map<string, Book>;
  /** One line for each file, book or chapter that is not used, with the reason. */
  leftOut: string[];
}

interface UsfmFile {
  book?: string;
  chapters: Book;
  leftOut: string[];
}

function readBook(file: string, usfm: string): UsfmFile {
  try {
    const book = bookOfUsfm(usfm);
    const { chapters, faults } = book ? readUsfm(usfm) : { chapters: [], faults: [] };
    if (!book || (!faults.length && !chapters.flat().length))
      return { chapters: [], leftOut: [`${file}: It holds no verse of the 66 books.`] };
    const faulty = faults.slice(0, MOST_FAULTS).map(({ chapter, message, at }) => {
      const line = usfm.slice(0, at).split(/\r\n?|\n/).length;
      return `${chapter ? `${book} ${chapter}` : `Part of ${book}`} (${file}, line ${line}): ${message}`;
    });
    const numbered = inEnglishNumbering(book, chapters);
    return { book, chapters: numbered.chapters, leftOut: [...faulty, ...numbered.leftOut] };
  } catch (error) {
    if (!(error instanceof UsfmError)) throw error;
    return { chapters: [], leftOut: [`${file}: ${error.message}`] };
  }
}

export async function readUsfmFolder(folder: string): Promise<UsfmFolder> {
  const files = (await listFolder(folder)).filter((name) => /^[^.].*\.u?sfm$/i.test(name)).sort();
  if (!files.length) throw new OperatorError(`${folder} holds no .usfm or .sfm file.`);
  const read: UsfmFolder = { books: new Map(), leftOut: [] };
  const fileOfBook = new Map<string, string>();
  for (const file of files) {
    // Always UTF-8: a guess at the encoding would take one damaged byte for another alphabet, and garble the book.
    const usfm = (await readBytes(join(folder, file), BOOK_MEGABYTES)).toString();
    const { book, chapters, leftOut } = readBook(file, usfm);
    read.leftOut.push(...leftOut);
    if (!book) continue;
    if (fileOfBook.has(book))
      throw new OperatorError(`${book} is in both ${fileOfBook.get(book)} and ${file}. Remove one, and import again.`);
    fileOfBook.set(book, file);
    if (chapters.flat().length) read.books.set(book, chapters);
  }
  return read;
}
