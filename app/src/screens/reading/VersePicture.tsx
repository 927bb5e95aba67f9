import type { Excerpt } from '@mens-social/core/scripture/schemas';
import Coffee from 'lucide-react-native/icons/coffee';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Scene } from '@/components/art/Scene';
import { Text } from '@/components/common/Text';
import { colors } from '@/theme';
import type { Sky } from '@/theme/skies';
import { ScriptureText } from '@/components/reading/ScriptureText';
import { citation } from '@/components/reading/wording';

export const PICTURE_RATIO = 5 / 8;

// In hundredths of the picture's width, so that it is the same picture on every phone.
const TEXT_WIDTH = 82;
const TEXT_HEIGHT = 88;
const LARGEST_TYPE = 8.4;
const LEADING = 1.4;
/** The room that a character takes, with its share of ragged line ends, in squares of the type's size. */
const CHARACTER_AREA = 0.8;

interface Props {
  excerpt: Excerpt;
  sky: Sky;
  width: number;
  ref: Ref<View>;
}

/** The verse on the drawn sky, in the largest type that clears the ridges. Give it a new key for a new text. */
export function VersePicture({ excerpt, sky, width, ref }: Props): ReactElement {
  const unit = width / 100;
  const [size, setSize] = useState(() =>
    Math.min(LARGEST_TYPE, Math.sqrt((TEXT_WIDTH * TEXT_HEIGHT) / (excerpt.text.length * CHARACTER_AREA))),
  );
  const shrinkToFit = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.height / layout.width > TEXT_HEIGHT / TEXT_WIDTH) setSize(size * 0.95);
  };
  const type = (units: number): object => ({ fontSize: units * unit, lineHeight: units * unit * LEADING });
  return (
    <View
      ref={ref}
      collapsable={false}
      testID="verse-picture"
      style={[styles.picture, { width, height: width / PICTURE_RATIO }]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Scene sky={sky} portrait={PICTURE_RATIO} />
      </View>
      <View style={[styles.words, { gap: 4.5 * unit }]}>
        <Coffee size={8 * unit} color={colors.gold} />
        <View onLayout={shrinkToFit} style={{ width: TEXT_WIDTH * unit }}>
          <ScriptureText allowFontScaling={false} style={[styles.centred, type(size)]}>
            {excerpt.text}
          </ScriptureText>
        </View>
        <Text
          variant="overline"
          align="center"
          allowFontScaling={false}
          style={[type(3.1), { letterSpacing: unit / 2 }]}
        >
          {citation(excerpt)}
        </Text>
      </View>
      <Text variant="caption" color="muted" align="center" allowFontScaling={false} style={[styles.name, type(3.2)]}>
        Christian Men’s Social
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { backgroundColor: colors.ground },
  words: { height: '78%', alignItems: 'center', justifyContent: 'center', paddingTop: '4%', paddingHorizontal: '6%' },
  centred: { textAlign: 'center' },
  name: { position: 'absolute', left: 0, right: 0, bottom: '1.6%' },
});
