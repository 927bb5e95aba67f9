import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { groupsToTick } from '@/store/checkins/plan';
import { useToday } from '@/sync/clock';
import { space } from '@/theme';
import { dayHeading } from '@/components/groups/day-wording';
import { Segmented } from '@/components/common/Segmented';
import { Text } from '@/components/common/Text';
import { GroupHabits } from './GroupHabits';
import { OwnHabits } from './OwnHabits';
import { PhotoField } from './PhotoField';
import { Sharing } from './Sharing';
import { useSheet } from './sheet-context';
import { SheetDrafts } from './SheetDrafts';

export function SheetBody({ footerHeight }: { footerHeight: number }): ReactElement {
  const { form, forOneGroup } = useSheet();
  const { groups, date } = form.scope;
  const today = useToday();
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const reveal = (y: number): void => void requestAnimationFrame(() => scroller.current?.scrollTo({ y }));
  const needsHisEye = form.overtaken || form.otherDrafts.length > 0;
  useEffect(() => {
    if (needsHisEye) scroller.current?.scrollTo({ y: 0 });
  }, [needsHisEye]);

  return (
    <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled">
      {/* In a browser the library's own room for the footer does not follow a footer that grows. */}
      <View style={[styles.content, { marginBottom: groups.length > 0 ? footerHeight : bottom + space.xl }]}>
        {form.days.length > 1 && (
          <Segmented
            label="Day"
            options={form.days.map((value) => ({ value, label: dayHeading(value, today) }))}
            value={date}
            onChange={(chosen) => void form.chooseDay(chosen)}
          />
        )}
        <SheetDrafts />
        {groups.length === 0 ? (
          <Text color="secondary">
            {form.loaded ? 'No group is waiting for this check-in.' : 'Your groups will show once they have loaded.'}
          </Text>
        ) : (
          <>
            {groupsToTick(groups).map((group) => (
              <GroupHabits key={group.id} group={group} />
            ))}
            <Growing onGrown={reveal}>
              <PhotoField photo={form.fields.photo} choice={form.photoChoice} />
            </Growing>
            <Growing onGrown={reveal}>
              <Sharing />
            </Growing>
            {!forOneGroup && date === today && <OwnHabits date={date} onTick={form.noteOwnTick} />}
          </>
        )}
      </View>
    </BottomSheetScrollView>
  );
}

/** Reports its top whenever it grows, so that the sheet can scroll what is new out from under the footer. */
function Growing({ onGrown, children }: { onGrown: (top: number) => void; children: ReactNode }): ReactElement {
  const height = useRef(Infinity);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height > height.current) onGrown(layout.y);
        height.current = layout.height;
      }}
      style={styles.growing}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.xs },
  growing: { gap: space.xs, marginBottom: -space.sm },
});
