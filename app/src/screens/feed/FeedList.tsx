import type { CheckIn } from '@mens-social/core/checkins/schemas';
import type { Day } from '@mens-social/core/days';
import type { Group } from '@mens-social/core/groups/schemas';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { QueryView } from '@/components/common/QueryView';
import { useContentPadding } from '@/components/common/Screen';
import type { Joins } from '@/components/common/JoinedCard';
import { SkeletonList } from '@/components/common/Skeleton';
import { EmptyState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { useToday } from '@/sync/clock';
import { keepFirstPage } from '@/queries/feed-cache';
import type { Post } from '@/queries/feed-posts';
import { refreshGroup } from '@/queries/groups';
import { colors, LABEL_GROWTH, radius, space } from '@/theme';
import { InviteCard } from '@/components/groups/InviteCard';
import type { CardContext } from '@/components/feed/card-context';
import { CheckInCard } from '@/components/feed/CheckInCard';
import { CheckInRow, isBare } from '@/components/feed/CheckInRow';
import { ListHeading } from '@/components/feed/ListHeading';
import { NextPage, useNextPage } from '@/components/common/NextPage';
import { dayHeading, feedDay } from '@/components/groups/day-wording';

interface Props {
  group: Group;
  query: UseInfiniteQueryResult<CheckIn[]>;
  posts: Post[];
  context: CardContext;
  top: ReactElement;
}

type FeedRow = Day | ({ post: Post } & Joins);

/** Within this many points of the top, the ranking and its button are what he is looking at. */
const TOP_ZONE = 200;

/** Each day, followed by its check-ins. Bare ones that follow one another join into one card. */
function rowsOf(posts: Post[], today: Day): FeedRow[] {
  const dayOf = (post?: Post): Day | undefined => post && feedDay(post.date, today);
  return posts.flatMap((post, index) => {
    const [before, after] = [posts[index - 1], posts[index + 1]];
    const joins = (other?: Post): boolean => !!other && isBare(other) && dayOf(other) === dayOf(post);
    const row = { post, first: !joins(before), last: !joins(after) };
    return dayOf(before) === dayOf(post) ? [row] : [feedDay(post.date, today), row];
  });
}

/** By author and day, not by id, so a card stays mounted when the server's version replaces the queued one. */
const keyOf = (row: FeedRow): string => (typeof row === 'string' ? row : `${row.post.userId}/${row.post.date}`);

function typeOf(row: FeedRow): string {
  if (typeof row === 'string') return 'day';
  return isBare(row.post) ? 'bare' : row.post.photo ? 'photo' : 'words';
}

export function FeedList({ group, query, posts, context, top }: Props): ReactElement {
  const today = useToday();
  const padding = useContentPadding();
  const rows = useMemo(() => rowsOf(posts, today), [posts, today]);
  const headings = useMemo(() => rows.flatMap((row, index) => (typeof row === 'string' ? index : [])), [rows]);
  const loadMore = useNextPage(query);
  const [refreshing, setRefreshing] = useState(false);
  const [atTop, setAtTop] = useState(true);

  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    keepFirstPage(group.id);
    await Promise.all([query.refetch(), refreshGroup(group.id)]);
    setRefreshing(false);
  };

  const renderRow = useCallback(
    ({ item, target }: ListRenderItemInfo<FeedRow>) => {
      if (typeof item === 'string') {
        const Heading = target === 'StickyHeader' ? FloatingDay : ListHeading;
        return <Heading title={dayHeading(item, today)} />;
      }
      if (isBare(item.post)) return <CheckInRow {...item} context={context} />;
      return (
        <View style={styles.card}>
          <CheckInCard post={item.post} context={context} />
        </View>
      );
    },
    [today, context],
  );

  const wantsCompany = !context.finished && (group.memberCount === 1 || (query.isSuccess && posts.length === 0));

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      stickyHeaderIndices={headings}
      getItemType={typeOf}
      contentContainerStyle={padding}
      indicatorStyle="white"
      // A check-in that arrives live must neither move what he is reading nor scroll the ranking away.
      maintainVisibleContentPosition={{ disabled: atTop }}
      onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y < TOP_ZONE)}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={() => void refresh()}
          tintColor={colors.gold}
          colors={[colors.gold]}
          progressBackgroundColor={colors.surface}
        />
      }
      ListHeaderComponent={top}
      ListFooterComponent={
        <View style={styles.foot}>
          {wantsCompany && <InviteCard group={group} />}
          <QueryView
            query={query}
            skeleton={<SkeletonList rows={2} height={180} />}
            isEmpty={() => posts.length === 0}
            empty={<NoCheckIns finished={context.finished} />}
          >
            {() => <NextPage query={query} />}
          </QueryView>
        </View>
      }
    />
  );
}

/** Repeats the heading that has scrolled away. */
function FloatingDay({ title }: { title: string }): ReactElement {
  return (
    <View aria-hidden testID="floating-day" style={styles.floatingDay}>
      <Text variant="smallStrong" maxFontSizeMultiplier={LABEL_GROWTH}>
        {title}
      </Text>
    </View>
  );
}

function NoCheckIns({ finished }: { finished: boolean }): ReactElement {
  return finished ? (
    <EmptyState icon={Sunrise} title="No check-ins" message="Nobody checked in during this challenge." />
  ) : (
    <EmptyState icon={Sunrise} title="No check-ins yet" message="The first one sets the pace for everyone." />
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 12 },
  floatingDay: {
    alignSelf: 'center',
    marginTop: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.goldEdgeStrong,
    backgroundColor: colors.surface,
  },
  foot: { gap: space.sm, paddingTop: space.sm },
});
