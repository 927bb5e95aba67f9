import { addDays, weekdayOf } from '@mens-social/core/days';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { monthGrid, monthOf, stepMonth } from '@/utils/month-grid';

test('a month that opens on Sunday has no leading blanks in a Sunday week, and six in a Monday week', () => {
  expect(monthGrid('2026-03', 0)[0].indexOf('2026-03-01')).toBe(0);
  expect(monthGrid('2026-03', 1)[0]).toEqual([null, null, null, null, null, null, '2026-03-01']);
});

test('months step across short months and years', () => {
  expect([stepMonth('2026-01', 1), stepMonth('2026-02', 1), stepMonth('2026-12', 1)]).toEqual([
    '2026-02',
    '2026-03',
    '2027-01',
  ]);
  expect([stepMonth('2026-03', -1), stepMonth('2027-01', -1)]).toEqual(['2026-02', '2026-12']);
});

test('every day of a month appears once, under its own weekday', () => {
  fc.assert(
    fc.property(fc.nat(20_000), fc.nat(6), (offset, weekStart) => {
      const day = addDays('2000-01-01', offset);
      const cells = monthGrid(monthOf(day), weekStart).flat();
      expect(cells.filter((cell) => cell === day)).toHaveLength(1);
      expect((cells.indexOf(day) + weekStart) % 7).toBe(weekdayOf(day));
      expect(cells.every((cell) => cell === null || monthOf(cell) === monthOf(day))).toBe(true);
    }),
    { seed: 7 },
  );
});
