import { listTicked } from '@mens-social/core/habits/ticked-days';
import { groupSchema } from '@mens-social/core/groups/schemas';
import { expect, test, vi } from 'vitest';
import format1 from '../fixtures/phone-format-1.json';
import format2 from '../fixtures/phone-format-2.json';
import { Phone } from '../support/phone';

async function loadStores() {
  vi.doMock('@/platform/photo-files', () => ({ keptPhotoUri: async () => null }));
  return {
    ...(await import('@/store/checkins/drafts')),
    ...(await import('@/store/checkins/sheet')),
    ...(await import('@/store/checkins/writes')),
    ...(await import('@/queries/groups')),
    ...(await import('@/store/habits')),
    ...(await import('@/store/reading/kept-verses')),
    ...(await import('@/store/notes/drafts')),
    ...(await import('@/store/notes/notebook')),
    ...(await import('@/queries/client')),
    ...(await import('@/queries/persist')),
    ...(await import('@/store/reading/plan')),
    ...(await import('@/store/reading/reads')),
    ...(await import('@/store/settings')),
  };
}

function offlinePhoneHolding(entries: Record<string, string>) {
  const phone = new Phone({ url: 'http://127.0.0.1:1', now: () => Date.parse('2027-01-07T09:00:00Z') }, loadStores);
  phone.network = 'down';
  phone.secrets.set('token', 'a session');
  for (const [key, value] of Object.entries(entries)) phone.storage.set(key, value);
  return phone.launch();
}

test('what a phone stored in format 1 opens whole, sent and unsent alike', async () => {
  const { stores, spine } = await offlinePhoneHolding(format1);
  await stores.loadNotebook();

  expect(spine.useAccount.getState()).toMatchObject({ status: 'signedIn', user: { displayName: 'Sam' } });
  expect(Object.keys(stores.useReading.getState().reads).sort()).toEqual(['2027-01-06', '2027-01-07']);
  expect(stores.plannedVerse('2027-01-06').reference).toBe('Proverbs 27:17');
  expect(stores.useNotebook.getState().entries).toMatchObject([
    { text: 'Call Dad' },
    { text: 'Ask Dan what he sees in me.', tag: 'prayer' },
  ]);
  expect([...stores.noteDrafts.all().values()][0].changes.text).toBe('Half a thou');
  expect(stores.useSettings.getState().verseReminderTime).toBe('06:45');
  await stores.tickRecords.load();
  const { habits, doneDays } = stores.useHabits.getState();
  expect(listTicked(doneDays.get(habits[0].id))).toEqual(['2027-01-06', '2027-01-07']);
  expect([...stores.checkInWrites.waiting().values()]).toMatchObject([
    { payload: { date: '2027-01-07', note: 'Cold one.', photo: { name: 'run.jpg' } } },
  ]);
  const groups = stores.queryClient.getQueryData(stores.groupsQuery.queryKey);
  expect(groupSchema.array().parse(groups)).toMatchObject([{ name: 'Dawn Runners' }]);
});

test('what a phone stored in format 2 opens whole', async () => {
  const { stores, spine, storage } = await offlinePhoneHolding(format2);
  await Promise.all([stores.loadNotebook(), stores.tickRecords.load()]);
  const { entries, setAside } = stores.useNotebook.getState();
  expect(entries).toHaveLength(6);
  expect(entries[4]).toMatchObject({ text: 'Visit Dad', answer: { text: 'He rang first' } });
  expect(setAside).toMatchObject([{ text: 'Write to Dad' }]);
  expect(stores.useKeptVerses.getState()).toMatchObject([{ reference: '1 Timothy 1:15' }]);
  const { habits, doneDays } = stores.useHabits.getState();
  expect(habits.map(({ id }) => listTicked(doneDays.get(id)).length)).toEqual([1, 4, 1]);
  expect(Object.keys(stores.useReading.getState().reads)).toHaveLength(2);
  const drafts = [stores.noteDrafts, stores.checkInDrafts, stores.commentDrafts].map((kind) => kind.all().size);
  expect([drafts, spine.unsentCount(), storage.get('device:error-log')]).toEqual([[3, 1, 1], 2, undefined]);
});

test.each([
  ['one group’s sheet', ['a'], { ticks: { a: ['run'] } }, ['a']],
  ['one group’s sheet, as a request', ['a'], { askPrayer: true, prayWith: ['a'] }, ['a']],
  ['two sheets, with a later tick', ['a', 'b'], { ticks: { b: ['run'] } }, []],
  ['two sheets, with one group picked', ['a', 'b'], { shareWith: { a: true, b: false } }, ['a']],
  ['two sheets, as a request', ['a', 'b'], { ticks: { b: ['run'] }, askPrayer: true, prayWith: ['a'] }, ['a']],
  ['a sheet that has since been sent elsewhere', ['b'], { ticks: { a: ['run'], b: ['run'] } }, []],
  ['a group that he refused it', ['a'], { shareWith: { a: false } }, []],
])('a format 2 draft from %s keeps its words, for no group that he did not mean', async (_, groupIds, more, meant) => {
  const key = Object.keys(format2).find((name) => name.includes(':draft:checkin:'));
  const stored = JSON.parse(format2[key]);
  const draft = { ...stored, origin: { ...stored.origin, groupIds }, changes: { ...stored.changes, ...more } };
  const { stores } = await offlinePhoneHolding({ ...format2, [key]: JSON.stringify(draft) });
  const [opened] = stores.listDrafts();
  expect(opened).toMatchObject({ origin: { date: stored.origin.date }, changes: stored.changes });
  expect(stores.meantFor(opened)).toEqual(meant);
});

test('storage from a newer release is left untouched, and he is told to update', async () => {
  const newer = { ...format1, 'device:format': '99' };
  const phone = await offlinePhoneHolding(newer);
  expect(phone.spine.useAccount.getState()).toMatchObject({
    status: 'loading',
    problem: expect.stringContaining('Update the app'),
  });
  expect(Object.fromEntries(phone.storage)).toEqual(newer);
});
