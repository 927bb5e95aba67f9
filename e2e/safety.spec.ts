import { runCommand } from '../server/test/support/command';
import { answer } from './support/dialogs';
import type { Phone } from './support/fixtures';
import { card, expect, ok, openFeed, test } from './support/group-feed';

async function sendReport(phone: Phone, reason: string) {
  await phone.field('What is wrong? (optional)').fill(reason);
  await phone.button('Send report').tap();
  await expect(phone.button('Send report')).toBeHidden();
}

test('a check-in, a comment and a member are reported to the editor', async ({ runners, atFeed, server }) => {
  const checkIn = await runners.checkIn(runners.dan, ['Run'], { note: 'Buy my course' });
  await ok(runners.dan.post(`/checkins/${checkIn.id}/comments`, { text: 'Half price today' }));
  const sam = await atFeed(runners.sam);

  await sam.button('Check-in options').tap();
  await answer(sam, 'Report check-in');
  await sam.goOffline();
  await sam.field('What is wrong? (optional)').fill('An advert');
  await sam.button('Send report').tap();
  await expect(sam.text(/out of reach/)).toBeVisible();
  await expect(sam.field('What is wrong? (optional)')).toHaveValue('An advert');
  await sam.goOnline();
  await sendReport(sam, 'An advert');

  await sam.button('1 comment').tap();
  await sam.button('Comment options').tap();
  await answer(sam, 'Report comment');
  await sendReport(sam, '');

  await sam.button('Back').tap();
  await sam.button('Group info').tap();
  await sam.button(/^Dan Keller/).tap();
  await expect(sam.page.getByRole('dialog').getByRole('button')).toHaveText([
    'Report member',
    'Block Dan Keller',
    'Cancel',
  ]);
  await answer(sam, 'Report member');
  await sendReport(sam, 'He keeps selling');

  const reports = JSON.parse((await runCommand(server.env, 'reports', 'list', '--json')).stdout);
  expect(reports.map(({ targetType, reason }) => `${targetType}: ${reason ?? ''}`).sort()).toEqual([
    'checkin: An advert',
    'comment: ',
    'member: He keeps selling',
  ]);
});

test('a block hides posts both ways and leaves the ranking, until it is lifted', async ({ runners, atFeed }) => {
  const joelTan = await runners.join('Joel Tan');
  await runners.checkIn(runners.sam);
  await runners.checkIn(joelTan, ['Run', 'Read'], { note: 'Both today' });
  const [sam, joel] = await Promise.all([atFeed(runners.sam), atFeed(joelTan)]);
  await expect(card(joel, 'Sam Carter’s')).toBeVisible();

  await card(sam, 'Joel Tan’s').getByRole('button', { name: 'Check-in options' }).tap();
  await answer(sam, 'Block Joel Tan', 'Block');
  await expect(card(sam, 'Joel Tan’s')).toBeHidden();
  await expect(sam.button(/^1st, Joel Tan, 15 points/)).toBeVisible();
  await expect(card(joel)).toBeVisible();
  await expect(card(joel, 'Sam Carter’s')).toBeHidden();

  await sam.button('Back').tap();
  await sam.openTab('Profile');
  await sam.button('Blocked members').tap();
  await sam.button('Unblock Joel Tan').tap();
  await expect(sam.text('Nobody is blocked')).toBeVisible();
  await sam.button('Back').tap();
  await openFeed(sam);
  await expect(card(sam, 'Joel Tan’s')).toBeVisible();
});

test('an admin still sees the man whom he blocked, and each of his phones offers Unblock', async ({
  runners,
  atFeed,
}) => {
  await runners.checkIn(runners.sam, ['Run'], { note: 'Out early' });
  const [first, second] = await Promise.all([atFeed(runners.dan), atFeed(runners.dan)]);
  await first.button('Check-in options').tap();
  const pulled = second.page.waitForResponse(/sync\/changes/);
  await answer(first, 'Block Sam Carter', 'Block');
  await expect(first.text('Sam Carter is blocked')).toBeVisible();
  await pulled;
  for (const phone of [first, second]) {
    await phone.button('Check-in options').tap();
    await expect(phone.button('Unblock Sam Carter')).toBeVisible();
  }
});

test('a slur is named and his comment kept; what the editor removes leaves an open feed', async ({
  runners,
  atFeed,
  server,
}) => {
  const { id } = await runners.checkIn(runners.dan, ['Run'], { note: 'Buy my course' });
  const sam = await atFeed(runners.sam);
  await sam.text('Buy my course').tap();
  const box = sam.page.getByRole('textbox');
  await box.fill('You raghead!');
  await sam.button(/^Send/).tap();
  await expect(sam.text('The word “raghead” cannot be used where others will see it.')).toBeVisible();
  await expect(box).toHaveValue('You raghead!');
  await box.fill('');
  await sam.button('Back').tap();

  await expect(card(sam, 'Dan Keller’s')).toBeVisible();
  const report = await ok(runners.sam.post('/reports', { targetType: 'checkin', targetId: id }));
  await runCommand(server.env, 'reports', 'remove', report.id);
  await expect(card(sam, 'Dan Keller’s')).toBeHidden();
});
