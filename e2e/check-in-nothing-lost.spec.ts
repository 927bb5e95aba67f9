import type { Phone } from './support/fixtures';
import { addPhoto, card, expect, expectPhoto, habit, ok, openSheet, sheet, submit, test } from './support/group-feed';
import { inspect } from './support/inspect';

const confirm = (phone: Phone, name: string) =>
  phone.page.getByRole('dialog').getByRole('button', { name, exact: true }).tap();

test('closing an edit asks and drops it, so that a later edit changes only its one word', async ({
  runners,
  atFeed,
}) => {
  const photoKey = await runners.upload(runners.sam);
  await runners.checkIn(runners.sam, ['Run', 'Read'], { note: 'Cold one', photoKey });
  const sam = await atFeed(runners.sam);
  await openSheet(sam, 'Read');
  await sam.button('Remove photo').tap();
  for (const leave of [() => sam.swipe(sam.text('Edit your check-in'), { y: 400 }), () => sam.page.goBack()]) {
    await leave();
    await confirm(sam, 'Keep editing');
    await expect(sam.button('Save · 10 points')).toBeInViewport();
  }
  await sam.button('Close').tap();
  await confirm(sam, 'Discard');

  await openSheet(sam);
  await expect(habit(sam, 'Read')).toBeChecked();
  await sam.field('Note (optional)').fill('Warm one');
  await submit(sam);
  await expect.poll(() => runners.stored()).toMatchObject([{ points: 15, note: 'Warm one', photoKey }]);
});

test('a queued check-in that his other phone overtook offers its note and photo', async ({
  runners,
  atFeed,
  travelTo,
}) => {
  const sam = await atFeed(runners.sam);
  await sam.goOffline();
  await openSheet(sam, 'Run');
  await addPhoto(sam);
  await sam.field('Note (optional)').fill('From the trail');
  await submit(sam);
  await travelTo('2027-01-06T08:00:00Z');
  await runners.checkIn(runners.sam, ['Read'], { note: 'From the desk' });
  await sam.goOnline();

  await inspect(sam, 'check-in-overtaken', 'You checked in from another phone after you wrote this.');
  await expect(card(sam)).toContainText(/From the trail.*From the desk/);
  await sam.button('Use its note and photo').tap();
  await expect
    .poll(() => runners.stored())
    .toMatchObject([{ points: 5, note: 'From the trail', photo: { width: 1200 } }]);
});

test('a draft whose day was checked in elsewhere is offered, and replaces nothing', async ({ runners, atFeed }) => {
  const sam = await atFeed(runners.sam);
  await openSheet(sam, 'Run');
  await sam.field('Note (optional)').fill('From the trail');
  await runners.checkIn(runners.sam, ['Read'], { note: 'From the desk' });
  await expect(sam.field('Note (optional)')).toHaveValue('From the desk');
  await inspect(sam, 'check-in-draft', sheet(sam).getByText('From the trail'));
  await sam.button('Use it here').tap();
  await submit(sam);
  await expect.poll(() => runners.stored()).toMatchObject([{ points: 5, note: 'From the desk\nFrom the trail' }]);
});

test('a check-in that an admin deleted while he edited it offline stays deleted, and he is told', async ({
  runners,
  atFeed,
}) => {
  const { id } = await runners.checkIn(runners.sam, ['Run'], { photoKey: await runners.upload(runners.sam) });
  const sam = await atFeed(runners.sam);
  await expectPhoto(card(sam));
  await sam.goOffline();
  await ok(runners.dan.delete(`/checkins/${id}`));
  await openSheet(sam, 'Read');
  await submit(sam);
  await sam.goOnline();

  await expect(card(sam)).toContainText('An admin or the editor removed this check-in');
  expect(await runners.stored()).toEqual([]);
  await sam.button('Discard').tap();
  await confirm(sam, 'Discard');
  await expect(card(sam)).toBeHidden();
});

test('a check-in that is too late has no Retry, and gives its note and photo to today', async ({
  runners,
  atFeed,
  travelTo,
}) => {
  const sam = await atFeed(runners.sam);
  await sam.goOffline();
  await openSheet(sam, 'Run');
  await addPhoto(sam);
  await sam.field('Note (optional)').fill('Summit');
  await submit(sam);
  await travelTo('2027-01-15T13:00:00Z');
  await sam.goOnline();

  await expect(card(sam)).toContainText('A check-in must arrive within 7 days.');
  await expect(card(sam).getByRole('button', { name: 'Retry' })).toBeHidden();
  await sam.button('Use its note and photo today').tap();
  await habit(sam, 'Read').tap();
  await submit(sam);
  await expect
    .poll(() => runners.stored())
    .toMatchObject([{ date: '2027-01-15', note: 'Summit', photo: { width: 1200 } }]);
});
