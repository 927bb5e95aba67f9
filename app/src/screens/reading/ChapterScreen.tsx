import type { Day } from '@mens-social/core/days';
import { CHAPTERS_AROUND } from '@mens-social/core/scripture/passage';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useMemo, type ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { fullDate } from '@/components/reading/wording';
import { useGroup } from '@/queries/group-reads';
import { useReadingPlan } from '@/queries/reading-plan';
import type { ScreenProps } from '@/routes/types';
import { ChapterReader } from './reader/ChapterReader';
import { isWholeChapters, partsOf } from './reader/parts';
import { PortionReader } from './reader/PortionReader';
import { Unloaded } from './reader/Reader';

function AnyChapter({ reference }: { reference: string }): ReactElement {
  const { navigate } = useNavigation();
  const { parts, fault } = useMemo(() => {
    const { parts: all, fault: why } = partsOf(reference);
    return { parts: all.slice(0, all[0] && isWholeChapters(all[0].passage) ? 1 : CHAPTERS_AROUND), fault: why };
  }, [reference]);
  if (parts[0]) return <ChapterReader parts={parts} first={parts[0]} />;
  const action = { label: 'Choose a chapter', onPress: () => navigate('ChapterPicker') };
  return (
    <Screen header={<BackHeader title="The Bible" />}>
      <EmptyState alone icon={BookOpen} title="No such passage" message={fault} action={action} />
    </Screen>
  );
}

function DaysPortion({ groupId, date }: { groupId: string; date: Day }): ReactElement {
  const { navigate } = useNavigation();
  const { data: group, ...groupQuery } = useGroup(groupId);
  const held = group?.readings?.find((day) => day.date === date);
  const { data: plan, ...planQuery } = useReadingPlan(groupId, !held);
  const portion = held ?? plan?.find((day) => day.date === date);
  if (group && portion) return <PortionReader group={group} date={date} passages={portion.passages} />;

  const { error, refetch } = group ? planQuery : groupQuery;
  const action = { label: 'See the whole plan', onPress: () => navigate('ReadingPlan', { groupId }) };
  return (
    <Screen header={<BackHeader title={fullDate(date)} subtitle={group?.name} />}>
      {group && plan ? (
        <EmptyState alone icon={BookOpen} title="No reading on this day" action={action} />
      ) : (
        <Unloaded error={error} retry={() => void refetch()} />
      )}
    </Screen>
  );
}

export function ChapterScreen({ route: { params } }: ScreenProps<'Chapter'>): ReactElement {
  return <AnyChapter key={params.reference} {...params} />;
}

export function PortionScreen({ route: { params } }: ScreenProps<'Portion'>): ReactElement {
  return <DaysPortion key={params.date} {...params} />;
}
