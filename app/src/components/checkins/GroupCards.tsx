import { challengePhase } from '@mens-social/core/groups/challenge';
import type { Group } from '@mens-social/core/groups/schemas';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { useHour } from '@/hooks/useHour';
import { useCheckInDays } from '@/queries/check-in-days';
import { writesOf } from '@/queries/feed-posts';
import { checkInDrafts } from '@/store/checkins/drafts';
import { hasWriting, listDrafts, type KeyedDraft } from '@/store/checkins/sheet';
import { checkInWrites } from '@/store/checkins/writes';
import { useToday } from '@/sync/clock';
import type { CalloutAction } from './Callout';
import { GroupToday } from './GroupToday';
import { KeptDraft } from './KeptDraft';

const MOST_CARDS = 5;

/** Follows the drafts only while Today is in front, so that typing in the sheet does not draw it again. */
function useDraftsInView(): ReturnType<typeof checkInDrafts.all> {
  const [drafts, setDrafts] = useState(checkInDrafts.all);
  useFocusEffect(
    useCallback(() => {
      const look = (): void => setDrafts(checkInDrafts.all());
      look();
      return checkInDrafts.subscribe(look);
    }, []),
  );
  return drafts;
}

/** On Today: his unsent drafts, and a card for each group that has not finished. */
export function GroupCards(): ReactElement {
  const { navigate } = useNavigation();
  const today = useToday();
  const { groups = [], slotOf, isOpen, awaitsHim } = useCheckInDays(useHour());
  const drafts = listDrafts(useDraftsInView()).filter(({ changes }) => hasWriting(changes));
  const waiting = checkInWrites.useWaiting();

  const current = groups.filter((group) => challengePhase(group, today) !== 'finished');
  const urgency = (group: Group): number =>
    writesOf(waiting, group.id).length > 0 ? 2 : Number(awaitsHim(group, today));
  const pressing = [...current].sort((a, b) => urgency(b) - urgency(a)).slice(0, MOST_CARDS);

  function opener({ origin: { groupId, date } }: KeyedDraft): CalloutAction | undefined {
    const canOpen = current.some((group) => isOpen(group, today) && (!groupId || group.id === groupId));
    return canOpen ? { label: 'Open', onPress: () => navigate('CheckIn', { groupId, date }) } : undefined;
  }

  return (
    <>
      {drafts.map((draft) => (
        <KeptDraft key={draft.key} quoted draft={draft} action={opener(draft)} />
      ))}
      {current
        .filter((group) => pressing.includes(group))
        .map((group) => (
          <GroupToday key={group.id} group={group} slot={slotOf(group, today)} writes={writesOf(waiting, group.id)} />
        ))}
      {current.length > MOST_CARDS && (
        <Button
          variant="text"
          label={`See all ${current.length}`}
          onPress={() => navigate('Tabs', { screen: 'Groups' })}
        />
      )}
    </>
  );
}
