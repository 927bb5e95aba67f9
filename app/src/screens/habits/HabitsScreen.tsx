import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FloatingButton } from '@/components/common/FloatingButton';
import { TabHeader } from '@/components/common/Header';
import { Screen, useContentPadding } from '@/components/common/Screen';
import { SectionHeading } from '@/components/common/SectionHeading';
import { SkeletonList } from '@/components/common/Skeleton';
import { EmptyState } from '@/components/common/States';
import { useHabitSections } from '@/hooks/useHabits';
import { useConnection } from '@/sync/pull';
import { space } from '@/theme';
import { HabitRow } from './HabitRow';

type Item = { type: 'heading' | 'habit'; key: string };

const section = (title: string, ids: string[]): Item[] =>
  ids.length === 0 ? [] : [{ type: 'heading', key: title }, ...ids.map((key): Item => ({ type: 'habit', key }))];

const renderItem = ({ item }: { item: Item }): React.JSX.Element => (
  <View style={styles.item}>
    {item.type === 'heading' ? <SectionHeading title={item.key} /> : <HabitRow key={item.key} habitId={item.key} />}
  </View>
);

export function HabitsScreen(): ReactNode {
  const navigation = useNavigation();
  const padding = useContentPadding({ floating: true });
  const online = useConnection((connection) => connection.online);
  const { loaded, due, resting, archived, doneCount } = useHabitSections();
  const add = (): void => navigation.navigate('HabitForm');

  const empty = loaded ? (
    <EmptyState
      alone
      icon={CalendarCheck}
      title="Start with one small habit"
      message="Tap Add, pick the days, tick them off, and watch the streak grow. Only you see these."
    />
  ) : online ? (
    <SkeletonList />
  ) : (
    <EmptyState
      alone
      icon={CalendarCheck}
      title="Connect to see your habits"
      message="They have not reached this phone yet. You can add one meanwhile."
    />
  );

  return (
    <Screen
      scroll={false}
      floating={<FloatingButton label="Add" aria-label="Add habit" onPress={add} />}
      header={
        <TabHeader
          title="Habits"
          overline={due.length > 0 ? `${doneCount} of ${due.length} done today` : 'One day at a time'}
        />
      }
    >
      <FlashList
        data={[...section('Today', due), ...section('Not due today', resting), ...section('Archived', archived)]}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListEmptyComponent={empty}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: space.md },
});
