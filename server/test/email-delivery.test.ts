import { expect, test, vi } from 'vitest';
import { mailWhatIsDue } from '../src/email/routes';
import { emailIsOn, NO_REMINDERS, serverWithMail } from './support/email';
import { createGroup } from './support/groups';
import { ok } from './support/server';

async function withComment(sam, dan) {
  const { id } = await ok((await createGroup(dan, [sam])).checkIn(sam));
  return () => ok(dan.post(`/checkins/${id}/comments`, { text: 'Amen' }));
}

test('checks that run at once, as in several processes, send each email once', async () => {
  const { server, smtp, subscriber } = await serverWithMail();
  const men = [await subscriber(), await subscriber(), await subscriber()];
  for (const man of men.slice(1)) await (await withComment(man, men[0]))();
  server.clock.set('2026-06-10T07:00:00Z');
  await Promise.all([1, 2, 3, 4].map(() => mailWhatIsDue(server.ctx)));
  const sent = smtp.received.map(({ to, subject }) => `${to} ${subject}`);
  expect([sent.length, new Set(sent).size]).toEqual([5, 5]);
});

test('an outage delays emails and loses none', async () => {
  const { server, smtp, subscriber, mailAt } = await serverWithMail();
  await (
    await withComment(await subscriber(), await server.signUp())
  )();
  await smtp.stop();
  await mailAt('10T07:00');
  expect(server.logs.join()).toContain('The mail server cannot be reached');
  await smtp.start();
  expect(await mailAt('10T07:30')).toHaveLength(2);
});

test('while the mail server sits on a reminder, requests are answered and a code is sent', async () => {
  const { server, smtp, subscriber, mailAt } = await serverWithMail();
  const sam = await subscriber();
  let release;
  const held = new Promise<void>((resolve) => (release = resolve));
  const arrival = vi.spyOn(smtp, 'gate', 'get').mockReturnValueOnce(held);
  const checking = mailAt('10T07:00');
  await vi.waitFor(() => expect(arrival).toHaveBeenCalled(), { timeout: 10_000 });

  await ok(sam.post('/verse/read'));
  await ok((await server.signUp()).post('/me/email/verify', {}));
  release();
  expect((await checking).map(({ subject }) => subject)).toEqual(['Confirm your email address', 'The pot is on']);
});

test('an email that may have been delivered is not sent again', async () => {
  const { server, smtp, subscriber, mailAt } = await serverWithMail();
  await subscriber();
  smtp.hangsUp = true;
  expect(await mailAt('10T07:00')).toHaveLength(1);
  smtp.hangsUp = false;
  await server.restart();
  expect(await mailAt('10T07:20')).toEqual([]);
});

test.each([
  ['550 5.1.1 User unknown in relay recipient table', false],
  ['550 No such user here', false],
  ['450 4.2.0 Greylisted', true],
  ['552 5.2.2 Mailbox full', true],
  ['550 5.7.1 Not allowed', true],
  ['550 Relay not permitted', true],
])('after "%s", email is on: %s; and the next man gets his', async (reply, staysOn) => {
  const { server, smtp, subscriber, mailAt } = await serverWithMail();
  const [sam, dan] = [await subscriber(), await subscriber()];
  await (
    await withComment(sam, dan)
  )();
  smtp.refusals.set(sam.email, reply);
  expect(await mailAt('10T07:00')).toMatchObject([{ to: [dan.email] }]);
  expect(await mailAt('10T07:12')).toEqual([]);
  smtp.refusals.clear();
  expect([await emailIsOn(sam), (await mailAt('10T07:25')).length]).toEqual([staysOn, staysOn ? 2 : 0]);
  expect(server.logs.join()).not.toContain(sam.email);
});

test('a refused email of Activity is tried again', async () => {
  const { server, smtp, subscriber, mailAt } = await serverWithMail({ MAIL_PER_DAY: '1' });
  const sam = await subscriber(NO_REMINDERS);
  await (
    await withComment(sam, await server.signUp())
  )();
  smtp.refusals.set(sam.email, '451 4.3.0 Try later');
  expect(await mailAt('10T07:00')).toEqual([]);
  smtp.refusals.clear();
  expect(await mailAt('10T07:11')).toHaveLength(1);
});

test('MAIL_PER_DAY drops nudges first, gives reminders half, holds back the rest, and never stops a code', async () => {
  const { server, smtp, subscriber, mailAt } = await serverWithMail({ MAIL_PER_DAY: '6' });
  const [sam, dan] = [await subscriber(), await subscriber()];
  const comments = [await withComment(sam, dan), await withComment(dan, sam)];
  const counts = {};
  for (const time of ['11T07:00', '11T12:00', '11T19:00']) counts[time] = (await mailAt(time)).length;
  for (const time of ['11T19:15', '11T20:30', '11T21:45', '12T06:00']) {
    if (time < '11T21') for (const comment of comments) await comment();
    counts[time] = (await mailAt(time)).length;
    if (time === '11T21:45')
      await ok(sam.post('/me/email/verify', {})).then(() => expect(smtp.received.splice(0)).toHaveLength(1));
  }
  expect(Object.values(counts)).toEqual([2, 0, 1, 2, 1, 0, 1]);
  const warnings = server.logs.flatMap((line) => /MAIL_PER_DAY allows no more (\w+)/.exec(line)?.[1] ?? []);
  expect(warnings).toEqual(['nudges', 'reminders', 'emails']);
});
