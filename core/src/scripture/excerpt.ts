import type { Chapter, ChapterVerse, Excerpt } from './schemas';

const CLOSER_OF: Record<string, string> = { '“': '”', '‘': '’', '"': '"' };
const OPENER_OF: Record<string, string> = { '”': '“', '’': '‘', '"': '"' };
const LETTER = /[a-zà-ÿ]/i;

interface Mark {
  sign: string;
  at: number;
}

/** ’ is also the apostrophe: "God’s", "’tis", "your fathers’ house". */
function isApostrophe(text: string, at: number, inSingleQuotes: boolean): boolean {
  const before = text.charAt(at - 1);
  if (LETTER.test(text.charAt(at + 1))) return true;
  if (!LETTER.test(before)) return false;
  return !inSingleQuotes || (before === 's' && /^[^‘]*’(?![a-z])/i.test(text.slice(at + 1)));
}

function loneMarks(text: string): { unclosed: Mark[]; unopened: Mark[]; repeated: Mark[] } {
  const [unclosed, unopened, repeated]: [Mark[], Mark[], Mark[]] = [[], [], []];
  for (const { 0: sign, index: at } of text.matchAll(/[“”‘’"]/g)) {
    if (sign === '‘' && LETTER.test(text.charAt(at - 1))) continue;
    const innermost = unclosed.at(-1)?.sign;
    const opens = sign === '"' ? /^[ (—]?"\w/.test(text.slice(Math.max(0, at - 1))) : sign in CLOSER_OF;
    // A long speech opens again at each paragraph, and closes only once.
    if (opens) (innermost === sign ? repeated : unclosed).push({ sign, at });
    else if (sign === '’' && isApostrophe(text, at, innermost === '‘')) continue;
    else if (innermost === OPENER_OF[sign]) unclosed.pop();
    else (innermost ? repeated : unopened).push({ sign, at });
  }
  return { unclosed, unopened, repeated };
}

/**
 * Verses cut from a speech have quotation marks whose partners lie outside them. A mark that parts the speech from its
 * narrator gains a partner at the edge of the text. Any other is left out.
 */
export function pairQuotationMarks(text: string): string {
  // Languages that open with a low mark close with the ones that open in English.
  if (/[„‚]/.test(text)) return text;
  const { unclosed, unopened, repeated } = loneMarks(text);
  const toClose = unclosed.filter(({ at }) => /[,:] $/.test(text.slice(0, at)));
  const toOpen = unopened.filter(({ at }) => LETTER.test(text.slice(at)));
  const dropped = [...unclosed, ...unopened, ...repeated].filter((mark) => ![...toClose, ...toOpen].includes(mark));
  const kept = text.replace(/[“”‘’"]/g, (sign, at) => (dropped.some((mark) => mark.at === at) ? '' : sign));
  return [
    ...toOpen.map(({ sign }) => OPENER_OF[sign]).reverse(),
    kept.replace(/ {2,}/g, ' ').trim(),
    ...toClose.map(({ sign }) => CLOSER_OF[sign]).reverse(),
  ].join('');
}

/** Verses as one line that can stand alone. */
export const joinVerses = (verses: readonly ChapterVerse[]): string =>
  pairQuotationMarks(verses.map(({ text }) => text.replaceAll('\n', ' ')).join(' '));

/** The verses of a chapter that are numbered from `first` to `last`. */
export function excerptOf({ title, translation, verses }: Chapter, first: number, last: number): Excerpt {
  const picked = verses.filter(({ number }) => number >= first && number <= last);
  const end = picked.at(-1)?.through ?? last;
  return { reference: `${title}:${first}${end > first ? `-${end}` : ''}`, text: joinVerses(picked), translation };
}
