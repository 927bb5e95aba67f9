import { useId, type ReactElement } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '@/theme';
import { POT_HOME, SCENE } from './pour-geometry';

const SPOUT =
  'M42-12C66-10 72-28 73-48C74-68 76-84 87-85C90-85.3 93-84.5 95-83L98-88C94-90.5 90-91.5 86-91' +
  'C69-89 67-68 65.5-49C64.3-33 58-22 39-24Z';
const BODY = 'M-29-82H29L44.5-11C46-4 42-1.2 36-1.2H-36C-42-1.2-46-4-44.5-11Z';

/** The gooseneck pot, standing in its place in the scene. */
export function Pot(): ReactElement {
  const enamel = useId();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${SCENE.width} ${SCENE.height}`}>
      <Defs>
        <LinearGradient id={enamel}>
          <Stop offset={0} stopColor={colors.violet} />
          <Stop offset={0.55} stopColor={colors.violetDeep} />
          <Stop offset={1} stopColor={colors.ground} />
        </LinearGradient>
      </Defs>
      <G
        transform={`translate(${POT_HOME.x} ${POT_HOME.y})`}
        fill="none"
        stroke={colors.gold}
        strokeWidth={2.2}
        strokeLinejoin="round"
        strokeLinecap="round"
      >
        <Path d={SPOUT} fill={colors.violetDeep} />
        <Path d="M-30-72C-40-72-46-80-54-81C-57-81.4-59-80-60-77" strokeWidth={4} />
        <Path d="M-65-76C-64-80-55-79-55-74L-64-27C-66-19-79-21-78-30Z" fill={colors.coffee} />
        <Path d={BODY} fill={`url(#${enamel})`} />
        <Path d="M-26-86C-20-97 20-97 26-86Z" fill={colors.violetDeep} />
        <Path d="M-30-85H30V-82.5H-30Z" fill={colors.gold} />
        <Path d="M-3.5-94.5L-7-104C-7-108 7-108 7-104L3.5-94.5Z" fill={colors.coffee} />
        <Path d="M-41.5-23H41.5M-42.5-18H42.5M-66.5-69L-56.5-67" strokeWidth={1.1} opacity={0.7} />
        <Path d="M-21-71L-27-43M-28.4-36.5L-28.8-34.5" stroke={colors.white} strokeWidth={3} opacity={0.3} />
      </G>
    </Svg>
  );
}
