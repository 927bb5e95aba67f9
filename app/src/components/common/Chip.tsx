import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOGGLE_STATE } from '@/platform/controls';
import { colors, LABEL_GROWTH, radius, sizes, space, type ColorName } from '@/theme';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: Icon;
  /** Follows the label, set apart from it, since a label can itself be a number. */
  count?: number;
  /** Without it the chip is a small tag that cannot be pressed. */
  onPress?: () => void;
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  tone?: 'gold';
  /** Shares a row equally with its neighbours. */
  stretched?: boolean;
  'aria-label'?: string;
}

export const Chip = memo(function Chip({
  label,
  icon: Glyph,
  count,
  selected,
  role = 'button',
  tone,
  stretched,
  ...rest
}: Props): ReactElement {
  const ink: ColorName = selected ? 'onGold' : (tone ?? (count === undefined ? 'secondary' : 'text'));
  const content = (
    <>
      {Glyph && <Glyph size={14} color={colors[ink]} />}
      <Text
        variant={rest.onPress || tone ? 'smallStrong' : 'caption'}
        color={ink}
        maxFontSizeMultiplier={LABEL_GROWTH}
        style={styles.label}
      >
        {label}
      </Text>
      {count !== undefined && (
        <View style={[styles.count, selected && styles.countOnGold]}>
          <Text variant="caption" color={selected ? 'onGold' : 'secondary'} maxFontSizeMultiplier={LABEL_GROWTH}>
            {count}
          </Text>
        </View>
      )}
    </>
  );
  if (!rest.onPress) return <View style={[styles.pill, styles.tag, tone && styles.gold]}>{content}</View>;

  const state = { [role === 'button' ? TOGGLE_STATE : 'aria-checked']: selected };
  return (
    <Touchable role={role} pressScale={0.94} {...state} {...rest} style={[styles.target, stretched && styles.share]}>
      <View style={[styles.pill, styles.choice, stretched && styles.snug, selected && styles.selected]}>{content}</View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.md + space.xs,
    borderWidth: 1,
  },
  tag: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.violetTint,
  },
  gold: { paddingVertical: space.xs, borderColor: colors.goldEdgeStrong, backgroundColor: colors.dock },
  choice: {
    minHeight: 36,
    paddingVertical: space.xs,
    paddingHorizontal: 14,
    borderColor: colors.goldEdgeStrong,
    backgroundColor: colors.card,
  },
  share: { flex: 1 },
  snug: { paddingHorizontal: 0 },
  selected: { borderColor: colors.gold, backgroundColor: colors.gold },
  label: { flexShrink: 1, minWidth: 0 },
  count: { marginLeft: space.xs, paddingLeft: space.sm, borderLeftWidth: 1, borderColor: colors.edge },
  countOnGold: { borderColor: colors.onGold },
});
