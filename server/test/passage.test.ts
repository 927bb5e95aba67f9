import { joinVerses } from '@mens-social/core/scripture/excerpt';
import { LAST_VERSES } from '@mens-social/core/scripture/last-verses';
import { expect, test } from 'vitest';
import { BOOKS } from '@mens-social/core/scripture/books';
import { KJV } from '../src/bibles/kjv';
import { chaptersAround, textOf } from '../src/bibles/look-up';
import { parsePassage } from '@mens-social/core/scripture/passage';
import { WEB } from '../src/bibles/web';

const lookUp = (written) => textOf(parsePassage(written));

test.each([
  ['1 Cor 16:13-14', '1 Corinthians 16:13-14'],
  ['psalm 23:1', 'Psalm 23:1'],
  ['PSALMS 117', 'Psalm 117'],
  ['II Tim. 1.7', '2 Timothy 1:7'],
  ['1john 1:8 – 2:1', '1 John 1:8-2:1'],
  ['Mic 6:6,8', 'Micah 6:6, 8'],
  ['Jude 24-25', 'Jude 1:24-25'],
  ['Song of Songs\u00a08:7', 'Song of Solomon 8:7'],
])('%s is %s', (written, reference) => {
  expect(parsePassage(written).reference).toBe(reference);
  expect(lookUp(written)).toBe(lookUp(reference));
});

test('the table of last verses, which the phone uses, is that of the two packaged Bibles', () => {
  const lastOf = (book, chapter) => Math.max(...[WEB, KJV].map((bible) => bible.book(book)[chapter].at(-1).number));
  const packaged = BOOKS.map((book) => [book, KJV.book(book).map((_, chapter) => lastOf(book, chapter))]);
  expect(Object.entries(LAST_VERSES)).toEqual(packaged);
  expect(BOOKS).toHaveLength(66);
});

test('a passage is its verses and no others, joined into one line', () => {
  expect(lookUp('Proverbs 27:17')).toBe('Iron sharpens iron; so a man sharpens his friend’s countenance.');
  expect(lookUp('Micah 6:6, 8')).toBe(`${lookUp('Micah 6:6')} ${lookUp('Micah 6:8')}`);
  expect(lookUp('1 John 1:10-2:1')).toBe(`${lookUp('1 John 1:10')} ${lookUp('1 John 2:1')}`);
  expect(lookUp('Acts 8:36-38')).toBe(`${lookUp('Acts 8:36')} ${lookUp('Acts 8:38')}`);
});

test.each([
  ['John 3:16-99', 'John 3 ends at verse 36'],
  ['John 22:1', 'the book has 21 chapters'],
  ['Acts 8:37', 'has no text'],
  ['John 3:18-16', 'out of order'],
  ['John 3:0', 'not a reference'],
  ['John 3-4', 'not a reference'],
  ['John', 'not a reference'],
  ['John 3:16; Romans 5:8', 'not a reference'],
  ['John 3:16a', 'Part of a verse'],
  ['Hezekiah 3:16', 'not a book'],
  ['4 John 1:1', 'not a book'],
  ['see John 3:16', 'not a book'],
  ['constructor 1:1', 'not a book'],
])('%s is refused: %s', (written, cause) => {
  expect(() => lookUp(written)).toThrow(cause);
});

test('a chapter keeps its title and its lines of poetry, and marks the passage', () => {
  const { title, verses, highlighted } = chaptersAround(parsePassage('Ps 23:2-3'));
  expect([title, verses.length, highlighted]).toEqual(['Psalm 23', 6, [2, 3]]);
  expect(verses[0]).toMatchObject({ number: 1, heading: 'A Psalm by David.', opensParagraph: true });
  expect(verses[0].text.split('\n')).toHaveLength(2);
  expect(verses[1].heading).toBeUndefined();
});

test('a passage that crosses into the next chapter opens both', () => {
  expect(chaptersAround(parsePassage('1 John 1:8-2:1'))).toMatchObject({
    title: '1 John 1',
    highlighted: [8, 9, 10],
    following: [{ title: '1 John 2', highlighted: [1], verses: { length: 29 } }],
  });
});

test('no verse, or three in a row, shows a lone quotation mark or loses a word or an apostrophe', () => {
  const wordsOf = (text) => text.match(/[a-z]+(’[a-z]+)?/gi).join(' ');
  const withoutPairs = (text) => {
    const inner = text.replace(/“[^“”‘]*”|‘[^“”‘]*?’/g, (pair) => pair.slice(1, -1));
    return inner === text ? text : withoutPairs(inner);
  };
  const hasLoneMark = (text) => /[“”‘]|[^a-z]’/i.test(withoutPairs(text.replace(/’(?=[a-z])|(?<=[a-z])‘/gi, '')));
  const faulty = [...BOOKS]
    .flatMap((book) => WEB.book(book))
    .flatMap((verses) => verses.flatMap((verse, at) => [[verse], verses.slice(at, at + 3)]))
    .map((verses) => [joinVerses(verses), verses.map(({ text }) => text).join(' ')])
    .filter(
      ([shown, published]) =>
        [shown, shown.replace(/s’ (?=[a-z])/g, 's ')].every(hasLoneMark) || wordsOf(shown) !== wordsOf(published),
    );
  expect(faulty).toEqual([]);
});

test('the King James Version is whole, with its titles and none of its package’s marks', () => {
  const verses = [...BOOKS].flatMap((book) => KJV.book(book).flat());
  expect(verses).toHaveLength(31_102);
  expect(verses.filter(({ text, heading = '' }) => !text || /[#[\]]/.test(text + heading))).toEqual([]);
  expect(KJV.book('Psalm')[22][0]).toMatchObject({ heading: 'A Psalm of David.', opensParagraph: true });
});
