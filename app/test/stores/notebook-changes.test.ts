import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@mens-social/core/days';
import { countTags } from '@mens-social/core/notes/entries';
import { blankNote, editNote } from '@mens-social/core/records/note';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { type Member, ok, startServer, type TestServer } from '../../../server/test/support/server';
import { NotebookPhone } from '../support/notebook';

let server: TestServer;
let sam: Member;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2027-01-11T01:00:00Z');
  sam = await server.signUp();
});

const newPhone = () => NotebookPhone.signedIn(server, sam);
const tagsOn = async (phone) => countTags(await phone.entries()).map(({ name, count }) => `${name} ${count}`);
const setAside = async () => (await ok(sam.get('/me/export'))).setAside.map(({ text }) => text).sort();

async function settle(...phones: NotebookPhone[]) {
  for (const phone of phones) await phone.settle();
}

describe('words that arrive while a question is open are set aside', () => {
  const answer = (text: string) => ({ date: '2027-01-11', text });

  async function twoPhones() {
    const [phone, other] = [await newPhone(), await newPhone()];
    const id = await phone.write({ text: 'Seen' });
    await phone.stores.writeNote(id, { answer: answer('Seen answer') });
    await settle(phone, other);
    return { phone, other, id };
  }

  test.each([
    ['deleteNote', [], ['Unseen', 'Unseen answer']],
    ['removeAnswer', [{ text: 'Unseen', answer: null }], ['Unseen answer']],
  ])('%s', async (action, entries, asides) => {
    const { phone, other, id } = await twoPhones();
    const [shown] = await phone.entries();
    await other.stores.writeNote(id, { text: 'Unseen', answer: answer('Unseen answer') });
    await settle(other, phone);
    await phone.stores[action](shown);
    await settle(phone);
    expect([await phone.entries(), await setAside()]).toMatchObject([entries, asides]);
  });

  test('using a text that was set aside', async () => {
    const { phone, other, id } = await twoPhones();
    phone.network = 'down';
    await phone.write({ text: 'Offline' }, id);
    server.clock.advance(MINUTE_MS);
    await other.write({ text: 'Shown' }, id);
    await settle(other);
    phone.network = 'up';
    await settle(phone, other);
    const { entries, setAside: offers } = phone.stores.useNotebook.getState();
    await other.write({ text: 'Unseen' }, id);
    await settle(other, phone);
    await phone.stores.adoptSetAside(offers[0], entries[0]);
    await settle(phone);
    expect([await phone.texts(), await setAside()]).toEqual([['Offline'], ['Unseen']]);
  });
});

describe('changing a tag', () => {
  test('it leaves an entry that was tagged while the question was open', async () => {
    const phone = await newPhone();
    await phone.write({ text: 'Counted', tag: 'work' });
    await phone.stores.changeTag('work', null, async (count) => {
      await ok(sam.post('/notes', { text: 'Not counted', tag: 'work' }));
      await phone.settle();
      return count === 1;
    });
    expect((await phone.entries()).filter(({ tag }) => tag)).toMatchObject([{ text: 'Not counted' }]);
  });

  test('a phone that holds only part fetches the rest first, or says that it cannot', async () => {
    const note = () => editNote(blankNote(randomUUID(), 1e12), { text: 'Old', tag: 'old' }, 1e12);
    const phone = await newPhone();
    phone.network = 'down';
    for (let sent = 0; sent < 1100; sent += 100)
      await ok(sam.post('/sync/notes', { records: Array.from({ length: 100 }, note) }));
    await phone.launch();
    let pages = 0;
    phone.network = (line) => (line === 'GET /sync/changes' && ++pages > 1 ? 'down' : 'up');
    await phone.spine.syncNow();
    await expect(phone.stores.changeTag('old', 'new')).rejects.toThrow('only part of your notebook');
    expect(await tagsOn(phone)).toEqual(['old 1000']);
    phone.network = 'up';
    await phone.stores.changeTag('old', 'new');
    expect(await tagsOn(phone)).toEqual(['new 1100']);
  });

  test.each(['this', 'another'])('drafts follow a renaming on %s phone, with no warning', async (where) => {
    const [phone, other] = [await newPhone(), await newPhone()];
    const edited = await phone.write({ text: 'Saved', tag: 'prayer' });
    await phone.type({ text: 'Edited' }, edited);
    const begun = await phone.type({ text: 'Begun', tag: 'Prayer' });
    await settle(phone, other);
    await phone.launch();
    await (where === 'this' ? phone : other).stores.changeTag('prayer', 'asking');
    await settle(other, phone);
    await phone.entries();
    const { driftOf, noteDrafts, currentEntry } = phone.stores;
    expect(driftOf(noteDrafts.all().get(edited), currentEntry(edited))).toBeUndefined();
    for (const id of [edited, begun]) await phone.write({}, id);
    expect(await tagsOn(phone)).toEqual(['asking 2']);
  });
});

test('an entry or a draft of Monday in London is still Monday’s in Los Angeles', async () => {
  onTestFinished(() => void vi.unstubAllEnvs());
  vi.stubEnv('TZ', 'Europe/London');
  const phone = await newPhone();
  await phone.write({ text: 'Saved in London' });
  const begun = await phone.type({ text: 'Begun in London' });
  vi.stubEnv('TZ', 'America/Los_Angeles');
  server.clock.advance(MINUTE_MS);
  await phone.launch();
  await phone.write({}, begun);
  await phone.write({ text: 'Written in Los Angeles' });
  await phone.settle();
  expect((await (await newPhone()).entries()).map(({ day }) => day)).toEqual([
    '2027-01-11',
    '2027-01-11',
    '2027-01-10',
  ]);
});

test('a typed reference outlives a restart, and saving links it', async () => {
  const phone = await newPhone();
  const id = await phone.write({ text: 'Up early' });
  await phone.type({ reference: 'mk 1:35' }, id);
  await phone.launch();
  await phone.write({}, id);
  await phone.settle();
  expect(await ok(sam.get(`/notes/${id}`))).toMatchObject({ verseDate: null, verseReference: 'Mark 1:35' });
});

test('whatever a sign-out counts is listed, and can be discarded', async () => {
  vi.doMock('@/api/media', () => ({}));
  const phone = new NotebookPhone({ url: server.url, now: server.clock.now }, async () => ({
    ...(await import('@/store/accounts/profile')),
    ...(await import('@/store/checkins/drafts')),
    ...(await import('@/store/notes/drafts')),
    ...(await import('@/store/notes/notebook')),
    ...(await import('@/store/settings')),
    ...(await import('@/store/unsent')),
  }));
  await (await phone.launch()).signIn(sam.email, sam.password);
  await phone.stores.changeSettings({ verseReminderTime: '25:99' });
  await vi.waitUntil(() => [...phone.storage.values()].join().includes('refused'));
  phone.network = 'down';
  await phone.write({ text: 'Offline' });
  await phone.type({ tag: 'prayer' });
  await phone.stores.typeComment('a deleted check-in', 'Well done');
  await phone.launch();

  expect(await phone.stores.unsentWork()).toMatchObject({ changes: 2, drafts: 2 });
  const items = phone.stores.listUnsent();
  expect(items.map(({ label, words, inNotebook }) => [label, ...words, inNotebook]).sort()).toEqual([
    ['Comment: draft', 'Well done', false],
    ['Notebook: 1 unsent change', 'Offline', true],
    ['Notebook: draft', 'prayer', true],
    ['Settings: 1 refused change', false],
  ]);
  for (const item of items) await item.discard();
  await phone.launch();
  expect(await phone.stores.unsentWork()).toMatchObject({ changes: 0, drafts: 0 });
});
