import type { Streak } from '@mens-social/core/reading/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { greeting, hasLapsed } from '@/components/reading/wording';
import { useHour } from '@/hooks/useHour';
import { useMe } from '@/store/accounts/account';
import { space } from '@/theme';

/** On a screen shorter than this, the greeting makes room for the coffee. */
const SHORT_SCREEN = 720;

export function Greeting({ streak }: { streak: Streak }): ReactElement {
  const { displayName } = useMe();
  const short = useWindowDimensions().height < SHORT_SCREEN;
  return (
    <View style={styles.words}>
      <Text variant={short ? 'title' : 'display'} role="heading" numberOfLines={3}>
        {greeting(useHour(), displayName)}
      </Text>
      <Text variant="flourish">{hasLapsed(streak) ? 'Good to have you back.' : 'The pot is on.'}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs, paddingBottom: space.xs },
});
