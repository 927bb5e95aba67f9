import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { launchApp, signUpElsewhere, startWorld } from './support/app';
import { hardware } from './support/hardware';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: async () => ({ granted: false }) } }));

async function openFeed(app) {
  await app.press(/^Groups/, 'tab');
  await app.press(/^Dawn Runners/);
}

async function openSheetWithRunTicked() {
  await startWorld();
  const sam = await signUpElsewhere('Sam');
  const habits = [{ name: 'Run', points: 10 }];
  const group = await sam.api.post('/groups', {
    name: 'Dawn Runners',
    startDate: '2027-01-01',
    policy: 'open',
    habits,
  });
  const stored = async () => (await sam.api.get(`/groups/${group.data.id}/checkins`)).data.items;
  const app = await launchApp();
  await app.signIn(sam);
  await openFeed(app);
  await app.press('Check in');
  await app.press(/^Run/, 'checkbox');
  return { app, sam, stored };
}

test('with the camera and the library both denied, the photo is optional', async () => {
  const { app, stored } = await openSheetWithRunTicked();
  jest
    .spyOn(jest.requireMock('expo-image-picker'), 'requestMediaLibraryPermissionsAsync')
    .mockResolvedValue({ granted: false });
  await app.press('Camera');
  await app.screen.findByText('Choose a photo from your library instead.');
  await app.press('Library');
  await app.screen.findByText('Photo is optional');

  await app.press('Check in · 10 points');
  await app.waitFor(async () => expect(await stored()).toMatchObject([{ points: 10, photoKey: null }]));
});

test('a queued photo outlives the cache folder and a killed app, and is removed once posted', async () => {
  const { app, sam, stored } = await openSheetWithRunTicked();
  const cache = join(hardware.folder, 'cache');
  const size = { width: 800, height: 600 };
  const waitingFiles = () => readdirSync(join(hardware.folder, 'documents', 'waiting-photos', sam.id));
  mkdirSync(cache);
  await sharp({ create: { ...size, channels: 3, background: '#47633f' } }).toFile(join(cache, 'run.jpg'));
  hardware.libraryPhoto = { uri: `file://${join(cache, 'run.jpg')}`, ...size };

  await app.setOnline(false);
  await app.press('Library');
  await app.screen.findByRole('button', { name: 'Remove photo' });
  await app.press('Check in · 10 points');
  await app.waitFor(() => expect([...hardware.storage.keys()].join()).toContain('outbox:checkin'));
  rmSync(cache, { recursive: true });

  const relaunched = await launchApp();
  expect(waitingFiles()).toHaveLength(1);
  await relaunched.setOnline(true);
  await relaunched.waitFor(() => expect(waitingFiles()).toEqual([]));
  expect(await stored()).toMatchObject([{ points: 10, photo: size }]);
});
