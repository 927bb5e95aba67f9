import { cp, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { tellOfRestore } from '../../../server/src/backup/tell-of-restore';
import { restore } from '../../../server/src/backup/restore';
import { commandLog } from '../../../server/src/log';
import { readSettings } from '../../../server/src/settings';
import { createGroup } from '../../../server/test/support/groups';
import { ok, startServer } from '../../../server/test/support/server';
import { freshStorage } from '../../../server/test/support/storage';
import released from '../fixtures/phone-release-1.0.json';
import { checkInPhone, ticking } from '../support/check-ins';

async function emptyFolder() {
  const storage = await freshStorage(null);
  onTestFinished(storage.remove);
  return storage;
}

async function serverOn({ env }) {
  const server = await startServer({ env, now: '2026-06-10T09:00:00Z' });
  onTestFinished(server.close);
  return server;
}

test('a restored server gets back his check-ins with their photo, a waiting edit whole, and his deletions', async () => {
  const server = await serverOn(await emptyFolder());
  const backup = await emptyFolder();
  async function copyData(from: string, to: string) {
    await server.stop();
    await rm(to, { recursive: true, force: true });
    await cp(from, to, { recursive: true });
    await server.start();
  }
  const man = await server.signUp();
  const groups = await Promise.all([1, 2, 3, 4].map(() => createGroup(man)));
  const [regretted, , edited, rewritten] = groups;
  const phone = await checkInPhone(server, man);
  const tablet = await checkInPhone(server, man);
  phone.network = (line) => (line.endsWith('/checkins') ? 'loses-answers' : 'up');
  await phone.send([regretted], { note: 'Regretted' });
  await expect.poll(() => regretted.feed(man)).toHaveLength(1);
  await copyData(server.dataDir, backup.dataDir);

  await phone.stores.discardCheckIn(phone.slot(regretted).write);
  await phone.send(groups.slice(1), { ticks: ticking(...groups), note: 'Cold one', photo: 30 });
  await phone.deliver();
  await tablet.look(rewritten);
  await tablet.send([rewritten], { note: 'From the tablet', photo: 31 });
  await tablet.deliver();
  phone.network = tablet.network = 'down';
  await phone.send([edited], { note: 'Warm one' });
  await copyData(backup.dataDir, server.dataDir);
  await tellOfRestore(server.ctx);
  server.clock.set('2026-06-16T09:00:00Z');
  for (const each of [tablet, phone]) await (await each.launch()).deliver();

  expect(await Promise.all(groups.map((group) => group.feed(man)))).toMatchObject([
    [],
    [{ date: '2026-06-10', points: 10, note: 'Cold one', photo: { width: 30 } }],
    [{ date: '2026-06-10', points: 10, note: 'Warm one', photo: { width: 30 } }],
    [{ date: '2026-06-10', points: 10, note: 'From the tablet', photo: { width: 31 } }],
  ]);
  expect(phone.requests.filter(({ line }) => line === 'POST /media')).toHaveLength(2);
  expect(phone.writes()).toEqual([]);
});

test('the waiting check-in, photos and drafts of release 1.0 open whole, and can be sent', async () => {
  const folder = await emptyFolder();
  const backup = fileURLToPath(new URL('../../../server/test/fixtures/backup-release-1.0', import.meta.url));
  await restore(readSettings(folder.env), backup, commandLog);
  const server = await serverOn(folder);
  const { password } = await server.signUp();
  const { id, email } = JSON.parse(released['device:user']);
  const sam = server.as((await ok(server.stranger.post('/auth/login', { email, password }))).token);
  const files = { 'run.jpg': '30', 'draft.jpg': '31' };
  const phone = await checkInPhone(server, { ...sam, id, email, password }, { storage: released, files });

  expect([...phone.stores.commentDrafts.all().values()]).toMatchObject([{ changes: { text: 'Half a comment' } }]);
  const [{ origin }] = phone.stores.listDrafts();
  await phone.send([await ok(sam.get(`/groups/${origin.groupId}`))]);
  await phone.deliver();
  const posted = (await ok(sam.get('/groups'))).items.flatMap(({ todayCheckIn }) => todayCheckIn ?? []);
  expect(posted.map(({ note, photo }) => [note, photo.width]).sort()).toEqual([
    ['Cold one.', 30],
    ['Half a check-in', 31],
  ]);
});
