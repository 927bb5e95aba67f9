import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mens-social/core/days';
import { simpleParser } from 'mailparser';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { codeIn, mailServer } from './support/mail';
import { nextEvent, ok, startServer } from './support/server';

const smtp = await mailServer();
await smtp.start();
const server = await startServer({ env: { SMTP_URL: smtp.url } });
afterAll(() => server.close().then(smtp.stop));

const password = 'a brand new password';
const mailTo = (email: string) => smtp.received.filter(({ to }) => to.join() === email);
const reset = (email: string, code: string) => server.stranger.post('/auth/reset', { email, code, password });

async function askForCode(email: string) {
  await ok(server.stranger.post('/auth/forgot', { email }));
  await server.ctx.jobs.settled();
  return codeIn(mailTo(email).at(-1)!.text);
}

test('the mailed code sets a new password once, and ends every token', async () => {
  const man = await server.signUp();
  const ended = nextEvent(await man.connect(), 'disconnect');
  const code = await askForCode(man.email);
  const answers = await Promise.all([
    reset(man.email, ` ${code.slice(0, 4)} ${code.slice(4)}`),
    reset(man.email, code),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);

  await ended;
  expect((await man.get('/me')).status).toBe(401);
  await ok(server.as(answers.find(({ status }) => status === 200)!.body.token).get('/me'));
  expect((await server.stranger.post('/auth/login', { email: man.email, password: man.password })).status).toBe(401);
  await ok(server.stranger.post('/auth/login', { email: man.email, password }));
});

test('every address gets the same answer, which waits for no mail', async () => {
  const man = await server.signUp();
  let letMailIn;
  smtp.gate = new Promise((resolve) => (letMailIn = resolve));
  const { status, body } = await server.stranger.post('/auth/forgot', { email: man.email });
  expect(await server.stranger.post('/auth/forgot', { email: 'nobody@example.com' })).toMatchObject({ status, body });
  expect([status, body.sendsMail]).toEqual([200, true]);
  letMailIn();
  await server.ctx.jobs.settled();
  expect([mailTo(man.email).length, mailTo('nobody@example.com').length]).toEqual([1, 0]);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const { email } = await server.signUp();
  const code = await askForCode(email);
  await Promise.all(Array.from({ length: tries }, () => reset(email, '00000000')));
  expect((await reset(email, code)).status).toBe(status);
});

test('a code ends after 15 minutes, at a newer code, and at a change of email', async () => {
  const man = await server.signUp();
  const expired = await askForCode(man.email);
  server.clock.advance(15 * MINUTE_MS);
  expect((await reset(man.email, expired)).body.code).toBe('wrong_code');

  const [older, newer] = [await askForCode(man.email), await askForCode(man.email)];
  expect((await reset(man.email, older)).body.code).toBe('wrong_code');
  await ok(man.post('/me/email/change', { email: 'moved@example.com', password: man.password }));
  await ok(man.post('/me/email/confirm', { code: codeIn(mailTo('moved@example.com')[0].text) }));
  expect((await reset('moved@example.com', newer)).body.code).toBe('wrong_code');
});

test('a mailbox is sent five codes an hour at most, and the last still works', async () => {
  const { email } = await server.signUp();
  let code;
  for (let asked = 0; asked < 7; asked += 1) code = await askForCode(email);
  expect(mailTo(email)).toHaveLength(5);
  await ok(reset(email, code));
});

test('a reset lets him back in after wrong passwords', async () => {
  const { email } = await server.signUp();
  for (let tries = 0; tries < 10; tries += 1)
    await server.stranger.post('/auth/login', { email, password: 'forgotten' });
  await ok(reset(email, await askForCode(email)));
  await ok(server.stranger.post('/auth/login', { email, password }));
});

test('while the mail server is down the mail waits, through a restart, and then goes once', async () => {
  const { email } = await server.signUp();
  await smtp.stop();
  await ok(server.stranger.post('/auth/forgot', { email }));
  await server.restart();
  expect(server.logs.join()).toContain('A reset email was not sent');
  expect(server.logs.join()).not.toContain(email);

  await smtp.start();
  for (const wait of [HOUR_MS, 5 * MINUTE_MS]) {
    server.clock.advance(wait);
    await server.runJobs();
  }
  expect(mailTo(email)).toHaveLength(1);
  await ok(reset(email, codeIn(mailTo(email)[0].text)));
});

test('with no mail server the email is saved for the operator, for a day, and everyone is told to ask him', async () => {
  const plain = await startServer({ env: { OPERATOR_CONTACT: 'office@example.org' } });
  onTestFinished(plain.close);
  const { email } = await plain.signUp();
  const answer = await ok(plain.stranger.post('/auth/forgot', { email }));
  expect(answer).toEqual({ sendsMail: false, message: expect.stringContaining('office@example.org') });
  await plain.ctx.jobs.settled();

  const folder = join(plain.dataDir, 'mail');
  const mail = await simpleParser(await readFile(join(folder, (await readdir(folder))[0])));
  expect(mail.to.text).toBe(email);
  await ok(plain.stranger.post('/auth/reset', { email, code: codeIn(mail.text), password }));
  plain.clock.advance(DAY_MS + MINUTE_MS);
  await plain.runJobs();
  expect(await readdir(folder)).toEqual([]);
});
