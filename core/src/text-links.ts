import { typedReferenceSchema } from './notes/references';

/** A stretch of text, which may lead to a web address or to a passage. */
export interface TextPart {
  text: string;
  url?: string;
  /** In its standard spelling. */
  reference?: string;
}

/** An address ends at a space, a double quotation mark or an invisible character, which could disguise it. */
const ADDRESS = /\bhttps?:\/\/[\p{L}\p{N}][^\s<>"“”\p{C}]*/giu;
/** "4:38", "4:35-41" or "4:35-5:2", and not a time such as "7:05" or "7:15 pm". */
const VERSES = /\d{1,3}:[1-9]\d{0,2}(?:[-–]\d{1,3}(?::\d{1,3})?)?(?!\d|:\d| ?[ap]\.?m\b)/gi;
/** Abbreviations of books that are far more often ordinary words before a time: "Is 7:15 too late?" */
const ORDINARY_WORD = /^(?:Is|Am|So|He|[a-z]{1,3})$/;

const count = (text: string, sign: string): number => text.split(sign).length;

/** Leaves the sentence its own punctuation, and a closing bracket that the address did not open. */
function withoutPunctuation(address: string): string {
  const trimmed = address.replace(/[.,;:!?…'’\]]+$/, '');
  const closesSentence = trimmed.endsWith(')') && count(trimmed, ')') > count(trimmed, '(');
  return closesSentence ? withoutPunctuation(trimmed.slice(0, -1)) : trimmed;
}

interface Link extends TextPart {
  start: number;
}

function addressesIn(text: string): Link[] {
  return [...text.matchAll(ADDRESS)].map(({ 0: found, index }) => {
    const url = withoutPunctuation(found);
    return { start: index, text: url, url };
  });
}

/** A book's name has up to three words, and the longest that fits is taken: "1 John" rather than "John". */
function referencesIn(text: string): Link[] {
  return [...text.matchAll(VERSES)].flatMap(({ 0: verses, index }) => {
    const words = [...text.slice(0, index).matchAll(/[\p{L}\d]+/gu)].slice(-3);
    for (const { index: start } of words) {
      const name = text.slice(start, index);
      if (!/^\d? ?[a-z][a-z .]*$/i.test(name) || ORDINARY_WORD.test(name.replace(/[ .]+$/, ''))) continue;
      const reference = typedReferenceSchema.safeParse(name + verses).data;
      if (reference) return { start, text: name + verses, reference };
    }
    return [];
  });
}

/** Cuts a text at its web addresses and Bible references. A reference needs a chapter and a verse: "Mark 3" is a man. */
export function splitAtLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let end = 0;
  for (const { start, ...link } of [...addressesIn(text), ...referencesIn(text)].sort((a, b) => a.start - b.start)) {
    if (start < end) continue;
    parts.push({ text: text.slice(end, start) }, link);
    end = start + link.text.length;
  }
  return [...parts, { text: text.slice(end) }].filter((part) => part.text);
}
