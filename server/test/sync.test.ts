import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@mens-social/core/days';
import { blankNote, editNote } from '@mens-social/core/records/note';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { ok, startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());

let sam;
beforeEach(async () => {
  server.clock.set('2026-06-01T08:00:00Z');
  sam = await server.signUp();
  server.clock.set('2026-06-10T12:00:00Z');
});

const at = (time: string) => Date.parse(`2026-06-10T${time}:00Z`);
const send = (kind, ...records) => ok(sam.post(`/sync/${kind}`, { records }));
const note = (edit = {}) =>
  editNote(blankNote(randomUUID(), at('08:00')), { text: 'Call Dad', tag: 'family', ...edit }, at('08:00'), 'a');
const download = () => ok(sam.get('/me/export'));

test('an edit that loses to a later delete is out of the list and in his download, whatever plain writes follow', async () => {
  const first = note();
  await send('notes', editNote(first, { text: null }, at('10:00'), 'b'));
  await send('notes', editNote(first, { text: 'Call Dad and listen' }, at('09:00'), 'a'));
  const setAside = [{ noteId: first.id, text: 'Call Dad and listen', writtenAt: '2026-06-10T09:00:00.000Z' }];
  expect(await download()).toMatchObject({ notes: [], setAside });
  await ok(sam.patch(`/notes/${first.id}`, { text: 'Back' }));
  await ok(sam.patch(`/notes/${first.id}`, { text: 'Stale', updatedAt: '2026-06-10T11:00:00Z' }));
  await ok(sam.patch(`/notes/${first.id}`, { text: 'Back again' }));
  expect(await download()).toMatchObject({ notes: [{ text: 'Back again' }], setAside });
});

test('an answer is given, edited and undone, and is erased with its entry', async () => {
  const { id, answer } = await ok(sam.post('/notes', { text: 'Work for Dan', answer: { date: '2026-06-09' } }));
  expect(answer).toEqual({ date: '2026-06-09', text: null });
  const given = { date: '2026-06-10', text: 'He starts on Monday' };
  expect((await ok(sam.patch(`/notes/${id}`, { answer: null }))).answer).toBeNull();
  await ok(sam.patch(`/notes/${id}`, { answer: given }));
  expect((await download()).notes).toMatchObject([{ answer: given }]);
  expect((await sam.patch(`/notes/${id}`, { answer: { date: '2026-06-12' } })).body.code).toBe('future_date');
  expect((await sam.patch(`/notes/${id}`, { answer: { ...given, text: 'a'.repeat(281) } })).status).toBe(400);
  await ok(sam.delete(`/notes/${id}`));
  expect(JSON.stringify(await server.ctx.db.selectFrom('records').selectAll().execute())).not.toContain('Monday');
});

test('a later renaming of a tag does not undo moving one entry', async () => {
  const [moved, left] = [note(), note()];
  const renamed = (one) => ({ ...one, tag: { value: 'home', at: one.tag.at, bulkAt: at('10:00') } });
  await send('notes', renamed(moved), renamed(left));
  await send('notes', editNote(moved, { tag: 'prayer' }, at('09:00'), 'b'));
  const tagOf = async ({ id }) => (await ok(sam.get(`/notes/${id}`))).tag;
  expect([await tagOf(moved), await tagOf(left)]).toEqual(['prayer', 'home']);
});

test('a call that names no version edits a note without losing its answer or setting its text aside', async () => {
  const first = note({
    answer: { date: '2026-06-10', text: 'He rang' },
    verse: { date: null, reference: 'John 3:16' },
  });
  await send('notes', first);
  await ok(sam.patch(`/notes/${first.id}`, { text: 'Visit Dad', updatedAt: '2026-06-10T09:00:00Z' }));
  expect(await download()).toMatchObject({
    notes: [{ text: 'Visit Dad', answer: { text: 'He rang' }, verseReference: 'John 3:16' }],
    setAside: [],
  });
});

test('the text of a fast clock is capped once, and its replay beats no later edit', async () => {
  const fast = editNote(note(), { text: 'Fast clock', pinned: true }, at('12:00') + DAY_MS, 'a');
  const [stored] = (await send('notes', fast)).records;
  server.clock.advance(HOUR_MS);
  await send('notes', editNote(stored, { text: 'Later', pinned: false }, at('12:30'), 'b'));
  await send('notes', fast);
  expect(await download()).toMatchObject({ notes: [{ text: 'Later', pinned: false }], setAside: [] });
});

test.each([
  ['notes', () => note({ text: 'a'.repeat(281) }), '1 character too long'],
  ['notes', () => note({ text: 'a'.padEnd(5000) }), 'trimmed'],
  ['notes', () => ({ ...note(), id: 'no uuid' }), 'id is not valid'],
  ['settings', () => ({ id: 'constructor', value: true, at: 1 }), 'no such setting'],
  ['settings', () => ({ id: 'verseReminderTime', value: '25:00', at: 1 }), 'HH:mm'],
  ['ticks', () => ({ id: `${randomUUID()}/2026-06-10`, value: true, at: 1 }), 'not found'],
  ['ticks', () => ({ id: 'no day', value: true, at: 1 }), 'real date'],
  ['reads', () => ({ id: '2026-06-07', reference: 'John 3:16', readAt: at('11:00') }), 'its own day'],
])('a bad record of %s is refused with a sentence, and not stored (%#)', async (kind, record, sentence) => {
  expect(await send(kind, record())).toMatchObject({
    records: [],
    refusals: [{ message: expect.stringContaining(sentence) }],
  });
  expect((await ok(sam.get('/sync/changes'))).records.changed).toEqual({});
});

test('texts set aside cannot pile up on one entry', async () => {
  const first = note();
  const rivals = Array.from({ length: 22 }, (_, nth) =>
    editNote(first, { text: `Rival ${nth}` }, at('09:00') + nth, `b${nth}`),
  );
  expect((await send('notes', ...rivals)).refusals).toMatchObject([{ code: 'limit_reached' }]);
  expect((await download()).setAside).toHaveLength(20);
});

test('a pull is his alone, comes in pages, and starts over from a cursor that this database never issued', async () => {
  const { id } = await ok(sam.post('/habits', { name: 'Run', weekdays: [1] }));
  const day = (ago) => new Date(at('12:00') - ago * DAY_MS).toISOString().slice(0, 10);
  await send('ticks', ...Array.from({ length: 1500 }, (_, ago) => ({ id: `${id}/${day(ago)}`, value: true, at: 1 })));
  const pull = async (cursor?, man = sam) =>
    (await ok(man.get(`/sync/changes${cursor ? `?records=${cursor}` : ''}`))).records;
  const first = await pull();
  const second = await pull(first.cursor);
  expect([
    first.more,
    first.startedOver,
    second.more,
    first.changed.ticks.length + second.changed.ticks.length,
  ]).toEqual([true, false, false, 1500]);
  expect(await pull(second.cursor)).toEqual({ changed: {}, startedOver: false, cursor: second.cursor, more: false });
  for (const foreign of ['other.1', `${second.cursor}0`])
    expect(await pull(foreign)).toEqual({ ...first, startedOver: true });
  expect((await pull(undefined, await server.signUp())).changed).toEqual({});
});
