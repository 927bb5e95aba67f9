import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@mens-social/core/days';
import { LIMITS } from '@mens-social/core/limits';
import { blankNote, editNote } from '@mens-social/core/records/note';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { setNoteCounts } from './support/notes';
import { type Member, ok, startServer, type TestServer } from './support/server';

let server: TestServer;
let sam: Member;

beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2026-06-10T12:00:00Z');
  sam = await server.signUp();
});

const at = (time: string) => `2026-06-10T${time}:00.000Z`;
const write = (text: string, more = {}) => ok(sam.post('/notes', { text, ...more }));
const texts = async (member = sam) => (await ok(member.get('/notes'))).items.map((note) => note.text);
const record = (text: string, more = {}, time = server.clock.now()) =>
  editNote(blankNote(randomUUID(), time), { text, ...more }, time);
const batch = (records, member = sam) => ok(member.post('/sync/notes', { records }));
async function pull(from?: string, member = sam) {
  const { changed, cursor, more } = (await ok(member.get(`/sync/changes${from ? `?records=${from}` : ''}`))).records;
  return { notes: changed.notes ?? [], cursor, more };
}

describe('one note at a time', () => {
  test('a note is written, edited and deleted; an omitted field is kept and null removes', async () => {
    const { id, ...note } = await write('  Call Dad ', { tag: 'family', verseDate: '2026-06-10' });
    const { verse } = await ok(sam.get('/verse/today'));
    expect(note).toMatchObject({ text: 'Call Dad', tag: 'family', verseReference: verse.reference, pinned: false });
    expect(await ok(sam.patch(`/notes/${id}`, { text: 'Visit Dad', pinned: true }))).toMatchObject({
      text: 'Visit Dad',
      tag: 'family',
      verseDate: '2026-06-10',
    });
    await ok(sam.patch(`/notes/${id}`, { tag: null, verseDate: null }));
    expect(await ok(sam.get(`/notes/${id}`))).toMatchObject({ tag: null, verseReference: null, pinned: true });
    await ok(sam.delete(`/notes/${id}`));
    await ok(sam.delete(`/notes/${id}`));
    expect(await texts()).toEqual([]);
    expect((await sam.get(`/notes/${id}`)).status).toBe(404);
    expect(JSON.stringify(await server.ctx.db.selectFrom('records').selectAll().execute())).not.toContain('Dad');
  });

  test.each([
    [{ text: 'a'.repeat(300) }, '20 characters too long'],
    [{ text: ' \n ' }, 'cannot be empty'],
    [{ text: 'a\0b' }, 'cannot be stored'],
    [{ text: 'a', tag: 'b'.repeat(25) }, '1 character too long'],
    [{ text: 'a', verseDate: '2026-02-30' }, 'real date'],
    [{ text: 'a', verseDate: '2026-06-12' }, 'has not begun'],
    [{ text: 'a', verseReference: 'John 3:99' }, 'ends at verse 36'],
  ])('bad input is refused with a sentence (%#)', async (body, sentence) => {
    expect(await sam.post('/notes', body)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(sentence) },
    });
    expect(await texts()).toEqual([]);
  });

  test('any passage can be linked with no date, and other edits leave it', async () => {
    const { id } = await write('Up early', { verseReference: 'mk 1.35' });
    const linked = { verseDate: null, verseReference: 'Mark 1:35' };
    expect(await ok(sam.patch(`/notes/${id}`, { pinned: true }))).toMatchObject(linked);
    await ok(sam.patch(`/notes/${id}`, { verseDate: '2026-06-10' }));
    expect(await ok(sam.patch(`/notes/${id}`, linked))).toMatchObject(linked);
    expect((await ok(sam.get('/me/export'))).notes).toMatchObject([linked]);
    expect(await ok(sam.patch(`/notes/${id}`, { verseReference: null }))).toMatchObject({ verseReference: null });
  });

  test('a note keeps the day that the phone gave; with none, or an impossible one, it takes his zone’s', async () => {
    await ok(sam.patch('/me', { timezone: 'America/Los_Angeles' }));
    const early = (day?: string) => ({ ...record('Early', {}, Date.parse(at('01:00'))), day });
    const sent = [early('2026-06-10'), early(), early('2026-06-12'), early('2026-06-1')];
    const { records, cursor } = await batch(sent);
    expect(records.map(({ day }) => day)).toEqual(['2026-06-10', '2026-06-09', '2026-06-09', '2026-06-09']);
    expect((await batch(sent)).cursor).toBe(cursor);

    // Release 1.1.0 sends a note back with no day.
    const pinned = editNote({ ...records[0], day: undefined }, { pinned: true }, server.clock.now());
    expect((await batch([pinned])).records).toMatchObject([{ day: '2026-06-10', pinned: { value: true } }]);
    expect((await write('By a program', { createdAt: at('01:00') })).day).toBe('2026-06-09');
  });

  test('replayed creates give one note, and undo neither an edit nor a delete', async () => {
    const id = randomUUID();
    await Promise.all([1, 2, 3, 4].map(() => write('Call Dad', { id })));
    await ok(sam.patch(`/notes/${id}`, { text: 'Visit Dad' }));
    await write('Call Dad', { id });
    expect(await texts()).toEqual(['Visit Dad']);
    await ok(sam.delete(`/notes/${id}`));
    await write('Call Dad', { id });
    expect(await texts()).toEqual([]);
  });

  test('the list is newest first, and pages without gaps', async () => {
    const notes = Array.from({ length: 130 }, (_, n) => record(`${n}`, {}, 1000 + Math.floor(n / 7)));
    await batch(notes.slice(0, 100));
    await batch(notes.slice(100));
    const first = await ok(sam.get('/notes'));
    const second = await ok(sam.get(`/notes?cursor=${first.nextCursor}`));
    const times = [...first.items, ...second.items].map((note) => note.createdAt);
    expect(new Set([...first.items, ...second.items].map((note) => note.id)).size).toBe(130);
    expect([times, second.nextCursor]).toEqual([times.toSorted().reverse(), null]);
  });
});

describe('last write wins', () => {
  test('an edit made before a delete does not bring the note back, and one made after does', async () => {
    const { id } = await write('Call Dad', { createdAt: at('08:00') });
    await ok(sam.delete(`/notes/${id}`, { updatedAt: at('10:00') }));
    await ok(sam.patch(`/notes/${id}`, { text: 'Stale', updatedAt: at('09:00') }));
    await ok(sam.patch(`/notes/${id}`, { tag: 'family', updatedAt: at('11:00') }));
    expect(await texts()).toEqual([]);
    await ok(sam.patch(`/notes/${id}`, { text: 'Back', updatedAt: at('10:30') }));
    await ok(sam.delete(`/notes/${id}?updatedAt=${at('10:15')}`));
    expect(await texts()).toEqual(['Back']);
  });

  test('edits that race on different fields all stand', async () => {
    const { id } = await write('Call Dad');
    const edits = [{ text: 'Visit Dad' }, { tag: 'family' }, { pinned: true }, { verseDate: '2026-06-09' }];
    await Promise.all(edits.map((edit) => ok(sam.patch(`/notes/${id}`, edit))));
    expect(await ok(sam.get(`/notes/${id}`))).toMatchObject(Object.assign({}, ...edits));
  });

  test('a time in the future counts as now, and its replay keeps that first time', async () => {
    const { id } = await write('Call Dad');
    const fromFastClock = { text: 'Fast clock', updatedAt: at('15:00') };
    expect((await ok(sam.patch(`/notes/${id}`, fromFastClock))).updatedAt).toMatch('T12:00');
    server.clock.advance(HOUR_MS);
    await ok(sam.patch(`/notes/${id}`, { text: 'Truly later', updatedAt: at('12:30') }));
    await ok(sam.patch(`/notes/${id}`, fromFastClock));
    server.clock.advance(5 * HOUR_MS);
    await ok(sam.patch(`/notes/${id}`, fromFastClock));
    expect(await texts()).toEqual(['Truly later']);
  });

  test('a delete that overtakes its own create still wins', async () => {
    const created = record('Call Dad', {}, Date.parse(at('09:00')));
    await batch([editNote(created, { text: null }, Date.parse(at('09:01')))]);
    expect((await batch([created])).records[0].text.value).toBeNull();
  });
});

describe('backlogs', () => {
  test('one refused note holds up no other', async () => {
    const early = record('Early', { verse: { date: '2026-07-01', reference: 'Psalm 1:1' } });
    const { records, refusals } = await batch([early, record('Fine')]);
    expect([records.length, refusals]).toEqual([1, [expect.objectContaining({ id: early.id, code: 'future_date' })]]);
    expect(await texts()).toEqual(['Fine']);
  });

  test('a batch of notes at every limit fits, and a longer batch is refused', async () => {
    const largest = () => record('a'.padEnd(280, '\u0001'), { tag: 'a'.padEnd(24, '\u0001') });
    expect((await batch(Array.from({ length: 100 }, largest))).records).toHaveLength(100);
    const refused = await sam.post('/sync/notes', { records: Array.from({ length: 101 }, () => record('a')) });
    expect(refused).toMatchObject({ status: 400, body: { message: 'Send at most 100 at a time.' } });
  });

  test('the notebook holds its limit under racing writes, and a delete makes room', async () => {
    await setNoteCounts(server, sam, LIMITS.notesPerUser - 2);
    const answers = await Promise.all([1, 2, 3, 4, 5].map((n) => sam.post('/notes', { text: `Note ${n}` })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 409, 409, 409]);
    const { id } = answers.find(({ status }) => status === 200).body;
    await ok(sam.patch(`/notes/${id}`, { text: 'Still editable' }));
    await ok(sam.delete(`/notes/${id}`));
    await write('Room again');
    expect((await sam.patch(`/notes/${id}`, { text: 'Back' })).body.code).toBe('notebook_full');
  });

  test('deleted notes cannot pile up for ever, and at that limit nothing is lost or comes back', async () => {
    await setNoteCounts(server, sam, 0, LIMITS.notesEverPerUser - 3);
    const [kept, deleted, unsent] = [record('Kept'), record('Deleted'), record('Deleted before it was sent')];
    const erased = (note) => editNote(note, { text: null }, note.text.at + 1);
    await batch([kept, deleted, erased(record('Takes the last row'))]);
    await batch([erased(deleted), erased(unsent)]);
    expect((await pull()).notes).toHaveLength(3);

    const { refusals } = await batch([deleted, unsent]);
    expect(refusals).toMatchObject([{ id: unsent.id, message: expect.stringContaining('200,000 entries') }]);
    expect((await sam.post('/notes', { text: 'One more' })).status).toBe(409);
    await ok(sam.patch(`/notes/${kept.id}`, { text: 'Still editable' }));
    expect(await texts()).toEqual(['Still editable']);
  });

  test('pulls are paged and incremental, and carry deletions', async () => {
    for (let sent = 0; sent < 11; sent++) await batch(Array.from({ length: 100 }, () => record('a')));
    const first = await pull();
    await ok(sam.delete(`/notes/${first.notes[0].id}`));
    const second = await pull(first.cursor);
    expect([first.notes.length, first.more, second.notes.length, second.more]).toEqual([1000, true, 101, false]);
    expect(second.notes.at(-1)).toMatchObject({ id: first.notes[0].id, text: { value: null } });
    await batch(first.notes.slice(0, 50));
    expect(await pull(second.cursor)).toEqual({ notes: [], cursor: second.cursor, more: false });
  });

  test('no write slips behind the cursor of a phone that pulls all the while', async () => {
    const seen = new Set();
    let cursor: string | undefined;
    let writing = true;
    const written = Promise.all(Array.from({ length: 40 }, () => write('a'))).finally(() => (writing = false));
    for (let last = false; !last; await new Promise(setImmediate)) {
      last = !writing;
      const page = await pull(cursor);
      page.notes.forEach((note) => seen.add(note.id));
      cursor = page.cursor;
    }
    expect(seen).toEqual(new Set((await written).map((note) => note.id)));
  });
});

describe('privacy', () => {
  test('another man reaches nothing of his, even with the id', async () => {
    const { id } = await write('My secret sin', { tag: 'confession' });
    const dan = await server.signUp();
    const path = `/notes/${id}`;
    const missing = (await dan.get(`/notes/${randomUUID()}`)).body;
    for (const answer of [await dan.get(path), await dan.patch(path, { text: 'x' }), await dan.delete(path)])
      expect(answer).toMatchObject({ status: 404, body: missing });
    expect([await texts(dan), (await pull(undefined, dan)).notes]).toEqual([[], []]);
    expect(await ok(dan.post('/notes', { id, text: 'Mine' }))).toMatchObject({ text: 'Mine', tag: null });
    await batch([editNote(blankNote(id, 1), { text: null }, server.clock.now())], dan);
    expect(await texts()).toEqual(['My secret sin']);
    expect((await server.stranger.get('/notes')).status).toBe(401);
    await sam.post('/notes', { text: 'My secret sin'.repeat(30) });
    expect(server.logs.join()).not.toMatch(/secret sin|confession/);
  });

  test('his notes are in his export, and go with his account', async () => {
    await write('Call Dad');
    expect((await ok(sam.get('/me/export'))).notes).toMatchObject([{ text: 'Call Dad' }]);
    await ok(sam.delete('/me', { password: sam.password }));
    for (const table of ['records', 'recordCounts'] as const)
      expect(await server.ctx.db.selectFrom(table).selectAll().where('userId', '=', sam.id).execute()).toEqual([]);
  });
});
