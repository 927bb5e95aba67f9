import { memo, useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '@/theme';
import type { Sky } from '@/theme/skies';

const WIDTH = 390;
const HEIGHT = 520;
const RIDGES_FOOT = 320;
const LOWEST_STAR = 175;
export const SCENE_RATIO = WIDTH / HEIGHT;

const FAR_RIDGE = 'M0 232 38 204 66 216 124 170 152 200 190 192 238 226 284 202 320 228 354 204 390 218V320H0Z';
const MIDDLE_RIDGE = 'M0 254 46 230 92 250 150 234 206 264 262 246 322 262 390 240V320H0Z';
const NEAR_RIDGE = 'M0 282C50 262 104 266 160 280S290 290 390 268V520H0Z';

/** Multiples of irrational numbers scatter evenly, and the same way on every launch. */
const STARS = Array.from({ length: 44 }, (_, index) => ({
  cx: ((index * index * Math.SQRT2 + index * Math.PI) % 1) * WIDTH,
  depth: (index * Math.E) % 1,
  r: 0.45 + ((index * Math.LN2) % 1) * 0.55,
  opacity: 0.2 + ((index * Math.LN10) % 1) * 0.4,
}));

/** Among words, a star would pass for a full stop. */
const OUTER_STARS = STARS.filter(({ cx, depth }) => depth < 0.16 || depth > 0.93 || Math.abs(cx / WIDTH - 0.5) > 0.42);

interface Props {
  sky: Sky;
  /** Frames the scene at this ratio of width to height, with the ridges at its foot and sky in all the rest. */
  portrait?: number;
}

export const Scene = memo(function Scene({ sky, portrait }: Props): ReactElement {
  const id = useId();
  const height = portrait ? WIDTH / portrait : HEIGHT;
  const top = portrait ? RIDGES_FOOT - height : 0;
  const [far, middle, near] = sky.ridges;
  return (
    <Svg width="100%" height="100%" viewBox={`0 ${top} ${WIDTH} ${height}`}>
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={sky.zenith} />
          <Stop offset="0.45" stopColor={sky.middle} />
          <Stop offset="0.9" stopColor={sky.horizon} />
        </LinearGradient>
        <RadialGradient id={`${id}light`}>
          <Stop offset="0" stopColor={sky.heart} />
          <Stop offset="0.06" stopColor={sky.heart} />
          <Stop offset="0.24" stopColor={sky.glow} />
          <Stop offset="0.55" stopColor={sky.glow} stopOpacity="0.45" />
          <Stop offset="1" stopColor={sky.glow} stopOpacity="0" />
        </RadialGradient>
        <LinearGradient id={`${id}ground`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={near} />
          <Stop offset="0.9" stopColor={colors.ground} />
        </LinearGradient>
      </Defs>
      <Rect y={top} width={WIDTH} height={270 - top} fill={`url(#${id}sky)`} />
      <Circle cx={sky.light.x} cy={sky.light.y} r={230} fill={`url(#${id}light)`} />
      <G fill={colors.text} opacity={sky.starlight}>
        {(portrait ? OUTER_STARS : STARS).map(({ depth, ...star }, index) => (
          <Circle key={index} cy={top + depth * (LOWEST_STAR - top)} {...star} />
        ))}
      </G>
      <Path d={FAR_RIDGE} fill={far} />
      <Path d={MIDDLE_RIDGE} fill={middle} />
      <Path d={NEAR_RIDGE} fill={`url(#${id}ground)`} />
    </Svg>
  );
});
