import { notificationCentre as centre } from './support/notifications';
import { read, signedIn, timesOn, withCheckIn } from './support/reminders';

test('permission is asked after his first read, with the reason first', async () => {
  const { app } = await signedIn({ permission: 'unasked' });
  await app.screen.findByTestId('coffee-card');
  expect(app.screen.queryByText('Turn on reminders')).toBeNull();
  await read(app);
  await app.screen.findByText(/when the day’s verse is ready/);
  expect([centre.prompts, centre.pending.size]).toEqual([0, 0]);
  await app.press('Turn on reminders');
  await app.waitFor(() => expect(timesOn('07')).toEqual(['07:00', '12:00', '21:00']));
  expect(centre.prompts).toBe(1);
  expect(app.screen.queryByText('Turn on reminders')).toBeNull();
});

test('with permission denied the Profile says so, and reminders begin once he allows them in settings', async () => {
  const { app } = await signedIn({ permission: 'denied' });
  await app.press('Profile', 'tab');
  await app.press(/Notifications are off/);
  expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
  expect(centre.pending.size).toBe(0);
  centre.permission = 'granted';
  await app.foreground();
  await app.waitFor(() => expect(timesOn('06')).toEqual(['07:00', '12:00', '21:00']));
  expect(app.screen.queryByText('Notifications are off')).toBeNull();
});

test('acceptance 9: a comment is notified, and a tap shows it in the thread', async () => {
  const { app, comment } = await signedIn({ prepare: withCheckIn });
  await comment('Strong start, brother');
  await app.waitFor(() => expect(centre.presented).toHaveLength(1));
  expect(centre.presented[0].content).toMatchObject({
    title: expect.stringContaining('Dan'),
    body: 'Strong start, brother',
  });
  await app.act(async () => centre.tap(centre.presented[0]));
  await app.screen.findByText('Strong start, brother');
});
