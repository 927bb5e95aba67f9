import type { ChapterVerse } from './schemas';

/** A verse, or one line of it. */
export interface Run {
  verse: ChapterVerse;
  text: string;
  opensVerse: boolean;
}

/** A paragraph of prose, or one line of poetry. */
export interface Paragraph {
  heading?: string;
  isPoetry: boolean;
  /** It opens a paragraph or a stanza, so a gap goes above it. */
  isSpaced: boolean;
  runs: [Run, ...Run[]];
}

/** Verses as a printed Bible sets them. The verse `breakAt` starts a new line, so that a page can scroll to it. */
export function paragraphsOf(verses: readonly ChapterVerse[], breakAt?: number): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  for (const verse of verses) {
    verse.text.split('\n').forEach((text, line) => {
      const run = { verse, text, opensVerse: line === 0 };
      const last = paragraphs.at(-1);
      const heading = run.opensVerse ? verse.heading : undefined;
      const isPoetry = verse.poetry?.includes(line) ?? false;
      const isSpaced = (run.opensVerse ? verse.opensParagraph : !isPoetry) || isPoetry !== last?.isPoetry;
      if (last && !isSpaced && !isPoetry && !heading && verse.number !== breakAt) last.runs.push(run);
      else paragraphs.push({ heading, isPoetry, isSpaced, runs: [run] });
    });
  }
  return paragraphs;
}
