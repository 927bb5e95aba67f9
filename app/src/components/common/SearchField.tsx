import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTextScale } from '@/hooks/useTextScale';
import { CARET_COLORS } from '@/platform/controls';
import { colors, fonts, radius, scaledType, sizes, space, typography } from '@/theme';
import { IconButton } from './IconButton';

interface Props {
  label?: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label = 'Search', placeholder = label, value, onChangeText }: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  const scale = useTextScale();
  return (
    <View style={[styles.box, focused && styles.focused]}>
      <Search size={sizes.iconSmall} color={colors.muted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        {...CARET_COLORS}
        keyboardAppearance="dark"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        allowFontScaling={false}
        style={[styles.input, scaledType(styles.input, scale)]}
      />
      {value !== '' && <IconButton icon={X} label="Clear search" onPress={() => onChangeText('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.gold },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch + space.xs,
    paddingHorizontal: space.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
});
