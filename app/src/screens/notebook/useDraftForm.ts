import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { describeError, tolerate } from '@/api/errors';
import { dialog } from '@/components/common/dialog';
import { toast } from '@/components/common/toast';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { useErrorsInView } from '@/hooks/useErrorsInView';
import { haptics } from '@/platform/haptics';
import type { Draft, Drafts } from '@/sync/drafts';

const AT_RISK = 'Your draft cannot be kept on this phone just now. Its storage may be full.';

interface Options<Fields, Origin> {
  drafts: Drafts<Fields, Origin>;
  id: string;
  /** The record as it now stands. */
  from: { origin: Origin; fields: Fields };
  schema: z.ZodType;
  isWorthKeeping?: (draft: Draft<Fields, Origin>) => boolean;
  /** Answers whether it was saved, which he may have declined. */
  save: (values: Fields) => Promise<boolean>;
}

interface DraftForm<Fields, Origin> {
  values: Fields;
  draft: Draft<Fields, Origin> | undefined;
  changed: boolean;
  /** How often he has tapped Save with a field at fault. */
  tries: number;
  /** It is being saved, or has been and its screen is closing. */
  busy: boolean;
  error?: string;
  errorOf: (name: keyof Fields) => string | undefined;
  set: (patch: Partial<Fields>) => void;
  submit: () => void;
  /** Closes the screen and forgets its draft. */
  finish: () => void;
  /** Asks, and then finishes. */
  discard: (question: string) => void;
}

/** A form whose only state is its draft. Each change goes to disk, so leaving asks no question unless that fails. */
export function useDraftForm<Fields, Origin>(options: Options<Fields, Origin>): DraftForm<Fields, Origin> {
  const { drafts, id, from, schema, isWorthKeeping = Boolean, save } = options;
  const navigation = useNavigation();
  const draft = drafts.useDraft(id);
  const [atRisk, setAtRisk] = useState(false);
  const [tries, setTries] = useState(0);
  useErrorsInView(tries);
  const changed = draft !== undefined && isWorthKeeping(draft);
  const release = useDiscardGuard(changed && atRisk);

  function finish(): void {
    void tolerate('dropping a draft', drafts.drop(id));
    release();
    if (navigation.isFocused()) navigation.goBack();
  }

  const saving = useMutation({
    mutationFn: save,
    gcTime: 0,
    onError: haptics.warning,
    onSuccess(saved) {
      if (!saved) return;
      haptics.success();
      toast('Saved');
      finish();
    },
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const left = drafts.all().get(id);
        if (left && !isWorthKeeping(left)) void tolerate('dropping a draft', drafts.drop(id));
        else if (left && !atRisk) toast('Draft kept in your notebook');
      }),
    [navigation, drafts, id, isWorthKeeping, atRisk],
  );

  const busy = saving.isPending || saving.data === true;
  // A locked notebook does not show the saved entry, and the page must not go blank as it slides away.
  const leaving = !draft && busy ? saving.variables : undefined;
  const values = leaving ?? { ...from.fields, ...draft?.changes };
  const issues = schema.safeParse(values).error?.issues;

  return {
    values,
    draft,
    changed,
    tries,
    finish,
    busy,
    error: saving.error ? describeError(saving.error) : atRisk && changed ? AT_RISK : undefined,
    errorOf: (name) => (tries > 0 ? issues?.find(({ path }) => path[0] === name)?.message : undefined),
    set(patch) {
      if (saving.isError || saving.isSuccess) saving.reset();
      drafts.change(id, patch, from).then(
        () => setAtRisk(false),
        () => setAtRisk(true),
      );
    },
    async discard(title) {
      if (await dialog.confirm({ title, action: 'Discard', cancel: 'Keep writing', danger: true })) finish();
    },
    submit() {
      Keyboard.dismiss();
      if (!issues) return saving.mutate(values);
      setTries(tries + 1);
      haptics.warning();
    },
  };
}
