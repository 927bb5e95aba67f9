import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactElement, useState } from 'react';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useNotes } from '../../hooks/useNotes';
import type { ScreenProps } from '../../routes/types';
import { beginDraft, draftKey, type EditorTarget } from '../../store/note-drafts';
import { NotebookUnread } from './NotebookUnread';
import { NoteForm } from './NoteForm';

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactElement {
  const target = route.params ?? {};
  const { status } = useNotes();
  // A new entry needs nothing from disk, so he can type while the notebook loads.
  if (!target.noteId || status === 'ready') return <Editor key={draftKey(target)} target={target} />;
  return (
    <Screen header={<BackHeader title="Entry" />}>
      <NotebookUnread status={status} />
    </Screen>
  );
}

function Editor({ target }: { target: EditorTarget }): ReactElement {
  const [start] = useState(() => beginDraft(target));
  if (start) return <NoteForm start={start} />;
  return (
    <Screen header={<BackHeader title="Entry" />}>
      <EmptyState icon={NotebookPen} title="This entry was deleted" message="Go back to see the rest." />
    </Screen>
  );
}
