import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { stateAt } from '@/navigation/address-state';
import { ADDRESSES } from '@/routes/addresses';
import { pathOf, placesAt } from '@/routes/paths';

const sample = (key) => (/id$/i.test(key) ? randomUUID() : /date$/i.test(key) ? '2027-01-06' : '1 John 3:16-18');
const lasting = Object.entries(ADDRESSES).filter(([, address]) => typeof address === 'string');

test.each(lasting)('the address of %s opens it again, over a tab or Welcome', (name, address) => {
  const params = Object.fromEntries([...address.matchAll(/[:?&](\w+)/g)].map(([, key]) => [key, sample(key)]));
  const places = placesAt(pathOf({ name, params }));
  expect(places.at(-1)).toEqual({ name, params });
  expect(['Welcome', 'Today', 'Notebook', 'Habits', 'Groups', 'Profile']).toContain(places[0].name);
});

test('no address holds a man’s words, name or email', () => {
  const params = Object.fromEntries(
    ['tag', 'tagKey', 'name', 'authorName', 'email', 'text', 'note'].map((key) => [key, 'secret']),
  );
  expect(
    Object.keys(ADDRESSES)
      .map((name) => pathOf({ name, params }))
      .join(),
  ).not.toContain('secret');
});

test.each([
  ['/app/nowhere', 'NotFound'],
  ['/app/habits/12', 'NotFound'],
  ['/app/today/history/2027-02-30', 'NotFound'],
  ['/app/today/chapter/John%203:16/', 'Chapter'],
  ['/app/notebook/tags/edit', 'Tags'],
  ['/app/welcome/reset-password', 'Welcome'],
  ['/app/', undefined],
  ['/join/ABC234', undefined],
])('%s opens %s', (path, name) => {
  expect(stateAt(path)?.routes.at(-1).name).toBe(name);
});
