import { prayerList } from '@mens-social/core/checkins/prayer';
import type { CheckIn } from '@mens-social/core/checkins/schemas';
import { groupStatus } from '@mens-social/core/groups/challenge';
import type { Group } from '@mens-social/core/groups/schemas';
import { FlashList } from '@shopify/flash-list';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BackHeader } from '@/components/common/Header';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen, useContentPadding } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { ListHeading } from '@/components/feed/ListHeading';
import type { ScreenProps } from '@/routes/types';
import { useToday } from '@/sync/clock';
import { space } from '@/theme';
import { WithGroup } from '@/components/groups/WithGroup';
import { PrayerCard } from './PrayerCard';

export function PrayersScreen({ route }: ScreenProps<'Prayers'>): ReactElement {
  return (
    <WithGroup groupId={route.params.groupId} title="Prayer">
      {(group) => <PrayerList group={group} />}
    </WithGroup>
  );
}

function PrayerList({ group }: { group: Group }): ReactElement {
  const today = useToday();
  const finished = groupStatus(group, today) === 'finished';
  const requests = prayerList(group.prayers, today);
  const firstAnswered = requests.find(({ prayer }) => prayer?.state === 'answered');
  const rows = requests.flatMap<CheckIn | string>((request) =>
    request === firstAnswered ? ['Answered', request] : request,
  );

  return (
    <Screen scroll={false} header={<BackHeader title="Prayer" subtitle={group.name} />}>
      <OfflineBanner style={styles.banner} />
      <FlashList
        data={rows}
        renderItem={({ item }) =>
          typeof item === 'string' ? <ListHeading title={item} /> : <PrayerCard request={item} finished={finished} />
        }
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useContentPadding()}
        indicatorStyle="white"
        ListEmptyComponent={
          <EmptyState
            alone
            icon={HandHeart}
            title="Nothing to pray for"
            message="Ask for prayer when you check in. Your request stays here for 30 days, or until it is answered."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: space.gutter, marginBottom: space.sm } });
