import { HOUR_MS, MINUTE_MS } from '@mens-social/core/days';
import { afterAll, expect, test } from 'vitest';
import { codeIn, mailServer } from './support/mail';
import { ok, startServer } from './support/server';

const smtp = await mailServer();
await smtp.start();
const server = await startServer({ env: { SMTP_URL: smtp.url, OPERATOR_CONTACT: 'office@example.org' } });
afterAll(() => server.close().then(smtp.stop));

const mailTo = (email: string) => smtp.received.filter(({ to }) => to.join() === email);
const emailOf = async (man) => (await ok(man.get('/me'))).email;
const ask = (man, email = `new.${man.email}`) => man.post('/me/email/change', { email, password: man.password });
const confirm = (man, code: string) => man.post('/me/email/confirm', { code });

async function askForCode(man) {
  expect(await ok(ask(man))).toMatchObject({ codeSent: true, user: { email: man.email } });
  return codeIn(mailTo(`new.${man.email}`).at(-1).text);
}

test('the address changes at the code, and the old one is told once, however often he confirms', async () => {
  const man = await server.signUp();
  const code = await askForCode(man);
  expect([await emailOf(man), mailTo(man.email)]).toEqual([man.email, []]);
  for (let times = 0; times < 2; times += 1) expect((await ok(confirm(man, code))).email).toBe(`new.${man.email}`);
  await server.ctx.jobs.settled();
  expect(mailTo(man.email)).toMatchObject([{ text: expect.stringContaining('office@example.org') }]);
  expect((await server.stranger.post('/auth/login', man)).status).toBe(401);
});

test.each([
  ['five wrong tries', (man) => Promise.all([1, 2, 3, 4, 5].map(() => confirm(man, '00000000')))],
  ['15 minutes', () => server.clock.advance(15 * MINUTE_MS)],
  ['a request for another address', (man) => ok(ask(man, `other.${man.email}`))],
  ['a new password', (man) => ok(man.put('/me/password', { currentPassword: man.password, password: 'a better one' }))],
])('a code ends after %s', async (_, happen) => {
  const man = await server.signUp();
  const code = await askForCode(man);
  await happen(man);
  expect([(await confirm(man, code)).body.code, await emailOf(man)]).toEqual(['wrong_code', man.email]);
});

test('it takes his password, and an address that is still free when he confirms', async () => {
  const man = await server.signUp();
  expect((await ask({ ...man, password: 'a wrong guess' })).body.code).toBe('wrong_password');
  const code = await askForCode(man);
  await server.signUp({ email: `new.${man.email}` });
  expect([(await confirm(man, code)).body.code, (await ask(man)).body.code]).toEqual(['email_taken', 'email_taken']);
});

test('a sixth code in an hour is refused with its wait', async () => {
  const man = await server.signUp();
  for (let asked = 0; asked < 5; asked += 1) await askForCode(man);
  expect(await ask(man)).toMatchObject({ status: 429, body: { message: expect.stringContaining('60 minutes') } });
});

test('with the mail server down he is told that no code went, and the old address is told later', async () => {
  const [man, other] = [await server.signUp(), await server.signUp()];
  const code = await askForCode(man);
  await smtp.stop();
  expect((await ask(other)).body.code).toBe('mail_failed');
  await ok(confirm(man, code));
  await server.restart();
  await smtp.start();
  server.clock.advance(HOUR_MS);
  await server.runJobs();
  expect(mailTo(man.email)).toHaveLength(1);
  expect(server.logs.join()).not.toContain('@example.com');
});
