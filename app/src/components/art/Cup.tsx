import { useId, type ReactElement } from 'react';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { alpha, colors } from '@/theme';
import { coffeePath, steamPath, surfacePath } from './pour-geometry';

/** Only `d` is ever animated: both native renderers take it as it is, with no parsing in JavaScript first. */
export const MovingPath = Animated.createAnimatedComponent(Path);

const GLASS = 'M187 140H259V176A26 26 0 0 1 233 202H213A26 26 0 0 1 187 176Z';
const HANDLE = 'M259 149H264C286 149 286 182 263 182H258.4M259 155.5H263C276.5 155.5 276.5 175.5 263 175.5H259';
const SAUCER = 'M174 202H272C267 207.5 258 209 249 209H197C188 209 179 207.5 174 202Z';

interface Props {
  /** How much has been poured, from 0 to 1. */
  poured: DerivedValue<number>;
  /** From 0 to 1, the coffee stills and its steam rises. */
  settled: DerivedValue<number>;
  /** How far the steam has curled. */
  drift: DerivedValue<number>;
}

/** The glass cup and what is in it, for an `Svg` in the scene's units. */
export function Cup({ poured, settled, drift }: Props): ReactElement {
  const roast = useId();
  const coffee = useAnimatedProps(() => ({ d: coffeePath(poured.get(), settled.get()) }));
  const crema = useAnimatedProps(() => ({ d: surfacePath(poured.get(), settled.get()) }));
  const steam = useAnimatedProps(() => ({ d: steamPath(settled.get(), drift.get()) }));
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Defs>
        <LinearGradient id={roast} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.coffeeLight} />
          <Stop offset={0.3} stopColor={colors.coffee} />
          <Stop offset={1} stopColor={colors.coffeeDark} />
        </LinearGradient>
      </Defs>
      <Path d={GLASS} fill={alpha(colors.white, 0.05)} />
      <MovingPath animatedProps={coffee} fill={`url(#${roast})`} />
      <MovingPath animatedProps={crema} stroke={colors.crema} strokeWidth={2} />
      <MovingPath animatedProps={steam} fill={colors.steam} />
      <G stroke={colors.gold} strokeWidth={2.2}>
        <Path d={HANDLE} />
        <Path d={GLASS} />
        <Path d={SAUCER} fill={colors.violetDeep} />
        <Path d="M223 164V188M214.5 172H231.5" stroke={colors.goldLight} />
      </G>
      <Path d="M196.5 160V175C196.5 180 198 184 201 187" stroke={colors.white} strokeWidth={2.4} opacity={0.22} />
    </G>
  );
}
