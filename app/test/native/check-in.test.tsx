import { killApp, launchApp, runInBackground, signUpElsewhere } from './support/app';
import { Directory, Paths } from './support/file-system';
import { createGroup, openFeed } from './support/group';
import { hardware } from './support/hardware';
import { notificationCentre as centre } from './support/notifications';
import { signedIn } from './support/reminders';

const SENT_SIZE = { width: 1600, height: 1200 };

async function openSheetWithRunTicked(fields = {}) {
  const { app, sam, group } = await signedIn({ prepare: async (sam) => ({ group: await createGroup(sam, fields) }) });
  const stored = async () => (await sam.api.get(`/groups/${group.id}/checkins`)).data.items;
  const waitingFiles = () => new Directory(Paths.document, 'waiting-photos', sam.id).list();
  await openFeed(app);
  await app.press('Check in');
  await app.press(/^Run/, 'checkbox');
  return { app, group, stored, waitingFiles };
}

async function queueWithPhoto(app) {
  await app.setOnline(false);
  await app.press('Library');
  await app.screen.findByRole('button', { name: 'Remove photo' });
  await app.press('Check in · 10 points');
  await app.waitFor(() => expect([...hardware.storage.keys()].join()).toContain('outbox:checkin'));
}

test('the camera is asked for when he taps it, and its original does not stay in the cache', async () => {
  const { app, stored } = await openSheetWithRunTicked();
  expect(hardware.cameraPrompts).toBe(0);
  await app.press('Camera');
  await app.screen.findByRole('button', { name: 'Take photo', disabled: false });
  await app.press('Take photo');
  await app.screen.findByRole('button', { name: 'Remove photo' });
  expect([hardware.cameraPrompts, Paths.cache.list()]).toEqual([1, []]);
  await app.press('Check in · 10 points');
  await app.waitFor(async () => expect(await stored()).toMatchObject([{ photo: SENT_SIZE }]));
});

test('with the camera refused and the library closed, the photo is optional', async () => {
  const { app, stored } = await openSheetWithRunTicked();
  Object.assign(hardware, { allowsCamera: false, choosesPhoto: false });
  await app.press('Camera');
  await app.screen.findByText('Choose a photo from your library instead.');
  await app.press('Library');
  await app.screen.findByText('Photo is optional');

  await app.press('Check in · 10 points');
  await app.waitFor(async () => expect(await stored()).toMatchObject([{ points: 10, photoKey: null }]));
});

test('a queued photo outlives the cache folder and a killed app', async () => {
  const { app, stored, waitingFiles } = await openSheetWithRunTicked();
  await queueWithPhoto(app);
  Paths.cache.delete();

  const relaunched = await launchApp();
  expect(waitingFiles()).toHaveLength(1);
  await relaunched.setOnline(true);
  await relaunched.waitFor(async () => expect(await stored()).toMatchObject([{ points: 10, photo: SENT_SIZE }]));
});

test('with the app closed, the background task sends a queued check-in and brings a request to join', async () => {
  const { app, group, stored } = await openSheetWithRunTicked({ policy: 'approval' });
  await queueWithPhoto(app);
  await killApp();
  await (await signUpElsewhere('Dan')).api.post('/groups/join', { code: group.inviteCode });
  expect([await stored(), centre.presented]).toEqual([[], []]);

  hardware.online = true;
  await runInBackground();
  expect(await stored()).toMatchObject([{ points: 10, photo: SENT_SIZE }]);
  expect(centre.presented).toMatchObject([{ content: { title: 'Dawn Runners', body: 'Dan asked to join.' } }]);
});
