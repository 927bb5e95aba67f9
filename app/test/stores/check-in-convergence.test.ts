import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createGroup } from '../../../server/test/support/groups';
import { ok, startServer } from '../../../server/test/support/server';
import { checkInPhone } from '../support/check-ins';

const server = await startServer();
afterAll(() => server.close());

const anyStep = fc.record({
  phone: fc.nat(2),
  group: fc.nat(1),
  act: fc.constantFrom(
    ...['write', 'write', 'write', 'write', 'draft', 'deliver', 'deliver', 'loseAnswers', 'look'],
    ...['restart', 'discard', 'insist', 'delete', 'remove'],
  ),
  habit: fc.constantFrom('run', 'read'),
  note: fc.constantFrom('new', 'new', 'none', 'same'),
  photo: fc.constantFrom('new', 'none', 'same'),
});

/** Notes are text and photos are widths. */
const writingIn = (content) => [content?.note, content?.photo?.width].filter(Boolean);

test('across three phones every note and photo is posted, still offered, or was seen by whoever took it away', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 30, maxLength: 40 }), async (steps) => {
      server.clock.set('2026-06-10T01:00:00Z');
      const [admin, man] = [await server.signUp(), await server.signUp()];
      const groups = [await createGroup(admin, [man]), await createGroup(admin, [man])];
      const phones = [];
      while (phones.length < 3) phones.push(Object.assign(await checkInPhone(server, man), { network: 'down' }));
      const owed = new Map(groups.map((group) => [group.id, new Set()]));
      const release = (group, content) => writingIn(content).forEach((item) => owed.get(group.id).delete(item));
      const removedIds = [];
      let serial = 10;

      async function write(phone, group, step) {
        const own = (one) => phone.stores.ownCheckIn(phone.slot(one));
        const shown = own(group) ? [group] : groups.filter((one) => !own(one));
        const inSheet = () => writingIn(phone.sheet(shown).fields);
        const drafted = writingIn(phone.sheet(shown).draft?.changes);
        serial += 1;
        await phone.fill(shown, {
          ticks: Object.fromEntries(shown.map((one) => [one.id, [one[step.habit]]])),
          audience: shown.map(({ id }) => id),
          ...{ new: { note: `Note ${serial}` }, none: { note: '' } }[step.note],
          ...{ new: { photo: serial }, none: { photo: null } }[step.photo],
        });
        for (const item of drafted) if (!inSheet().includes(item)) owed.forEach((items) => items.delete(item));
        if (step.act === 'draft') return;
        const [before, after] = [writingIn(own(group)), inSheet()];
        for (const one of shown) {
          const earlier = phone.slot(one).write;
          if (earlier?.code === 'removed') release(one, earlier.payload);
          before.filter((item) => !after.includes(item)).forEach((item) => owed.get(one.id).delete(item));
          after.filter((item) => !before.includes(item)).forEach((item) => owed.get(one.id).add(item));
        }
        await phone.send(shown);
      }

      for (const step of steps) {
        server.clock.advance(60_000);
        const [phone, group, { act }] = [phones[step.phone], groups[step.group], step];
        const { write: waiting, stored } = phone.slot(group);
        if (act === 'write' || act === 'draft') await write(phone, group, step);
        else if (act === 'deliver') await phone.deliver();
        else if (act === 'look') await phone.look(group);
        else if (act === 'restart') await phone.launch();
        else if (act === 'loseAnswers') {
          phone.network = (line) => (line.endsWith('/checkins') ? 'loses-answers' : 'up');
          phone.foreground();
          await new Promise((resolve) => setTimeout(resolve, 60));
        } else if (act === 'discard' && waiting) {
          release(group, waiting.payload);
          await phone.stores.discardCheckIn(waiting);
        } else if (act === 'insist' && ['outdated', 'unseen', 'deleted'].includes(waiting?.code)) {
          release(group, stored);
          await phone.stores.insistOn(waiting.payload, stored);
        } else if (act === 'delete' || act === 'remove') {
          const [posted] = await group.feed(admin);
          if (posted) await ok((act === 'delete' ? man : admin).delete(`/checkins/${posted.id}`));
          if (posted && act === 'remove') removedIds.push(posted.id);
          release(group, posted);
        }
        phone.network = 'down';
      }

      for (const phone of phones) await phone.deliver();
      for (const group of groups) {
        const [posted, ...others] = await group.feed(admin);
        const offered = phones.flatMap((phone) => [
          phone.slot(group).write?.payload,
          ...phone.stores.listDrafts().map(({ changes }) => changes),
        ]);
        expect([posted, ...offered].flatMap(writingIn)).toEqual(expect.arrayContaining([...owed.get(group.id)]));
        expect(others).toEqual([]);
        expect(removedIds).not.toContain(posted?.id);
        expect(await group.scores()).toContainEqual([man.id, posted?.points ?? 0, posted ? 1 : 0]);
      }
      for (const phone of phones) await phone.kill();
    }),
    { seed: 2717, numRuns: 12, endOnFailure: true },
  );
}, 120_000);
