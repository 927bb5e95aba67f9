import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createGroup } from '../../../server/test/support/groups';
import { startServer } from '../../../server/test/support/server';
import { checkInPhone, ticking } from '../support/check-ins';

const [YESTERDAY, TODAY] = ['2026-06-09', '2026-06-10'];
const server = await startServer();
afterAll(() => server.close());

/** A man who joined three groups yesterday. The sheet on Today is the one for `all` of them. */
async function threeGroups() {
  server.clock.set(`${YESTERDAY}T09:00:00Z`);
  const man = await server.signUp();
  const all = [await createGroup(man), await createGroup(man), await createGroup(man)];
  server.clock.set(`${TODAY}T09:00:00Z`);
  const phone = await checkInPhone(server, man);
  async function posted() {
    await phone.deliver();
    return Promise.all(all.map((group) => group.feed(man)));
  }
  return { phone, all, a: all[0], b: all[1], c: all[2], posted };
}
const BARE = { points: 10, note: null, photo: null, askPrayer: false };

test('a note and photo drafted for one group wait for it while he checks in elsewhere from Today', async () => {
  const { phone, all, a, b, posted } = await threeGroups();
  await phone.fill([a], { note: 'For A', photo: 30 });
  await phone.send(all, { ticks: ticking(b) });
  expect(await posted()).toMatchObject([[], [BARE], []]);
  expect(phone.sheet([a]).fields).toMatchObject({ note: 'For A', photo: { width: 30 } });
});

test('a drafted request blocks no other group, and neither the switch nor a tick adds one to it', async () => {
  const { phone, all, a, b, c, posted } = await threeGroups();
  await phone.fill(all, { note: 'My marriage', askPrayer: true, audience: [a.id] });
  await phone.fill([b], { ticks: ticking(b) });
  expect(phone.plan([b]).problem).toBeUndefined();
  await phone.send([b]);
  await phone.fill(all, { askPrayer: false });
  await phone.send(all, { ticks: ticking(c) });
  expect(await posted()).toMatchObject([[{ note: 'My marriage' }], [BARE], [BARE]]);
});

test('today and yesterday each have their own draft', async () => {
  const { phone, a, posted } = await threeGroups();
  await phone.fill([a], { ticks: ticking(a), note: 'Today', photo: 30 });
  await phone.send([a], { ticks: { [a.id]: [a.read] } }, YESTERDAY);
  expect(await posted()).toMatchObject([[{ ...BARE, date: YESTERDAY, points: 5 }], [], []]);
  expect(phone.sheet([a]).fields).toMatchObject({ ticks: ticking(a), note: 'Today', photo: { width: 30 } });
});

test('a request sent from a group’s own sheet leaves the draft, and stays only for groups that still lack it', async () => {
  const { phone, all, a, b, c, posted } = await threeGroups();
  await phone.fill(all, { ticks: ticking(c), note: 'Dad', askPrayer: true, audience: [a.id, b.id] });
  expect(phone.sheet([c]).otherDrafts).toEqual([]);
  for (const [group, left] of [
    [a, [b.id]],
    [b, null],
  ]) {
    await phone.stores.moveDraftHere(phone.scope([group]), phone.sheet([group]).otherDrafts[0]);
    await phone.send([group]);
    expect(phone.sheet(all).fields).toMatchObject({ ticks: ticking(c), note: left ? 'Dad' : '', audience: left });
  }
  const request = { note: 'Dad', askPrayer: true };
  expect(await posted()).toMatchObject([[request], [request], []]);
});

test('when one group still waits he picks whom to ask from all, and a check-in that he made keeps what it had', async () => {
  const { phone, all, a, b, c, posted } = await threeGroups();
  await phone.send(all, { ticks: ticking(a, b), note: 'Cold one', photo: 30 });
  await phone.fill(all, { ticks: ticking(c), note: 'Dad' });
  await phone.fill(all, { askPrayer: true });
  expect(phone.plan(all).problem).toBe('Choose the groups to ask for prayer.');

  await phone.fill(all, { audience: [a.id], photo: 31 });
  expect(phone.plan(all).problem).toMatch(/already has a photo/);
  await phone.fill(all, { photo: null, note: 'D'.repeat(200) });
  expect(phone.plan(all).problem).toMatch(/too long to add/);
  await phone.send(all, { note: 'Dad' });
  expect(await posted()).toMatchObject([
    [{ points: 10, note: 'Cold one\nDad', photo: { width: 30 }, askPrayer: true }],
    [{ note: 'Cold one', askPrayer: false }],
    [BARE],
  ]);
});

const anyStep = fc.record({
  act: fc.constantFrom(
    ...['tick', 'tick', 'tick', 'type', 'type', 'type', 'photo', 'pick', 'pick', 'switch'],
    ...['move', 'move', 'send', 'send', 'discard'],
  ),
  fromToday: fc.boolean(),
  group: fc.nat(2),
  date: fc.constantFrom(YESTERDAY, TODAY, TODAY),
});

/** Each line of a note, and each photo's width, is used only once. */
const piecesOf = ({ note, photo }) => [...(note ?? '').split('\n'), photo?.width].filter(Boolean);

test('words and photos reach only the groups and the day that he meant them for', async () => {
  let reached = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 50, maxLength: 70 }), async (steps) => {
      const { phone, all, posted } = await threeGroups();
      phone.network = 'down';
      const meant = new Map();
      /** The groups that he has named in Today's sheet, by writing with them ticked or by picking them. */
      const named = { [YESTERDAY]: new Set(), [TODAY]: new Set() };
      function expectMeant(checkIn) {
        for (const piece of piecesOf(checkIn)) {
          expect(meant.get(piece).groups).toContain(checkIn.groupId);
          expect(meant.get(piece).days).toContain(checkIn.date);
        }
      }

      for (const [serial, { act, fromToday, date, ...step }] of steps.entries()) {
        server.clock.advance(1000);
        const group = all[step.group];
        const groups = fromToday ? all : [group];
        const { stores } = phone;
        const scope = phone.scope(groups, date);
        const { fields, draft, otherDrafts } = phone.sheet(groups, date);
        const shown = stores.groupsToTick(scope.groups);
        const fill = (patch) => phone.fill(groups, patch, date);

        if (act === 'type' || act === 'photo') {
          const piece = act === 'type' ? `n${serial}` : serial + 10;
          if (fromToday) for (const { id } of shown) if (fields.ticks[id] || shown.length === 1) named[date].add(id);
          meant.set(piece, { groups: fromToday ? [...named[date]] : [group.id], days: [date] });
          await fill(act === 'type' ? { note: `${fields.note}\n${piece}` } : { photo: piece });
        } else if (act === 'tick') {
          const row = shown.find(({ id }) => id === group.id);
          if (row) await stores.tickGroupHabit(scope, row, group.run, !fields.ticks[group.id]);
        } else if (act === 'pick' && fromToday) {
          named[date].add(group.id);
          for (const piece of piecesOf(fields)) meant.get(piece).groups.push(group.id);
          await fill({ audience: [...new Set([...(fields.audience ?? []), group.id])] });
        } else if (act === 'switch') {
          await fill({ askPrayer: !fields.askPrayer });
          if (fromToday && !fields.askPrayer) named[date].clear();
        } else if (act === 'move' && otherDrafts[0]) {
          for (const piece of piecesOf(otherDrafts[0].changes)) {
            meant.get(piece).days.push(date);
            if (fromToday) meant.get(piece).groups.forEach((id) => named[date].add(id));
            else if (stores.meantFor(otherDrafts[0]).length === 0) meant.get(piece).groups.push(group.id);
          }
          await stores.moveDraftHere(scope, otherDrafts[0]);
        } else if (act === 'discard' && draft) {
          await stores.checkInDrafts.drop(draft.key);
        } else if (act === 'send') {
          const { problem, noteProblem } = phone.plan(groups, date);
          if (!fromToday && fields.ticks[group.id]) expect(problem).toBeUndefined();
          if (problem ?? noteProblem) continue;
          const others = stores.listDrafts().filter(({ key }) => key !== draft?.key);
          await stores.sendSheet(scope);
          expect(stores.listDrafts()).toEqual(others);
          phone.writes().forEach(({ payload }) => expectMeant(payload));
        }
      }

      const checkIns = (await posted()).flat();
      checkIns.forEach(expectMeant);
      reached += checkIns.flatMap(piecesOf).length;
      await phone.kill();
    }),
    { seed: 2311, numRuns: 20, endOnFailure: true },
  );
  expect(reached).toBeGreaterThan(50);
}, 120_000);
