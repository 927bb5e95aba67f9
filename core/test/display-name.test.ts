import { expect, test } from 'vitest';
import { displayNameSchema } from '../src/accounts/display-name';
import { contained, inline, textLength } from '../src/text';
import { textSchema } from '../src/wire';

const refusalOf = (schema, text: string) => schema.safeParse(text).error?.issues[0].message;

test.each(['\u200b', '\u3164', '\uffa0 \u2800', '\u202e\u2060\ufe0f', '\u00ad\u0007', '\u{e0020}'])(
  'text with nothing visible in it is empty (%#)',
  (blank) => {
    expect(textLength(blank)).toBe(0);
    expect(refusalOf(displayNameSchema, blank)).toBe('Display name cannot be empty.');
    expect(refusalOf(textSchema('Comment', 300), blank)).toBe('Comment cannot be empty.');
  },
);

test.each(['You', ' YOU. ', '(you)', 'Y\u200bou', 'Ｙｏｕ', 'You\u3164', 'Deleted user', 'deleted\u00a0 User'])(
  '%j is one of the app’s own labels',
  (name) => expect(refusalOf(displayNameSchema, name)).toContain('Choose another name'),
);

test.each(['You Min', 'Young', 'علی\u200cرضا', 'Dan 👨\u200d👩\u200d👦', 'ශ්\u200dරී', '☕', 'דָּוִד'])(
  'the name %j stays as he wrote it',
  (name) => expect(displayNameSchema.parse(name)).toBe(name),
);

test('a name is one line, with nothing that turns what follows it', () => {
  expect(displayNameSchema.parse('\u202e Sam\n\nCarter\u2067')).toBe('Sam Carter');
});

test('text keeps to itself inside a sentence', () => {
  expect(inline('\u202eSam')).toBe('Sam');
  expect(inline('\u2069דוד')).toBe('\u2068דוד\u2069');
  expect(contained(`a${'\u0336'.repeat(200)}`)).toHaveLength(9);
});
