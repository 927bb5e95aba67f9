import type { ChapterVerse } from '@mens-social/core/scripture/schemas';
import { tidy, type Book } from './bible';
import { bookNamed } from '@mens-social/core/scripture/books';
import { bookCoded } from './books';
import { markersOf, UsfmError, type Marked } from './usfm-markers';

/** USFM writes a no-break space as `~`, and a place where a line may break as `//`. */
const plain = (text: string): string => tidy(text.replace(/~|\/\/|¶/g, ' ')).normalize('NFC');

/** The book that a file holds. Null for a preface, a glossary or any other that is not one of the 66. */
export function bookOfUsfm(usfm: string): string | null {
  const [, code] = /\\id\s+(\w{3})\b/.exec(usfm) ?? [];
  if (code) return bookCoded(code) ?? null;
  const book = bookNamed(/\\h\s+(.{1,40})/.exec(usfm)?.[1]?.trim() ?? '');
  if (!book) throw new UsfmError('The file does not name its book. Begin it with a line such as \\id GEN.', 0);
  return book;
}

function openChapter(chapters: Book, { text, at }: Marked): void {
  const number = Number(/^\s*(\d{1,3})\s*$/.exec(text)?.[1]);
  if (!number) throw new UsfmError('\\c must be followed by the chapter’s number alone.', at);
  if (number <= chapters.length) throw new UsfmError(`Chapter ${number} comes after chapter ${chapters.length}.`, at);
  while (chapters.length < number) chapters.push([]);
}

function numberVerse(previous: ChapterVerse | undefined, { text, at }: Marked): Omit<ChapterVerse, 'opensParagraph'> {
  const [label = '', first, part = '', last] = /^\s*(\d{1,3})([a-z]?)(?:[-,](\d{1,3})[a-z]?)?(?!\w)/.exec(text) ?? [];
  const [number, through] = [Number(first), Number(last ?? first)];
  if (!number || through < number) throw new UsfmError('\\v must be followed by the verse’s number.', at);
  const reached = previous?.through ?? previous?.number ?? 0;
  if (number < reached || (number === reached && !part))
    throw new UsfmError(`Verse ${number} comes after verse ${reached}.`, at);
  return { number, through: through > number ? through : undefined, text: text.slice(label.length) };
}

/** A book's Scripture and headings. A fault that could lose or misplace a word stops it. */
export function readUsfm(usfm: string): Book {
  const damaged = usfm.search(/[\0\ufffd]/);
  if (damaged >= 0) throw new UsfmError('A character is damaged. Save the file as UTF-8.', damaged);

  const chapters: Book = [];
  let into: 'verse' | 'heading' | 'nothing' = 'nothing';
  let heading = '';
  let opensParagraph = false;
  for (const marked of markersOf(usfm.replace(/[\r\n]/g, ' '))) {
    const { family, text, at } = marked;
    const verses = chapters.at(-1);
    const open = verses?.at(-1);
    if (family === 'chapter') {
      openChapter(chapters, marked);
      // A title that ends a chapter, as in Habakkuk 3, is no heading for the next.
      [into, heading, opensParagraph] = ['nothing', '', true];
    } else if (family === 'verse') {
      if (!verses) throw new UsfmError('A verse comes before the first \\c.', at);
      const verse = numberVerse(open, marked);
      if (open && verse.number === (open.through ?? open.number)) {
        open.text += ` ${verse.text}`;
        open.through = verse.through ?? open.through;
      } else verses.push({ ...verse, heading: plain(heading) || undefined, opensParagraph });
      [into, heading, opensParagraph] = ['verse', '', false];
    } else {
      if (family !== 'style') into = family === 'matter' ? 'nothing' : family === 'heading' ? 'heading' : 'verse';
      const words = (family === 'style' ? '' : family === 'gap' ? ' ' : '\n') + text;
      if (into === 'verse' && open) open.text += words;
      else if (into !== 'nothing') heading += words;
      if (into === 'verse' && open) opensParagraph = !text.trim() && (opensParagraph || family === 'paragraph');
    }
  }
  return chapters.map((verses) =>
    verses.map((verse) => ({ ...verse, text: plain(verse.text) })).filter(({ text }) => text),
  );
}
