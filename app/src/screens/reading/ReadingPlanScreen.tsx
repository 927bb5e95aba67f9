import type { DayReading } from '@mens-social/core/groups/readings';
import { portionTitle } from '@mens-social/core/scripture/portion';
import { countOf } from '@mens-social/core/text';
import { FlashList } from '@shopify/flash-list';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '@/components/common/Header';
import { Row } from '@/components/common/Rows';
import { Screen, useContentPadding } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { longDate } from '@/components/groups/wording';
import { useGroup } from '@/queries/group-reads';
import { useReadingPlan } from '@/queries/reading-plan';
import type { ScreenProps } from '@/routes/types';
import { useToday } from '@/sync/clock';
import { colors, radius, space } from '@/theme';
import { Unloaded } from './reader/Reader';

/** The list opens with this many earlier days in view, since those are what he catches up on. */
const DAYS_ABOVE_TODAY = 4;

export function ReadingPlanScreen({ route, navigation }: ScreenProps<'ReadingPlan'>): ReactElement {
  const { groupId } = route.params;
  const today = useToday();
  const padding = useContentPadding();
  const group = useGroup(groupId).data;
  const { data: plan, error, refetch } = useReadingPlan(groupId);
  const days = plan ?? (error ? group?.readings : undefined);

  const draw = ({ item: { date, passages } }: { item: DayReading }): ReactElement => (
    <View style={[styles.day, date === today && styles.today]}>
      <Row
        label={portionTitle(passages)}
        detail={date === today ? 'Today' : longDate(date)}
        onPress={() => navigation.navigate('Portion', { groupId, date })}
      />
    </View>
  );
  const subtitle = [group?.name, plan?.length && countOf(plan.length, 'reading')].filter(Boolean).join(' · ');
  return (
    <Screen header={<BackHeader title="Reading plan" subtitle={subtitle} />} scroll={!days}>
      {days && !plan && (
        <Text variant="small" color="secondary" style={styles.partial}>
          These are the days on this phone. The rest need a connection.
        </Text>
      )}
      {days ? (
        <FlashList
          key={days.length}
          data={days}
          keyExtractor={({ date }) => date}
          renderItem={draw}
          initialScrollIndex={Math.max(0, days.filter(({ date }) => date < today).length - DAYS_ABOVE_TODAY)}
          contentContainerStyle={padding}
          ListEmptyComponent={
            <EmptyState alone icon={BookOpen} title="No reading yet" message="An admin can add one to a habit." />
          }
        />
      ) : (
        <Unloaded error={error} retry={() => void refetch()} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: space.md, borderRadius: radius.md },
  today: { backgroundColor: colors.goldTint },
  partial: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
