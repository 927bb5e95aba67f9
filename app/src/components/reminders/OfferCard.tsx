import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { declineInvitation } from '@/store/accounts/push-permission';
import { space } from '@/theme';

/** The card after his first pour. `promise` says just what the button in `children` will do; without one, he has accepted. */
export function OfferCard({ promise, children }: { promise?: string; children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="overline">Tomorrow too?</Text>
      {promise && (
        <Text variant="small" color="secondary" style={styles.promise}>
          {promise}
        </Text>
      )}
      {children}
      {promise && <Button label="Not now" variant="text" compact onPress={() => void declineInvitation()} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.gutter, paddingBottom: space.sm },
  promise: { marginBottom: space.sm },
});
