import { afterAll, expect, test } from 'vitest';
import { BOOKS } from '@mens-social/core/scripture/books';
import { SHIPPED } from '../src/bibles/library';
import { slurFinder } from '../src/moderation/word-filter';
import { createGroup } from './support/groups';
import { ok, startServer } from './support/server';

const server = await startServer({ now: '2026-06-10T09:00:00Z' });
afterAll(() => server.close());
const findSlur = slurFinder();

test.each(SHIPPED.bibles)(
  'every verse of the $code passes',
  (bible) => {
    const verses = [...BOOKS].flatMap((name) => bible.book(name).flat()).map(({ text }) => text);
    expect(verses.length).toBeGreaterThan(31_000);
    expect(verses.filter(findSlur)).toEqual([]);
  },
  60_000,
);

test.each([
  'I watched porn and masturbated again. I feel like shit.',
  'I fucked up: drunk, sex with a hooker, and a bastard to my wife.',
  'Same-sex attraction is hard. I was raped as a boy.',
  'Pray for Niger, Nigeria, Montenegro and Pakistan.',
  'A chink in my armour: I was niggardly, and I sniggered.',
  'Spicy food, fire retardant, raccoons and gobbledygook; the garage is spic and span.',
  'Tom Van Dyke, Kike Hernández, Sam Dykes, Joe Fagan and Chinkata Obi',
  'Ran along the dyke, then changed the tranny fluid and had to retard the timing.',
  'Paki Manu, mark dykes, kike garcia, Lee Dong-gook and Tan Ching Chong',
  'Ten days without a fag. Faggots and peas for tea, with doo-wop on.',
  'Light through a chink; gook in the wetback stove; spic & span; frost retarded the crop.',
  'Class at F45, then gate F46',
])('%s passes', (text) => expect(findSlur(text)).toBeUndefined());

test.each([
  ['you faggot!', 'faggot'],
  ['(RAGHEAD!)', 'RAGHEAD'],
  ['what a f@ggot.', 'f@ggot'],
  ['n1gg3r', 'n1gg3r'],
  ['faaaggggot', 'faaaggggot'],
  ['f a g g o t', 'faggot'],
  ['fag\u200bgot', 'faggot'],
  ['ｂｅａｎｅｒ', 'ｂｅａｎｅｒ'],
  ['that_beaner_', 'beaner'],
  ['porch monkey', 'porch monkey'],
])('%s is caught', (text, word) => expect(findSlur(text)).toBe(word));

test('a slur is refused by name wherever others would see it, and nowhere else', async () => {
  const man = await server.signUp();
  const group = await createGroup(man);
  const { id } = await ok(group.checkIn(man));
  const text = 'A faggot';
  const habit = { name: text, points: 1 };
  const details = { name: 'Men', startDate: '2026-06-01', policy: 'open' };
  const shared = await Promise.all([
    server.stranger.post('/auth/signup', { displayName: text, email: 'a@example.org', password: 'long enough' }),
    man.patch('/me', { displayName: text }),
    man.post('/groups', { ...details, habits: [habit] }),
    man.patch(group.path, { name: text }),
    man.patch(group.path, { description: text }),
    man.post(`${group.path}/habits`, habit),
    man.patch(`${group.path}/habits/${group.run}`, habit),
    man.post(`${group.path}/suggestions`, habit),
    group.checkIn(man, { note: text }),
    man.post(`/checkins/${id}/comments`, { text }),
  ]);
  const refusal = { code: 'word_refused', message: 'The word “faggot” cannot be used where others will see it.' };
  for (const answer of shared) expect(answer).toMatchObject({ status: 400, body: refusal });

  expect(await ok(man.post('/notes', { text }))).toMatchObject({ text });
  await ok(man.post('/habits', { name: text, weekdays: [1] }));
  await ok(man.post('/support', { type: 'problem', text: `He called me: ${text}` }));
});
