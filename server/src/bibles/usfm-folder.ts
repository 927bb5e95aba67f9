import { join } from 'node:path';
import { OperatorError } from '../errors';
import { listFolder, readTextFile } from '../input-files';
import type { Book } from './bible';
import { bookOfUsfm, readUsfm } from './usfm';
import { UsfmError } from './usfm-markers';

/** A book with every word linked to its Hebrew is about this large. */
const BOOK_MEGABYTES = 20;

export interface UsfmFolder {
  books: Map<string, Book>;
  /** The files that hold no verse of the 66 books. */
  skipped: string[];
  /** The first fault of each file that has one, with its line. */
  problems: string[];
}

export async function readUsfmFolder(folder: string): Promise<UsfmFolder> {
  const files = (await listFolder(folder)).filter((name) => /^[^.].*\.u?sfm$/i.test(name)).sort();
  if (!files.length) throw new OperatorError(`${folder} holds no .usfm or .sfm file.`);
  const read: UsfmFolder = { books: new Map(), skipped: [], problems: [] };
  const fileOfBook = new Map<string, string>();
  for (const file of files) {
    const usfm = await readTextFile(join(folder, file), BOOK_MEGABYTES);
    try {
      const book = bookOfUsfm(usfm);
      const chapters = book ? readUsfm(usfm) : [];
      if (!book || chapters.flat().length === 0) read.skipped.push(file);
      else if (fileOfBook.has(book)) throw new UsfmError(`${book} is already in ${fileOfBook.get(book)}.`, 0);
      else {
        fileOfBook.set(book, file);
        read.books.set(book, chapters);
      }
    } catch (error) {
      if (!(error instanceof UsfmError)) throw error;
      read.problems.push(`${file}, line ${usfm.slice(0, error.at).split(/\r\n?|\n/).length}: ${error.message}`);
    }
  }
  if (!read.books.size && !read.problems.length) read.problems.push(`${folder} holds no verse of the 66 books.`);
  return read;
}
