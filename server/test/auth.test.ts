import { afterAll, expect, test } from 'vitest';
import { nextEvent, ok, startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());

test('signs up, survives a restart, and signs out with its socket', async () => {
  const man = await server.signUp();
  await server.restart();
  await ok(man.get('/notifications'));
  await ok(server.stranger.get('/openapi.json'));
  expect((await man.post('/notifications/ack', { ids: 3 })).body).toEqual({
    code: 'invalid',
    message: 'The field "ids" is not valid.',
  });
  const ended = nextEvent(await man.connect(), 'disconnect');
  await ok(man.post('/auth/logout'));
  expect(await ended).toBe('io server disconnect');
  expect((await man.get('/notifications')).status).toBe(401);
});
