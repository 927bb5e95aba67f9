import type { Entry } from '@mens-social/core/notes/entries';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwipeRow } from '@/components/common/SwipeRow';
import { toastError } from '@/components/common/toast';
import { space } from '@/theme';
import { confirmDelete, togglePin } from './actions';
import { NoteCard } from '@/components/notes/NoteCard';

interface Props {
  entry: Entry;
  words: readonly string[];
  verseText?: string;
  feature: boolean;
}

export const EntryRow = memo(function EntryRow({ entry, ...look }: Props) {
  const navigation = useNavigation();
  const pin = useMutation({ mutationFn: togglePin, onError: toastError });
  const deleting = useMutation({ mutationFn: confirmDelete, onError: toastError });
  const actions = [
    { label: entry.pinned ? 'Unpin' : 'Pin', icon: entry.pinned ? PinOff : Pin, onPress: () => pin.mutate(entry) },
    { label: 'Delete', icon: Trash, danger: true, onPress: () => deleting.mutate(entry) },
  ];
  const edit = (): void => navigation.navigate('NoteEditor', { noteId: entry.id });
  return (
    <View style={styles.row}>
      <SwipeRow id={entry.id} actions={actions}>
        {(accessibility) => <NoteCard entry={entry} alone={entry.pinned} {...look} onPress={edit} {...accessibility} />}
      </SwipeRow>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm + space.xs },
});
