import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@mens-social/core/days';
import { afterAll, expect, test } from 'vitest';
import { sweepPhotos } from '../src/media/sweep';
import { answerReport, listReports, reportedPhoto } from '../src/moderation/review';
import { runCommand } from './support/command';
import { createGroup, keysOnDisk, uploadPhoto, watchGroup } from './support/groups';
import { mailServer } from './support/mail';
import { nextEvent, ok, startServer } from './support/server';

const mail = await mailServer();
await mail.start();
const server = await startServer({
  env: { SMTP_URL: mail.url, OPERATOR_EMAIL: 'elder@example.org', REPORT_RESPONSE_HOURS: '12' },
});
afterAll(() => server.close().then(mail.stop));

async function stage() {
  const [admin, offender, reporter] = await Promise.all([1, 2, 3].map(() => server.signUp()));
  const group = await createGroup(admin, [offender, reporter], { startDate: '2020-01-01' });
  const post = await ok(group.checkIn(offender, { note: 'Unkind words', photoKey: await uploadPhoto(offender) }));
  const report = async (fields = {}) =>
    (await ok(reporter.post('/reports', { targetType: 'checkin', targetId: post.id, ...fields }))).id;
  return { admin, offender, reporter, group, post, report };
}

async function isKept(photoKey: string) {
  await server.runJobs();
  await sweepPhotos(server.ctx);
  return (await keysOnDisk(server.dataDir)).includes(photoKey);
}

test('the editor sees every reason that a man gives, and each only once', async () => {
  const { offender, report } = await stage();
  const id = randomUUID();
  for (const fields of [{ id, reason: 'Rude' }, { reason: 'Threats' }, { id, reason: 'Worse' }, {}])
    await Promise.all([1, 2].map(() => report({ targetType: 'member', targetId: offender.id, ...fields })));
  const listed = (await listReports(server.ctx.db, {})).filter(({ targetId }) => targetId === offender.id);
  expect(listed.map(({ reason }) => reason)).toEqual(['Rude', 'Threats', 'Worse']);
});

test.each([
  ['the report is closed', ({ id }) => answerReport(server.ctx, id, 'dismissed')],
  ['its owner’s account goes', ({ offender: man }) => ok(man.delete('/me', { password: man.password }))],
  ['the reporter’s account goes', ({ reporter: man }) => ok(man.delete('/me', { password: man.password }))],
  ['its group goes', ({ admin, group }) => ok(admin.delete(group.path))],
])('a reported photo outlasts a swap and a deletion, until %s', async (_, endHold) => {
  const staged = await stage();
  const { offender, reporter, group, post, report } = staged;
  const id = await report();
  const photo = await reportedPhoto(server.ctx, id);
  const swapped = await ok(group.checkIn(offender, { photoKey: await uploadPhoto(offender) }));
  await ok(offender.delete(`/checkins/${post.id}`));
  expect([await isKept(post.photoKey), await isKept(swapped.photoKey)]).toEqual([true, false]);
  expect(await reportedPhoto(server.ctx, id)).toEqual(photo);
  expect((await reporter.get(`/media/${post.photoKey}`)).status).toBe(404);

  await endHold({ ...staged, id });
  expect(await isKept(post.photoKey)).toBe(false);
});

test('"reports remove" reaches open feeds and the author from its own process, and the post stays gone', async () => {
  const { admin, offender, group, post, report } = await stage();
  const id = await report();
  expect(await group.feed(admin)).toHaveLength(1);
  const room = await watchGroup(admin, group.id);
  const hinted = nextEvent(await offender.connect(), 'sync');
  expect((await runCommand(server.env, 'reports', 'remove', id)).stdout).toContain('The check-in is removed');
  expect(await room.heard(1)).toMatchObject([['checkin:deleted', { checkInId: post.id }]]);
  await hinted;
  expect((await ok(offender.get('/activity'))).items).toMatchObject([{ title: 'A moderator removed your check-in' }]);

  const edit = { id: post.id, note: 'Unkind words!', updatedAt: new Date(server.clock.now()).toISOString() };
  expect(await ok(group.checkIn(offender, edit))).toMatchObject({ deleted: true });
  expect(await group.feed(admin)).toEqual([]);
});

test('"reports remove" says so when nothing is left, and leaves a photo that was not reported', async () => {
  const { offender, post, report } = await stage();
  const newAvatar = async () => ok(offender.patch('/me', { photoKey: await uploadPhoto(offender) }));
  await newAvatar();
  const comment = await ok(offender.post(`/checkins/${post.id}/comments`, { text: 'More' }));
  const ids = [
    await report(),
    await report({ targetType: 'comment', targetId: comment.id }),
    await report({ targetType: 'member', targetId: offender.id }),
  ];
  await ok(offender.delete(`/checkins/${post.id}`));
  const { photoKey } = await newAvatar();

  for (const answer of await Promise.all(ids.map((id) => runCommand(server.env, 'reports', 'remove', id))))
    expect(answer).toMatchObject({ code: 1, stdout: '', stderr: expect.stringContaining('nothing left to remove') });
  expect(await isKept(photoKey)).toBe(true);

  await answerReport(server.ctx, await report({ targetType: 'member', targetId: offender.id }), 'removed');
  expect(await isKept(photoKey)).toBe(false);
  expect((await ok(offender.get('/activity'))).items).toMatchObject([{ kind: 'avatar_removed' }]);
});

test('the operator gets one email for a report, even after his mail server was down, and it names nobody', async () => {
  const { offender, report } = await stage();
  await server.runJobs();
  await mail.stop();
  mail.received.length = 0;
  const id = await report({ reason: 'Cruel' });
  await report({ reason: 'Cruel' });
  await server.runJobs();
  await mail.start();
  for (let round = 0; round < 2; round++) {
    server.clock.advance(6 * MINUTE_MS);
    await server.runJobs();
  }
  expect(mail.received).toMatchObject([{ to: ['elder@example.org'], subject: '1 new report to review' }]);
  const [{ text }] = mail.received;
  expect(text).toContain(`reports show ${id.slice(0, 8)}`);
  expect(text).toContain('within 12 hours');
  expect(text).not.toMatch(new RegExp(`Cruel|Unkind|${offender.email}`));
});
