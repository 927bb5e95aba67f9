import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { toastError } from '@/components/common/toast';
import { keptVersesPart } from '@/store/reading/kept-verses';
import { readWrites } from '@/store/reading/reads';
import type { Writes } from '@/sync/outbox';
import { space } from '@/theme';
import { fullDate } from '@/components/reading/wording';

interface Props<Payload> {
  writes: Writes<Payload>;
  title: (firstId: string, count: number) => string;
}

function Refused<Payload>({ writes, title }: Props<Payload>): ReactElement | null {
  const refused = [...writes.useWaiting()].filter(([, write]) => write.state === 'refused');
  const [first] = refused;
  if (!first) return null;
  const [id, { refusal }] = first;
  const dismiss = (): void => void writes.discard(refused.map(([record]) => record)).catch(toastError);
  return (
    <Card role="alert" style={styles.card}>
      <Text variant="bodyStrong">{title(id, refused.length)}</Text>
      <Text variant="small" color="secondary">
        {refusal}
      </Text>
      <Button label="Dismiss" variant="text" compact onPress={dismiss} style={styles.dismiss} />
    </Card>
  );
}

/** Tells him what the server would not take, so that neither his streak nor his list shrinks unexplained. */
export function Refusals(): ReactElement {
  return (
    <>
      <Refused
        writes={readWrites}
        title={(day, count) => (count > 1 ? `${count} days were not counted` : `${fullDate(day)} was not counted`)}
      />
      <Refused
        writes={keptVersesPart.writes}
        title={(reference, count) => (count > 1 ? `${count} verses were not kept` : `${reference} was not kept`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  dismiss: { alignSelf: 'flex-end' },
});
