import { LIMITS } from '@mens-social/core/limits';
import { noteFormSchema } from '@mens-social/core/notes/schemas';
import { countTags, type Entry } from '@mens-social/core/notes/entries';
import { openingReference } from '@mens-social/core/notes/references';
import type { VerseLink } from '@mens-social/core/records/note';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, type TextInputProps, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { FormError } from '@/components/common/FormError';
import { Frozen } from '@/components/common/Frozen';
import { BackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { fullDate } from '@/components/notes/wording';
import { Screen } from '@/components/common/Screen';
import { toastError } from '@/components/common/toast';
import { useNotes } from '@/hooks/useNotes';
import { dayOfDraft, driftOf, holdsWriting, noteDrafts, type NoteOrigin, saveDraft } from '@/store/notes/drafts';
import { noteRecords } from '@/store/notes/notebook';
import { useToday } from '@/sync/clock';
import { space } from '@/theme';
import { confirmDelete, shareEntry, togglePin } from './actions';
import { askAboutDrift, DriftNotice } from './DriftNotice';
import { EntryExtras } from './EntryExtras';
import { LinkedVerse } from './LinkedVerse';
import { SetAsideCards } from './SetAsideCards';
import { TagSuggestions } from './TagSuggestions';
import { useDraftForm } from './useDraftForm';
import { VerseField } from './VerseField';

interface Props {
  id: string;
  origin: NoteOrigin;
  /** Undefined for a new entry, and for one that was deleted under its draft. */
  entry: Entry | undefined;
}

export function NoteForm({ id, origin, entry }: Props): ReactElement {
  const { entries } = useNotes();
  const today = useToday();
  const form = useDraftForm({
    drafts: noteDrafts,
    id,
    from: { origin, fields: origin.opened },
    schema: noteFormSchema,
    isWorthKeeping: holdsWriting,
    save: () => saveDraft(id, askAboutDrift),
  });
  const { isNew } = origin;
  const { text, tag, verse, reference = '' } = form.values;
  const opening = openingReference(text);
  const link = (picked: VerseLink): void => form.set({ verse: picked, reference: undefined });
  const day = entry?.day ?? (form.draft ? dayOfDraft(form.draft) : today);
  const tags = useMemo(() => countTags(entries), [entries]);
  const refusal = noteRecords.writes.useWrite(id)?.refusal;
  const pin = useMutation({ mutationFn: togglePin, onError: toastError });
  const share = useMutation({ mutationFn: shareEntry, onError: toastError });
  const remove = useMutation({
    mutationFn: confirmDelete,
    onSuccess: (gone) => gone && form.finish(),
    onError: toastError,
  });
  const { height } = useWindowDimensions();
  // A browser would start him at the head of what he has written.
  const [openingCaret, setOpeningCaret] = useState<TextInputProps['selection']>({ start: text.length });

  const tools = entry && (
    <View style={styles.tools}>
      <IconButton
        icon={entry.pinned ? PinOff : Pin}
        label={entry.pinned ? 'Unpin' : 'Pin'}
        color={entry.pinned ? 'gold' : undefined}
        onPress={() => pin.mutate(entry)}
      />
      <IconButton icon={Share} label="Share" onPress={() => share.mutate({ text, verse })} />
    </View>
  );

  // A new page closes as it was, and does not first turn into the editor of the entry that it has become.
  return (
    <Screen
      header={
        <Frozen when={form.busy}>
          <BackHeader title={isNew ? 'New entry' : 'Entry'} subtitle={fullDate(day)} action={tools} />
        </Frozen>
      }
      footer={
        <>
          <FormError message={form.error} />
          <Button variant="primary" label="Save" icon={Check} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <Frozen when={form.busy}>
        <FormError message={refusal && `Only on this phone. ${refusal} Save to try again.`} />
        <DriftNotice drift={driftOf(form.draft, entry)} entry={entry} />
        {verse && <LinkedVerse link={verse} onRemove={() => form.set({ verse: null })} />}
        <Field
          label="What did God tell you?"
          multiline
          autoFocus={isNew || form.changed}
          limit={LIMITS.noteText}
          style={[styles.page, { maxHeight: height / 3 }]}
          selection={openingCaret}
          onFocus={() => setOpeningCaret(undefined)}
          value={text}
          error={form.errorOf('text')}
          onChangeText={(typed) => form.set({ text: typed })}
        />
        {opening && opening !== verse?.reference && (
          <Button
            variant="outlined"
            compact
            icon={Link}
            label={verse ? `Link ${opening} instead` : `Link ${opening}`}
            onPress={() => link({ date: null, reference: opening })}
          />
        )}
        {(!verse || reference !== '') && (
          <VerseField
            day={day}
            removed={origin.opened.verse}
            typed={reference}
            showsError={form.tries > 0}
            onType={(typed) => form.set({ reference: typed || undefined })}
            onPick={link}
          />
        )}
        {entry && <SetAsideCards noteId={id} />}
        {entry && <EntryExtras entry={entry} />}
        <Field
          label="Tag (optional)"
          autoCapitalize="none"
          returnKeyType="done"
          value={tag}
          error={form.errorOf('tag')}
          onChangeText={(typed) => form.set({ tag: typed })}
        />
        <TagSuggestions tags={tags} typed={tag} onPick={(picked) => form.set({ tag: picked })} />
        <View style={styles.extras}>
          {form.draft && (
            <Button
              variant="text"
              compact
              label={isNew ? 'Discard draft' : 'Discard changes'}
              onPress={() => form.discard(isNew ? 'Discard this draft?' : 'Discard your changes?')}
            />
          )}
          {entry && (
            <Button variant="danger" compact icon={Trash} label="Delete" onPress={() => remove.mutate(entry)} />
          )}
        </View>
      </Frozen>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { minHeight: 100 },
  tools: { flexDirection: 'row' },
  extras: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
