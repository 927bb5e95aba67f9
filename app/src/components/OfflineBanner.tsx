import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useConnection } from '../sync/pull';
import { colors, LABEL_GROWTH, radius, space } from '../theme';
import { Text } from './Text';

/** Draws nothing while the server can be reached. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const online = useConnection((state) => state.online);
  if (online) return null;
  return (
    <View role="status" aria-live="polite" style={[styles.banner, style]}>
      <WifiOff size={16} color={colors.gold} />
      <Text variant="smallStrong" color="gold" maxFontSizeMultiplier={LABEL_GROWTH}>
        Offline
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.feature,
  },
});
