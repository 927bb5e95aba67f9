import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { ChapterVerse, Translation } from '@mens-social/core/scripture/schemas';

/** Chapters in order, each with its verses in order. Verse numbers that have no text are left out. */
export type Book = ChapterVerse[][];

export interface Bible extends Translation {
  /** Takes a name from `BOOKS`. A book that the translation lacks has no chapters. */
  book(name: string): Book;
}

/** A Bible that reads each book once, when it is first needed. */
export function lazyBible(translation: Translation, read: (name: string) => Book): Bible {
  const opened = new Map<string, Book>();
  return {
    ...translation,
    book(name) {
      const book = opened.get(name) ?? read(name);
      opened.set(name, book);
      return book;
    },
  };
}

export const readPackaged = <Content>(path: string): Content =>
  JSON.parse(readFileSync(createRequire(import.meta.url).resolve(path), 'utf8')) as Content;

/** Each run of white space becomes one line break if it holds any, and otherwise one space. */
export const tidy = (text: string): string => text.replace(/\s+/g, (gap) => (gap.includes('\n') ? '\n' : ' ')).trim();

/** A verse as it is read from its source. Each line is one of poetry, or the verse's part of a paragraph. */
export interface VerseInLines extends Omit<ChapterVerse, 'text' | 'poetry'> {
  lines: { text: string; isPoetry: boolean }[];
}

/** Any white space but a single plain space. */
const ODD_SPACE = /\s{2,}|[^\S ]/g;

export function joinLines({ number, through, heading, opensParagraph, lines }: VerseInLines): ChapterVerse {
  const kept = lines.filter(({ text }) => text.trim());
  const poetry = [...kept.keys()].filter((index) => kept[index]?.isPoetry);
  const text = kept.map((line) => line.text.trim().replace(ODD_SPACE, ' ')).join('\n');
  return { number, through, heading, opensParagraph, text, poetry: poetry.length ? poetry : undefined };
}
