import { answer } from './support/dialogs';
import { expect, ok, test } from './support/fixtures';
import { SMALL_PHONE } from './support/inspect';
import { ENTRY_FIELD } from './support/notebook';

test('a double tap is one action, whatever its first half puts under the finger', async ({ server, openPhone }) => {
  const sam = await server.signUp();
  await ok(sam.post('/habits', { name: 'Lift', weekdays: [0, 1, 2, 3, 4, 5, 6] }));
  await ok(sam.post('/notes', { text: 'Call Dad' }));
  const phone = await openPhone(sam, { reducedMotion: 'no-preference' });

  await phone.openTab('Notebook');
  await phone.swipe(phone.text('Call Dad'), { x: -170 });
  await phone.tapTwice(phone.button('Delete'));
  await answer(phone, 'Delete');
  await expect(phone.text('Call Dad')).toBeHidden();

  await phone.openTab('Habits');
  await phone.tapTwice(phone.page.getByRole('checkbox'));
  await expect(phone.page.getByRole('checkbox')).toBeChecked();
  await phone.text('Lift').tap();
  await phone.tapTwice(phone.button(/^Archive/));
  await phone.page.waitForTimeout(1000);
  await expect.poll(async () => (await ok(sam.get('/habits'))).items).toMatchObject([{ archived: true }]);
});

test('a toast lies between the content and the tab bar, over neither', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.signUp(), { viewport: SMALL_PHONE, reducedMotion: 'reduce' });
  await phone.openTab('Notebook');
  await phone.button('Write').tap();
  await phone.field(ENTRY_FIELD).fill('Call Dad');
  await phone.button('Save').tap();
  await expect(phone.button('Write')).toBeVisible();

  const toast = phone.page.getByRole('status').filter({ hasText: /saved/i });
  const topToBottom = [
    phone.page.getByRole('heading', { name: 'Notebook' }),
    phone.button('Write'),
    toast,
    phone.page.getByRole('tablist'),
  ];
  await expect(async () => {
    const boxes = await Promise.all(topToBottom.map((part) => part.boundingBox()));
    const edges = boxes.flatMap(({ y, height }) => [y, y + height]);
    expect(edges).toEqual(edges.toSorted((a, b) => a - b));
  }).toPass({ timeout: 3000 });
});
