import { localDay } from '@mens-social/core/days';
import type { Entry } from '@mens-social/core/notes/entries';
import type { SetAside } from '@mens-social/core/records/note';
import { inline } from '@mens-social/core/text';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { dialog } from '@/components/common/dialog';
import { shortDate } from '@/components/notes/wording';
import { Text } from '@/components/common/Text';
import { toast, toastError } from '@/components/common/toast';
import { useEntry, useSetAside } from '@/hooks/useNotes';
import { adoptSetAside, discardSetAside, keepSetAside } from '@/store/notes/set-aside';
import { useToday } from '@/sync/clock';
import { space } from '@/theme';
import { Caution } from './Caution';

const SHOWN_AT_ONCE = 3;

/** Words that another phone wrote over unseen, of one entry or of all. They stay on offer until he decides. */
export function SetAsideCards({ noteId }: { noteId?: string }): ReactElement {
  const waiting = useSetAside().filter((aside) => !noteId || aside.noteId === noteId);
  return (
    <>
      {waiting.slice(0, SHOWN_AT_ONCE).map((aside) => (
        <SetAsideCard key={[aside.noteId, aside.field, aside.version].join()} aside={aside} />
      ))}
      {waiting.length > SHOWN_AT_ONCE && (
        <Text variant="small" align="center">
          {waiting.length - SHOWN_AT_ONCE} more will follow these.
        </Text>
      )}
    </>
  );
}

async function confirmDiscard(aside: SetAside): Promise<void> {
  const message = 'It will be erased from all your phones. This cannot be undone.';
  if (await dialog.confirm({ title: 'Discard this text?', message, action: 'Discard', danger: true }))
    await discardSetAside(aside);
}

const wordsInItsPlace = (aside: SetAside, entry: Entry | undefined): string | null | undefined =>
  aside.field === 'answer' ? entry?.answer?.text : entry?.text;

async function confirmAdopt(aside: SetAside, entry: Entry | undefined): Promise<void> {
  const replaced = wordsInItsPlace(aside, entry);
  const message = `“${inline(replaced ?? '')}” will be erased.`;
  if (replaced && !(await dialog.confirm({ title: 'Use this text instead?', message, action: 'Replace' }))) return;
  await adoptSetAside(aside, entry);
  toast('Saved');
}

function SetAsideCard({ aside }: { aside: SetAside }): ReactElement {
  const entry = useEntry(aside.noteId);
  const written = shortDate(localDay(aside.writtenAt), useToday());
  const isAnswer = aside.field === 'answer';
  const shown = wordsInItsPlace(aside, entry);
  const adopt = useMutation({ mutationFn: () => confirmAdopt(aside, entry), onError: toastError });
  const keep = useMutation({
    mutationFn: keepSetAside,
    onSuccess: () => toast('Kept as its own entry'),
    onError: toastError,
  });
  const discard = useMutation({ mutationFn: confirmDiscard, onError: toastError });

  const fate = !entry
    ? 'Its entry was deleted on a phone that had not seen this.'
    : shown
      ? `Two phones changed this ${isAnswer ? 'answer' : 'entry'}. It now reads: “${inline(shown)}”`
      : `Another phone left “${inline(entry.text)}” without these words.`;

  return (
    <Caution testID="set-aside" title={`${isAnswer ? 'Answer set aside' : 'Set aside'} · ${written}`}>
      <Text>{aside.text}</Text>
      <Text variant="small" color="secondary">
        {fate}
      </Text>
      <View style={styles.choices}>
        {(entry || !isAnswer) && (
          <Button
            variant="outlined"
            compact
            removesRow
            label="Use this text"
            onPress={() => adopt.mutate()}
            style={styles.choice}
          />
        )}
        <Button
          variant="outlined"
          compact
          removesRow
          label="Keep as its own entry"
          onPress={() => keep.mutate(aside)}
          style={styles.choice}
        />
        <Button variant="text" compact label="Discard" onPress={() => discard.mutate(aside)} style={styles.choice} />
      </View>
    </Caution>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.xs, marginBottom: -space.sm },
  choice: { flexGrow: 1 },
});
