import { addDays } from '@mens-social/core/days';
import type { Group } from '@mens-social/core/groups/schemas';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHour } from '@/hooks/useHour';
import { useCheckInDays } from '@/queries/check-in-days';
import { checkInDrafts } from '@/store/checkins/drafts';
import { hasWriting, listDrafts, type KeyedDraft } from '@/store/checkins/sheet';
import { checkInWrites } from '@/store/checkins/writes';
import { useToday } from '@/sync/clock';
import { colors, space } from '@/theme';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import type { CalloutAction } from './Callout';
import { GroupToday, happeningsOn } from './GroupToday';
import { KeptDraft } from './KeptDraft';

const MOST_ROWS = 5;

/** Beneath the open sheet the card does not follow every letter that he types. */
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

/** His running groups on Today: who is in, who asked for prayer, and one button for all that wait for him. */
export function GroupsCard(): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const { groups = [], slotOf, isOpen, awaitsHim } = useCheckInDays(useHour());
  const drafts = listDrafts(useDraftsInView()).filter(hasWriting);
  const writes = [...checkInWrites.useWaiting().values()];
  const running = groups.filter((group) => isOpen(group, today));
  if (running.length === 0 && drafts.length === 0) return null;

  const hasRefusal = ({ id }: Group): boolean =>
    writes.some((it) => it.state === 'refused' && it.payload.groupId === id);
  const urgency = (group: Group): number =>
    hasRefusal(group) || happeningsOn(group, today).prayers.length > 0 ? 2 : Number(awaitsHim(group, today));
  const pressing = [...running].sort((a, b) => urgency(b) - urgency(a)).slice(0, MOST_ROWS);
  const yesterday = addDays(today, -1);
  const due = [today, yesterday].find((date) => running.some((group) => awaitsHim(group, date)));

  /** The Check in button reaches a draft for a group that still waits. Any other needs its own way in. */
  function wayInto({ origin }: KeyedDraft): CalloutAction | undefined {
    const its = running.filter(({ id }) => origin.groupIds.includes(id));
    const groupId = !origin.edits && its.some((group) => awaitsHim(group, today)) ? undefined : its[0]?.id;
    return groupId
      ? { label: 'Open', onPress: () => navigation.navigate('CheckIn', { groupId, date: origin.date }) }
      : undefined;
  }

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="overline" role="heading" aria-level={2}>
          Your groups
        </Text>
        {running
          .filter((group) => pressing.includes(group))
          .map((group, index) => (
            <View key={group.id} style={index > 0 && styles.divided}>
              <GroupToday group={group} slot={slotOf(group, today)} refused={hasRefusal(group)} />
            </View>
          ))}
      </View>
      {drafts.map((draft) => (
        <KeptDraft key={draft.key} quoted draft={draft} action={wayInto(draft)} />
      ))}
      {due === today && <Button icon={Check} label="Check in" onPress={() => navigation.navigate('CheckIn')} />}
      {due === yesterday && (
        <Button
          compact
          variant="outlined"
          label="Add yesterday"
          onPress={() => navigation.navigate('CheckIn', { date: due })}
        />
      )}
      {running.length > MOST_ROWS && (
        <Button
          variant="text"
          label={`See all ${running.length}`}
          onPress={() => navigation.navigate('Tabs', { screen: 'Groups' })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
});
