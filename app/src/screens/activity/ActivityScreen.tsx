import type { ActivityItem } from '@mens-social/core/activity/schemas';
import { localDay, type Day } from '@mens-social/core/days';
import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { dayHeading } from '@/components/groups/day-wording';
import { BackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { NextPage, useNextPage } from '@/components/common/NextPage';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { QueryView } from '@/components/common/QueryView';
import { Screen, useContentPadding } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { ListHeading } from '@/components/feed/ListHeading';
import { toastError } from '@/components/common/toast';
import { markAllActivityRead, useActivity, useUnreadLabel } from '@/queries/activity';
import { useToday } from '@/sync/clock';
import { space } from '@/theme';
import { ActivityRow, type ActivityLine } from './ActivityRow';

/** Each day, followed by its items. */
function byDay(items: ActivityItem[]): (Day | ActivityLine)[] {
  const dated = items.map((item) => ({ item, day: localDay(Date.parse(item.createdAt)) }));
  return dated.flatMap(({ item, day }, at) => {
    const line = { item, first: day !== dated[at - 1]?.day, last: day !== dated[at + 1]?.day };
    return line.first ? [day, line] : [line];
  });
}

const nothingYet = (): ReactElement => (
  <EmptyState
    alone
    icon={Bell}
    title="Nothing yet"
    message="Check in with a group. Sharpens, comments and requests for prayer gather here."
  />
);

export function ActivityScreen(): ReactElement {
  const activity = useActivity();
  const unread = useUnreadLabel();
  const today = useToday();
  const lines = useMemo(() => byDay(activity.data ?? []), [activity.data]);
  const markAll = useMutation({ mutationFn: markAllActivityRead, onError: toastError });
  const action = unread && <IconButton icon={CheckCheck} label="Mark all as read" onPress={() => markAll.mutate()} />;

  return (
    <Screen
      scroll={false}
      header={<BackHeader title="Activity" subtitle={unread ? `${unread} new` : 'The last 90 days'} action={action} />}
    >
      <OfflineBanner style={styles.banner} />
      <FlashList
        data={lines}
        renderItem={({ item: line }) =>
          typeof line === 'string' ? <ListHeading title={dayHeading(line, today)} /> : <ActivityRow {...line} />
        }
        keyExtractor={(line) => (typeof line === 'string' ? line : line.item.id)}
        getItemType={(line) => typeof line}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useContentPadding()}
        onEndReached={useNextPage(activity)}
        ListEmptyComponent={<QueryView query={activity}>{nothingYet}</QueryView>}
        ListFooterComponent={<NextPage query={activity} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.gutter, marginBottom: space.sm },
});
