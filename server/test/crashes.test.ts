import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { addDays } from '@mens-social/core/days';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../scripts/free-port';
import { ok, signUpAt } from './support/client';
import { spawnServer } from './support/command';
import { createGroup, uploadPhoto } from './support/groups';
import { freshStorage } from './support/storage';

const KILLS = 20;

test(
  `${KILLS} kills during notes, check-ins and uploads lose nothing that was acknowledged`,
  { timeout: 240_000 },
  async () => {
    const storage = await freshStorage();
    const env = { ...storage.env, PORT: String(await freePort()) };
    let server = await spawnServer(env);
    onTestFinished(() => server.stop('SIGKILL').then(storage.remove));

    const men = await Promise.all([1, 2, 3].map(() => signUpAt(server.url)));
    const date = men[0].user.createdAt.slice(0, 10);
    const group = await createGroup(men[0], men.slice(1), { startDate: addDays(date, -1) });
    const acknowledged = new Map(men.map((man) => [man, { notes: [] as string[], edit: 0 }]));
    let edits = 0;
    let onCheckIn = () => {};

    async function writeNote(man) {
      acknowledged.get(man)!.notes.push((await ok(man.post('/notes', { id: randomUUID(), text: 'Keep this' }))).id);
    }
    async function checkIn(man) {
      const edit = (edits += 1);
      const habitIds = edit % 2 ? [group.run] : [group.run, group.read];
      await ok(group.checkIn(man, { date, habitIds, note: String(edit), photoKey: await uploadPhoto(man) }));
      acknowledged.get(man)!.edit = edit;
      onCheckIn();
    }
    async function untilKilled(write, man) {
      try {
        for (;;) await write(man);
      } catch (error) {
        // How fetch reports a broken connection. A refusal is a failure.
        if (!(error instanceof TypeError)) throw error;
      }
    }

    for (let kill = 0; kill < KILLS; kill += 1) {
      const writing = Promise.all(men.flatMap((man) => [untilKilled(writeNote, man), untilKilled(checkIn, man)]));
      await Promise.race([writing, new Promise<void>((resolve) => (onCheckIn = resolve))]);
      await setTimeout(kill * 3);
      await server.stop('SIGKILL');
      await writing;
      server = await spawnServer(env);

      const [feed, scores] = [await group.feed(men[0]), await group.scores()];
      for (const [man, { edit }] of acknowledged) {
        const stored = feed.find(({ userId }) => userId === man.id);
        expect(Number(stored?.note ?? 0)).toBeGreaterThanOrEqual(edit);
        expect(scores).toContainEqual([man.id, stored?.points ?? 0, stored ? 1 : 0]);
        if (stored) for (const size of ['full', 'feed']) await ok(man.get(`/media/${stored.photoKey}?size=${size}`));
      }
    }

    for (const [man, { notes }] of acknowledged) {
      const stored = new Set((await ok(man.get('/me/export'))).notes.map(({ id }) => id));
      expect(notes.length).toBeGreaterThan(0);
      expect(notes.filter((id) => !stored.has(id))).toEqual([]);
    }
  },
);
