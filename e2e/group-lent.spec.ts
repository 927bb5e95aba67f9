import { addDays, type Day } from '@mens-social/core/days';
import { chapterCount, lastVerse } from '@mens-social/core/scripture/books';
import { createGroup } from '../server/test/support/groups';
import { expect, ok, test, type Phone } from './support/fixtures';
import { habit, submit } from './support/group-feed';
import { inspect } from './support/inspect';

const [ASH_WEDNESDAY, HOLY_SATURDAY] = ['2027-02-10', '2027-03-27'];
const [OFFLINE_FROM, OFFLINE_TO] = ['2027-02-22', '2027-02-28'];
const [SUNDAY, MONDAY, WEDNESDAY, SATURDAY] = [0, 1, 3, 6];
const HABITS = [
  { name: 'Read', points: 10, weekdays: [1, 2, 3, 4, 5, 6], reading: 'Mark' },
  { name: 'Train', points: 5, perWeek: 3 },
  { name: 'Meet', points: 20, weekdays: [SATURDAY] },
];
const VERSES_OF_MARK = Array.from({ length: chapterCount('Mark') }, (_, chapter) =>
  Array.from({ length: lastVerse('Mark', chapter + 1) }, (_, verse) => verse + 1),
).flat();

const weekdayOf = (day: Day) => new Date(day).getUTCDay();

/** Pours, reads the group's passage from Today, and is left in the sheet. Answers the numbers of the verses shown. */
async function readPassage(phone: Phone) {
  await phone.serveCoffee();
  await phone.button(/^Today’s passage/).tap();
  await expect(phone.button('See the whole plan')).toBeVisible();
  const verses = await phone.page.getByTestId('page').getByRole('checkbox').allTextContents();
  await phone.button(/^Done/).tap();
  await expect(habit(phone, 'Read')).toBeChecked();
  return verses.map((text) => parseInt(text));
}

test.use({ now: '2027-02-08T20:00:00Z' });

test('twelve men read Mark in Lent, one a day ahead in Tokyo and one offline for a week', async ({
  server,
  openPhone,
  travelTo,
}) => {
  test.setTimeout(600_000);
  const leader = await server.signUp({ displayName: 'Dan Keller' });
  const abroad = await server.signUp({ displayName: 'Kenji Sato', timezone: 'Asia/Tokyo' });
  const traveller = await server.signUp({ displayName: 'Sam Carter' });
  const others = await Promise.all(Array.from({ length: 9 }, () => server.signUp()));
  const group = await createGroup(leader, [abroad, traveller, ...others], {
    name: 'Lent with Mark',
    startDate: ASH_WEDNESDAY,
    endDate: HOLY_SATURDAY,
    habits: HABITS,
  });
  const [read, train, meet] = group.habits.map(({ id }) => id);
  const [dan, kenji, sam] = await Promise.all([leader, abroad, traveller].map((man) => openPhone(man)));
  const versesRead = { dan: [], kenji: [] };

  // Each step is at 20:00 in London, when it is already 05:00 of the next day in Tokyo.
  for (let day = addDays(ASH_WEDNESDAY, -1); day <= HOLY_SATURDAY; day = addDays(day, 1)) {
    if (day === OFFLINE_FROM) await sam.goOffline();
    await travelTo(`${day}T20:00:00Z`);
    const [weekday, inTokyo] = [weekdayOf(day), addDays(day, 1)];

    if (inTokyo <= '2027-02-16' && weekdayOf(inTokyo) !== SUNDAY) {
      versesRead.kenji.push(...(await readPassage(kenji)));
      await submit(kenji);
      if (inTokyo === '2027-02-16') await kenji.page.close();
    } else if (inTokyo <= HOLY_SATURDAY && weekdayOf(inTokyo) !== SUNDAY)
      await ok(group.checkIn(abroad, { habitIds: [read] }));

    if (day === OFFLINE_TO) {
      await sam.goOnline();
      await expect(sam.text('Your check-in is waiting to send.')).toBeHidden();
      await expect.poll(() => group.scores()).toContainEqual([traveller.id, 16 * 10 + 3 * 5, 16]);
      await sam.page.close();
    }
    if (day === '2027-02-14') {
      await dan.serveCoffee();
      await inspect(dan, 'lent-rest-day', dan.button(/^Lent with Mark, Rest day/));
      await expect(dan.button('Check in')).toBeHidden();
    }
    if (day < ASH_WEDNESDAY || weekday === SUNDAY) continue;

    versesRead.dan.push(...(await readPassage(dan)));
    await expect(habit(dan, 'Meet')).toHaveCount(weekday === SATURDAY ? 1 : 0);
    if (weekday === SATURDAY) await habit(dan, 'Meet').tap();
    await submit(dan);

    if (day >= OFFLINE_FROM && day <= OFFLINE_TO) {
      await readPassage(sam);
      if (weekday <= WEDNESDAY) await habit(sam, `Train, 5 points, ${weekday - MONDAY} of 3 this week`).tap();
      else await expect(habit(sam, 'Train')).toBeHidden();
      await submit(sam);
    } else await ok(group.checkIn(traveller, { habitIds: [read] }));

    // The first ticks everything daily, as an older app lets him. The second misses each Monday.
    await ok(group.checkIn(others[0], { habitIds: [read, train, meet] }));
    for (const man of others.slice(weekday === MONDAY ? 2 : 1)) await ok(group.checkIn(man, { habitIds: [read] }));
  }

  expect(versesRead.dan).toEqual(VERSES_OF_MARK);
  expect(versesRead.kenji.length).toBeGreaterThan(90);
  expect(versesRead.kenji).toEqual(VERSES_OF_MARK.slice(0, versesRead.kenji.length));

  await travelTo('2027-03-31T07:00:00Z');
  await server.runJobs();
  expect(await group.scores()).toEqual(
    expect.arrayContaining([
      [others[0].id, 40 * 10 + 7 * 3 * 5 + 7 * 20, 40],
      [leader.id, 40 * 10 + 7 * 20, 40],
      [traveller.id, 40 * 10 + 3 * 5, 40],
      [abroad.id, 40 * 10, 40],
      [others[1].id, 34 * 10, 34],
    ]),
  );
  await dan.launch(`/app/groups/${group.id}`);
  await expect(dan.page.getByRole('list', { name: 'Honoured' }).getByRole('listitem')).toHaveCount(11);
  await expect(dan.page.getByRole('group', { name: 'Longest run: 40' })).toBeVisible();
  await inspect(dan, 'lent-recap', 'Your 40 days');
});
