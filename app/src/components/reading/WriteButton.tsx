import type { DailyVerse } from '@mens-social/core/reading/schemas';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/common/Button';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { colors, gradients, space } from '@/theme';
import { Arrive } from '@/components/common/Arrive';

export function WriteButton({ verse, ...look }: { verse: DailyVerse } & Partial<ButtonProps>): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Write in notebook"
      icon={PenLine}
      {...look}
      onPress={() => navigation.navigate('NoteEditor', { verseDate: verse.date, verseReference: verse.reference })}
    />
  );
}

interface DockProps {
  verse: DailyVerse;
  fresh: boolean;
  docked: boolean;
}

/** Holds the button above the tab bar while `docked`, so that no verse or reflection is long enough to hide it. */
export function WriteDock({ verse, fresh, docked }: DockProps): ReactElement {
  const clearance = useBottomClearance() + space.sm;
  return (
    <Arrive play={fresh} order={2} style={styles.dock}>
      {docked && (
        <View style={[styles.ground, { paddingBottom: clearance }]}>
          <LinearGradient colors={gradients.toGround} style={styles.fade} />
          <WriteButton verse={verse} />
        </View>
      )}
    </Arrive>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  ground: { paddingHorizontal: space.gutter, backgroundColor: colors.ground },
  fade: { position: 'absolute', top: -space.lg, height: space.lg, left: 0, right: 0, pointerEvents: 'none' },
});
