import { ACTIVITY_KINDS, switchOf, type ActivityKind } from '@mens-social/core/activity/kinds';
import { ACTIVITY_PATH, pathToOpen } from '@mens-social/core/activity/paths';
import { addDays, HOUR_MS, MINUTE_MS } from '@mens-social/core/days';
import { sql } from 'kysely';
import { factsOf, itemsWithFacts, type ItemWithFacts } from '../activity/items';
import type { Context } from '../context';
import { loadUserSettings } from '../user-settings/service';
import { dayIn, momentIn } from '../zones';
import { recipients, type Recipient } from './recipients';
import type { Outcome, Round } from './round';

const MAILED_KINDS: ActivityKind[] = [
  'prayer',
  'notice',
  'comment',
  'reply',
  'sharpen',
  'encouragement',
  'join_request',
];
const UNSEEN_FOR_MS = 10 * MINUTE_MS;
const EMAILS_PER_DAY = 3;
const [MORNING, NIGHT] = ['06:00', '22:00'];
const ITEMS_LISTED = 10;

/** For a row of `activity`. The literal lets both databases use their index of unread items. */
const isUnseen = ({ now }: Round) =>
  sql<boolean>`("unread" = 1 and "activity"."createdAt" <= ${now - UNSEEN_FOR_MS}
    and "activity"."kind" in (${sql.join(MAILED_KINDS)}))`;

/** Leaves out what was never a notification: a silent item, and any "Thinking of you" after the day's first. */
const wasAnnounced = sql<boolean>`("silent" = 0 and ("activity"."kind" != 'encouragement' or exists (
  select 1 from "notificationLog" as "log"
  where "log"."userId" = "activity"."userId" and "log"."kind" = "activity"."kind"
    and "log"."sentAt" = "activity"."createdAt")))`;

/** Only the title, which names men and nothing else. An item's body is a member's own words. */
function paragraph(site: string | undefined, item: ItemWithFacts): string {
  const facts = factsOf(item);
  return `${ACTIVITY_KINDS[item.kind].words(facts).titleParts.join('')}\nIn ${facts.group}\n${site}${pathToOpen(item)}`;
}

function textOf({ settings: { publicUrl } }: Context, items: ItemWithFacts[]): string {
  const paragraphs = new Set(items.slice(0, ITEMS_LISTED).map((item) => paragraph(publicUrl, item)));
  if (items.length > ITEMS_LISTED) paragraphs.add(`There is more in Activity\n${publicUrl}${ACTIVITY_PATH}`);
  return [...paragraphs].join('\n\n');
}

async function note(ctx: Context, man: Recipient, progress: Partial<Recipient>): Promise<Outcome> {
  await ctx.write((trx) =>
    trx
      .updateTable('mailboxes')
      .set(progress)
      .where((eb) => eb.and({ userId: man.userId, activityMailedUpTo: man.activityMailedUpTo }))
      .execute(),
  );
  return 'done';
}

async function mailActivityTo(round: Round, man: Recipient): Promise<Outcome> {
  const { ctx } = round;
  // A long round can run past 22:00.
  const now = ctx.now();
  const today = dayIn(man.timezone, now);
  const morning = momentIn(man.timezone, today, MORNING);
  if (now < morning) return note(ctx, man, { activityDueAt: morning });

  const sentToday = await ctx.db
    .selectFrom('notificationLog')
    .select('key')
    .where((eb) => eb.and({ userId: man.userId, kind: 'email:activity' }))
    .where('key', 'like', `${today}:%`)
    .execute();
  if (sentToday.length >= EMAILS_PER_DAY || now >= momentIn(man.timezone, today, NIGHT))
    return note(ctx, man, { activityDueAt: momentIn(man.timezone, addDays(today, 1), MORNING) });

  const settings = await loadUserSettings(ctx.db, man.userId);
  const unseen = await itemsWithFacts(ctx.db, man.userId)
    .where(isUnseen(round))
    .where(wasAnnounced)
    .where('activity.createdAt', '>', man.activityMailedUpTo)
    .orderBy('activity.createdAt', 'desc')
    .limit(ITEMS_LISTED + 1)
    .execute();
  const items = unseen.filter(({ kind }) => settings[switchOf(kind)]);
  const activityMailedUpTo = round.now - UNSEEN_FOR_MS;
  if (items.length === 0) return note(ctx, man, { activityMailedUpTo });
  return round.send(man, {
    subject: 'Word from your brothers',
    text: textOf(ctx, items),
    entries: [{ kind: 'email:activity', key: `${today}:${sentToday.length + 1}` }],
    progress: { activityMailedUpTo, activityDueAt: now + HOUR_MS },
  });
}

/** Mails each man, in one email, the items of his Activity that he has left unseen since the last. */
export async function mailActivity(round: Round): Promise<void> {
  const men = await recipients(round.ctx.db, round.now)
    .where('activityDueAt', '<=', round.now)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('activity')
          .select('activity.userId')
          .whereRef('activity.userId', '=', 'mailboxes.userId')
          .whereRef('activity.createdAt', '>', 'activityMailedUpTo')
          .where(isUnseen(round)),
      ),
    )
    // When the cap cannot cover everyone, he who has waited longest goes first.
    .orderBy('activityMailedUpTo')
    .execute();
  for (const man of men) if (round.ended || (await mailActivityTo(round, man)) === 'over cap') return;
}
