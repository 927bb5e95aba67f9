import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { totalPoints } from '@mens-social/core/checkins/schemas';
import { LIMITS } from '@mens-social/core/limits';
import { countOf } from '@mens-social/core/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Text } from '@/components/common/Text';
import { SheetInput } from '@/platform/sheet';
import { colors, LABEL_GROWTH, space } from '@/theme';
import { useRanking } from '@/queries/group-reads';
import { ownCheckIn, type CheckInSlot } from '@/store/checkins/edits';
import { checkInRecord, checkInWrites } from '@/store/checkins/writes';
import { ToastHost } from '@/components/common/ToastHost';
import { CopyEntryButton } from './CopyEntryButton';
import { outlook } from './outlook';
import { useSheet } from './sheet-context';
import { destination } from './wording';

/** The note and the button stay pinned above the keyboard, however many habits scroll behind them. */
export function SheetFooter(props: BottomSheetFooterProps): ReactElement | null {
  const { form, forOneGroup, setFooterHeight } = useSheet();
  const { bottom } = useSafeAreaInsets();
  const { fields, plan, scope, error } = form;
  const { points } = plan;
  const verb = form.onlyOwnHabits ? 'Done' : form.edits ? 'Save' : 'Check in';
  const [group] = scope.groups;
  if (!group) return null;
  const outcome = forOneGroup
    ? plan.posts.length > 0 && <Outlook slot={group.slot} points={points} />
    : destination(plan, fields);

  return (
    <BottomSheetFooter {...props}>
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: Math.max(bottom, space.md) }]}
      >
        <View style={styles.toast}>
          <ToastHost below={space.sm} />
        </View>
        {!fields.note && <CopyEntryButton />}
        <Field
          label="Note (optional)"
          value={fields.note}
          onChangeText={(note) => void form.change({ note })}
          error={plan.noteProblem}
          limit={fields.note ? LIMITS.checkInNote : undefined}
          multiline
          input={SheetInput}
          style={styles.note}
        />
        {!plan.noteProblem && (
          <Text
            key={error}
            variant="small"
            color={error ? 'error' : 'secondary'}
            align="center"
            maxFontSizeMultiplier={LABEL_GROWTH}
            role={error ? 'alert' : 'status'}
            aria-live="polite"
          >
            {error ?? (outcome || 'Tick what you did, or just leave a note.')}
          </Text>
        )}
        <Button
          label={points > 0 ? `${verb} · ${countOf(points, 'point')}` : verb}
          disabled={form.photoChoice.busy}
          onPress={() => void form.submit()}
        />
      </View>
    </BottomSheetFooter>
  );
}

function Outlook({ slot, points }: { slot: CheckInSlot; points: number }): string {
  const { groupId, userId, date, stored } = slot;
  const standings = useRanking(groupId).data?.items;
  const write = checkInWrites.useWrite(checkInRecord(slot));
  if (points === 0) return 'No points, and the day still counts.';
  const counted = ownCheckIn({ stored, write: write?.state === 'refused' ? undefined : write });
  const replacedPoints = counted && totalPoints(counted.habits);
  return (standings && outlook(standings, { userId, date, points, replacedPoints })) ?? 'Every day counts.';
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  toast: { marginHorizontal: -space.gutter, marginBottom: -space.sm },
  note: { minHeight: 28, maxHeight: 72 },
});
