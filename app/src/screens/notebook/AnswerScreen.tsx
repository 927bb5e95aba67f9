import { LIMITS } from '@mens-social/core/limits';
import { answerFormSchema } from '@mens-social/core/notes/schemas';
import type { Entry } from '@mens-social/core/notes/entries';
import { waitFor } from '@mens-social/core/notes/wording';
import { inline } from '@mens-social/core/text';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { dialog } from '@/components/common/dialog';
import { Field } from '@/components/common/Field';
import { FormError } from '@/components/common/FormError';
import { BackHeader } from '@/components/common/Header';
import { fullDate } from '@/components/notes/wording';
import { DateField } from '@/components/common/PickerField';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { toastError } from '@/components/common/toast';
import { useEntry, useNotes } from '@/hooks/useNotes';
import type { ScreenProps } from '@/routes/types';
import { answerDrafts, type AnswerOrigin, rivalAnswer, saveAnswer } from '@/store/notes/answers';
import { dayOfDraft } from '@/store/notes/drafts';
import { removeAnswer } from '@/store/notes/edits';
import { useToday } from '@/sync/clock';
import { space } from '@/theme';
import { Caution } from './Caution';
import { askAboutDrift, DriftNotice } from './DriftNotice';
import { NoEntryScreen } from './NoEntryScreen';
import { useDraftForm } from './useDraftForm';

const CHANGED = 'This answer changed on another phone';

async function agreesToSave(rival?: string): Promise<boolean> {
  if (!rival) return (await askAboutDrift(undefined)) !== undefined;
  const message = `It now reads: “${inline(rival)}”`;
  return dialog.confirm({ title: CHANGED, message, action: 'Replace it with mine', danger: true });
}

async function confirmUndo(entry: Entry): Promise<boolean> {
  const words = entry.answer?.text ?? answerDrafts.all().get(entry.id)?.changes.text;
  const message = 'The entry stays. What you wrote about its answer is erased.';
  if (words && !(await dialog.confirm({ title: 'Remove the answer?', message, action: 'Remove', danger: true })))
    return false;
  await removeAnswer(entry);
  return true;
}

export function AnswerScreen({ route }: ScreenProps<'NoteAnswer'>): ReactElement {
  const { noteId } = route.params;
  const { status } = useNotes();
  const entry = useEntry(noteId);
  const draft = answerDrafts.useDraft(noteId);
  const origin = entry ? { entryText: entry.text, answerText: entry.answer?.text ?? '' } : draft?.origin;
  if (!origin || (!entry && status !== 'ready')) return <NoEntryScreen />;
  return <AnswerForm key={noteId} id={noteId} origin={origin} entry={entry} />;
}

interface Props {
  id: string;
  origin: AnswerOrigin;
  /** Undefined if it was deleted under the draft. */
  entry: Entry | undefined;
}

function AnswerForm({ id, origin, entry }: Props): ReactElement {
  const today = useToday();
  const draft = answerDrafts.useDraft(id);
  // After a flight west, an entry can be dated tomorrow.
  const earliest = entry && (entry.day < today ? entry.day : today);
  const form = useDraftForm({
    drafts: answerDrafts,
    id,
    from: {
      origin,
      fields: { date: entry?.answer?.date ?? (draft ? dayOfDraft(draft) : today), text: origin.answerText },
    },
    schema: answerFormSchema(earliest ?? '', today),
    save: (fields) => saveAnswer(id, fields, agreesToSave),
  });
  const undo = useMutation({
    mutationFn: confirmUndo,
    onSuccess: (undone) => undone && form.finish(),
    onError: toastError,
  });
  const { date, text } = form.values;
  const rival = rivalAnswer(form.draft, entry);

  return (
    <Screen
      header={<BackHeader title="Answered" />}
      footer={
        <>
          <FormError message={form.error} />
          <Button label="Save" icon={Check} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      {!entry && <DriftNotice drift="gone" />}
      {rival && (
        <Caution role="alert" title={CHANGED}>
          <Text>{rival}</Text>
        </Caution>
      )}
      <Card style={styles.entry}>
        {entry && <Text variant="overline">You wrote · {fullDate(entry.day)}</Text>}
        <Text numberOfLines={4}>{origin.entryText}</Text>
      </Card>
      <DateField
        label="Date answered"
        min={earliest}
        max={today}
        value={date}
        hint={entry && `Answered ${waitFor(entry.day, date)}`}
        error={form.errorOf('date')}
        onChange={(picked) => form.set({ date: picked })}
      />
      <Field
        label="What happened? (optional)"
        multiline
        limit={LIMITS.noteText}
        style={styles.page}
        value={text}
        error={form.errorOf('text')}
        onChangeText={(typed) => form.set({ text: typed })}
      />
      {form.changed && (
        <Button variant="text" label="Discard changes" onPress={() => form.discard('Discard your changes?')} />
      )}
      {entry?.answer && <Button variant="danger" compact label="Not answered yet" onPress={() => undo.mutate(entry)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { gap: space.sm },
  page: { minHeight: 100 },
});
