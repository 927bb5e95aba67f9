import { mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BOOKS, chapterCount } from '@mens-social/core/scripture/books';
import { parsePassage } from '@mens-social/core/scripture/passage';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { KJV } from '../src/bibles/kjv';
import { chaptersAround, textOf } from '../src/bibles/look-up';
import { inEnglishNumbering } from '../src/bibles/numbering';
import { storeBible } from '../src/bibles/store';
import { WEB } from '../src/bibles/web';
import { publishVerses } from '../src/reading/publish';
import { runCommand } from './support/command';
import { ok, startServer } from './support/server';

const numbered = (count) =>
  Array.from({ length: count }, (_, at) => ({ number: at + 1, text: `Verse ${at + 1}.`, opensParagraph: at === 0 }));
const usfmOf = (code, chapters) =>
  [
    `\\id ${code}`,
    ...chapters.flatMap((verses, at) => [
      `\\c ${at + 1}`,
      ...verses.map(({ number, text }) => `\\v ${number} ${text}`),
    ]),
  ].join('\n');

/** As in the Vulgate, Psalms 9 and 10 are one, so that 22 is the shepherd's. */
const psalms = WEB.book('Psalm');
const VULGATE = [...psalms.slice(0, 8), numbered(39), ...psalms.slice(10, 147), ...psalms.slice(146)];

describe('on a server', () => {
  let server;
  beforeEach(async () => void (server = await startServer({ now: '2027-03-04T08:00:00Z' })));
  afterEach(() => server.close());

  async function importing(files) {
    const folder = await mkdtemp(join(server.dataDir, 'usfm'));
    for (const [name, text] of Object.entries(files)) await writeFile(join(folder, name), text);
    return runCommand(server.env, 'bibles', 'import', folder, '--code', 'TST', '--name', 'Test', '--notice', 'Free.');
  }
  const storeUnchecked = (book, chapters) =>
    storeBible(server.ctx, { code: 'TST', name: 'Test', notice: 'Free.' }, new Map([[book, chapters]]));
  async function reader() {
    const man = await server.signUp();
    await ok(man.patch('/me/settings', { translation: 'TST' }));
    return { man, open: (reference) => ok(man.get(`/verse/chapter?reference=${reference}`)) };
  }

  test.each([
    ['now', () => importing({ 'psalms.usfm': usfmOf('PSA', VULGATE), 'jude.usfm': usfmOf('JUD', [numbered(25)]) })],
    ['by release 1.1', () => storeUnchecked('Psalm', VULGATE)],
  ])('a Psalter numbered otherwise and imported %s gives way to the WEB', async (_, load) => {
    await load();
    const { man, open } = await reader();
    const shepherd = { reference: 'Psalm 23:1', text: textOf(parsePassage('Psalm 23:1')), translation: 'WEB' };
    await publishVerses(server.ctx, [{ ...shepherd, date: '2027-03-04', reflection: 'Rest.' }]);
    expect((await ok(man.get('/verse/today'))).verse).toMatchObject(shepherd);
    // These two have as many verses as they should, by chance or not.
    for (const reference of ['Psalm 1', 'Psalm 20']) expect((await open(reference)).translation).toBe('WEB');
  });

  test('a fault leaves out its chapter or its file, and all that is left out is listed', async () => {
    const ruth = usfmOf('RUT', [22, 23, 18, 22].map(numbered))
      .replace('\\v 5 ', '\\v 4 ')
      .replace('\\v 23 ', '\\v 23 \\w Word|lemma="\ufffd"\\w* ')
      .replace(/(\\c 3[^]*?)\\v 7 /, '$1');
    const files = { 'notes.usfm': 'Dear all,', 'psalms.usfm': usfmOf('PSA', VULGATE), 'ruth.usfm': ruth };
    expect((await importing(files)).stdout.split('\n')).toEqual([
      'Imported Test (TST): 1 book, 45 verses.',
      'Left out:',
      expect.stringMatching(/^ {2}notes.usfm: The file does not name its book/),
      expect.stringMatching(/^ {2}Psalm, all of it: \d+ of its 150 chapters differ from English numbering/),
      '  Ruth 1 (ruth.usfm, line 7): Verse 4 comes after verse 4.',
      '  Ruth 3: It has no verse 7.',
      'The WEB stands in for the 1187 chapters that it lacks.',
      '',
    ]);
    const { open } = await reader();
    const chapters = await Promise.all([1, 2, 3, 4].map((chapter) => open(`Ruth ${chapter}`)));
    expect(chapters.map(({ translation }) => translation)).toEqual(['WEB', 'TST', 'WEB', 'TST']);
    expect(chapters[3]).toMatchObject({ previous: 'Ruth 3', next: '1 Samuel 1' });
  });

  test('one broken byte costs its chapter, and garbles no other', async () => {
    const [start, end] = usfmOf('JOL', WEB.book('Joel')).split('\\c 2\n\\v 1 ');
    const joel = Buffer.concat([Buffer.from(`${start}\\c 2\n\\v 1 `), Buffer.of(0xe2), Buffer.from(end)]);
    expect((await importing({ 'joel.usfm': joel })).stdout).toMatch(/Joel 2 .* A character is damaged/);
    const { translation, verses } = await (await reader()).open('Joel 3');
    expect([translation, verses[0].text]).toEqual(['TST', expect.stringMatching(/^“For, behold/)]);
  });

  test('a folder with no usable chapter, or with a book twice, is refused', async () => {
    const jude = usfmOf('JUD', [numbered(25)]);
    for (const [files, cause] of [
      [{ 'mark.usfm': '\\id MRK\n\\c 1\n\\v One.' }, 'Mark 1 (mark.usfm, line 3): '],
      [{ 'jude.usfm': jude, 'old.usfm': jude }, 'Jude is in both jude.usfm and old.usfm'],
    ])
      expect(await importing(files)).toMatchObject({ code: 1, stderr: expect.stringContaining(cause) });
    expect(await server.ctx.db.selectFrom('bibles').selectAll().execute()).toEqual([]);
  });

  test('a Bible stored with no marks of poetry is given the WEB’s', async () => {
    await storeUnchecked('Psalm', [numbered(6).with(1, { number: 2, text: 'One\ntwo.', opensParagraph: false })]);
    const { verses } = await (await reader()).open('Psalm 1');
    expect(verses.slice(0, 2).map(({ poetry }) => poetry)).toEqual([[0], [0, 1]]);
  });

  test('a whole chapter is in his translation even where that leaves out its first verses', async () => {
    await storeUnchecked('John', [...Array(7).fill([]), numbered(59).slice(11)]);
    const { open } = await reader();
    expect([(await open('John 8')).translation, (await open('John 8:7')).translation]).toEqual(['TST', 'WEB']);
  });
});

test('omitted and joined verses, and either ending of Romans, are English numbering', () => {
  const mark = WEB.book('Mark').map((verses, at) =>
    verses.filter(({ number }) => ![8, 13].includes(at) || number !== 44),
  );
  const joined = [[{ number: 1, through: 2, text: 'Both.' }, ...numbered(25).slice(2)]];
  expect(inEnglishNumbering('Mark', mark).leftOut).toEqual(['Mark 14: It has no verse 44.']);
  expect(inEnglishNumbering('Jude', joined)).toEqual({ chapters: joined, leftOut: [] });
  for (const bible of [WEB, KJV]) expect(inEnglishNumbering('Romans', bible.book('Romans')).leftOut).toEqual([]);
});

test('a book goes whole when more than a tenth of its chapters differ, and at least three', () => {
  const kept = (book, differing) => {
    const chapters = WEB.book(book).map((verses, at) => (at < differing ? verses.slice(0, -1) : verses));
    return inEnglishNumbering(book, chapters).chapters.filter((verses) => verses.length).length;
  };
  expect([kept('Ruth', 2), kept('Ruth', 3), kept('Genesis', 5), kept('Genesis', 6)]).toEqual([2, 0, 45, 0]);
});

const open = (reference, bible) => chaptersAround(parsePassage(reference), bible);

test.each([WEB, KJV])('`next` leads through every chapter of the $code, and `previous` leads back', (bible) => {
  const titles = [];
  for (let reference = 'Genesis 1'; reference;) {
    const { title, translation, verses, previous, next } = open(reference, bible);
    expect([translation, verses[0].opensParagraph, previous]).toEqual([bible.code, true, titles.at(-1) ?? null]);
    titles.push(title);
    reference = next;
  }
  expect(titles).toEqual(
    BOOKS.flatMap((book) => numbered(chapterCount(book)).map(({ number }) => `${book} ${number}`)),
  );
  expect(open('Mark 4:35-5:2', bible)).toMatchObject({ previous: 'Mark 3', next: 'Mark 6' });
});

test('chapters have their titles, paragraphs and poetry', () => {
  expect(open('Psalm 23', WEB).verses[0]).toMatchObject({ heading: 'A Psalm by David.', poetry: [0, 1] });
  expect(open('Psalm 23', KJV).verses[0]).toMatchObject({ heading: 'A Psalm of David.', poetry: [0] });
  const poetryOf = (bible) => open('Matthew 4', bible).verses.map(({ poetry }) => poetry);
  expect(poetryOf(WEB).slice(4, 7)).toEqual([undefined, [1, 2], undefined]);
  expect(poetryOf(KJV).slice(4, 7)).toEqual([undefined, undefined, undefined]);
  const paragraphsOf = (bible) => open('Romans 8', bible).verses.map(({ opensParagraph }) => opensParagraph);
  expect(paragraphsOf(KJV)).toEqual(paragraphsOf(WEB));
});
