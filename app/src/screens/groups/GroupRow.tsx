import { challengePhase } from '@mens-social/core/groups/challenge';
import type { Day } from '@mens-social/core/days';
import type { Group } from '@mens-social/core/groups/schemas';
import { hasCheckedIn } from '@mens-social/core/groups/ranking';
import { isDueDay } from '@mens-social/core/groups/schedule';
import { asksForCheckIn, weekCounts } from '@mens-social/core/groups/scoring';
import { countOf, inline } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import Trash from 'lucide-react-native/icons/trash-2';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import type { Icon } from '@/components/common/icon';
import { SwipeRow, type SwipeAction } from '@/components/common/SwipeRow';
import { Text } from '@/components/common/Text';
import { useMe } from '@/store/accounts/account';
import { checkInWrites, hasQueuedCheckIn, waitingDays } from '@/store/checkins/writes';
import { useToday } from '@/sync/clock';
import { colors, LABEL_GROWTH, space, type ColorName } from '@/theme';
import { useExits } from './exits';
import { awaitedOf, ordinal, outcomeOf, progressOf } from '@/components/groups/wording';

interface Status {
  icon: Icon;
  color: ColorName;
  text: string;
}

function useStatus(group: Group, today: Day, myId: string): Status {
  const waiting = checkInWrites.useWaiting();
  const phase = challengePhase(group, today);
  if ([...waiting.values()].some(({ payload, state }) => payload.groupId === group.id && state === 'refused'))
    return { icon: CircleAlert, color: 'error', text: 'A check-in was not sent' };
  if (phase === 'finished') return { icon: Trophy, color: 'gold', text: outcomeOf(group, myId) };
  if (phase === 'upcoming') return { icon: CalendarClock, color: 'secondary', text: 'Not started yet' };
  if (hasCheckedIn(group, today)) return { icon: CircleCheck, color: 'success', text: 'Checked in today' };
  if (hasQueuedCheckIn(waiting, group.id, today))
    return { icon: CloudUpload, color: 'success', text: 'Checked in, waiting to send' };
  const queued = waitingDays(group.id);
  if (!asksForCheckIn(group, today, queued)) return { icon: Moon, color: 'secondary', text: 'Rest day' };

  const short = isDueDay(group, today)
    ? undefined
    : weekCounts(group, today, queued).find(({ done, perWeek }) => done < perWeek);
  const habit = group.habits.find(({ id }) => id === short?.habitId);
  const text =
    short && habit ? `${inline(habit.name)}: ${short.done} of ${short.perWeek} this week` : 'No check-in yet today';
  return { icon: CircleDashed, color: 'gold', text };
}

export function StatusLine({ icon: Glyph, color, text }: Status): ReactElement {
  return (
    <View style={styles.status}>
      <View style={styles.glyph}>
        <Glyph size={15} color={colors[color]} />
      </View>
      <Text variant="small" maxFontSizeMultiplier={LABEL_GROWTH} color={color} style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

export function GroupRow({ group }: { group: Group }): ReactElement {
  const navigation = useNavigation();
  const myId = useMe().id;
  const today = useToday();
  const status = useStatus(group, today, myId);
  const phase = challengePhase(group, today);
  const isRanked = phase === 'running' || (phase === 'finished' && group.leader !== null);
  const awaited = phase === 'finished' ? '' : awaitedOf(group);

  const exits = useExits();
  const actions: SwipeAction[] = [{ label: 'Leave', icon: LogOut, onPress: () => exits.leave(group) }];
  if (group.creatorId === myId)
    actions.push({ label: 'Delete', icon: Trash, danger: true, onPress: () => exits.remove(group) });

  return (
    <SwipeRow id={group.id} actions={actions}>
      {(alternative) => (
        <Card
          {...alternative}
          style={styles.card}
          onPress={() => navigation.navigate('GroupFeed', { groupId: group.id })}
        >
          <Avatar id={group.id} name={group.name} size={44} />
          <View style={styles.words}>
            <View style={styles.top}>
              <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={LABEL_GROWTH} style={styles.words}>
                {group.name}
              </Text>
              {group.rank !== null && isRanked && (
                <Text variant="heading" color="gold" style={styles.rank}>
                  {ordinal(group.rank)}
                </Text>
              )}
            </View>
            <Text variant="small" color="muted" maxFontSizeMultiplier={LABEL_GROWTH}>
              {progressOf(group, today)} · {countOf(group.memberCount, 'member')}
            </Text>
            <StatusLine {...status} />
            {awaited ? <StatusLine icon={UserPlus} color="text" text={`${awaited} to answer`} /> : null}
          </View>
        </Card>
      )}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12 },
  words: { flex: 1, minWidth: 0 },
  top: { flexDirection: 'row', gap: space.sm },
  rank: { flexShrink: 0 },
  status: { flexDirection: 'row', gap: 6, paddingTop: space.xs },
  glyph: { marginTop: 3 },
});
