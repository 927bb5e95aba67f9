import type { NotebookRoutes, Screens } from '../../routes/types';
import { NoteEditorScreen } from './NoteEditorScreen';
import { TagEditorScreen } from './TagEditorScreen';
import { TagsScreen } from './TagsScreen';

export const notebookScreens: Screens<NotebookRoutes> = {
  NoteEditor: NoteEditorScreen,
  Tags: TagsScreen,
  TagEditor: TagEditorScreen,
};

export { NotebookScreen as NotebookTab } from './NotebookScreen';
