import { challengePhase } from '@mens-social/core/groups/challenge';
import type { Group } from '@mens-social/core/groups/schemas';
import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { useShortNames } from '@/components/groups/names';
import { useOpenDays } from '@/hooks/useOpenDays';
import { useFeed } from '@/queries/feed';
import type { ScreenProps } from '@/routes/types';
import { useMe } from '@/store/accounts/account';
import { useToday } from '@/sync/clock';
import { storedPost } from '@/queries/feed-posts';
import { space } from '@/theme';
import type { CardContext } from '@/components/feed/card-context';
import { FeedList } from './FeedList';
import { FeedTop } from './FeedTop';
import { WithGroup } from '@/components/groups/WithGroup';
import { challengeLine } from '@/components/groups/day-wording';

export function GroupFeedScreen({ route }: ScreenProps<'GroupFeed'>): ReactElement {
  return (
    <WithGroup groupId={route.params.groupId} title="Group">
      {(group) => <GroupFeed key={group.id} group={group} />}
    </WithGroup>
  );
}

function GroupFeed({ group }: { group: Group }): ReactElement {
  const me = useMe();
  const today = useToday();
  const { query, posts, standings } = useFeed(group.id);
  const navigation = useNavigation();
  const openSheet = useCallback(() => navigation.navigate('CheckIn', { groupId: group.id }), [navigation, group.id]);
  const phase = challengePhase(group, today);

  // In a busy group his check-in may lie beyond the loaded pages, so the group's own copy stands in.
  const todaysPost =
    posts.find((post) => post.userId === me.id && post.date === today) ??
    (group.todayCheckIn?.date === today ? storedPost(group.todayCheckIn) : undefined);
  const [editableFrom] = useOpenDays(group);
  const nameOf = useShortNames(standings);
  const context = useMemo<CardContext>(
    () => ({ isAdmin: group.role === 'admin', finished: phase === 'finished', editableFrom, nameOf }),
    [group.role, phase, editableFrom, nameOf],
  );

  return (
    <Screen
      scroll={false}
      header={
        <BackHeader
          title={group.name}
          subtitle={challengeLine(group, standings, today)}
          action={<HeaderLinks group={group} />}
        />
      }
    >
      <OfflineBanner style={styles.banner} />
      <FeedList
        group={group}
        query={query}
        posts={posts}
        context={context}
        top={<FeedTop group={group} standings={standings} checkedIn={!!todaysPost} onCheckIn={openSheet} />}
      />
    </Screen>
  );
}

function HeaderLinks({ group }: { group: Group }): ReactElement {
  const navigation = useNavigation();
  const params = { groupId: group.id };
  return (
    <View style={styles.links}>
      <IconButton icon={Users} label="Group info" onPress={() => navigation.navigate('GroupInfo', params)} />
      {group.role === 'admin' && (
        <IconButton
          icon={Settings}
          label="Group settings"
          onPress={() => navigation.navigate('GroupSettings', params)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.gutter, marginBottom: space.xs },
  links: { flexDirection: 'row', marginRight: -10 },
});
