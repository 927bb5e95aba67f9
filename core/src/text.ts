/** What draws nothing: spaces, controls, zero-width characters, fillers and the empty Braille cell. */
const BLANK = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800\ufff9-\ufffb\u{1d159}]*$/u;

/** Text as it is stored: trimmed and composed (NFC), and empty if nothing in it is visible. */
export function cleanText(text: string): string {
  return BLANK.test(text) ? '' : text.trim().normalize('NFC');
}

/** Embeddings, overrides and isolates, which can reach beyond the text. A closed isolate, captured here, cannot. */
const TURNS = /(\u2068[^\n\u202a-\u202e\u2066-\u2069]*\u2069)|[\u202a-\u202e\u2066-\u2069]/g;
const PILED_MARKS = /(\p{M}{8})\p{M}+/gu;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** Text that can neither turn its neighbours round nor tower over them. */
export const contained = (text: string): string => text.replace(TURNS, '$1').replace(PILED_MARKS, '$1');

/** A man's name or words as part of a sentence, which then keeps its own direction. Most text comes back as it was. */
export function inline(text: string): string {
  const line = contained(text).replace(/\s+/g, ' ');
  return RIGHT_TO_LEFT.test(line) ? `\u2068${line}\u2069` : line;
}

/** The length that every limit and counter uses: code points of the cleaned text. */
export function textLength(text: string): number {
  return [...cleanText(text)].length;
}

/** Text for matching: lower case, with no accents and with straight quotes. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"');
}

/** "1 day", "3 days". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
