import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { avatarColors, colors, fonts, radius } from '@/theme';
import { MemberPhoto } from './MemberPhoto';
import { Text } from './Text';

interface Props {
  /** Decides the colour, which is therefore his on every phone and under any name. */
  id: string | null;
  name: string;
  photoKey?: string | null;
  size?: number;
  ring?: boolean;
}

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
}

function colorOf(id: string | null): string | undefined {
  if (id === null) return colors.violetDeep;
  return avatarColors[[...id].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % avatarColors.length];
}

/** Hidden from screen readers, since the name always stands beside it. */
export const Avatar = memo(function Avatar({ id, name, photoKey, size = 40, ring = false }: Props): ReactElement {
  return (
    <View aria-hidden style={[{ width: size, height: size }, ring && styles.ring]}>
      <View style={[styles.face, { backgroundColor: colorOf(id) }]}>
        <Text allowFontScaling={false} style={{ fontFamily: fonts.bold, fontSize: size * 0.35, lineHeight: size / 2 }}>
          {initialsOf(name)}
        </Text>
        {photoKey ? <MemberPhoto photoKey={photoKey} size="feed" style={StyleSheet.absoluteFill} /> : null}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  ring: { padding: 2, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.gold },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, overflow: 'hidden' },
});
