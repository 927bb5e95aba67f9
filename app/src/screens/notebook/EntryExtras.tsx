import type { Entry } from '@mens-social/core/notes/entries';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { AnswerLines } from '@/components/notes/AnswerLines';
import { toastError } from '@/components/common/toast';
import { writeNote } from '@/store/notes/edits';
import { space } from '@/theme';

/** In the editor of a saved entry: its answer, and the way back from "Never show again". */
export function EntryExtras({ entry }: { entry: Entry }): ReactElement {
  const navigation = useNavigation();
  const openAnswer = (): void => navigation.navigate('NoteAnswer', { noteId: entry.id });
  const recall = useMutation({ mutationFn: () => writeNote(entry.id, { resurface: true }), onError: toastError });
  return (
    <>
      {entry.answer ? (
        <Card style={styles.card}>
          <View style={styles.answer}>
            <AnswerLines entry={entry} />
          </View>
          <IconButton icon={Pencil} label="Edit the answer" onPress={openAnswer} />
        </Card>
      ) : (
        <Button variant="outlined" compact icon={CircleCheck} label="Mark answered" onPress={openAnswer} />
      )}
      {!entry.resurface && (
        <Button variant="text" icon={Eye} label="Let it come back on Today" onPress={() => recall.mutate()} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  answer: { flex: 1 },
});
