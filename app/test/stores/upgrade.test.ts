import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { groupSchema } from '@mens-social/core/groups/schemas';
import { expect, onTestFinished, test, vi } from 'vitest';
import { restore } from '../../../server/src/backup/restore';
import { commandLog } from '../../../server/src/log';
import { readSettings } from '../../../server/src/settings';
import { ok, startServer } from '../../../server/test/support/server';
import { freshStorage } from '../../../server/test/support/storage';
import released from '../fixtures/phone-release-1.1.json';
import { Phone } from '../support/phone';

const fixture = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const photo = new Blob([readFileSync(fixture('../fixtures/phone-release-1.1.jpg'))], { type: 'image/jpeg' });

async function loadStores() {
  vi.doMock('@/platform/photo-files', () => ({ keptPhotoUri: async () => 'photo', photoFormPart: async () => photo }));
  return {
    ...(await import('@/queries/client')),
    ...(await import('@/queries/groups')),
    ...(await import('@/queries/persist')),
    ...(await import('@/store/checkins/drafts')),
    ...(await import('@/store/checkins/writes')),
    ...(await import('@/store/habits')),
    ...(await import('@/store/notes/drafts')),
    ...(await import('@/store/notes/notebook')),
    ...(await import('@/store/reading/kept-verses')),
    ...(await import('@/store/reading/reads')),
  };
}

// Sam's browser and his server's backup, both as release 1.1.0 wrote them. He went offline after the backup.
test('a phone and a backup written by release 1.1 open whole, and what was waiting arrives', async () => {
  const { env, remove } = await freshStorage(null);
  onTestFinished(remove);
  await restore(readSettings(env), fixture('../../../server/test/fixtures/backup-release-1.1'), commandLog);
  const server = await startServer({ env, now: '2027-01-06T09:00:00Z' });
  onTestFinished(() => server.close());
  const phone = new Phone({ url: server.url, now: server.clock.now }, loadStores);
  phone.timezone = 'Europe/London';
  for (const [key, value] of Object.entries(released)) phone.storage.set(key, value);
  phone.secrets.set('token', released['secret:token']);

  const notes = ['Written offline', 'Written just after midnight', 'On an old verse'];
  const kept = ['1 Corinthians 16:13-14', 'Proverbs 27:17'];
  const reads = ['2026-12-28', '2027-01-05', '2027-01-06'];
  async function expectOnPhone() {
    const { stores } = phone;
    await stores.loadNotebook();
    expect(stores.useNotebook.getState().entries.map(({ text }) => text)).toEqual(notes);
    const keptVerses = stores.useKeptVerses.getState();
    expect(keptVerses.map(({ reference }) => reference).sort()).toEqual(kept);
    expect(Object.keys(stores.useReading.getState().reads).sort()).toEqual(reads);
    expect(stores.useHabits.getState().habits).toMatchObject([{ name: { value: 'Lift' } }]);
    const drafts = [stores.noteDrafts, stores.checkInDrafts, stores.commentDrafts];
    expect(drafts.flatMap((kind) => [...kind.all().values()].map(({ changes }) => changes))).toMatchObject([
      { text: 'Half a thought' },
      { note: 'A hard talk with my brother.', askPrayer: true },
      { text: 'Half a comment' },
    ]);
    expect(phone.storage.get('device:error-log')).toBeUndefined();
  }

  phone.network = 'down';
  await phone.launch();
  await expectOnPhone();
  const groups = phone.stores.queryClient.getQueryData(phone.stores.groupsQuery.queryKey);
  expect(
    groupSchema
      .array()
      .parse(groups)
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Advent', 'Dawn Runners', 'Tuesday Men']);

  phone.network = 'up';
  await phone.spine.syncNow();
  await phone.settle();
  await expectOnPhone();
  const stored = await ok(server.as(released['secret:token']).get('/me/export'));
  const dated = ({ id, day }) => [id, day];
  expect(stored.notes.map(({ day }) => day)).toEqual(['2027-01-06', '2027-01-04', '2026-12-28']);
  expect(stored.notes.map(({ id }) => dated(phone.stores.noteRecords.confirmed(id)))).toEqual(stored.notes.map(dated));
  expect(stored.notes.map(({ text }) => text).sort()).toEqual([...notes].sort());
  expect(stored.keptVerses.map(({ reference }) => reference).sort()).toEqual(kept);
  expect(stored.verseReads.map(({ date }) => date)).toEqual(reads);
  expect(stored.checkIns.filter(({ date }) => date === '2027-01-06')).toMatchObject([
    { points: 10, note: 'Cold one.', photoKey: expect.any(String) },
  ]);
  expect(stored.checkIns).toHaveLength(3);
});
