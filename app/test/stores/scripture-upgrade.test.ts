import { DAY_MS } from '@mens-social/core/days';
import { expect, test } from 'vitest';
import release from '../fixtures/phone-release-1.1.json';
import { Phone } from '../support/phone';
import { loadReading } from '../support/scripture';

const account = `account:${JSON.parse(release['device:user']).id}:`;
const stored = (key) => JSON.parse(release[account + key]);

test('a phone upgraded from 1.1.0 while offline pours the 14 days ahead, with their chapters', async () => {
  let now = Date.parse('2027-01-06T09:00:00Z');
  const phone = new Phone({ url: 'http://127.0.0.1:1', now: () => now }, loadReading);
  phone.network = 'down';
  phone.secrets.set('token', 'a session');
  for (const [key, value] of Object.entries(release)) phone.storage.set(key, value);
  phone.storage.set(`${account}notebook-glance`, '{}');
  await phone.launch();
  const oldKeys = () =>
    [...phone.storage.keys()].filter((key) =>
      /^account:[^:]+:(plan$|month|verse|chapter|passage|notebook-glance)/.test(key),
    );
  expect(oldKeys()).toEqual([]);

  // As if it had been killed before it noted the new format.
  phone.storage.set('device:format', '2');
  const { stores, spine } = await phone.launch();
  const coming = stored('plan').plan.verses.slice(1);
  expect(coming).toHaveLength(15);
  for (const verse of coming) {
    expect(stores.plannedVerse(spine.today())).toMatchObject(verse);
    await stores.recordRead(stores.plannedVerse(spine.today()));
    expect(stores.isDayRead(verse.date)).toBe(true);
    const [chapter] = await stores.held(stores.chapters, stores.chapterTitles(verse.reference));
    expect(chapter.verses).toEqual(stored(`chapter:${verse.reference}`).verses);
    now += DAY_MS;
  }
  const [past] = stored('month:2026-12').verses;
  const links = [
    [past.reference, past.date],
    ['1 Corinthians 16:13-14', null],
  ];
  expect([...(await stores.heldPassages(links)).values()]).toMatchObject([
    past,
    { texts: { KJV: expect.any(String) } },
  ]);

  // Nothing that was up to date has to be fetched again: with the network down, that would throw.
  await stores.refresh(stores.months, ['2026-12', '2027-01']);
  await stores.refresh(stores.chapters, stores.chapterTitles(coming[3].reference));
  await stores.refresh(stores.passages, ['1 Corinthians 16:13-14']);
  expect(phone.storage.get('device:error-log')).toBeUndefined();
});
