import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, gradients, radius } from '../theme';
import { MemberPhoto } from './MemberPhoto';
import { Text } from './Text';

interface Props {
  name: string;
  photoKey?: string | null;
  size?: number;
  ring?: boolean;
}

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
}

/** Hidden from screen readers, since the name always stands beside it. */
export const Avatar = memo(function Avatar({ name, photoKey, size = 40, ring = false }: Props): ReactElement {
  return (
    <View aria-hidden style={[{ width: size, height: size }, ring && styles.ring]}>
      <LinearGradient colors={gradients.violet} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.face}>
        <Text allowFontScaling={false} style={{ fontFamily: fonts.bold, fontSize: size * 0.35, lineHeight: size / 2 }}>
          {initialsOf(name)}
        </Text>
        {photoKey ? <MemberPhoto photoKey={photoKey} size="feed" style={StyleSheet.absoluteFill} /> : null}
      </LinearGradient>
    </View>
  );
});

const styles = StyleSheet.create({
  ring: { padding: 2, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.gold },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, overflow: 'hidden' },
});
