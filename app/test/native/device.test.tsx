import { Platform } from 'react-native';
import { killApp, launchApp } from './support/app';
import { hardware } from './support/hardware';
import { notificationCentre as centre } from './support/notifications';
import { signedIn } from './support/reminders';

test('the token is in the keychain alone, and outlasts a kill but not a reinstall', async () => {
  await signedIn();
  const token = hardware.keychain.get('token');
  expect(token.length).toBeGreaterThan(20);
  expect([...hardware.storage.values()].join()).not.toContain(token);

  hardware.online = false;
  await (await launchApp()).screen.findByRole('tab', { name: 'Today' });

  await killApp();
  hardware.storage.clear();
  await (await launchApp()).screen.findByRole('button', { name: 'Sign in' });
  expect([...hardware.keychain.values()]).not.toContain(token);
});

test('after a flight the app restarts in the new zone, but not under an open form', async () => {
  const { app } = await signedIn();
  await app.foreground();
  await app.press('Profile', 'tab');
  await app.press('Change name');
  hardware.timezone = 'Asia/Tokyo';
  await app.foreground();
  expect(hardware.reloads).toBe(0);
  await app.press('Back');
  await app.foreground();
  expect(hardware.reloads).toBe(1);
});

test('a dialog keeps a screen reader inside it', async () => {
  const { app } = await signedIn();
  await app.press(/^Groups/, 'tab');
  await app.press('Add a group');
  await app.screen.findByRole('button', { name: 'Cancel' });
  expect(app.screen.UNSAFE_getByProps({ role: 'dialog' }).props.accessibilityViewIsModal).toBe(true);
  expect([app.screen.getAllByRole('button').length, app.screen.queryAllByRole('tab').length]).toEqual([3, 0]);
});

test('a double tap is one press', async () => {
  const { app } = await signedIn();
  await app.press('Profile', 'tab');
  const tapAt = async (timestamp) => {
    const nudges = await app.screen.findByRole('switch', { name: 'Nudges' });
    app.fireEvent.press(nudges, { nativeEvent: { timestamp, pageX: 200, pageY: 400 } });
  };
  await tapAt(1000);
  await app.screen.findByRole('switch', { name: 'Nudges', checked: false });
  await tapAt(1200);
  await app.press('Milestones', 'switch');
  await app.screen.findByRole('switch', { name: 'Milestones', checked: false });
  expect(app.screen.queryByRole('switch', { name: 'Nudges', checked: true })).toBeNull();
  await tapAt(2000);
  await app.screen.findByRole('switch', { name: 'Nudges', checked: true });
});

test('only Android says that reminders may be late, and sets them again after a visit to its settings', async () => {
  const { app } = await signedIn();
  jest.spyOn(require('react-native').Platform, 'Version', 'get').mockReturnValue(34);
  await app.press('Profile', 'tab');
  await app.screen.findByText('Nudges');
  if (Platform.OS === 'ios') return expect(app.screen.queryByText(/Alarms & reminders/)).toBeNull();

  const tomorrows = () => centre.pending.get('verse:2027-01-07');
  await app.waitFor(() => expect(tomorrows()).toBeDefined());
  const loose = tomorrows();
  await app.press(/^Get reminders on time/);
  await app.waitFor(() => expect(require('react-native').Linking.openSettings).toHaveBeenCalled());
  await app.foreground();
  await app.waitFor(() => expect(tomorrows()).not.toBe(loose));
  expect(tomorrows().trigger).toEqual(loose.trigger);
});

test('a locked notebook is hidden from the app switcher, and opens to his face alone', async () => {
  const { app } = await signedIn({ prepare: (sam) => sam.api.post('/notes', { text: 'Call Dad' }).then(() => ({})) });
  await app.press('Notebook', 'tab');
  for (const name of ['Notebook options', 'Notebook lock', 'Set a PIN']) await app.press(name);
  await app.fill('PIN', '1357');
  await app.screen.findByText('Enter it again');
  await app.fill('PIN', '1357');
  await app.screen.findByText('The lock is on');
  await app.waitFor(() => expect(hardware.hiddenFromSwitcher).toBe(true));

  hardware.faceMatches = false;
  const relaunched = await launchApp();
  await relaunched.press('Notebook', 'tab');
  await relaunched.press('Use face or fingerprint');
  await relaunched.screen.findByText('Enter your PIN');
  expect(relaunched.screen.queryByText('Call Dad')).toBeNull();
  hardware.faceMatches = true;
  await relaunched.press('Use face or fingerprint');
  await relaunched.screen.findByText('Call Dad');
});
