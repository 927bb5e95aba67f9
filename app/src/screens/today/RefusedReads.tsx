import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { readWrites } from '../../store/reading';
import { space } from '../../theme';
import { fullDate } from './wording';

/** Tells him of days that the server would not count, so that a streak never shrinks unexplained. */
export function RefusedReads(): ReactElement | null {
  const refused = [...readWrites.useWaiting()].filter(([, write]) => write.state === 'refused');
  const [first] = refused;
  if (!first) return null;
  const [day, { refusal }] = first;
  const dismiss = (): void => void readWrites.discard(refused.map(([record]) => record));
  return (
    <Card role="alert" style={styles.card}>
      <Text variant="bodyStrong">
        {refused.length > 1 ? `${refused.length} days were not counted` : `${fullDate(day)} was not counted`}
      </Text>
      <Text variant="small" color="secondary">
        {refusal}
      </Text>
      <Button label="Dismiss" variant="text" compact onPress={dismiss} style={styles.dismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  dismiss: { alignSelf: 'flex-end' },
});
