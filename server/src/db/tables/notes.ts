/** Keyed by author and id, so no id that a man sends can name another's note. */
export interface NoteRow {
  userId: string;
  id: string;
  /** Null once deleted. The row stays, to tell his other phones and to outlast their older edits. */
  text: string | null;
  textAt: number;
  tag: string | null;
  tagAt: number;
  pinned: number;
  pinnedAt: number;
  verseDate: string | null;
  verseReference: string | null;
  verseAt: number;
  /** JSON of `CappedEdit[]`. */
  cappedEdits: string;
  createdAt: number;
  revision: number;
}

export interface NoteCounts {
  noteCount: number;
  deletedCount: number;
}

export interface NoteTables {
  notes: NoteRow;
  /** Counts notes as they are written, so the limits cost a full notebook no more than an empty one. */
  notebooks: NoteCounts & { userId: string };
}
