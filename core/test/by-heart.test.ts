import { expect, test } from 'vitest';
import { LEARNING_STEPS, wordsAtStep } from '../src/scripture/by-heart';

const hiddenAt = (text, step) => wordsAtStep(text, step).flatMap(({ hidden }, at) => (hidden ? at : []));

test.each([2, 3, 7, 40])('each tap hides more of %i words, until none is left', (length) => {
  const text = Array.from({ length }, (_, at) => `w${at}`).join(' ');
  expect(hiddenAt(text, 0)).toEqual([]);
  for (let step = 1; step <= Math.min(length, LEARNING_STEPS); step++) {
    expect(hiddenAt(text, step)).toEqual(expect.arrayContaining(hiddenAt(text, step - 1)));
    expect(hiddenAt(text, step).length).toBeGreaterThan(hiddenAt(text, step - 1).length);
  }
  expect(hiddenAt(text, LEARNING_STEPS)).toHaveLength(length);
});

test('punctuation is never hidden', () => {
  const shown = wordsAtStep('He said, “Don’t stop—go.’ ”', LEARNING_STEPS);
  expect(shown.map(({ before, hidden, after }) => before + (hidden ? '_' : '') + after).join(' ')).toBe(
    '_ _, “_ _— _.’ ”',
  );
});
