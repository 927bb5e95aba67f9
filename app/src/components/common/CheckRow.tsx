import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  detail?: string;
  trailing?: string;
  disabled?: boolean;
  'aria-label'?: string;
}

/** Only the drawn box: whatever holds it takes the role and the press. */
export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  return (
    <View style={[styles.mark, checked && styles.marked]}>
      {checked && <Check size={sizes.iconSmall} color={colors.onGold} strokeWidth={2.5} />}
    </View>
  );
}

export function CheckRow({ label, checked, onChange, detail, trailing, ...rest }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      pressScale={0.985}
      {...rest}
      onPress={() => onChange(!checked)}
      style={[styles.row, checked && styles.checked]}
    >
      <CheckMark checked={checked} />
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ? (
        <Text variant="bodyStrong" color="gold">
          {trailing}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  checked: { borderColor: colors.goldEdgeStrong, backgroundColor: colors.goldTint },
  words: { flex: 1 },
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: colors.muted,
  },
  marked: { borderColor: colors.gold, backgroundColor: colors.gold },
});
