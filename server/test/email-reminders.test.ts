import { expect, test } from 'vitest';
import { momentIn } from '../src/zones';
import { serverWithMail, SITE } from './support/email';
import { createGroup } from './support/groups';
import { ok } from './support/server';

const [VERSE, NOON, CHECK_IN, EVENING] = [
  'The pot is on',
  'Your coffee is still warm',
  'Time to check in',
  'Before the day ends',
];

test('the day’s reminders come on his own clock, once each, and link to their place', async () => {
  const { server, subscriber, mailAt, subjectsAt } = await serverWithMail();
  const sam = await subscriber({ verseReminderTime: '08:00' }, { timezone: 'America/New_York' });
  const group = await createGroup(sam);
  await server.signUp();

  expect(await mailAt('10T11:58')).toEqual([]);
  expect(await mailAt('10T12:00')).toMatchObject([
    { to: [sam.email], subject: VERSE, text: expect.stringContaining(`${SITE}/app/today\n`) },
  ]);
  await ok(sam.patch('/me/settings', { verseReminderTime: '09:00' }));
  await server.restart();
  expect(await mailAt('10T13:00')).toEqual([]);
  expect(await subjectsAt('10T16:00')).toEqual([NOON]);
  const [checkIn] = await mailAt('10T23:00');
  expect(checkIn.subject).toBe(CHECK_IN);
  expect(checkIn.text).toContain(`Tell Dawn Runners what you did today.\n${SITE}/app/groups/${group.id}\n`);
  expect(await subjectsAt('11T01:00')).toEqual([EVENING]);
  expect(await subjectsAt('11T13:00')).toEqual([VERSE]);
});

test('none comes once he has read and checked in, or when it is an hour late', async () => {
  const { subscriber, mailAt, subjectsAt } = await serverWithMail();
  const sam = await subscriber();
  const group = await createGroup(sam);
  await ok(sam.post('/verse/read'));
  await ok(group.checkIn(sam));
  for (const time of ['10T07:00', '10T12:00', '10T19:00', '10T21:00', '11T08:01'])
    expect(await mailAt(time)).toEqual([]);
  expect(await subjectsAt('11T12:58')).toEqual([NOON]);
});

test('a new time or timezone is followed at once, also across midnight', async () => {
  const { subscriber, mailAt, subjectsAt } = await serverWithMail();
  const sam = await subscriber({ nudgesOn: false });
  expect(await mailAt('10T05:10')).toEqual([]);
  await ok(sam.patch('/me', { timezone: 'Europe/London' }));
  expect(await subjectsAt('10T06:00')).toEqual([VERSE]);
  expect(await mailAt('11T01:00')).toEqual([]);
  await ok(sam.patch('/me/settings', { verseReminderTime: '23:59' }));
  expect(await mailAt('11T06:00')).toEqual([]);
  expect(await subjectsAt('11T23:01')).toEqual([VERSE]);
});

test('a day with no verse has no email about one', async () => {
  const { subscriber, subjectsAt } = await serverWithMail({ STARTER_VERSES: 'off' });
  await createGroup(await subscriber());
  const day = [];
  for (const time of ['10T07:00', '10T12:00', '10T19:00', '10T21:00']) day.push(...(await subjectsAt(time)));
  expect(day).toEqual([CHECK_IN]);
});

test('the check-in reminder follows rest days and weekly numbers', async () => {
  const { subscriber, mailAt } = await serverWithMail();
  const settings = { verseReminderOn: false, nudgesOn: false };
  const [sam, dan] = [await subscriber(settings), await subscriber(settings)];
  await createGroup(sam, [], { habits: [{ name: 'Run', points: 1, weekdays: [4] }] });
  const weekly = await createGroup(dan, [], { habits: [{ name: 'Run', points: 1, perWeek: 1 }] });

  expect(await mailAt('10T19:00')).toMatchObject([{ to: [dan.email] }]);
  await ok(weekly.checkIn(dan));
  expect(await mailAt('11T19:00')).toMatchObject([{ to: [sam.email] }]);
  expect(await mailAt('14T19:00')).toEqual([]);
  expect(await mailAt('15T19:00')).toMatchObject([{ to: [dan.email] }]);
});

test('they stop after 14 days away, the last one says so, and they return with him', async () => {
  const { server, subscriber, mailAt } = await serverWithMail();
  const sam = await subscriber();
  await ok(sam.post('/auth/logout'));
  const lastAt = async (time: string) => (await mailAt(time)).map(({ text }) => text.includes('the last reminder'));
  expect(await lastAt('22T07:00')).toEqual([false]);
  expect(await lastAt('22T21:00')).toEqual([false]);
  expect(await lastAt('23T07:00')).toEqual([true]);
  for (const time of ['23T12:00', '23T21:00', '24T07:00', '25T07:00']) expect(await lastAt(time)).toEqual([]);
  await ok(server.stranger.post('/auth/login', { email: sam.email, password: sam.password }));
  expect(await lastAt('26T07:00')).toEqual([false]);
});

test.each([
  ['Asia/Kathmandu', '2026-06-10', '07:00', '2026-06-10T01:15'],
  ['GMT-03:30', '2026-06-10', '07:00', '2026-06-10T10:30'],
  ['UTC', '2026-06-10', '07:00', '2026-06-10T07:00'],
  ['Pacific/Kiritimati', '2026-06-10', '00:00', '2026-06-09T10:00'],
  ['Europe/Berlin', '2026-03-29', '07:00', '2026-03-29T05:00'],
  ['Europe/Berlin', '2026-03-29', '02:30', '2026-03-29T01:30'],
  ['Europe/Berlin', '2026-10-25', '02:30', '2026-10-25T00:30'],
  ['America/Los_Angeles', '2026-11-01', '07:00', '2026-11-01T15:00'],
])('in %s on %s, %s is %s UTC', (zone, day, time, utc) => {
  expect(new Date(momentIn(zone, day, time)).toISOString()).toBe(`${utc}:00.000Z`);
});
