import { afterEach, expect, test, vi } from 'vitest';
import { planReminders } from '../src/reminders/plan';

afterEach(() => vi.unstubAllEnvs());

const ALL_ON = { verseReminderTime: '08:00', verseReminderOn: true, nudgesOn: true, groupReminderOn: true };
const group = (fields) => ({
  id: 'g',
  name: 'Dawn Runners',
  startDate: '2026-06-01',
  endDate: null,
  checkedInOn: [],
  habits: [{ active: true }],
  ...fields,
});

function plan({ now = '2026-06-10T06:00', settings = {}, read = [], noVerse = [], groups = [], fired = [] } = {}) {
  const facts = {
    settings: { ...ALL_ON, ...settings },
    hasRead: (day) => read.includes(day),
    hasVerse: (day) => !noVerse.includes(day),
    groups,
  };
  return planReminders(facts, new Date(now).getTime(), fired);
}
const timesOn = (reminders, day) =>
  reminders.filter(({ id }) => id.endsWith(day)).map(({ at }) => new Date(at).toTimeString().slice(0, 5));

test('acceptance 5: 08:00, 12:00 and 21:00 while unread; after reading at 10:00, no nudge until tomorrow', () => {
  expect(timesOn(plan(), '06-10')).toEqual(['08:00', '12:00', '21:00']);
  const afterReading = plan({ now: '2026-06-10T10:00', read: ['2026-06-10'] });
  expect(timesOn(afterReading, '06-10')).toEqual([]);
  expect(timesOn(afterReading, '06-11')).toEqual(['08:00', '12:00', '21:00']);
});

test('a day with no verse has no reminder about one', () => {
  const reminders = plan({ noVerse: ['2026-06-10'], groups: [group()] });
  expect(timesOn(reminders, '06-10')).toEqual(['19:00']);
  expect(timesOn(reminders, '06-11')).toEqual(['08:00', '12:00', '19:00', '21:00']);
});

test('once he has read, the reminder invites a note', () => {
  expect(plan({ read: ['2026-06-10'] })[0]).toMatchObject({
    id: 'verse:2026-06-10',
    body: expect.stringContaining('notebook'),
  });
});

test.each([
  [{ verseReminderTime: '11:59' }, ['11:59', '12:00', '19:00', '21:00']],
  [{ verseReminderTime: '12:00' }, ['12:00', '19:00', '21:00']],
  [{ verseReminderTime: '21:00' }, ['19:00', '21:00']],
  [{ verseReminderOn: false }, ['12:00', '19:00', '21:00']],
  [{ verseReminderOn: false, verseReminderTime: '21:30' }, ['12:00', '19:00', '21:00']],
  [{ nudgesOn: false }, ['08:00', '19:00']],
  [{ groupReminderOn: false }, ['08:00', '12:00', '21:00']],
])('with %o the day holds %o', (settings, times) => {
  expect(timesOn(plan({ settings, groups: [group()] }), '06-10')).toEqual(times);
});

test('a reminder that has gone off today does not return when its time is moved', () => {
  const moved = plan({
    now: '2026-06-10T08:10',
    settings: { verseReminderTime: '09:00' },
    fired: ['verse:2026-06-10'],
  });
  expect(timesOn(moved, '06-10')).toEqual(['12:00', '21:00']);
  expect(timesOn(moved, '06-11')).toContain('09:00');
});

test('the check-in reminder comes once a day, on the days when a running group lacks his check-in', () => {
  const groups = [
    group({ endDate: '2026-06-12', checkedInOn: ['2026-06-10'] }),
    group({ id: 'h', startDate: '2026-06-12', endDate: '2026-06-13' }),
  ];
  const reminders = plan({ groups }).filter(({ kind }) => kind === 'check_in');
  expect(reminders.map(({ id, groupId }) => [id, groupId])).toEqual([
    ['check_in:2026-06-11', 'g'],
    ['check_in:2026-06-12', undefined],
    ['check_in:2026-06-13', 'h'],
  ]);
});

test('the fullest plan fits the 64 notifications that iOS keeps, each with its own id', () => {
  const ids = plan({ groups: [group()] }).map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([56, 56]);
});

test('reminders keep to the wall clock when the clocks change in Berlin', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const firstTwo = (verseReminderTime) =>
    plan({ now: '2026-03-28T00:30', settings: { verseReminderTime, nudgesOn: false } })
      .slice(0, 2)
      .map(({ at }) => new Date(at).toISOString());
  expect(firstTwo('07:00')).toEqual(['2026-03-28T06:00:00.000Z', '2026-03-29T05:00:00.000Z']);
  // 02:30 does not exist on the 29th: the reminder comes when the clock shows 03:30.
  expect(firstTwo('02:30')).toEqual(['2026-03-28T01:30:00.000Z', '2026-03-29T01:30:00.000Z']);
});
