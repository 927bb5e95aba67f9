import { expect, test } from 'vitest';
import { NO_REMINDERS, serverWithMail, SITE } from './support/email';
import { createGroup } from './support/groups';
import { ok } from './support/server';

/** Sam has email on and has checked in. Dan is the admin of their group. */
async function twoMen({ displayName = 'Dan', name = 'Dawn Runners' } = {}) {
  const mail = await serverWithMail();
  const [sam, dan] = [await mail.subscriber(NO_REMINDERS), await mail.server.signUp({ displayName })];
  const group = await createGroup(dan, [sam], { name });
  const checkIn = await ok(group.checkIn(sam, { note: 'Private miles' }));
  const comment = () => ok(dan.post(`/checkins/${checkIn.id}/comments`, { text: 'Private praise' }));
  await mail.mailAt('10T08:00');
  return { ...mail, sam, dan, group, checkIn, comment };
}

test('what he has not seen after 10 minutes shares one email, which holds nobody’s words', async () => {
  const { mailAt, sam, dan, group, checkIn, comment } = await twoMen();
  await comment();
  await ok(dan.put(`/checkins/${checkIn.id}/sharpen`, { sharpened: true }));
  await ok(dan.put(`${group.path}/notice`, { text: 'Private notice' }));
  await ok(group.checkIn(dan, { note: 'Private trouble', askPrayer: true }));

  expect(await mailAt('10T08:09')).toEqual([]);
  const [email, ...more] = await mailAt('10T08:11');
  expect([email.to, email.subject, more]).toEqual([[sam.email], 'Word from your brothers', []]);
  expect(email.text).toContain(
    `Dan commented on your check-in\nIn Dawn Runners\n${SITE}/app/groups/check-ins/${checkIn.id}\n`,
  );
  for (const deed of ['sharpened your check-in', 'pinned a notice', 'asked for prayer'])
    expect(email.text).toContain(`Dan ${deed}`);
  for (const secret of ['Private', sam.token]) expect(JSON.stringify(email)).not.toContain(secret);
  expect(await mailAt('10T10:00')).toEqual([]);
});

test('nothing is mailed that he has seen, that has gone, that he switched off, or from before he asked', async () => {
  const { mailAt, sam, dan, comment } = await twoMen();
  await comment();
  await ok(sam.post('/activity/read', {}));
  await ok(dan.delete(`/comments/${(await comment()).id}`));
  expect(await mailAt('10T08:20')).toEqual([]);

  for (const [name, at, later] of [
    ['socialOn', '10T08:40', '10T09:00'],
    ['emailOn', '10T09:20', '10T09:40'],
  ]) {
    await ok(sam.patch('/me/settings', { [name]: false }));
    await comment();
    expect(await mailAt(at)).toEqual([]);
    await ok(sam.patch('/me/settings', { [name]: true }));
    expect(await mailAt(later)).toEqual([]);
  }
  await comment();
  await ok(sam.put(`/blocks/${dan.id}`));
  expect(await mailAt('10T10:00')).toEqual([]);
});

test('at most one an hour and three a day, and none from 22:00 to 06:00', async () => {
  const { mailAt, comment } = await twoMen();
  const counts = {};
  const times = [
    '10T08:15',
    '10T09:10',
    '10T09:17',
    '10T10:30',
    '10T12:00',
    '11T05:58',
    '11T06:00',
    '11T22:00',
    '12T06:00',
  ];
  for (const time of times) {
    await comment();
    counts[time] = (await mailAt(time)).length;
  }
  expect(times.filter((time) => counts[time])).toEqual(['10T08:15', '10T09:17', '10T10:30', '11T06:00', '12T06:00']);
});

test('like notifications, it leaves out a fourth notice and a second "Thinking of you" in a day', async () => {
  const { server, mailAt, sam, dan, group } = await twoMen();
  const tom = await server.signUp({ displayName: 'Tom' });
  await ok(group.join(tom));
  for (const text of ['One', 'Two', 'Three', 'Four']) await ok(dan.put(`${group.path}/notice`, { text }));
  expect(await mailAt('16T08:00')).toEqual([]);

  await ok(dan.post(`${group.path}/members/${sam.id}/encouragement`));
  expect(await mailAt('16T08:15')).toMatchObject([{ text: expect.stringContaining('Dan is thinking of you') }]);
  await ok(tom.post(`${group.path}/members/${sam.id}/encouragement`));
  expect(await mailAt('16T10:00')).toEqual([]);
});

test('an admin hears of a request to join, and a commenter of a reply', async () => {
  const { mailAt, sam, dan, group } = await twoMen();
  const own = await createGroup(sam, [dan], { policy: 'approval' });
  const { id } = await ok(group.checkIn(dan));
  for (const man of [sam, dan]) await ok(man.post(`/checkins/${id}/comments`, { text: 'Amen' }));
  const [{ text }] = await mailAt('10T08:15');
  expect(text).toContain(`Dan asked to join\nIn Dawn Runners\n${SITE}/app${own.path}/settings\n`);
  expect(text).toContain('Dan replied on his check-in');
});

test('names stay text', async () => {
  const { mailAt, comment } = await twoMen({ displayName: '<b>Dän</b> =?x?=', name: 'A\u2028Bcc: x@example.com' });
  await comment();
  const [{ text, headers, to }] = await mailAt('10T08:15');
  expect(text).toContain('<b>Dän</b> =?x?= commented on your check-in\nIn A Bcc: x@example.com\n');
  expect([headers['content-type'], to.length]).toEqual(['text/plain; charset=utf-8', 1]);
  expect(JSON.stringify(headers)).not.toMatch(/bcc|<b>/i);
});
