import type { Phone } from './support/fixtures';
import { addPhoto, card, expect, habit, ok, openSheet, submit, test, type Runners } from './support/group-feed';
import { inspect } from './support/inspect';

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

const tickThree = (phone: Phone) => openSheet(phone, 'Run', 'Pray with my wife', 'Lift');

test('three groups take five taps from Today, which shows who is in and who asked for prayer', async ({
  runners,
  openPhone,
}) => {
  const stored = await threeGroups(runners);
  await runners.checkIn(runners.dan);
  await runners.checkIn(await runners.join('Mike Okafor'), [], { note: 'At the hospital with Dad.', askPrayer: true });
  const sam = await openPhone(runners.sam);
  await sam.serveCoffee();
  await sam.button('Check in').scrollIntoViewIfNeeded();
  await inspect(sam, 'today-groups', sam.button('Dawn Runners, 2 of 3 in today'));

  const taps = await countTaps(sam);
  await tickThree(sam);
  await expect(sam.text('Goes to Iron Club, Tuesday Men and Dawn Runners')).toBeVisible();
  await submit(sam);
  expect(await taps()).toBe(5);
  await expect.poll(stored).toMatchObject(Array(3).fill([{ points: 10 }]));
  await expect(sam.button('Dawn Runners, 3 of 3 in today')).toBeVisible();
  await expect(sam.button('Check in')).toBeHidden();

  await sam.button('Mike asked for prayer').tap();
  await expect(card(sam, 'Mike Okafor’s')).toContainText('At the hospital with Dad.');
});

test('the whole morning, offline and with a note and the camera, takes at most twelve taps and one upload', async ({
  runners,
  openPhone,
}) => {
  const stored = await threeGroups(runners);
  const sam = await openPhone(runners.sam, { permissions: ['camera'] });
  await sam.page.waitForLoadState('networkidle');
  await expect(sam.page.getByTestId('coffee-card')).toBeVisible();
  await sam.goOffline();

  const taps = await countTaps(sam);
  await sam.serveCoffee();
  await sam.button('Write in notebook').tap();
  await sam.page.getByRole('textbox').first().fill('Call Dad.');
  await sam.button('Save').tap();
  await tickThree(sam);
  await sam.button('Camera').tap();
  await sam.page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await sam.button('Take photo').tap();
  await sam.field('Note (optional)').tap();
  await sam.page.keyboard.type('Up before the alarm.');
  await submit(sam);
  expect(await taps()).toBeLessThanOrEqual(12);
  await expect(sam.button(/^Dawn Runners, 1 of 2 in today/)).toBeVisible();

  await sam.launch();
  await sam.goOnline();
  await expect.poll(stored).toMatchObject(Array(3).fill([{ note: 'Up before the alarm.', photo: { width: 640 } }]));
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

test('until noon he can check in for yesterday', async ({ runners, atFeed, travelTo }) => {
  await travelTo('2027-01-07T06:30:00Z');
  const sam = await atFeed(runners.sam);
  const yesterday = sam.page.getByRole('radio', { name: 'Yesterday' });
  await openSheet(sam, 'Run');
  await yesterday.tap();
  await inspect(sam, 'check-in-yesterday', 'Yesterday · Dawn Runners');
  await submit(sam);
  await expect.poll(() => runners.stored()).toMatchObject([{ date: '2027-01-06', points: 10 }]);

  await travelTo('2027-01-07T12:00:01Z');
  await openSheet(sam);
  await expect(habit(sam, 'Run')).not.toBeChecked();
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
