import { useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { useTextScale } from '@/hooks/useTextScale';
import { colors, fonts, LABEL_GROWTH, radius } from '@/theme';
import type { PickerInputProps } from './PickerInput';

export function PickerInput({ mode, label, value, min, max, onChange, style }: PickerInputProps): ReactElement {
  // What he types stays here until he leaves the field. Given back a value that is saved late, or is half typed and so
  // empty, the browser would forget the digits before it.
  const [typed, setTyped] = useState<string>();
  const [focused, setFocused] = useState(false);
  const fontSize = 16 * useTextScale(LABEL_GROWTH);
  const digits = useRef({ typed: '', hour: '' });
  const change = (next: string): void => {
    setTyped(next);
    if (next) onChange(next);
  };
  return (
    <input
      type={mode}
      aria-label={label}
      min={min}
      max={max}
      value={typed ?? value ?? ''}
      onChange={({ target }) => change(target.value)}
      // WebKit does not move on from the hour to the minutes, so the last two digits of "0800" would replace the hour.
      onKeyDown={({ key, currentTarget }) => {
        if (digits.current.typed.length === 2) digits.current.hour = currentTarget.value.slice(0, 2);
        digits.current.typed = /^\d$/.test(key) ? digits.current.typed + key : '';
      }}
      onKeyUp={() => {
        const { typed: four, hour } = digits.current;
        if (mode !== 'time' || four.length < 4) return;
        digits.current.typed = '';
        if (hour && /^..[0-5].$/.test(four)) change(`${hour}:${four.slice(2)}`);
      }}
      onPointerDown={() => (digits.current.typed = '')}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        digits.current.typed = '';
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
