import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { useNotes } from '@/hooks/useNotes';
import { NotebookUnread } from './NotebookUnread';

/** Stands in for an entry that has yet to load, or is gone. */
export function NoEntryScreen(): ReactElement {
  const { status } = useNotes();
  return (
    <Screen header={<BackHeader title="Entry" />}>
      {status === 'ready' ? (
        <EmptyState icon={NotebookPen} title="This entry was deleted" message="Go back to see the rest." />
      ) : (
        <NotebookUnread status={status} />
      )}
    </Screen>
  );
}
