import type { Locator } from '@playwright/test';
import { createGroup } from '../server/test/support/groups';
import { answer } from './support/dialogs';
import { expect, ok, test, type Phone } from './support/fixtures';
import { inspect } from './support/inspect';

// Lent 2027 runs from Wednesday 10 February to Saturday 27 March.
test.use({ now: '2027-02-08T07:00:00Z' });

const MON_TO_SAT = [1, 2, 3, 4, 5, 6];
const LENT = {
  name: 'Lent with Mark',
  startDate: '2027-02-10',
  endDate: '2027-03-27',
  habits: [
    { name: 'Read', points: 10, weekdays: MON_TO_SAT, reading: 'Mark' },
    { name: 'Train', points: 10, perWeek: 3 },
    { name: 'Meet', points: 10, weekdays: [6] },
  ],
};
const READING = 'A book, or one passage to a line';

const days = (phone: Phone) => phone.page.getByRole('group', { name: 'The reading’s days' });
const endDate = (phone: Phone) => phone.page.getByLabel('End date (optional)', { exact: true });

test('a leader sets up Mark in Lent in 20 taps, and the invitation shows it', async ({ server, openPhone }) => {
  const leader = await server.signUp();
  const dan = await openPhone(leader);
  let taps = 0;
  const tap = (target: Locator) => (taps++, target.tap());
  const tapAndType = (target: Locator, text: string) => (taps++, target.fill(text));
  /** Types with no tap, into the field that the app has focused. */
  async function typeInto(target: Locator, text: string) {
    await expect(target).toBeFocused();
    await dan.page.keyboard.insertText(text);
  }
  const inHabit = (number: number, role: 'radio' | 'checkbox', name: string) =>
    dan.page.getByRole('group', { name: `Settings of habit ${number}` }).getByRole(role, { name });

  await tap(dan.page.getByRole('tab', { name: 'Groups' }));
  await tap(dan.button('Add a group'));
  await tap(dan.button('Create'));
  await tapAndType(dan.field('Group name'), LENT.name);
  await tapAndType(dan.page.getByLabel('Start date'), LENT.startDate);
  await tapAndType(endDate(dan), LENT.endDate);
  await tapAndType(dan.field('Habit 1'), 'Read');
  await tap(inHabit(1, 'radio', 'Some days'));
  await tap(dan.button('Add a Bible reading'));
  await typeInto(dan.field(READING), 'Mark');
  await expect(days(dan)).toContainText(
    /^40 readings, about 2 minutes eachWed 10 FebMark 1:1-.*Ends Sat 27 MarMark 16/,
  );
  await tap(dan.button('Add habit'));
  await typeInto(dan.field('Habit 2'), 'Train');
  await tap(inHabit(2, 'radio', 'Per week'));
  await tap(dan.button('Add habit'));
  await typeInto(dan.field('Habit 3'), 'Meet');
  await tap(inHabit(3, 'radio', 'Some days'));
  for (const day of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri']) await tap(inHabit(3, 'checkbox', day));
  await expect(dan.button('Add a Bible reading')).toBeHidden();
  await inspect(dan, 'create-lent', 'Create group');
  await tap(dan.button('Create group'));
  await expect(dan.button('Group info')).toBeVisible();
  expect(taps).toBeLessThanOrEqual(20);
  const [group] = (await ok(leader.get('/groups'))).items;
  expect(group).toMatchObject(LENT);

  await dan.button('Group info').tap();
  await expect(dan.button('Reading plan')).toBeVisible();
  await inspect(dan, 'info-with-reading', 'Mon to Sat · Reading Mark');
  await dan.button('Ranking').tap();
  await expect(dan.text('Starts on 10 Feb').last()).toBeVisible();
  await expect(dan.button(/^1st/)).toBeHidden();

  const joel = await openPhone(undefined, { path: `/join/${group.inviteCode}` });
  await inspect(joel, 'invitation-to-lent', '40 days, from 10 February');
  await expect(joel.page.getByRole('listitem')).toHaveText([
    /Mon to Sat · Reading Mark/,
    /3 times a week/,
    /Saturdays/,
  ]);
});

test('a running reading is previewed before it changes, and a bad line is refused by its number', async ({
  server,
  openPhone,
  travelTo,
}) => {
  const leader = await server.signUp();
  const group = await createGroup(leader, [], LENT);
  await travelTo('2027-02-12T07:00:00Z');
  await ok(group.checkIn(leader));
  const dan = await openPhone(leader);
  await dan.launch(`/app/groups/${group.id}/settings`);

  await dan.button(/^Dates/).tap();
  await endDate(dan).fill('2027-02-27');
  await inspect(dan, 'dates-with-reading', /^13 readings to come/);
  await dan.button('Back').tap();
  await answer(dan, 'Discard');

  await dan.button(/^Read.*points/).tap();
  await expect(dan.text(/^New days or a new reading start tomorrow/)).toBeVisible();
  await inspect(dan, 'habit-with-reading', /^37 readings to come/);
  const list = 'John 1\n\nJohn 2\nBring a friend';
  await dan.field(READING).fill(list);
  await dan.button('Save').tap();
  await inspect(dan, 'habit-reading-refused', /^Line 4: /);
  await expect(dan.field(READING)).toHaveValue(list);

  await dan.field(READING).fill('John 1\nJohn 2');
  await dan.page.getByRole('checkbox', { name: 'Sat' }).tap();
  await expect(days(dan)).toContainText('Mon 15 FebJohn 1Ends Tue 16 FebJohn 2');
  await dan.button('Save').tap();
  await inspect(dan, 'settings-with-reading', 'Mon to Fri from 13 Feb · Reading John 1 and 1 more');
});

test('rest days are not missed on Groups, the board, a man’s page or the recap', async ({
  server,
  openPhone,
  travelTo,
}) => {
  const names = ['Dan Keller', 'Sam Carter', 'Joel Tan'];
  const [leader, sam, joel] = await Promise.all(names.map((displayName) => server.signUp({ displayName })));
  const group = await createGroup(leader, [sam], { ...LENT, endDate: '2027-02-20' });
  async function readOn(dates: number[], ...men) {
    for (const date of dates) {
      await travelTo(`2027-02-${date}T07:00:00Z`);
      for (const man of men) await ok(group.checkIn(man));
    }
  }
  await readOn([10, 11], leader, sam);
  await readOn([12, 13], leader);
  await travelTo('2027-02-14T07:00:00Z');
  await createGroup(leader, [], { name: 'Gym', habits: [LENT.habits[1]] });
  const dan = await openPhone(leader);
  await dan.openTab('Groups');
  await expect(dan.button(/^Lent with Mark/)).toContainText(/Day 4 of 10.*Rest day/);
  await expect(dan.button(/^Gym/)).toContainText('Train: 0 of 3 this week');

  await readOn([15], leader);
  await ok(group.join(joel));
  await dan.launch(`/app/groups/${group.id}/ranking?show=week`);
  const marks = (name: string, kind: string) => dan.button(new RegExp(`^${name}`)).getByTestId(kind);
  await expect(marks('Dan', 'rest-day')).toHaveCount(1);
  for (const [name, missed] of Object.entries({ Dan: 0, Sam: 2, Joel: 0 }))
    await expect(marks(name, 'missed-day')).toHaveCount(missed);
  await expect(dan.text('Gone quiet')).toBeHidden();
  await readOn([16], leader, joel);
  await inspect(dan, 'board-with-rest', 'No check-in for three due days, or for a week.');
  await dan.button(/^Joel Tan, /).tap();
  await inspect(dan, 'member-with-habits', '1 of 2');

  await readOn([17, 18, 19], leader, joel);
  await travelTo('2027-02-23T07:00:00Z');
  await dan.launch(`/app/groups/${group.id}`);
  await expect(dan.page.getByRole('list', { name: 'Honoured' }).getByRole('listitem')).toHaveText([/You$/]);
  await expect(dan.page.getByRole('list', { name: 'Habit totals' })).toHaveText('Read15 timesTrain0 timesMeet0 times');
  await expect(dan.page.getByRole('group', { name: 'Longest run: 9' })).toBeVisible();
  await inspect(dan, 'recap-with-honours', 'Your 10 days');
  const late = await openPhone(joel);
  await late.launch(`/app/groups/${group.id}`);
  await expect(late.text('Your 6 days')).toBeVisible();
});

test('invitations to go again outlast the old group, end with the new one, and can be declined', async ({
  server,
  openPhone,
  travelTo,
}) => {
  const [leader, member] = await Promise.all([server.signUp(), server.signUp()]);
  const lent = await createGroup(leader, [member], LENT);
  const short = await createGroup(leader, [member], { name: 'Short Fast', endDate: '2027-02-09' });
  await ok(leader.patch(lent.path, { policy: 'approval' }));
  await travelTo('2027-03-29T07:00:00Z');

  const stranger = await openPhone(undefined, { path: `/join/${lent.inviteCode}` });
  await inspect(stranger, 'invitation-finished', 'This challenge has finished');
  await expect(stranger.text(/You are invited|Sign up and/)).toBeHidden();

  const [dan, sam] = await Promise.all([openPhone(leader), openPhone(member)]);
  await sam.openTab('Groups');
  await expect(sam.button(/Ended/)).toHaveText([/Lent with Mark/, /Short Fast/]);

  await dan.launch(`/app/groups/${lent.id}/go-again`);
  await expect(dan.field(READING)).toHaveValue('Mark');
  await dan.field('Group name').fill('Easter with John');
  await dan.field(READING).fill('John');
  await dan.button('Remove Meet').tap();
  await expect(days(dan)).toContainText('John 21');
  await dan.button('Start and invite').tap();
  await inspect(sam, 'groups-with-invitation', 'Mon to Sat · Reading John');

  const goAgain = () => ok(leader.post(`${short.path}/rematch`, { startDate: '2027-03-29' }));
  const deleted = await goAgain();
  await expect(sam.button('Join Short Fast')).toBeVisible();
  await ok(leader.delete(`/groups/${deleted.id}`));
  await expect(sam.button('Join Short Fast')).toBeHidden();
  await goAgain();
  await sam.button('Decline Short Fast').tap();
  await answer(sam, 'Decline');
  await expect(sam.button('Join Short Fast')).toBeHidden();

  await ok(leader.delete(lent.path));
  await expect(sam.button(/^Lent with Mark/)).toBeHidden();
  await sam.button('Join Easter with John').tap();
  await expect(sam.text(/^Day 1 of 40 · 0 of 2 in today/)).toBeVisible();
  expect((await ok(member.get('/invitations'))).items).toEqual([]);
});
