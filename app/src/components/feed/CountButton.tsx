import { countOf } from '@mens-social/core/text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from '@/components/common/icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { TOGGLE_STATE } from '@/platform/controls';
import { colors, radius, sizes, space } from '@/theme';

interface Props {
  icon: Icon;
  count: number;
  label: string;
  /** Said before the count, in a pill. */
  word?: string;
  /** Makes it a toggle. */
  lit?: boolean;
  /** Without it the count is only shown. */
  onPress?: () => void;
  /** Drawn over the icon. */
  children?: ReactNode;
}

/** An icon and its count, at the foot of a card. */
export function CountButton({ icon: Glyph, count, label, word, lit, onPress, children }: Props): ReactElement {
  const ink = word || lit ? 'gold' : 'secondary';
  const look = [styles.button, !!word && styles.pill, !!word && lit && styles.pillLit];
  const content = (
    <>
      <View>
        <Glyph size={20} color={colors[ink]} fill={lit && !word ? colors.gold : 'none'} />
        {children}
      </View>
      <Text variant={word || lit ? 'smallStrong' : 'small'} color={ink} maxFontSizeMultiplier={1.2}>
        {word ? `${word} · ${count}` : count}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} {...{ [TOGGLE_STATE]: lit }} pressScale={0.88} onPress={onPress} style={look}>
      {content}
    </Touchable>
  ) : (
    <View role="img" accessible aria-label={label} style={look}>
      {content}
    </View>
  );
}

export function CommentsButton({ count, onPress }: Pick<Props, 'count' | 'onPress'>): ReactElement {
  return <CountButton icon={MessageCircle} count={count} label={countOf(count, 'comment')} onPress={onPress} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
  pill: {
    margin: space.sm,
    marginRight: 2,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.goldEdgeStrong,
  },
  pillLit: { borderColor: colors.gold, backgroundColor: colors.highlight },
});
