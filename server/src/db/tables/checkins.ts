import type { PrayerState } from '@mens-social/core/checkins/prayer';
import type { Day } from '@mens-social/core/days';

/** A check-in's `Prayer`. All are null unless it asks for prayer. */
export interface PrayerColumns {
  prayerState: PrayerState | null;
  prayerAnswer: string | null;
  prayerDate: Day | null;
}

export interface CheckInRow extends PrayerColumns {
  id: string;
  groupId: string;
  userId: string;
  date: Day;
  /** `DoneHabit[]` as JSON. */
  habits: string;
  points: number;
  photoKey: string | null;
  /** Its `Photo` as JSON, which never changes, and here spares the feed a lookup per card. */
  photo: string | null;
  note: string | null;
  askPrayer: number;
  sharpenCount: number;
  commentCount: number;
  late: number;
  createdAt: number;
  /** When the last edit was made, not when it arrived. */
  updatedAt: number;
}

export interface CommentRow {
  id: string;
  checkInId: string;
  /** Its place in the thread, counted under the check-in's lock, so that no page misses one. */
  position: number;
  /** Null once its author has deleted his account. */
  userId: string | null;
  text: string;
  /** A deleted comment keeps its row, without the text, so that a replay cannot bring it back. */
  deleted: number;
  createdAt: number;
}

export interface CheckInTables {
  checkIns: CheckInRow;
  /** Keeps a queued write from reviving a check-in, for as long as that day is still accepted. */
  deletedCheckIns: { userId: string; groupId: string; date: Day; id: string; deletedAt: number };
  /** What an admin or the editor removed: no write with that id or photo is applied, however new. */
  removedCheckIns: { id: string; userId: string; groupId: string; date: Day; photoKey: string | null };
  sharpens: { checkInId: string; userId: string; createdAt: number };
  comments: CommentRow;
}
