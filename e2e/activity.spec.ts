import { recordActivity } from '../server/src/activity/record';
import { runCommand } from '../server/test/support/command';
import type { Phone } from './support/fixtures';
import { expect, ok, openFeed, test } from './support/group-feed';
import { inspect, SMALL_PHONE } from './support/inspect';

const groupsTab = (phone: Phone) => phone.page.getByRole('tab', { name: 'Groups', exact: true });
const say = (man, { id }, text: string) => ok(man.post(`/checkins/${id}/comments`, { text }));

async function openActivity(phone: Phone) {
  await phone.openTab('Groups');
  await phone.button(/^Activity/).tap();
}

test.beforeEach(({ runners }) => ok(runners.sam.patch('/me/settings', { socialOn: false })));

test('two days of Activity are counted, listed, opened and read on both phones', async ({
  runners,
  openPhone,
  server,
}) => {
  const { sam, dan, group } = runners;
  const [joel, wu, mike] = await Promise.all(['Joel Tan', 'Dan Wu', 'Mike Okafor'].map((name) => runners.join(name)));
  await server.ctx.write(async (trx) => {
    await recordActivity(server.ctx, trx, { kind: 'milestone', to: [sam.id], detail: '14' });
    await recordActivity(server.ctx, trx, { kind: 'result', to: 'members', groupId: group.id, otherId: joel.id });
  });
  await say(wu, await runners.checkIn(sam), 'That hill never gets shorter.');
  await ok(sam.post('/activity/read'));
  server.clock.set('2027-01-07T06:00:00Z');
  const [own, joels] = [await runners.checkIn(sam), await runners.checkIn(joel)];
  for (const man of [dan, mike, wu, joel]) await ok(man.put(`/checkins/${own.id}/sharpen`, { sharpened: true }));
  await say(sam, joels, 'Long run soon?');
  await say(dan, joels, 'Saturday at the bridge, then.');
  await runners.checkIn(mike, [], { note: 'Rough night.', askPrayer: true });

  const [phone, other] = await Promise.all([openPhone(sam, { viewport: SMALL_PHONE }), openPhone(sam)]);
  await expect(groupsTab(phone)).toHaveAccessibleDescription('3 new in Activity');
  await phone.openTab('Groups');
  await inspect(phone, 'activity-count', phone.button('Activity, 3 new'));
  await phone.button('Activity, 3 new').tap();
  await inspect(phone, 'activity', phone.button(/^New, Joel Tan, Dan Wu and 2 more sharpened your check-in/));

  await phone.button(/Mike Okafor asked for prayer/).tap();
  await expect(phone.text('Rough night.')).toBeVisible();
  await expect(groupsTab(other)).toContainText('2');
  await openFeed(other);
  await other.button('2 comments').tap();
  await phone.button('Back').tap();
  await expect(phone.text('1 new')).toBeVisible();
  await phone.button('Mark all as read').tap();
  await expect(phone.button(/^New, /)).toHaveCount(0);
  await expect.poll(async () => (await ok(sam.get('/activity'))).unread).toBe(0);
});

test('Activity opens offline though he never opened it, and what he reads there is sent later', async ({
  runners,
  openPhone,
}) => {
  const phone = await openPhone(runners.sam);
  await say(runners.dan, await runners.checkIn(runners.sam), 'Well run');
  await expect(groupsTab(phone)).toContainText('1');
  await phone.context.clock.fastForward(5000);
  await phone.goOffline();
  await phone.launch();
  await openActivity(phone);
  await expect(phone.text('Well run')).toBeVisible();
  await phone.button('Mark all as read').tap();
  await inspect(phone, 'activity-offline', 'The last 90 days');

  await phone.launch();
  await expect(groupsTab(phone)).toHaveText('Groups');
  await phone.goOnline();
  await expect.poll(async () => (await ok(runners.sam.get('/activity'))).unread).toBe(0);
});

test('an open list follows new items, and a deletion far down it', async ({ runners, openPhone }) => {
  const phone = await openPhone(runners.sam);
  await openActivity(phone);
  await inspect(phone, 'activity-empty', 'Nothing yet');
  const post = await runners.checkIn(runners.sam);
  const oldest = await say(runners.dan, post, 'The oldest');
  for (let count = 1; count <= 24; count++) await say(runners.dan, post, `Number ${count}`);
  await expect(phone.text('25 new')).toBeVisible();

  await expect(async () => {
    await phone
      .button(/Number/)
      .last()
      .scrollIntoViewIfNeeded();
    await phone.page.mouse.move(160, 400);
    await phone.page.mouse.wheel(0, 5000);
    await expect(phone.text('The oldest')).toBeVisible({ timeout: 500 });
  }).toPass();
  await ok(runners.dan.delete(`/comments/${oldest.id}`));
  await expect(phone.text('The oldest')).toBeHidden();
  await expect(phone.text('24 new')).toBeVisible();
});

test('a problem goes with the error log only if he chooses, and its answer shows as it comes', async ({
  runners,
  openPhone,
  server,
}) => {
  const phone = await openPhone(runners.sam);
  await phone.page.evaluate(() => dispatchEvent(new ErrorEvent('error', { error: new RangeError('my own words') })));
  await phone.openTab('Profile');
  await phone.button('Support').tap();
  await phone.field('Message').fill('The cup stays empty.');
  await phone.page.getByRole('checkbox', { name: 'Attach the error log' }).tap();
  await inspect(phone, 'support-log', /uncaught: RangeError/);
  await phone.button('Send').tap();
  await expect(phone.text(/with error log/)).toBeVisible();
  await phone.field('Message').fill('And it is cold.');
  await phone.button('Send').tap();
  await expect(phone.text('open')).toHaveCount(2);

  const [first, second] = JSON.parse((await runCommand(server.env, 'tickets', 'list', '--json')).stdout);
  expect([first.log, second.log]).toEqual([expect.stringContaining('RangeError'), null]);
  expect(first.log).not.toContain('own words');
  await runCommand(server.env, 'tickets', 'answer', first.id, 'Hold it for a second.');
  await expect(phone.text('Hold it for a second.')).toBeVisible();
});
