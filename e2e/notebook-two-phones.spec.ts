import { expect, ok, type Phone } from './support/fixtures';
import { inspect } from './support/inspect';
import { entries, entry, ENTRY_FIELD, seedNotes } from './support/notebook';
import { ANSWER_FIELD, confirm, save, serverTexts, test } from './support/notebook-steps';

const setAside = (phone: Phone) => phone.page.getByTestId('set-aside').filter({ visible: true });

test('text and answers that lose to another phone are offered on both', async ({ sam, openNotebook, travelTo }) => {
  test.slow();
  await seedNotes(sam, [{ text: 'Call Dad', at: '2027-01-05T08:00Z' }]);
  const [first, second] = [await openNotebook(), await openNotebook()];
  for (const [phone, words, time] of [
    [first, 'tonight', '09'],
    [second, 'on Sunday', '10'],
  ] as const) {
    await entry(phone, 'Call Dad').tap();
    await phone.goOffline();
    await travelTo(`2027-01-06T${time}:00Z`);
    await phone.button('Mark answered').tap();
    await phone.field(ANSWER_FIELD).fill(`He rings ${words}`);
    await phone.button('Save').tap();
    await save(phone, `Call Dad ${words}`);
  }
  for (const phone of [first, second]) await phone.goOnline();
  for (const phone of [first, second]) {
    await expect(setAside(phone)).toHaveText([/Call Dad tonight/, /He rings tonight/]);
    await expect(entries(phone)).toHaveText([/^Call Dad on Sunday.*He rings on Sunday/]);
  }
  await inspect(first, 'notebook-set-aside', 'Call Dad tonight');

  await first.button('Keep as its own entry').first().tap();
  await expect(setAside(second)).toHaveCount(1);
  await second.button('Discard').tap();
  await confirm(second, 'Discard');
  await expect(setAside(first)).toHaveCount(0);
  expect(await serverTexts(sam)).toEqual(['Call Dad tonight', 'Call Dad on Sunday']);
  expect(JSON.stringify(await ok(sam.get('/me/export')))).not.toContain('He rings tonight');
});

test('he sees that an entry was rewritten or deleted elsewhere before he saves', async ({ sam, openNotebook }) => {
  const { id } = await ok(sam.post('/notes', { text: 'Call Dad' }));
  const phone = await openNotebook();
  await entry(phone, 'Call Dad').tap();
  await phone.field(ENTRY_FIELD).fill('Call Dad tonight');
  await ok(sam.patch(`/notes/${id}`, { text: 'Visit Dad' }));
  await expect(phone.page.getByRole('alert')).toContainText(/changed on another phone.*Visit Dad/);
  await inspect(phone, 'note-changed', 'Visit Dad');
  await phone.button('Save').tap();
  await confirm(phone, 'Keep both');
  await expect.poll(async () => (await serverTexts(sam)).sort()).toEqual(['Call Dad tonight', 'Visit Dad']);

  await entry(phone, 'Visit Dad').tap();
  await phone.field(ENTRY_FIELD).fill('Visit Dad in May');
  await phone.button('Back').tap();
  await ok(sam.delete(`/notes/${id}`));
  await phone.button(/^Unsaved edit/).tap();
  await expect(phone.text('This entry was deleted on another phone')).toBeVisible();
  await phone.button('Save').tap();
  await confirm(phone, 'Bring it back');
  await expect.poll(async () => (await serverTexts(sam)).sort()).toEqual(['Call Dad tonight', 'Visit Dad in May']);
});

test('an unsaved answer is kept, and does not replace another phone’s unasked', async ({ sam, openNotebook }) => {
  const { id } = await ok(sam.post('/notes', { text: 'Work for Ben' }));
  const phone = await openNotebook();
  await entry(phone, 'Work for Ben').tap();
  await phone.button('Mark answered').tap();
  await phone.field(ANSWER_FIELD).fill('Mine');
  await phone.button('Back').tap();
  await expect(phone.field(ENTRY_FIELD)).toBeVisible();
  await phone.button('Back').tap();
  await ok(sam.patch(`/notes/${id}`, { answer: { date: '2027-01-06', text: 'Theirs' } }));
  await phone.button(/^Unsaved answer/).tap();
  await expect(phone.text('This answer changed on another phone')).toBeVisible();
  await phone.button('Save').tap();
  await confirm(phone, 'Replace it with mine');
  await expect.poll(async () => (await ok(sam.get('/notes'))).items[0].answer.text).toBe('Mine');
});
