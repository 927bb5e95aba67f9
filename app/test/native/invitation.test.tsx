import { launchApp, signUpElsewhere, startWorld } from './support/app';
import { createGroup } from './support/group';
import { hardware } from './support/hardware';
import { signedIn } from './support/reminders';

test('an invitation that starts the app leads a new man through sign-up into the group, and only once', async () => {
  await startWorld();
  const { inviteCode } = await createGroup(await signUpElsewhere('Dan'));
  hardware.launchLink = `menssocial://join/${inviteCode}?visit=1`;
  await (await launchApp()).screen.findByText('Dawn Runners');

  // Android's recent apps gives each launch the same link.
  const app = await launchApp();
  await app.press('Sign up and join');
  await app.fill('Display name', 'Sam');
  await app.fill('Email', 'sam@example.com');
  await app.fill('Password', 'iron sharpens iron');
  await app.press('Create account');
  await app.screen.findByRole('button', { name: 'Group info' });

  const fromRecents = await launchApp();
  await fromRecents.screen.findByTestId('coffee-card');
  await fromRecents.press('Profile', 'tab');
  expect(fromRecents.screen.queryByText('Join a group')).toBeNull();

  hardware.launchLink = `menssocial://join/${inviteCode}?visit=2`;
  await (await launchApp()).screen.findByText('Join a group');
});

test('an invitation that reaches the open app shows the group, and joins when he says so', async () => {
  const { app, sam } = await signedIn();
  const { inviteCode } = await createGroup(await signUpElsewhere('Dan'));
  await app.act(async () => hardware.linkListeners.forEach((hear) => hear({ url: `menssocial://join/${inviteCode}` })));
  await app.screen.findByText('Dawn Runners');
  expect((await sam.api.get('/groups')).data.items).toEqual([]);
  await app.press('Join');
  await app.screen.findByRole('button', { name: 'Group info' });
});
