import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok, startServer, type TestServer } from './support/server';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const words = { text: 'Jesus wept.', translation: 'WEB' };
const send = (man, ...records) => ok(man.post('/sync/keptVerses', { records }));

test('the later of keeping and letting go wins, and only he sees what he keeps', async () => {
  const [man, other] = [await server.signUp(), await server.signUp()];
  await send(man, { id: 'John 11:35', value: words, at: 1000 }, { id: 'John 3:16', value: null, at: 2000 });
  await send(man, { id: 'John 3:16', value: words, at: 1500 });
  expect((await ok(man.get('/me/export'))).keptVerses).toEqual([
    { reference: 'John 11:35', ...words, keptAt: '1970-01-01T00:00:01.000Z' },
  ]);
  expect(JSON.stringify((await ok(other.get('/sync/changes'))).records)).not.toContain('John');
});

test('a passage that is too long is refused on its own', async () => {
  const long = { id: 'Psalm 119', value: { ...words, text: 'a'.repeat(1501) }, at: 1 };
  const { records, refusals } = await send(await server.signUp(), long, { id: 'John 11:35', value: words, at: 1 });
  expect(records).toHaveLength(1);
  expect(refusals).toMatchObject([{ id: 'Psalm 119', message: expect.stringContaining('too long') }]);
});
