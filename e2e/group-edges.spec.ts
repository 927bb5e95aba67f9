import { answer } from './support/dialogs';
import { card, expect, expectPhoto, ok, test } from './support/group-feed';
import { inspect } from './support/inspect';

test('his own photo opens the thread and then the viewer, and the thread offers Edit', async ({ runners, atFeed }) => {
  await runners.checkIn(runners.sam, ['Run'], { photoKey: await runners.upload(runners.sam), note: 'Cold' });
  const sam = await atFeed(runners.sam);
  const photo = card(sam).getByRole('img', { name: 'Photo by Sam Carter' }).last();
  await expectPhoto(card(sam));
  await photo.tap();
  await expect(sam.field('Comment')).toBeVisible();
  await photo.tap();
  await sam.button(/^Close/).tap();
  await sam.button('Check-in options').tap();
  await answer(sam, 'Edit');
  await expect(sam.page.getByRole('textbox', { name: /^Note/ })).toHaveValue('Cold');
});

test('a note of 150 lines is folded, a friend in Tokyo is under Today, and the day stays in view', async ({
  server,
  runners,
  atFeed,
  travelTo,
}) => {
  await travelTo('2027-01-06T20:00:00Z');
  const kenji = await server.signUp({ displayName: 'Kenji Sato', timezone: 'Asia/Tokyo' });
  await ok(kenji.post('/groups/join', { code: runners.group.inviteCode }));
  await runners.checkIn(runners.dan);
  await runners.checkIn(kenji, ['Run'], { note: `Up${'\n'.repeat(150)}early` });
  const sam = await atFeed(runners.sam);
  const his = card(sam, 'Kenji Sato’s');
  await expect(his).toContainText('already Thursday for him');
  await expect(sam.page.getByRole('heading', { level: 2 })).toHaveText(['Today']);
  await inspect(sam, 'folded-note', sam.button('More'));
  expect((await his.boundingBox()).height).toBeLessThan(420);

  await sam.button('More').tap();
  await sam.button('Less').scrollIntoViewIfNeeded();
  await expect(sam.page.getByTestId('floating-day')).toHaveText('Today');
  await expect(sam.page.getByTestId('floating-day')).toBeInViewport();
});

test('a man who is removed while he types is told and taken out', async ({ runners, atFeed }) => {
  const sam = await atFeed(runners.sam);
  await sam.button('Group info').tap();
  await sam.button('Suggest a habit').tap();
  await sam.field('Habit').fill('Swim');
  await ok(runners.dan.delete(`/groups/${runners.group.id}/members/${runners.sam.id}`));
  await expect(sam.text('No groups yet')).toBeVisible();
  await expect(sam.text(/no longer in that group|An admin removed you/)).toBeVisible();
  await expect(sam.page.getByRole('dialog')).toBeHidden();
  await expect(sam.page.getByText(runners.group.inviteCode)).toHaveCount(0);
});

test('leaving does not delete a group that a friend joined while the question was open', async ({
  runners,
  atFeed,
}) => {
  await ok(runners.sam.delete(`/groups/${runners.group.id}/members/${runners.sam.id}`));
  const dan = await atFeed(runners.dan);
  await dan.button('Group info').tap();
  await dan.button('Leave').tap();
  await expect(dan.text(/^You are its only member/)).toBeVisible();
  const joel = await runners.join('Joel Tan');
  await answer(dan, 'Delete group');
  await expect(dan.text('You are the last admin')).toBeVisible();
  expect((await ok(joel.get('/groups'))).items).toMatchObject([{ memberCount: 2 }]);
});

test('moving the start date says how many check-ins it leaves out', async ({ runners, atFeed, travelTo }) => {
  for (const man of [runners.dan, runners.sam]) await runners.checkIn(man);
  await travelTo('2027-01-08T07:00:00Z');
  const dan = await atFeed(runners.dan);
  const points = async () => (await ok(runners.dan.get(`/groups/${runners.group.id}`))).points;
  await dan.button('Group settings').tap();
  await dan.button(/^Dates/).tap();
  await dan.page.getByLabel('Start date').fill('2027-01-07');
  await dan.button('Save').tap();
  await expect(dan.text('Leave out 2 check-ins?')).toBeVisible();
  expect(await points()).toBe(10);
  await answer(dan, 'Change dates');
  await expect.poll(points).toBe(0);
});

test('an invitation that needs approval shows only a name, and the admin can block from the request', async ({
  runners,
  openPhone,
  atFeed,
}) => {
  await ok(runners.dan.patch(`/groups/${runners.group.id}`, { policy: 'approval' }));
  const joel = await openPhone(undefined, { path: '/join/222222' });
  await inspect(joel, 'invitation-lapsed', /^Code not found/);
  await joel.launch(`/join/${runners.group.inviteCode}`);
  await inspect(joel, 'invitation-by-approval', 'Dawn Runners');
  await expect(joel.text('Run')).toBeHidden();
  await joel.button('Sign up and ask to join').tap();
  await joel.signUp({ displayName: 'Joel Tan', email: 'joel@example.com', password: 'iron sharpens iron' });
  await expect(joel.text('Waiting for approval')).toBeVisible();

  const dan = await atFeed(runners.dan);
  await dan.button('Group settings').tap();
  await dan.button('Report or block Joel Tan').tap();
  await answer(dan, 'Block Joel Tan', 'Block');
  await expect(dan.text('Asks to join · Blocked')).toBeVisible();
});

test('with 200 members he finds himself on the board, and the quiet men stay within reach', async ({
  runners,
  atFeed,
  travelTo,
}) => {
  test.setTimeout(240_000);
  const men = await Promise.all(Array.from({ length: 198 }, (_, at) => runners.join(`Brother${at} Smith`)));
  await travelTo('2027-01-11T07:00:00Z');
  for (const man of men.slice(60)) await runners.checkIn(man);
  const sam = await atFeed(runners.sam);
  await inspect(sam, 'feed-of-200', 'Day 11 of 30 · 138 of 200 in today');
  await expect(sam.button('Dan and 60 more have gone quiet')).toBeVisible();
  await sam.button(/^Ranking/).tap();
  await sam.openTab('Last 7 days');
  await expect(sam.button('Sam Carter, 0 points, no check-ins')).toBeVisible();
  await expect(sam.button('Thinking of you')).toHaveCount(3);
  await inspect(sam, 'board-of-200', 'Show 50 more');
});
