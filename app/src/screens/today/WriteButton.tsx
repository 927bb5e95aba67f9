import type { DailyVerse } from '@mens-social/core/reading';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { colors, gradients, space } from '../../theme';
import { Arrive } from './Arrive';

export function WriteButton({ verse }: { verse: DailyVerse }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Write in notebook"
      icon={PenLine}
      onPress={() => navigation.navigate('NoteEditor', { verseDate: verse.date, verseReference: verse.reference })}
    />
  );
}

/** Stays above the tab bar, so that no verse or reflection is long enough to hide it. */
export function DockedWriteButton({ verse, fresh }: { verse: DailyVerse; fresh: boolean }): ReactElement {
  const clearance = useBottomClearance() + space.sm;
  return (
    <View style={[styles.dock, { paddingBottom: clearance }]}>
      <LinearGradient colors={gradients.toGround} style={[styles.fade, { bottom: clearance }]} />
      <View style={[styles.ground, { height: clearance }]} />
      <Arrive play={fresh} order={2} style={styles.button}>
        <WriteButton verse={verse} />
      </Arrive>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  fade: { position: 'absolute', top: -space.md, left: 0, right: 0, pointerEvents: 'none' },
  button: { marginHorizontal: space.gutter },
  ground: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.ground },
});
