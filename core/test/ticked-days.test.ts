import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countTicked, isTicked, listTicked, NO_DAYS, withTicks } from '../src/habits/ticked-days';
import { addDays } from '../src/days';

const someDay = fc.integer({ min: -20, max: 20 }).map((nth) => addDays('2027-01-01', nth));
const someTicks = fc.array(fc.record({ date: someDay, done: fc.boolean() }));

test('marks hold the same days as a plain set, however the ticks are batched', () => {
  const property = fc.property(fc.array(someTicks), someDay, (batches, asked) => {
    const plain = new Set<string>();
    for (const { date, done } of batches.flat()) plain[done ? 'add' : 'delete'](date);
    const expected = [...plain].sort();
    const days = batches.reduce(withTicks, NO_DAYS);
    expect(listTicked(days)).toEqual(expected);
    expect(listTicked(days, '2026-01-01', '2026-12-31')).toEqual(expected.filter((day) => day < '2027'));
    expect(listTicked(days, '2027-01-01', '2027-12-31')).toEqual(expected.filter((day) => day > '2027'));
    expect([countTicked(days), isTicked(days, asked)]).toEqual([plain.size, plain.has(asked)]);
  });
  fc.assert(property, { seed: 13 });
});
