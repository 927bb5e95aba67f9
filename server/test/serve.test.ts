import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { freePort } from '../../scripts/free-port';
import { readSettings } from '../src/settings';
import { clientFor, nextEvent, ok, signUpAt } from './support/client';
import { runCommand, spawnServer } from './support/command';
import { freshStorage } from './support/storage';

async function storageForTest() {
  const storage = await freshStorage();
  onTestFinished(storage.remove);
  return storage;
}

test('the defaults are private, and an empty variable is unset', () => {
  expect(readSettings({ PORT: '', HOST: ' ' })).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    trustedProxies: [],
    starterVerses: true,
  });
  expect(readSettings({ STARTER_VERSES: 'OFF', TRUST_PROXY: '::1, 10.0.0.0/8' })).toMatchObject({
    starterVerses: false,
    trustedProxies: ['::1', '10.0.0.0/8'],
  });
});

test.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://root:secret@localhost/social'],
  ['SMTP_URL', 'secret@mail.example.org'],
  ['PUBLIC_URL', 'men.example.org:80'],
  ['STARTER_VERSES', 'maybe'],
  ['TRUST_PROXY', 'true'],
  ['S3_URL', 'https://s3.example.org/secret'],
])('a bad %s is explained in a line that does not repeat it', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name}(?!.*secret).+\\.$`));
});

test('a busy port and an unreachable database each get one line', async () => {
  const { env } = await storageForTest();
  const first = await spawnServer(env);
  onTestFinished(() => void first.stop());
  const { port } = new URL(first.url);
  const [busy, unreachable] = await Promise.all([
    runCommand({ ...(await storageForTest()).env, PORT: port }, 'serve'),
    runCommand({ ...env, DATABASE_URL: `postgres://nobody@127.0.0.1:${await freePort()}/none` }, 'serve'),
  ]);
  expect(busy).toEqual({
    code: 1,
    stdout: '',
    stderr: `Port ${port} is already in use. Set PORT to another number.\n`,
  });
  expect(unreachable).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot open the database at DATABASE_URL: .+\n$/),
  });
  expect(first.output.stdout).toContain(join(env.DATA_DIR, 'mail'));
});

test('a shutdown finishes the request in flight, and lets sockets reconnect', async () => {
  const server = await spawnServer((await storageForTest()).env);
  onTestFinished(() => void server.stop('SIGKILL'));
  const man = await signUpAt(server.url);
  const closed = nextEvent(await man.connect(), 'disconnect');
  const headers = { authorization: `Bearer ${man.token}`, 'content-type': 'application/json', expect: '100-continue' };
  const inFlight = request(`${server.url}/me`, { method: 'PATCH', headers });
  await once(inFlight, 'continue');

  const finished = server.stop();
  expect(await closed).toBe('transport close');
  const [answer] = await once(inFlight.end('{"displayName":"Last In"}'), 'response');
  expect(answer.resume().statusCode).toBe(200);
  expect(await finished).toMatchObject({ code: 0, stderr: '' });
});

test('a log that cannot be written does not stop the server', async () => {
  const server = await spawnServer((await storageForTest()).env);
  onTestFinished(() => void server.stop('SIGKILL'));
  server.child.stdout.destroy();
  for (let logged = 0; logged < 3; logged += 1) expect((await clientFor(server.url).get('/me')).status).toBe(401);
  expect((await server.stop()).code).toBe(0);
});

test('the stand-in accepts any sign-in, opens no real storage, and leaves nothing behind', async () => {
  const { dataDir } = await storageForTest();
  const real = {
    DATA_DIR: join(dataDir, 'real'),
    DATABASE_URL: `postgres://nobody@127.0.0.1:${await freePort()}/none`,
  };
  const standIn = await spawnServer({ ...real, TMPDIR: dataDir }, 'stand-in');
  onTestFinished(() => void standIn.stop('SIGKILL'));
  const signIn = (email: string, password: string) => clientFor(standIn.url).post('/auth/login', { email, password });

  const { token, user } = await ok(signIn('sam@example.com', 'anything'));
  expect((await ok(signIn('sam@example.com', 'something else'))).user).toEqual(user);
  const again = { displayName: 'Sam', email: user.email, password: 'long enough', code: '12345678' };
  for (const path of ['/auth/signup', '/auth/reset'])
    expect((await ok(clientFor(standIn.url).post(path, again))).user).toEqual(user);
  expect((await signIn('not an email', 'anything')).status).toBe(400);
  await ok(clientFor(standIn.url, token).post('/support', { type: 'suggestion', text: 'The same rules apply.' }));
  await vi.waitFor(() => expect(standIn.output.stdout).toContain('forgets everything'));

  const caches = () => readdirSync(dataDir).filter((name) => name.startsWith('mens-social-stand-in'));
  expect(readdirSync(join(dataDir, caches()[0]))).toEqual([]);
  await standIn.stop();
  expect([caches(), existsSync(real.DATA_DIR)]).toEqual([[], false]);
});
