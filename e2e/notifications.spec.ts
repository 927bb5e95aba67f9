import { launchOptions } from '../scripts/browser';
import { expect, ok, test, type Member, type Phone } from './support/fixtures';

// The headless shell shows no notifications, so these run in the whole browser.
test.use({ now: '2027-01-06T06:00:00Z', launchOptions: launchOptions() });

const NOTIFYING = { serviceWorkers: 'allow', permissions: ['notifications'] } as const;

/** Answers a function that lists the tags of the notifications that the app's service worker is showing. */
async function watchNotifications(phone: Phone) {
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  return async () => {
    const tags = await phone.page.evaluate(async () =>
      (await (await navigator.serviceWorker.ready).getNotifications()).map(({ tag }) => tag),
    );
    return tags.sort();
  };
}

/** A test cannot touch the system's pop-up, so the worker is given the event that a tap makes. */
const tapNotification = (phone: Phone) =>
  phone.context.serviceWorkers()[0].evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
    return [notification.title, notification.data.path];
  });

async function checkInSeenBy(owner: Member, friend: Member, fields = {}) {
  const habits = [{ name: 'Run', points: 10 }];
  const group = await ok(
    friend.post('/groups', { name: 'Dawn Runners', description: '', startDate: '2027-01-01', policy: 'open', habits }),
  );
  await ok(owner.post('/groups/join', { code: group.inviteCode }));
  return ok(owner.post(`/groups/${group.id}/checkins`, { habitIds: [group.habits[0].id], ...fields }));
}

test('acceptance 5: reminders at 08:00, 12:00 and 21:00 while unread, and no nudge after reading at 10:00', async ({
  server,
  openPhone,
  travelTo,
}) => {
  const phone = await openPhone(await server.signUp(), NOTIFYING);
  const shown = await watchNotifications(phone);
  await phone.openTab('Profile');
  await phone.page.getByLabel('Verse reminder time').fill('08:00');
  await phone.openTab('Today');

  const expected = [];
  async function expectAt(moment: string, ...ids: string[]) {
    await travelTo(`2027-01-${moment}:10Z`);
    expected.push(...ids);
    await expect.poll(shown).toEqual(expected.toSorted());
  }
  await expectAt('06T07:58');
  await expectAt('06T08:00', 'verse:2027-01-06');
  await expectAt('06T12:00', 'noon_nudge:2027-01-06');
  await expectAt('06T21:00', 'evening_nudge:2027-01-06');

  await expectAt('07T08:00', 'verse:2027-01-07');
  await expectAt('07T10:00');
  await phone.serveCoffee();
  await expectAt('07T12:00');
  await expectAt('07T21:00');
  await expectAt('08T08:00', 'verse:2027-01-08');

  // After a sleep through noon and 21:00, only the latest.
  await expectAt('08T22:00', 'evening_nudge:2027-01-08');
});

test('acceptance 8: the owner is notified of a sharpen once, and a tap opens the check-in', async ({
  server,
  openPhone,
}) => {
  const [sam, dan] = [await server.signUp(), await server.signUp({ displayName: 'Dan' })];
  const checkIn = await checkInSeenBy(sam, dan, { note: 'Five cold miles' });
  const phone = await openPhone(sam, NOTIFYING);
  const shown = await watchNotifications(phone);

  for (const sharpened of [true, false, true]) await ok(dan.put(`/checkins/${checkIn.id}/sharpen`, { sharpened }));
  await expect.poll(shown).toHaveLength(1);
  await expect.poll(async () => (await ok(sam.get('/notifications'))).items).toEqual([]);
  expect(await shown()).toHaveLength(1);
  expect(await tapNotification(phone)).toEqual([expect.stringContaining('Dan'), `/app/groups/check-ins/${checkIn.id}`]);
  await expect(phone.text('Five cold miles')).toBeVisible();
});

test('acceptance 9: a comment arrives as a toast where the browser shows no notifications, and opens its thread', async ({
  server,
  openPhone,
}) => {
  const [sam, dan] = [await server.signUp(), await server.signUp({ displayName: 'Dan' })];
  const checkIn = await checkInSeenBy(sam, dan);
  const phone = await openPhone(sam);
  await phone.openTab('Profile');
  await expect(phone.text('Notifications are off')).toBeVisible();

  await ok(dan.post(`/checkins/${checkIn.id}/comments`, { text: 'Strong start, brother' }));
  await expect(phone.page.getByRole('status').filter({ hasText: 'Strong start, brother' })).toContainText('Dan');
  await phone.button('Open').tap();
  await expect(phone.text('Strong start, brother')).toBeVisible();
});
