import { countOf } from '@mens-social/core/text';
import { z } from 'zod';
import { draftsByKind } from '@/sync/drafts';
import { writesByKind } from '@/sync/outbox';

/** Something that is only on this phone: one draft, or one kind's changes that are waiting or were refused. */
export interface UnsentItem {
  label: string;
  /** His own words in it. */
  words: string[];
  refusal?: string;
  /** The notebook's lock covers its words. */
  inNotebook: boolean;
  discard(): Promise<void>;
}

/** What each kind of draft and write is called on screen. A kind that is not named here is listed all the same. */
const SUBJECTS: Record<string, string> = {
  note: 'Notebook',
  answer: 'Notebook',
  notes: 'Notebook',
  checkin: 'Check-in',
  withdrawal: 'Check-in',
  comment: 'Comment',
  habits: 'Habits',
  ticks: 'Habit calendar',
  reads: 'Days read',
  keptVerses: 'Kept verses',
  settings: 'Settings',
  support: 'Support',
  notice: 'Notice',
};

const wordsField = z.union([z.string(), z.object({ value: z.string() }).transform(({ value }) => value)]).catch('');
const wordsSchema = z.object({ text: wordsField, note: wordsField, name: wordsField, tag: wordsField });

function wordsIn(fields: unknown): string[] {
  const words = Object.values(wordsSchema.safeParse(fields).data ?? {}).find((text) => text.trim());
  return words ? [words] : [];
}

function about(kind: string, what: string): Pick<UnsentItem, 'label' | 'inNotebook'> {
  const subject = SUBJECTS[kind] ?? 'Other';
  return { label: `${subject}: ${what}`, inNotebook: subject === 'Notebook' };
}

/** Everything that `draftCount` and `unsentCount` count, including what no screen shows any more. */
export function listUnsent(): UnsentItem[] {
  const drafts = [...draftsByKind].flatMap(([kind, { all, drop }]) =>
    [...all()].map(([key, { changes }]) => ({
      ...about(kind, 'draft'),
      words: wordsIn(changes),
      discard: () => drop(key),
    })),
  );
  const writes = [...writesByKind].flatMap(([kind, lane]) =>
    [false, true].flatMap((refused) => {
      const listed = [...lane.waiting].filter(([, { state }]) => (state === 'refused') === refused);
      if (listed.length === 0) return [];
      return {
        ...about(kind, countOf(listed.length, refused ? 'refused change' : 'unsent change')),
        words: listed.flatMap(([, { payload }]) => wordsIn(payload)),
        refusal: listed[0]?.[1].refusal,
        discard: () => lane.discard(listed.map(([record]) => record)),
      };
    }),
  );
  return [...drafts, ...writes];
}
