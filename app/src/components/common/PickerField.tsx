import type { Day } from '@mens-social/core/days';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { PickerInput } from './PickerInput';
import { FieldFrame, useFieldPadding } from './FieldFrame';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string | null;
  onChange: (value: string) => void;
  /** Makes the value optional. */
  onClear?: () => void;
  min?: Day;
  max?: Day;
  error?: string;
  hint?: string;
}

function PickerField({ error, hint, onClear, ...input }: Props & { mode: 'date' | 'time' }): ReactElement {
  const { label, value } = input;
  const clear = onClear && value ? <IconButton icon={X} label={`Clear ${label}`} onPress={onClear} /> : undefined;
  return (
    <FieldFrame label={label} raised error={error} hint={hint} trailing={clear}>
      <PickerInput {...input} style={useFieldPadding()} />
    </FieldFrame>
  );
}

export function DateField(props: Props): ReactElement {
  return <PickerField mode="date" {...props} />;
}

/** Its value is `HH:mm`. */
export function TimeField(props: Omit<Props, 'min' | 'max'>): ReactElement {
  return <PickerField mode="time" {...props} />;
}
