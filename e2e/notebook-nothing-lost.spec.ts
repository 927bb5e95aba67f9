import { expect } from './support/fixtures';
import { entries, entry, ENTRY_FIELD, seedNotes } from './support/notebook';
import { confirm, EMPTY, relaunch, save, serverTexts, test, unsent } from './support/notebook-steps';

for (const signedOutBetween of [false, true])
  test(`offline writing outlives a killed app${signedOutBetween ? ' and a 401' : ''}`, async ({
    server,
    sam,
    openNotebook,
  }) => {
    const phone = await openNotebook();
    await phone.goOffline();
    await phone.button('Write').tap();
    await save(phone, 'Call Dad');
    await entry(phone, 'Call Dad').tap();
    await save(phone, 'Call Dad tonight');
    await relaunch(phone);
    await expect(unsent(phone)).toBeVisible();

    if (signedOutBetween) await server.ctx.write((trx) => trx.deleteFrom('sessions').execute());
    await phone.goOnline();
    if (signedOutBetween) {
      await phone.signIn(sam);
      await phone.openTab('Notebook');
    }
    await expect(entries(phone)).toHaveText([/^Call Dad tonight/]);
    await expect(unsent(phone)).toHaveCount(0);
    expect(await server.ctx.db.selectFrom('notes').select('text').execute()).toEqual([{ text: 'Call Dad tonight' }]);
  });

test('a draft outlives going back, a killed app and a 401', async ({ server, sam, openNotebook }) => {
  const phone = await openNotebook();
  await phone.button('Write').tap();
  await phone.field(ENTRY_FIELD).fill('Half a thought');
  await phone.button('Back').tap();
  await phone.button(/^Draft/).tap();
  await expect(phone.field(ENTRY_FIELD)).toHaveValue('Half a thought');
  await phone.field('Tag (optional)').fill('work');
  await phone.page.waitForTimeout(300);

  await relaunch(phone);
  await phone.button('Write').tap();
  await expect(phone.field('Tag (optional)')).toHaveValue('work');
  await expect(phone.field(ENTRY_FIELD)).toBeFocused();
  await phone.page.keyboard.type(', and more');
  await phone.goOffline();
  await server.ctx.write((trx) => trx.deleteFrom('sessions').execute());
  await phone.goOnline();
  await phone.signIn(sam);
  await phone.openTab('Notebook');
  await phone.button('Write').tap();
  await expect(phone.field(ENTRY_FIELD)).toHaveValue('Half a thought, and more');
  await phone.button('Save').tap();
  await expect(entry(phone, 'Half a thought, and more')).toBeVisible();
  await expect(phone.button(/^Draft/)).toHaveCount(0);
});

test('an entry edited offline stays deleted when another phone deleted it later', async ({
  sam,
  openNotebook,
  travelTo,
}) => {
  await seedNotes(sam, [{ text: 'Call Dad', at: '2027-01-05T08:00Z' }]);
  const [away, home] = [await openNotebook(), await openNotebook()];
  await entry(away, 'Call Dad').tap();
  await away.goOffline();
  await travelTo('2027-01-06T09:00Z');
  await save(away, 'Call Dad tonight');
  await travelTo('2027-01-06T10:00Z');
  await entry(home, 'Call Dad').tap();
  await home.button('Delete').tap();
  await confirm(home, 'Delete');
  await expect.poll(() => serverTexts(sam)).toEqual([]);
  await travelTo('2027-01-06T11:00Z');
  await away.goOnline();
  for (const phone of [away, home]) await expect(phone.text(EMPTY)).toBeVisible();
  expect(await serverTexts(sam)).toEqual([]);
});

test('with storage full he is told, no save is claimed, and his text stays', async ({ sam, openNotebook }) => {
  const phone = await openNotebook();
  await phone.button('Write').tap();
  const freeSpace = await phone.page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await phone.field(ENTRY_FIELD).fill('No room for this');
  await phone.button('Save').tap();
  await expect(phone.text(/^Not saved: this phone’s storage is full/)).toBeVisible();
  await expect(phone.text('Saved')).toHaveCount(0);
  await phone.button('Back').tap();
  await confirm(phone, 'Keep editing');
  expect(await serverTexts(sam)).toEqual([]);

  await freeSpace.evaluate((free) => free());
  await phone.button('Save').tap();
  await expect.poll(() => serverTexts(sam)).toEqual(['No room for this']);
});
