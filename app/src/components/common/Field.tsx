import { textLength } from '@mens-social/core/text';
import { useState, type ComponentType, type ReactElement, type ReactNode, type Ref, type RefObject } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTextScale } from '@/hooks/useTextScale';
import { CARET_COLORS } from '@/platform/controls';
import { useGrowingInput } from '@/platform/growing-input';
import { colors, fonts, scaledType, typography } from '@/theme';
import { FieldFrame, useFieldPadding } from './FieldFrame';
import { Text } from './Text';

export interface FieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Shows a live counter. Typing past it is allowed: the form says so, and no text is cut. */
  limit?: number;
  trailing?: ReactNode;
  /** A bottom sheet needs its own input to follow the keyboard. */
  input?: ComponentType<TextInputProps>;
  /** The field that the keyboard's return key moves on to. */
  next?: RefObject<TextInput | null>;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  error,
  hint,
  limit,
  trailing,
  input: Input = TextInput,
  next,
  placeholder,
  onFocus,
  onBlur,
  style,
  ...rest
}: FieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const padding = useFieldPadding();
  const scale = useTextScale();
  const growing = useGrowingInput(rest, scale);
  const look = StyleSheet.flatten([
    styles.input,
    padding,
    // Long text scrolls inside its own box, where it cannot run under the label.
    rest.multiline && [styles.multiline, { paddingTop: 0, marginTop: padding.paddingTop + 2 }],
    style,
  ]);

  return (
    <FieldFrame
      label={label}
      raised={focused || rest.value !== ''}
      focused={focused}
      error={error}
      hint={hint}
      trailing={trailing}
      counter={limit !== undefined && <Counter length={textLength(rest.value)} limit={limit} />}
    >
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        keyboardAppearance="dark"
        {...CARET_COLORS}
        placeholder={focused ? placeholder : undefined}
        placeholderTextColor={colors.muted}
        {...(next && { enterKeyHint: 'next', blurOnSubmit: false })}
        onSubmitEditing={() => next?.current?.focus()}
        {...growing}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        allowFontScaling={false}
        style={[look, scaledType(look, scale)]}
      />
    </FieldFrame>
  );
}

function Counter({ length, limit }: { length: number; limit: number }): ReactElement {
  return (
    <Text variant="caption" color={length > limit ? 'error' : 'muted'}>
      {`${length}/${limit}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, color: colors.text, fontFamily: fonts.regular, fontSize: typography.body.fontSize },
  multiline: { minHeight: 56, maxHeight: 200, lineHeight: 24, textAlignVertical: 'top' },
});
