import { randomUUID } from 'node:crypto';
import { addDays, MINUTE_MS } from '@mens-social/core/days';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { ok, startServer } from './support/server';

const DAILY = [0, 1, 2, 3, 4, 5, 6];
const june = (day) => addDays('2026-05-31', day);
const at = (day, time = '08:00') => `${june(day)}T${time}:00.000Z`;

let server;
let sam;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(at(15, '09:00'));
  sam = await server.signUp();
});

const add = (fields = {}, man = sam) => ok(man.post('/habits', { name: 'Run', weekdays: DAILY, ...fields }));
const tick = (id, day, body = {}, man = sam) => man.put(`/habits/${id}/logs/${june(day)}`, { done: true, ...body });
const list = async (man = sam) => (await ok(man.get('/habits'))).items;
const send = (kind, records) => ok(sam.post(`/sync/${kind}`, { records }));
const batch = (habits) => send('habits', habits);
const ticked = (habitId, day) => ({ id: `${habitId}/${june(day)}`, value: true, at: Date.parse(at(14)) });
const pull = async (cursor?) => (await ok(sam.get(`/sync/changes${cursor ? `?records=${cursor}` : ''}`))).records;
const creation = (id = randomUUID()) => ({
  id,
  createdAt: at(1),
  name: { value: 'Run', at: at(1) },
  weekdays: [{ from: june(1), at: at(1), value: DAILY }],
  archived: [],
});

describe('personal habits', () => {
  test('acceptance 11: a daily habit done on the last 3 days has a streak of 3', async () => {
    expect(await list()).toEqual([]);
    const { id } = await add();
    for (const day of [14, 12, 13]) await ok(tick(id, day));
    expect(await list()).toMatchObject([{ id, name: 'Run', archived: false, streak: { current: 3, best: 3 } }]);
  });

  test('the streak follows his own calendar', async () => {
    const inAuckland = await server.signUp({ timezone: 'Pacific/Auckland' });
    const { id } = await add({}, inAuckland);
    await ok(tick(id, 14, {}, inAuckland));
    expect((await list(inAuckland))[0].streak.current).toBe(1);
    server.clock.set(at(15, '12:30'));
    expect((await list(inAuckland))[0].streak).toEqual({ current: 0, best: 1 });
  });

  test('changing the weekdays keeps the history', async () => {
    const { id } = await add({ weekdays: [1, 3, 5], createdAt: at(1) });
    for (const day of [1, 3, 5, 8, 10, 12, 15]) await ok(tick(id, day));
    const edited = await ok(sam.patch(`/habits/${id}`, { weekdays: DAILY }));
    expect(edited).toMatchObject({ name: 'Run', weekdays: DAILY, streak: { current: 7, best: 7 } });
  });

  test('an archived habit stays listed with its streak frozen, and can be restored', async () => {
    const { id } = await add();
    await ok(tick(id, 14));
    await ok(sam.patch(`/habits/${id}`, { archived: true }));
    server.clock.set(at(25));
    expect(await list()).toMatchObject([{ archived: true, streak: { current: 1 } }]);
    await ok(sam.patch(`/habits/${id}`, { archived: false }));
    await ok(tick(id, 25));
    expect(await list()).toMatchObject([{ archived: false, streak: { current: 2 } }]);
  });

  test('a replayed creation makes one habit and undoes no edit', async () => {
    const { id } = await add({ id: randomUUID() });
    await ok(sam.patch(`/habits/${id}`, { name: 'Swim' }));
    await add({ id });
    expect(await list()).toMatchObject([{ id, name: 'Swim' }]);
  });

  test('another man can neither see nor change it, even with the same id', async () => {
    const { id } = await add();
    const other = await server.signUp();
    const answers = [
      await other.patch(`/habits/${id}`, { name: 'Mine' }),
      await tick(id, 14, {}, other),
      await other.delete(`/habits/${id}`),
    ];
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404]);
    expect(await list(other)).toEqual([]);
    await add({ id, name: 'Mine' }, other);
    expect(await list()).toMatchObject([{ name: 'Run', streak: { best: 0 } }]);
  });

  test('bad input is refused with a sentence', async () => {
    const { id } = await add();
    const answers = [
      await sam.post('/habits', { name: 'x'.repeat(41), weekdays: DAILY }),
      await sam.post('/habits', { name: 'Run', weekdays: [] }),
      await sam.put(`/habits/${id}/logs/2026-02-30`, { done: true }),
      await tick(id, 17),
    ];
    expect(answers.map(({ status, body }) => [status, body.message])).toEqual([
      [400, 'The name is 1 character too long (40 at most).'],
      [400, 'Choose at least one day.'],
      [400, 'Use a real date, written as YYYY-MM-DD.'],
      [400, '2026-06-17 has not come yet.'],
    ]);
  });

  test('the limit of 100 holds when creations race, and a deletion makes room', async () => {
    for (let round = 0; round < 5; round++) await batch(Array.from({ length: 19 }, () => creation()));
    const racing = await Promise.all(
      Array.from({ length: 10 }, () => sam.post('/habits', { name: 'Run', weekdays: DAILY })),
    );
    expect(racing.filter(({ body }) => body.code === 'too_many_habits')).toHaveLength(5);
    await ok(sam.delete(`/habits/${(await list())[0].id}`));
    await add();
    expect(await list()).toHaveLength(100);
  });

  test('deleted habits cannot pile up for ever, and at that limit the others still change', async () => {
    const { id } = await add();
    const deleted = () => ({ id: randomUUID(), deletedAt: new Date(server.clock.now()).toISOString() });
    for (let round = 0; round < 101; round++) await batch(Array.from({ length: 20 }, deleted));
    const rows = await server.ctx.db.selectFrom('records').select('id').where('userId', '=', sam.id).execute();
    expect(rows).toHaveLength(2000);
    expect((await sam.post('/habits', { name: 'Run', weekdays: DAILY })).body.message).toContain('2,000 habits');
    expect((await ok(sam.patch(`/habits/${id}`, { name: 'Swim' }))).name).toBe('Swim');
    await ok(sam.delete(`/habits/${id}`));
    expect(await list()).toEqual([]);
  });

  test('his download holds his habits and their days, and deleting the account erases them', async () => {
    const { id } = await add();
    await ok(tick(id, 14));
    expect((await ok(sam.get('/me/export'))).habits).toMatchObject([{ id, name: 'Run', doneDays: [june(14)] }]);
    await ok(sam.delete('/me', { password: sam.password }));
    for (const table of ['records', 'habitDays'])
      expect(await server.ctx.db.selectFrom(table).selectAll().where('userId', '=', sam.id).execute()).toEqual([]);
  });
});

describe('last write wins', () => {
  test('by the time of the edit, field by field and day by day', async () => {
    const { id } = await add({ createdAt: at(1) });
    await ok(sam.patch(`/habits/${id}`, { name: 'Newer', updatedAt: at(10) }));
    const stale = await ok(sam.patch(`/habits/${id}`, { name: 'Older', weekdays: [2], updatedAt: at(9) }));
    expect(stale).toMatchObject({ name: 'Newer', weekdays: [2] });
    // 11:00 at +02:00 is earlier than 10:00 in UTC.
    await ok(tick(id, 9, { done: false, updatedAt: at(9, '10:00') }));
    expect(await ok(tick(id, 9, { updatedAt: '2026-06-09T11:00:00+02:00' }))).toMatchObject({ done: false });
  });

  test('a time in the future is capped, and its replay keeps the first time', async () => {
    const { id } = await add();
    const fromFastClock = () => ok(sam.patch(`/habits/${id}`, { name: 'Fast clock', updatedAt: at(20) }));
    expect((await fromFastClock()).name).toBe('Fast clock');
    server.clock.advance(MINUTE_MS);
    await ok(sam.patch(`/habits/${id}`, { name: 'Later' }));
    server.clock.advance(MINUTE_MS);
    expect((await fromFastClock()).name).toBe('Later');
  });

  test('a deletion older than the last edit is ignored; one that stands erases the habit for good', async () => {
    const { id } = await add({ createdAt: at(1), updatedAt: at(10) });
    await ok(tick(id, 14));
    await batch([{ id, deletedAt: at(9) }]);
    expect(await list()).toHaveLength(1);
    await ok(sam.delete(`/habits/${id}`));
    await ok(sam.delete(`/habits/${id}`));
    const late = [await batch([creation(id)]), await send('ticks', [ticked(id, 13)])];
    expect(late.flatMap(({ refusals }) => refusals)).toEqual([]);
    expect((await pull()).changed).toEqual({ habits: [{ id, deletedAt: expect.any(String) }] });
    expect(await list()).toEqual([]);
  });
});

describe('syncing', () => {
  test('what is refused in a batch holds up nothing else', async () => {
    const [good, unknown] = [creation(), randomUUID()];
    await batch([good]);
    const ticks = [ticked(unknown, 14), ticked(good.id, 30), ticked(good.id, 14)];
    expect(await send('ticks', ticks)).toMatchObject({
      refusals: [
        { id: ticks[0].id, code: 'not_found' },
        { id: ticks[1].id, code: 'future_date' },
      ],
    });
    expect((await pull()).changed.ticks).toEqual([ticks[2]]);
  });

  test('years of logs come in pages, each log once, and then only what changed', async () => {
    const habit = creation();
    await batch([habit]);
    await send(
      'ticks',
      Array.from({ length: 1900 }, (_, ago) => ticked(habit.id, 14 - ago)),
    );

    const first = await pull();
    const second = await pull(first.cursor);
    const ids = [...first.changed.ticks, ...second.changed.ticks].map(({ id }) => id);
    expect([first.more, second.more, ids.length, new Set(ids).size]).toEqual([true, false, 1900, 1900]);
    expect((await list())[0].streak.current).toBe(1900);

    await ok(tick(habit.id, 14, { done: false }));
    const unticked = { id: ticked(habit.id, 14).id, value: false, at: expect.any(Number) };
    expect((await pull(second.cursor)).changed).toEqual({ ticks: [unticked] });
  });
});
