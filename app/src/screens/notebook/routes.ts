import type { Screens } from '../../navigation/types';
import type { EditorTarget } from '../../store/note-drafts';
import { NoteEditorScreen } from './NoteEditorScreen';
import { TagEditorScreen } from './TagEditorScreen';
import { TagsScreen } from './TagsScreen';

export type NotebookRoutes = {
  NoteEditor: EditorTarget | undefined;
  Tags: undefined;
  TagEditor: { tagKey: string; name: string };
};

export const notebookScreens: Screens<NotebookRoutes> = {
  NoteEditor: NoteEditorScreen,
  Tags: TagsScreen,
  TagEditor: TagEditorScreen,
};

export { NotebookScreen as NotebookTab } from './NotebookScreen';
