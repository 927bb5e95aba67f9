import { expect, ok, test, type Member, type Phone } from './support/fixtures';

test.use({ now: '2026-06-15T09:00:00Z' });

const DAILY = [0, 1, 2, 3, 4, 5, 6];

async function habitDoneOn(man: Member, days: number[], weekdays = DAILY) {
  const { id } = await ok(man.post('/habits', { name: 'Run', weekdays, createdAt: '2026-06-01T06:00:00Z' }));
  for (const day of days)
    await ok(man.put(`/habits/${id}/logs/2026-06-${String(day).padStart(2, '0')}`, { done: true }));
}

const checkbox = (phone: Phone, name = 'Run, done today') => phone.page.getByRole('checkbox', { name, exact: true });
const filledDays = (phone: Phone) => phone.page.getByLabel(/\d+ \w+, done$/);
const onServer = async (man: Member) => (await ok(man.get('/habits'))).items;

test('acceptance 11: a daily habit done on the last 3 days shows a streak of 3, and fills those days', async ({
  server,
  openPhone,
}) => {
  const sam = await server.signUp();
  const phone = await openPhone(sam);
  await phone.openTab('Habits');
  await expect(phone.text('Start with one small habit')).toBeVisible();
  await phone.button('Add habit').tap();
  await phone.field('Name').fill('x'.repeat(41));
  await phone.button('Save habit').tap();
  await expect(phone.text('The name is 1 character too long (40 at most).')).toBeVisible();
  await phone.field('Name').fill('Run');
  await phone.button('Save habit').tap();

  await checkbox(phone).tap();
  await phone.text('Run').tap();
  await phone.button('Sunday 14 June').tap();
  await phone.button('Saturday 13 June').tap();
  await expect(filledDays(phone)).toHaveText(['13', '14', '15']);
  await expect(phone.button('Tuesday 16 June')).toHaveCount(0);
  await phone.button('Previous month').tap();
  await expect(phone.text('May 2026')).toBeVisible();
  await expect(filledDays(phone)).toHaveCount(0);

  await phone.button('Back').tap();
  await expect(phone.text('Streak 3 days · Best 3')).toBeVisible();
  await expect.poll(() => onServer(sam)).toMatchObject([{ name: 'Run', streak: { current: 3, best: 3 } }]);
});

test('a screen left open past midnight offers the new day', async ({ server, openPhone, travelTo }) => {
  const sam = await server.signUp();
  await habitDoneOn(sam, [11, 12, 13, 14, 15]);
  const phone = await openPhone(sam);
  await phone.openTab('Habits');
  await expect(checkbox(phone)).toBeChecked();

  await travelTo('2026-06-16T00:01:00Z');
  await expect(checkbox(phone)).not.toBeChecked();
  await expect(phone.text('Streak 5 days · Best 5')).toBeVisible();
  await checkbox(phone).tap();
  await phone.text('Run').tap();
  await expect(filledDays(phone)).toHaveText(['11', '12', '13', '14', '15', '16']);
});

test('new weekdays keep the history; archiving freezes it; deleting erases it', async ({
  server,
  openPhone,
  travelTo,
}) => {
  const sam = await server.signUp();
  await habitDoneOn(sam, [1, 3, 5, 8, 10, 12], [1, 3, 5]);
  const phone = await openPhone(sam);
  await phone.openTab('Habits');
  await phone.text('Run').tap();
  await phone.button('Edit habit').tap();
  for (const day of ['Sun', 'Tue', 'Thu', 'Sat']) await checkbox(phone, day).tap();
  await phone.button('Save habit').tap();
  await phone.button('Monday 15 June').tap();
  await phone.button(/^Archive habit/).tap();
  await expect.poll(() => onServer(sam)).toMatchObject([{ weekdays: DAILY, archived: true, streak: { current: 7 } }]);

  await travelTo('2026-06-20T09:00:00Z');
  await phone.button('Restore habit').tap();
  await phone.button('Back').tap();
  await expect(phone.text('Streak 7 days · Best 7')).toBeVisible();
  await expect(checkbox(phone)).not.toBeChecked();

  await phone.text('Run').tap();
  await phone.button('Delete habit').tap();
  await phone.button('Delete').tap();
  await expect(phone.text('Start with one small habit')).toBeVisible();
  await expect.poll(() => onServer(sam)).toEqual([]);
});
