import { replaceEpoch } from '../server/src/sync/epoch';
import { expect } from './support/fixtures';
import { inspect } from './support/inspect';
import { entries, entry, ENTRY_FIELD, seedNotes } from './support/notebook';
import {
  confirm,
  downloaded,
  EMPTY,
  fromMenu,
  relaunch,
  save,
  serverTexts,
  setPin,
  tapPin,
  test,
  unsent,
} from './support/notebook-steps';

test('offline writing outlives a killed app', async ({ sam, openNotebook }) => {
  const phone = await openNotebook();
  await phone.goOffline();
  await phone.button('Write').tap();
  await save(phone, 'Call Dad');
  await entry(phone, 'Call Dad').tap();
  await save(phone, 'Call Dad tonight');
  await relaunch(phone);
  await expect(unsent(phone)).toBeVisible();

  await phone.goOnline();
  await expect(entries(phone)).toHaveText([/^Call Dad tonight/]);
  await expect(unsent(phone)).toHaveCount(0);
  expect(await serverTexts(sam)).toEqual(['Call Dad tonight']);
});

test('a draft outlives going back, a killed app and a 401', async ({ server, sam, openNotebook }) => {
  const phone = await openNotebook();
  await phone.button('Write').tap();
  await phone.field(ENTRY_FIELD).fill('Half a thought');
  await phone.button('Back').tap();
  await phone.button(/^Draft/).tap();
  await expect(phone.field(ENTRY_FIELD)).toHaveValue('Half a thought');
  await phone.field('Tag (optional)').fill('work');
  await expect.poll(() => phone.stored()).toMatch(/Half a thought[^}]*work/);

  await relaunch(phone);
  await phone.button(/^Draft/).tap();
  await expect(phone.field('Tag (optional)')).toHaveValue('work');
  await expect(phone.field(ENTRY_FIELD)).toBeFocused();
  await phone.page.keyboard.type(', and more');
  await phone.goOffline();
  await server.ctx.write((trx) => trx.deleteFrom('sessions').execute());
  await phone.goOnline();
  await phone.signIn(sam);
  await phone.openTab('Notebook');
  await phone.button(/^Draft/).tap();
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

  await expect(home.page.getByTestId('set-aside')).toContainText('Call Dad tonight');
  await home.button('Use this text').tap();
  await expect(entries(away)).toHaveText([/^Call Dad tonight/]);
  await expect(away.page.getByTestId('set-aside')).toHaveCount(0);
});

test('offline with storage full he is told, no save is claimed, and his text stays', async ({ sam, openNotebook }) => {
  const phone = await openNotebook();
  await phone.goOffline();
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
  await phone.goOnline();
  await expect.poll(() => serverTexts(sam)).toEqual(['No room for this']);
});

test('two editors on one verse share one draft', async ({ sam, openPhone }) => {
  const phone = await openPhone(sam);
  await phone.serveCoffee();
  await phone.button('Write in notebook').tap();
  await phone.field(ENTRY_FIELD).fill('Half');
  await phone.button('Open the verse and reflection').tap();
  await phone.button('Write in notebook').tap();
  await expect(phone.field(ENTRY_FIELD)).toHaveValue('Half');
  await phone.field(ENTRY_FIELD).fill('Half, and the rest');
  await phone.button('Save').tap();
  await expect(phone.field(ENTRY_FIELD)).toHaveCount(0);
  await phone.button('Back').tap();
  await expect(phone.field(ENTRY_FIELD)).toHaveValue('Half, and the rest');
  await phone.button('Save').tap();
  await expect(phone.page.getByTestId('what-you-wrote')).toContainText('Half, and the rest');
  await expect.poll(() => serverTexts(sam)).toEqual(['Half, and the rest']);
});

test('drafts stay in view under a chip, block no new entry, and are dated when begun', async ({
  sam,
  openNotebook,
  travelTo,
}) => {
  await seedNotes(sam, [{ text: 'Older', tag: 'prayer', at: '2027-01-02T08:00Z' }]);
  const phone = await openNotebook();
  for (const text of ['First thought', 'Second thought']) {
    await phone.button('Write').tap();
    await expect(phone.field(ENTRY_FIELD)).toHaveValue('');
    await phone.page.keyboard.type(text);
    await phone.button('Back').tap();
    await phone.button('prayer 1').tap();
  }
  await expect(phone.button(/^Draft/)).toHaveText([/Second thought/, /First thought/]);
  await travelTo('2027-01-07T08:00Z');
  await phone.button('All').tap();
  await phone.button(/^Draft · Yesterday.*First/).tap();
  await expect(phone.text('Wed 6 Jan 2027')).toBeVisible();
  await phone.doubleTap(phone.button('Save'));
  await expect(entry(phone, 'First thought')).toHaveText([/Yesterday$/]);
  await expect(phone.button(/^Draft/)).toHaveCount(1);
});

test('an export of a half-synced notebook says so, or fetches the rest', async ({ server, sam, openPhone }) => {
  await seedNotes(
    sam,
    Array.from({ length: 1200 }, (_, n) => ({ text: `Entry ${n}.`, at: server.clock.now() - n * 1000 })),
  );
  const phone = await openPhone();
  let pulls = 0;
  const isPull = (url: URL) => url.pathname.startsWith('/sync');
  await phone.context.route(isPull, (route) => (++pulls > 1 ? route.abort() : route.fallback()));
  await phone.signIn(sam);
  await phone.openTab('Notebook');
  await expect(phone.text('1000 entries')).toBeVisible();
  await fromMenu(phone, 'Export notebook');
  await expect(phone.text('This phone has only part of your notebook')).toBeVisible();
  expect(await downloaded(phone, () => confirm(phone, 'Export this part'))).toMatch(/^# Notebook \(partial\)/);

  await phone.button('Notebook options').tap();
  await phone.context.unroute(isPull);
  expect(await downloaded(phone, () => confirm(phone, 'Export notebook'))).toMatch(/^# Notebook\n\n1200 entries\n/);
});

test('unsent writing names a failing server as the cause, and goes at a tap', async ({ sam, openNotebook }) => {
  const phone = await openNotebook();
  const json = { code: 'internal', message: 'The server has a fault.' };
  await phone.context.route('**/sync/notes', (route) =>
    route.fulfill({ status: 500, json, headers: { 'x-server-time': '1' } }),
  );
  await phone.button('Write').tap();
  await save(phone, 'Call Dad');
  await expect(async () => {
    await phone.context.clock.fastForward(10_000);
    await expect(phone.text(json.message)).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(phone.text('Offline')).toHaveCount(0);
  await inspect(phone, 'notebook-unsent', json.message);
  await phone.context.unroute('**/sync/notes');
  await phone.button('Retry').tap();
  await expect.poll(() => serverTexts(sam)).toEqual(['Call Dad']);
  await expect(phone.text(json.message)).toHaveCount(0);
});

test('turned away by a restored server, he can save his notebook, behind its lock', async ({
  server,
  sam,
  openNotebook,
}) => {
  await seedNotes(sam, [{ text: 'Sent long ago', at: '2027-01-02T08:00Z' }]);
  const phone = await openNotebook();
  await setPin(phone, '2580');
  await phone.goOffline();
  await phone.button('Write').tap();
  await save(phone, 'Never sent');
  await phone.button('Write').tap();
  await phone.field(ENTRY_FIELD).fill('Never saved');
  await server.ctx.write(async (trx) => {
    await trx.deleteFrom('sessions').execute();
    await replaceEpoch(trx, { lostFrom: null, lostUntil: null });
  });
  await server.restart();
  await phone.goOnline();
  await inspect(phone, 'notebook-rescue', 'Save my notebook');
  await phone.launch();
  await phone.button('Save my notebook').tap();
  expect(await downloaded(phone, () => tapPin(phone, '2580'))).toMatch(
    /Never sent.*Sent long ago.*Drafts.*Never saved/s,
  );
});
