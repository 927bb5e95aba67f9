import { useMutation } from '@tanstack/react-query';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useGroups } from '@/queries/group-reads';
import { checkInDrafts } from '@/store/checkins/drafts';
import { hasWriting, meantFor, type KeyedDraft } from '@/store/checkins/sheet';
import { sweepPhotos } from '@/store/checkins/kept-photos';
import { useToday } from '@/sync/clock';
import { dialog } from '@/components/common/dialog';
import { dateInWords } from '@/components/groups/day-wording';
import { toastError } from '@/components/common/toast';
import { Callout, type CalloutAction } from './Callout';
import { groupsInWords, writingInWords } from './wording';

interface Props {
  draft: KeyedDraft;
  /** Shows its note and photo, where no field does. */
  quoted?: boolean;
  action?: CalloutAction;
}

async function confirmDiscard(draft: KeyedDraft): Promise<void> {
  const question = { title: 'Discard this draft?', message: `Its ${writingInWords(draft.changes)} will be gone.` };
  if (hasWriting(draft.changes) && !(await dialog.confirm({ ...question, action: 'Discard', danger: true }))) return;
  await checkInDrafts.drop(draft.key);
  sweepPhotos();
}

export function KeptDraft({ draft, quoted, action }: Props): ReactElement {
  const today = useToday();
  const { mutate: discard } = useMutation({ mutationFn: confirmDiscard, onError: toastError });
  const { date } = draft.origin;
  const groups = useGroups().data?.filter(({ id }) => meantFor(draft).includes(id)) ?? [];
  return (
    <Callout
      icon={PenLine}
      title={date === today ? 'Draft, not yet sent' : `Draft from ${dateInWords(date, today)}`}
      message={quoted && groups.length > 0 ? `For ${groupsInWords(groups)}` : undefined}
      quote={quoted ? draft.changes : undefined}
      actions={action && [action]}
      discard={{ label: 'Discard draft', onPress: () => discard(draft) }}
    />
  );
}
