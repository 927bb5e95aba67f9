import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '@/hooks/useTextScale';
import { space } from '@/theme';
import { Button } from './Button';
import { LinkedText } from './LinkedText';

const LINES = 7;
const LINE_HEIGHT = 24;

/** A man's words, of which more than a few lines wait behind "More". */
export function FoldedText({ text, selectable }: { text: string; selectable?: boolean }): ReactElement {
  const textScale = useTextScale();
  // It names its text, because a list reuses this component for another card.
  const [fold, setFold] = useState<{ text: string; open: boolean }>();
  const isLong = fold?.text === text;
  return (
    <View style={styles.clip}>
      <LinkedText
        key={text}
        text={text}
        selectable={selectable}
        numberOfLines={isLong ? (fold.open ? undefined : LINES) : LINES + 1}
        onLayout={({ nativeEvent }) => {
          if (!isLong && nativeEvent.layout.height > (LINES + 0.5) * LINE_HEIGHT * textScale)
            setFold({ text, open: false });
        }}
        style={styles.words}
      />
      {isLong && (
        <Button
          variant="text"
          label={fold.open ? 'Less' : 'More'}
          aria-expanded={fold.open}
          style={styles.more}
          onPress={() => setFold({ text, open: !fold.open })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  words: { fontSize: 16, lineHeight: LINE_HEIGHT },
  more: { alignSelf: 'flex-start', justifyContent: 'flex-start', paddingLeft: 0, paddingRight: space.md },
});
