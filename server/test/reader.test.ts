import { paragraphsOf } from '@mens-social/core/scripture/paragraphs';
import { BOOKS } from '@mens-social/core/scripture/books';
import { parsePassage } from '@mens-social/core/scripture/passage';
import { portionOf, portionTitle } from '@mens-social/core/scripture/portion';
import { afterAll, expect, test } from 'vitest';
import { KJV } from '../src/bibles/kjv';
import { WEB } from '../src/bibles/web';
import { ok, startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());

test('setting a Bible in paragraphs and lines drops and repeats no word', () => {
  for (const bible of [WEB, KJV])
    for (const verses of BOOKS.flatMap((book) => bible.book(book))) {
      const lines = paragraphsOf(verses, 5).flatMap(({ runs }) => runs.map(({ text }) => text));
      expect(lines.join('\n')).toBe(verses.map(({ text }) => text).join('\n'));
    }
});

test('prose runs on, and each line of poetry stands alone', () => {
  const storm = paragraphsOf(WEB.book('Mark')[3].slice(34));
  expect(storm.map(({ runs }) => runs.map(({ verse }) => verse.number))[0]).toEqual([35, 36, 37, 38]);
  expect(paragraphsOf(WEB.book('Psalm')[22]).every(({ isPoetry, runs }) => isPoetry && runs.length === 1)).toBe(true);
});

test.each([
  ['Romans 16:21-24', 16, KJV, [21, 27]],
  ['Romans 14:19-23', 14, WEB, [19, 26]],
  ['Romans 16:21-27', 16, WEB, [21, 24]],
  ['Romans 16:17-20', 16, KJV, [17, 20]],
])('the portion %s is shown to its end in either translation', (reference, chapter, bible, ends) => {
  const verses = portionOf(parsePassage(reference), chapter, bible.book('Romans')[chapter - 1]);
  expect([verses[0].number, verses.at(-1).number]).toEqual(ends);
});

test.each([
  [['Mark 5:35-43', 'Mark 6:1-3'], 'Mark 5:35-6:3'],
  [['Mark 5:35-43', 'Mark 6'], 'Mark 5:35-6:56'],
  [['Genesis 49', 'Genesis 50', 'Exodus 1', 'Jude 1:1-25'], 'Genesis 49-50; Exodus 1; Jude 1'],
  [['Mark 5:1-20', 'Mark 6:1', 'Mark 8'], 'Mark 5:1-20; Mark 6:1; Mark 8'],
])('%j is titled %s', (passages, title) => expect(portionTitle(passages)).toBe(title));

test('several chapters come in one call, and a wrong reference is named', async () => {
  const man = await server.signUp();
  const { items } = await ok(man.get('/verse/chapters?reference=Mark 4&reference=Jude 1&translation=KJV'));
  expect(items.map(({ title, translation, verses }) => [title, translation, verses.length])).toEqual([
    ['Mark 4', 'KJV', 41],
    ['Jude 1', 'KJV', 25],
  ]);
  const { status, body } = await man.get('/verse/chapters?reference=Mark 17');
  expect([status, body.message]).toEqual([400, expect.stringContaining('no Mark 17')]);
});

test('he has one place, which must be a passage, and it goes with his account', async () => {
  const man = await server.signUp();
  const send = (id, value, at) => ok(man.post('/sync/readingPlaces', { records: [{ id, value, at }] }));
  await send('bible', 'Mark 5:21', 2000);
  await send('bible', 'Mark 4:1', 1000);
  expect((await send('other', 'Mark 1:1', 3000)).refusals).toHaveLength(1);
  expect((await send('bible', 'My secret', 3000)).refusals).toHaveLength(1);
  expect((await ok(man.get('/me/export'))).readingPlaces).toEqual([
    { reference: 'Mark 5:21', stoppedAt: '1970-01-01T00:00:02.000Z' },
  ]);

  await ok(man.delete('/me', { password: man.password }));
  expect(await server.ctx.db.selectFrom('records').selectAll().where('userId', '=', man.id).execute()).toEqual([]);
});
