import { createGroup } from '../server/test/support/groups';
import { expect, ok } from './support/fixtures';
import { inspect } from './support/inspect';
import { entries, entry, ENTRY_FIELD, searchBox, seedNotes } from './support/notebook';
import { confirm, downloaded, fromMenu, save, test } from './support/notebook-steps';

const VERSE_FIELD = 'Verse (optional)';

test('one field links a suggestion or any typed passage, offline too', async ({ sam, openNotebook, travelTo }) => {
  const earlier = (await ok(sam.get('/verse/today'))).verse;
  await ok(sam.post('/verse/read', {}));
  await travelTo('2027-01-08T07:00Z');
  const { verse } = await ok(sam.get('/verse/today'));
  await ok(sam.post('/verse/read', {}));
  await createGroup(sam, [], { startDate: '2027-01-03', habits: [{ name: 'Read', points: 5, reading: 'Mark' }] });
  const links = async () => (await ok(sam.get('/notes'))).items.map((note) => [note.verseReference, note.verseDate]);
  const phone = await openNotebook();
  const linked = phone.page.getByTestId('linked-verse');
  const suggestions = phone.page.getByRole('group', { name: 'Suggested verses' }).getByRole('button');

  await phone.button('Write').tap();
  await expect(suggestions).toHaveText([`Today · ${verse.reference}`, /^Group · Mark \d/, earlier.reference]);
  await inspect(phone, 'note-verse-field', suggestions);
  await suggestions.last().tap();
  await expect(linked).toContainText(earlier.text);
  await save(phone, 'Still on my mind');
  await expect.poll(links).toEqual([[earlier.reference, '2027-01-06']]);

  await entries(phone).tap();
  await phone.field(ENTRY_FIELD).fill('Mk 1:35. He rose before dawn, and so can I.');
  await inspect(phone, 'note-verse-offer', 'Link Mark 1:35 instead');
  await phone.button('Link Mark 1:35 instead').tap();
  await expect(linked).toContainText(/Mark 1:35.*prayed/);
  await phone.button('Remove the verse').tap();
  await phone.goOffline();
  await phone.field(VERSE_FIELD).fill('mk 1:99');
  await phone.button('Save').tap();
  await inspect(phone, 'note-verse-refused', /Mark 1 ends at verse 45/);
  await phone.field(VERSE_FIELD).fill('ps 119');
  await phone.field(VERSE_FIELD).press('Enter');
  await expect(linked).toContainText('Tap the book to read it.');
  await phone.button('Remove the verse').tap();
  await phone.field(VERSE_FIELD).fill('1 pet 5.7');
  await phone.button('Save').tap();
  await searchBox(phone).fill('1 Peter 5');
  await expect(phone.text('1 of 1 entry')).toBeVisible();
  expect(await downloaded(phone, () => fromMenu(phone, 'Export notebook'))).toMatch(
    /last synced on 8 January 2027 at 07:0\d.*1 Peter 5:7/s,
  );
  await phone.goOnline();
  await expect.poll(links).toEqual([['1 Peter 5:7', null]]);
});

test('a missed day opens on the passage that he wrote on, whatever it has now', async ({
  sam,
  openPhone,
  travelTo,
}) => {
  const planned = (await ok(sam.get('/verse/today'))).verse;
  await travelTo('2027-01-08T07:00Z');
  await seedNotes(sam, [
    { text: 'Pray first.', verse: { date: '2027-01-06', reference: 'Mark 1:35' }, at: '2027-01-07T08:00Z' },
    { text: 'Let it go.', verse: { date: null, reference: '1 Peter 5:7' }, at: '2027-01-06T08:00Z' },
  ]);
  const phone = await openPhone(sam);
  await phone.openTab('Notebook');
  await entry(phone, 'Pray first.').waitFor();
  await phone.stored();
  await phone.launch('/app/today/history/2027-01-06');
  await expect(phone.page.getByTestId('what-you-wrote')).toHaveText(
    'What you wrotePray first.On 1 Peter 5:7Let it go.',
  );
  await inspect(phone, 'day-written-on', /Mark 1:35/);
  await expect(phone.text(planned.text)).toHaveCount(0);
});

test('a draft with only a tag is shown, and sign-out lets him discard it', async ({ openNotebook }) => {
  const phone = await openNotebook();
  await phone.button('Write').tap();
  await phone.field('Tag (optional)').fill('prayer');
  await phone.stored();
  await phone.launch();
  await phone.openTab('Notebook');
  await expect(phone.text('No words yet')).toBeVisible();
  await phone.openTab('Profile');
  await phone.button('Sign out').tap();
  await confirm(phone, 'See what it is');
  await inspect(phone, 'sign-out-review', 'Only on this phone');
  await confirm(phone, 'Notebook: draft');
  await inspect(phone, 'sign-out-discard', /prayer/);
  await confirm(phone, 'Discard');
  await phone.button('Sign out').tap();
  await expect(phone.text('Everything is saved to your account.')).toBeVisible();
});
