import { addDays } from '@mens-social/core/days';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { publishVerses } from '../src/reading/publish';
import { starterVerse } from '../src/reading/starter';
import { readDays } from './support/reads';
import { ok, startServer, type TestServer } from './support/server';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());
beforeEach(() => server.clock.set('2026-06-01T08:00:00Z'));

const june = (...days) => days.map((day) => addDays('2026-05-31', day));
const read = (man, date?) => ok(man.post('/verse/read', { date }));
const today = (man) => ok(man.get('/verse/today'));
const congratulations = async (man) => (await ok(man.get('/notifications'))).items.map(({ title }) => title).sort();
const pull = (man, today, last?) => {
  const cursors = last && { plan: last.plan.cursor, records: last.records.cursor };
  return ok(man.get(`/sync/changes?${new URLSearchParams({ today, ...cursors })}`));
};
const written = (date, reference, reflection) => ({ date, reference, reflection, text: 'Text.', translation: 'KJV' });

test('a new man gets the verse of his own day, and reading it starts his streak', async () => {
  server.clock.set('2026-06-01T23:00:00Z');
  const [east, west] = [await server.signUp({ timezone: 'Asia/Tokyo' }), await server.signUp()];
  expect(await today(east)).toEqual({
    verse: starterVerse('2026-06-02'),
    read: false,
    streak: { current: 0, best: 0, lastReadDate: null },
  });
  expect(await read(east)).toEqual({ streak: { current: 1, best: 1, lastReadDate: '2026-06-02' } });
  expect(await today(east)).toMatchObject({ read: true });
  expect(await today(west)).toMatchObject({ verse: { date: '2026-06-01' }, read: false, streak: { current: 0 } });
});

test('a lapsed streak shows 0 and keeps its best, and the next read starts again at 1', async () => {
  const man = await server.signUp();
  server.clock.set('2026-06-07T08:00:00Z');
  await readDays(man, june(1, 2, 3, 4, 5, 6));
  expect((await today(man)).streak.current).toBe(6);
  server.clock.set('2026-06-09T08:00:00Z');
  expect((await today(man)).streak).toEqual({ current: 0, best: 6, lastReadDate: '2026-06-06' });
  expect((await read(man)).streak).toEqual({ current: 1, best: 6, lastReadDate: '2026-06-09' });
});

test('a change of the clocks neither loses a day nor doubles one', async () => {
  server.clock.set('2026-03-28T22:30:00Z');
  const man = await server.signUp({ timezone: 'Europe/Berlin' });
  await read(man);
  for (const moment of ['2026-03-28T23:30:00Z', '2026-03-29T21:30:00Z', '2026-03-29T22:30:00Z']) {
    server.clock.set(moment);
    await read(man);
  }
  expect((await today(man)).streak).toEqual({ current: 3, best: 3, lastReadDate: '2026-03-30' });
});

test('offline days that arrive late and out of order mend the streak, with one congratulation', async () => {
  const man = await server.signUp();
  server.clock.set('2026-06-13T08:00:00Z');
  await readDays(man, june(6, 7, 8, 9));
  for (const date of june(12, 10, 11, 11)) await read(man, date);
  expect(await today(man)).toMatchObject({ read: false, streak: { current: 7, best: 7, lastReadDate: '2026-06-12' } });
  expect(await congratulations(man)).toEqual(['3 days in a row', '7 days in a row']);
});

test('a sync that passes several milestones congratulates only the highest', async () => {
  const man = await server.signUp();
  server.clock.set('2026-06-15T08:00:00Z');
  await readDays(man, june(15, 14, 13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1));
  expect(await congratulations(man)).toEqual(['14 days in a row']);
});

test('two phones sending at once lose no day and double no congratulation', async () => {
  const man = await server.signUp();
  server.clock.set('2026-06-05T08:00:00Z');
  await Promise.all(june(1, 2, 3, 4, 5, 5, 4, 3, 2, 1).map((date) => read(man, date)));
  expect((await today(man)).streak).toMatchObject({ current: 5, best: 5 });
  expect(await congratulations(man)).toEqual(['3 days in a row']);
});

test('days that cannot count are refused, and do not hold up the rest', async () => {
  const man = await server.signUp();
  expect(await man.post('/verse/read', { date: '2026-05-31' })).toMatchObject({
    status: 400,
    body: { code: 'before_sign_up' },
  });
  expect((await man.post('/verse/read', { date: '2026-02-30' })).status).toBe(400);
  expect((await man.post('/verse/read', { reference: 'Hezekiah 1:1' })).body.code).toBe('no_verse');
  server.clock.set('2026-07-02T12:00:00Z');
  const { records, refusals } = await readDays(man, ['2026-06-01', '2026-06-02', '2026-07-03', '2026-07-04']);
  expect(records.map(({ id }) => id)).toEqual(['2026-06-02', '2026-07-03']);
  expect(refusals).toMatchObject([
    { id: '2026-06-01', code: 'too_late' },
    { id: '2026-07-04', code: 'future_date' },
  ]);
});

test('the day of sign-up still counts when it is sent after a flight east', async () => {
  server.clock.set('2026-06-02T04:00:00Z');
  const man = await server.signUp({ timezone: 'America/Los_Angeles' });
  server.clock.set('2026-06-02T20:00:00Z');
  await ok(man.patch('/me', { timezone: 'Europe/London' }));
  const readAt = '2026-06-02T04:05:00Z';
  expect((await man.post('/verse/read', { date: '2026-05-31', readAt })).body.code).toBe('before_sign_up');
  await ok(man.post('/verse/read', { date: '2026-06-01', readAt }));
  expect((await read(man)).streak.current).toBe(2);
});

test('a later import never points a read at another passage', async () => {
  const date = '2026-08-01';
  server.clock.set(`${date}T08:00:00Z`);
  const [early, offline, late] = [await server.signUp(), await server.signUp(), await server.signUp()];
  const [first, second] = [written(date, 'John 11:35', 'First.'), written(date, 'John 3:16', 'Second.')];
  await read(early);
  await publishVerses(server.ctx, [first]);
  await publishVerses(server.ctx, [second]);
  await ok(offline.post('/verse/read', { date, reference: first.reference }));
  await ok(offline.post('/verse/read', { date, reference: second.reference }));

  expect((await today(early)).verse).toEqual(starterVerse(date));
  expect(await ok(offline.get(`/verse/days/${date}`))).toEqual(first);
  expect((await today(late)).verse).toEqual(second);
  expect(await ok(late.get(`/verse/days/${date}?reference=John 11:35`))).toEqual(first);
});

test('with the starter year off, an unwritten day has no verse and cannot be read', async () => {
  const bare = await startServer({ now: '2026-06-01T08:00:00Z', env: { STARTER_VERSES: 'off' } });
  onTestFinished(() => bare.close());
  const man = await bare.signUp();
  expect((await today(man)).verse).toBeNull();
  expect((await man.post('/verse/read')).body.code).toBe('no_verse');
  expect((await man.get('/verse/days/2026-06-01')).status).toBe(404);
});

test('a pull brings two weeks ahead and his own reads, and afterwards only what changed', async () => {
  server.clock.set('2026-09-01T08:00:00Z');
  const [man, other] = [await server.signUp(), await server.signUp()];
  await read(other);
  const first = await pull(man, '2026-09-01');
  expect(first.records.changed).toEqual({});
  expect(first.plan.plan).toMatchObject({ from: '2026-08-31', to: '2026-09-15', verses: { length: 16 } });

  await read(man);
  const second = await pull(man, '2026-09-01', first);
  expect(second).toMatchObject({ plan: { plan: null }, records: { changed: { reads: [{ id: '2026-09-01' }] } } });
  const [{ id: date, reference, readAt }] = second.records.changed.reads;
  const exported = (await ok(man.get('/me/export'))).verseReads;
  expect(exported).toEqual([{ date, reference, readAt: new Date(readAt).toISOString() }]);

  const edited = written('2026-09-15', 'John 11:35', 'New.');
  await publishVerses(server.ctx, [edited]);
  const third = await pull(man, '2026-09-01', second);
  expect([third.records.changed, third.plan.plan.verses.at(-1)]).toEqual([{}, edited]);
});

test('a chapter comes with its passage marked, and a wrong reference with its cause', async () => {
  const man = await server.signUp();
  const chapter = await ok(man.get('/verse/chapter?reference=1 Cor 16:13-14'));
  expect(chapter).toMatchObject({ title: '1 Corinthians 16', highlighted: [13, 14], verses: { length: 24 } });
  expect(await man.get('/verse/chapter?reference=../package 1:1')).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('not a book') },
  });
  expect((await server.stranger.get('/verse/today')).status).toBe(401);
});
