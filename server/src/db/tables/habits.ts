export interface HabitRow {
  userId: string;
  id: string;
  /** A `HabitRecord` as JSON. Null once deleted: the row stays so that his other phones hear of it. */
  record: string | null;
  /** `CappedTimes` as JSON. */
  cappedTimes: string;
  /** The days that its logs call done, as `DayMarks` in JSON, so that a streak needs no log. Null before any. */
  doneDays: string | null;
  revision: number;
}

export interface HabitLogRow {
  userId: string;
  habitId: string;
  date: string;
  /** An unticked day keeps its row, so that an older tick cannot bring it back. */
  done: number;
  editedAt: number;
  revision: number;
}

export interface HabitTables {
  habits: HabitRow;
  habitLogs: HabitLogRow;
}
