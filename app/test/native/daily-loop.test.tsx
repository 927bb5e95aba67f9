import sharp from 'sharp';
import { launchApp, restartServer, signUpElsewhere, startWorld } from './support/app';
import { hardware } from './support/hardware';

const NOTE = 'Ask Dan what he sees in me.';

async function holdCoffeeCard(app) {
  const { fireGestureHandler, getByGestureTestId } = require('react-native-gesture-handler/jest-utils');
  await app.screen.findByTestId('coffee-card');
  await app.act(async () => fireGestureHandler(getByGestureTestId('coffee-hold')));
}

test('a new man reads, writes and checks in, a friend sees it, and a restart loses nothing', async () => {
  await startWorld();
  const sam = { email: 'sam@example.com', password: 'iron sharpens iron' };
  const app = await launchApp();
  await app.press('Sign up', 'tab');
  await app.fill('Display name', 'Sam');
  await app.fill('Email', sam.email);
  await app.fill('Password', sam.password);
  await app.press('Create account');

  await holdCoffeeCard(app);
  await app.screen.findByText(/^Iron sharpens iron;/);
  await app.screen.findByLabelText('Reading streak: 1 day');

  await app.press('Write in notebook');
  await app.fill('What did God tell you?', NOTE);
  await app.press('Save');

  await app.press(/^Groups/, 'tab');
  await app.press('Add a group');
  await app.press('Create');
  await app.fill('Group name', 'Dawn Runners');
  await app.fill('Habit 1', 'Run');
  await app.press('Create group');
  const code = (await app.screen.findByTestId('invite-code')).props.children;

  await app.press('Check in');
  await app.press(/^Run/, 'checkbox');
  await app.press('Library');
  await app.screen.findByRole('button', { name: 'Remove photo' });
  await app.press('Check in · 10 points');

  const dan = await signUpElsewhere('Dan');
  const { groupId } = (await dan.api.post('/groups/join', { code })).data;
  const feed = async () => (await dan.api.get(`/groups/${groupId}/checkins`)).data.items;
  await app.waitFor(async () => expect(await feed()).toMatchObject([{ points: 10, author: { displayName: 'Sam' } }]));

  await restartServer();
  const photo = await dan.api.get(`/media/${(await feed())[0].photoKey}`, { responseType: 'arraybuffer' });
  expect(await sharp(photo.data).metadata()).toMatchObject({ format: 'jpeg', width: 1600 });

  hardware.storage.clear();
  const reinstalled = await launchApp();
  await reinstalled.signIn(sam);
  await reinstalled.screen.findByLabelText('Reading streak: 1 day');
  await reinstalled.press(/^Notebook/, 'tab');
  expect(await reinstalled.screen.findByText(NOTE)).toBeTruthy();
});
