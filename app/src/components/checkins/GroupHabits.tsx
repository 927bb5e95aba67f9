import type { DoneHabit } from '@mens-social/core/checkins/schemas';
import { countOf } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { memo, useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CheckRow } from '@/components/common/CheckRow';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { SheetGroup } from '@/store/checkins/plan';
import { colors, radius, sizes, space } from '@/theme';
import { useSheet } from './sheet-context';
import { SheetSection } from './SheetSection';

type Tick = (habitId: string, done: boolean) => void;

/** The habits that a group offers on the sheet's day. */
export function GroupHabits({ group }: { group: SheetGroup }): ReactElement {
  const { form, forOneGroup } = useSheet();
  // One unchanging handler, so that a tick or a letter of the note does not draw every group's rows again.
  const latest = useRef<Tick>(undefined);
  useLayoutEffect(() => {
    latest.current = (habitId, done) => form.tick(group, habitId, done);
  });
  const tick = useCallback<Tick>((habitId, done) => latest.current?.(habitId, done), []);
  const ticked = form.fields.ticks[group.id] ?? [];

  function detailOf({ id, points }: DoneHabit): string | undefined {
    if (id === group.reading?.habitId) return group.reading.passage;
    const week = group.otherDays.find(({ habitId }) => habitId === id);
    return week && `${week.done + Number(points > 0 && ticked.includes(id))} of ${week.perWeek} this week`;
  }

  return (
    <SheetSection title={forOneGroup ? undefined : group.name}>
      {group.rests && (
        <Text variant="small" color="secondary">
          A rest day. You can still check in with a note.
        </Text>
      )}
      {group.habits.map((habit) => (
        <View key={habit.id} style={styles.row}>
          <HabitTick {...habit} detail={detailOf(habit)} checked={ticked.includes(habit.id)} onTick={tick} />
          {habit.id === group.reading?.habitId && <OpenPassage group={group} passage={group.reading.passage} />}
        </View>
      ))}
    </SheetSection>
  );
}

const HabitTick = memo(function HabitTick(props: DoneHabit & { detail?: string; checked: boolean; onTick: Tick }) {
  const { id, name, points, detail, checked, onTick } = props;
  return (
    <View style={styles.tick}>
      <CheckRow
        label={name}
        detail={detail}
        aria-label={[name, countOf(points, 'point'), detail].filter(Boolean).join(', ')}
        trailing={String(points)}
        checked={checked}
        onChange={(done) => onTick(id, done)}
      />
    </View>
  );
});

function OpenPassage({ group: { slot }, passage }: { group: SheetGroup; passage: string }): ReactElement {
  const { navigate } = useNavigation();
  const open = (): void => {
    Keyboard.dismiss();
    navigate('Portion', { groupId: slot.groupId, date: slot.date });
  };
  return (
    <Touchable aria-label={`Open ${passage}`} onPress={open} style={styles.open}>
      <BookOpen size={sizes.icon} color={colors.gold} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  tick: { flex: 1 },
  open: {
    width: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.goldEdgeStrong,
  },
});
