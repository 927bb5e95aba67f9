import { challengePhase } from '@mens-social/core/groups/challenge';
import type { Group } from '@mens-social/core/groups/schemas';
import { boardDays } from '@mens-social/core/groups/board';
import { hasCheckedIn, type Standing } from '@mens-social/core/groups/ranking';
import { isDueDay } from '@mens-social/core/groups/schedule';
import { useNavigation } from '@react-navigation/native';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WaitingLine } from '@/components/checkins/WaitingLine';
import { Avatar } from '@/components/common/Avatar';
import { PhotoGrid } from '@/components/checkins/PhotoGrid';
import { joinedOn, lastSeenLine, useQuietMen } from '@/components/groups/quiet';
import { ordinal, progressOf } from '@/components/groups/wording';
import { MonthCalendar } from '@/components/common/MonthCalendar';
import { QueryView } from '@/components/common/QueryView';
import { Row, RowGroup } from '@/components/common/Rows';
import { SkeletonList } from '@/components/common/Skeleton';
import { EmptyState } from '@/components/common/States';
import { StatStrip } from '@/components/common/StatStrip';
import { Text } from '@/components/common/Text';
import { useHabitCounts, useMemberMonth } from '@/queries/board';
import { useRanking } from '@/queries/group-reads';
import type { ScreenProps } from '@/routes/types';
import { useToday } from '@/sync/clock';
import { space } from '@/theme';
import { monthOf } from '@/utils/month-grid';
import { GroupPage } from '@/screens/groups/GroupPage';
import { ThinkingOfYou } from './QuietMen';

interface Props {
  group: Group;
  man: Standing;
}

/** One man's figures, calendar and photos in one group. */
export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  const { groupId, userId } = route.params;
  const ranking = useRanking(groupId);
  const today = useToday();
  const man = ranking.data?.items.find((standing) => standing.userId === userId);
  return (
    <GroupPage groupId={groupId} title={man?.displayName ?? 'Member'}>
      {(group, finished) =>
        man ? (
          <>
            <WaitingLine groupId={groupId} />
            <Portrait group={group} man={man} finished={finished} />
            {challengePhase(group, today) !== 'upcoming' && (
              <>
                <Figures group={group} man={man} />
                <HisMonth group={group} man={man} />
              </>
            )}
          </>
        ) : (
          <QueryView query={ranking}>
            {() => (
              <EmptyState
                icon={UserMinus}
                title="He is no longer in this group"
                message="What he posted stays in the feed."
              />
            )}
          </QueryView>
        )
      }
    </GroupPage>
  );
}

function Portrait({ group, man, finished }: Props & { finished: boolean }): ReactElement {
  const today = useToday();
  const isQuiet = useQuietMen(group, [man]).length > 0;
  return (
    <>
      <View style={styles.portrait}>
        <Avatar
          id={man.userId}
          name={man.displayName}
          photoKey={man.photoKey}
          size={72}
          ring={!finished && hasCheckedIn(man, today)}
        />
        {!finished && (
          <Text variant="small" color="secondary" align="center">
            {challengePhase(group, today) === 'upcoming' ? progressOf(group, today) : lastSeenLine(man, today)}
          </Text>
        )}
      </View>
      {isQuiet && <ThinkingOfYou groupId={group.id} man={man} />}
    </>
  );
}

function Figures({ group, man }: Props): ReactElement {
  const query = useHabitCounts(group.id, man.userId, group.startDate, boardDays(group, useToday()).to);
  return (
    <>
      <StatStrip
        stats={[
          { label: 'Place', value: ordinal(man.rank) },
          { label: 'Points', value: man.points },
          { label: 'Days in', value: man.days },
        ]}
      />
      {query.data && query.data.length > 0 && (
        <RowGroup title="Habits">
          {query.data.map(({ id, name, count, asked }) => (
            <Row key={id} label={name} value={asked > 0 ? `${count} of ${asked}` : 'Not due yet'} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function HisMonth({ group, man }: Props): ReactElement {
  const { userId, displayName } = man;
  const navigation = useNavigation();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(boardDays(group, today).to));
  const query = useMemberMonth(group.id, userId, month);
  const posts = new Map(query.data?.map(({ date, checkInId }) => [date, checkInId]));
  const photos = (query.data ?? [])
    .flatMap(({ checkInId, date, photo }) => (checkInId && photo ? { checkInId, displayName, date, photo } : []))
    .reverse();
  return (
    <>
      <MonthCalendar
        today={today}
        month={month}
        onMonthChange={setMonth}
        isFilled={(day) => posts.has(day)}
        filledLabel="checked in"
        isDimmed={(day) => !query.data || !isDueDay(group, day) || day < joinedOn(man)}
        canPress={(day) => Boolean(posts.get(day))}
        onPressDay={(day) => navigation.navigate('Thread', { checkInId: posts.get(day) ?? '' })}
      />
      <QueryView query={query} skeleton={<SkeletonList rows={1} height={100} />}>
        {() =>
          photos.length > 0 ? (
            <PhotoGrid photos={photos} columns={3} />
          ) : (
            <Text variant="small" color="muted" align="center">
              No photos this month.
            </Text>
          )
        }
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center', gap: space.sm },
});
