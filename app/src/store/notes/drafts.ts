import { type Day, localDay } from '@mens-social/core/days';
import { noteFormSchema } from '@mens-social/core/notes/schemas';
import { type Entry, tagKeyOf } from '@mens-social/core/notes/entries';
import { cleanText } from '@mens-social/core/text';
import { z } from 'zod';
import { tolerate } from '@/api/errors';
import { newId } from '@/platform/ids';
import { createDrafts, type Draft } from '@/sync/drafts';
import { joinParts } from '@/sync/account-parts';
import { loadNotebook, noteRecords, tagsRenamed, useNotebook } from './notebook';
import { writeNote } from './edits';

/** What the editor holds, as typed. */
const writingSchema = z.object({
  text: z.string(),
  tag: z.string(),
  verse: z.object({ date: z.string().nullable(), reference: z.string().nullable() }).nullable(),
  /** A reference that he is typing. Saving links it. */
  reference: z.string().optional(),
});
type Writing = z.infer<typeof writingSchema>;

/** What he started from: the entry as it then read, or a blank page with its verse. */
const originSchema = z.object({ opened: writingSchema, isNew: z.boolean() });
export type NoteOrigin = z.infer<typeof originSchema>;
type NoteDraft = Draft<Writing, NoteOrigin>;

/** By the entry's id. A new entry has its id from the start, so a draft that outlives its save adds no second one. */
export const noteDrafts = createDrafts<Writing, NoteOrigin>('note', {
  changes: writingSchema.partial(),
  origin: originSchema,
});

function followRenames(names: ReadonlyMap<string, string | null>): void {
  const renamed = (tag: string): string => (names.has(tagKeyOf(tag)) ? (names.get(tagKeyOf(tag)) ?? '') : tag);
  for (const [id, { origin: before, changes }] of noteDrafts.all()) {
    const origin = { ...before, opened: { ...before.opened, tag: renamed(before.opened.tag) } };
    const patch = changes.tag === undefined ? {} : { tag: renamed(changes.tag) };
    const saves = [noteDrafts.rebase(id, origin), noteDrafts.change(id, patch, { origin, fields: origin.opened })];
    void tolerate('renaming a draft’s tag', Promise.all(saves));
  }
}

export const noteDraftsPart = joinParts(noteDrafts, { run: () => [tagsRenamed.on(followRenames)] });

export const dayOfDraft = ({ begunOn, begunAt }: Pick<NoteDraft, 'begunOn' | 'begunAt'>): Day =>
  begunOn ?? localDay(begunAt);

export const writingOf = ({ text, tag, verse }: Entry): Writing => ({ text, tag: tag ?? '', verse });

/** False for a tag or a verse on an empty page, which closing the editor drops. */
export const holdsWriting = ({ origin, changes }: NoteDraft): boolean => !origin.isNew || Boolean(changes.text?.trim());

/** The unfinished new entry on a passage, which "Write in notebook" carries on with. */
export function draftOnVerse(verse: Writing['verse']): string | undefined {
  const isOnIt = ({ origin: { isNew, opened } }: NoteDraft): boolean =>
    isNew && opened.verse?.date === verse?.date && opened.verse?.reference === verse?.reference;
  return verse ? [...noteDrafts.all()].find(([, draft]) => isOnIt(draft))?.[0] : undefined;
}

/** What became of an entry since its draft began. 'rewritten' means that saving would replace other words. */
export type Drift = 'gone' | 'rewritten' | 'changed';

export function driftOf(draft: NoteDraft | undefined, entry: Entry | undefined): Drift | undefined {
  if (!draft) return undefined;
  const { opened, isNew } = draft.origin;
  if (!entry) return isNew ? undefined : 'gone';
  const mine = cleanText(draft.changes.text ?? entry.text);
  if (entry.text !== opened.text && entry.text !== mine) return 'rewritten';
  const { text, tag, verse } = writingOf(entry);
  const same = text === opened.text && tag === opened.tag && verse?.reference === opened.verse?.reference;
  return same || isNew ? undefined : 'changed';
}

export const currentEntry = (id: string): Entry | undefined =>
  useNotebook.getState().entries.find((entry) => entry.id === id);

/** Shows him the entry as it now reads, or that it is gone. He saves over it, beside it, or not yet. */
export type AskAboutDrift = (now: Entry | undefined) => Promise<'over' | 'beside' | undefined>;

/** Answers whether it was saved. Nothing that he has not been shown is replaced, even if it arrives while he is asked. */
export async function saveDraft(id: string, ask: AskAboutDrift): Promise<boolean> {
  if (useNotebook.getState().status !== 'ready') await loadNotebook();
  const draft = noteDrafts.all().get(id);
  const entry = currentEntry(id);
  const drift = driftOf(draft, entry);
  const place = drift === 'gone' || drift === 'rewritten' ? await ask(entry) : 'over';
  if (!place) return false;
  if (currentEntry(id)?.text !== entry?.text) return saveDraft(id, ask);

  const start = entry ? writingOf(entry) : draft?.origin.opened;
  if (!start) return false;
  const writing = { ...start, ...draft?.changes };
  const { reference, ...checked } = noteFormSchema.parse(writing);
  const whole = { ...checked, verse: reference ? { date: null, reference } : writing.verse };
  const changes = { ...draft?.changes, ...(reference && { verse: whole.verse }) };
  if (!draft) noteRecords.writes.retry([id]);
  else if (!entry || place === 'beside')
    await writeNote(entry ? newId() : id, whole, { createdAt: draft.begunAt, day: dayOfDraft(draft) });
  else await writeNote(id, Object.fromEntries(Object.entries(whole).filter(([field]) => field in changes)));
  await tolerate('dropping a saved draft', noteDrafts.drop(id));
  return true;
}
