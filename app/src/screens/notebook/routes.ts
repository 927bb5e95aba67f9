import type { NotebookRoutes, Screens } from '@/routes/types';
import { AnswerScreen } from './AnswerScreen';
import { BookScreen } from './BookScreen';
import { behindLock } from './LockedScreen';
import { LockSettingsScreen } from './LockSettingsScreen';
import { NoteEditorScreen } from './NoteEditorScreen';
import { TagEditorScreen } from './TagEditorScreen';
import { TagsScreen } from './TagsScreen';

export const notebookScreens: Screens<NotebookRoutes> = {
  NoteEditor: () => NoteEditorScreen,
  NoteAnswer: behindLock(() => AnswerScreen),
  NotebookBook: behindLock(() => BookScreen),
  NotebookLock: behindLock(() => LockSettingsScreen),
  Tags: behindLock(() => TagsScreen),
  TagEditor: behindLock(() => TagEditorScreen),
};

export { NotebookScreen as NotebookTab } from './NotebookScreen';
