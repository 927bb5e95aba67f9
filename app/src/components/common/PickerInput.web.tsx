import { useState, type CSSProperties, type ReactElement } from 'react';
import { useTextScale } from '@/hooks/useTextScale';
import { colors, fonts, LABEL_GROWTH, radius } from '@/theme';
import type { PickerInputProps } from './PickerInput';

export function PickerInput({ mode, label, value, min, max, onChange, style }: PickerInputProps): ReactElement {
  // What he types stays here until he leaves the field. Given back a value that is saved late, or is half typed and so
  // empty, the browser would forget the digits before it.
  const [typed, setTyped] = useState<string>();
  const [focused, setFocused] = useState(false);
  const fontSize = 16 * useTextScale(LABEL_GROWTH);
  return (
    <input
      type={mode}
      aria-label={label}
      min={min}
      max={max}
      value={typed ?? value ?? ''}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.value) onChange(target.value);
      }}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setFocused(false);
        setTyped(undefined);
      }}
      style={{ ...look, ...(style as CSSProperties), fontSize, outline: focused ? `1px solid ${colors.gold}` : 'none' }}
    />
  );
}

const look: CSSProperties = {
  flex: 1,
  minWidth: 0,
  border: 0,
  borderRadius: radius.md,
  outlineOffset: 0,
  background: 'none',
  color: colors.text,
  fontFamily: fonts.regular,
  lineHeight: 1.625,
};
