/** Text as it is stored: trimmed and composed (NFC). */
export function cleanText(text: string): string {
  return text.trim().normalize('NFC');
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
