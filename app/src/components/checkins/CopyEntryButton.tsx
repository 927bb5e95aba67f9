import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { dialog } from '@/components/common/dialog';
import { useNotes } from '@/hooks/useNotes';
import { useToday } from '@/sync/clock';
import { space } from '@/theme';
import { useSheet } from './sheet-context';

/** Copies the whole text of one of today's entries into the note. A locked notebook has no entries to offer. */
export function CopyEntryButton(): ReactElement | null {
  const { scope, change } = useSheet().form;
  const today = useToday();
  const { entries } = useNotes();
  const texts = entries.filter(({ day }) => day === today).map(({ text }) => text);
  if (texts.length === 0 || scope.date !== today) return null;

  async function copy(): Promise<void> {
    const options = [...new Set(texts)].map((text) => ({ value: text, label: text }));
    const note = options.length === 1 ? texts[0] : await dialog.choose({ title: 'Which entry?', options });
    if (note) await change({ note });
  }

  return (
    <Button
      variant="text"
      icon={NotebookPen}
      label="Use what I wrote today"
      onPress={() => void copy()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -space.sm, paddingLeft: 0 },
});
