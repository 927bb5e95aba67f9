import { addDays, DAY_MS } from '@mens-social/core/days';
import { expect, ok } from './support/fixtures';
import { inspect } from './support/inspect';
import { entries, entry, searchBox, seedNotes } from './support/notebook';
import { ANSWER_FIELD, confirm, fromMenu, relaunch, save, test } from './support/notebook-steps';

test('an entry is marked answered offline, found, edited and unmarked', async ({ sam, openNotebook }) => {
  const verse = (reference: string) => ({ date: null, reference });
  await seedNotes(sam, [
    {
      text: 'Be as patient with my son as God has been with me.',
      tag: 'family',
      pinned: true,
      verse: verse('Psalm 103:13'),
      at: '2026-11-04T08:00Z',
    },
    { text: 'Work for Ben before the spring.', tag: 'prayer', verse: verse('Matthew 7:7'), at: '2026-12-26T08:00Z' },
    { text: 'Finish the job properly, even the part nobody will inspect.', tag: '2026', at: '2026-12-20T08:00Z' },
    { text: 'A wide tag', tag: 'W'.repeat(24), at: '2026-12-01T08:00Z' },
  ]);
  const [phone, other] = [await openNotebook(), await openNotebook()];
  await entry(phone, 'Work for Ben').tap();
  await phone.goOffline();
  await phone.button('Mark answered').tap();
  await phone.field('Date answered').fill('2026-12-25');
  await phone.field(ANSWER_FIELD).fill('He starts on Monday.');
  await phone.button('Save').tap();
  await expect(phone.text('That is before you wrote the entry.')).toBeVisible();
  await phone.field('Date answered').fill('2027-01-05');
  await inspect(phone, 'note-answer', 'Answered after 10 days');
  await phone.button('Save').tap();
  await inspect(phone, 'note-answered', phone.button('Edit the answer'));
  await relaunch(phone);
  await phone.goOnline();

  await expect(entries(other)).toHaveText([
    /^Be as patient/,
    /Answered · after 10 daysHe starts on Monday/,
    /^Finish/,
    /^A wide/,
  ]);
  await expect(other.page.getByRole('heading', { level: 2 })).toHaveText(['Pinned', 'December 2026']);
  await expect(other.button('2026, 1 entry')).toBeVisible();
  await inspect(other, 'notebook-answered', '4 entries');
  await other.button('Answered 1').tap();
  await searchBox(other).fill('monday');
  await expect(entries(other).getByTestId('match')).toHaveText(['Monday']);
  await entries(other).tap();
  await other.button('Edit the answer').tap();
  await other.button('Not answered yet').tap();
  await confirm(other, 'Remove');
  await expect(phone.page.getByTestId('answer')).toHaveCount(0);
});

test('after he has read, one older entry comes back, to be answered or sent away', async ({ sam, openPhone }) => {
  const { verse } = await ok(sam.get('/verse/today'));
  await seedNotes(sam, [
    { text: 'Stop keeping score at home.', verse: { date: null, reference: verse.reference }, at: '2026-08-01T08:00Z' },
    { text: 'Work for Ben before the spring.', at: '2026-12-06T08:00Z' },
  ]);
  const phone = await openPhone(sam);
  const older = (on = phone) => on.page.getByTestId('older-entry');
  await expect(phone.page.getByTestId('coffee-card')).toBeVisible();
  await expect(older()).toHaveCount(0);
  await phone.serveCoffee();
  await phone.button('Write in notebook').tap();
  await save(phone, 'Listen first tonight.');
  await expect(older()).toContainText('5 months ago, on this passageStop keeping score');
  await older().scrollIntoViewIfNeeded();
  await inspect(phone, 'today-older-entry', 'Listen first tonight.');
  await phone.button('Never show again').tap();
  await expect(older()).toHaveCount(0);

  const other = await openPhone(sam);
  await expect(older(other)).toContainText('A month ago you wroteWork for Ben');
  await other.button('Mark answered').tap();
  await other.button('Save').tap();
  await expect(older(other)).toContainText('Answered · after 31 days');
});

test('a year is searched by verse and date, jumped through, and printed, offline', async ({
  sam,
  openNotebook,
  travelTo,
}) => {
  test.slow();
  const sentences = [
    'Ask Dan what he sees in me, and don’t argue with the answer.',
    'Be as patient with my son as God has been with me. He is nine, and I keep expecting forty.',
    'Work for Ben before the spring.',
  ];
  const notes = [];
  for (let n = 0; n < 300; n++) {
    const date = addDays('2027-01-06', n);
    await travelTo(`${date}T08:00Z`);
    const { reference } = await ok(sam.get(`/verse/days/${date}`));
    const answer = n % 15 === 2 ? { date: addDays(date, 9), text: 'He starts on Monday.' } : undefined;
    const text = n === 1 ? '<b>Bold</b> & <img src=x>\nSecond line' : sentences[n % 3];
    notes.push({
      text,
      answer,
      tag: ['family', null, 'prayer'][n % 3],
      verse: { date, reference },
      at: Date.parse(date) + DAY_MS / 4,
    });
  }
  await seedNotes(sam, notes);
  const march = await ok(sam.get('/verse/days/2027-03-12'));
  const phone = await openNotebook();
  await searchBox(phone).fill(march.text);
  await expect(entries(phone)).toHaveCount(1);
  await phone.page.waitForLoadState('networkidle');
  await phone.goOffline();
  await relaunch(phone);
  for (const query of [march.text, '12 Mar', march.reference.replace(/([A-Z][a-z]{2})[a-z]*/, '$1')]) {
    await searchBox(phone).fill(query);
    await expect(entries(phone)).toHaveText([new RegExp(`${march.reference}.*Fri 12`)]);
    await phone.button('Clear search').tap();
  }

  await phone.button('Calendar').tap();
  await inspect(phone, 'notebook-calendar', phone.button('Previous month'));
  while (!(await phone.text('March 2027').isVisible())) await phone.button('Previous month').tap();
  await phone.button('Friday 12 March, has entries').tap();
  await expect(entry(phone, march.reference)).toBeInViewport({ ratio: 1 });

  await relaunch(phone);
  await fromMenu(phone, 'Print a book');
  await inspect(phone, 'notebook-book', '300 entries · 20 answered');
  await phone.button('Print or save as PDF').tap();
  const frame = phone.page.locator('iframe');
  const pages = frame.contentFrame();
  await expect(pages.locator('article .verse')).toHaveCount(300);
  await expect(pages.locator('article').nth(1)).toContainText('<b>Bold</b> & <img src=x>');
  await expect(pages.locator('body')).toContainText(march.text);
  if (process.env.SCREENSHOTS) {
    const paper = await phone.context.newPage();
    await paper.setContent(await frame.getAttribute('srcdoc'));
    await paper.pdf({ path: `${process.env.SCREENSHOTS}/book.pdf`, format: 'A4' });
  }
  await phone.page.getByRole('radio', { name: 'Answered' }).tap();
  await expect(frame).toHaveCount(0);
  await phone.button('Print or save as PDF').tap();
  await expect(pages.locator('aside')).toHaveText(Array(20).fill(/after 9 daysHe starts on Monday/));
});
