import { addDays, DAY_MS } from '@mens-social/core/days';
import { readDays } from '../server/test/support/reads';
import { expect, ok, test, type Member, type Phone } from './support/fixtures';
import { inspect } from './support/inspect';

test.use({ now: '2026-06-01T07:00:00Z' });

const card = (phone: Phone) => phone.page.getByTestId('coffee-card');
const flame = (phone: Phone) => phone.page.getByTestId('streak-flame');
const celebration = (phone: Phone) => phone.page.getByTestId('celebration');
const figure = (phone: Phone, name: string) => phone.page.getByRole('group', { name, exact: true });
const onServer = (man: Member) => ok(man.get('/verse/today'));

function readInJune(man: Member, first: number, last: number) {
  const dates = Array.from({ length: last - first + 1 }, (_, at) => addDays('2026-05-31', first + at));
  return readDays(man, dates);
}

test('acceptance 1: holding the coffee card for a second shows the verse, and a streak of 1', async ({
  server,
  openPhone,
}) => {
  const man = await server.signUp();
  const { verse } = await onServer(man);
  const phone = await openPhone(man, { reducedMotion: 'no-preference' });
  await expect(phone.button('serve the coffee')).toContainText(verse.reference);
  await expect(phone.page.getByText(verse.text)).toHaveCount(0);

  await phone.holdExactly(card(phone), 1100);
  await expect(phone.text(verse.text)).toBeVisible();
  await expect(phone.text(verse.reflection)).toBeVisible();
  await expect(flame(phone)).toHaveText('1');
  await expect.poll(() => onServer(man)).toMatchObject({ read: true, streak: { current: 1 } });
});

test('acceptance 2: a streak of 4 becomes 5, and reading again keeps it at 5', async ({
  server,
  openPhone,
  travelTo,
}) => {
  const man = await server.signUp();
  await travelTo('2026-06-05T07:00:00Z');
  await readInJune(man, 1, 4);
  const phone = await openPhone(man);
  await expect(flame(phone)).toHaveText('4');
  await phone.serveCoffee();
  await expect(flame(phone)).toHaveText('5');
  await expect(phone.text('Two more to a full week.')).toBeVisible();

  expect((await ok(man.post('/verse/read'))).streak.current).toBe(5);
  await phone.launch();
  await expect(phone.text((await onServer(man)).verse.text)).toBeVisible();
  await expect(card(phone)).toHaveCount(0);
  await expect(flame(phone)).toHaveText('5');
});

test('acceptance 3: after a gap the streak is 1, and the best is still 6', async ({ server, openPhone, travelTo }) => {
  const man = await server.signUp();
  await travelTo('2026-06-09T07:00:00Z');
  await readInJune(man, 1, 6);
  const phone = await openPhone(man);
  await expect(phone.text('Today is a new start. Your best is 6 days.')).toBeVisible();
  await expect(flame(phone)).toHaveText('0');
  await phone.serveCoffee();
  await expect(flame(phone)).toHaveText('1');

  await flame(phone).tap();
  for (const name of ['Current streak: 1', 'Best streak: 6', 'Days read: 7']) {
    await expect(figure(phone, name)).toBeVisible();
  }
  await expect(phone.page.getByRole('img', { name: '3 days: reached on 3 June 2026' })).toBeVisible();
});

test('letting go early, or a tap, records nothing; a keyboard serves with no hold', async ({ server, openPhone }) => {
  const man = await server.signUp();
  const phone = await openPhone(man, { reducedMotion: 'no-preference' });
  await card(phone).tap();
  await expect(phone.text('Hold until the cup is full')).toBeVisible();

  await phone.context.clock.pauseAt(server.clock.now() + 5000);
  const lift = await phone.press(card(phone));
  await phone.context.clock.runFor(800);
  await expect(phone.text('Keep holding')).toBeVisible();
  await lift();
  await phone.context.clock.runFor(2000);
  await phone.context.clock.resume();
  await expect(phone.text('Hold until the cup is full')).toBeVisible();
  await expect(flame(phone)).toHaveText('0');
  expect((await onServer(man)).read).toBe(false);

  await card(phone).press('Enter');
  await expect(phone.text((await onServer(man)).verse.text)).toBeVisible();
});

test('a screen left open across midnight locks again and keeps the streak', async ({ server, openPhone, travelTo }) => {
  const man = await server.signUp();
  await travelTo('2026-06-10T23:50:00Z');
  await readInJune(man, 6, 9);
  const phone = await openPhone(man);
  await phone.serveCoffee();
  await expect.poll(async () => (await onServer(man)).read).toBe(true);

  await travelTo('2026-06-11T00:01:00Z');
  await expect(card(phone)).toContainText((await onServer(man)).verse.reference);
  await expect(phone.text('Thursday · 11 June')).toBeVisible();
  await expect(flame(phone)).toHaveText('5');
  await expect(phone.text('Wednesday’s verse')).toBeInViewport();
  await card(phone).scrollIntoViewIfNeeded();
  await phone.serveCoffee();
  await expect.poll(async () => (await onServer(man)).streak).toMatchObject({ current: 6, lastReadDate: '2026-06-11' });
});

test.describe('in the week when the clocks change', () => {
  test.use({ now: '2026-03-28T22:30:00Z' });

  test('three days in Berlin make 3, which is celebrated once', async ({ server, openPhone, travelTo }) => {
    const man = await server.signUp({ timezone: 'Europe/Berlin' });
    const phone = await openPhone(man, { reducedMotion: 'reduce' });
    await phone.serveCoffee();
    await travelTo('2026-03-29T21:30:00Z');
    await phone.serveCoffee();
    await expect(celebration(phone)).toHaveCount(0);
    await travelTo('2026-03-29T22:30:00Z');
    await phone.serveCoffee();
    await expect(celebration(phone)).toContainText('3 days in a row');
    await expect
      .poll(async () => (await onServer(man)).streak)
      .toEqual({ current: 3, best: 3, lastReadDate: '2026-03-30' });

    await phone.launch();
    await expect(flame(phone)).toHaveText('3');
    await expect(celebration(phone)).toHaveCount(0);
  });
});

test('days read with no signal count at once, and reach the server later', async ({ server, openPhone, travelTo }) => {
  const man = await server.signUp();
  await travelTo('2026-06-09T07:00:00Z');
  await readInJune(man, 6, 9);
  const phone = await openPhone(man);
  await expect(flame(phone)).toHaveText('4');
  await phone.goOffline();
  for (const day of [10, 11, 12]) {
    await travelTo(`2026-06-${day}T07:00:00Z`);
    await phone.serveCoffee();
  }
  await expect(celebration(phone)).toContainText('7 days in a row');

  await travelTo('2026-06-13T07:00:00Z');
  await phone.launch();
  await expect(card(phone)).toBeVisible();
  await expect(flame(phone)).toHaveText('7');
  await phone.goOnline();
  await expect.poll(() => onServer(man)).toMatchObject({ read: false, streak: { current: 7, best: 7 } });
});

test('Write in notebook stays above the tab bar, and never covers the week', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.signUp(), { viewport: { width: 320, height: 640 } });
  await phone.serveCoffee();
  const [write, week] = [phone.button('Write in notebook'), phone.page.getByTestId('week-strip')];
  await expect(write).toBeInViewport({ ratio: 1 });
  await expect(week).not.toBeInViewport();

  await week.evaluate((card) => card.scrollIntoView({ block: 'center' }));
  await expect(week).toBeInViewport({ ratio: 1 });
  await expect(write).toBeInViewport({ ratio: 1 });
  const [above, below] = await Promise.all([week.boundingBox(), write.boundingBox()]);
  expect(above.y + above.height).toBeLessThanOrEqual(below.y);
});

test('past the verses that it holds, an offline phone asks to connect', async ({ server, openPhone, travelTo }) => {
  const phone = await openPhone(await server.signUp());
  await expect(card(phone)).toBeVisible();
  await phone.goOffline();
  await travelTo('2026-06-16T07:00:00Z');
  await expect(phone.text('Connect to unlock')).toBeVisible();
  await phone.goOnline();
  await expect(card(phone)).toBeVisible();
});

test.describe('with no verse for today', () => {
  test.use({ serverEnv: { STARTER_VERSES: 'off' } });

  test('the card says that it is coming', async ({ server, openPhone }) => {
    const phone = await openPhone(await server.signUp());
    await expect(phone.text("Today's word is coming soon")).toBeVisible();
    await expect(card(phone)).toHaveCount(0);
  });
});

test('a past day reopens with its verse and his note, and leads to the chapter', async ({
  server,
  openPhone,
  travelTo,
}) => {
  const man = await server.signUp();
  const { verse } = await onServer(man);
  await ok(man.post('/verse/read'));
  await ok(man.post('/notes', { text: 'Call Dad on Sunday.', verseDate: verse.date }));
  await travelTo('2026-06-09T07:00:00Z');
  const phone = await openPhone(man, { permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(card(phone)).toBeVisible();
  await flame(phone).tap();
  await phone.button(/, read$/).tap();
  await expect(phone.text(verse.reflection)).toBeVisible();
  await expect(phone.text('Call Dad on Sunday.')).toBeVisible();

  await phone.button('Share this verse').tap();
  await phone.button('Share as text').tap();
  await expect(phone.text('Verse copied')).toBeVisible();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${verse.text}\n\n${verse.reference} (WEB)`,
  );

  await phone.button('Back').tap();
  await phone.button('Read the whole chapter').tap();
  const marked = phone.page.getByTestId('highlighted-verse').first();
  await expect(marked).toBeInViewport();
  await expect(marked).toContainText(verse.text.slice(0, 20));
});

test('midnight leaves the verse where it is until he leaves it', async ({ server, openPhone, travelTo }) => {
  const man = await server.signUp();
  await travelTo('2026-06-01T23:58:00Z');
  const { verse } = await onServer(man);
  const phone = await openPhone(man, { reducedMotion: 'reduce' });
  await phone.serveCoffee();
  const before = await phone.text(verse.text).boundingBox();
  await travelTo('2026-06-02T00:01:00Z');
  await expect(phone.text('A new cup waits below.')).toBeVisible();
  expect(await phone.text(verse.text).boundingBox()).toEqual(before);
  await inspect(phone, 'today-midnight', 'Monday’s verse');

  await phone.openTab('Habits');
  await phone.openTab('Today');
  await expect(card(phone)).toBeInViewport();
  await expect(phone.text(verse.text)).toHaveCount(0);
});

test('a pour that the server refuses gives the reason and a new cup', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.signUp());
  await expect(card(phone)).toBeVisible();
  await phone.context.clock.fastForward(3 * DAY_MS);
  await expect(phone.text('Thursday · 4 June')).toBeVisible();
  await card(phone).press('Enter');
  await expect(phone.text(/That day has not begun yet/)).toBeInViewport();
  await expect(card(phone)).toContainText('Press and hold');
});

test('a missed day opens offline from the week and the calendar, and mends nothing', async ({
  server,
  openPhone,
  travelTo,
}) => {
  const man = await server.signUp();
  await travelTo('2026-06-30T07:00:00Z');
  for (const [first, last] of [
    [1, 9],
    [12, 28],
    [30, 30],
  ])
    await readInJune(man, first, last);
  const phone = await openPhone(man);
  await inspect(phone, 'today-slipped', 'Two more to day three.');
  await phone.goOffline();
  await phone.button('Monday’s verse (missed)').tap();
  await expect(phone.text((await ok(man.get('/verse/days/2026-06-29'))).reflection)).toBeVisible();
  await phone.button('Back').tap();

  await flame(phone).tap();
  await expect(phone.text('27 of the last 30 mornings')).toBeVisible();
  await inspect(phone, 'history-year', '27 mornings');
  await phone.button('June 2026: 27 mornings').tap();
  await phone.button('Wednesday 10 June').tap();
  await expect(phone.text((await ok(man.get('/verse/days/2026-06-10'))).text)).toBeVisible();
  await phone.button('Back').tap();
  await expect(figure(phone, 'Current streak: 1')).toBeVisible();
});
