import { answer } from './support/dialogs';
import type { Phone } from './support/fixtures';
import { expect, habit, ok, openSheet, test } from './support/group-feed';

async function sendHabit(phone: Phone, name: string, points: string, button: string) {
  await phone.field('Habit').fill(name);
  await phone.field('Points').fill(points);
  await phone.button(button).tap();
}

test('a member suggests habits, and an admin accepts one and declines another', async ({ runners, atFeed }) => {
  const [dan, sam] = await Promise.all([atFeed(runners.dan), atFeed(runners.sam)]);
  await sam.button('Group info').tap();
  for (const name of ['Pray', 'Nap']) {
    await sam.button('Suggest a habit').tap();
    await sam.page.getByRole('radio', { name: 'Per week' }).tap();
    await sendHabit(sam, name, '20', 'Suggest');
    await expect(sam.text(name)).toBeVisible();
  }
  await expect(sam.text('Waiting')).toHaveCount(2);

  await dan.button('Group settings').tap();
  await expect(dan.text(/^3 times a week.*20 points · Sam Carter/s)).toHaveCount(2);
  await dan.button('Accept Pray').tap();
  await dan.button('Decline Nap').tap();
  await expect(dan.button(/^Pray.*3 times a week.*20 points/)).toBeVisible();

  await expect(sam.text('Declined')).toBeVisible();
  await sam.button('Back').tap();
  await openSheet(sam);
  await expect(habit(sam, 'Pray')).toBeVisible();
  await expect(habit(sam, 'Nap')).toBeHidden();
});

test('an admin changes habits, dates, policy and code, and removes a member', async ({ runners, atFeed }) => {
  const [dan, sam] = await Promise.all([atFeed(runners.dan), atFeed(runners.sam)]);
  const stored = () => ok(runners.dan.get(`/groups/${runners.group.id}`));
  await dan.button('Group settings').tap();

  await dan.button(/^Run/).tap();
  await sendHabit(dan, 'Run 5 km', '50', 'Save');
  await dan.button('Add habit').tap();
  await sendHabit(dan, 'Pray', '15', 'Save');
  await dan.button(/^Read/).tap();
  await dan.button('Retire habit').tap();
  await expect(dan.button('Restore habit')).toBeVisible();
  await dan.button('Back').tap();

  await dan.button(/^Dates/).tap();
  const endDate = dan.page.getByLabel('End date (optional)', { exact: true });
  await endDate.fill('2026-12-31');
  await dan.button('Save').tap();
  await expect(dan.text('The end date cannot be before the start date.')).toBeVisible();
  await endDate.fill('2027-01-05');
  await dan.button('Save').tap();
  await answer(dan, 'Cancel');
  await endDate.fill('2027-02-09');
  await dan.button('Save').tap();
  await expect(sam.text(/^Day 6 of 40/).last()).toBeVisible();

  await dan.page.getByRole('radio', { name: 'Approval required' }).tap();
  await expect(dan.text('An admin approves each request.').last()).toBeVisible();
  await dan.button('Renew code').tap();
  await answer(dan, 'Renew');
  await expect(dan.text('Code renewed')).toBeVisible();
  const group = await stored();
  expect(group.inviteCode).not.toBe(runners.group.inviteCode);
  await expect(dan.page.getByTestId('invite-code').last()).toHaveText(group.inviteCode);
  expect(group.policy).toBe('approval');
  expect(group.habits.filter(({ active }) => active).map(({ name, points }) => `${name} ${points}`)).toEqual([
    'Run 5 km 50',
    'Lights out by 22:30 5',
    'Pray 15',
  ]);

  await dan.button(/^Sam Carter/).tap();
  await answer(dan, 'Remove from group', 'Remove');
  await expect(dan.text('Members · 1')).toBeVisible();
  await expect(sam.text('No groups yet')).toBeVisible();
});

test('the last admin hands over before he leaves, and the last man out deletes the group', async ({
  runners,
  atFeed,
}) => {
  const [dan, sam] = await Promise.all([atFeed(runners.dan), atFeed(runners.sam)]);
  await dan.button('Group info').tap();
  await dan.button('Leave').tap();
  await answer(dan, 'Leave group', 'Choose an admin');
  await dan.button(/^Sam Carter/).tap();
  await answer(dan, 'Make admin', 'Make admin');
  await expect(sam.button('Group settings')).toBeVisible();
  await dan.button('Leave').tap();
  await answer(dan, 'Leave group');
  await expect(dan.text('No groups yet')).toBeVisible();
  await expect(dan.text('You left Dawn Runners')).toBeVisible();

  await sam.button('Group info').tap();
  await expect(sam.text('Members · 1')).toBeVisible();
  await sam.button('Leave').tap();
  await expect(sam.text(/only member, so leaving deletes it/)).toBeVisible();
  await answer(sam, 'Delete group');
  await expect(sam.text('No groups yet')).toBeVisible();
  expect((await runners.dan.post('/groups/join', { code: runners.group.inviteCode })).status).toBe(404);
});
