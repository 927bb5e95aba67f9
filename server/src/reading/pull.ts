import { hash } from 'node:crypto';
import { addDays, type Day } from '@mens-social/core/days';
import { DAYS_AHEAD } from '@mens-social/core/reading/schemas';
import type { Pull } from '@mens-social/core/sync/schemas';
import type { Context } from '../context';
import type { SignedInUser } from '../signed-in-user';
import { plannedDays } from './plan';
import { catalogueOf, chaptersOf } from './scripture';
import { versesOfMonth } from './service';
import { bibleChoiceOf, translate } from './translate';

type From = { cursor?: string; today: Day };

const fingerprintOf = (content: object): string => hash('sha256', JSON.stringify(content), 'base64url').slice(0, 16);

/** The cursor holds a mark for the catalogue, and one for each month and chapter that the phone was sent. */
export async function pullScripture(
  ctx: Context,
  user: SignedInUser,
  { cursor = '', today }: From,
): Promise<Pull['scripture']> {
  const [days, choice] = await Promise.all([
    plannedDays(ctx, ctx.db, today, addDays(today, DAYS_AHEAD)),
    bibleChoiceOf(ctx.db, user.id),
  ]);
  const catalogue = await catalogueOf(ctx, choice.library);
  const translation = choice.chosen?.code ?? catalogue.defaultTranslation;
  const marks = [fingerprintOf(catalogue)];
  function isUnsent(name: string, version = ''): boolean {
    const mark = fingerprintOf([catalogue.edition, name, version]).slice(0, 8);
    marks.push(mark);
    return !cursor.includes(mark);
  }

  const { months, chapters }: Pick<Pull['scripture'], 'months' | 'chapters'> = { months: {}, chapters: {} };
  for (const month of new Set(days.map(({ date }) => date.slice(0, 7))))
    if (isUnsent(month, catalogue.monthEditions[month]))
      months[month] = { verses: await versesOfMonth(ctx, choice, month) };
  for (const reference of new Set(days.flatMap(({ verse }) => verse?.reference ?? [])))
    if (isUnsent(reference, translation)) chapters[reference] = chaptersOf(reference, choice);

  const next = marks.join('.');
  return { catalogue: next === cursor ? null : catalogue, months, chapters, translation, cursor: next, more: false };
}

/** The verses from yesterday (for a flight west) to two weeks ahead, sent only if the cursor is not their fingerprint. */
export async function pullPlan(ctx: Context, user: SignedInUser, { cursor, today }: From): Promise<Pull['plan']> {
  const [from, to] = [addDays(today, -1), addDays(today, DAYS_AHEAD)];
  const [days, choice] = await Promise.all([plannedDays(ctx, ctx.db, from, to), bibleChoiceOf(ctx.db, user.id)]);
  const plan = { from, to, verses: days.flatMap(({ verse }) => (verse ? translate(verse, choice) : [])) };
  const fingerprint = fingerprintOf(plan);
  return { plan: cursor === fingerprint ? null : plan, cursor: fingerprint, more: false };
}
