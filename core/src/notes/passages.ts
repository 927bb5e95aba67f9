import { foldText } from '../text';

/** The words of linked verses, by reference. A passage that the phone lacks is left out. */
export type Passages = ReadonlyMap<string, { text: string; translation: string }>;

/** A reference taken apart. The phone has no Bible to check it against, and needs none to compare two. */
export interface Citation {
  /** Folded, with no spaces: "1corinthians". As typed, it may be only the start of a name. */
  book: string;
  /** First and last verse, each as `chapter * PER_CHAPTER + verse`. */
  spans: [from: number, to: number][];
}

const PER_CHAPTER = 1000;

/** The short and other names that are not simply the start of the book's name. */
// prettier-ignore
const OTHER_NAMES = new Map(Object.entries({
  gn: 'genesis', lv: 'leviticus', nm: 'numbers', dt: 'deuteronomy', jsh: 'joshua', jdg: 'judges', jdgs: 'judges',
  rth: 'ruth', sm: 'samuel', kg: 'kings', kgs: 'kings', jb: 'job', psalms: 'psalm', pss: 'psalm', psm: 'psalm',
  prv: 'proverbs', sos: 'song', songs: 'song', songofsongs: 'song', sng: 'song', jr: 'jeremiah', ezk: 'ezekiel',
  dn: 'daniel', jl: 'joel', jnh: 'jonah', mt: 'matthew', mk: 'mark', mrk: 'mark', lk: 'luke', jn: 'john',
  jhn: 'john', rm: 'romans', php: 'philippians', tm: 'timothy', phlm: 'philemon', phm: 'philemon', jas: 'james',
  jm: 'james', pt: 'peter', rv: 'revelation', revelations: 'revelation',
}));

const ORDINALS = [/^(?:i|1st|first) /, /^(?:ii|2nd|second) /, /^(?:iii|3rd|third) /];
const SHAPE = /^([1-3]?) ?([a-z]{2,}(?: [a-z]+)*)\.? ?(\d[\d:.,a-c -]*)?$/;
const SPAN = /^(?:(\d+)[:.])?(\d+)[a-c]?(?:-(?:(\d+)[:.])?(\d+)[a-c]?)?[-:.]?$/;

function spansOf(numbers: string): Citation['spans'] | undefined {
  const spans: Citation['spans'] = [];
  let chapter: string | undefined;
  for (const span of numbers.split(',').filter(Boolean)) {
    const [, fromChapter = chapter, from, toChapter = fromChapter, to = from] = SPAN.exec(span.trim()) ?? [];
    if (!from) return undefined;
    chapter = toChapter;
    spans.push(
      fromChapter
        ? [Number(fromChapter) * PER_CHAPTER + Number(from), Number(toChapter) * PER_CHAPTER + Number(to)]
        : [Number(from) * PER_CHAPTER, (Number(to) + 1) * PER_CHAPTER - 1],
    );
  }
  return spans;
}

/** Reads "1 Corinthians 16:13-14", and what he would type for it: "1 cor 16", "I Cor.", "1co16:13". */
export function readCitation(written: string): Citation | undefined {
  const folded = foldText(written).replace(/[\u2010-\u2015]/g, '-');
  const numbered = ORDINALS.reduce((text, ordinal, at) => text.replace(ordinal, `${at + 1} `), folded);
  const [, number, spaced, numbers] = SHAPE.exec(numbered) ?? [];
  if (!spaced) return undefined;
  const name = spaced.replaceAll(' ', '');
  const spans: Citation['spans'] | undefined = numbers ? spansOf(numbers) : [[0, Infinity]];
  return spans && { book: number + (OTHER_NAMES.get(name) ?? name), spans };
}

/** "cor" names both letters to Corinth, but "john" is a book of its own. */
export const namesBook = (typed: Citation, { book }: Citation): boolean =>
  book.startsWith(typed.book) || (book.startsWith(typed.book, 1) && /^\d/.test(book) && typed.book !== 'john');

/** Whether their chapters and verses overlap, whatever their books. */
export const sharesVerses = (one: Citation, other: Citation): boolean =>
  one.spans.some(([from, to]) => other.spans.some(([first, last]) => from <= last && first <= to));
