import { MINUTE_MS } from '@mens-social/core/days';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../../server/test/support/server';
import { Phone } from '../support/phone';

async function lockedPhone() {
  const server = await startServer();
  onTestFinished(() => server.close());
  const sam = await server.signUp();
  const phone = new Phone({ url: server.url, now: server.clock.now }, async () => ({
    ...(await import('@/store/notes/lock')),
  }));
  await phone.launch();
  await phone.signIn(sam.email, sam.password);
  await phone.stores.setPin('2580', false);
  await phone.launch();
  return { server, sam, phone, isLocked: () => phone.stores.useNoteLock.getState().locked };
}

test('each wrong PIN past the fourth lengthens the wait, which no restart or clock set back shortens', async () => {
  const { phone, isLocked } = await lockedPhone();
  const minutes = [];
  for (let tries = 0; tries < 10; tries++) {
    phone.clockErrorMs += phone.stores.pinWait();
    await phone.stores.tryPin('0000');
    minutes.push(Math.ceil((2 * phone.stores.pinWait()) / MINUTE_MS) / 2);
  }
  expect(minutes).toEqual([0, 0, 0, 0, 0.5, 1, 5, 15, 60, 60]);

  phone.clockErrorMs -= 1000 * MINUTE_MS;
  await phone.launch();
  expect([await phone.stores.tryPin('2580'), isLocked()]).toEqual([false, true]);
  phone.clockErrorMs += 60 * MINUTE_MS;
  expect([await phone.stores.tryPin('2580'), isLocked(), phone.stores.pinWait()]).toEqual([true, false, 0]);
});

test('a minute away locks it, and so does a clock set back while he is away', async () => {
  const { phone, isLocked } = await lockedPhone();
  const outcomes = [];
  for (const away of [30_000, MINUTE_MS, -MINUTE_MS]) {
    await phone.stores.tryPin('2580');
    phone.stores.noteLeaving();
    phone.clockErrorMs += away;
    phone.stores.noteReturn();
    outcomes.push(isLocked());
  }
  expect(outcomes).toEqual([false, true, true]);
});

test('the lock is one man’s, and goes with the rest when he signs out', async () => {
  const { server, sam, phone, isLocked } = await lockedPhone();
  const dan = await server.signUp();
  await phone.signIn(dan.email, dan.password);
  expect(isLocked()).toBe(false);
  await phone.signIn(sam.email, sam.password);
  expect(isLocked()).toBe(true);
  await phone.spine.signOut();
  expect([...phone.secrets.keys()].join()).not.toContain('notebook-lock');
});
