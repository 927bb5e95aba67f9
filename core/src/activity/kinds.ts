import { DAY_MS, MINUTE_MS } from '../days';
import { MILESTONE_WORDS } from '../reading/streak';

/** What an item points at. `detail` is the one fact that its kind needs beside the ids, and is never a man's post. */
export interface ActivitySource {
  actorId?: string | null;
  /** A second man whom the item names: the author of a check-in that got a reply, or a challenge's winner. */
  otherId?: string | null;
  /** With a group, the item is shown only while he is a member of it. */
  groupId?: string | null;
  checkInId?: string | null;
  commentId?: string | null;
  detail?: string | null;
}

/** What the source says now. Whatever it lacks is empty. */
export interface ActivityFacts {
  actor: string;
  other: string;
  group: string;
  comment: string;
  notice: string;
  detail: string;
  /** How many men the item gathers. */
  count: number;
  askPrayer: boolean;
  actorIsOther: boolean;
}

export interface ActivityWords {
  /** Plain text and names by turns, beginning with plain text. */
  titleParts: string[];
  body?: string;
}

export type ActivityPlace =
  'thread' | 'group' | 'notice' | 'groupSettings' | 'groups' | 'today' | 'support' | 'profile';

interface KindRules {
  opens: ActivityPlace;
  words(facts: ActivityFacts): ActivityWords;
  /** The notification, where it differs from the item. */
  notification?(facts: ActivityFacts): { title: string; body: string };
  /** Events with the same key are one item. Without this, each is its own. */
  key?(source: ActivitySource): string;
  /** A repeat brings the item back to the top, unread. Without this, a repeat only corrects it. */
  gathers?: true;
  /** At most one notification for a key in this time. */
  pause?: { key(source: ActivitySource): string; ms: number };
}

const naming = (plain: TemplateStringsArray, ...names: string[]): string[] =>
  plain.flatMap((text, at) => [text, ...names.slice(at, at + 1)]);

function sharpenWords({ actor, other, count, askPrayer }: ActivityFacts): ActivityWords {
  const more = count - (other ? 2 : 1);
  const deed = askPrayer ? `${count > 1 ? 'are' : 'is'} praying for you` : 'sharpened your check-in';
  const names = other ? [actor, more > 0 ? ', ' : ' and ', other] : [actor];
  return { titleParts: ['', ...names, `${more > 0 ? ` and ${more} more` : ''} ${deed}`] };
}

function joinedWords({ actor, other, count, actorIsOther }: ActivityFacts): ActivityWords {
  const named = other && !actorIsOther ? [actor, count > 2 ? ', ' : ' and ', other] : [actor];
  const more = count - (named.length > 1 ? 2 : 1);
  return { titleParts: ['', ...named, `${more > 0 ? ` and ${more} more` : ''} joined`] };
}

function resultWords({ group, other, detail }: ActivityFacts): ActivityWords {
  if (!other) return { titleParts: naming`${group} has ended.`, body: 'See how it went.' };
  return detail === 'provisional'
    ? { titleParts: naming`${group} has ended. ${other} leads.`, body: 'Late check-ins can still count.' }
    : { titleParts: naming`${group} has ended. ${other} won.`, body: 'See how it went.' };
}

const remover = (detail: string): string => (detail === 'admin' ? 'An admin' : 'A moderator');
const perCheckIn = ({ checkInId }: ActivitySource): string => `${checkInId}`;
const perGroup = ({ groupId }: ActivitySource): string => `${groupId}`;

const KINDS = {
  sharpen: {
    opens: 'thread',
    words: sharpenWords,
    key: perCheckIn,
    gathers: true,
    pause: { key: perCheckIn, ms: 10 * MINUTE_MS },
  },
  comment: {
    opens: 'thread',
    words: ({ actor, comment }) => ({ titleParts: naming`${actor} commented on your check-in`, body: comment }),
  },
  reply: {
    opens: 'thread',
    words: ({ actor, other, actorIsOther, comment }) => ({
      titleParts: actorIsOther
        ? naming`${actor} replied on his check-in`
        : naming`${actor} replied on ${other}’s check-in`,
      body: comment,
    }),
    key: perCheckIn,
    gathers: true,
  },
  prayer: {
    opens: 'thread',
    words: ({ actor }) => ({ titleParts: naming`${actor} asked for prayer` }),
    key: perCheckIn,
  },
  prayer_answered: {
    opens: 'thread',
    words: ({ actor }) => ({ titleParts: naming`${actor}’s prayer was answered` }),
    key: perCheckIn,
  },
  notice: {
    opens: 'notice',
    words: ({ actor, notice }) => ({ titleParts: naming`${actor} pinned a notice`, body: notice }),
    key: perGroup,
  },
  /** `detail` is the day of the man who receives it. */
  encouragement: {
    opens: 'group',
    words: ({ actor }) => ({ titleParts: naming`${actor} is thinking of you` }),
    key: ({ actorId, detail }) => `${actorId}:${detail}`,
    pause: { key: ({ detail }) => `${detail}`, ms: 2 * DAY_MS },
  },
  join_request: {
    opens: 'groupSettings',
    words: ({ actor }) => ({ titleParts: naming`${actor} asked to join` }),
    notification: ({ actor, group }) => ({ title: group, body: `${actor} asked to join.` }),
  },
  join_approved: {
    opens: 'group',
    words: ({ group }) => ({ titleParts: naming`You are in. Welcome to ${group}.` }),
    notification: ({ group }) => ({ title: group, body: 'You are in. Welcome to the group.' }),
  },
  /** `detail` is the name of the group, which is not his to see. */
  join_declined: {
    opens: 'groups',
    words: ({ detail }) => ({ titleParts: naming`Your request to join ${detail} was not accepted` }),
  },
  /** `detail` is the name of the group, which is no longer his to see. */
  member_removed: {
    opens: 'groups',
    words: ({ detail }) => ({ titleParts: naming`An admin removed you from ${detail}` }),
  },
  /** `detail` is "provisional" until the result is final. */
  result: { opens: 'group', words: resultWords, key: perGroup },
  /** `detail` is the moment at which the day (UTC) began whose joinings it gathers. */
  member_joined: {
    opens: 'group',
    words: joinedWords,
    key: ({ groupId, detail }) => `${groupId}:${detail}`,
    gathers: true,
    pause: { key: perGroup, ms: 60 * MINUTE_MS },
  },
  made_admin: {
    opens: 'groupSettings',
    words: ({ group }) => ({ titleParts: naming`You are now an admin of ${group}` }),
  },
  suggestion: {
    opens: 'groupSettings',
    words: ({ actor }) => ({ titleParts: naming`${actor} suggested a habit` }),
  },
  /** `detail` is "accepted" or "declined". */
  suggestion_answered: {
    opens: 'group',
    words: ({ detail }) => ({ titleParts: [`The habit that you suggested was ${detail}`] }),
  },
  /** Its group is the new one, which he has yet to join. */
  rematch: {
    opens: 'groups',
    words: ({ actor }) => ({ titleParts: naming`${actor} invites you to go again` }),
  },
  /** `detail` is "admin" or "editor", here and for a comment. */
  checkin_removed: {
    opens: 'group',
    words: ({ detail }) => ({ titleParts: [`${remover(detail)} removed your check-in`] }),
  },
  comment_removed: {
    opens: 'thread',
    words: ({ detail }) => ({ titleParts: [`${remover(detail)} removed your comment`] }),
  },
  notice_removed: { opens: 'group', words: () => ({ titleParts: ['A moderator removed your notice'] }) },
  avatar_removed: { opens: 'profile', words: () => ({ titleParts: ['A moderator removed your profile photo'] }) },
  name_reset: {
    opens: 'profile',
    words: () => ({ titleParts: ['A moderator reset your name'], body: 'Choose another in Profile.' }),
  },
  /** `detail` is the number of days. */
  milestone: {
    opens: 'today',
    words: ({ detail }) => ({ titleParts: naming`${`${detail} days`} in the Word` }),
    notification: ({ detail }) => ({ title: `${detail} days in a row`, body: MILESTONE_WORDS[Number(detail)] ?? '' }),
  },
  /** `detail` is the ticket's id. */
  support_answer: {
    opens: 'support',
    words: () => ({ titleParts: naming`${'Support'} answered your message` }),
    key: ({ detail }) => `${detail}`,
    gathers: true,
  },
  /** `detail` is the day of the backup. */
  restored: {
    opens: 'groupSettings',
    words: ({ group, detail }) => ({
      titleParts: naming`${group} went back to how it was on ${detail}`,
      body: 'The server was restored from a backup. Repeat any removals that you made since.',
    }),
  },
} satisfies Record<string, KindRules>;

export type ActivityKind = keyof typeof KINDS;

export const ACTIVITY_KINDS: Record<ActivityKind, KindRules> = KINDS;

const isKnown = (kind: string): kind is ActivityKind => kind in KINDS;

/** A kind from a newer server opens the nearest thing that it points at. */
export function placeOf({ kind, checkInId, groupId }: ActivitySource & { kind: string }): ActivityPlace {
  if (isKnown(kind)) return ACTIVITY_KINDS[kind].opens;
  return checkInId ? 'thread' : groupId ? 'group' : 'today';
}

/** The setting that turns a kind's notifications off. Activity lists it either way. */
export const switchOf = (kind: string): 'milestoneOn' | 'socialOn' =>
  kind === 'milestone' ? 'milestoneOn' : 'socialOn';
