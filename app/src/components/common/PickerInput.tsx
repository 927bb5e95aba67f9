import { addDays, DAY_MS, localDay, localMoment, type Day } from '@mens-social/core/days';
import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';
import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, type ViewStyle } from 'react-native';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { colors } from '@/theme';

export interface PickerInputProps {
  mode: 'date' | 'time';
  label: string;
  /** A day, or a time as `HH:mm`. */
  value: string | null;
  min?: Day;
  max?: Day;
  onChange: (value: string) => void;
  style: Pick<ViewStyle, 'paddingTop' | 'paddingBottom' | 'paddingLeft' | 'paddingRight'>;
}

/**
 * The day on which a time is picked. Hermes and the system's picker agree on the zone's rules only for the present,
 * and a day on which the clocks change may lack an hour.
 */
function plainDay(): Day {
  const today = localDay(new Date());
  const tomorrow = addDays(today, 1);
  return localMoment(tomorrow).getTime() - localMoment(today).getTime() === DAY_MS ? today : tomorrow;
}

/** Shows a day or a time, and opens the system's picker when pressed. */
export function PickerInput({ mode, label, value, min, max, onChange, style }: PickerInputProps): ReactElement {
  const [open, setOpen] = useState(false);
  // Android's dialog jumps back to `date` whenever it is given a new object.
  const date = useMemo(
    () =>
      mode === 'time' ? localMoment(plainDay(), value ?? undefined) : localMoment(value ?? min ?? localDay(new Date())),
    [mode, value, min],
  );
  const is24Hour = getCalendars()[0].uses24hourClock ?? true;
  const pattern = mode === 'date' ? 'EEE d MMM yyyy' : is24Hour ? 'HH:mm' : 'h:mm a';
  const shown = value ? format(date, pattern) : 'Not set';

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={shown}
        pressScale={1}
        style={[{ flex: 1 }, style]}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      >
        <Text color={value ? 'text' : 'muted'}>{shown}</Text>
      </Touchable>
      <DateTimePicker
        isVisible={open}
        mode={mode}
        date={date}
        minimumDate={min ? localMoment(min) : undefined}
        maximumDate={max ? localMoment(max, '23:59') : undefined}
        is24Hour={is24Hour}
        isDarkModeEnabled
        themeVariant="dark"
        buttonTextColorIOS={colors.gold}
        onCancel={() => setOpen(false)}
        onConfirm={(picked) => {
          setOpen(false);
          onChange(mode === 'date' ? localDay(picked) : format(picked, 'HH:mm'));
        }}
      />
    </>
  );
}
