import { card, expect, ok, openFeed, openSheet, submit, test } from './support/group-feed';
import type { Phone } from './support/fixtures';
import { ENTRY_FIELD } from './support/notebook';

/** 13:00 UTC is breakfast in Chicago, afternoon in Berlin, and already tomorrow in Auckland. */
const onDay = (day: number) => `2026-06-${String(day).padStart(2, '0')}T13:00:00Z`;
const flame = (phone: Phone) => phone.page.getByTestId('streak-flame');

test.use({ now: onDay(1) });

async function read(phone: Phone, streak: number) {
  await phone.page.getByTestId('coffee-card').press('Enter');
  await expect(flame(phone)).toHaveText(String(streak));
}

async function checkIn(phone: Phone, ...habits: string[]) {
  await openFeed(phone);
  await expect(phone.button('Check in')).toBeVisible();
  await openSheet(phone, ...habits);
  await submit(phone);
  await phone.button('Back').tap();
  await phone.openTab('Today');
}

test('three friends in three timezones live two weeks', async ({ server, openPhone, travelTo }) => {
  test.slow();
  const men = [
    await server.signUp({ displayName: 'Dan Keller', timezone: 'Europe/Berlin' }),
    await server.signUp({ displayName: 'Sam Carter', timezone: 'America/Chicago' }),
    await server.signUp({ displayName: 'Joel Tan', timezone: 'Pacific/Auckland' }),
  ];
  const habits = [
    { name: 'Run', points: 10 },
    { name: 'Read', points: 5 },
  ];
  const challenge = { name: 'Dawn Runners', startDate: '2026-06-01', endDate: '2026-06-06', policy: 'open', habits };
  const group = await ok(men[0].post('/groups', challenge));
  for (const man of men.slice(1)) await ok(man.post('/groups/join', { code: group.inviteCode }));
  const feed = async () => (await ok(men[0].get(`/groups/${group.id}/checkins`))).items;
  const [dan, sam, joel] = await Promise.all(men.map((man) => openPhone(man, { reducedMotion: 'reduce' })));
  await expect(sam.text('Monday · 1 June')).toBeVisible();
  await expect(joel.text('Tuesday · 2 June')).toBeVisible();

  const live = (first: number, last: number) =>
    test.step(`days ${first} to ${last}`, async () => {
      for (let day = first; day <= last; day += 1) {
        if (day > 1) await travelTo(onDay(day));
        const routine = async (phone: Phone, streak: number, lastDay: number, ...done: string[]) => {
          await read(phone, streak);
          if (day <= lastDay) await checkIn(phone, ...done);
        };
        await Promise.all([
          // Dan misses the fourth day. Joel, a day ahead, reaches the end date a day sooner.
          day !== 4 && routine(dan, day < 4 ? day : day - 4, 6, 'Run', 'Read'),
          routine(sam, day, 6, 'Run'),
          day <= 12 && routine(joel, day, 5, 'Run'),
        ]);
      }
    });

  await live(1, 1);
  await openFeed(joel);
  await card(joel, 'Dan Keller’s').getByRole('button', { name: '0 comments' }).tap();
  await joel.page.getByRole('textbox').fill('Strong start, brother');
  await joel.button('Send').tap();
  await expect(joel.page.getByRole('article', { name: 'Your comment' })).toBeVisible();
  await joel.launch();

  await test.step('Sam has no signal for two days, and loses nothing', async () => {
    await expect.poll(async () => (await feed()).length).toBe(3);
    await sam.goOffline();
    await live(2, 3);
    await sam.button('Write in notebook').tap();
    await sam.field(ENTRY_FIELD).fill('Be still, even out here.');
    await sam.button('Save').tap();
    await expect(sam.field(ENTRY_FIELD)).toHaveCount(0);
    await sam.launch();
    await expect(flame(sam)).toHaveText('3');
    await sam.goOnline();
    const samsDays = async () => (await feed()).filter(({ userId }) => userId === men[1].id).map(({ date }) => date);
    await expect.poll(samsDays).toEqual(['2026-06-03', '2026-06-02', '2026-06-01']);
    await expect
      .poll(async () => (await ok(men[1].get('/notes'))).items)
      .toMatchObject([{ text: 'Be still, even out here.', verseDate: '2026-06-03' }]);
  });

  await live(4, 6);
  for (const phone of [joel, sam]) await phone.openTab('Groups');
  await expect(joel.text('Finished challenges')).toBeVisible();
  await expect(sam.text('Active')).toBeVisible();
  for (const phone of [joel, sam]) await phone.openTab('Today');

  await live(7, 12);
  await openFeed(dan);
  await expect(dan.text(/^(You|Dan Keller) won/).last()).toBeVisible();
  await expect(dan.button('Check in')).toBeHidden();
  for (const place of ['1st, Dan Keller, 75 points', '2nd, Sam Carter, 60 points', '3rd, Joel Tan, 50 points'])
    await expect(dan.page.getByRole('img', { name: place })).toBeVisible();

  await test.step('Joel deletes his account, and only his comment stays', async () => {
    await joel.openTab('Profile');
    await joel.button('Delete account').tap();
    await joel.field('Password').fill(men[2].password);
    await joel.button('Delete my account').tap();
    await expect(joel.button('Sign in')).toBeVisible();
    await expect(dan.page.getByRole('img', { name: '3rd, Deleted user, 50 points' })).toBeVisible();
    expect(await feed()).toHaveLength(11);
    await dan.page.getByRole('article').first().hover();
    await expect(async () => {
      await dan.page.mouse.wheel(0, 600);
      await dan.button('1 comment').tap({ timeout: 500 });
    }).toPass();
    await expect(dan.page.getByRole('article', { name: /^Deleted user/ })).toContainText('Strong start, brother');
    await dan.launch();
  });

  await live(13, 14);
  await expect(sam.page.getByTestId('celebration')).toContainText('14 days in a row');
  const streak = (man) => async () => (await ok(man.get('/verse/today'))).streak;
  await expect.poll(streak(men[0])).toEqual({ current: 10, best: 10, lastReadDate: '2026-06-14' });
  await expect.poll(streak(men[1])).toEqual({ current: 14, best: 14, lastReadDate: '2026-06-14' });
});
