import { hash } from 'node:crypto';
import { addDays, type Day } from '@mens-social/core/days';
import { DAYS_AHEAD, type ReadingPull } from '@mens-social/core/reading/schemas';
import { readKind } from '@mens-social/core/records/read';
import type { Pull } from '@mens-social/core/sync/schemas';
import type { Context } from '../context';
import type { SignedInUser } from '../signed-in-user';
import { changesSince } from '../sync/pull';
import { recordIn } from '../sync/queries';
import { plannedDays } from './plan';
import { presentRead } from './queries';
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

/** His reads and the plan as one section, whose cursor joins theirs. */
export async function pullReading(
  ctx: Context,
  user: SignedInUser,
  { cursor = '', today }: From,
): Promise<ReadingPull> {
  const [, after, held] = /^(\d+)\.(.+)$/.exec(cursor) ?? [];
  const [{ rows, end, more }, planned] = await Promise.all([
    changesSince(ctx.db, { userId: user.id, after: Number(after), size: 2000, kinds: [readKind] }),
    pullPlan(ctx, user, { cursor: held, today }),
  ]);
  return {
    reads: rows.map((row) => presentRead(recordIn(readKind, row))),
    plan: planned.plan,
    cursor: `${end}.${planned.cursor}`,
    more,
  };
}
