import { BottomSheetFooter, BottomSheetTextInput, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { LIMITS } from '@mens-social/core/limits';
import { countOf } from '@mens-social/core/text';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../Button';
import { Field } from '../Field';
import { Text } from '../Text';
import { colors, LABEL_GROWTH, space } from '../../theme';
import { useSheet } from './sheet-context';

/** The sheet's own input lifts it above the keyboard on phones. In a browser it throws when it loses focus. */
const NOTE_INPUT = Platform.OS === 'web' ? undefined : BottomSheetTextInput;

/** The note and the button stay pinned above the keyboard, however many habits scroll behind them. */
export function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  const { form, setFooterHeight } = useSheet();
  const { bottom } = useSafeAreaInsets();
  const { draft, points, isEdit, error } = form;
  const verb = isEdit ? 'Save' : 'Check in';

  return (
    <BottomSheetFooter {...props}>
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: Math.max(bottom, space.md) }]}
      >
        <Field
          label="Note (optional)"
          value={draft.note}
          onChangeText={(note) => void form.change({ note })}
          error={form.noteError}
          limit={draft.note ? LIMITS.checkInNote : undefined}
          multiline
          numberOfLines={Platform.OS === 'web' ? 1 : undefined}
          input={NOTE_INPUT}
          style={styles.note}
        />
        <Text
          key={error}
          variant="small"
          color={error ? 'error' : 'secondary'}
          align="center"
          maxFontSizeMultiplier={LABEL_GROWTH}
          role={error ? 'alert' : 'status'}
          aria-live="polite"
        >
          {error ?? form.outlook ?? (points > 0 ? 'Every day counts.' : 'Tick what you did today.')}
        </Text>
        <Button
          label={points > 0 ? `${verb} · ${countOf(points, 'point')}` : verb}
          disabled={form.photoChoice.busy}
          onPress={() => void form.submit()}
        />
      </View>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  note: { minHeight: 28, maxHeight: 72 },
});
