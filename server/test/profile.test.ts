import { DEFAULT_USER_SETTINGS } from '@mens-social/core/accounts/schemas';
import { DAY_MS, HOUR_MS } from '@mens-social/core/days';
import { toInstant } from '@mens-social/core/wire';
import { afterAll, expect, test } from 'vitest';
import { ok, startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());

const signIn = (email: string, password: string) => server.stranger.post('/auth/login', { email, password });

test('an edit changes only the fields that it names, and none that are not his to set', async () => {
  const man = await server.signUp({ timezone: 'Asia/Kolkata' });
  const edit = { displayName: 'Boaz', email: 'other@example.com', suspendedAt: 1 };
  expect(await ok(man.patch('/me', edit))).toEqual({ ...man.user, displayName: 'Boaz' });
  expect(await ok(man.patch('/me', {}))).toEqual(await ok(man.get('/me')));
  expect((await man.patch('/me', { timezone: 'Nowhere/Else' })).status).toBe(400);
  expect((await man.patch('/me', { photoKey: 'not-uploaded' })).body.code).toBe('unknown_photo');
});

test('changing the email takes his password and a free address', async () => {
  const [man, other] = [await server.signUp(), await server.signUp()];
  const change = (email: string, password = man.password) => man.post('/me/email/change', { email, password });
  expect(await change('new@example.com', 'a wrong guess')).toMatchObject({
    status: 403,
    body: { code: 'wrong_password' },
  });
  expect((await change(other.email.toUpperCase())).body.code).toBe('email_taken');
  expect((await ok(change('New@example.com'))).user.email).toBe('new@example.com');
  expect((await signIn(man.email, man.password)).status).toBe(401);
  await ok(signIn('new@example.com', man.password));
});

test('changing the password ends every other token', async () => {
  const man = await server.signUp();
  const otherPhone = server.as((await ok(signIn(man.email, man.password))).token);
  await ok(man.put('/me/password', { currentPassword: man.password, password: 'something better' }));
  await ok(man.get('/me'));
  expect((await otherPhone.get('/me')).status).toBe(401);
  expect((await signIn(man.email, man.password)).status).toBe(401);
  await ok(signIn(man.email, 'something better'));
});

test('whoever holds his phone gets ten tries at the password, which does not stop him on another', async () => {
  const man = await server.signUp();
  for (let tries = 0; tries < 10; tries += 1) await man.delete('/me', { password: 'a wrong guess' });
  expect((await man.delete('/me', { password: man.password })).status).toBe(429);
  await ok(server.as((await ok(signIn(man.email, man.password))).token).delete('/me', { password: man.password }));
});

test('each setting takes its latest edit, whatever the order of arrival', async () => {
  const man = await server.signUp();
  const hoursAgo = (hours: number) => toInstant(server.clock.now() - hours * HOUR_MS);
  expect(await ok(man.get('/me/settings'))).toEqual(DEFAULT_USER_SETTINGS);
  await ok(man.patch('/me/settings', { verseReminderTime: '06:45', updatedAt: hoursAgo(1) }));
  const stale = { verseReminderTime: '08:30', nudgesOn: false, updatedAt: hoursAgo(2) };
  expect(await ok(man.patch('/me/settings', stale))).toEqual({
    ...DEFAULT_USER_SETTINGS,
    verseReminderTime: '06:45',
    nudgesOn: false,
  });
  expect((await man.patch('/me/settings', { verseReminderTime: '24:00' })).status).toBe(400);
});

test('a phone whose clock runs ahead cannot pin a setting', async () => {
  const man = await server.signUp();
  await ok(man.patch('/me/settings', { socialOn: false, updatedAt: toInstant(server.clock.now() + DAY_MS) }));
  expect((await ok(man.patch('/me/settings', { socialOn: true }))).socialOn).toBe(true);
});

test('a change of password can be repeated by the phone that made it, and by no other', async () => {
  const man = await server.signUp();
  const change = { currentPassword: man.password, password: 'something better' };
  await ok(man.put('/me/password', change));
  await ok(man.put('/me/password', change));
  expect((await man.put('/me/password', { ...change, currentPassword: 'a wrong guess' })).body.code).toBe(
    'wrong_password',
  );
  expect((await man.put('/me/password', { ...change, password: 'a third one' })).status).toBe(403);
  const otherPhone = server.as((await ok(signIn(man.email, change.password))).token);
  expect((await otherPhone.put('/me/password', change)).status).toBe(403);
});

test('checking his password changes nothing, and a wrong one does not sign him out', async () => {
  const man = await server.signUp();
  expect((await man.post('/me/password/check', { password: 'a wrong guess' })).body.code).toBe('wrong_password');
  await ok(man.post('/me/password/check', { password: man.password }));
});

test('blank text and the app’s own labels are refused', async () => {
  const man = await server.signUp({ displayName: '\u202eSam' });
  expect(man.user.displayName).toBe('Sam');
  for (const displayName of ['\u3164', 'You', 'Deleted user'])
    expect((await man.patch('/me', { displayName })).status).toBe(400);
  expect((await man.post('/notes', { text: '\u200b' })).body.message).toContain('empty');
});

test.each([
  [{ timezone: 'GMT+05:30' }, '2027-03-01T18:30:00Z'],
  [{ timezone: '-03:30' }, '2027-03-02T03:30:00Z'],
  [{ timezone: 'Middle/Earth', utcOffset: -570 }, '2027-03-02T09:30:00Z'],
  [{ timezone: 'Middle Earth Time' }, '2027-03-02T00:00:00Z'],
])('with the zone %j he signs up, and his day turns at %s', async (zone, midnight) => {
  server.clock.set(Date.parse(midnight) - 60_000);
  const man = await server.signUp(zone);
  const readDate = async () => (await ok(man.post('/verse/read'))).streak.lastReadDate;
  expect(await readDate()).toBe('2027-03-01');
  server.clock.set(midnight);
  expect(await readDate()).toBe('2027-03-02');
});
