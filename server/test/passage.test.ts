import { expect, test } from 'vitest';
import { chapterAround, parsePassage, textOf } from '../src/verses/passage';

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
  const { title, verses, highlighted } = chapterAround(parsePassage('Ps 23:2-3'));
  expect([title, verses.length, highlighted]).toEqual(['Psalm 23', 6, [2, 3]]);
  expect(verses[0]).toMatchObject({ number: 1, heading: 'A Psalm by David.', opensParagraph: true });
  expect(verses[0].text.split('\n')).toHaveLength(2);
  expect(verses[1].heading).toBeUndefined();
});
