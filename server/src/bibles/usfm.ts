import { bookNamed } from '@mens-social/core/scripture/books';
import type { ChapterVerse } from '@mens-social/core/scripture/schemas';
import { joinLines, tidy, type Book, type VerseInLines } from './bible';
import { bookCoded } from './books';
import { markersOf, UsfmError, type Marked } from './usfm-markers';

/** USFM writes a no-break space as `~`, and a place where a line may break as `//`. */
const plain = (text: string): string => text.replace(/~|\/\/|¶/g, ' ').normalize('NFC');

/** The book that a file holds. Null for a preface, a glossary or any other that is not one of the 66. */
export function bookOfUsfm(usfm: string): string | null {
  const [, code] = /\\id\s+(\w{3})\b/.exec(usfm) ?? [];
  if (code) return bookCoded(code) ?? null;
  const book = bookNamed(/\\h\s+(.{1,40})/.exec(usfm)?.[1]?.trim() ?? '');
  if (!book) throw new UsfmError('The file does not name its book. Begin it with a line such as \\id GEN.', 0);
  return book;
}

/** The numbers after `\v`, as in "4", "4b" or "2-3", and the words that follow them. */
function readNumbers({ text, at }: Marked, reached: number): { number: number; last: number; words: string } {
  const [label = '', first, part = '', second] = /^\s*(\d{1,3})([a-z]?)(?:[-,](\d{1,3})[a-z]?)?(?!\w)/.exec(text) ?? [];
  const [number, last] = [Number(first), Number(second ?? first)];
  if (!number || last < number) throw new UsfmError('\\v must be followed by the verse’s number.', at);
  if (number < reached || (number === reached && !part))
    throw new UsfmError(`Verse ${number} comes after verse ${reached}.`, at);
  return { number, last, words: text.slice(label.length) };
}

/** One chapter's Scripture and headings, from its `\c` on. A fault that could lose or misplace a word stops it. */
function readChapter(usfm: string): ChapterVerse[] {
  const verses: VerseInLines[] = [];
  let into: 'verse' | 'heading' | 'nothing' = 'nothing';
  let heading = '';
  let opensParagraph = true;
  let isPoetry = false;
  for (const marked of markersOf(usfm.replace(/[\r\n]/g, ' '))) {
    const { family, text, at } = marked;
    const open = verses.at(-1);
    const line = open?.lines.at(-1);
    const breaksLine = family !== 'style' && family !== 'gap';
    if (family === 'line' || family === 'paragraph') isPoetry = family === 'line';
    if (family === 'heading') into = 'heading';
    else if (family === 'matter' || family === 'chapter') into = 'nothing';
    else if (family !== 'style') into = 'verse';
    if (into === 'nothing') continue;
    if (/[\0\ufffd]/.test(text)) throw new UsfmError('A character is damaged. Save the file as UTF-8.', at);

    if (family === 'verse') {
      const reached = open?.through ?? open?.number ?? 0;
      const { number, last, words } = readNumbers(marked, reached);
      if (open && line && number === reached) {
        line.text += ` ${words}`;
        if (last > open.number) open.through = last;
      } else {
        const [through, lines] = [last > number ? last : undefined, [{ text: words, isPoetry }]];
        verses.push({ number, through, lines, heading: tidy(plain(heading)) || undefined, opensParagraph });
      }
      [heading, opensParagraph] = ['', false];
    } else if (into === 'verse' && open && line) {
      if (breaksLine) open.lines.push({ text, isPoetry });
      else line.text += family === 'gap' ? ` ${text}` : text;
      opensParagraph = !text.trim() && (opensParagraph || family === 'paragraph');
    } else heading += (breaksLine ? '\n' : family === 'gap' ? ' ' : '') + text;
  }
  for (const line of verses.flatMap(({ lines }) => lines)) line.text = plain(line.text);
  return verses.map(joinLines).filter(({ text }) => text);
}

/** A part of a file that was left out, `at` characters into it. */
export interface Fault {
  chapter?: number;
  message: string;
  at: number;
}

/** A book's chapters. One that has a fault is left empty. */
export function readUsfm(usfm: string): { chapters: Book; faults: Fault[] } {
  const starts = [...usfm.matchAll(/\\c(?![a-z])/g)].map(({ index }) => index);
  const read = new Map<number, ChapterVerse[]>();
  const faults: Fault[] = [];
  const strayVerse = usfm.slice(0, starts[0]).search(/\\v\s/);
  if (strayVerse >= 0) faults.push({ message: 'A verse comes before the first \\c.', at: strayVerse });
  for (const [index, start] of starts.entries()) {
    const text = usfm.slice(start, starts[index + 1]);
    const chapter = Number(/^\\c\s*(\d{1,3})\s*(?:\\|$)/.exec(text)?.[1]) || undefined;
    try {
      if (!chapter) throw new UsfmError('\\c must be followed by the chapter’s number alone.', 0);
      if (read.has(chapter)) throw new UsfmError('Two chapters have this number.', 0);
      read.set(chapter, readChapter(text));
    } catch (error) {
      if (!(error instanceof UsfmError)) throw error;
      if (chapter) read.set(chapter, []);
      faults.push({ chapter, message: error.message, at: start + error.at });
    }
  }
  return { chapters: Array.from({ length: Math.max(0, ...read.keys()) }, (_, at) => read.get(at + 1) ?? []), faults };
}
