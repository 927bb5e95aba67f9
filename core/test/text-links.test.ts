import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitAtLinks } from '../src/text-links';

const linksOf = (text: string) => splitAtLinks(text).flatMap(({ url, reference }) => url ?? reference ?? []);

test.each([
  ['Route: https://example.org/run/42. Then Mark 1:35', ['https://example.org/run/42', 'Mark 1:35']],
  [
    '(see http://example.org/a_(b)), “https://example.org/?q=1”',
    ['http://example.org/a_(b)', 'https://example.org/?q=1'],
  ],
  ['https://example.org/John3:16', ['https://example.org/John3:16']],
  ['Read 1 john 4:7–8, Ps. 23:1 and Song of Solomon 2:4!', ['1 John 4:7-8', 'Psalm 23:1', 'Song of Solomon 2:4']],
  ['Day 2 John 3:16', ['John 3:16']],
  ['Mark 3 is coming. Is 7:15 too late? It is 6:10, Saturday 7:30', []],
  ['Meet Mark 6:30 pm or Luke 7:05. Mark 1:99 and Mark 17:1', []],
  ['javascript:alert(1) ftp://example.org http:// www.example.org', []],
])('the links of %j', (text, links) => expect(linksOf(text)).toEqual(links));

test('the parts always make up the text as it was typed', () => {
  const pieces = fc.constantFrom('https://a.org/', 'Mark', '1', '4:38', '-', ':', ' ', '\n', '.', ')', 'é', '\u202e');
  const texts = fc.array(pieces, { maxLength: 20 }).map((chosen) => chosen.join(''));
  const joined = (text: string) => splitAtLinks(text).reduce((whole, part) => whole + part.text, '');
  fc.assert(
    fc.property(texts, (text) => joined(text) === text),
    { seed: 33, numRuns: 500 },
  );
});
