export interface RecordRow {
  userId: string;
  kind: string;
  /** Unique only for one man and kind, so no id that a man sends can name another's record. */
  id: string;
  json: string;
  /** JSON of the future edit times that it arrived with, and those it was given instead. */
  cappedTimes: string | null;
  /** Orders the kinds that are listed. Null for the others, and once deleted. */
  createdAt: number | null;
  revision: number;
}

export interface RecordTables {
  /** Every kind of his own synced data. */
  records: RecordRow;
  /** Counted as they are written, so a limit costs a full notebook no more than an empty one. */
  recordCounts: { userId: string; kind: string; live: number; deleted: number };
  /** A habit's done days as `TickedDays` in JSON, so that a streak reads no ticks. */
  habitDays: { userId: string; habitId: string; doneDays: string };
  /** A counter for each section of a user's pull that has no cheaper version. See `Trx.raiseVersion`. */
  sectionVersions: { userId: string; section: string; version: number };
  /** One row. A restore replaces its name, and notes the span of time that was lost. */
  epoch: { only: 1; name: string; lostFrom: number | null; lostUntil: number | null };
}
