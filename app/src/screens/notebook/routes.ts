import type { Day } from '@mens-social/core/days';
import type { Screens } from '../../navigation/types';

export type NotebookRoutes = {
  NoteEditor: { noteId?: string; verseDate?: Day; verseReference?: string } | undefined;
  Tags: undefined;
};

export const notebookScreens: Screens<NotebookRoutes> = {};

export { Screen as NotebookTab } from '../../components/Screen';
