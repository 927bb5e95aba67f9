import type { Day } from '@mens-social/core/days';
import { answerInputSchema } from '@mens-social/core/notes/schemas';
import type { Entry } from '@mens-social/core/notes/entries';
import { versionsOf } from '@mens-social/core/records/note';
import { cleanText } from '@mens-social/core/text';
import { z } from 'zod';
import { tolerate } from '@/api/errors';
import { createDrafts, type Draft } from '@/sync/drafts';
import { joinParts } from '@/sync/account-parts';
import { currentEntry } from './drafts';
import { noteRecords } from './notebook';
import { writeNote } from './edits';

export interface AnswerFields {
  date: Day;
  text: string;
}

/** The entry, and the sentence of its answer, as they read when he began. */
const originSchema = z.object({ entryText: z.string(), answerText: z.string() });
export type AnswerOrigin = z.infer<typeof originSchema>;

/** By the entry's id. */
export const answerDrafts = createDrafts<AnswerFields, AnswerOrigin>('answer', {
  changes: z.object({ date: z.string(), text: z.string() }).partial(),
  origin: originSchema,
});

export const answerDraftsPart = joinParts(answerDrafts);

/** The sentence that another phone has given the answer since the draft began, if saving would replace it. */
export function rivalAnswer(
  draft: Draft<AnswerFields, AnswerOrigin> | undefined,
  entry: Entry | undefined,
): string | undefined {
  const [theirs, mine] = [entry?.answer?.text, draft?.changes.text];
  return theirs && mine !== undefined && theirs !== draft?.origin.answerText && theirs !== cleanText(mine)
    ? theirs
    : undefined;
}

/** `agrees` is shown the rival answer, or with none, that the entry is gone and would come back. */
export async function saveAnswer(
  id: string,
  fields: AnswerFields,
  agrees: (rival?: string) => Promise<boolean>,
): Promise<boolean> {
  const draft = answerDrafts.all().get(id);
  const entry = currentEntry(id);
  const rival = rivalAnswer(draft, entry);
  const note = noteRecords.get(id);
  if ((rival || !entry) && !(await agrees(rival))) return false;
  const edit = { answer: answerInputSchema.parse(fields), text: entry ? undefined : draft?.origin.entryText };
  await writeNote(id, edit, { saw: note && versionsOf(note) });
  await tolerate('dropping a saved draft', answerDrafts.drop(id));
  return true;
}
