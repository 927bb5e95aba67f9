import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { navigationRef } from '@/routes/ref';

export const threadOpener = (checkInId: string) => (): void => navigationRef.navigate('Thread', { checkInId });

/** Lets a finger open a thread anywhere on its card. Screen readers and keyboards use the card's comment button. */
export function OpensThread({ onPress, children }: { onPress?: () => void; children: ReactNode }): ReactElement {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={({ pressed }) => pressed && onPress && styles.pressed}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.8 } });
