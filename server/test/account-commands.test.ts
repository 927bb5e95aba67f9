import { afterAll, expect, test } from 'vitest';
import { runCommand } from './support/command';
import { createGroup } from './support/groups';
import { ok, startServer } from './support/server';

const server = await startServer();
afterAll(server.close);

test('a member is found by part of his name or address, whatever its case or accents', async () => {
  await server.signUp({ displayName: 'João Silva', email: 'js@example.com' });
  await server.signUp({ displayName: 'Sam 100%', email: 'sam@grace.example' });
  const gone = await server.signUp();
  await server.ctx.write((trx) => trx.insertInto('erasures').values({ userId: gone.id, eraseComments: 0 }).execute());
  const find = async (...words) =>
    JSON.parse((await runCommand(server.env, 'accounts', 'list', '--json', ...words)).stdout).map(({ email }) => email);
  expect(await Promise.all([find('JOAO', 'sil'), find('@grace'), find('%'), find('nobody'), find()])).toEqual([
    ['js@example.com'],
    ['sam@grace.example'],
    ['sam@grace.example'],
    [],
    ['js@example.com', 'sam@grace.example'],
  ]);
});

test('a name that is reset leaves the feed, and its owner is told', async () => {
  const [friend, man] = [await server.signUp(), await server.signUp({ displayName: 'Rude Name' })];
  const group = await createGroup(friend, [man], { startDate: '2020-01-01' });
  await ok(group.checkIn(man));
  expect(JSON.stringify(await group.feed(friend))).toContain('Rude Name');

  expect(await runCommand(server.env, 'accounts', 'reset-name', man.email.toUpperCase())).toMatchObject({ code: 0 });
  expect(JSON.stringify(await group.feed(friend))).not.toContain('Rude Name');
  expect(await ok(man.get('/me'))).toMatchObject({ displayName: 'Member' });
  expect((await ok(man.get('/activity'))).items).toMatchObject([{ kind: 'name_reset' }]);
  expect(await runCommand(server.env, 'accounts', 'reset-name', 'nobody@example.com')).toMatchObject({ code: 1 });
});
