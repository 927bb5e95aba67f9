import { createRequire } from 'node:module';
import { expect, ok, type Phone } from './support/fixtures';
import { inspect } from './support/inspect';
import { entries, entry, ENTRY_FIELD, seedNotes } from './support/notebook';
import { downloaded, fromMenu, relaunch, save, serverTexts, setPin, tapPin, test } from './support/notebook-steps';

const { ADDRESSES } = createRequire(import.meta.url)('../app/src/routes/addresses.ts');
const PIN = '2580';

/** Everything in the page, hidden screens, labels and fields included. */
const wholePage = (phone: Phone) =>
  phone.page.evaluate(
    () =>
      document.documentElement.outerHTML +
      [...document.querySelectorAll<HTMLInputElement>('input, textarea')].map(({ value }) => value),
  );

const secretsIn = async (phone: Phone) => (await wholePage(phone)).match(/.{0,40}zebra.{0,20}/gi) ?? [];

async function stepAway(phone: Phone, ms: number) {
  const show = (value: string) =>
    phone.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await show('hidden');
  await phone.context.clock.fastForward(ms);
  await show('visible');
}

test('no screen of a locked app holds any of his words', async ({ sam, openNotebook }) => {
  test.setTimeout(600_000);
  const { verse } = await ok(sam.get('/verse/today'));
  await ok(sam.post('/verse/read', {}));
  await seedNotes(sam, [
    {
      text: 'Zebra today',
      tag: 'zebra-tag',
      verse: { date: verse.date, reference: verse.reference },
      at: '2027-01-06T06:00Z',
    },
    {
      text: 'Zebra last year',
      pinned: true,
      answer: { date: '2026-02-01', text: 'Zebra answer' },
      at: '2026-01-06T06:00Z',
    },
  ]);
  const habits = [{ name: 'Run', points: 10 }];
  const group = await ok(
    sam.post('/groups', { name: 'Runners', description: '', startDate: verse.date, policy: 'open', habits }),
  );
  const checkIn = await ok(
    sam.post(`/groups/${group.id}/checkins`, { date: verse.date, habitIds: [group.habits[0].id] }),
  );
  const habit = await ok(sam.post('/habits', { name: 'Pray', weekdays: [3] }));
  const values = {
    ...verse,
    noteId: (await ok(sam.get('/notes'))).items[0].id,
    groupId: group.id,
    checkInId: checkIn.id,
    habitId: habit.id,
    userId: sam.id,
    code: group.inviteCode,
  };

  const phone = await openNotebook();
  await phone.button('Write').tap();
  await phone.field(ENTRY_FIELD).fill('Zebra draft');
  await phone.button('Back').tap();
  await setPin(phone, PIN);
  expect(await secretsIn(phone)).not.toEqual([]);
  await fromMenu(phone, 'Lock now');
  await inspect(phone, 'notebook-locked', 'Enter your PIN');
  expect(await secretsIn(phone)).toEqual([]);

  const seen = new Set<string>();
  // A screen with no address of its own is reached only from one that has one.
  for (const pattern of Object.values(ADDRESSES).filter((address) => typeof address === 'string')) {
    const filled = pattern
      .replace(/:(\w+)/g, (_, name) => encodeURIComponent(values[name]))
      .replace(/(?<=[?&])\w+/g, (name) => (name in values ? `${name}=${encodeURIComponent(values[name])}` : ''));
    await phone.page.evaluate((address) => {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/app/${filled}`);
    await phone.page.waitForTimeout(400);
    seen.add(await phone.page.locator('body').innerText());
    expect(await secretsIn(phone), pattern).toEqual([]);
  }
  expect(seen.size).toBeGreaterThan(25);

  await phone.launch('/app/profile');
  await phone.button('Download my data').tap();
  await inspect(phone, 'notebook-unlock-to-download', 'Enter your PIN');
  expect(await downloaded(phone, () => tapPin(phone, PIN))).toContain('Zebra answer');
  await phone.openTab('Today');
  await expect(phone.text('Zebra today')).toBeVisible();
});

test('it locks after a minute away, over whatever is open, and he can still write', async ({ sam, openNotebook }) => {
  await seedNotes(sam, [{ text: 'Zebra entry', tag: 'zebra-tag', at: '2027-01-05T06:00Z' }]);
  const phone = await openNotebook();
  await setPin(phone, PIN);
  await phone.goOffline();
  await entry(phone, 'Zebra entry').tap();
  await phone.field(ENTRY_FIELD).fill('Zebra, half changed');
  await stepAway(phone, 30_000);
  await phone.button('Delete').tap();
  await stepAway(phone, 60_000);
  await expect(phone.text('Enter your PIN')).toBeVisible();
  expect(await secretsIn(phone)).toEqual([]);
  await tapPin(phone, PIN);
  await expect(phone.field(ENTRY_FIELD)).toHaveValue('Zebra, half changed');

  await phone.launch();
  await phone.serveCoffee();
  await phone.button('Write in notebook').tap();
  await expect(phone.field(ENTRY_FIELD)).toBeFocused();
  expect(await secretsIn(phone)).toEqual([]);
  await save(phone, 'Zebra this morning');
  await phone.button('Write in notebook').tap();
  await phone.field(ENTRY_FIELD).fill('Zebra, left on the table');
  await stepAway(phone, 60_000);
  await expect(phone.text('Enter your PIN')).toBeVisible();
  await phone.button('Back').tap();
  await phone.button('Write in notebook').tap();
  await expect(phone.field(ENTRY_FIELD)).toHaveValue('');
  expect(await secretsIn(phone)).toEqual([]);
  await phone.goOnline();
  await expect.poll(() => serverTexts(sam)).toEqual(['Zebra this morning', 'Zebra entry']);
});

test('wrong PINs bring a wait that outlives a restart, and his password lifts the lock', async ({
  sam,
  openNotebook,
}) => {
  await seedNotes(sam, [{ text: 'Zebra entry', at: '2027-01-05T06:00Z' }]);
  const phone = await openNotebook();
  await fromMenu(phone, 'Notebook lock');
  await inspect(phone, 'notebook-lock-off', /not encryption/);
  await phone.button('Set a PIN').tap();
  await tapPin(phone, `${PIN}1111`);
  await inspect(phone, 'notebook-new-pin', /^The two did not match/);
  await tapPin(phone, PIN + PIN);
  await inspect(phone, 'notebook-lock-on', 'The lock is on');

  await relaunch(phone);
  for (let tries = 0; tries < 5; tries++) await phone.field('PIN').fill('0000');
  await expect(phone.text(/^Too many wrong PINs/)).toBeVisible();
  await relaunch(phone);
  await expect(phone.button('2')).toBeDisabled();
  await phone.button('Forgot PIN').tap();
  await phone.field('Password').fill('not his password');
  await phone.button('Remove the lock').tap();
  await inspect(phone, 'notebook-forgot-pin', phone.page.getByRole('alert'));
  expect(await secretsIn(phone)).toEqual([]);
  await phone.field('Password').fill(sam.password);
  await phone.button('Remove the lock').tap();
  await expect(entries(phone)).toHaveCount(1);
  await relaunch(phone);
  await expect(entries(phone)).toHaveCount(1);
});

test('an editor whose entry was saved from another one is locked with the rest', async ({ openNotebook }) => {
  const phone = await openNotebook();
  await setPin(phone, PIN);
  await phone.openTab('Today');
  await phone.serveCoffee();
  await phone.button('Write in notebook').tap();
  await phone.field(ENTRY_FIELD).fill('Zebra');
  await phone.button('Open the verse and reflection').tap();
  await phone.button('Write in notebook').tap();
  await save(phone, 'Zebra, finished');
  await stepAway(phone, 60_000);
  await phone.button('Back').tap();
  await expect(phone.text('Enter your PIN')).toBeVisible();
  expect(await secretsIn(phone)).toEqual([]);
});
