import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../src/days';
import { changesOfEdit, habitAfter, habitKind } from '../src/records/habit';
import { lastEditOf, mergeRecords } from '../src/records/kind';
import { blankNote, editNote, noteKind, setAsideOf } from '../src/records/note';
import { readKind } from '../src/records/read';
import { keptVerseKind } from '../src/records/kept-verse';
import { readingPlaceKind } from '../src/records/reading-place';
import { settingKind } from '../src/records/setting';
import { tickKind } from '../src/records/tick';
import { discard } from '../src/records/writing';
import { toInstant } from '../src/wire';

const first = editNote(blankNote('n', 1), { text: 'Call Dad', tag: 'family' }, 1, 'a');
const aside = (note) => setAsideOf(note).map(({ text }) => text);
const merge = (...notes) => notes.reduce(noteKind.merge);

function changeNote(note, choice, at, writer) {
  const words = `${writer} ${at}`;
  const [offer] = setAsideOf(note);
  if (choice === 0 && offer) return { ...note, [offer.field]: discard(note[offer.field], offer.version) };
  if (choice === 1) return { ...note, tag: { value: words, at: note.tag.at, bulkAt: at } };
  const edits = [
    { text: words },
    { text: 'Same' },
    { text: null },
    { tag: words },
    { answer: { date: 'd', text: words } },
  ];
  return editNote(note, edits[choice % edits.length], at, writer);
}

function changeHabit(habit, choice, at) {
  if (habit.deletedAt || choice === 0) return { id: 'h', deletedAt: habit.deletedAt ?? toInstant(at) };
  const edit = [{ name: `Name ${choice}` }, { weekdays: [choice % 7] }, { archived: choice % 2 === 0 }][choice % 3];
  return habitAfter(habit, changesOfEdit(edit, toInstant(at), addDays('2026-06-01', choice % 4)));
}

const firstHabit = habitAfter(undefined, {
  id: 'h',
  createdAt: toInstant(1),
  ...changesOfEdit({ name: 'Run', weekdays: [1] }, toInstant(1), '2026-06-02'),
});

describe.each([
  [noteKind.name, noteKind, first, changeNote],
  [habitKind.name, habitKind, firstHabit, changeHabit],
  [tickKind.name, tickKind, { value: true, at: 1, id: 't' }, (_, choice, at) => ({ value: choice > 4, at, id: 't' })],
  [
    settingKind.name,
    settingKind,
    { value: true, at: 1, id: 's' },
    (_, choice, at) => ({ value: `${choice}`, at, id: 's' }),
  ],
  [
    readKind.name,
    readKind,
    { id: 'r', reference: 'A', readAt: 9 },
    (_, choice) => ({ id: 'r', reference: `${choice}`, readAt: choice % 3 }),
  ],
  [
    keptVerseKind.name,
    keptVerseKind,
    { value: null, at: 1, id: 'k' },
    (_, choice, at) => ({ value: choice > 4 ? null : { text: `${choice}`, translation: 'WEB' }, at, id: 'k' }),
  ],
  [
    readingPlaceKind.name,
    readingPlaceKind,
    { value: 'Mark 1:1', at: 1, id: 'p' },
    (_, choice, at) => ({ value: `Mark 1:${choice}`, at, id: 'p' }),
  ],
])('%s', (_name, kind, start, change) => {
  test('every copy that three phones ever held merges to one result, in any order and any number of times', () => {
    const step = fc.record({
      phone: fc.nat(2),
      hears: fc.option(fc.nat(30), { freq: 2 }),
      choice: fc.nat(11),
      at: fc.nat(12),
    });
    const property = fc.property(
      fc.array(step, { maxLength: 14 }),
      fc.array(fc.nat(), { minLength: 30 }),
      (steps, dice) => {
        const phones = [start, start, start];
        const copies = [start];
        for (const { phone, hears, choice, at } of steps) {
          const held = phones[phone];
          const next =
            hears === null
              ? change(held, choice, Math.max(at, lastEditOf(held) + 1), 'abc'[phone])
              : copies[hears % copies.length];
          copies.push((phones[phone] = mergeRecords(kind, held, next)));
        }
        const shuffled = [...copies, ...copies]
          .map((copy, at) => [dice[at], copy])
          .sort(([a], [b]) => a - b)
          .map(([, copy]) => copy);
        const merged = copies.reduce(kind.merge);
        expect(shuffled.reduce(kind.merge)).toEqual(merged);
        const stored = kind.schema.parse(JSON.parse(JSON.stringify(merged)));
        for (const copy of copies) expect(mergeRecords(kind, stored, copy)).toBe(stored);
      },
    );
    fc.assert(property, { seed: 7, numRuns: 1000 });
  });
});

describe('text that loses', () => {
  const [onA, onB] = [
    editNote(first, { text: 'Call Dad today' }, 5, 'a'),
    editNote(first, { text: 'Call Dad and Mum' }, 6, 'b'),
  ];

  test('to a write that had not seen it is set aside, and stays so through later edits', () => {
    const merged = merge(onA, onB, first);
    expect([merged.text.value, aside(merged)]).toEqual(['Call Dad and Mum', ['Call Dad today']]);
    expect(aside(editNote(merged, { text: 'Visit' }, 7, 'a'))).toEqual(['Call Dad today']);
  });

  test('to a delete of the shorter version is set aside, and the version that he deleted is erased', () => {
    const merged = merge(onA, editNote(first, { text: null }, 6, 'b'), first);
    expect([merged.text.value, aside(merged)]).toEqual([null, ['Call Dad today']]);
    expect(JSON.stringify(merged)).not.toContain('"Call Dad"');
  });

  test('does not return from a stale copy once he has discarded it', () => {
    const merged = merge(onA, onB);
    const tidied = { ...merged, text: discard(merged.text, setAsideOf(merged)[0].version) };
    expect(JSON.stringify(merge(onA, merged, tidied, onA, merged))).not.toContain('today');
  });

  test('includes an answer whose entry another phone deleted', () => {
    const answered = editNote(first, { answer: { date: '2026-06-10', text: 'He rang first' } }, 5, 'a');
    expect(aside(merge(answered, editNote(first, { text: null }, 6, 'b')))).toEqual(['He rang first']);
    expect(JSON.stringify(merge(answered, editNote(answered, { text: null }, 6, 'b')))).not.toContain('rang');
  });
});
