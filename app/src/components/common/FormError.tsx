import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '@/theme';
import { ErrorAnchor } from './FormScrollView';
import { Text } from './Text';

/** Why a form as a whole was not accepted. Draws nothing without a message. */
export function FormError({ message }: { message?: string | null }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <ErrorAnchor error={message} role="alert" style={styles.box}>
      <CircleAlert size={sizes.iconSmall} color={colors.error} />
      <Text variant="small" color="error" style={styles.message}>
        {message}
      </Text>
    </ErrorAnchor>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: radius.md,
    backgroundColor: colors.dangerFill,
  },
  message: { flex: 1 },
});
