import { noteFormSchema, type VerseLink } from '@mens-social/core/notes';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { toast } from '../../components/toast';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { type Form, useForm } from '../../hooks/useForm';
import { type Draft, draftFor, dropDraft, holdsChanges, keepDraft } from '../../store/note-drafts';
import { saveNote } from '../../store/notebook-edits';

export interface NoteEditor {
  form: Form<{ text: string; tag: string }>;
  verse: VerseLink | null;
  setVerse: (verse: VerseLink | null) => void;
  changed: boolean;
  /** Storage refused the draft, so what he typed would not outlive the app. */
  draftAtRisk: boolean;
  /** Closes the editor and forgets its draft. */
  finish: () => Promise<void>;
}

/** The editor's state. Each change goes to disk as a draft, so leaving asks no question unless that fails. */
export function useNoteEditor(start: Draft): NoteEditor {
  const navigation = useNavigation();
  const [verse, setVerse] = useState(start.writing.verse);
  const [draftAtRisk, setDraftAtRisk] = useState(false);
  const form = useForm({
    schema: noteFormSchema,
    initial: { text: start.writing.text, tag: start.writing.tag },
    submit: async ({ text, tag }) => {
      await saveNote(start.id, { text, tag: tag ?? '', verse }, start.opened);
      toast('Saved');
      await finish();
    },
  });
  const { text, tag } = form.values;
  const draft = useMemo(() => ({ ...start, writing: { text, tag, verse } }), [start, text, tag, verse]);
  const changed = holdsChanges(draft);
  const release = useDiscardGuard(changed && draftAtRisk);

  useEffect(() => {
    keepDraft(draft).then(
      () => setDraftAtRisk(false),
      () => setDraftAtRisk(true),
    );
  }, [draft]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!draftAtRisk && draftFor(start.target)) toast('Draft kept in your notebook');
      }),
    [navigation, start, draftAtRisk],
  );

  async function finish(): Promise<void> {
    const dropped = dropDraft(start.target);
    release();
    navigation.goBack();
    await Promise.allSettled([dropped]);
  }

  return { form, verse, setVerse, changed, draftAtRisk, finish };
}
