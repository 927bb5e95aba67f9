import { portionTitle } from '@mens-social/core/scripture/portion';
import { SHIPPED } from '../server/src/bibles/library';
import { publishVerses } from '../server/src/reading/publish';
import { textsOf } from '../server/src/reading/translate';
import { createGroup } from '../server/test/support/groups';
import { expect, ok, test, type Phone } from './support/fixtures';
import { inspect } from './support/inspect';
import { seedNotes } from './support/notebook';
import { fromMenu, setPin } from './support/notebook-steps';

const verse = (phone: Phone, words: RegExp) => phone.page.getByRole('checkbox', { name: words });
const heading = (phone: Phone, name: string) => phone.page.getByRole('heading', { name, exact: true });

test('he picks a chapter, reads on across books, and another phone opens where he stopped', async ({
  server,
  openPhone,
}) => {
  const man = await server.signUp();
  const phone = await openPhone(man);
  await phone.launch('/app/today/bible');
  await inspect(phone, 'reader-books', 'Old Testament');
  await phone.button('Job').tap();
  await inspect(phone, 'reader-chapters', 'All books');
  await phone.button('Job 42').tap();
  await phone.button('Next chapter: Psalm 1').tap();
  await inspect(phone, 'reader-poetry', verse(phone, /Blessed is the man/));

  await phone.button('Books and chapters').tap();
  await phone.field('Book or reference').fill('Mark 17');
  await phone.field('Book or reference').press('Enter');
  await expect(phone.text(/There is no Mark 17/)).toBeVisible();
  await phone.field('Book or reference').fill('ps 119');
  await phone.button('Open Psalm 119').tap();
  const lamp = verse(phone, /Your word is a lamp/);
  await lamp.evaluate((span) => span.scrollIntoView());
  const place = async () => (await ok(man.get('/me/export'))).readingPlaces[0]?.reference;
  await expect.poll(place).toBe('Psalm 119:105');

  await phone.goOffline();
  await phone.launch('/app/today/chapter/Job 42');
  await expect(verse(phone, /Then Job answered/)).toBeVisible();
  await phone.button('Previous chapter: Job 41').tap();
  await inspect(phone, 'reader-offline', 'This needs a connection');

  const second = await openPhone(man);
  await expect.poll(() => second.stored()).toContain('Psalm 119:105');
  await second.launch('/app/today/chapter/Psalm 119');
  await expect(verse(second, /Your word is a lamp/)).toBeInViewport();
});

test.describe('in Lent', () => {
  test.use({ now: '2027-02-22T07:00:00Z' });

  test('offline, he reads the day’s portion, finds what he wrote, catches up and checks in', async ({
    server,
    openPhone,
  }) => {
    const man = await server.signUp();
    const habits = [{ name: 'Read', points: 10, weekdays: [1, 2, 3, 4, 5, 6], reading: 'Mark' }];
    const group = await createGroup(man, [], {
      name: 'Lent with Mark',
      startDate: '2027-02-10',
      endDate: '2027-03-27',
      habits,
    });
    const { items } = await ok(man.get(`${group.path}/readings?from=2027-02-10&to=2027-03-27`));
    const [first, today, later] = [0, 10, 22].map((day) => portionTitle(items[day].passages));
    const written = today.split('-')[0];
    await seedNotes(man, [
      { text: 'He is in the boat.', verse: { date: null, reference: written }, at: '2027-02-20T07:00Z' },
    ]);
    const phone = await openPhone(man);
    await expect.poll(() => phone.stored()).toMatch(/scripture:chapter:Mark 9/);
    await expect.poll(() => phone.stored()).toContain('Lent with Mark');
    await phone.goOffline();

    await phone.launch(`/app/groups/${group.id}/reading/2027-02-22`);
    await expect(heading(phone, today)).toBeVisible();
    await inspect(phone, 'reader-portion', 'Lent with Mark · Day 11 of 40');
    await verse(phone, /You wrote on this verse/).press('Space');
    await inspect(phone, 'reader-written', 'He is in the boat.');
    await phone.page.getByRole('checkbox').nth(3).tap();
    await inspect(phone, 'reader-selected', 'Share');

    await phone.button('See the whole plan').tap();
    await expect(phone.text(/The rest need a connection/)).toBeVisible();
    await phone.button(new RegExp(`^${later}`)).tap();
    await expect(phone.page.getByRole('checkbox').first()).toBeVisible();
    await expect(phone.button(/^Done/)).toHaveCount(0);

    await phone.goOnline();
    await phone.button('See the whole plan').tap();
    await inspect(phone, 'reading-plan', 'Lent with Mark · 40 readings');
    await phone.button(new RegExp(`^${first}`)).tap();
    await expect(verse(phone, /The beginning of the Good News/)).toBeVisible();
    await phone.button('Back').tap();
    await phone.button(/Today$/).tap();
    await phone.button(/^Done/).tap();
    await expect(phone.page.getByRole('dialog').getByRole('checkbox', { name: /^Read/ })).toBeVisible();
  });
});

test('a kept verse follows the editor’s correction, and Share sends the words that he picked', async ({
  server,
  openPhone,
}) => {
  const publish = (text) =>
    publishVerses(server.ctx, [
      { date: '2027-01-06', reference: 'John 11:35', text, translation: 'WEB', reflection: 'Weep.' },
    ]);
  await publish('Jesus wpet aloud.');
  const man = await server.signUp();
  // As release 1.1.0 stored them: one that an import has since corrected, and one that only the editor had.
  const records = [
    { id: 'John 3:16', value: { text: 'For God so lvoed.', translation: 'WEB' }, at: 1 },
    { id: 'John 1:1', value: { text: 'As the editor typed it.', translation: 'XYZ' }, at: 2 },
  ];
  await ok(man.post('/sync/keptVerses', { records }));
  const phone = await openPhone(man, { permissions: ['clipboard-read', 'clipboard-write'] });
  await phone.serveCoffee();
  await phone.button('Keep this verse').tap();
  await phone.button('Read the whole chapter').tap();
  await verse(phone, /Jesus wept/).tap();
  await phone.button('Share this verse').tap();
  await phone.button('Share as text').tap();
  await expect(phone.text('Verse copied')).toBeVisible();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe('Jesus wept.\n\nJohn 11:35 (WEB)');

  await publish('Jesus wept aloud.');
  await phone.launch('/app/today/kept');
  await expect(phone.page.getByTestId('kept-verse')).toContainText([
    'Jesus wept aloud.',
    'As the editor typed it.',
    textsOf(SHIPPED, 'John 3:16').WEB,
  ]);
});

test('after the clock leaps with no foreground event, a tick and a pour count for the new day', async ({
  server,
  openPhone,
}) => {
  const man = await server.signUp();
  await ok(man.post('/habits', { name: 'Run', weekdays: [0, 1, 2, 3, 4, 5, 6] }));
  const phone = await openPhone(man);
  const leapTo = async (moment) => {
    server.clock.set(moment);
    await phone.context.clock.setSystemTime(new Date(moment));
  };
  await expect(phone.page.getByTestId('coffee-card')).toBeVisible();
  await leapTo('2027-01-07T07:00:00Z');
  await phone.serveCoffee();
  await expect(phone.text((await ok(man.get('/verse/today'))).verse.reflection)).toBeVisible();

  await phone.openTab('Habits');
  const run = phone.page.getByRole('checkbox', { name: /Run/ });
  await expect(run).toBeVisible();
  await leapTo('2027-01-08T07:00:00Z');
  await run.tap();
  const ticks = async () => (await ok(man.get('/sync/changes'))).records.changed;
  await expect.poll(ticks).toMatchObject({
    reads: [{ id: '2027-01-07' }],
    ticks: [{ id: expect.stringContaining('2027-01-08') }],
  });
});

test('with storage full he pours, reads and it counts', async ({ server, openPhone }) => {
  const man = await server.signUp();
  const phone = await openPhone(man);
  await expect(phone.page.getByTestId('coffee-card')).toBeVisible();
  await phone.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
  await phone.serveCoffee();
  const { verse: todays, read } = await ok(man.get('/verse/today'));
  expect(read).toBe(true);
  await expect(phone.text(todays.reflection)).toBeVisible();
});

test('a locked notebook marks no verse', async ({ server, openPhone }) => {
  const man = await server.signUp();
  const { reference } = (await ok(man.get('/verse/today'))).verse;
  await seedNotes(man, [{ text: 'Private.', verse: { date: null, reference }, at: '2027-01-05T07:00Z' }]);
  const phone = await openPhone(man);
  await phone.serveCoffee();
  await phone.button('Read the whole chapter').tap();
  const marked = verse(phone, /You wrote on this verse/);
  await expect(marked.first()).toBeVisible();

  await phone.button('Back').tap();
  await phone.openTab('Notebook');
  await setPin(phone, '2580');
  await fromMenu(phone, 'Lock now');
  await phone.openTab('Today');
  await phone.button('Read the whole chapter').tap();
  await phone.page.getByTestId('highlighted-verse').first().tap();
  await expect(phone.button('Keep this verse')).toBeVisible();
  await expect(marked.or(phone.text('Private.'))).toHaveCount(0);
});
