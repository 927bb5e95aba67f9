import { foldText } from '../text';
import { LAST_VERSES } from './last-verses';

/** The 66 books in order, each under the name that a reference gives it. */
export const BOOKS: readonly string[] = Object.keys(LAST_VERSES);

export const chapterCount = (book: string): number => LAST_VERSES[book]?.length ?? 0;

/** The number of a chapter's last verse, or 0 if there is no such chapter. */
export const lastVerse = (book: string, chapter: number): number => LAST_VERSES[book]?.[chapter - 1] ?? 0;

/** The KJV ends Romans 16 with three verses that the WEB puts at the end of chapter 14. */
const SHORTER_ENDINGS: Record<string, number> = { 'Romans 14': 23, 'Romans 16': 24 };

/** As `lastVerse`, in the translation that ends the chapter soonest. */
export const soonestLastVerse = (book: string, chapter: number): number =>
  SHORTER_ENDINGS[`${book} ${chapter}`] ?? lastVerse(book, chapter);

/** The title of the previous chapter, across books. Null at the start of the Bible. */
export function chapterBefore(book: string, chapter: number): string | null {
  if (chapter > 1) return `${book} ${chapter - 1}`;
  const earlier = BOOKS[BOOKS.indexOf(book) - 1];
  return earlier ? `${earlier} ${chapterCount(earlier)}` : null;
}

/** The title of the next chapter, across books. Null at the end of the Bible. */
export function chapterAfter(book: string, chapter: number): string | null {
  if (chapter < chapterCount(book)) return `${book} ${chapter + 1}`;
  const later = BOOKS[BOOKS.indexOf(book) + 1];
  return later ? `${later} 1` : null;
}

/** Names that are not the start of one book's name: abbreviations, other titles and slips of the keyboard. */
// prettier-ignore
const OTHER_NAMES = {
  genesis: 'gn', exodus: 'exd exods', leviticus: 'lv', numbers: 'nm', deuteronomy: 'dt duet', joshua: 'jsh josua',
  judges: 'jg jgs jdg jdgs', ruth: 'rt rth', samuel: 's sm sma', kings: 'k kg kgs kn kng kngs kns ks kis kig kigs',
  chronicles: 'cron cronicles chrn chronicals paralipomenon', ezra: 'esra', esther: 'ester esthr', job: 'jb',
  psalm: 'psalms pss psm psl pslm pslms psams pslam pslams pslm salm salms psam psaml',
  proverbs: 'pv prv prvb poverbs provebs', ecclesiastes: 'ecl qoh qoheleth qo',
  songofsolomon: 'sg sgs sng sngs ss sos sol songs songofsong songofsongs songsofsolomon canticles sofs',
  isaiah: 'ia isah', jeremiah: 'jr', lamentations: 'lm', ezekiel: 'ezk ez', daniel: 'dl dn', hosea: 'hs', joel: 'jl',
  amos: 'ams', obadiah: 'obd', jonah: 'jnh', micah: 'michah', habakkuk: 'habk ha', zephaniah: 'zp zph ze',
  haggai: 'hg hgg', zechariah: 'zc zch zac zach', matthew: 'mt mtt ma mattew mathtew', mark: 'mk mr mrk', luke: 'lk',
  john: 'jn jhn jonh jh jo jhon', acts: 'actsoftheapostles', romans: 'rm rms rmn rmns roms romasn',
  galatians: 'gl galatias', ephesians: 'ephs epesians ehpesians', philippians: 'phil php phl phlp phill ph phi',
  thessalonians: 'ts ths thes thss', timothy: 'tm timoty', titus: 'tt', philemon: 'phm phlm phlmn phmn',
  james: 'jm jms jas', peter: 'pt ptr p petr', jude: 'jud jde jd ju', revelation: 'rv revelations',
  hebrews: 'hb hebres', malachi: 'malaci', corinthians: 'corithians corintians',
};
const FULL_NAMES = new Map(
  Object.entries(OTHER_NAMES).flatMap(([name, others]) => others.split(' ').map((other) => [other, name] as const)),
);

const ORDINALS = [/^(?:i|1st|first)\b/, /^(?:ii|2nd|second)\b/, /^(?:iii|3rd|third)\b/];
const TITLES = /^(?:the )?(?:gospel (?:of|according to) )?(?:(?:st|saint)\b)?/;

/** "II Tim." is `{ number: '2', letters: 'tim' }`. */
function partsOf(name: string): { number: string; letters: string } {
  const bare = foldText(name).trim().replace(TITLES, '');
  const numbered = ORDINALS.reduce((text, ordinal, at) => text.replace(ordinal, `${at + 1}`), bare);
  const [, number = '', letters = ''] = /^(\d?)(.*)/.exec(numbered.replace(/[\s.]/g, '')) ?? [];
  return { number, letters: FULL_NAMES.get(letters) ?? letters };
}

const NAMED_BOOKS = BOOKS.map((book) => ({ book, ...partsOf(book) }));

/** Drops the inner vowels and doubled letters, where most misspellings are: "Phillipians", "Isiah", "Mathew". */
const outline = (letters: string): string => letters.replace(/(?!^)[aeiou]/g, '').replace(/(.)\1+/g, '$1');
const SHORTEST_MISSPELLING = 5;

/** Every book that a name, or the start of one, could mean: "cor" is both letters to Corinth, but "john" is John. */
export function booksMeant(name: string): string[] {
  const { number, letters } = partsOf(name);
  if (letters.length < 2) return [];
  const candidates = NAMED_BOOKS.filter((each) => !number || each.number === number);
  const fromBestMatch = [
    candidates.filter((each) => each.number === number && each.letters === letters),
    candidates.filter((each) => each.letters.startsWith(letters)),
    letters.length < SHORTEST_MISSPELLING
      ? []
      : candidates.filter((each) => outline(each.letters) === outline(letters)),
  ];
  return (fromBestMatch.find((found) => found.length > 0) ?? []).map(({ book }) => book);
}

/** The one book that "1 Cor", "psalms" or "II Tim." stands for. */
export function bookNamed(name: string): string | undefined {
  if (BOOKS.includes(name)) return name;
  const books = booksMeant(name);
  if (books.length === 1) return books[0];
  // With no number, "Joh" is the Gospel and "Timothy", written in full, is the first letter.
  const unnumbered = books.filter((book) => !/^\d/.test(book));
  if (unnumbered.length === 1) return unnumbered[0];
  return books.find((book) => foldText(book) === `1 ${foldText(name)}`);
}
