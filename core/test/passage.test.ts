import { expect, test } from 'vitest';
import { bookNamed, BOOKS } from '../src/scripture/books';
import { chaptersTouched, checkVerses, parsePassage, parseReading } from '../src/scripture/passage';

test.each([
  ['Philippians', ['Phil', 'php', 'Phillipians']],
  ['Philemon', ['Phlm', 'Philem.']],
  ['Matthew', ['Mt', 'Mathew', 'St. Matthew', 'The Gospel according to Matthew']],
  ['John', ['Jn', 'joh']],
  ['1 John', ['1jn', 'I John', 'First John', '1st Jo']],
  ['1 Timothy', ['1Tm', 'Timothy']],
  ['Isaiah', ['Is', 'Isiah']],
  [undefined, ['Cor', 'J', 'Hezekiah', 'Ecclesiasticus', 'Judith', '3 Peter', '1 Mark', 'Lake', '']],
])('%s is the book named by each of %j', (book, names) => {
  expect(names.map(bookNamed)).toEqual(names.map(() => book));
});

test('every book is found by its name in capitals', () => {
  expect(BOOKS.map((book) => bookNamed(book.toUpperCase()))).toEqual(BOOKS);
});

test.each([
  ['mark', 'Mark', 16],
  ['Matthew – John', 'Matthew; Mark; Luke; John', 89],
  ['1-3 John', '1 John; 2 John; 3 John', 7],
  ['2 Sam-1 Kings', '2 Samuel; 1 Kings', 46],
  ['Psalms 1-41', 'Psalm 1-41', 41],
  ['Gen 1; Matt 1;', 'Genesis 1; Matthew 1', 2],
  ['Gen 1, 3; 5:1-6:8, 1 Cor 13', 'Genesis 1, 3; Genesis 5:1-6:8; 1 Corinthians 13', 5],
  ['Jude 1; Jude 24-25', 'Jude 1; Jude 1:24-25', 2],
])('the reading %s is %s', (written, references, chapters) => {
  const passages = parseReading(written);
  expect(passages.map(({ reference }) => reference).join('; ')).toBe(references);
  expect(passages.flatMap(chaptersTouched)).toHaveLength(chapters);
});

test('Genesis-Revelation is the whole Bible', () => {
  expect(parseReading('Genesis-Revelation').flatMap(chaptersTouched)).toHaveLength(1189);
});

test.each([
  ['John-Matthew', 'out of order'],
  ['Mark 5-3', 'out of order'],
  ['Mark 1-17', 'the book has 16 chapters'],
  ['Mark 1:46', 'Mark 1 ends at verse 45'],
  ['Gen 49-Exod 2', 'mixes books and chapters'],
  ['Rest day', 'not a book'],
  ['12', 'not a reference'],
  [' ; ', 'not a reference'],
])('the reading %j is refused: %s', (written, cause) => {
  expect(() => parseReading(written)).toThrow(cause);
});

test('a typed reference is checked against the longer of the two packaged Bibles', () => {
  const check = (written) => () => checkVerses(parsePassage(written));
  expect(check('Romans 16:25-27')).not.toThrow();
  expect(check('Romans 16:25-28')).toThrow('Romans 16 ends at verse 27');
});
