import { DAY_MS } from '@mens-social/core/days';
import { expect, ok } from './support/fixtures';
import { entries, entry, ENTRY_FIELD, searchBox, seedNotes } from './support/notebook';
import {
  confirm,
  downloaded,
  EMPTY,
  fromMenu,
  relaunch,
  save,
  serverTexts,
  swipeOpen,
  test,
} from './support/notebook-steps';

test('acceptance 4: a long entry is blocked; a short one is tagged, edited and deleted', async ({
  sam,
  openNotebook,
}) => {
  const phone = await openNotebook();
  await expect(phone.text(EMPTY)).toBeVisible();
  await phone.button('Write').tap();
  await expect(phone.field(ENTRY_FIELD)).toBeFocused();
  await phone.field(ENTRY_FIELD).fill('a'.repeat(300));
  await expect(phone.text('300/280')).toBeVisible();
  await phone.button('Save').tap();
  await expect(phone.text(/20 characters too long/)).toBeVisible();
  await expect(phone.field(ENTRY_FIELD)).toHaveValue('a'.repeat(300));

  const fifty = 'Pray for Dan every morning before I open my email.';
  expect(fifty).toHaveLength(50);
  await phone.field('Tag (optional)').fill('prayer');
  await save(phone, fifty);
  await phone.button('prayer 1').tap();
  await expect(phone.button('prayer 1')).toHaveAttribute('aria-pressed', 'true');
  await entry(phone, fifty).tap();
  await save(phone, 'Pray for Dan.');
  await expect(entries(phone)).toHaveText([/^Pray for Dan\.prayer/]);
  await expect.poll(() => serverTexts(sam)).toEqual(['Pray for Dan.']);

  await swipeOpen(phone, 'Pray for Dan.');
  await phone.button('Delete').tap();
  await confirm(phone, 'Delete');
  await expect(phone.text(EMPTY)).toBeVisible();
  await expect.poll(() => serverTexts(sam)).toEqual([]);
});

test('from verse to saved thought is two taps, and the entry leads back to its verse', async ({ sam, openPhone }) => {
  const { verse } = await ok(sam.get('/verse/today'));
  const phone = await openPhone(sam);
  await phone.serveCoffee();
  await phone.button('Write in notebook').tap();
  await expect(phone.field(ENTRY_FIELD)).toBeFocused();
  await expect(phone.page.getByTestId('linked-verse')).toHaveText(verse.reference + verse.text);
  await phone.page.keyboard.type('Listen first.');
  await phone.button('Save').tap();

  await phone.openTab('Notebook');
  await entry(phone, verse.reference).tap();
  await phone.button('Open the verse and reflection').tap();
  await expect(phone.text(verse.reflection).last()).toBeVisible();
  await phone.button('Back').last().tap();
  await phone.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.button('Share').tap();
  await expect(phone.text('Entry copied')).toBeVisible();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(
    `Listen first.\n\nOn ${verse.reference}`,
  );
  await phone.button('Remove the verse').tap();
  await save(phone, 'Listen first, always.');
  await expect
    .poll(async () => (await ok(sam.get('/notes'))).items)
    .toMatchObject([{ text: 'Listen first, always.', verseDate: null }]);
});

test('search ignores case, accents and curly quotes, and takes symbols as they are', async ({ sam, openNotebook }) => {
  await seedNotes(sam, [
    { text: 'Oração before work', tag: 'prayer', at: '2027-01-05T08:00Z' },
    { text: 'God’s timing (again) is 100% right', tag: 'work', at: '2027-01-04T08:00Z' },
  ]);
  const phone = await openNotebook();
  for (const [query, highlights] of [
    ['oracao', ['Oração']],
    ["right GOD's", ['God’s', 'right']],
    ['%', ['%']],
    ['(', ['(']],
  ] as const) {
    await searchBox(phone).fill(query);
    await expect(entries(phone).getByTestId('match')).toHaveText(highlights);
    await expect(entries(phone)).toHaveCount(1);
  }
  await phone.button('prayer 1').tap();
  await expect(phone.text('No entries match')).toBeVisible();
  await phone.button('Show all entries').tap();
  await expect(entries(phone)).toHaveCount(2);
});

test('deleting an open row of a long list leaves no other row open', async ({ server, sam, openNotebook }) => {
  const at = (age: number) => server.clock.now() - (age * DAY_MS) / 50;
  await seedNotes(
    sam,
    Array.from({ length: 600 }, (_, age) => ({ text: `Entry ${age}.`, at: at(age) })),
  );
  const phone = await openNotebook();
  await expect(phone.text('600 entries')).toBeVisible();
  await expect.poll(() => phone.stored()).toContain('Entry 599.');
  await relaunch(phone);
  await expect(entry(phone, 'Entry 9.')).toBeAttached();
  const leftEdges = () =>
    entries(phone).evaluateAll((cards) => [
      ...new Set(cards.map((card) => Math.round(card.getBoundingClientRect().x))),
    ]);
  await swipeOpen(phone, 'Entry 1.');
  await phone.button('Delete').tap();
  await confirm(phone, 'Delete');
  await expect(entry(phone, 'Entry 1.')).toHaveCount(0);
  await expect.poll(leftEdges).toEqual([20]);

  await swipeOpen(phone, 'Entry 2.');
  await expect(phone.button('Delete')).toBeVisible();
  await phone.page.mouse.move(200, 600);
  await phone.page.mouse.wheel(0, 4000);
  await expect(entry(phone, 'Entry 2.')).toHaveCount(0);
  await expect.poll(leftEdges).toEqual([20]);
  await expect(phone.button('Delete')).toHaveCount(0);
});

test('a long list mounts only a screenful, and keeps its place, while the editor covers it', async ({
  server,
  sam,
  openNotebook,
}) => {
  await seedNotes(
    sam,
    Array.from({ length: 300 }, (_, age) => ({ text: `Entry ${age}.`, at: server.clock.now() - age * 1000 })),
  );
  const phone = await openNotebook();
  await entry(phone, 'Entry 8.').tap();
  await expect(entries(phone)).toHaveCount(0);
  await save(phone, 'Entry 8. Changed');
  await expect(entry(phone, 'Entry 8. Changed')).toBeInViewport();
  expect(await entries(phone).count()).toBeLessThan(50);
});

test('he pins, merges tags, looks back and exports, all offline', async ({ sam, openNotebook }) => {
  await seedNotes(sam, [
    { text: 'Be *patient*', tag: 'kids', at: '2027-01-05T08:00Z' },
    { text: 'Forgive Dad', tag: 'family', at: '2026-01-06T08:00Z' },
  ]);
  const phone = await openNotebook();
  await expect(phone.button(/On this day.*A year ago.*Forgive Dad/i)).toBeVisible();
  await phone.goOffline();
  await swipeOpen(phone, 'Be *patient*');
  await phone.button('Pin').tap();
  await phone.button('Pinned 1').tap();
  await expect(entries(phone)).toHaveText([/^Be \*patient/]);

  await fromMenu(phone, 'Manage tags');
  await phone.button('kids 1 entry').tap();
  await phone.button('family').tap();
  await phone.button('Merge tags').tap();
  await confirm(phone, 'Merge');
  await expect(phone.button('family 2 entries')).toBeVisible();
  await expect(phone.field('Tag name')).toHaveCount(0);
  await phone.button('Back').tap();

  const markdown = await downloaded(phone, () => fromMenu(phone, 'Export notebook'));
  expect(markdown).toMatch(/## January 2027.*Be \\\*patient\\\*.*Tag: family · Pinned.*## January 2026.*Forgive Dad/s);
});
