import { killApp, launchApp, runInBackground, travelTo } from './support/app';
import { registeredTasks } from './support/background';
import { notificationCentre as centre } from './support/notifications';
import { berlin, passTime, read, signedIn, timesOn, withCheckIn } from './support/reminders';

const dueAt = (id) => centre.pending.get(id)?.trigger.date.toISOString();
const presentedIds = () => centre.presented.map(({ identifier }) => identifier);

async function setReminderTime(app, time) {
  await app.press('Profile', 'tab');
  await app.press('Verse reminder time');
  app.fireEvent(app.screen.UNSAFE_getByType('DateTimePickerModal'), 'confirm', new Date(`2027-01-06T${time}`));
}

const inboxEmptied = (app, man) =>
  app.waitFor(async () => expect((await man.api.get('/notifications')).data.items).toEqual([]));

test('acceptance 5: 08:00, 12:00 and 21:00 while unread; reading offline at 10:00 cancels that day’s nudges', async () => {
  const { app } = await signedIn();
  await setReminderTime(app, '08:00');
  await app.waitFor(() => expect(timesOn('06')).toEqual(['08:00', '12:00', '21:00']));
  for (const time of ['06T08:00', '06T12:00', '06T21:00', '07T08:00', '07T10:00']) await passTime(app, time);
  const unread = ['verse:2027-01-06', 'noon_nudge:2027-01-06', 'evening_nudge:2027-01-06', 'verse:2027-01-07'];
  expect(presentedIds()).toEqual(unread);

  await app.setOnline(false);
  await read(app);
  await app.waitFor(() => expect(centre.cancelled).toEqual(['noon_nudge:2027-01-07', 'evening_nudge:2027-01-07']));
  expect([timesOn('07'), timesOn('08')]).toEqual([[], ['08:00', '12:00', '21:00']]);
  await passTime(app, '07T21:00');
  expect(presentedIds()).toEqual(unread);
});

test('reminders keep to the wall clock when the clocks change', async () => {
  const { app } = await signedIn({ now: '2026-03-27T20:00:00Z' });
  await app.waitFor(() => expect(dueAt('verse:2026-03-28')).toBe('2026-03-28T06:00:00.000Z'));
  expect(dueAt('verse:2026-03-29')).toBe('2026-03-29T05:00:00.000Z');
});

test('moving the time and relaunching never doubles a reminder, and sign-out leaves nothing', async () => {
  let { app } = await signedIn({ prepare: withCheckIn });
  await app.waitFor(() => expect(timesOn('07')).toEqual(['07:00', '12:00', '19:00', '21:00']));
  expect(timesOn('06')).toEqual(['07:00', '12:00', '21:00']);
  await killApp();
  await travelTo(berlin('06T07:30'));
  await centre.deliverDue();

  app = await launchApp();
  await setReminderTime(app, '08:30');
  await app.waitFor(() => expect(timesOn('07')).toContain('08:30'));
  expect(timesOn('06')).toEqual(['12:00', '21:00']);
  await setReminderTime(app, '06:45');
  await app.waitFor(() => expect(timesOn('07')).toContain('06:45'));
  for (let launch = 0; launch < 3; launch++) {
    app = await launchApp();
    await app.press('Profile', 'tab');
  }
  expect(timesOn('07')).toEqual(['06:45', '12:00', '19:00', '21:00']);
  expect(centre.mostPending).toBeLessThanOrEqual(56);

  await app.press('Nudges', 'switch');
  await app.waitFor(() => expect(timesOn('07')).toEqual(['06:45', '19:00']));
  expect([centre.tray.length, registeredTasks.size]).toEqual([1, 1]);
  await app.signOut();
  await app.waitFor(() => expect([centre.pending.size, centre.tray.length, registeredTasks.size]).toEqual([0, 0, 0]));
});

test('acceptance 8: the owner is notified of a sharpen, once', async () => {
  const { app, sam, dan, checkIn } = await signedIn({ prepare: withCheckIn });
  const sharpen = (sharpened) => dan.api.put(`/checkins/${checkIn.id}/sharpen`, { sharpened });
  await sharpen(true);
  await app.waitFor(() => expect(centre.presented).toHaveLength(1));
  await sharpen(false);
  await sharpen(true);
  await app.foreground();
  await inboxEmptied(app, sam);
  expect(centre.presented.map(({ content }) => content.title)).toEqual([expect.stringMatching(/Dan.*sharpened/)]);
});

test('a closed app hears of comments in the background, and a tap opens that thread once, or says that it is gone', async () => {
  const { app, sam, checkIn, comment } = await signedIn({ prepare: withCheckIn });
  await app.waitFor(() => expect(registeredTasks.size).toBe(1));
  await killApp();
  await comment('Strong start, brother');
  await comment('Again tomorrow?');
  await runInBackground();
  await runInBackground();
  expect(centre.presented.map(({ content }) => content.body)).toEqual(['Strong start, brother', 'Again tomorrow?']);

  centre.tap(centre.presented[0]);
  const opened = await launchApp();
  await opened.screen.findByText('Strong start, brother');
  await opened.press('Back');
  await opened.screen.findByTestId('coffee-card');
  const relaunched = await launchApp();
  await relaunched.screen.findByTestId('coffee-card');
  expect(relaunched.screen.queryByText('Strong start, brother')).toBeNull();

  await killApp();
  await sam.api.delete(`/checkins/${checkIn.id}`);
  centre.tap(centre.presented[1]);
  await (await launchApp()).screen.findByText(/check-in is gone/i);
});
