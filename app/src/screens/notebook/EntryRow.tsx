import type { Entry } from '@mens-social/core/notes/entries';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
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
  swipes: boolean;
}

export const EntryRow = memo(function EntryRow({ entry, swipes, ...look }: Props) {
  const navigation = useNavigation();
  const pin = useMutation({ mutationFn: togglePin, onError: toastError });
  const deleting = useMutation({ mutationFn: confirmDelete, onError: toastError });
  const actions = [
    { label: entry.pinned ? 'Unpin' : 'Pin', icon: entry.pinned ? PinOff : Pin, onPress: () => pin.mutate(entry) },
    { label: 'Delete', icon: Trash, danger: true, onPress: () => deleting.mutate(entry) },
  ];
  const edit = (): void => navigation.navigate('NoteEditor', { noteId: entry.id });
  const card = (accessibility?: AccessibilityProps): ReactElement => (
    <NoteCard entry={entry} alone={entry.pinned} {...look} onPress={edit} {...accessibility} />
  );
  return (
    <View style={styles.row}>
      {swipes ? (
        <SwipeRow id={entry.id} actions={actions}>
          {card}
        </SwipeRow>
      ) : (
        card()
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm + space.xs },
});
