import { LIMITS } from '@mens-social/core/limits';
import { tagFormSchema } from '@mens-social/core/notes/schemas';
import { countTags, tagKeyOf } from '@mens-social/core/notes/entries';
import { entryCount } from '@mens-social/core/notes/wording';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo } from 'react';
import { Button } from '@/components/common/Button';
import { dialog } from '@/components/common/dialog';
import { Field } from '@/components/common/Field';
import { FormError } from '@/components/common/FormError';
import { BackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { toast, toastError } from '@/components/common/toast';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import { useNotes } from '@/hooks/useNotes';
import type { ScreenProps } from '@/routes/types';
import { changeTag } from '@/store/notes/edits';
import { TagSuggestions } from './TagSuggestions';

export function TagEditorScreen({ route, navigation }: ScreenProps<'TagEditor'>): ReactElement {
  const { tagKey, name } = route.params;
  const { entries } = useNotes();
  const tags = useMemo(() => countTags(entries), [entries]);
  const others = tags.filter((tag) => tag.key !== tagKey);
  const tagged = entryCount(tags.find((tag) => tag.key === tagKey)?.count ?? 0);
  const sameAs = (typed: string): string | undefined => others.find((tag) => tag.key === tagKeyOf(typed))?.name;

  const form = useForm({
    schema: tagFormSchema,
    initial: { tag: name },
    submit: async ({ tag }) => {
      let news = 'Tag renamed';
      const changed = await changeTag(tagKey, tag, async (count, into) => {
        if (!into) return true;
        news = 'Tags merged';
        const message = `${entryCount(count)} will move to “${into}”. The two cannot be told apart afterwards.`;
        return dialog.confirm({ title: `Merge “${name}”?`, message, action: 'Merge' });
      });
      if (changed) leave(news);
    },
  });
  const release = useDiscardGuard(form.dirty);

  function leave(news: string): void {
    toast(news);
    release();
    navigation.goBack();
  }

  async function remove(): Promise<void> {
    const removed = await changeTag(tagKey, null, (count) => {
      const message = `The tag comes off ${entryCount(count)}. What you wrote stays.`;
      return dialog.confirm({ title: `Remove “${name}”?`, message, action: 'Remove', danger: true });
    });
    if (removed) leave('Tag removed');
  }
  const removing = useMutation({ mutationFn: remove, onError: toastError });

  return (
    <Screen
      header={<BackHeader title={name} subtitle={tagged} />}
      footer={
        <>
          <FormError message={form.error} />
          <Button
            variant="primary"
            label={sameAs(form.values.tag) ? 'Merge tags' : 'Rename'}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    >
      <Field
        label="Tag name"
        autoCapitalize="none"
        returnKeyType="done"
        limit={LIMITS.tag}
        onSubmitEditing={form.submit}
        {...form.field('tag')}
      />
      {others.length > 0 && (
        <Text variant="small" color="secondary">
          To merge it into another tag, pick that one or type its name.
        </Text>
      )}
      <TagSuggestions tags={others} typed={form.values.tag} unfiltered onPick={(tag) => form.set('tag', tag || name)} />
      <Button
        variant="danger"
        icon={Trash}
        label="Remove tag"
        onPress={() => removing.isPending || removing.mutate()}
      />
    </Screen>
  );
}
