import type { RecapPhoto } from '@mens-social/core/groups/recap';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme';
import { Touchable } from '@/components/common/Touchable';
import { longDate } from '@/components/groups/wording';
import { CheckInImage } from './CheckInImage';

/** Check-in photos as squares, each of which opens its thread. */
export function PhotoGrid({ photos, columns }: { photos: RecapPhoto[]; columns: number }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.grid}>
      {photos.map(({ checkInId, displayName, date, photo }) => (
        <View key={checkInId} style={[styles.cell, { width: `${100 / columns}%` }]}>
          <Touchable
            aria-label={`Photo by ${displayName}, ${longDate(date)}`}
            style={styles.frame}
            onPress={() => navigation.navigate('Thread', { checkInId })}
          >
            <CheckInImage photo={{ kind: 'posted', ...photo }} label="" />
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  frame: { aspectRatio: 1, borderRadius: radius.md, overflow: 'hidden', backgroundColor: colors.fill },
});
