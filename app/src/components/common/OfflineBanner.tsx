import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { OFFLINE } from '@/api/errors';
import { catchUp, useConnection } from '@/sync/pull';
import { colors, LABEL_GROWTH, radius, sizes, space } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Says why the phone is out of step with the server, and tries again at a tap. Otherwise it draws nothing. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const trouble = useConnection((state) => state.trouble);
  if (!trouble) return null;
  const Icon = trouble === OFFLINE ? WifiOff : CircleAlert;
  return (
    <View role="status" aria-live="polite" style={style}>
      <Touchable aria-label={`${trouble}: sync now`} onPress={catchUp} style={styles.banner}>
        <Icon size={16} color={colors.gold} />
        <Text variant="smallStrong" color="gold" maxFontSizeMultiplier={LABEL_GROWTH} style={styles.cause}>
          {trouble}
        </Text>
        <RefreshCw size={16} color={colors.gold} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touch,
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.feature,
  },
  cause: { flex: 1 },
});
