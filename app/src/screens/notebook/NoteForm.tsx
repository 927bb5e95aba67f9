import { LIMITS } from '@mens-social/core/limits';
import type { VerseLink } from '@mens-social/core/notes';
import { countTags } from '@mens-social/core/notes-entries';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, type ScrollView, StyleSheet, type TextInputProps, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { dialog } from '../../components/dialog';
import { Field } from '../../components/Field';
import { FormError } from '../../components/FormError';
import { BackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { toastError } from '../../components/toast';
import { useNotes } from '../../hooks/useNotes';
import { useToday } from '../../sync/clock';
import type { Draft } from '../../store/note-drafts';
import { noteWrites } from '../../store/notebook';
import { isDayRead, plannedVerse } from '../../store/reading';
import { space } from '../../theme';
import { confirmDelete, shareEntry, togglePin } from './actions';
import { LinkedVerse } from './LinkedVerse';
import { TagSuggestions } from './TagSuggestions';
import { useNoteEditor } from './useNoteEditor';
import { fullDate } from '../../components/note/wording';

const DRAFT_AT_RISK = 'This phone’s storage is full, so your draft cannot be kept. Free some space.';

/** A day's verse can be linked once he has served it. */
function servedVerse(date: string): VerseLink | null {
  const reference = isDayRead(date) && plannedVerse(date)?.reference;
  return reference ? { date, reference } : null;
}

export function NoteForm({ start }: { start: Draft }): ReactElement {
  const { entries } = useNotes();
  const today = useToday();
  const { form, verse, setVerse, changed, draftAtRisk, finish } = useNoteEditor(start);
  const entry = useMemo(() => (start.opened ? entries.find(({ id }) => id === start.id) : undefined), [entries, start]);
  const tags = useMemo(() => countTags(entries), [entries]);
  const refusal = noteWrites.useWrite(start.id)?.refusal;
  const linkable = start.writing.verse ?? start.opened?.verse ?? servedVerse(entry?.day ?? today);
  const { height } = useWindowDimensions();
  // A browser would start him at the head of what he has written.
  const [openingCaret, setOpeningCaret] = useState<TextInputProps['selection']>({ start: start.writing.text.length });

  // On a small phone the keyboard or the verse would hide the reason for a refusal.
  const page = useRef<ScrollView>(null);
  const fieldTop = useRef(0);
  const [tries, setTries] = useState(0);
  const refused = Boolean(form.errors.text ?? form.errors.tag);
  useEffect(() => {
    if (refused) page.current?.scrollTo({ y: fieldTop.current - space.sm });
  }, [refused, tries]);

  function save(): void {
    Keyboard.dismiss();
    setTries(tries + 1);
    form.submit();
  }

  async function discard(): Promise<void> {
    const title = start.opened ? 'Discard your changes?' : 'Discard this draft?';
    if (await dialog.confirm({ title, action: 'Discard', cancel: 'Keep writing', danger: true })) await finish();
  }

  async function remove(): Promise<void> {
    if (entry && (await confirmDelete(entry))) await finish();
  }

  const removing = useMutation({ mutationFn: remove, onError: toastError });
  const pin = useMutation({ mutationFn: togglePin, onError: toastError });
  const share = useMutation({ mutationFn: shareEntry, onError: toastError });

  const tools = entry && (
    <View style={styles.tools}>
      <IconButton
        icon={entry.pinned ? PinOff : Pin}
        label={entry.pinned ? 'Unpin' : 'Pin'}
        color={entry.pinned ? 'gold' : undefined}
        onPress={() => pin.mutate(entry)}
      />
      <IconButton icon={Share} label="Share" onPress={() => share.mutate({ text: form.values.text, verse })} />
    </View>
  );

  return (
    <Screen
      scrollRef={page}
      header={
        <BackHeader
          title={start.opened ? 'Entry' : 'New entry'}
          subtitle={fullDate(entry?.day ?? today)}
          action={tools}
        />
      }
      footer={
        <>
          <FormError message={form.error ?? (draftAtRisk && changed ? DRAFT_AT_RISK : undefined)} />
          <Button variant="primary" label="Save" icon={Check} busy={form.busy} onPress={save} />
        </>
      }
    >
      <FormError message={refusal && `Only on this phone. ${refusal} Save to try again.`} />
      {verse && <LinkedVerse link={verse} onRemove={() => setVerse(null)} />}
      <View onLayout={({ nativeEvent }) => (fieldTop.current = nativeEvent.layout.y)}>
        <Field
          label="What did God tell you?"
          multiline
          autoFocus
          limit={LIMITS.noteText}
          style={[styles.page, { maxHeight: height / 3 }]}
          selection={openingCaret}
          onFocus={() => setOpeningCaret(undefined)}
          {...form.field('text')}
        />
      </View>
      <Field label="Tag (optional)" autoCapitalize="none" returnKeyType="done" {...form.field('tag')} />
      <TagSuggestions tags={tags} typed={form.values.tag} onPick={(tag) => form.set('tag', tag)} />
      <View style={styles.extras}>
        {!verse && linkable && (
          <Button
            variant="text"
            compact
            icon={Link}
            label={`Link ${linkable.reference ?? 'the verse'}`}
            onPress={() => setVerse(linkable)}
          />
        )}
        {changed && (
          <Button
            variant="text"
            compact
            label={start.opened ? 'Discard changes' : 'Discard draft'}
            onPress={() => void discard()}
          />
        )}
        {entry && <Button variant="danger" compact icon={Trash} label="Delete" onPress={() => removing.mutate()} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { minHeight: 100 },
  tools: { flexDirection: 'row' },
  extras: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
