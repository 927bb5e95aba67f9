import { afterAll, expect, test } from 'vitest';
import { createGroup } from './support/groups';
import { ok, startServer } from './support/server';

const server = await startServer({ now: '2026-06-10T09:00:00Z' });
afterAll(() => server.close());

const activity = async (man) => (await ok(man.get('/activity'))).items;
const waiting = async (man) => (await ok(man.get('/notifications'))).items;
const later = (call) => (server.clock.advance(1000), ok(call()));

/** Sam's check-in, on which Mike and then Joel have commented. */
async function thread() {
  const [sam, joel, dan, mike] = await Promise.all(
    ['Sam', 'Joel', 'Dan', 'Mike'].map((displayName) => server.signUp({ displayName })),
  );
  const group = await createGroup(sam, [joel, dan, mike]);
  const { id } = await ok(group.checkIn(sam));
  const say = (man, text: string) => later(() => man.post(`/checkins/${id}/comments`, { text }));
  const read = (man) => later(() => man.post('/activity/read', { checkInId: id }));
  await say(mike, 'Before Joel spoke');
  await say(joel, 'Well run');
  return { sam, joel, dan, mike, group, id, say, read };
}

test('replies gather into one item, which quotes the latest and is unread until he reads the thread', async () => {
  const { joel, dan, mike, say, read } = await thread();
  await say(dan, 'Saturday?');
  const { id: commentId } = await say(mike, 'Sunday.');
  const title = 'Mike replied on Sam’s check-in';
  expect(await activity(joel)).toMatchObject([{ title, body: 'Sunday.', commentId, read: false }]);
  expect(await waiting(joel)).toMatchObject([{ title, body: 'Sunday.' }]);
  await ok(joel.post('/notifications/ack', { ids: [(await waiting(joel))[0].id] }));
  expect(await read(joel)).toEqual({ unread: 0 });

  await say(dan, 'Sunday, then.');
  expect(await activity(joel)).toMatchObject([{ title: 'Dan replied on Sam’s check-in', read: false }]);
  expect(await waiting(joel)).toMatchObject([{ body: 'Sunday, then.' }]);
});

const removals = [
  ['it is deleted', ({ mike, last }) => mike.delete(`/comments/${last.id}`)],
  ['he blocks its writer', ({ joel, mike }) => joel.put(`/blocks/${mike.id}`)],
  ['its writer blocks him', ({ joel, mike }) => mike.put(`/blocks/${joel.id}`)],
  ['its writer deletes his account', ({ mike }) => mike.delete('/me', { password: mike.password })],
] as const;

test.each(removals.flatMap(([name, act]) => [false, true].map((seen) => [name, seen, act] as const)))(
  'the item goes back to the reply before the latest when %s (already read: %s)',
  async (_, seen, act) => {
    const stage = await thread();
    const { joel, dan, mike, say, read } = stage;
    const before = await say(dan, 'Saturday?');
    if (seen) {
      await read(joel);
      await ok(joel.post('/notifications/ack', { ids: [(await waiting(joel))[0].id] }));
    }
    await ok(act({ ...stage, last: await say(mike, 'Between us') }));
    await server.runJobs();
    const shown = { title: 'Dan replied on Sam’s check-in', body: 'Saturday?' };
    expect(await activity(joel)).toMatchObject([
      { ...shown, commentId: before.id, createdAt: before.createdAt, read: seen },
    ]);
    expect(await waiting(joel)).toMatchObject(seen ? [] : [shown]);

    await ok(dan.delete(`/comments/${before.id}`));
    expect([await activity(joel), await waiting(joel)]).toEqual([[], []]);
  },
);

test('reading a thread marks all of its items read, however many, and no others', async () => {
  const { sam, dan, group, id, say, read } = await thread();
  for (let count = 0; count < 25; count++) await say(dan, String(count));
  await ok(dan.put(`/checkins/${id}/sharpen`, { sharpened: true }));
  await later(() => group.checkIn(dan, { askPrayer: true }));
  await read(dan);
  expect((await ok(sam.get('/activity'))).unread).toBe(30);
  // The other request for prayer, and who joined his group.
  expect(await read(sam)).toEqual({ unread: 2 });
  expect((await activity(sam))[0]).toMatchObject({ kind: 'prayer', read: false });
});

test.each(['before', 'after'])('Activity and the card agree on sharpens %s a block that is lifted', async (when) => {
  const { sam, joel, dan, id } = await thread();
  const sharpen = (man) => later(() => man.put(`/checkins/${id}/sharpen`, { sharpened: true }));
  await sharpen(joel);
  if (when === 'before') await sharpen(dan);
  await ok(sam.put(`/blocks/${joel.id}`));
  await ok(sam.delete(`/blocks/${joel.id}`));
  if (when === 'after') await sharpen(dan);
  expect((await ok(sam.get(`/checkins/${id}`))).sharpenCount).toBe(2);
  expect((await activity(sam))[0]).toMatchObject({ count: 2, title: 'Dan and 1 more sharpened your check-in' });
});
