import { existsSync, readFileSync } from 'node:fs';
import { createGroup, openFeed } from './support/group';
import { hardware } from './support/hardware';
import { signedIn } from './support/reminders';

const withEntry = (sam) => sam.api.post('/notes', { text: 'Call Dad' }).then(() => ({}));

async function nextSharedFile(app) {
  await app.waitFor(() => expect(hardware.shared).toHaveLength(1));
  return hardware.shared.pop().uri.replace('file://', '');
}

test('an invitation goes to the share sheet with its code and link', async () => {
  const { app, group } = await signedIn({ prepare: async (sam) => ({ group: await createGroup(sam) }) });
  const share = jest.spyOn(require('react-native').Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openFeed(app);
  await app.press('Share');
  await app.waitFor(() =>
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(`/join/${group.inviteCode}`) }),
  );
});

test('his notebook and his data are shared as files, which sign-out deletes', async () => {
  const { app } = await signedIn({ prepare: withEntry });
  await app.press('Notebook', 'tab');
  await app.screen.findByText('Call Dad');
  await app.press('Notebook options');
  await app.press('Export notebook');
  const notebook = await nextSharedFile(app);
  await app.press('Profile', 'tab');
  await app.press('Download my data');
  const files = [notebook, await nextSharedFile(app)];
  for (const file of files) expect(readFileSync(file, 'utf8')).toContain('Call Dad');

  await app.signOut();
  await app.waitFor(() => expect(files.filter(existsSync)).toEqual([]));
});

test('a book goes to the print sheet', async () => {
  const { app } = await signedIn({ prepare: withEntry });
  await app.press('Notebook', 'tab');
  await app.screen.findByText('Call Dad');
  await app.press('Notebook options');
  await app.press('Print a book');
  await app.press('Print or save as PDF');
  await app.waitFor(() => expect(hardware.printed).toEqual([expect.stringContaining('Call Dad')]));
});

test('the time picker works on a present day with no clock change, and the date picker sets a day', async () => {
  const { app, sam } = await signedIn({ now: '2027-03-28T10:00:00Z' });
  const picker = () => app.screen.UNSAFE_getAllByType('DateTimePickerModal').find(({ props }) => props.isVisible);
  await app.press('Profile', 'tab');
  await app.press('Verse reminder time');
  expect(picker().props.date).toEqual(new Date('2027-03-29T07:00+02:00'));
  app.fireEvent(picker(), 'confirm', new Date('2027-03-29T02:30+02:00'));
  await app.waitFor(async () => expect((await sam.api.get('/me/settings')).data.verseReminderTime).toBe('02:30'));

  await app.press(/^Groups/, 'tab');
  await app.press('Add a group');
  await app.press('Create');
  await app.press('Start date');
  app.fireEvent(picker(), 'confirm', new Date('2027-04-01T00:10+02:00'));
  await app.screen.findByText('Thu 1 Apr 2027');
});
