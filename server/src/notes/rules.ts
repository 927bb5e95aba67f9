import { type Day, HOUR_MS, latestDayOnEarth } from '@mens-social/core/days';
import { LIMITS } from '@mens-social/core/limits';
import { NOTEBOOK_FULL, noteContentSchema } from '@mens-social/core/notes/schemas';
import { isSame, mergeRecords } from '@mens-social/core/records/kind';
import { blankNote, isLive, noteKind, type NoteRecord } from '@mens-social/core/records/note';
import { SET_ASIDE_PER_FIELD, versionsOf, WRITERS_PER_FIELD, type Writing } from '@mens-social/core/records/writing';
import { daySchema } from '@mens-social/core/wire';
import { overLimit, RefusalError } from '../errors';
import { requireValid, type RecordRules } from '../sync/rules';
import { dayIn } from '../zones';

/** From UTC-12 to UTC+14. */
const ZONES_SPAN_MS = 26 * HOUR_MS;

/** The values that the stored note lacks. Only these are checked, so that a note which an earlier release allowed can still be pinned, tagged or deleted. */
function newValues<Value>(incoming: Writing<Value>, known: Writing<Value> | undefined): Value[] {
  const held = known ? versionsOf(known) : [];
  return versionsOf(incoming).flatMap(({ value }) =>
    value === null || held.some((old) => isSame(old.value, value)) ? [] : [value],
  );
}

function requireRoom({ setAside = [], met = [] }: Writing<unknown>): void {
  if (setAside.length > SET_ASIDE_PER_FIELD)
    throw overLimit('This entry has too many texts set aside. Use or discard some, and save it again.');
  if (met.length > WRITERS_PER_FIELD)
    throw overLimit('This entry has been changed on too many devices. Copy your words into a new one.');
}

/** The day that the phone gave, if the note was made on that day somewhere on Earth. */
function credibleDay({ day, createdAt }: NoteRecord): Day | undefined {
  const given = daySchema.safeParse(day).data;
  const fits = given && given >= latestDayOnEarth(createdAt - ZONES_SPAN_MS) && given <= latestDayOnEarth(createdAt);
  return fits ? given : undefined;
}

export const noteRules: RecordRules<NoteRecord> = {
  kind: noteKind,
  limits: {
    code: 'notebook_full',
    live: { most: LIMITS.notesPerUser, message: NOTEBOOK_FULL },
    ever: {
      most: LIMITS.notesEverPerUser,
      message: `This account has written ${LIMITS.notesEverPerUser.toLocaleString('en')} entries, deleted ones included, and can add no more.`,
    },
  },
  admit(note, known, { now, user }) {
    const content = {
      id: note.id,
      texts: newValues(note.text, known?.text),
      answers: newValues(note.answer, known?.answer),
      tags: newValues(note.tag, known?.tag),
      verses: newValues(note.verse, known?.verse),
    };
    requireValid(noteContentSchema, content);
    const merged = mergeRecords(noteKind, known, note);
    [merged.text, merged.answer].forEach(requireRoom);
    const isAhead = ({ date }: { date: string | null }): boolean =>
      isLive(merged) && date !== null && date > latestDayOnEarth(now);
    if (content.verses.some(isAhead))
      throw new RefusalError(400, 'future_date', 'The linked verse is from a day that has not begun yet.');
    if (content.answers.some(isAhead))
      throw new RefusalError(400, 'future_date', 'The day of the answer has not begun yet.');
    const day = credibleDay(note) ?? known?.day ?? dayIn(user.timezone, note.createdAt);
    // Records are compared as JSON, so the blank note gives the fields their usual order.
    return { ...blankNote(note.id, note.createdAt), ...note, day };
  },
};
