import { z } from 'zod';
import { feedPageSchema, type CheckIn, type Comment, type Person } from '../checkins/schemas';
import { groupSchema } from './schemas';
import type { Notice } from './notice';
import type { ScoreMove } from './presence';
import { rankingSchema } from './ranking';

/** One step in a group's history. Revisions rise, though not by one: an event follows the one that `previous` names. */
export interface Step {
  groupId: string;
  previous: number;
  revision: number;
}

/** A check-in as it is broadcast, without what differs from reader to reader. */
export type SharedCheckIn = Omit<CheckIn, 'sharpened' | 'latestComment'>;

/** The responses to a check-in, as far as the man who is told can see them. */
export type ResponseCounts = Pick<CheckIn, 'sharpenCount' | 'commentCount' | 'latestComment'>;

/** What each kind of response says beside the check-in's counts. */
export interface Responses {
  'sharpen:changed': { checkInId: string; userId: string; person: Person; sharpened: boolean };
  'comment:new': Comment;
  'comment:deleted': { checkInId: string; commentId: string };
}

export type ResponseChange<Extra = ResponseCounts> = {
  [Name in keyof Responses]: { name: Name } & Responses[Name] & Extra;
}[keyof Responses];

export type CheckInChange =
  ({ name: 'checkin:new' | 'checkin:updated' } & SharedCheckIn) | { name: 'checkin:deleted'; checkInId: string };

/** What happened in one step, under the name of its socket event. */
export type GroupChange = { move?: ScoreMove } & (
  | CheckInChange
  | ResponseChange
  | { name: 'notice:changed'; notice: Notice | null }
  // Nothing that he can see, unless it has a move.
  | { name: 'group:advanced' }
  // Anything else: he must fetch.
  | { name: 'group:changed' }
);

export type GroupEvent = GroupChange & Step;

export const GROUP_EVENTS = [
  'checkin:new',
  'checkin:updated',
  'checkin:deleted',
  'sharpen:changed',
  'comment:new',
  'comment:deleted',
  'notice:changed',
  'group:advanced',
  'group:changed',
] satisfies GroupEvent['name'][];

/** The cursor of the page that follows this check-in. Cursors sort as the feed does. */
export const feedCursor = ({ date, createdAt, id }: SharedCheckIn): string => `${date}~${Date.parse(createdAt)}~${id}`;

/** Query of `GET /groups/:id/snapshot`: the revision of the feed and ranking that he holds. */
export const snapshotQuerySchema = z.object({ revision: z.coerce.number().int().optional() });

/** Answer of `GET /groups/:id/snapshot`. `feed` and `ranking` are null if they have not changed. */
export const snapshotSchema = z.object({
  group: groupSchema,
  /** The feed and the ranking hold every change up to this one, and perhaps later ones. */
  revision: z.int(),
  feed: feedPageSchema.nullable(),
  ranking: rankingSchema.nullable(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;
