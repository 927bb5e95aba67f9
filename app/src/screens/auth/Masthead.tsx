import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, fonts, gradients, radius, space } from '../../theme';

export function Masthead(): ReactElement {
  return (
    <View style={styles.masthead}>
      <View style={styles.brand}>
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
      <Text variant="overline" style={styles.promise}>
        One verse · One habit · Your{'\u00a0'}brothers
      </Text>
      <Text variant="hero" role="heading">
        Iron sharpens{'\n'}
        <Text variant="hero" color="gold" style={styles.italic}>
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
  disc: { padding: space.sm, borderRadius: radius.pill },
  mark: { width: 32, height: 32 },
  name: { flex: 1, fontSize: 13, lineHeight: 18 },
  promise: { marginBottom: space.sm },
  italic: { fontFamily: fonts.serifItalic },
  rule: { width: 72, height: 1, marginTop: space.md, backgroundColor: colors.goldEdgeStrong },
});
