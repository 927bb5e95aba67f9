import { mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { KJV } from '../src/bibles/kjv';
import { textOf } from '../src/bibles/look-up';
import { parsePassage } from '@mens-social/core/scripture/passage';
import { WEB } from '../src/bibles/web';
import { publishVerses } from '../src/reading/publish';
import { runCommand } from './support/command';
import { ok, startServer, type TestServer } from './support/server';

const TODAY = '2027-03-04';
let server: TestServer;
beforeEach(async () => void (server = await startServer({ now: `${TODAY}T08:00:00Z` })));
afterEach(() => server.close());

const lookUp = (reference, bible) => textOf(parsePassage(reference), bible);
const verseOf = async (man) => (await ok(man.get('/verse/today'))).verse;
const bibles = (...args) => runCommand(server.env, 'bibles', ...args);
const publish = (reference, text = lookUp(reference, WEB), translation = 'WEB') =>
  publishVerses(server.ctx, [{ date: TODAY, reference, reflection: 'Go.', text, translation }]);

async function bibleChoiceOf(translation) {
  const man = await server.signUp();
  await ok(man.patch('/me/settings', { translation }));
  return man;
}

async function importing(files) {
  const folder = await mkdtemp(join(server.dataDir, 'usfm'));
  for (const [name, lines] of Object.entries(files)) await writeFile(join(folder, name), lines.join('\n'));
  return bibles('import', folder, '--code', 'tst', '--name', 'Test Version', '--notice', '© A church.');
}

const JOHN = ['\\id JHN', '\\c 3', '\\v 1-15 Before.', '\\v 16 Sixteen.', '\\v 17-18 Joined.', '\\v 19-36 After.'];

test('every call that gives Scripture follows his translation', async () => {
  const man = await bibleChoiceOf('KJV');
  const { reference } = await verseOf(man);
  const inKjv = { reference, text: lookUp(reference, KJV), translation: 'KJV' };
  expect(await verseOf(man)).toMatchObject(inKjv);
  expect(await ok(man.get(`/verse/days/${TODAY}`))).toMatchObject(inKjv);
  expect((await ok(man.get('/sync/changes'))).plan.plan.verses[1]).toMatchObject(inKjv);
  expect((await ok(man.get('/verse/months/2027-03'))).items[3]).toMatchObject(inKjv);
  expect((await ok(man.get(`/verse/passages?reference=${reference}&reference=Nowhere 1`))).items).toMatchObject([
    inKjv,
  ]);
  expect(await ok(man.get(`/verse/chapter?reference=${reference}`))).toMatchObject({ translation: 'KJV' });
});

test('a translation that the server lacks cannot be chosen', async () => {
  const refused = await (await server.signUp()).patch('/me/settings', { translation: 'NIV' });
  expect(refused).toMatchObject({ status: 400, body: { message: expect.stringContaining('WEB, KJV') } });
});

test('the editor’s default serves the men who have not chosen', async () => {
  await bibles('default', 'kjv');
  expect((await verseOf(await server.signUp())).translation).toBe('KJV');
  expect((await verseOf(await bibleChoiceOf('WEB'))).translation).toBe('WEB');
});

test('the editor’s own wording is shown as given, unless it only repeats the look-up', async () => {
  const [king, undecided] = [await bibleChoiceOf('KJV'), await server.signUp()];
  await publish('John 3:16', 'In our “own words.', 'Ours');
  expect(await verseOf(king)).toMatchObject({ text: 'In our “own words.', translation: 'Ours' });

  const published = WEB.book('Matthew')[10][27].text;
  expect(published).toMatch(/^“[^”]*$/);
  await publish('Matthew 11:28', published);
  expect((await verseOf(king)).translation).toBe('KJV');
  expect((await verseOf(undecided)).text).toBe(published.slice(1));

  await publish('John 3:16', lookUp('John 3:16', KJV), 'KJV');
  expect((await verseOf(undecided)).translation).toBe('KJV');
});

test('an imported Bible reaches a running server, and the WEB gives what it lacks', async () => {
  expect((await importing({ 'john.SFM': JOHN, 'glossary.usfm': ['\\id GLO'] })).stdout).toMatch(/1 book, 4 verses/);
  const man = await bibleChoiceOf('TST');
  expect((await ok(man.get('/bibles'))).translations[2]).toEqual({
    code: 'TST',
    name: 'Test Version',
    notice: '© A church.',
  });
  for (const [reference, translation] of [
    ['John 3:17', 'WEB'],
    ['Psalm 23:1', 'WEB'],
    ['John 3:16-18', 'TST'],
  ]) {
    await publish(reference);
    expect((await verseOf(man)).translation).toBe(translation);
    expect((await ok(man.get(`/verse/chapter?reference=${reference}`))).translation).toBe(translation);
  }
  await importing({ 'john.usfm': JOHN.with(3, '\\v 16 Corrected.') });
  expect((await verseOf(man)).text).toBe('Corrected. Joined.');
  await bibles('remove', 'TST');
  expect((await verseOf(man)).translation).toBe('WEB');
});

test.skipIf(process.env.TEST_DATABASE_URL)('a backup holds the imported Bibles and the default', async () => {
  await importing({ 'john.usfm': JOHN });
  await bibles('default', 'TST');
  const [backup, restored] = [join(server.dataDir, 'backup'), { DATA_DIR: join(server.dataDir, 'restored') }];
  await runCommand(server.env, 'backup', backup);
  await runCommand(restored, 'restore', backup);
  const listed = JSON.parse((await runCommand(restored, 'bibles', 'list', '--json')).stdout);
  expect(listed[2]).toMatchObject({ code: 'TST', books: 1, default: true });
});

test('a day read under the calendar with a fixed Easter keeps its reflection', async () => {
  const verse = await ok((await server.signUp()).get('/verse/days/2026-04-01?reference=Matthew 28:5-6'));
  expect(verse.reflection).toContain('empty space');
});
