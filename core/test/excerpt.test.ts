import { expect, test } from 'vitest';
import { excerptOf, pairQuotationMarks } from '../src/scripture/excerpt';

test.each([
  ['“Go home.', 'Go home.'],
  ['Go home.’ ”', 'Go home.'],
  ['He said, “Tell them, ‘Go home.', 'He said, “Tell them, ‘Go home.’”'],
  ['Go home,” he said, “and rest.', '“Go home,” he said, “and rest.”'],
  ['“Go home. “Then rest.”', '“Go home. Then rest.”'],
  ['Go to your fathers’ house, and don’t stop.”', 'Go to your fathers’ house, and don’t stop.'],
  ['Say ‘Yes’ or ‘No.’', 'Say ‘Yes’ or ‘No.’'],
  ['‘Keep your sons’ names.’', '‘Keep your sons’ names.’'],
  ['He said, "Go home.', 'He said, "Go home."'],
  ['Er sagte: „Geh heim.“', 'Er sagte: „Geh heim.“'],
])('%s is shown as %s', (cut, shown) => {
  expect(pairQuotationMarks(cut)).toBe(shown);
  expect(pairQuotationMarks(shown)).toBe(shown);
});

test('verses picked from a chapter are named to the end of a joined verse', () => {
  const verses = [
    { number: 1, text: 'One.' },
    { number: 2, text: '“Two\nlines.' },
    { number: 3, through: 4, text: 'Joined.' },
  ];
  expect(excerptOf({ title: 'Psalm 1', translation: 'X', verses }, 2, 3)).toEqual({
    reference: 'Psalm 1:2-4',
    text: 'Two lines. Joined.',
    translation: 'X',
  });
});
