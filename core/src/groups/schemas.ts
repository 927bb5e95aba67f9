import { z } from 'zod';
import type { Challenge } from './challenge';
import { checkInSchema, personSchema } from '../checkins/schemas';
import { findCode } from './codes';
import { habitFormSchema } from '../habits/schemas';
import { LIMITS } from '../limits';
import { noticeSchema } from './notice';
import { presenceSchema } from './presence';
import { rankingStateSchema, standingSchema } from './ranking';
import { dayReadingSchema, READING_LIMITS } from './readings';
import { scheduledHabitSchema } from './schedule';
import { tickedDaySchema } from './scoring';
import { foldText } from '../text';
import { daySchema, idSchema, pageSchema, textSchema } from '../wire';

export const policySchema = z.enum(['open', 'approval'], 'Choose who can join: open or approval.');
export type Policy = z.infer<typeof policySchema>;

export const roleSchema = z.enum(['admin', 'member']);
export type Role = z.infer<typeof roleSchema>;

const POINTS_RULE = `Points are a whole number from 1 to ${LIMITS.habitPoints}.`;

const PER_WEEK_RULE = 'Choose from 1 to 6 times a week.';
export const PER_WEEK_HAS_NO_READING = 'A reading needs a habit that is due every day, or on some weekdays.';
export const ONE_READING = 'Only one habit of a group can have a reading.';

/** For each of the last three, `null` removes it. */
const habitFields = z.object({
  name: textSchema('The habit', LIMITS.habitName),
  points: z.int(POINTS_RULE).min(1, POINTS_RULE).max(LIMITS.habitPoints, POINTS_RULE),
  weekdays: habitFormSchema.shape.weekdays.nullish(),
  perWeek: z.int(PER_WEEK_RULE).min(1, PER_WEEK_RULE).max(6, PER_WEEK_RULE).nullish(),
  /** Only the end is trimmed, so that a refusal's line number is that of the line on his screen. */
  reading: z
    .string('The reading must be text.')
    .max(READING_LIMITS.textLength, `A reading can have ${READING_LIMITS.textLength} characters at most.`)
    .overwrite((text) => text.trimEnd())
    .nullish(),
});

function checkSchedule(habit: Partial<z.infer<typeof habitFields>>, context: z.RefinementCtx): void {
  const refuse = (field: string, message: string): void => context.addIssue({ code: 'custom', path: [field], message });
  if (habit.perWeek && habit.weekdays) refuse('perWeek', 'Choose weekdays or times a week, not both.');
  if (habit.perWeek && habit.reading) refuse('reading', PER_WEEK_HAS_NO_READING);
}

/** Body of `POST /groups/:id/habits` (admin; answers the habit) and `POST /groups/:id/suggestions` (any member). */
export const groupHabitInputSchema = habitFields.extend({ id: idSchema.optional() }).superRefine(checkSchedule);
export type GroupHabitInput = z.infer<typeof groupHabitInputSchema>;

/** Body of `PATCH /groups/:id/habits/:habitId`; answers the habit. `active: false` retires it. */
export const groupHabitEditSchema = habitFields.extend({ active: z.boolean() }).partial().superRefine(checkSchedule);
export type GroupHabitEdit = z.infer<typeof groupHabitEditSchema>;

export const groupHabitSchema = scheduledHabitSchema.extend({
  id: z.string(),
  groupId: z.string(),
  name: z.string(),
  points: z.int(),
  /** As the leader typed it. */
  reading: z.string().nullish(),
});
export type GroupHabit = z.infer<typeof groupHabitSchema>;

const proposedHabitSchema = groupHabitSchema.pick({
  name: true,
  points: true,
  weekdays: true,
  perWeek: true,
  reading: true,
});

const habitKey = (name: string): string => foldText(name).replace(/\s+/g, ' ');

/** Two habits in use cannot share a name, whatever its case, accents or spacing. */
export const hasHabitNamed = (habits: readonly { name: string }[], name: string): boolean =>
  habits.some((habit) => habitKey(habit.name) === habitKey(name));

export const habitNameTaken = (name: string): string => `The group already has a habit called “${name}”.`;

const groupFields = z.object({
  name: textSchema('The name', LIMITS.groupName),
  description: textSchema('The description', LIMITS.groupDescription, 0).nullish(),
  startDate: daySchema,
  endDate: daySchema.nullish(),
  policy: policySchema,
});

export const DATES_OUT_OF_ORDER = 'The end date cannot be before the start date.';

export function datesInOrder({ startDate, endDate }: Partial<Challenge>): boolean {
  return !startDate || !endDate || startDate <= endDate;
}

const orderRule = { path: ['endDate'], error: DATES_OUT_OF_ORDER };

const habitListSchema = z
  .array(groupHabitInputSchema, 'Add at least one habit.')
  .min(1, 'Add at least one habit.')
  .max(LIMITS.habitsPerGroup, `A group can have ${LIMITS.habitsPerGroup} habits at most.`)
  .superRefine((habits, context) => {
    habits.slice(0, LIMITS.habitsPerGroup).forEach(({ name, reading }, at) => {
      const before = habits.slice(0, at);
      if (hasHabitNamed(before, name))
        context.addIssue({ code: 'custom', path: [at, 'name'], message: habitNameTaken(name) });
      if (reading && before.some((habit) => habit.reading))
        context.addIssue({ code: 'custom', path: [at, 'reading'], message: ONE_READING });
    });
  });

/** Body of `POST /groups`; answers the group. */
export const groupInputSchema = groupFields
  .extend({ id: idSchema.optional(), habits: habitListSchema })
  .refine(datesInOrder, orderRule);
export type GroupInput = z.infer<typeof groupInputSchema>;

/** Body of `PATCH /groups/:id` (admin); answers the group. */
export const groupEditSchema = groupFields.partial().refine(datesInOrder, orderRule);
export type GroupEdit = z.infer<typeof groupEditSchema>;

const dateFields = groupFields.pick({ startDate: true, endDate: true });

/** Query of `GET /groups/:id/uncounted`. */
export const challengeDatesSchema = dateFields.refine(datesInOrder, orderRule);
export type ChallengeDates = z.infer<typeof challengeDatesSchema>;

/** Body of `POST /groups/:id/rematch` (admin); answers the new group. What is left out is as in the old group. */
export const rematchInputSchema = groupFields
  .extend({ habits: habitListSchema })
  .partial({ name: true, policy: true, habits: true })
  .refine(datesInOrder, orderRule);
export type RematchInput = z.infer<typeof rematchInputSchema>;

const readingFields = dateFields.extend(habitFields.pick({ weekdays: true, reading: true }).shape);

/** Body of `POST /readings/preview`. */
export const newReadingSchema = readingFields.refine(datesInOrder, orderRule);
export type NewReading = z.infer<typeof newReadingSchema>;

/**
 * Body of `POST /groups/:id/readings/preview` (admin). What is left out stays as it is. A `reading` with no `habitId`
 * is that of a new habit.
 */
export const readingChangeSchema = readingFields.extend({ habitId: idSchema }).partial();
export type ReadingChange = z.infer<typeof readingChangeSchema>;

/** Answer of `GET /groups/:id/uncounted` (admin): the check-ins that count now, and would not within those dates. */
export const uncountedSchema = z.object({ checkIns: z.int() });

/**
 * Answer of `GET /groups/:id` and `POST /groups/:id/code` (admin: renews the code), and a row of `GET /groups`.
 * A pending member gets only the row, with no code, habits, rank or winner.
 */
export const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  /** Null once the creator has left. */
  creatorId: z.string().nullable(),
  startDate: z.string(),
  endDate: z.string().nullable(),
  policy: policySchema,
  inviteCode: z.string().nullable(),
  inviteUrl: z.string().nullable(),
  /** On the reader's calendar when it was fetched; `groupStatus` gives it for any day. */
  status: z.enum(['active', 'finished']),
  createdAt: z.string(),
  /** Retired ones too. */
  habits: z.array(groupHabitSchema),
  memberCount: z.int(),
  /** The reader's own membership. */
  role: roleSchema,
  state: z.enum(['pending', 'active']),
  rank: z.int().nullable(),
  points: z.int(),
  lastCheckInDate: z.string().nullable(),
  /** The reader's check-in for the day of the fetch: compare its `date` before using a cached one. */
  todayCheckIn: checkInSchema.nullable(),
  yesterdayCheckIn: checkInSchema.nullable(),
  /** His check-ins since the Monday of last week. Only where a habit is per week, since no other rule needs them. */
  recentCheckIns: z.array(tickedDaySchema.extend({ id: z.string() })).optional(),
  /** The portions of the last 7 and next 14 days, oldest first, where there are any. */
  readings: z.array(dayReadingSchema).optional(),
  /** His own line of the ranking. */
  standing: standingSchema.nullable(),
  /** On his calendar. */
  joinedOn: z.string(),
  today: presenceSchema,
  notice: noticeSchema.nullable(),
  /** The prayer list on the day of the fetch: pass a cached one through `prayerList`. */
  prayers: z.array(checkInSchema),
  /** Changes whenever anything does that the group's members can see. */
  revision: z.int(),
  rankingState: rankingStateSchema,
  /** First place at any time, unless nobody has scored. */
  leader: standingSchema.nullable(),
  /** First place in a finished challenge, unless nobody scored. */
  winner: standingSchema.nullable(),
  /** What awaits an admin's answer; 0 for other members. */
  requestCount: z.int(),
  suggestionCount: z.int(),
});
export type Group = z.infer<typeof groupSchema>;

/** Answer of `GET /groups`: all of his, most recently joined first, in one page. */
export const groupListSchema = pageSchema(groupSchema);

const LONGEST_PASTE = 2000;

/** Body of `POST /groups/join`, and params of `GET /invites/:code`: whatever he pasted. Refusal: 404 "Code not found". */
export const joinInputSchema = z.object({
  code: z
    .string('Enter the invite code.')
    .max(LONGEST_PASTE, 'Code not found')
    .overwrite((pasted) => findCode(pasted.slice(0, LONGEST_PASTE)) ?? pasted.trim())
    .min(1, 'Enter the invite code.'),
});

/** What a man is shown of a group before he joins it. A habit has its `reading` only if that is one line. */
const particularsSchema = groupSchema
  .pick({ name: true, description: true, startDate: true, endDate: true, memberCount: true })
  .extend({ habits: z.array(proposedHabitSchema) });
export type Particulars = z.infer<typeof particularsSchema>;

const invitationSchema = particularsSchema.extend({ groupId: z.string() });
export type Invitation = z.infer<typeof invitationSchema>;

/** Answer of `GET /invitations`: the groups that "Go again" has invited him to, newest first, in one page. */
export const invitationListSchema = pageSchema(invitationSchema);

/** Present once the challenge has ended for all of its admins. */
const finishedSchema = z.literal('finished').optional();

/** Answer of `GET /invites/:code`, which needs no token. A group that needs approval shows no particulars. */
export const invitePreviewSchema = z.discriminatedUnion('policy', [
  z.object({ policy: z.literal('approval'), status: finishedSchema, name: z.string() }),
  particularsSchema.extend({ policy: z.literal('open'), status: finishedSchema }),
]);
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

/** Answer of `POST /groups/join`, also for one who is already a member or waiting. */
export const joinResultSchema = z.object({
  groupId: z.string(),
  name: z.string(),
  state: z.enum(['pending', 'active']),
});
export type JoinResult = z.infer<typeof joinResultSchema>;

export const memberSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  photoKey: z.string().nullable(),
  role: roleSchema,
  state: z.enum(['pending', 'active']),
  /** For a pending member, when he asked. */
  joinedAt: z.string(),
  /** Whether the reader has blocked him. */
  blocked: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

/** Answer of `GET /groups/:id/members`: longest-serving first, in one page. Admins also get the pending ones. */
export const memberListSchema = pageSchema(memberSchema);

/**
 * Body of `PATCH /groups/:id/members/:userId`; answers the member. `DELETE` there leaves, cancels, rejects or removes.
 * The last admin's leaving is refused with `last_admin`; the last member's leaving deletes the group.
 */
export const memberEditSchema = z.object({ state: z.literal('active').optional(), role: roleSchema.optional() });
export type MemberEdit = z.infer<typeof memberEditSchema>;

/** Query of that `DELETE`. With `state=pending` it only rejects a request, and never removes a man approved meanwhile. */
export const memberRemovalSchema = z.object({ state: z.literal('pending').optional() });
export type MemberRemoval = z.infer<typeof memberRemovalSchema>;

/** The creator appoints admins; once he has gone, any admin does. */
export function canAppointAdmins(group: { creatorId: string | null; role: Role }, userId: string): boolean {
  return group.role === 'admin' && (group.creatorId === null || group.creatorId === userId);
}

/** Any admin removes a member; an admin is removed only by one who could appoint him; the creator, by nobody. */
export function canRemoveMember(
  group: { creatorId: string | null; role: Role },
  userId: string,
  member: { userId: string; role: Role },
): boolean {
  if (member.userId === userId || member.userId === group.creatorId) return false;
  return member.role === 'admin' ? canAppointAdmins(group, userId) : group.role === 'admin';
}

/** Answer of `POST /groups/:id/suggestions`. */
export const suggestionSchema = proposedHabitSchema.extend({
  id: z.string(),
  groupId: z.string(),
  author: personSchema,
  state: z.enum(['open', 'accepted', 'declined']),
  createdAt: z.string(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

/** Answer of `GET /groups/:id/suggestions`: the open ones, and the reader's own answered ones, newest first. */
export const suggestionListSchema = pageSchema(suggestionSchema);

/** Body of `PATCH /groups/:id/suggestions/:suggestionId` (admin); answers the suggestion. Accepting adds the habit. */
export const suggestionAnswerSchema = z.object({ state: z.enum(['accepted', 'declined']) });
export type SuggestionAnswer = z.infer<typeof suggestionAnswerSchema>;
