import { SIGNED_OUT_BECAUSE } from '@mens-social/core/accounts/session-end';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import type { Ending } from '@/store/accounts/account';
import { space } from '@/theme';

function whatIsKept({ reason, unsent }: Ending): string {
  if (reason === 'deleted') return 'Nothing of it is left on this phone.';
  if (unsent) return 'Your unsent writing is kept on this phone. It comes back when you sign in to the same account.';
  return 'Everything that you wrote is kept.';
}

export function SignedOutNotice({ ending }: { ending: Ending }): ReactElement {
  const [why, kept] = [SIGNED_OUT_BECAUSE[ending.reason], whatIsKept(ending)];
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${why} ${kept}`), [why, kept]);
  return (
    <Card feature>
      <View role="status" style={styles.words}>
        <Text>{why}</Text>
        <Text variant="small" color="secondary">
          {kept}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { gap: space.xs } });
