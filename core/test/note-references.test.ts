import { expect, test } from 'vitest';
import { isQuotable, openingReference } from '../src/notes/references';
import { noteFormSchema } from '../src/notes/schemas';

test.each([
  ['mk 1.35', 'Mark 1:35'],
  [' 1 cor 16:13–14 ', '1 Corinthians 16:13-14'],
  ['ps 23', 'Psalm 23'],
  ['  ', undefined],
  ['Mark 1:99', 'Mark 1 ends at verse 45, so there is no verse 99.'],
  ['Mark 17:1', 'There is no Mark 17: the book has 16 chapters.'],
  ['Hezekiah 1:1', '"Hezekiah" is not a book of the Bible that can be looked up.'],
])('the verse field reads %j as %j', (reference, expected) => {
  const { data, error } = noteFormSchema.safeParse({ text: 'Words', tag: '', reference });
  expect(data?.reference ?? error?.issues[0].message).toBe(expected);
});

test.each([
  ['Mark 1:35 He rose early', 'Mark 1:35'],
  ['Mark 1:35: up before dawn', 'Mark 1:35'],
  ['(1 Cor. 16:13–14) Stand firm', '1 Corinthians 16:13-14'],
  ['Song of Solomon 2:4.', 'Song of Solomon 2:4'],
  ['Jn 3:16, 3 times today', 'John 3:16'],
  ['Psalm 23 again', 'Psalm 23'],
  ['Mark 3 times asked me', undefined],
  ['Up at 5:30 again', undefined],
  ['Mark 1:99', undefined],
  ['I read Mark 1:35', undefined],
])('%j opens with %j', (text, reference) => {
  expect(openingReference(text)).toBe(reference);
});

test('a long passage, or part of a verse, is named and not quoted', () => {
  expect(['Mark 1', 'Mark 6', 'Mark 1:35a'].map(isQuotable)).toEqual([true, false, false]);
});
