import { DAY_MS, HOUR_MS } from '@mens-social/core/days';
import { afterAll, describe, expect, test } from 'vitest';
import { networkOf } from '../src/http/network';
import { sessionTokens, setSuspended } from '../src/users/sessions';
import { dropEndedSockets } from '../src/http/sockets';
import { clientFor } from './support/client';
import { nextEvent, ok, startServer } from './support/server';

const server = await startServer({ env: { TRUST_PROXY: '127.0.0.1', OPERATOR_CONTACT: 'office@example.org' } });
afterAll(() => server.close());

const signIn = (email: string, password: string, from = '198.51.100.1') =>
  clientFor(server.url, undefined, { 'x-forwarded-for': from }).post('/auth/login', { email, password });
const statuses = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();
const times = (count: number, call) => Array.from({ length: count }, (_, index) => call(index));

describe('signing up and in', () => {
  test('the email is trimmed and case-blind, and the password is taken exactly', async () => {
    const man = await server.signUp({
      email: '  Caleb@Example.COM ',
      password: ' café au lait ',
      displayName: ' Caleb ',
    });
    expect(man.user).toMatchObject({ email: 'caleb@example.com', displayName: 'Caleb', photoUrl: null });
    expect((await ok(signIn('CALEB@example.com', ' café au lait '.normalize('NFD')))).user).toEqual(man.user);
    expect((await signIn('caleb@example.com', 'café au lait')).status).toBe(401);
  });

  test.each([
    [{ password: 'seven77' }, 'at least 8 characters'],
    [{ password: 'x'.repeat(129) }, 'at most 128'],
    [{ email: 'nobody' }, 'Enter your email'],
    [{ email: 'a@example.com\r\nBcc: b@example.com' }, 'Enter your email'],
    [{ displayName: '  ' }, 'cannot be empty'],
  ])('refuses %j', async (change, message) => {
    const form = { displayName: 'Eli', email: 'eli@example.com', password: 'long enough', ...change };
    expect(await server.stranger.post('/auth/signup', form)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(message) },
    });
  });

  test('of sign-ups that race for one email, one wins', async () => {
    const form = { displayName: 'Twin', email: 'twin@example.com', password: 'long enough' };
    expect(await statuses(times(4, () => server.stranger.post('/auth/signup', form)))).toEqual([200, 409, 409, 409]);
  });

  test('a wrong password and an unknown email get the same refusal', async () => {
    const man = await server.signUp();
    const { status, body } = await signIn(man.email, 'not his password');
    expect(await signIn('unknown@example.com', 'not his password')).toMatchObject({ status, body });
  });

  test('only hashes of passwords and tokens are stored', async () => {
    const man = await server.signUp();
    const rows = await server.ctx.db
      .selectFrom('users')
      .innerJoin('sessions', 'userId', 'id')
      .selectAll()
      .where('id', '=', man.id)
      .execute();
    expect(rows[0].passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(rows)).not.toContain(man.token);
  });
});

describe('tokens', () => {
  test('signing out ends that token and its socket, and no other', async () => {
    const man = await server.signUp();
    const otherPhone = server.as((await ok(signIn(man.email, man.password))).token);
    const [socket, otherSocket] = await Promise.all([man.connect(), otherPhone.connect()]);
    const ended = nextEvent(socket, 'disconnect');
    await ok(man.post('/auth/logout'));
    expect(await ended).toBe('io server disconnect');
    expect(await statuses([man.get('/me'), otherPhone.get('/me')])).toEqual([200, 401]);
    expect(otherSocket.connected).toBe(true);
    await expect(man.connect()).rejects.toMatchObject({ data: { code: 'unauthorized' } });
  });

  test('a token lives through restarts while it is used, and ends after 90 idle days', async () => {
    const man = await server.signUp();
    await server.restart();
    for (const days of [89, 89]) {
      server.clock.advance(days * DAY_MS);
      await ok(man.get('/me'));
      await server.runJobs();
    }
    const ended = nextEvent(await man.connect(), 'disconnect');
    server.clock.advance(90 * DAY_MS);
    expect((await man.get('/me')).status).toBe(401);
    await dropEndedSockets(server.ctx, sessionTokens);
    expect(await ended).toBe('io server disconnect');
  });

  test('a 401 says why the token ended', async () => {
    const why = async (phone) => (await phone.get('/me')).body.reason;
    const idle = await server.signUp();
    server.clock.advance(90 * DAY_MS);
    await server.runJobs();
    expect([await why(idle), await why(server.as('never issued'))]).toEqual(['idle', 'unknown']);

    const phone = server.as((await ok(signIn(idle.email, idle.password))).token);
    await ok(phone.put('/me/password', { currentPassword: idle.password, password: 'something better' }));
    expect(await why(idle)).toBe('revoked');
    await ok(phone.delete('/me', { password: 'something better' }));
    await server.ctx.jobs.settled();
    expect([await why(idle), await why(phone)]).toEqual(['deleted', 'deleted']);
  });

  test('a suspended man is signed out and told whom to ask, until he is restored', async () => {
    const man = await server.signUp();
    await server.ctx.write((trx) => setSuspended(server.ctx, trx, man.id, true));
    expect((await man.get('/me')).status).toBe(401);
    expect((await signIn(man.email, man.password)).body).toEqual({
      code: 'suspended',
      message: expect.stringContaining('office@example.org'),
    });
    await server.ctx.write((trx) => setSuspended(server.ctx, trx, man.id, false));
    await ok(signIn(man.email, man.password));
  });
});

describe('guessing', () => {
  test('stops after ten wrong passwords, however they race, for an hour and for that network only', async () => {
    const [man, neighbour] = [await server.signUp(), await server.signUp()];
    expect(await statuses(times(14, () => signIn(man.email, 'a wrong guess')))).toEqual([
      ...times(10, () => 401),
      ...times(4, () => 429),
    ]);
    expect((await signIn(man.email, man.password)).body.message).toBe('Too many tries. Try again in 60 minutes.');
    await ok(signIn(man.email, man.password, '203.0.113.9'));
    await ok(signIn(neighbour.email, neighbour.password));
    server.clock.advance(HOUR_MS);
    await ok(signIn(man.email, man.password));
  });

  test('right passwords are not counted', async () => {
    const man = await server.signUp();
    expect(await statuses(times(12, () => signIn(man.email, man.password)))).toEqual(times(12, () => 200));
  });

  test('guessing from many networks is stopped too, and he still gets in where he has before', async () => {
    const man = await server.signUp();
    await ok(signIn(man.email, man.password, '203.0.113.50'));
    await Promise.all(times(100, (index) => signIn(man.email, 'a wrong guess', `192.0.2.${index}`)));
    expect((await signIn(man.email, 'a wrong guess', '192.0.2.200')).status).toBe(429);
    await ok(signIn(man.email, man.password, '203.0.113.50'));
    await ok(man.get('/me'));
  });

  test('a forwarded address is ignored unless the proxy is trusted', async () => {
    const direct = await startServer();
    const guess = (index) =>
      clientFor(direct.url, undefined, { 'x-forwarded-for': `192.0.2.${index}` }).post('/auth/login', {
        email: 'a@example.com',
        password: 'a wrong guess',
      });
    expect((await statuses(times(11, guess))).at(-1)).toBe(429);
    await direct.close();
  });

  test.each([
    ['::ffff:192.0.2.7', '192.0.2.7'],
    ['2001:DB8:0:1:aaaa::1', '2001:db8:0:1::2'],
    ['2001:db8::1', '2001:0db8:0:0:1:2:3:4'],
  ])('%s and %s are one network', (one, other) => {
    expect(networkOf(one)).toBe(networkOf(other));
    expect(networkOf(one)).not.toBe(networkOf('2001:db8:0:2::1'));
  });
});
