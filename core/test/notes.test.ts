import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { noteFormSchema } from '../src/notes/schemas';
import { countTags, placeEntries, toEntry } from '../src/notes/entries';
import { entryAsMessage, notebookAsMarkdown } from '../src/notes/export';
import { blankNote, editNote, isLive, noteKind } from '../src/records/note';
import { onThisDay } from '../src/notes/recall';
import { findEntries, indexPassages, markMatches, readSearch, underMonths } from '../src/notes/search';

const SEEDED = { seed: 4, numRuns: 300 };
const first = editNote(blankNote('n', 1), { text: 'Call Dad', tag: 'family' }, 1);

let made = 0;
const entry = (text, more = {}, day = '2026-06-10') =>
  toEntry(editNote(blankNote(`id-${++made}`, Date.parse(`${day}T12:00`)), { text, ...more }, 1));

describe('merging', () => {
  test('a tag renamed on a stale phone leaves newer writing alone', () => {
    const rewritten = editNote(first, { text: 'Visit Dad' }, 2);
    const renamed = editNote(first, { tag: 'home' }, 3);
    expect(toEntry(noteKind.merge(rewritten, renamed))).toMatchObject({ text: 'Visit Dad', tag: 'home' });
  });

  test('a delete erases the text, and only a later edit of the text brings the note back', () => {
    const deleted = editNote(first, { text: null }, 10);
    const after = (edit, at) => noteKind.merge(deleted, editNote(first, edit, at));
    expect(after({ text: 'Earlier' }, 9).text.value).toBeNull();
    expect(after({ text: 'Same instant' }, 10).text.value).toBeNull();
    expect(isLive(after({ tag: 'home', pinned: true }, 11))).toBe(false);
    expect(toEntry(after({ text: 'Later' }, 11))).toMatchObject({ text: 'Later', tag: 'family' });
  });

  test('order and repetition never change the result', () => {
    const edit = fc.record(
      { text: fc.option(fc.string()), tag: fc.option(fc.string()), pinned: fc.boolean() },
      { requiredKeys: [] },
    );
    const copy = fc.tuple(edit, fc.integer({ min: 1, max: 4 })).map(([change, at]) => editNote(first, change, at));
    const orders = fc
      .array(copy, { minLength: 1, maxLength: 6 })
      .chain((all) => fc.tuple(fc.constant(all), fc.shuffledSubarray([...all, ...all], { minLength: all.length * 2 })));
    const merged = (copies) => copies.reduce((known, incoming) => noteKind.merge(known, incoming));
    fc.assert(
      fc.property(orders, ([inOrder, shuffled]) => void expect(merged(shuffled)).toEqual(merged(inOrder))),
      SEEDED,
    );
  });
});

describe('the form', () => {
  test('says how many characters too many, counting an emoji as one', () => {
    expect(noteFormSchema.safeParse({ text: 'a'.repeat(300), tag: '' }).error.issues[0].message).toContain(
      '20 characters too long',
    );
    expect(noteFormSchema.parse({ text: ` ${'🙏'.repeat(280)} `, tag: ' ' })).toEqual({
      text: '🙏'.repeat(280),
      tag: null,
    });
  });
});

describe('searching', () => {
  const entries = [
    entry('Oração before work', { tag: 'Prayer', pinned: true }),
    entry('God’s timing (again) is 100% right', { tag: 'prayer' }),
    entry('Be patient', { tag: 'family', verse: { date: '2026-06-10', reference: 'Psalm 103:13' } }),
  ];
  const search = (query) => readSearch(query, indexPassages(['Psalm 103:13'], new Map()), '2026-06-10');
  const found = (query, filter = {}) =>
    findEntries(entries, filter, search(query)).map((match) => entries.indexOf(match));

  test.each([
    ['oracao', [0]],
    ['ORAÇÃO', [0]],
    ["God's", [1]],
    ['%', [1]],
    ['(', [1]],
    ['.*', []],
    ['right  timing', [1]],
    ['psalm 103 family', [2]],
    ['patient work', []],
    ['  ', [0, 1, 2]],
  ])('%j finds %j', (query, expected) => expect(found(query)).toEqual(expected));

  test('a search combines with a tag or the pins, and tags are case-blind', () => {
    expect(found('', { tagKey: 'prayer' })).toEqual([0, 1]);
    expect(found('be', { tagKey: 'prayer' })).toEqual([0]);
    expect(found('prayer', { only: 'pinned' })).toEqual([0]);
    expect(countTags(entries)).toEqual([
      { key: 'prayer', name: 'Prayer', count: 2 },
      { key: 'family', name: 'family', count: 1 },
    ]);
  });

  test('highlights land on the original characters', () => {
    const marked = (text, query) =>
      markMatches(text, search(query).words)
        .map((run) => (run.matched ? `[${run.text}]` : run.text))
        .join('');
    expect(marked('🙏 İyi Oração, God’s', "god's oracao")).toBe('🙏 İyi [Oração], [God’s]');
    expect(marked('기도 cafe\u0301 banana', 'cafe ana')).toBe('기도 [cafe\u0301] b[anana]');
  });
});

describe('listing', () => {
  test('entries placed in any portions end up newest first', () => {
    fc.assert(
      fc.property(fc.array(fc.array(fc.nat(20))), (portions) => {
        const placed = portions
          .map((times) => times.map((createdAt) => ({ ...entry('x'), createdAt })))
          .reduce((sorted, added) => placeEntries(sorted, added), []);
        expect(placed.map((one) => one.createdAt)).toEqual(portions.flat().sort((a, b) => b - a));
      }),
      SEEDED,
    );
  });

  test('each month gets one heading', () => {
    const [a, b, c] = ['2026-06-10', '2026-06-01', '2025-06-30'].map((day) => entry('x', {}, day));
    expect(underMonths([a, b, c])).toEqual(['2026-06', a, b, '2025-06', c]);
  });

  test('on this day prefers a year ago, then a month ago, and never today', () => {
    const on = (today, ...days) =>
      onThisDay(
        days.map((day) => entry(day, {}, day)),
        today,
      )?.age;
    expect(on('2026-01-10', '2026-01-10', '2025-12-10', '2025-01-10')).toBe('A year ago');
    expect(on('2026-01-10', '2025-12-10', '2025-11-10')).toBe('A month ago');
    expect(on('2026-01-10', '2023-01-10')).toBe('3 years ago');
    expect(on('2026-03-31', '2026-03-31', '2026-02-28', '2026-01-31')).toBeUndefined();
  });
});

describe('exporting', () => {
  const verse = { date: '2026-06-10', reference: 'Psalm 103:13' };

  test('the notebook reads as a document', () => {
    expect(notebookAsMarkdown([entry('Be patient. Don’t rush!', { tag: 'family', pinned: true, verse })])).toBe(
      '# Notebook\n\n1 entry\n\n## June 2026\n\n### Wednesday 10 June\n\nBe patient. Don’t rush!\n\n' +
        '_Psalm 103:13 · Tag: family · Pinned_\n',
    );
  });

  test('his text never becomes markup', () => {
    const text = '# Big\n<img src=x> ![a](b) *c*\n---\n    1. `d` &amp;';
    expect(notebookAsMarkdown([entry(text, { tag: 'a_\n# b' })])).toContain(
      '\\# Big  \n\\<img src=x\\> !\\[a\\](b) \\*c\\*  \n\\---  \n1\\. \\`d\\` \\&amp;\n\n_Tag: a\\_ \\# b_',
    );
  });

  test('a shared entry names its verse and leaves the tag behind', () => {
    expect(entryAsMessage(entry('Be patient', { tag: 'anger', verse }))).toBe('Be patient\n\nOn Psalm 103:13');
  });
});
