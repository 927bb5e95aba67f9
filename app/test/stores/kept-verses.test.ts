import { expect, test } from 'vitest';
import { Phone } from '../support/phone';
import { loadReading } from '../support/scripture';

const reference = 'John 11:35';
const lookedUp = { reference, text: 'Web.', translation: 'WEB', texts: { WEB: 'Web.', KJV: 'Kjv.' } };
const typed = { reference, text: 'Typed, corrected.', translation: 'WEB', texts: {} };
const READ_ON = '2026-06-01';

test.each([
  ['picked in the reader', { text: 'Wbe.', date: null }, 'Kjv.'],
  ['typed by the editor', { text: 'Tpyed.', date: READ_ON }, 'Typed, corrected.'],
  ['typed by the editor, on a day that is not held', { text: 'Tpyed.', date: '2020-01-01' }, 'Tpyed.'],
  ['kept by 1.1.0 from the look-up', { text: 'Web.' }, 'Kjv.'],
  ['kept by 1.1.0 from the editor’s words', { text: 'Tpyed.' }, 'Typed, corrected.'],
])('a verse %s reads rightly for a man who chose the KJV', async (_case, words, expected) => {
  const { stores } = await new Phone({ url: '', now: Date.now }, loadReading).launch();
  const kept = { reference, translation: 'WEB', ...words };
  const daysVerse = stores.dayOfKept(kept, lookedUp, { [READ_ON]: reference }) === READ_ON ? typed : undefined;
  expect(stores.wordingOfKept(kept, { daysVerse, lookedUp }, 'KJV').text).toBe(expected);
});
