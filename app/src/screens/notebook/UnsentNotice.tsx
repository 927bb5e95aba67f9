import { countOf } from '@mens-social/core/text';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Text } from '@/components/common/Text';
import { noteRecords } from '@/store/notes/notebook';
import { catchUp, useConnection } from '@/sync/pull';
import { colors, sizes, space } from '@/theme';

/** Why his writing has not reached the server, with a way to try now. Sending can fail while pulling works. */
export function UnsentNotice(): ReactElement {
  const trouble = useConnection((connection) => connection.trouble);
  const unsent = [...noteRecords.writes.useWaiting().values()].filter(({ state }) => state !== 'refused');
  const cause = unsent.length > 0 && (trouble ?? unsent.find((write) => write.cause)?.cause);
  if (!cause) return <OfflineBanner />;
  return (
    <Card feature role="status" style={styles.card}>
      <CloudAlert size={sizes.icon} color={colors.gold} />
      <View style={styles.words}>
        <Text variant="smallStrong" color="gold">
          {cause}
        </Text>
        <Text variant="small" color="secondary">
          {countOf(unsent.length, 'change')} not sent yet
        </Text>
      </View>
      <Button variant="outlined" compact label="Retry" onPress={catchUp} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm + space.xs, padding: space.sm + space.xs },
  words: { flex: 1 },
});
