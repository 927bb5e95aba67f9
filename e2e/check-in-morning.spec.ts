import type { Locator } from '@playwright/test';
import type { Phone } from './support/fixtures';
import { addPhoto, expect, habit, ok, openSheet, sheet, submit, test, type Runners } from './support/group-feed';
import { inspect } from './support/inspect';
import { setPin } from './support/notebook-steps';

/** Puts Sam in two more of Dan's groups, and gives the function that reads his check-ins in all three. */
async function threeGroups({ dan, sam, group }: Runners) {
  const groups = [group];
  for (const [name, habitName] of [
    ['Tuesday Men', 'Pray with my wife'],
    ['Iron Club', 'Lift'],
  ]) {
    const habits = [{ name: habitName, points: 10 }];
    groups.push(await ok(dan.post('/groups', { name, startDate: '2027-01-01', policy: 'open', habits })));
    await ok(sam.post('/groups/join', { code: groups.at(-1).inviteCode }));
  }
  const his = async ({ id }) =>
    (await ok(dan.get(`/groups/${id}/checkins`))).items.filter((it) => it.userId === sam.id);
  return () => Promise.all(groups.map(his));
}

/** Counts every finger that comes down from now on. */
async function countTaps({ page }: Phone) {
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener('touchstart', () => (counter.count += 1), true);
    return counter;
  });
  return () => taps.evaluate(({ count }) => count);
}

function isUncovered(control: Element) {
  const { x, y, width, height } = control.getBoundingClientRect();
  return control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
}

test('three groups take five taps from Today, which shows who is in and who asked for prayer', async ({
  runners,
  openPhone,
}) => {
  const stored = await threeGroups(runners);
  await runners.checkIn(runners.dan);
  await runners.checkIn(await runners.join('Mike Okafor'), [], { note: 'At the hospital with Dad.', askPrayer: true });
  const sam = await openPhone(runners.sam);
  await sam.serveCoffee();
  await inspect(sam, 'today-groups', sam.button('Dawn Runners, 2 of 3 in today'));

  const taps = await countTaps(sam);
  await openSheet(sam, 'Run', 'Pray with my wife', 'Lift');
  await expect(sam.text('Goes to Iron Club, Tuesday Men and Dawn Runners')).toBeVisible();
  await submit(sam);
  expect(await taps()).toBe(5);
  await expect.poll(stored).toMatchObject(Array(3).fill([{ points: 10 }]));
  await expect(sam.button('Dawn Runners, 3 of 3 in today')).toBeVisible();
  await expect(sam.button('Check in')).toBeHidden();

  await sam.button('1 to pray for').tap();
  await expect(sam.text('At the hospital with Dad.')).toBeVisible();
});

test('the whole morning, offline, with a note, the passage and the camera, takes twelve taps and no scroll', async ({
  runners,
  openPhone,
}) => {
  const { dan, group } = runners;
  await ok(dan.patch(`/groups/${group.id}/habits/${group.habits[1].id}`, { reading: 'Psalms 1-30' }));
  const stored = await threeGroups(runners);
  const sam = await openPhone(runners.sam, { permissions: ['camera'] });
  await sam.page.waitForLoadState('networkidle');
  await expect(sam.page.getByTestId('coffee-card')).toBeInViewport();
  await sam.goOffline();
  /** Fails if the control is off the screen, or under a footer. */
  async function tapInSight(control: Locator) {
    await expect(control).toBeInViewport({ ratio: 1 });
    await expect.poll(() => control.evaluate(isUncovered)).toBe(true);
    await control.tap();
  }

  const taps = await countTaps(sam);
  await sam.serveCoffee();
  await tapInSight(sam.button('Write in notebook'));
  await sam.page.getByRole('textbox').first().fill('Call Dad.');
  await tapInSight(sam.button('Save'));
  await tapInSight(sam.button('Check in'));
  await tapInSight(habit(sam, 'Lift'));
  await tapInSight(sam.button(/^Open Psalm/));
  await tapInSight(sam.button('Done · check in'));
  await expect(habit(sam, 'Read')).toBeChecked();
  await expect(habit(sam, 'Lift')).toBeChecked();
  await tapInSight(habit(sam, 'Pray with my wife'));
  await tapInSight(sam.button('Camera'));
  await sam.page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await tapInSight(sam.button('Take photo'));
  await tapInSight(sam.button('Use what I wrote today'));
  await tapInSight(sam.button('Check in · 25 points'));
  await expect(sheet(sam)).toBeHidden();
  expect(await taps()).toBeLessThanOrEqual(12);
  await expect(sam.text('Your check-in is waiting to send.')).toBeInViewport();
  await expect(sam.button('Dawn Runners, 0 of 2 in today, Yours is waiting to send')).toBeVisible();

  await sam.launch();
  await sam.goOnline();
  await expect.poll(stored).toMatchObject(Array(3).fill([{ note: 'Call Dad.', photo: { width: 640 } }]));
  expect(new Set((await stored()).map(([{ photoKey }]) => photoKey)).size).toBe(1);
});

test('he ticks a habit of his own, and asks one group for prayer while another gets only his points', async ({
  runners,
  openPhone,
}) => {
  const stored = await threeGroups(runners);
  await ok(runners.sam.post('/habits', { name: 'Cold shower', weekdays: [0, 1, 2, 3, 4, 5, 6] }));
  const sam = await openPhone(runners.sam);
  await sam.serveCoffee();
  await openSheet(sam, 'Run', 'Cold shower');
  await addPhoto(sam);
  await sam.field('Note (optional)').fill('A hard week at home.');
  await inspect(sam, 'check-in-groups', 'Goes to Dawn Runners');

  await sam.page.setViewportSize({ width: 360, height: 340 });
  for (const aboveKeyboard of [sam.field('Note (optional)'), sam.button('Check in · 10 points')])
    await expect(aboveKeyboard).toBeInViewport({ ratio: 1 });
  await sam.page.setViewportSize({ width: 390, height: 844 });

  await sam.page.getByRole('switch', { name: 'Ask for prayer' }).tap();
  await sam.button('Check in · 10 points').tap();
  await expect(sam.text('Choose the groups to ask for prayer.')).toBeVisible();
  await habit(sam, 'Tuesday Men').tap();
  await inspect(sam, 'check-in-prayer', /^Only Tuesday Men will see your request/);
  await submit(sam);
  await expect
    .poll(stored)
    .toMatchObject([
      [{ points: 10, note: null, photo: null, askPrayer: false }],
      [{ points: 0, note: 'A hard week at home.', photo: { width: 1200 }, askPrayer: true }],
      [],
    ]);
  await sam.openTab('Habits');
  await expect(habit(sam, 'Cold shower')).toBeChecked();
});

test('no row of the sheet moves when a toast ends, and an entry that is too long is copied whole', async ({
  runners,
  openPhone,
}) => {
  await ok(runners.sam.post('/notes', { text: 'Call Dad.' }));
  const sam = await openPhone(runners.sam);
  const long = 'Be still. '.repeat(25).trim();
  await sam.serveCoffee();
  await sam.button('Write in notebook').tap();
  await sam.page.getByRole('textbox').first().fill(long);
  await sam.button('Save').tap();
  await openSheet(sam);
  const toast = sheet(sam).getByRole('status').filter({ hasText: /saved/i });
  const places = () => Promise.all([habit(sam, 'Run'), sheet(sam).getByRole('textbox')].map((it) => it.boundingBox()));
  await expect(toast).toBeVisible();
  const before = await places();
  await expect(toast).toBeHidden();
  expect(await places()).toEqual(before);

  await sam.button('Use what I wrote today').tap();
  await sam.page.getByRole('dialog').last().getByText(long).tap();
  await expect(sam.field('Note (optional)')).toHaveValue(long);
  await expect(sam.text('The note is 49 characters too long (200 at most).')).toBeVisible();
});

test('a locked notebook offers the sheet nothing', async ({ runners, openPhone }) => {
  await ok(runners.sam.post('/notes', { text: 'Call Dad.' }));
  const sam = await openPhone(runners.sam);
  await sam.openTab('Notebook');
  await setPin(sam, '2580');
  await sam.launch();
  await sam.serveCoffee();
  await openSheet(sam);
  await expect(sam.button('Use what I wrote today')).toBeHidden();
});

test('Done on the passage ticks its habit, and Back from the passage loses nothing', async ({ runners, openPhone }) => {
  const { dan, group } = runners;
  await ok(dan.patch(`/groups/${group.id}/habits/${group.habits[0].id}`, { perWeek: 3 }));
  await ok(dan.patch(`/groups/${group.id}/habits/${group.habits[1].id}`, { reading: 'Psalms 1-30' }));
  const sam = await openPhone(runners.sam);
  await sam.serveCoffee();
  await sam.button(/^Today’s passage/).tap();
  await sam.button('Done · check in').tap();
  await expect(habit(sam, 'Read')).toBeChecked();
  await habit(sam, '0 of 3 this week').tap();
  await sam.field('Note (optional)').fill('Like a tree');

  await sam.button(/^Open Psalm/).tap();
  await expect(sam.button('Done · check in')).toBeVisible();
  await sam.page.goBack();
  await expect(habit(sam, '1 of 3 this week')).toBeChecked();
  await sam.button('Close').tap();
  await inspect(sam, 'today-draft', /^For .?Dawn Runners/);
  await sam.button('Open').tap();
  await submit(sam);
  await expect.poll(() => runners.stored()).toMatchObject([{ points: 15, note: 'Like a tree' }]);
  await expect(sam.text('Draft, not yet sent')).toBeHidden();
});

test('with no group, Today offers his own habits until they are done', async ({ server, openPhone }) => {
  const man = await server.signUp();
  await ok(man.post('/habits', { name: 'Cold shower', weekdays: [0, 1, 2, 3, 4, 5, 6] }));
  const phone = await openPhone(man);
  await phone.serveCoffee();
  await phone.button('Your habits').tap();
  await habit(phone, 'Cold shower').tap();
  await phone.openTab('Today');
  await expect(phone.button('Write in notebook')).toBeVisible();
  await expect(phone.button('Your habits')).toBeHidden();
});

test('Today says that an upload hangs, with the ways out', async ({ runners, openPhone }) => {
  const sam = await openPhone(runners.sam);
  await sam.context.route('**/media', () => {});
  await sam.serveCoffee();
  await openSheet(sam, 'Run');
  await addPhoto(sam);
  await submit(sam);
  await expect(sam.text('Your check-in is waiting to send.')).toBeInViewport();
  await inspect(sam, 'today-upload-hangs', 'The photo is taking a while');
  await expect(sam.button('Dawn Runners, 0 of 2 in today, Yours is waiting to send')).toBeVisible();
  await expect(sam.button('Discard')).toBeVisible();
  await sam.button('Post without photo').tap();
  await expect(sam.button('Dawn Runners, 1 of 2 in today')).toBeVisible();
});

test('a group that rests asks for nothing on Today, and still takes a note', async ({ runners, openPhone }) => {
  const { dan, group } = runners;
  for (const { id } of group.habits) await ok(dan.patch(`/groups/${group.id}/habits/${id}`, { weekdays: [6] }));
  const sam = await openPhone(runners.sam);
  await sam.serveCoffee();
  await expect(sam.button('Dawn Runners, Rest day')).toBeVisible();
  await expect(sam.button('Check in')).toBeHidden();

  await sam.launch(`/app/today/check-in?groupId=${group.id}`);
  await inspect(sam, 'check-in-rest-day', 'A rest day. You can still check in with a note.');
  await sam.field('Note (optional)').fill('Slept in.');
  await sheet(sam).getByRole('button', { name: 'Check in' }).tap();
  await expect.poll(() => runners.stored()).toMatchObject([{ points: 0, note: 'Slept in.' }]);
});

test('until noon he can check in for yesterday', async ({ runners, atFeed, travelTo }) => {
  await travelTo('2027-01-07T06:30:00Z');
  const sam = await atFeed(runners.sam);
  const yesterday = sam.page.getByRole('radio', { name: 'Yesterday' });
  await openSheet(sam, 'Run');
  await yesterday.tap();
  await expect(habit(sam, 'Run')).not.toBeChecked();
  await habit(sam, 'Read').tap();
  await inspect(sam, 'check-in-yesterday', 'Yesterday · Dawn Runners');
  await submit(sam);
  await expect.poll(() => runners.stored()).toMatchObject([{ date: '2027-01-06', points: 5 }]);

  await travelTo('2027-01-07T12:00:01Z');
  await openSheet(sam);
  await expect(habit(sam, 'Run')).toBeChecked();
  await expect(habit(sam, 'Read')).not.toBeChecked();
  await expect(yesterday).toBeHidden();
});

test('a sheet that is open at midnight on the last night posts to the day that he began it on', async ({
  runners,
  atFeed,
  travelTo,
}) => {
  await travelTo('2027-01-30T23:50:00Z');
  const sam = await atFeed(runners.sam);
  await openSheet(sam, 'Run');
  await addPhoto(sam);
  await travelTo('2027-01-31T00:01:00Z');
  await expect(sam.text('Yesterday · Dawn Runners')).toBeVisible();
  await sam.button('Check in · 10 points').tap();
  await expect.poll(() => runners.stored()).toMatchObject([{ date: '2027-01-30', points: 10, photo: { width: 1200 } }]);
});
