import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { Text } from '@/components/common/Text';
import { colors } from '@/theme';

const POINTS = 20;

/** The scalloped edge of a seal, in a square of 100. */
const EDGE = Array.from({ length: POINTS + 1 }, (_, index) => {
  const angle = (2 * Math.PI * index) / POINTS;
  return `${index ? 'A9 9 0 0 1 ' : 'M'}${(50 + 45 * Math.cos(angle)).toFixed(2)} ${(50 + 45 * Math.sin(angle)).toFixed(2)}`;
}).join('');

interface Props {
  days: number;
  size: number;
  earned: boolean;
}

export function Medal({ days, size, earned }: Props): ReactElement {
  const gilt = useId();
  const fontSize = size * (days < 100 ? 0.4 : 0.32);
  return (
    <View aria-hidden style={[styles.medal, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Defs>
            <LinearGradient id={gilt} x1={0} y1={1} x2={1} y2={0}>
              <Stop offset={0} stopColor={colors.gold} />
              <Stop offset={1} stopColor={colors.goldLight} />
            </LinearGradient>
          </Defs>
          <Path
            d={`${EDGE}Z`}
            fill={earned ? `url(#${gilt})` : colors.fill}
            stroke={earned ? colors.gold : colors.edge}
            strokeLinejoin="round"
          />
          <Circle cx={50} cy={50} r={37} fill="none" stroke={earned ? colors.onGold : colors.muted} opacity={0.4} />
        </Svg>
      </View>
      <Text
        variant="figure"
        color={earned ? 'onGold' : 'muted'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3, marginTop: -fontSize * 0.12 }}
      >
        {days}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  medal: { alignItems: 'center', justifyContent: 'center' },
});
