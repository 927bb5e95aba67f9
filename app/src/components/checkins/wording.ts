import { countOf, inline } from '@mens-social/core/text';
import type { SheetFields } from '@/store/checkins/drafts';
import type { SheetPlan } from '@/store/checkins/plan';

const NAMED_IN_FULL = 3;

/** "A", "A and B", "A, B and C", "A, B and 4 other groups". */
export function groupsInWords(groups: { name: string }[]): string {
  const names = groups.map(({ name }) => inline(name));
  if (names.length > NAMED_IN_FULL) names.push(countOf(names.splice(NAMED_IN_FULL - 1).length, 'other group'));
  const last = names.pop() ?? '';
  return names.length > 0 ? `${names.join(', ')} and ${last}` : last;
}

/** "note", "photo" or "note and photo". */
export function writingInWords({ note, photo }: { note?: string | null; photo?: unknown }): string {
  return [note?.trim() && 'note', photo && 'photo'].filter(Boolean).join(' and ');
}

/** Where the sheet will send things. It names apart the groups that get his note and photo, if not all do. */
export function destination({ posts, shares, audience }: SheetPlan, fields: SheetFields): string | undefined {
  const groups = posts.map(({ group }) => group);
  if (groups.length === 0) return undefined;
  const told = groups.filter((group) => audience.includes(group));
  if (!shares || told.length === groups.length) return `Goes to ${groupsInWords(groups)}`;
  const shared = fields.askPrayer ? 'request' : writingInWords(fields);
  if (told.length === 0) return `Choose who sees your ${shared}.`;
  return `Only ${groupsInWords(told)} will see your ${shared}.`;
}
