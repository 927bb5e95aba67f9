import { setTimeout } from 'node:timers/promises';
import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { nat, sample, tuple } from 'fast-check';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createGroup } from '../../../server/test/support/groups';
import { ok, startServer } from '../../../server/test/support/server';
import { Phone } from '../support/phone';

vi.mock('@/platform/photo-files', () => ({}));

const server = await startServer({ now: '2026-06-09T09:00:00Z' });
afterAll(() => server.close());

const [YESTERDAY, TODAY] = ['2026-06-09', '2026-06-10'];
/** Longer than the phone waits before it fetches what lags. */
const pause = () => setTimeout(700);
const eventually = (check) => vi.waitFor(check, { timeout: 15_000, interval: 50 });

const loadStores = async () => ({
  ...(await import('@/api/socket')),
  ...(await import('@/queries/activity')),
  ...(await import('@/queries/client')),
  ...(await import('@/queries/feed')),
  ...(await import('@/queries/feed-actions')),
  ...(await import('@/queries/feed-events')),
  ...(await import('@/queries/feed-posts')),
  ...(await import('@/queries/groups')),
  ...(await import('@/queries/persist')),
  ...(await import('@/queries/revisions')),
});

/** A group that began yesterday. Sam, who is no admin, has the phone. */
async function groupOf(size: number) {
  server.clock.set(`${YESTERDAY}T09:00:00Z`);
  const [admin, sam, ...others] = await Promise.all(Array.from({ length: size }, () => server.signUp()));
  const group = await createGroup(admin, [sam, ...others]);
  server.clock.set(`${TODAY}T09:00:00Z`);
  const phone = await new Phone({ url: server.url, now: server.clock.now }, loadStores).launch();
  await phone.signIn(sam.email, sam.password);
  await eventually(() => expect(phone.stores.roomOf(group.id)).toBeDefined());
  return { admin, sam, others, group, phone };
}

/** Observes what Today shows, and with `feed` what the feed does. */
async function look(phone, groupId: string, { feed = true } = {}) {
  const { queryClient, groupsQuery, groupQuery, rankingQuery, feedQuery } = phone.stores;
  const observers = [new QueryObserver(queryClient, groupsQuery)];
  if (feed)
    observers.push(
      new InfiniteQueryObserver(queryClient, feedQuery(groupId)),
      new QueryObserver(queryClient, rankingQuery(groupId)),
      new QueryObserver(queryClient, groupQuery(groupId)),
    );
  for (const observer of observers) onTestFinished(observer.subscribe(() => {}));
  await eventually(() => expect(queryClient.isFetching()).toBe(0));
  await pause();
  const data = (at: number) => observers[at].getCurrentResult().data;
  const asked = () => phone.requests.splice(0).flatMap(({ line }) => (line.includes('/groups') ? line : []));
  return { row: () => data(0)[0], cards: () => data(1), ranking: () => data(2).items, asked, atFirst: asked() };
}

/** Which four faces stand for those who are in depends on the order of their coming. */
const withoutFaces = (group) => ({ ...group, today: { ...group.today, people: undefined } });

test.each([1, 2, 3])('events alone keep an open feed as a fresh fetch would give it (seed %i)', async (seed) => {
  const { admin, sam, others, group, phone } = await groupOf(6);
  const men = [admin, sam, ...others];
  await ok(sam.put(`/blocks/${others[0].id}`));
  const screen = await look(phone, group.id);

  const dice = sample(tuple(nat(5), nat(11), nat(999)), { seed, numRuns: 100, unbiased: true });
  for (const [who, what, which] of dice) {
    const man = men[who];
    const cards = await group.feed(admin);
    const path = `/checkins/${cards[which % cards.length]?.id}`;
    const habitIds = [[], [group.run], [group.run, group.read]][which % 3];
    const date = which % 5 ? TODAY : YESTERDAY;
    if (what < 3) await group.checkIn(man, { date, habitIds, note: `Note ${which}`, askPrayer: which % 2 === 0 });
    else if (what < 5) await man.put(`${path}/sharpen`, { sharpened: which % 4 > 0 });
    else if (what < 8) await man.post(`${path}/comments`, { text: `Comment ${which}` });
    else if (what < 9) await admin.delete(`/comments/${(await admin.get(path)).body.latestComment?.id}`);
    else if (what < 10) await admin.put(`${group.path}/notice`, { text: which % 3 ? `Notice ${which}` : null });
    else if (what < 11)
      await Promise.all(
        men.map((author) =>
          author.put(`${path}/prayer`, { state: ['open', 'answered', 'closed'][which % 3], answer: `Answer ${which}` }),
        ),
      );
    else if (which % 2) await admin.delete(path);
  }

  const fresh = await ok(sam.get(`${group.path}/snapshot`));
  await eventually(() => expect(screen.row().revision).toBe(fresh.revision));
  await pause();
  expect(fresh.feed.items.length).toBeGreaterThan(3);
  expect(screen.cards()).toEqual(fresh.feed.items);
  expect(screen.ranking()).toEqual(fresh.ranking.items);
  expect(screen.row()).toEqual(fresh.group);
  expect(screen.asked()).toEqual([]);
});

test('with no feed open, his rank, the leader, who is in and who asked for prayer follow with no request', async () => {
  const { admin, sam, others, group, phone } = await groupOf(5);
  await ok(group.checkIn(sam, { habitIds: [group.read] }));
  const screen = await look(phone, group.id, { feed: false });
  await ok(group.checkIn(admin));
  await ok(group.checkIn(others[0], { habitIds: [], note: 'A hard night', askPrayer: true }));
  await ok(group.checkIn(others[1], { habitIds: [group.run, group.read] }));
  await pause();
  expect(screen.row()).toMatchObject({ rank: 3, leader: { userId: others[1].id }, today: { count: 4 } });
  expect(withoutFaces(screen.row())).toEqual(withoutFaces(await ok(sam.get(group.path))));
  expect(screen.asked()).toEqual([]);

  await ok(group.checkIn(sam, { habitIds: [group.run, group.read] }));
  await eventually(() => expect(screen.row().rank).toBe(1));
});

test('a reconnection asks nothing if nothing was missed, and makes one request if something was', async () => {
  const { admin, group, phone } = await groupOf(2);
  const screen = await look(phone, group.id);
  async function awayDuring(meanwhile: () => unknown) {
    phone.stores.closeSocket();
    phone.stores.socketLost.emit();
    await meanwhile();
    phone.stores.openSocket();
    await eventually(() => expect(phone.stores.roomOf(group.id)).toBeDefined());
    await pause();
  }
  await awayDuring(() => {});
  expect(screen.asked()).toEqual([]);

  await awayDuring(() => ok(group.checkIn(admin)));
  await eventually(() => expect(screen.cards()).toHaveLength(1));
  await pause();
  expect([screen.ranking()[0].points, screen.row().today.count]).toEqual([10, 1]);
  expect(screen.asked()).toEqual([`GET ${group.path}/snapshot`]);
});

test('an event that was lost is noticed at the next one', async () => {
  const { admin, others, group, phone } = await groupOf(3);
  const screen = await look(phone, group.id);
  vi.spyOn(server.ctx.realtime, 'carryOut').mockImplementationOnce(() => {});
  await ok(group.checkIn(admin));
  await ok(group.checkIn(others[0]));
  await eventually(() => expect(screen.cards()).toHaveLength(2));
  expect(screen.asked()).toEqual([`GET ${group.path}/snapshot`]);
});

test('cards and counts on an open feed follow a block, its end, and a deleted account', async () => {
  const { admin, sam, others, group, phone } = await groupOf(3);
  const [dan] = others;
  const path = `/checkins/${(await ok(group.checkIn(admin))).id}`;
  await ok(group.checkIn(dan));
  await ok(dan.post(`${path}/comments`, { text: 'Well run' }));
  await ok(dan.put(`${path}/sharpen`, { sharpened: true }));
  const screen = await look(phone, group.id);
  const withDan = [{ userId: dan.id }, { sharpenCount: 1, commentCount: 1, latestComment: { text: 'Well run' } }];
  expect(screen.cards()).toMatchObject(withDan);

  await ok(dan.put(`/blocks/${sam.id}`));
  await eventually(() =>
    expect(screen.cards()).toMatchObject([{ sharpenCount: 0, commentCount: 0, latestComment: null }]),
  );
  await ok(dan.delete(`/blocks/${sam.id}`));
  await eventually(() => expect(screen.cards()).toMatchObject(withDan));

  await ok(dan.delete('/me', { password: dan.password }));
  const latestComment = { author: { id: null, displayName: 'Deleted user' } };
  await eventually(() => expect(screen.cards()).toMatchObject([{ sharpenCount: 0, commentCount: 1, latestComment }]));
  expect(screen.ranking()).toHaveLength(2);
});

test('a waiting edit changes the ranking by its difference, and counts once after it has arrived', async () => {
  const { sam, group, phone } = await groupOf(2);
  await ok(group.checkIn(sam));
  const screen = await look(phone, group.id);
  const write = (date: string) => ({ payload: { userId: sam.id, date, habits: group.habits, changed: ['habits'] } });
  const shown = () =>
    phone.stores.standingsWithQueued(screen.ranking(), [YESTERDAY, TODAY].map(write), screen.row())[0];
  expect(shown()).toMatchObject({ userId: sam.id, points: 30, days: 2 });

  for (const date of [YESTERDAY, TODAY]) await ok(group.checkIn(sam, { date, habitIds: [group.run, group.read] }));
  await eventually(() => expect(screen.ranking()[0].points).toBe(30));
  expect(shown()).toMatchObject({ points: 30, days: 2 });
});

test('a feed that events lengthened is stored as one page, opens offline, and pages on from there', async () => {
  const { sam, others, group, phone } = await groupOf(14);
  await look(phone, group.id);
  for (const date of [YESTERDAY, TODAY]) for (const man of others) await ok(group.checkIn(man, { date }));
  await pause();
  await pause();

  phone.network = 'down';
  await phone.launch();
  const [page] = phone.stores.queryClient.getQueryData(phone.stores.feedQuery(group.id).queryKey).pages;
  expect(page).toMatchObject(await ok(sam.get(`${group.path}/checkins`)));
});

test('deleting a check-in again, after its first answer was lost, succeeds', async () => {
  const { sam, group, phone } = await groupOf(2);
  const checkIn = await ok(group.checkIn(sam));
  phone.network = 'loses-answers';
  await expect(phone.stores.removeCheckIn(checkIn)).rejects.toThrow('out of reach');
  expect(await group.feed(sam)).toEqual([]);
  phone.network = 'up';
  await expect(phone.stores.removeCheckIn(checkIn)).resolves.toBeUndefined();
});

test('a notice beyond the first page of Activity is known to be unread, is read offline, and stays read', async () => {
  const { admin, sam, group, phone } = await groupOf(2);
  const own = await ok(group.checkIn(sam));
  await ok(admin.put(`${group.path}/notice`, { text: 'Saturday is at the bridge' }));
  server.clock.advance(1000);
  for (let nth = 0; nth < 25; nth += 1) await ok(admin.post(`/checkins/${own.id}/comments`, { text: `Word ${nth}` }));
  await phone.settle();
  await pause();

  phone.network = 'down';
  await phone.launch();
  const firstPage = () => phone.stores.queryClient.getQueryData(['activity']).pages[0];
  expect(firstPage().items.map(({ kind }) => kind)).not.toContain('notice');
  expect(firstPage()).toMatchObject({ unread: 26, unreadNotices: [{ groupId: group.id }] });
  await phone.stores.markActivityRead(({ kind }) => kind === 'notice');

  phone.network = 'up';
  await phone.settle();
  await eventually(() => expect(firstPage()).toMatchObject({ unread: 25, unreadNotices: [] }));
  await phone.stores.markThreadRead(own.id);
  expect(firstPage().unread).toBe(0);
  expect(await ok(sam.get('/activity'))).toMatchObject({ unread: 0, unreadNotices: [] });
});

test('prayer lists that are too long to store are cut, and every group still opens offline', async () => {
  const { admin, group, phone } = await groupOf(2);
  const request = await ok(group.checkIn(admin, { note: 'a'.repeat(200), askPrayer: true }));
  const screen = await look(phone, group.id, { feed: false });
  const crowded = Array.from({ length: 49 }, (_, nth) => ({
    ...screen.row(),
    id: `group-${nth}`,
    prayers: Array(60).fill(request),
  }));
  phone.network = 'down';
  phone.stores.queryClient.setQueryData(['groups'], [screen.row(), ...crowded]);
  await pause();

  await phone.launch();
  const [first, ...others] = phone.stores.listedGroups();
  expect(first.prayers).toMatchObject([{ id: request.id }]);
  expect(first.revision).toBeGreaterThan(0);
  expect(others).toHaveLength(49);
  expect(others[0].prayers.length).toBeGreaterThan(5);
  expect(others[0].revision).toBe(0);
});
