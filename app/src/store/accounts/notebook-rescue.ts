import { placeEntries, toEntry } from '@mens-social/core/notes/entries';
import { notebookAsMarkdown } from '@mens-social/core/notes/export';
import { noteKind, setAsideOf } from '@mens-social/core/records/note';
import { z } from 'zod';
import { create } from 'zustand';
import { tolerate } from '@/api/errors';
import { deviceDisk } from '@/sync/disk';
import { draftKey } from '@/sync/drafts';
import { readStoredRecords } from '@/sync/records';
import { POSITION_KEY } from '@/sync/records-pull';
import { type AccountPart, disksOf } from '@/sync/account-parts';

const PREFIX = 'stranded-notebook:';

/** By account id, the name of each man whom a restored server turned away. This phone may hold his only notebook. */
export const useStrandedNotebooks = create<{ owners: ReadonlyMap<string, string> }>(() => ({ owners: new Map() }));

export async function findStrandedNotebooks(): Promise<void> {
  useStrandedNotebooks.setState({ owners: await deviceDisk.getAll(PREFIX, z.string()) });
}

/** The offer outlasts other sign-ins, since he may make a new account in place of the lost one. */
export async function offerRescue(userId: string, name: string): Promise<void> {
  await deviceDisk.setMany([[PREFIX + userId, name]]);
  await findStrandedNotebooks();
}

async function withdrawOffer(userId: string): Promise<void> {
  await deviceDisk.removeMany([PREFIX + userId]);
  await findStrandedNotebooks();
}

const draftWords = z.object({ changes: z.object({ text: z.string().optional() }) });

/** All the writing that this phone holds for an account that is not open. */
export async function strandedAsMarkdown(userId: string): Promise<string> {
  const { disk, unsent } = disksOf(userId);
  const notes = await readStoredRecords(noteKind, userId);
  const position = await disk.get(POSITION_KEY, z.object({ complete: z.boolean() }));
  const drafts = await Promise.all(['note', 'answer'].map((kind) => unsent.getAll(draftKey(kind, ''), draftWords)));
  const entries = notes.flatMap((note) => toEntry(note) ?? []);
  return notebookAsMarkdown(placeEntries([], entries), {
    partial: !position?.complete,
    setAside: notes.flatMap(setAsideOf).map(({ text }) => text),
    drafts: drafts.flatMap((ofKind) => [...ofKind.values()].flatMap(({ changes }) => changes.text || [])),
  });
}

export const noteRescuePart: AccountPart = {
  run({ userId }) {
    void tolerate('withdrawing a rescue', withdrawOffer(userId));
    return [];
  },
  wipe: withdrawOffer,
};
