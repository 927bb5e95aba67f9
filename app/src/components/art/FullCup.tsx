import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { Cup } from './Cup';

const FRAME = { x: 170, y: 82, width: 114, height: 130 } as const;
const STEAM_MS = 5000;

interface Props {
  height: number;
  /** Just poured: its steam curls for a few seconds, and then the drawing is still. */
  fresh?: boolean;
}

export function FullCup({ height, fresh = false }: Props): ReactElement {
  const full = useSharedValue(1);
  const drift = useSharedValue(4);
  useEffect(() => {
    if (fresh) drift.set(withTiming(4 + 4 * Math.PI, { duration: STEAM_MS, easing: Easing.out(Easing.quad) }));
  }, [fresh, drift]);
  return (
    <View aria-hidden>
      <Svg
        width={(height * FRAME.width) / FRAME.height}
        height={height}
        viewBox={`${FRAME.x} ${FRAME.y} ${FRAME.width} ${FRAME.height}`}
      >
        <Cup poured={full} settled={full} drift={drift} />
      </Svg>
    </View>
  );
}
