import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, LABEL_GROWTH, radius, sizes, space } from '@/theme';
import { SlidingMarker } from './SlidingMarker';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs switch what is shown below; radios, the default, choose a value. */
  role?: 'radio' | 'tab';
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: Props<Value>): ReactElement {
  const chosen = options.findIndex((option) => option.value === value);
  return (
    <View style={styles.track}>
      <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.options}>
        <SlidingMarker index={chosen} count={options.length} style={styles.marker} />
        {options.map((option, index) => (
          <Touchable
            key={option.value}
            role={role}
            {...{ [role === 'tab' ? 'aria-selected' : 'aria-checked']: index === chosen }}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <Text
              variant="smallStrong"
              color={index === chosen ? 'onGold' : 'secondary'}
              align="center"
              maxFontSizeMultiplier={LABEL_GROWTH}
            >
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.fill },
  options: { flexDirection: 'row' },
  marker: { backgroundColor: colors.gold },
  option: {
    flex: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
});
