import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, durations, LABEL_GROWTH, radius, sizes, space } from '@/theme';
import { Card } from './Card';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowText {
  label: string;
  detail?: string;
  icon?: Icon;
  leading?: ReactNode;
  danger?: boolean;
}

interface RowProps extends RowText {
  value?: string;
  /** Takes the place of the chevron that a pressable row has. */
  trailing?: ReactNode;
  role?: 'button' | 'link';
  onPress?: () => void;
  'aria-label'?: string;
}

interface SwitchRowProps extends RowText {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      {title ? (
        <Text variant="overline" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={(row as ReactElement).key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

function Words({ label, detail, icon: Glyph, leading, danger }: RowText): ReactElement {
  return (
    <>
      {leading}
      {Glyph && <Glyph size={20} color={danger ? colors.error : colors.gold} />}
      <View style={styles.words}>
        <Text maxFontSizeMultiplier={leading ? LABEL_GROWTH : undefined} color={danger ? 'error' : 'text'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

export function Row({ value, trailing, role, onPress, 'aria-label': spoken, ...wording }: RowProps): ReactElement {
  const content = (
    <>
      <Words {...wording} />
      {value ? (
        <Text variant="small" color="secondary" align="right" maxFontSizeMultiplier={LABEL_GROWTH} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <ChevronRight size={sizes.iconSmall} color={colors.muted} />)}
    </>
  );
  return onPress ? (
    <Touchable role={role} aria-label={spoken} pressScale={0.985} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** The whole row is the switch, so that it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...wording }: SwitchRowProps): ReactElement {
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 20 : 0, { duration: durations.fast }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={wording.label}
      accessibilityHint={wording.detail}
      aria-checked={value}
      pressScale={1}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Words {...wording} />
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, sliding]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  title: { paddingLeft: space.xs, paddingTop: space.sm },
  card: { paddingVertical: space.xs },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
  row: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: space.sm },
  words: { flex: 1 },
  value: { maxWidth: '50%' },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.edge },
  trackOn: { backgroundColor: colors.gold },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.secondary },
  thumbOn: { backgroundColor: colors.onGold },
});
