import { groupStatus } from '@mens-social/core/groups/challenge';
import type { Day } from '@mens-social/core/days';
import type { Group, Invitation } from '@mens-social/core/groups/schemas';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { ActivityButton } from '@/components/activity/ActivityButton';
import { FloatingButton } from '@/components/common/FloatingButton';
import { TabHeader } from '@/components/common/Header';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { QueryView } from '@/components/common/QueryView';
import { Screen, useContentPadding } from '@/components/common/Screen';
import { SectionHeading } from '@/components/common/SectionHeading';
import { EmptyState } from '@/components/common/States';
import { InvitationCard, useInvitations } from '@/components/groups/InvitationCard';
import { refreshInvitations } from '@/queries/invitations';
import { useGroups } from '@/queries/group-reads';
import { checkInWrites } from '@/store/checkins/writes';
import { useToday } from '@/sync/clock';
import { refreshStaleGroups } from '@/queries/groups';
import { colors, space } from '@/theme';
import { StrandedCheckIns } from './StrandedCheckIns';
import { GroupRow } from './GroupRow';
import { useMenu } from '@/components/common/menu';
import { PendingRow } from './PendingRow';

/** A section's title, an invitation or a group. */
type Line = string | Invitation | Group;

const kindOf = (line: Line): string =>
  typeof line === 'string' ? 'title' : 'state' in line ? line.state : 'invitation';

const keyOf = (line: Line): string =>
  typeof line === 'string' ? line : 'id' in line ? line.id : `invitation ${line.groupId}`;

function inSections(groups: Group[], today: Day): Line[] {
  const section = (title: string, rows: Group[]): Line[] => (rows.length > 0 ? [title, ...rows] : []);
  const active = groups.filter((group) => groupStatus(group, today) === 'active');
  const finished = groups.filter((group) => !active.includes(group));
  finished.sort((a, b) => (b.endDate ?? '').localeCompare(a.endDate ?? ''));
  return [...section('Active', active), ...section('Finished challenges', finished)];
}

function contentOf(line: Line): ReactElement {
  if (typeof line === 'string') return <SectionHeading title={line} />;
  // The list recycles its rows, and the key keeps one invitation's spinner off another.
  if ('groupId' in line) return <InvitationCard key={line.groupId} invitation={line} />;
  return line.state === 'pending' ? <PendingRow group={line} /> : <GroupRow group={line} />;
}

const renderLine = ({ item }: { item: Line }): ReactElement => <View style={styles.line}>{contentOf(item)}</View>;

function NoGroups(): ReactElement {
  const stranded = checkInWrites.useWaiting().size > 0;
  return (
    <EmptyState
      alone={!stranded}
      icon={Users}
      title="No groups yet"
      message="Tap Add to start a challenge with your brothers, or to enter a friend’s invite code."
    />
  );
}

export function GroupsScreen(): ReactElement {
  const navigation = useNavigation();
  const groups = useGroups();
  const openMenu = useMenu();
  const lines = [...useInvitations(), ...inSections(groups.data ?? [], useToday())];
  const [pulled, setPulled] = useState(false);
  useFocusEffect(refreshStaleGroups);

  const refresh = (): void => {
    setPulled(true);
    refreshInvitations();
    void groups.refetch().then(() => setPulled(false));
  };
  const offerWaysIn = (): void =>
    openMenu({
      title: 'Add a group',
      options: [
        { label: 'Create', icon: Plus, value: () => navigation.navigate('CreateGroup') },
        { label: 'Join by code', icon: KeyRound, value: () => navigation.navigate('JoinGroup') },
      ],
    });

  return (
    <Screen
      scroll={false}
      header={<TabHeader overline="Iron sharpens iron" title="Groups" action={<ActivityButton />} />}
      floating={<FloatingButton label="Add" aria-label="Add a group" onPress={offerWaysIn} />}
    >
      <OfflineBanner style={styles.banner} />
      <FlashList
        data={lines}
        renderItem={renderLine}
        keyExtractor={keyOf}
        getItemType={kindOf}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useContentPadding({ floating: true })}
        refreshControl={<RefreshControl refreshing={pulled} onRefresh={refresh} tintColor={colors.gold} />}
        ListHeaderComponent={StrandedCheckIns}
        ListEmptyComponent={<QueryView query={groups}>{() => <NoGroups />}</QueryView>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.gutter, marginBottom: space.sm },
  line: { paddingBottom: 12 },
});
