import { expect, onTestFinished, test } from 'vitest';
import { setSuspended } from '../src/users/sessions';
import { emailIsOn, serverWithMail, SITE } from './support/email';
import { codeIn } from './support/mail';
import { nextEvent, ok, startServer } from './support/server';

const stopPath = ({ headers }) => headers['list-unsubscribe'].slice(SITE.length + 1, -1);

test('email is off until he has confirmed his address and turned it on', async () => {
  const { server, smtp, mailAt } = await serverWithMail();
  const sam = await server.signUp();
  expect(await ok(sam.get('/about'))).toMatchObject({ offersEmail: true });
  expect((await sam.patch('/me/settings', { emailOn: true })).body.code).toBe('email_unconfirmed');
  // As a phone sends it to a server that was restored from before he confirmed.
  const records = [{ id: 'emailOn', value: true, at: server.clock.now() - 1000 }];
  expect((await ok(sam.post('/sync/settings', { records }))).records).toMatchObject([{ value: false }]);

  await ok(sam.post('/me/email/verify', {}));
  const [{ to, text }] = smtp.received.splice(0);
  expect(to).toEqual([sam.email]);
  expect((await sam.post('/me/email/confirm', { code: '00000000' })).body.code).toBe('wrong_code');
  await ok(sam.post('/me/email/confirm', { code: codeIn(text) }));
  expect(await mailAt('10T07:00')).toEqual([]);

  await mailAt('10T07:30');
  await ok(sam.patch('/me/settings', { emailOn: true }));
  expect(await mailAt('10T07:32')).toEqual([]);
  expect(await mailAt('10T12:00')).toHaveLength(1);
});

test.each([{ SMTP_URL: 'smtp://127.0.0.1:1' }, { PUBLIC_URL: SITE }])('with only %o it is not offered', async (env) => {
  const server = await startServer({ env });
  onTestFinished(server.close);
  const sam = await server.signUp();
  expect(await ok(sam.get('/about'))).toMatchObject({ offersEmail: false });
  expect((await sam.post('/me/email/verify', {})).body.code).toBe('email_unavailable');
  expect((await sam.patch('/me/settings', { emailOn: true })).body.code).toBe('email_unavailable');
  expect(await ok(sam.get('/privacy'))).toContain('sends no reminders or activity by email');
});

test('one POST stops the emails and tells his phones, and a visit does not', async () => {
  const { server, subscriber, mailAt } = await serverWithMail();
  const sam = await subscriber();
  const [email] = await mailAt('10T07:00');
  const path = stopPath(email);
  expect(email.headers['list-unsubscribe-post']).toBe('List-Unsubscribe=One-Click');
  expect(email.text).toContain(`${SITE}${path}\n`);
  expect(await ok(server.stranger.get(path))).toContain('<form method="post">');
  expect(await emailIsOn(sam)).toBe(true);

  const form = new FormData();
  form.set('List-Unsubscribe', 'One-Click');
  for (const body of [form, new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }), undefined]) {
    await ok(sam.patch('/me/settings', { emailOn: true }));
    const hint = nextEvent(await sam.connect(), 'sync');
    expect((await fetch(server.url + path, { method: 'POST', body })).status).toBe(200);
    expect([await hint, await emailIsOn(sam)]).toEqual([{ sections: ['records'] }, false]);
  }
  expect(await mailAt('10T12:00')).toEqual([]);
  for (const key of ['nobodys', '%00']) expect((await server.stranger.post(`/unsubscribe/${key}`)).status).toBe(404);
  expect(server.logs.join()).not.toContain(path);
});

test('emails move to a new address once it is confirmed, and the old one’s link ends', async () => {
  const { server, smtp, subscriber, mailAt } = await serverWithMail();
  const sam = await subscriber();
  await mailAt('10T06:55');
  await ok(sam.post('/me/email/change', { email: 'new@example.com', password: sam.password }));
  const code = codeIn(smtp.received.pop().text);
  const [old] = await mailAt('10T07:00');
  expect(old.to).toEqual([sam.email]);

  await ok(sam.post('/me/email/confirm', { code }));
  expect(await mailAt('10T07:05')).toMatchObject([{ to: [sam.email], subject: 'Your email address was changed' }]);
  expect((await server.stranger.post(stopPath(old))).status).toBe(404);
  expect(await mailAt('10T12:00')).toMatchObject([{ to: ['new@example.com'] }]);
});

test('an address that was changed with no code, while the server had no mail service, is never mailed', async () => {
  const { server, smtp, subscriber, mailAt } = await serverWithMail();
  const sam = await subscriber();
  Object.assign(server.env, { SMTP_URL: '' });
  await server.restart();
  await ok(sam.post('/me/email/change', { email: 'stranger@example.com', password: sam.password }));
  Object.assign(server.env, { SMTP_URL: smtp.url });
  await server.restart();
  expect([await emailIsOn(sam), await mailAt('10T07:00')]).toEqual([false, []]);
  expect((await sam.patch('/me/settings', { emailOn: true })).body.code).toBe('email_unconfirmed');
});

test('his download lists what is stored for email; a suspended or deleted man gets none', async () => {
  const { server, subscriber, mailAt } = await serverWithMail();
  const [sam, dan] = [await subscriber(), await subscriber()];
  await server.ctx.write((trx) => setSuspended(server.ctx, trx, dan.id, true));
  const emails = await mailAt('10T07:00');
  expect(emails).toMatchObject([{ to: [sam.email] }]);

  expect(await ok(sam.get('/me/export'))).toMatchObject({
    settings: { emailOn: true },
    mailbox: { confirmedEmail: sam.email },
    notificationLog: [{ kind: 'email:verse' }],
  });
  await ok(sam.delete('/me', { password: sam.password }));
  expect(await mailAt('10T12:00')).toEqual([]);
  for (const table of ['mailboxes', 'notificationLog'] as const)
    expect(await server.ctx.db.selectFrom(table).selectAll().where('userId', '=', sam.id).execute()).toEqual([]);
  expect((await server.stranger.get(stopPath(emails[0]))).status).toBe(404);
});
