import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { PourScene } from '@/components/art/PourScene';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { today } from '@/sync/clock';
import { plannedVerse } from '@/store/reading/plan';
import { syncNow, useConnection } from '@/sync/pull';
import { space } from '@/theme';
import { useSceneWidth } from './CoffeeCard';

const WORDS = {
  unwritten: { title: "Today's word is coming soon", message: 'It will be here as soon as it is ready.' },
  offline: { title: 'Connect to unlock', message: 'One moment online brings the next two weeks of verses.' },
} as const;

export function NoVerseCard({ why }: { why: keyof typeof WORDS }): ReactElement {
  const idle = useSharedValue(0);
  const [checking, setChecking] = useState(false);
  const check = async (): Promise<void> => {
    setChecking(true);
    await syncNow();
    setChecking(false);
    if (plannedVerse(today())) return;
    toast(useConnection.getState().online ? 'Not here yet. Look in again later.' : 'Still no connection.', {
      tone: 'info',
    });
  };
  return (
    <Card feature style={styles.card}>
      <View style={styles.unlit}>
        <PourScene width={useSceneWidth() * 0.8} poured={idle} cut={idle} settled={idle} />
      </View>
      <Text variant="title" align="center">
        {WORDS[why].title}
      </Text>
      <Text variant="small" color="secondary" align="center">
        {WORDS[why].message}
      </Text>
      <Button
        label="Check again"
        variant="outlined"
        compact
        busy={checking}
        onPress={() => void check()}
        style={styles.check}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  unlit: { opacity: 0.55 },
  check: { alignSelf: 'center', marginTop: space.sm },
});
