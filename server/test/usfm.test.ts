import { expect, test } from 'vitest';
import { bookOfUsfm, readUsfm } from '../src/bibles/usfm';

const usfm = String.raw;

test('only Scripture and its headings are read, with lines and paragraphs as marked', () => {
  const book = usfm`\id PSA a test
\ip An \bk introduction\bk* to leave out.
\c 1
\s1 The \nd First\nd* Part\f + \ft A note.\f*
\r (Matthew 5:3)
\d A title.
\q1
\v 1 One \wj two \+w three|strong="H1"\+w*\wj*, \w four|strong="H2"\w* \w five|strong="H3"\w*
\q2 six\f + \fr 1:1 \ft See \+xt Genesis 1:1\+xt*.\f*, seven\x - \xo 1 \xt Gen\x*
eight. \qs Selah\qs*
\s1 Second
\p
\v 2-3 \zaln-s |x-strong="G1"\*\w Nine|x-occurrence="1"\w*\zaln-e\*,~ten\fig A map|src="a.png"\fig*:
\li1 eleven.
\v 4a Twelve \v 4b thirteen.\f + \ft Note.\f*Fourteen.
\v 5 \f + \ft Not in the oldest copies.\f*`;
  expect(readUsfm(book.replaceAll('\n', '\r\n')).chapters).toEqual([
    [
      {
        number: 1,
        heading: 'The First Part\nA title.',
        text: 'One two three, four five\nsix, seven eight. Selah',
        poetry: [0, 1],
        opensParagraph: true,
      },
      { number: 2, through: 3, heading: 'Second', text: 'Nine, ten:\neleven.', poetry: [1], opensParagraph: true },
      { number: 4, text: 'Twelve thirteen. Fourteen.', poetry: [0], opensParagraph: false },
    ],
  ]);
});

test.each([
  [usfm`\v 1 One.`, 'before the first'],
  [usfm`\c one \v 1 One.`, 'chapter’s number'],
  [usfm`\c 1 \v 1 One. \c 1 \v 1 Again.`, 'Two chapters have this number'],
  [usfm`\c 1 \v One.`, 'verse’s number'],
  [usfm`\c 1 \v 1 One. \v 1 Again.`, 'Verse 1 comes after verse 1'],
  [usfm`\c 1 \v 1 One\f + \ft open. \v 2 Two\f + \ft shut\f*.`, '\\f is never closed'],
  [usfm`\c 1 \v 1 One. \vv 2 Two.`, '\\vv is not a USFM marker'],
  [usfm`\c 1 \v 1 Caf${'\ufffd'}.`, 'A character is damaged'],
])('%s is left out, and the next chapter is read: %s', (start, cause) => {
  expect(readUsfm(usfm`${start} \c 2 \v 1 Next.`)).toMatchObject({
    chapters: [[], [{ text: 'Next.' }]],
    faults: [{ message: expect.stringContaining(cause) }],
  });
});

test('damage in what is discarded is no fault', () => {
  const book = usfm`\ip ? \c 1 \r ? \p \v 1 \zaln-s |x-lemma="?"\*\w One|lemma="?"\w*\zaln-e\*\f + \ft ?\f*.`;
  expect(readUsfm(book.replaceAll('?', '\ufffd'))).toMatchObject({ chapters: [[{ text: 'One.' }]], faults: [] });
});

test('a book is known by its code, else by its running head', () => {
  expect([usfm`\id 1jn`, usfm`\h Ecclesiastes`, usfm`\id GLO`].map(bookOfUsfm)).toEqual([
    '1 John',
    'Ecclesiastes',
    null,
  ]);
  expect(() => bookOfUsfm('Dear all,')).toThrow('does not name its book');
});
