import { afterAll, beforeEach, expect, test } from 'vitest';
import { createGroup } from '../../../server/test/support/groups';
import { ok, startServer } from '../../../server/test/support/server';
import { Phone } from '../support/phone';

const server = await startServer({ now: '2026-06-01T09:00:00Z' });
afterAll(() => server.close());
beforeEach(() => server.clock.set('2026-06-01T09:00:00Z'));

async function phoneOf(member) {
  const load = () => import('@/queries/group-actions');
  const phone = await new Phone({ url: server.url, now: server.clock.now }, load).launch();
  await phone.signIn(member.email, member.password);
  return phone;
}

const READ = { name: 'Read', points: 10, reading: 'Mark' };
const LENT = { name: 'Lent', startDate: '2026-06-10', endDate: '2026-06-30', policy: 'open', habits: [READ] };

test('Reject does not remove a man whom another admin has just approved', async () => {
  const [dan, sam] = [await server.signUp(), await server.signUp()];
  const group = await createGroup(dan, [sam], { policy: 'approval' });
  const phone = await phoneOf(dan);
  await ok(dan.patch(`${group.path}/members/${sam.id}`, { state: 'active' }));
  await expect(phone.stores.rejectRequest(group.id, sam.id)).rejects.toMatchObject({ code: 'already_answered' });
  expect((await ok(dan.get(group.path))).memberCount).toBe(2);
});

test('a new group whose answer was lost takes the schedule and reading that he sends next', async () => {
  const dan = await server.signUp();
  const phone = await phoneOf(dan);
  const create = phone.stores.groupCreation();
  phone.network = 'loses-answers';
  await expect(create(LENT)).rejects.toThrow('out of reach');
  phone.network = 'up';
  const habits = [{ ...READ, weekdays: [1, 3], reading: 'John' }];
  await create({ ...LENT, habits });
  expect((await ok(dan.get('/groups'))).items).toMatchObject([{ habits }]);
});

test('going again after a lost answer opens the same group, and says so if his later changes are not in it', async () => {
  const dan = await server.signUp();
  const old = await createGroup(dan, [], { endDate: '2026-06-02' });
  server.clock.set('2026-06-10T09:00:00Z');
  const phone = await phoneOf(dan);
  phone.network = 'loses-answers';
  await expect(phone.stores.goAgain(old.id, { ...LENT, description: '' })).rejects.toThrow('out of reach');
  phone.network = 'up';
  await expect(phone.stores.goAgain(old.id, { ...LENT, name: 'Easter' })).rejects.toThrow('without your last changes');
  expect(await phone.stores.goAgain(old.id, LENT)).toMatchObject({ name: 'Lent' });
  expect((await ok(dan.get('/groups'))).items).toHaveLength(2);
});
