import { expect, test } from 'vitest';
import { describeSchedule } from '../src/groups/schedule-words';

test.each([
  [{}, 'Every day'],
  [{ weekdays: [0, 1, 2, 3, 4, 5, 6], perWeek: null }, 'Every day'],
  [{ weekdays: [1, 2, 3, 4, 5, 6] }, 'Mon to Sat'],
  [{ weekdays: [0, 1, 2, 3, 4, 5] }, 'Sun to Fri'],
  [{ weekdays: [0, 5, 6] }, 'Fri to Sun'],
  [{ weekdays: [1, 3, 5] }, 'Mon, Wed, Fri'],
  [{ weekdays: [0, 6] }, 'Sat, Sun'],
  [{ weekdays: [6] }, 'Saturdays'],
  [{ perWeek: 1 }, 'Once a week'],
  [{ perWeek: 3 }, '3 times a week'],
])('%j is worded "%s"', (schedule, words) => expect(describeSchedule(schedule)).toBe(words));
