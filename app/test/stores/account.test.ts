import { DAY_MS, MINUTE_MS } from '@mens-social/core/days';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { runCommand } from '../../../server/test/support/command';
import { codeIn, mailServer } from '../../../server/test/support/mail';
import { ok, startServer } from '../../../server/test/support/server';
import { Phone } from '../support/phone';

let smtp, server, sam;

beforeEach(async () => {
  smtp = await mailServer();
  server = await startServer({ env: { SMTP_URL: smtp.url } });
  sam = await server.signUp();
});
afterEach(() => server.close());

async function load() {
  vi.doMock('@/api/media', () => ({}));
  const { createDrafts } = await import('@/sync/drafts');
  return {
    ...(await import('@/store/notes/notebook')),
    ...(await import('@/store/accounts/sign-in')),
    ...(await import('@/store/accounts/profile')),
    ...(await import('@/store/accounts/mailed-codes')),
    draftsPart: createDrafts('letter', { changes: z.object({ text: z.string() }), origin: z.null() }),
  };
}

const newPhone = () => new Phone({ url: server.url, now: server.clock.now }, load).launch();
const accountOn = (phone) => phone.spine.useAccount.getState();
const keptOn = (phone) =>
  ['Synced words', 'Drafted words'].filter((words) => [...phone.storage].join().includes(words));
const changePassword = () =>
  ok(sam.put('/me/password', { currentPassword: sam.password, password: 'changed elsewhere' }));

async function phoneWithWriting() {
  await ok(sam.post('/notes', { text: 'Synced words' }));
  const phone = await newPhone();
  await phone.stores.signIn(sam);
  await phone.settle();
  await phone.stores.draftsPart.change('new', { text: 'Drafted words' }, { origin: null, fields: { text: '' } });
  expect(keptOn(phone)).toHaveLength(2);
  return phone;
}

async function meetRefusal(phone) {
  await phone.launch();
  phone.foreground();
  await vi.waitUntil(() => !phone.secrets.has('token'), 20_000);
  await phone.launch();
}

test.each([
  ['deleted', [], () => ok(sam.delete('/me', { password: sam.password }))],
  ['revoked', ['Drafted words'], changePassword],
  ['idle', ['Synced words', 'Drafted words'], () => server.clock.advance(91 * DAY_MS)],
  ['unknown', ['Synced words', 'Drafted words'], () => server.ctx.write((trx) => trx.deleteFrom('sessions').execute())],
])('a phone whose token is %s keeps %j, and still says why after a relaunch', async (reason, kept, happen) => {
  const phone = await phoneWithWriting();
  await phone.kill();
  await happen();
  await meetRefusal(phone);
  expect(accountOn(phone)).toMatchObject({ status: 'signedOut', ending: { reason, unsent: true } });
  expect(keptOn(phone)).toEqual(kept);
  expect([...phone.storage].join().includes(sam.id)).toBe(kept.length > 0);
});

test('a restored server that revokes the token wipes nothing', async () => {
  const phone = await phoneWithWriting();
  await phone.kill();
  await changePassword();
  await runCommand(server.env, 'db', 'restored');
  await server.restart();
  await meetRefusal(phone);
  expect([keptOn(phone).length, phone.storage.has(`device:stranded-notebook:${sam.id}`)]).toEqual([2, true]);
});

test('a sign-out that is killed half way is finished at the next launch', async () => {
  const phone = await phoneWithWriting();
  const removeSecret = phone.secrets.delete.bind(phone.secrets);
  vi.spyOn(phone.secrets, 'delete').mockImplementationOnce((name) => (void phone.kill(), removeSecret(name)));
  await phone.spine.signOut();
  expect(keptOn(phone)).toHaveLength(2);
  await phone.launch();
  expect([keptOn(phone), accountOn(phone).status]).toEqual([[], 'signedOut']);
});

test('before a sign-out the phone finds what a restored server lacks, or says that it could not check', async () => {
  const phone = await phoneWithWriting();
  phone.network = 'down';
  expect(await phone.stores.unsentWork()).toEqual({ changes: 0, drafts: 1, checked: false });
  await runCommand(server.env, 'db', 'restored');
  await server.restart();
  phone.network = (line) => (line.startsWith('GET') ? 'up' : 'down');
  await expect.poll(phone.stores.unsentWork, { timeout: 20_000 }).toEqual({ changes: 1, drafts: 1, checked: true });
});

test('a sign-up or a reset whose answer was lost succeeds when he tries again', async () => {
  await smtp.start();
  onTestFinished(smtp.stop);
  const phone = await newPhone();
  const dan = { displayName: 'Dan', email: 'dan@example.com', password: 'long enough' };
  await expect(phone.stores.signUp({ ...dan, email: sam.email })).rejects.toMatchObject({ code: 'email_taken' });
  await phone.stores.askForResetCode(sam.email);
  await server.ctx.jobs.settled();
  const reset = { email: sam.email, code: codeIn(smtp.received[0].text), password: 'a new beginning' };

  for (const [send, details] of [
    [phone.stores.signUp, dan],
    [phone.stores.resetPassword, reset],
  ]) {
    phone.network = 'loses-answers';
    await expect(send(details)).rejects.toMatchObject({ code: 'unreachable' });
    phone.network = 'up';
    await send(details);
    expect(accountOn(phone)).toMatchObject({ status: 'signedIn', user: { email: details.email } });
  }
});

test('a new code waits a minute, and the sixth until the hour is over', async () => {
  const { stores } = await newPhone();
  const minutesToWait = [];
  for (let asked = 0; asked < 5; asked += 1) {
    await stores.askForResetCode('nobody@example.com');
    minutesToWait.push(Math.ceil(stores.secondsUntilNextCode(' Nobody@example.com') / 60));
    server.clock.advance(MINUTE_MS);
  }
  expect(minutesToWait).toEqual([1, 1, 1, 1, 56]);
});

test('a phone that signed in before it had a key is his too, whatever a stranger guesses', async () => {
  const phone = await phoneWithWriting();
  phone.secrets.delete('device-key');
  await phone.launch();
  await vi.waitUntil(() => phone.secrets.has('device-key'), 20_000);
  await phone.spine.signOut();
  for (let tries = 0; tries < 10; tries += 1)
    await server.stranger.post('/auth/login', { email: sam.email, password: 'a wrong guess' });
  expect((await server.stranger.post('/auth/login', sam)).status).toBe(429);
  await phone.stores.signIn(sam);
  expect(accountOn(phone).status).toBe('signedIn');
});
