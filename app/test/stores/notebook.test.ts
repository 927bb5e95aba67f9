import { randomUUID } from 'node:crypto';
import { LIMITS } from '@mens-social/core/limits';
import { countTags } from '@mens-social/core/notes/entries';
import { blankNote, editNote } from '@mens-social/core/records/note';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { setNoteCounts } from '../../../server/test/support/notes';
import { type Member, ok, startServer, type TestServer } from '../../../server/test/support/server';
import { NotebookPhone } from '../support/notebook';

let server: TestServer;
let sam: Member;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());
beforeEach(async () => void (sam = await server.signUp()));

const newPhone = () => NotebookPhone.signedIn(server, sam);
const serverTexts = async () => (await ok(sam.get('/notes'))).items.map((note) => note.text);

async function fillNotebook(count: number, text = 'An old entry') {
  const note = (_, age: number) => editNote(blankNote(randomUUID(), 1e12 - age), { text, tag: 'old' }, 1e12);
  for (let sent = 0; sent < count; sent += 100)
    await ok(sam.post('/sync/notes', { records: Array.from({ length: 100 }, note) }));
}

test('an entry written and edited offline outlives a kill, even when the list arrives before the upload', async () => {
  const phone = await newPhone();
  phone.network = 'down';
  await phone.write({ text: 'Call Dad today' }, await phone.write({ text: 'Call Dad' }));
  await ok(sam.post('/notes', { text: 'From elsewhere', createdAt: '2020-01-01T00:00:00Z' }));
  phone.network = (line) => (line === 'GET /sync/changes' ? 'up' : 'down');
  await phone.launch();
  await phone.spine.syncNow();
  expect(await phone.texts()).toEqual(['Call Dad today', 'From elsewhere']);
  phone.network = 'up';
  await phone.settle();
  expect(await serverTexts()).toEqual(['Call Dad today', 'From elsewhere']);
});

test('a list that was overtaken on the way does not bring a deleted entry back', async () => {
  const phone = await newPhone();
  const { id } = await ok(sam.post('/notes', { text: 'Call Dad' }));
  await phone.settle();
  await ok(sam.patch(`/notes/${id}`, { pinned: true }));
  const stale = (await ok(sam.get('/sync/changes'))).records;
  await phone.entries();
  await phone.stores.deleteNote(phone.stores.currentEntry(id));
  await phone.settle();
  const late = phone.spine.http.interceptors.response.use((answer) => ({
    ...answer,
    data: { ...answer.data, records: stale },
  }));
  await phone.spine.syncNow();
  phone.spine.http.interceptors.response.eject(late);
  expect(await phone.texts()).toEqual([]);
  expect([...phone.storage.values()].join()).not.toContain('Call Dad');
});

test('a large notebook arrives in pages, stays on disk at launch, and a save rewrites one chunk', async () => {
  await fillNotebook(1200, 'a'.padEnd(LIMITS.noteText, '\u0001'));
  const phone = await newPhone();
  expect(Math.max(...[...phone.storage.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(256_000);

  const reads = vi.spyOn(phone.storage, 'get');
  await phone.launch();
  await phone.settle();
  expect(reads.mock.calls.filter(([key]) => key.includes('notes:chunk'))).toEqual([]);

  const before = new Map(phone.storage);
  await phone.write({ text: 'Changed' }, (await phone.entries())[600].id);
  await phone.settle();
  const rewritten = [...phone.storage].filter(([key, value]) => key.includes('chunk') && before.get(key) !== value);
  expect([rewritten.length, (await phone.texts()).length]).toEqual([1, 1200]);
});

test('a send and a pull that come before the notebook is opened lose none of it', async () => {
  await fillNotebook(600);
  const phone = await newPhone();
  phone.network = 'down';
  await phone.write({ text: 'Written offline' });
  await ok(sam.post('/notes', { text: 'From elsewhere' }));
  await phone.kill();
  phone.network = 'up';
  await phone.launch();
  await phone.settle();
  phone.network = 'down';
  await phone.launch();
  expect(await phone.texts()).toHaveLength(602);
});

test('a tag is renamed, merged and removed across the notebook, in batches', async () => {
  await fillNotebook(300);
  const phone = await newPhone();
  const tags = async () => countTags(await phone.entries()).map(({ name, count }) => `${name} ${count}`);
  await phone.write({ text: 'One', tag: 'Prayer' });
  await phone.write({ text: 'Two', tag: ' PRAYER ' });
  await phone.settle();
  phone.requests.length = 0;
  await phone.stores.changeTag('old', 'Old');
  await phone.settle();
  expect(await tags()).toEqual(['Old 300', 'Prayer 2']);
  expect(phone.requests.filter(({ line }) => line === 'POST /sync/notes')).toHaveLength(3);
  await phone.stores.changeTag('old', 'prayer');
  expect(await tags()).toEqual(['Prayer 302']);
  await phone.stores.changeTag('prayer', null);
  await phone.settle();
  expect((await (await newPhone()).entries()).map((entry) => entry.tag)).toEqual(Array(302).fill(null));
});

test('an open editor writes only what he changed', async () => {
  const phone = await newPhone();
  const id = await phone.write({ text: 'Call Dad' });
  await phone.settle();
  await phone.type({ tag: 'family' }, id);
  await ok(sam.patch(`/notes/${id}`, { text: 'Visit Dad' }));
  await phone.settle();
  await phone.stores.saveDraft(id, async () => undefined);
  expect(await phone.entries()).toMatchObject([{ text: 'Visit Dad', tag: 'family' }]);
});

test('a refused entry keeps its text and its reason, and goes through once there is room', async () => {
  const setCount = (count) => setNoteCounts(server, sam, count);
  await setCount(LIMITS.notesPerUser);
  const phone = await newPhone();
  const id = await phone.write({ text: 'One too many' });
  await vi.waitUntil(() => [...phone.storage.values()].join().includes('refused'), { timeout: 10_000 });
  await phone.launch();
  expect(phone.stores.noteRecords.writes.waiting().get(id).refusal).toContain('notebook is full');
  await setCount(0);
  await phone.write({}, id);
  await phone.settle();
  expect(await serverTexts()).toEqual(['One too many']);
});

test('full storage fails a save openly, and skips nothing that is pulled meanwhile', async () => {
  const phone = await newPhone();
  Object.assign(phone, { storageFull: true, network: 'down' });
  await expect(phone.write({ text: 'No room' })).rejects.toThrow('storage is full');
  phone.network = 'up';
  await ok(sam.post('/notes', { text: 'From elsewhere' }));
  await phone.spine.syncNow();
  phone.storageFull = false;
  await phone.settle();
  phone.network = 'down';
  await phone.launch();
  expect([await phone.texts(), await serverTexts()]).toEqual([['From elsewhere'], ['From elsewhere']]);
});

test('the next man on the phone sees none of his entries or drafts', async () => {
  const phone = await newPhone();
  await phone.write({ text: 'Private' });
  await phone.type({ text: 'Private too' });
  await phone.spine.signOut();
  const dan = await server.signUp();
  await phone.signIn(dan.email, dan.password);
  await phone.settle();
  expect([await phone.texts(), phone.stores.noteDrafts.all().size]).toEqual([[], 0]);
  expect([...phone.storage.values()].join()).not.toContain('Private');
  expect((await ok(dan.get('/notes'))).items).toEqual([]);
});
