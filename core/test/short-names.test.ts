import { expect, test } from 'vitest';
import { shortNames } from '../src/accounts/short-names';

const shorten = (...names: string[]) => names.map(shortNames(names.map((displayName) => ({ displayName }))));

test('a first name is enough until two men share it', () => {
  expect(shorten('Sam Okafor', 'Caleb Ward', 'caleb Nunez', 'Caleb')).toEqual(['Sam', 'Caleb W.', 'caleb N.', 'Caleb']);
});

test('men who share an initial too keep their whole names', () => {
  expect(shorten('John Smith', 'John Stone', 'John Östberg')).toEqual(['John Smith', 'John Stone', 'John Ö.']);
});

test('a man who has left is not mistaken for one who is there, and a deleted one is not called "Deleted"', () => {
  const among = shortNames([{ displayName: 'Dan Keller' }]);
  expect(['Dan Wu', 'Joel Tan', 'Deleted user'].map(among)).toEqual(['Dan W.', 'Joel', 'Deleted user']);
});
