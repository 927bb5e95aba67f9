import type { Phone } from './support/fixtures';
import { card, expect, expectPhoto, ok, openFeed, Runners, test } from './support/group-feed';

const DANS = 'Dan Keller’s';
const comment = (phone: Phone, owner: string) => phone.page.getByRole('article', { name: `${owner} comment` });

async function confirmFromMenu(phone: Phone, item: string, action: string) {
  await phone.button(item).tap();
  await phone.button(action).tap();
}

test('acceptance 8: a double tap on the photo sharpens, and another takes it back', async ({ runners, atFeed }) => {
  await runners.checkIn(runners.dan, ['Run'], { photoKey: await runners.upload(runners.dan) });
  const [sam, dan] = await Promise.all([atFeed(runners.sam), atFeed(runners.dan)]);
  const photo = card(sam, DANS).getByRole('img', { name: 'Photo by Dan Keller' }).last();
  await expectPhoto(card(sam, DANS));

  await sam.doubleTap(photo);
  await expect(sam.button('Sharpen, 1 so far')).toHaveAttribute('aria-pressed', 'true');
  await expect(card(dan).getByRole('img', { name: '1 sharpen' })).toBeVisible();
  await expect(dan.button(/^Sharpen/)).toHaveCount(0);

  await sam.doubleTap(photo);
  await expect(sam.button('Sharpen, 0 so far')).toHaveAttribute('aria-pressed', 'false');
  await expect(card(dan).getByRole('img', { name: '0 sharpens' })).toBeVisible();

  await photo.tap();
  await sam.button('View full screen').tap();
  const full = sam.page.getByRole('dialog', { name: 'Photo by Dan Keller' });
  await expect
    .poll(() =>
      full
        .locator('img')
        .last()
        .evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBe(1200);
  await sam.button('Close photo').tap();
  await expect(sam.field('Comment')).toBeVisible();
});

test('a toast shows above a full-screen photo, which gives way to the screen that the toast opens', async ({
  runners,
  atFeed,
}) => {
  const own = await runners.checkIn(runners.sam, ['Run'], { note: 'Five cold miles' });
  await runners.checkIn(runners.dan, ['Run'], { photoKey: await runners.upload(runners.dan) });
  const sam = await atFeed(runners.sam);
  await card(sam, DANS).getByRole('button', { name: '0 comments' }).tap();
  await sam.button('View full screen').tap();

  await ok(runners.dan.post(`/checkins/${own.id}/comments`, { text: 'Strong start' }));
  await sam.page.getByRole('dialog').getByRole('button', { name: 'Open' }).tap();
  await expect(sam.button('Close photo')).toHaveCount(0);
  await expect(sam.text('Five cold miles')).toBeVisible();
});

test('a sharpen shows before the server answers, the last tap wins, and a failed one is undone', async ({
  runners,
  atFeed,
}) => {
  await runners.checkIn(runners.dan);
  const sam = await atFeed(runners.sam);
  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  const wishes = [];
  await sam.context.route('**/sharpen', async (route) => {
    wishes.push(route.request().postDataJSON().sharpened);
    await held;
    await route.fallback();
  });
  for (const count of [0, 1, 0, 1]) await sam.button(`Sharpen, ${count} so far`).tap();
  answer();
  await expect.poll(() => wishes).toEqual([true, false]);
  await expect.poll(() => runners.stored()).toMatchObject([{ sharpenCount: 0 }]);

  await sam.goOffline();
  await sam.button('Sharpen, 0 so far').tap();
  await expect(sam.text(/out of reach/)).toBeVisible();
  await expect(sam.button('Sharpen, 0 so far')).toHaveAttribute('aria-pressed', 'false');
});

test('acceptance 9: a comment appears in the thread and on the card, live', async ({ runners, atFeed }) => {
  await runners.checkIn(runners.dan, ['Run'], { note: 'Five kilometres' });
  const [sam, dan] = await Promise.all([atFeed(runners.sam), atFeed(runners.dan)]);
  await sam.text('Five kilometres').tap();
  await sam.field('Comment').fill('a'.repeat(301));
  await expect(sam.text('The comment is 1 character too long (300 at most).')).toBeVisible();
  await sam.field('Comment').fill('Strong start, brother.');
  await sam.button('Send').tap();
  await expect(comment(sam, 'Your')).toContainText('Strong start, brother.');
  await expect(sam.field('Comment')).toHaveValue('');

  await dan.button('1 comment').tap();
  await expect(comment(dan, 'Sam Carter’s')).toContainText('Strong start, brother.');
  await sam.button('Sharpen, 0 so far').tap();
  await expect(dan.page.getByRole('list', { name: 'Sharpened by' })).toContainText('Sam Carter');
  await dan.field('Comment').fill('See you at six.');
  await dan.button('Send').tap();

  await comment(sam, DANS).getByRole('button', { name: 'Comment options' }).tap();
  await expect(sam.button(/^Report/)).toBeVisible();
  await expect(sam.button('Delete comment')).toHaveCount(0);
  await sam.button('Cancel').tap();
  await comment(dan, 'Sam Carter’s').getByRole('button', { name: 'Comment options' }).tap();
  await confirmFromMenu(dan, 'Delete comment', 'Delete');
  await expect(comment(sam, 'Your')).toBeHidden();
  await sam.button('Back').tap();
  await expect(sam.button('1 comment')).toBeVisible();
});

test('a comment whose answer is lost stays in the box, and sending it again adds no second', async ({
  runners,
  atFeed,
}) => {
  await runners.checkIn(runners.dan);
  const sam = await atFeed(runners.sam);
  await sam.button('0 comments').tap();
  await expect(sam.text(/^No comments yet/)).toBeVisible();
  await sam.context.route('**/comments', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await sam.field('Comment').fill('Well run');
  await sam.button('Send').tap();
  await expect(sam.text(/out of reach/)).toBeVisible();

  await sam.button('Back').tap();
  await sam.button('1 comment').tap();
  await expect(sam.field('Comment')).toHaveValue('Well run');
  await sam.button('Send').tap();
  await expect(sam.field('Comment')).toHaveValue('');
  await expect(comment(sam, 'Your')).toHaveCount(1);
  expect(await runners.stored()).toMatchObject([{ commentCount: 1 }]);
});

test('a note that changes while he is asked about deleting its check-in is not erased', async ({ runners, atFeed }) => {
  await runners.checkIn(runners.sam, ['Run'], { note: 'Five miles' });
  const sam = await atFeed(runners.sam);
  await sam.button('Check-in options').tap();
  await sam.button('Delete check-in').tap();
  await runners.checkIn(runners.sam, ['Run'], { note: 'From my other phone' });
  await expect(sam.text('From my other phone')).toBeVisible();
  await sam.button('Delete').tap();
  await expect(sam.text('This check-in has just changed, so nothing was removed.')).toBeVisible();
  expect(await runners.stored()).toMatchObject([{ note: 'From my other phone' }]);
});

test('a deleted check-in leaves every feed, ranking and open thread', async ({ runners, atFeed }) => {
  await runners.checkIn(runners.sam);
  const [sam, dan] = await Promise.all([atFeed(runners.sam), atFeed(runners.dan)]);
  await sam.button('0 comments').tap();
  await sam.field('Comment').fill('Half a thought');

  await card(dan, 'Sam Carter’s').getByText('Run · +10').tap();
  await dan.button('Check-in options').tap();
  await confirmFromMenu(dan, 'Delete check-in', 'Delete');
  await dan.button('Go back').tap();
  await expect(dan.text('No check-ins yet')).toBeVisible();
  await expect(sam.text('This check-in is gone')).toBeVisible();
  await expect(sam.text('Half a thought')).toBeVisible();
  await sam.button('Go back').tap();
  await expect(sam.button('2nd, You, 0 points')).toBeVisible();
  await expect(sam.button('Check in')).toBeVisible();
});

test('offline shows the cached feed under the banner, and reconnecting catches up', async ({ runners, atFeed }) => {
  const dans = await runners.checkIn(runners.dan, ['Run'], { note: 'Before the tunnel' });
  const sam = await atFeed(runners.sam);
  await expect(card(sam, DANS)).toBeVisible();
  await sam.goOffline();
  await expect(sam.text('Offline')).toBeVisible();
  await sam.context.clock.runFor(3000);
  await sam.launch();
  await openFeed(sam);
  await expect(sam.text('Offline')).toBeVisible();
  await expect(card(sam, DANS)).toContainText('Before the tunnel');

  await runners.checkIn(await runners.join('Mike Obi'), ['Run', 'Read']);
  await sam.goOnline();
  await expect(card(sam, 'Mike Obi’s')).toBeVisible();
  await expect(sam.button('1st, Mike Obi, 15 points, in today')).toBeVisible();
  await expect(sam.text('Offline')).toBeHidden();
  await ok(runners.dan.post(`/checkins/${dans.id}/comments`, { text: 'Out the other side' }));
  await expect(card(sam, DANS).getByRole('button', { name: '1 comment' })).toBeVisible();
});

test('the feed follows the challenge from "Starts on" to its winner', async ({ server, atFeed, travelTo }) => {
  const runners = await new Runners(server).create({ startDate: '2027-01-07', endDate: '2027-01-07' });
  const sam = await atFeed(runners.sam);
  await expect(sam.text('Starts on Thursday 7 January')).toBeVisible();
  await expect(sam.page.getByText(runners.group.inviteCode)).toBeVisible();
  await expect(sam.button(/^(Ranking|1st)/)).toHaveCount(0);
  await expect(sam.button('Check in')).toHaveCount(0);

  await travelTo('2027-01-07T08:00:00Z');
  await expect(sam.button('Check in')).toBeVisible();
  await runners.checkIn(runners.sam, ['Run'], { note: 'Second thoughts' });
  await runners.checkIn(runners.dan, ['Run', 'Read']);

  await travelTo('2027-01-12T08:00:00Z');
  await expect(sam.page.getByText(/Dan Keller (won|wins)/).filter({ visible: true })).toBeVisible();
  await expect(sam.button(/^(Check in|Edit check-in|Sharpen)/)).toHaveCount(0);
  await card(sam).getByRole('button', { name: '0 comments' }).tap();
  await expect(sam.text(/comments are closed/)).toBeVisible();
  await sam.button('Check-in options').tap();
  await confirmFromMenu(sam, 'Remove note', 'Remove');
  await expect(card(sam)).not.toContainText('Second thoughts');
});

test('older check-ins load as he scrolls, under their days', async ({ runners, server, atFeed }) => {
  for (let day = 6; day <= 29; day += 1) {
    server.clock.set(`2027-01-${String(day).padStart(2, '0')}T07:00:00Z`);
    for (const member of [runners.dan, runners.sam]) await runners.checkIn(member);
  }
  const sam = await atFeed(runners.sam);
  await expect(sam.text('Yesterday')).toBeAttached();
  await sam.page.mouse.move(195, 600);
  await expect(async () => {
    await sam.page.mouse.wheel(0, 1500);
    await expect(sam.text('Wednesday 6 January')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
  expect(await sam.page.getByRole('article').count()).toBeLessThan(24);
});

test('a tall screenshot is shown whole and sharp, and an address and a reference open', async ({ runners, atFeed }) => {
  const photoKey = await runners.upload(runners.dan, { width: 1170, height: 2532 });
  const note = 'Route: https://example.org/run/42. Then Mark 1:35';
  await runners.checkIn(runners.dan, ['Run'], { photoKey, note });
  const sam = await atFeed(runners.sam, { deviceScaleFactor: 3 });
  const photo = card(sam, DANS).locator('img').last();
  await expect.poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalHeight)).toBe(1600);
  const { width, height } = await photo.boundingBox();
  expect(height).toBeCloseTo(0.6 * 844, 0);
  expect(width / height).toBeCloseTo(1170 / 2532, 2);

  await sam.page.evaluate(() => (window.open = (url) => ((document.body.dataset.opened = String(url)), null)));
  await sam.page.getByRole('link', { name: /^https/ }).tap();
  await expect(sam.page.locator('body')).toHaveAttribute('data-opened', 'https://example.org/run/42');
  await sam.page.getByRole('link', { name: 'Mark 1:35' }).tap();
  await expect(sam.page.getByRole('heading', { name: 'Mark 1' })).toBeVisible();
  await sam.button('Back').tap();
  await expect(sam.button('Group info')).toBeVisible();
});

test('a tap in Activity opens that comment of a long thread, and leaves none of them new', async ({
  runners,
  server,
  openPhone,
}) => {
  const own = await runners.checkIn(runners.sam);
  for (let nth = 1; nth <= 60; nth += 1) {
    server.clock.advance(60_000);
    await ok(runners.dan.post(`/checkins/${own.id}/comments`, { text: `Word ${nth}` }));
  }
  const sam = await openPhone(runners.sam);
  await sam.openTab('Groups');
  await sam.button(/^Activity, 60 new/).tap();
  await sam.button(/, Word 57,/).tap();
  await expect(comment(sam, DANS).getByText('Word 57')).toBeInViewport();
  await sam.button('Back').tap();
  await expect(sam.text('The last 90 days')).toBeVisible();
});
