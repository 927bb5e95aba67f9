import type { Phone } from './support/fixtures';
import { card, expect, ok, test } from './support/group-feed';
import { inspect } from './support/inspect';

const pinned = (phone: Phone) => phone.page.getByRole('article', { name: 'Pinned notice' });
const request = (phone: Phone, owner = 'Your') => phone.page.getByRole('article', { name: `${owner} request` });

test('an admin pins a notice, keeps his text through a restart and another admin’s notice, and takes it down', async ({
  runners,
  atFeed,
}) => {
  const { group } = runners;
  const joel = await runners.join('Joel Tan');
  await ok(runners.dan.patch(`/groups/${group.id}/members/${joel.id}`, { role: 'admin' }));
  const [dan, sam] = await Promise.all([atFeed(runners.dan), atFeed(runners.sam)]);
  await expect(sam.button('Pin a notice')).toHaveCount(0);

  await dan.button('Pin a notice').tap();
  await dan.field('Notice').fill('Saturday is at the bridge, 7:00');
  await ok(joel.put(`/groups/${group.id}/notice`, { text: 'Bring gloves' }));
  await expect(pinned(dan)).toContainText('Bring gloves');
  await expect.poll(() => dan.stored()).toContain('at the bridge');
  await dan.launch(`/app/groups/${group.id}`);
  await expect(dan.button('Notice, Bring gloves, Draft, not yet pinned')).toBeVisible();
  await dan.button('Edit notice').tap();
  await expect(dan.field('Notice')).toHaveValue('Saturday is at the bridge, 7:00');
  await inspect(dan, 'notice-form', pinned(dan));
  await dan.button('Replace it with mine').tap();

  await sam.button('Notice, Saturday is at the bridge, 7:00, Dan Keller · today').tap();
  await inspect(sam, 'notice', pinned(sam));
  await expect.poll(async () => (await ok(runners.sam.get('/activity'))).unreadNotices).toEqual([]);
  await sam.button('Notice options').tap();
  await expect(sam.button('Report notice')).toBeVisible();
  await sam.button('Cancel').tap();

  await dan.button('Edit notice').tap();
  await dan.button('Take notice down').tap();
  await ok(joel.put(`/groups/${group.id}/notice`, { text: 'Cancelled for snow' }));
  await expect(dan.page.locator('textarea')).toHaveValue('Cancelled for snow');
  await dan.button('Take down').tap();
  await expect(dan.text('A new notice was just pinned, so it stays up.')).toBeVisible();
  await dan.button('Take notice down').tap();
  await dan.button('Take down').tap();
  await expect(dan.button('Pin a notice')).toBeVisible();
  await expect(sam.text('No notice')).toBeVisible();
});

test('a request is prayed for, answered in the groups that it names, closed and reopened', async ({
  runners,
  atFeed,
}) => {
  const asking = { note: 'Dad has surgery on Tuesday.', askPrayer: true };
  const habits = [{ name: 'Pray', points: 5 }];
  const elders = await ok(
    runners.sam.post('/groups', { name: 'Elders', startDate: '2027-01-01', policy: 'open', habits }),
  );
  await ok(runners.sam.post(`/groups/${elders.id}/checkins`, { habitIds: [], ...asking }));
  await runners.checkIn(runners.sam, [], asking);
  const [dan, sam] = await Promise.all([atFeed(runners.dan), atFeed(runners.sam)]);

  for (const phone of [dan, sam]) await phone.button('1 to pray for').tap();
  await dan.button('Praying, 0 so far').tap();
  await expect(request(sam).getByRole('img', { name: '1 praying' })).toBeVisible();
  await inspect(sam, 'prayer-list', request(sam));
  await sam.button('Mark answered').tap();
  await inspect(sam, 'prayer-answer', /will show in (Elders and Dawn Runners|Dawn Runners and Elders)\./);
  await sam.field('What happened? (optional)').fill('He is home again.');
  await sam.button('Mark answered').tap();
  await expect(request(dan, 'Sam Carter’s')).toContainText('He is home again.');

  await sam.button('Request options').tap();
  await sam.button('Close request').tap();
  await sam.button('Close').tap();
  await expect(dan.text('Nothing to pray for')).toBeVisible();
  await sam.button('Back').tap();
  await expect(card(sam)).not.toContainText('He is home again.');
  await sam.button('Check-in options').tap();
  await sam.button('Reopen request').tap();
  await expect(card(sam).getByRole('button', { name: 'Mark answered' })).toBeVisible();
  await expect(dan.button('Praying, 1 so far')).toHaveAttribute('aria-pressed', 'true');
});
