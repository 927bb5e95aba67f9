import { afterAll, expect, test, vi } from 'vitest';
import { createGroup } from '../../../server/test/support/groups';
import { ok, startServer } from '../../../server/test/support/server';
import { Phone } from '../support/phone';

vi.mock('../../src/platform/photo-files', () => ({}));

const server = await startServer({ now: '2026-06-10T09:00:00Z' });
afterAll(() => server.close());

test('deleting a check-in again, after its first answer was lost, succeeds', async () => {
  const sam = await server.signUp();
  const group = await createGroup(sam);
  const checkIn = await ok(group.checkIn(sam));
  const phone = await new Phone(
    { url: server.url, now: server.clock.now },
    () => import('../../src/queries/feed-actions'),
  ).launch();
  await phone.signIn(sam.email, sam.password);

  phone.network = 'loses-answers';
  await expect(phone.stores.removeCheckIn(checkIn)).rejects.toThrow('out of reach');
  expect(await group.feed(sam)).toEqual([]);
  phone.network = 'up';
  await expect(phone.stores.removeCheckIn(checkIn)).resolves.toBeUndefined();
});
