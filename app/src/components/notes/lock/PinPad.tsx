import { PIN_LENGTH } from '@mens-social/core/notes/lock';
import Delete from 'lucide-react-native/icons/delete';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, LABEL_GROWTH, radius, sizes, space } from '@/theme';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';

interface Props {
  prompt: string;
  /** Takes the place of the prompt. */
  error?: string;
  disabled?: boolean;
  /** Stands left of the zero. */
  corner?: ReactNode;
  onComplete: (pin: string) => void;
}

export function PinPad({ prompt, error, disabled, corner, onComplete }: Props): ReactElement {
  const [typed, setTyped] = useState('');

  function enter(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, PIN_LENGTH);
    setTyped(digits.length === PIN_LENGTH ? '' : digits);
    if (digits.length === PIN_LENGTH) onComplete(digits);
  }

  const key = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      repeats
      disabled={disabled}
      pressScale={0.9}
      onPress={() => enter(typed + digit)}
      style={[styles.place, styles.key]}
    >
      <Text variant="title">{digit}</Text>
    </Touchable>
  );

  return (
    <View style={styles.pad}>
      <Text
        role={error ? 'alert' : undefined}
        aria-live="polite"
        color={error ? 'error' : 'text'}
        align="center"
        maxFontSizeMultiplier={LABEL_GROWTH}
      >
        {error ?? prompt}
      </Text>
      <View style={[styles.row, styles.dots]}>
        {Array.from({ length: PIN_LENGTH }, (_, place) => (
          <View key={place} style={[styles.dot, place < typed.length && styles.filled]} />
        ))}
        {/* For a real keyboard. */}
        <TextInput
          aria-label="PIN"
          secureTextEntry
          autoComplete="one-time-code"
          inputMode="numeric"
          editable={!disabled}
          value={typed}
          onChangeText={enter}
          style={styles.input}
        />
      </View>
      {['123', '456', '789'].map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(key)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.place}>{corner}</View>
        {key('0')}
        <IconButton
          repeats
          icon={Delete}
          label="Erase a digit"
          onPress={() => enter(typed.slice(0, -1))}
          style={styles.place}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', gap: space.sm + space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  dots: { height: sizes.touch, paddingHorizontal: space.md },
  dot: { width: 14, height: 14, borderRadius: radius.pill, borderWidth: 1.5, borderColor: colors.gold },
  filled: { backgroundColor: colors.gold },
  input: { ...StyleSheet.absoluteFill, width: '100%', opacity: 0, fontSize: 16 },
  place: { width: 76, height: sizes.control, alignItems: 'center', justifyContent: 'center' },
  key: { borderRadius: radius.pill, borderWidth: 1, borderColor: colors.goldEdge, backgroundColor: colors.card },
});
