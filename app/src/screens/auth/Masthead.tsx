import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { useNarrow } from '@/hooks/useNarrow';
import { colors, fonts, gradients, radius, space } from '@/theme';

export function Masthead(): ReactElement {
  const narrow = useNarrow();
  const headline = narrow ? 'display' : 'hero';
  return (
    <View style={!narrow && styles.masthead}>
      <View style={[styles.brand, narrow && styles.brandNarrow]}>
        <LinearGradient aria-hidden colors={gradients.gold} style={styles.disc}>
          <Image
            source={require('../../../assets/notification-icon.png')}
            tintColor={colors.onGold}
            style={styles.mark}
          />
        </LinearGradient>
        <Text variant="overline" color="text" style={styles.name}>
          Christian Men’s Social
        </Text>
      </View>
      <Text variant="overline" style={[styles.promise, narrow && styles.promiseNarrow]}>
        One verse · One habit · Your{'\u00a0'}brothers
      </Text>
      <Text variant={headline} role="heading">
        Iron sharpens{'\n'}
        <Text variant={headline} color="gold" style={styles.italic}>
          iron.
        </Text>
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: { paddingTop: space.md, paddingBottom: space.sm },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: space.xl + space.sm },
  brandNarrow: { marginBottom: space.lg },
  disc: { padding: space.sm, borderRadius: radius.pill },
  mark: { width: 32, height: 32 },
  name: { flex: 1, fontSize: 13, lineHeight: 18 },
  promise: { marginBottom: space.sm },
  promiseNarrow: { letterSpacing: 1 },
  italic: { fontFamily: fonts.serifItalic },
  rule: { width: 72, height: 1, marginTop: space.md, backgroundColor: colors.goldEdgeStrong },
});
